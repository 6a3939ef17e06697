import type { Collection, Records } from '../../domain/feed';
import type { SqlValue } from '../platform';
import type { Transaction } from './database';
import { keyOf, TABLES } from './tables';

/** In the browser, 500 rows a statement are ten times as quick as one. */
const ROWS_PER_STATEMENT = 500;

/** Writes rows as they are. Actions go through the outbox instead, and pulls through `storeChanges`. */
export async function writeRows<C extends Collection>(
  tx: Transaction,
  collection: C,
  records: readonly Records[C][],
  epoch: number,
): Promise<void> {
  const { columns } = TABLES[collection];
  const names = ['key', 'epoch', 'data', ...Object.keys(columns)];
  const readers = Object.values(columns);
  const slots = `(${names.map(() => '?').join()})`;

  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const chunk = records.slice(start, start + ROWS_PER_STATEMENT);
    const params: SqlValue[] = [];
    for (const record of chunk) {
      params.push(keyOf(collection, record), epoch, JSON.stringify(record));
      for (const read of readers) params.push(read(record));
    }
    await tx.run(
      `INSERT OR REPLACE INTO ${collection} (${names.join()}) VALUES ${chunk.map(() => slots).join()}`,
      params,
    );
  }
}
