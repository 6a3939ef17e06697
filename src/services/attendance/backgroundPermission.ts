import type { Book } from '../book';
import type { Tracker } from '../platform';
import { readNote, writeNote } from '../store/notes';

/**
 * Requests the background location permission if the user accepts `confirmRationale`, which is
 * called at most once per user and device. Returns whether this call obtained the permission.
 */
export async function offerBackgroundPermission(
  { db }: Book,
  background: Tracker['background'],
  confirmRationale: () => Promise<boolean>,
): Promise<boolean> {
  if (!background || (await db.read((sql) => readNote(sql, 'trackingExplained')))) return false;
  const permission = await background.permission();
  if (permission === 'granted' || permission === 'blocked') return false;
  const isAccepted = await confirmRationale();
  await db.write((tx) => writeNote(tx, 'trackingExplained', 'yes'));
  return isAccepted && (await background.requestPermission()) === 'granted';
}
