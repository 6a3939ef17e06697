import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/**
 * Argon2 runs on libuv's pool of four threads. Without this limit, the compression and file access
 * of a sync would queue behind every pending sign-in.
 */
const limitConcurrency = pLimit(3);

/** Hashes `secret` with Argon2id. It is normalized, because keyboards encode some letters differently. */
export function hashSecret(secret: string): Promise<string> {
  return limitConcurrency(() => hash(secret.normalize('NFKC')));
}

/** Takes the same time if `storedHash` is undefined, so that timing does not reveal an account. */
export async function verifySecret(
  storedHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash !== undefined)
    return limitConcurrency(() => verify(storedHash, secret.normalize('NFKC')));
  await hashSecret(secret);
  return false;
}
