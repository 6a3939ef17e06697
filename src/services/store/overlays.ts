// While a record has changes that no pull has confirmed, the server's copy waits in `shadows` and the
// record's own row holds that copy with the changes laid over it. A pull replaces the shadow, so it
// never overwrites an unsent change, and dropping a change brings the server's copy back.
import type { Collection, Records } from '../../domain/feed';
import type { SqlValue } from '../platform';
import type { Transaction } from './database';
import { writeRows } from './rows';

type ChangeTo<R> = { put: R } | { patch: Partial<R> } | { remove: true };

/** How one operation changes one local record until the server confirms it. */
export type Overlay = {
  [C in Collection]: { collection: C; key: string } & ChangeTo<Records[C]>;
}[Collection];

interface RecordRef {
  collection: Collection;
  key: string;
}

export async function addOverlay(
  tx: Transaction,
  operationSeq: number,
  overlay: Overlay,
): Promise<void> {
  const { collection, key, ...change } = overlay;
  await tx.run(
    `INSERT OR IGNORE INTO shadows (collection, key, epoch, data)
     SELECT ?, ?, coalesce(max(epoch), 0), max(data) FROM ${collection} WHERE key = ?`,
    [collection, key, key],
  );
  await tx.run('INSERT INTO overlays (operation, collection, key, change) VALUES (?, ?, ?, ?)', [
    operationSeq,
    collection,
    key,
    JSON.stringify(change),
  ]);
  await redrawRecord(tx, { collection, key });
}

/** Drops the overlays of the outbox rows for which `condition` holds. */
export async function dropOverlays(
  tx: Transaction,
  condition: string,
  params: SqlValue[] = [],
): Promise<void> {
  const theirs = `FROM overlays WHERE EXISTS (SELECT 1 FROM outbox WHERE outbox.seq = operation AND ${condition})`;
  const records = await tx.all<RecordRef>(`SELECT DISTINCT collection, key ${theirs}`, params);
  if (records.length === 0) return;
  await tx.run(`DELETE ${theirs}`, params);
  for (const record of records) await redrawRecord(tx, record);
}

/** Writes a shadowed record's row afresh from the server's copy and the overlays that remain. */
export async function redrawRecord(tx: Transaction, { collection, key }: RecordRef): Promise<void> {
  type Stored = Records[Collection];
  const ofRecord = 'WHERE collection = ? AND key = ?';
  const [shadow] = await tx.all<{ epoch: number; data: string | null }>(
    `SELECT epoch, data FROM shadows ${ofRecord}`,
    [collection, key],
  );
  if (!shadow) return;
  const overlays = await tx.all<{ change: string }>(
    `SELECT change FROM overlays ${ofRecord} ORDER BY seq`,
    [collection, key],
  );

  let record = JSON.parse(shadow.data ?? 'null') as Stored | null;
  for (const overlay of overlays) {
    const change = JSON.parse(overlay.change) as ChangeTo<Stored>;
    if ('put' in change) record = change.put;
    else if ('patch' in change) record &&= { ...record, ...change.patch } as Stored;
    else record = null;
  }

  if (record) await writeRows(tx, collection, [record], shadow.epoch);
  else await tx.run(`DELETE FROM ${collection} WHERE key = ?`, [key]);
  if (overlays.length === 0) await tx.run(`DELETE FROM shadows ${ofRecord}`, [collection, key]);
}
