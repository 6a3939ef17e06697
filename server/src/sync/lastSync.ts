import { MINUTE } from '../../../src/domain/clock';
import type { Instant } from '../../../src/domain/days';
import type { Database } from '../database/tables';

/** The minimum interval between writes of `lastSyncedAt`, which keeps most polls read-only. */
const WRITE_INTERVAL_MS = 5 * MINUTE;

export async function recordSyncTime(
  db: Database,
  { userId, lastSyncedAt }: { userId: string; lastSyncedAt: Instant | null },
  now: Instant,
): Promise<void> {
  if (lastSyncedAt && Date.parse(now) - Date.parse(lastSyncedAt) < WRITE_INTERVAL_MS) return;
  await db.updateTable('accounts').set({ lastSyncedAt: now }).where('id', '=', userId).execute();
}
