// How long the phone keeps things, and what it does with them when the server has lost them.
import { DAY } from '../../domain/clock';
import { addDays, toInstant } from '../../domain/days';
import { COLLECTIONS } from '../../domain/feed';
import { LOCAL_HISTORY_DAYS } from '../../domain/limits';
import type { Transaction } from '../store/database';
import { readEpoch, writeNote } from '../store/notes';
import { TABLES } from '../store/tables';
import type { SyncLink } from './link';

/** How long sent operations and photos stay, to be sent again after a restore from a backup. */
const KEPT_DAYS = 14;

/** Lines up everything kept to go again, and starts the feed from its beginning. */
export async function startOver(tx: Transaction): Promise<void> {
  await tx.run("UPDATE outbox SET state = 'waiting', replay = 1 WHERE state = 'sent'");
  await tx.run(
    "UPDATE photos SET state = 'waiting', error = NULL WHERE state IN ('sent', 'failed')",
  );
  await writeNote(tx, 'cursor', null);
  await writeNote(tx, 'mark', null);
  await writeNote(tx, 'epoch', String((await readEpoch(tx)) + 1));
}

/**
 * Forgets what is old and safely on the server. Age is judged by the server's clock, so that a
 * phone set to next year does not empty itself.
 */
export async function forgetOldWork({ db, photos }: SyncLink, serverNow: number): Promise<void> {
  const keptSince = toInstant(serverNow - KEPT_DAYS * DAY);
  const firstDay = addDays(toInstant(serverNow).slice(0, 10), -LOCAL_HISTORY_DAYS);
  const oldPhotos = await db.write(async (tx) => {
    await tx.run("DELETE FROM outbox WHERE state = 'sent' AND sent_at < ?", [keptSince]);
    await tx.run('DELETE FROM pings WHERE queued = 1 AND at < ?', [keptSince]);
    for (const collection of COLLECTIONS.filter((name) => 'date' in TABLES[name].columns)) {
      await tx.run(
        `DELETE FROM ${collection} WHERE date < ? AND key NOT IN (SELECT key FROM shadows WHERE collection = ?)`,
        [firstDay, collection],
      );
    }
    await tx.run('DELETE FROM guidance WHERE read = 1 AND created_at < ?', [firstDay]);
    return tx.all<{ id: string }>(
      `SELECT id FROM photos WHERE state IN ('sent', 'fetched', 'taken') AND kept_at < ?
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(drafts.data, photos.id) > 0)`,
      [keptSince],
    );
  });
  for (const { id } of oldPhotos) {
    await photos.remove(id);
    await db.write((tx) => tx.run('DELETE FROM photos WHERE id = ?', [id]));
  }
}
