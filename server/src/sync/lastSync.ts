import { MINUTE } from '../../../src/domain/clock';
import type { Instant } from '../../../src/domain/days';
import type { Assignments } from '../../../src/domain/handover';
import { getTokenExpiryCutoff } from '../accounts/tokens';
import type { Database } from '../database/tables';

/** The minimum interval between writes for one token, which keeps most polls read-only. */
const WRITE_INTERVAL_MS = 5 * MINUTE;

interface SyncingDevice {
  userId: string;
  tokenHash: string;
  /** The stored sync time of the token. */
  lastSyncedAt: Instant | null;
  isReplayPending: boolean;
}

/** Stores `now` on the device's token, and on the account, where it outlasts a sign-out. */
export async function recordSyncTime(
  db: Database,
  { userId, tokenHash, lastSyncedAt, isReplayPending }: SyncingDevice,
  now: Instant,
): Promise<void> {
  const isRecent = lastSyncedAt && Date.parse(now) - Date.parse(lastSyncedAt) < WRITE_INTERVAL_MS;
  if (isRecent && !isReplayPending) return;
  await db.updateTable('accounts').set({ lastSyncedAt: now }).where('id', '=', userId).execute();
  await db
    .updateTable('tokens')
    .set({ lastSyncedAt: now, isReplayPending: false })
    .where('hash', '=', tokenHash)
    .execute();
}

export function readSyncTimes(
  db: Database,
  userId: string,
  now: Instant,
): Promise<Pick<Assignments, 'lastSyncedAt' | 'oldestDeviceSyncAt'>> {
  const oldestDeviceSyncAt = db
    .selectFrom('tokens')
    .select(({ fn }) => fn.min('lastSyncedAt').as('syncedAt'))
    .where('accountId', '=', userId)
    .where('usedAt', '>=', getTokenExpiryCutoff(now))
    .as('oldestDeviceSyncAt');
  return db
    .selectFrom('accounts')
    .select(['lastSyncedAt', oldestDeviceSyncAt])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
