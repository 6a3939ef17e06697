import { sql } from 'kysely';
import type { ImportKind } from '../../../src/domain/imports';
import type { CustomerRow } from '../customers/rows';
import type { Database } from '../database/tables';
import { encodeChunk, type EncodedChunk } from './chunks';

/** Bounds how long the decoding of one response blocks the event loop. */
const PAGE_SIZE = 1_000;

const CUSTOMER_COLUMNS = [
  'id',
  'codeKey',
  'name',
  'address',
  'lat',
  'lng',
  'phone',
  'createdBy',
  'earlierPins',
  'importState',
] as const;

/** The columns of a customer or a product that rows are matched on. */
export type StoredRecord =
  | Pick<CustomerRow, (typeof CUSTOMER_COLUMNS)[number]>
  | { id: string; codeKey: string | null; name: string; unit: string };

/** Reads all of the team's customers or products through a cursor, without the team's lock. */
export function readStoredRecords(
  db: Database,
  teamId: string,
  kind: ImportKind,
): Promise<EncodedChunk<StoredRecord>[]> {
  const query =
    kind === 'customers'
      ? db
          .selectFrom(kind)
          .select(CUSTOMER_COLUMNS)
          .where('teamId', '=', teamId)
          .where('deleted', '=', false)
      : db
          .selectFrom(kind)
          .select(['id', 'skuKey as codeKey', 'name', 'unit'])
          .where('teamId', '=', teamId);

  return db.transaction().execute(async (tx) => {
    await sql`declare record_cursor no scroll cursor for ${query}`.execute(tx);
    const fetchPage = sql<StoredRecord>`fetch ${sql.lit(PAGE_SIZE)} from record_cursor`;
    const chunks: EncodedChunk<StoredRecord>[] = [];
    for (;;) {
      const { rows } = await fetchPage.execute(tx);
      chunks.push(encodeChunk(rows));
      if (rows.length < PAGE_SIZE) return chunks;
    }
  });
}
