import { Platform } from 'react-native';
import { phone } from '../fakePhone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY';
const WHEN_UNLOCKED = 'WHEN_UNLOCKED';

function assertAccessible(accessibility?: string) {
  if (Platform.OS === 'ios' && phone.isLocked && accessibility === WHEN_UNLOCKED)
    throw new Error('User interaction is not allowed.');
}

export async function getItemAsync(key: string) {
  const item = phone.keychain.get(key);
  assertAccessible(item?.accessibility);
  return item?.value ?? null;
}

export async function setItemAsync(
  key: string,
  value: string,
  { keychainAccessible = WHEN_UNLOCKED } = {},
) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
  assertAccessible(keychainAccessible);
  phone.keychain.set(key, { value, accessibility: keychainAccessible });
}

export async function deleteItemAsync(key: string) {
  phone.keychain.delete(key);
}
