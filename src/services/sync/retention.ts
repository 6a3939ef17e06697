// How long the phone keeps things, and what it does with them when the server has lost them.
import { addDays, toInstant } from '../../domain/days';
import { COLLECTIONS } from '../../domain/feed';
import { LOCAL_HISTORY_DAYS } from '../../domain/limits';
import { deletePhotos } from '../photos';
import { IN_LIST, type Transaction } from '../store/database';
import { readEpoch, writeNote } from '../store/notes';
import { TABLES } from '../store/tables';
import { readClockLagMs, RETENTION_MS } from './clockLag';
import type { SyncLink } from './link';

/** Lines up everything kept to go again, and starts the feed from its beginning. */
export async function prepareReplay(tx: Transaction): Promise<void> {
  await tx.run("UPDATE outbox SET state = 'waiting', replay = 1 WHERE state = 'sent'");
  await tx.run(
    "UPDATE photos SET state = 'waiting', error = NULL WHERE state IN ('sent', 'failed')",
  );
  await writeNote(tx, 'cursor', null);
  await writeNote(tx, 'mark', null);
  await writeNote(tx, 'epoch', String((await readEpoch(tx)) + 1));
}

/**
 * Deletes synced data that is past its retention period, and photos that nothing refers to.
 * Age is measured from `serverNow`, so a fast device clock deletes nothing early.
 */
export async function deleteExpiredData(link: SyncLink, serverNow: number): Promise<void> {
  const { db, newPhotoIds } = link;
  const lagMs = await db.read((sql) => readClockLagMs(sql, serverNow));
  const cutoffTime = toInstant(serverNow - lagMs - RETENTION_MS);
  const firstDay = addDays(toInstant(serverNow).slice(0, 10), -LOCAL_HISTORY_DAYS);
  const expiredPhotos = await db.write(async (tx) => {
    await tx.run("DELETE FROM outbox WHERE state = 'sent' AND sent_at < ?", [cutoffTime]);
    await tx.run('DELETE FROM pings WHERE queued = 1 AND at < ?', [cutoffTime]);
    for (const collection of COLLECTIONS.filter((name) => 'date' in TABLES[name].columns)) {
      await tx.run(
        `DELETE FROM ${collection} WHERE date < ? AND key NOT IN (SELECT key FROM shadows WHERE collection = ?)`,
        [firstDay, collection],
      );
    }
    await tx.run('DELETE FROM guidance WHERE read = 1 AND created_at < ?', [firstDay]);
    return tx.all<{ id: string }>(
      `SELECT id FROM photos WHERE state IN ('sent', 'fetched', 'taken') AND kept_at < ?
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(drafts.data, photos.id) > 0)
       AND NOT (state = 'taken' AND id IN ${IN_LIST})`,
      [cutoffTime, JSON.stringify([...newPhotoIds])],
    );
  });
  await deletePhotos(link, expiredPhotos);
}
