// What the user can do about an operation that the server refused.
import { IN_LIST, type Transaction } from '../store/database';
import { dropOverlays } from '../store/overlays';
import { UNSENT, type OutboxEntry } from './entries';

/** The server judges a refused operation afresh each time, so it goes again under the same id. */
export function retryOperation(tx: Transaction, id: string): Promise<void> {
  return tx.run(
    "UPDATE outbox SET state = 'waiting', error = NULL WHERE state = 'failed' AND id = ?",
    [id],
  );
}

/** Takes unsent operations back, with what they changed on this phone and the photos that only they name. */
export async function discardOperations(
  tx: Transaction,
  entries: readonly OutboxEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const chosen = `${UNSENT} AND id IN ${IN_LIST}`;
  const ids = JSON.stringify(entries.map(({ id }) => id));
  await dropOverlays(tx, chosen, [ids]);
  await tx.run(`DELETE FROM outbox WHERE ${chosen}`, [ids]);
  await tx.run(
    `UPDATE photos SET state = 'taken', error = NULL WHERE ${UNSENT} AND subject IN ${IN_LIST}
     AND NOT EXISTS (SELECT 1 FROM outbox WHERE outbox.subject = photos.subject AND instr(record, photos.id) > 0)`,
    [JSON.stringify(entries.map(({ subject }) => subject))],
  );
}
