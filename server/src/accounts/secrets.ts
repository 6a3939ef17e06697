import { hash, verify } from '@node-rs/argon2';

/** Argon2id, the library's default. Keyboards spell some letters in more than one way, hence the normal form. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** Takes as long when there is no hash to compare with, so that the time reveals nothing. */
export async function matchesSecret(stored: string | undefined, given: string): Promise<boolean> {
  if (stored !== undefined) return verify(stored, given.normalize('NFKC'));
  await hashSecret(given);
  return false;
}
