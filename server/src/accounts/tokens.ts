import { createHash, randomBytes } from 'node:crypto';
import { DAY, HOUR } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import type { Database } from '../database/tables';

const UNUSED_LIFE_MS = 90 * DAY;
/** A token's use is noted at most this often, so that a poll writes nothing. */
const NOTE_USE_EVERY_MS = HOUR;

/** A token has 256 random bits, so a fast hash protects it. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** A token that was last used before this has ended. */
export function getTokenExpiryCutoff(now: Instant): Instant {
  return toInstant(Date.parse(now) - UNUSED_LIFE_MS);
}

export async function issueToken(db: Database, accountId: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ hash: hashToken(token), accountId, usedAt: now })
    .execute();
  return token;
}

export async function noteTokenUse(
  db: Database,
  { hash, usedAt }: { hash: string; usedAt: Instant },
  now: Instant,
): Promise<void> {
  if (Date.parse(now) - Date.parse(usedAt) < NOTE_USE_EVERY_MS) return;
  await db.updateTable('tokens').set({ usedAt: now }).where('hash', '=', hash).execute();
}

export async function endToken(db: Database, hash: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', hash).execute();
}

export async function endAllTokens(db: Database, accountId: string): Promise<void> {
  await db.deleteFrom('tokens').where('accountId', '=', accountId).execute();
}
