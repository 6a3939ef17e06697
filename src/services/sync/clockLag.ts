// Sent operations, pings and photos carry device times. A slow clock makes them look older than
// they are, also after it has been corrected, so retention allows for the largest recent lag.
import { DAY, HOUR } from '../../domain/clock';
import type { Reader, Transaction } from '../store/database';
import { readNote, writeNote } from '../store/notes';

/** How long sent operations and photos are retained, to be sent again after a restore. */
export const RETENTION_MS = 14 * DAY;

/** Returns the largest lag stored within `RETENTION_MS` before `serverNow`, or 0. */
export async function readClockLagMs(sql: Reader, serverNow: number): Promise<number> {
  const note = await readNote(sql, 'clockLag');
  if (!note) return 0;
  const { lagMs, observedAt } = JSON.parse(note) as { lagMs: number; observedAt: number };
  return serverNow - observedAt < RETENTION_MS ? lagMs : 0;
}

/** Stores how far `deviceNow` is behind `serverNow`, to the hour, unless a larger lag is stored. */
export async function storeClockLag(
  tx: Transaction,
  deviceNow: number,
  serverNow: number,
): Promise<void> {
  const lagMs = Math.round((serverNow - deviceNow) / HOUR) * HOUR;
  if (lagMs <= 0 || lagMs < (await readClockLagMs(tx, serverNow))) return;
  await writeNote(tx, 'clockLag', JSON.stringify({ lagMs, observedAt: serverNow }));
}
