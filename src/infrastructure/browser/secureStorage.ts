import type { SecureStorage } from '../../services/platform';

const itemOf = (key: string): string => `roundbook.${key}`;

/** A browser has no keychain. Only pages of this origin can read its local storage. */
export const secureStorage: SecureStorage = {
  get: async (key) => localStorage.getItem(itemOf(key)),
  set: async (key, value) => localStorage.setItem(itemOf(key), value),
  remove: async (key) => localStorage.removeItem(itemOf(key)),
};
