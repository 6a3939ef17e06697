import {
  isLanguage,
  resolveLocale,
  type LanguageChoice,
  type PreferredLocale,
} from '../domain/languages';
import { i18n } from '../i18n';
import type { SecureStorage } from './platform';

const VAULT_KEY = 'language';

/** Returns `device` if no language is stored or `secureStorage` cannot be read. */
export async function loadLanguageChoice(secureStorage: SecureStorage): Promise<LanguageChoice> {
  try {
    const storedChoice = await secureStorage.get(VAULT_KEY);
    return isLanguage(storedChoice) ? storedChoice : 'device';
  } catch (error) {
    console.warn('Failed to read the language choice', error);
    return 'device';
  }
}

export function saveLanguageChoice(
  secureStorage: SecureStorage,
  choice: LanguageChoice,
): Promise<void> {
  return secureStorage.set(VAULT_KEY, choice);
}

/** Sets the locale of texts, formats and the `Accept-Language` header. */
export function applyLanguageChoice(
  choice: LanguageChoice,
  preferredLocales: readonly PreferredLocale[],
): void {
  const locale = resolveLocale(choice, preferredLocales);
  // `changeLanguage` is synchronous with bundled resources, and re-renders even for the same locale.
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}
