// While a record has changes that no pull has confirmed, the server's copy waits in `shadows` and the
// record's own row holds that copy with the changes laid over it. A pull replaces the shadow, so it
// never overwrites an unsent change, and dropping a change brings the server's copy back.
import type { Collection, Records } from '../../domain/feed';
import type { SqlValue } from '../platform';
import { IN_LIST, type Transaction } from './database';
import { writeRows } from './rows';

export type ChangeTo<R> = { put: R } | { patch: Partial<R> } | { remove: true };

/** How one operation changes one local record until the server confirms it. */
export type Overlay = {
  [C in Collection]: { collection: C; key: string } & ChangeTo<Records[C]>;
}[Collection];

type StoredRecord = Records[Collection];

interface RecordRef {
  collection: Collection;
  key: string;
}

/** Stores each overlay for the outbox operation `operationId`, and applies it to its record. */
export async function addOverlays(
  tx: Transaction,
  overlays: readonly (Overlay & { operationId: string })[],
): Promise<void> {
  if (overlays.length === 0) return;
  for (const [collection, keys] of groupKeysByCollection(overlays)) {
    await tx.run(
      `INSERT OR IGNORE INTO shadows (collection, key, epoch, data)
       SELECT ?, item.value, coalesce(stored.epoch, 0), stored.data
       FROM json_each(?) AS item LEFT JOIN ${collection} AS stored ON stored.key = item.value`,
      [collection, JSON.stringify(keys)],
    );
  }
  const rows = overlays.map(({ operationId, collection, key, ...change }) => ({
    operationId,
    collection,
    key,
    change,
  }));
  await tx.run(
    `INSERT INTO overlays (operation, collection, key, change)
     SELECT (SELECT seq FROM outbox WHERE outbox.id = item.value ->> 'operationId'),
       value ->> 'collection', value ->> 'key', value -> 'change'
     FROM json_each(?) AS item ORDER BY item.key`,
    [JSON.stringify(rows)],
  );
  await rebuildRecords(tx, overlays);
}

/** Drops the overlays of the outbox rows for which `condition` holds. */
export async function dropOverlays(
  tx: Transaction,
  condition: string,
  params: SqlValue[] = [],
): Promise<void> {
  const fromClause = `FROM overlays WHERE EXISTS (SELECT 1 FROM outbox WHERE outbox.seq = operation AND ${condition})`;
  const records = await tx.all<RecordRef>(`SELECT DISTINCT collection, key ${fromClause}`, params);
  if (records.length === 0) return;
  await tx.run(`DELETE ${fromClause}`, params);
  await rebuildRecords(tx, records);
}

/** Rewrites the row of each of `records` from its shadow and its remaining overlays. */
export async function rebuildRecords(
  tx: Transaction,
  records: readonly RecordRef[],
): Promise<void> {
  for (const [collection, keys] of groupKeysByCollection(records))
    await rebuildRows(tx, collection, keys);
}

async function rebuildRows(tx: Transaction, collection: Collection, keys: string[]): Promise<void> {
  const params = [collection, JSON.stringify(keys)];
  const shadowsClause = `FROM shadows WHERE collection = ? AND key IN ${IN_LIST}`;
  const shadows = await tx.all<{ key: string; epoch: number; data: string | null }>(
    `SELECT key, epoch, data ${shadowsClause}`,
    params,
  );
  const overlays = await tx.all<{ key: string; change: string }>(
    `SELECT key, change FROM overlays WHERE collection = ? AND key IN ${IN_LIST} ORDER BY seq`,
    params,
  );

  const recordsByKey = new Map<string, StoredRecord | null>(
    shadows.map(({ key, data }) => [key, JSON.parse(data ?? 'null')]),
  );
  for (const { key, change } of overlays)
    recordsByKey.set(key, applyChange(recordsByKey.get(key) ?? null, JSON.parse(change)));

  for (const epoch of new Set(shadows.map((shadow) => shadow.epoch))) {
    const records = shadows
      .filter((shadow) => shadow.epoch === epoch)
      .flatMap(({ key }) => recordsByKey.get(key) ?? []);
    await writeRows(tx, collection, records, epoch);
  }
  const removedKeys = keys.filter((key) => recordsByKey.get(key) === null);
  if (removedKeys.length > 0)
    await tx.run(`DELETE FROM ${collection} WHERE key IN ${IN_LIST}`, [
      JSON.stringify(removedKeys),
    ]);

  const overlaidKeys = new Set(overlays.map(({ key }) => key));
  const confirmedKeys = keys.filter((key) => !overlaidKeys.has(key));
  if (confirmedKeys.length > 0)
    await tx.run(`DELETE ${shadowsClause}`, [collection, JSON.stringify(confirmedKeys)]);
}

function applyChange(
  record: StoredRecord | null,
  change: ChangeTo<StoredRecord>,
): StoredRecord | null {
  if ('put' in change) return change.put;
  if ('patch' in change) return record && ({ ...record, ...change.patch } as StoredRecord);
  return null;
}

function groupKeysByCollection(records: readonly RecordRef[]): Map<Collection, string[]> {
  const keysByCollection = new Map<Collection, string[]>();
  for (const { collection, key } of records) {
    const keys = keysByCollection.get(collection);
    if (keys) keys.push(key);
    else keysByCollection.set(collection, [key]);
  }
  return keysByCollection;
}
