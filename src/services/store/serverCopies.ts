import { COLLECTIONS, type Changes, type Collection, type Records } from '../../domain/feed';
import { isRemoval, type Removal } from '../../domain/fields';
import { IN_LIST, type Reader, type Transaction } from './database';
import { readEpoch } from './notes';
import { rebuildRecords } from './overlays';
import { getRecord } from './records';
import { writeRows } from './rows';
import { keyOf, TABLES } from './tables';

/** Stores what the server says, beneath any changes that it has not confirmed. */
export async function storeChanges(tx: Transaction, changes: Partial<Changes>): Promise<void> {
  const epoch = await readEpoch(tx);
  for (const collection of COLLECTIONS) {
    const records = changes[collection] ?? [];
    if (records.length > 0) await storeCollection(tx, collection, records, epoch);
  }
}

async function storeCollection<C extends Collection>(
  tx: Transaction,
  collection: C,
  changes: readonly (Records[C] | Removal)[],
  epoch: number,
): Promise<void> {
  const removedIds = changes.filter(isRemoval).map(({ id }) => id);
  const records = changes.filter((change): change is Records[C] => !isRemoval(change));

  if (removedIds.length > 0) {
    const idColumn = TABLES[collection].naturalKey ? "data ->> 'id'" : 'key';
    await tx.run(`DELETE FROM ${collection} WHERE ${idColumn} IN ${IN_LIST}`, [
      JSON.stringify(removedIds),
    ]);
  }
  await writeRows(tx, collection, records, epoch);

  const shadows = await tx.all<{ key: string; id: string | null }>(
    "SELECT key, data ->> 'id' AS id FROM shadows WHERE collection = ?",
    [collection],
  );
  if (shadows.length === 0) return;
  const recordsByKey = new Map(records.map((record) => [keyOf(collection, record), record]));
  const removedIdSet = new Set<string | null>(removedIds);
  const changedShadows = shadows
    .filter(({ key, id }) => recordsByKey.has(key) || removedIdSet.has(id))
    .map(({ key }) => ({ key, data: recordsByKey.get(key) }));
  await tx.run(
    `INSERT OR REPLACE INTO shadows (collection, key, epoch, data)
     SELECT ?, value ->> 'key', ?, value -> 'data' FROM json_each(?)`,
    [collection, epoch, JSON.stringify(changedShadows)],
  );
  // A deletion by id may also have matched an overlaid row whose shadow has another id.
  const staleRows = removedIds.length > 0 ? shadows : changedShadows;
  await rebuildRecords(
    tx,
    staleRows.map(({ key }) => ({ collection, key })),
  );
}

/** After a whole fresh pull, forgets the server's copies that did not come again. */
export async function sweepEarlierEpochs(tx: Transaction, epoch: number): Promise<void> {
  await tx.run('UPDATE shadows SET epoch = ?, data = NULL WHERE epoch < ?', [epoch, epoch]);
  for (const collection of COLLECTIONS)
    await tx.run(`DELETE FROM ${collection} WHERE epoch < ?`, [epoch]);
  const shadowed = await tx.all<{ collection: Collection; key: string }>(
    'SELECT collection, key FROM shadows',
  );
  await rebuildRecords(tx, shadowed);
}

/** A record as the server last gave it, without the changes laid over it. */
export async function getServerCopy<C extends Collection>(
  sql: Reader,
  collection: C,
  key: string,
): Promise<Records[C] | null> {
  const [shadow] = await sql.all<{ data: string | null }>(
    'SELECT data FROM shadows WHERE collection = ? AND key = ?',
    [collection, key],
  );
  return shadow
    ? (JSON.parse(shadow.data ?? 'null') as Records[C] | null)
    : getRecord(sql, collection, key);
}
