import { sql, type Expression } from 'kysely';
import type { ImportKind } from '../../../src/domain/imports';
import type { CustomerRow } from '../customers/rows';
import type { Database } from '../database/tables';
import { selectListRows, type ListRow } from '../exports/tables/listTables';
import { encodeChunk, type EncodedChunk } from './chunks';
import { hashContent } from './contentHash';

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

export interface ContentRecord {
  id: string;
  contentHash: string;
}

/** Reads the rows of `query` through a cursor, without the team's lock. */
function readChunks<Row, Item>(
  db: Database,
  query: Expression<unknown>,
  convertRow: (row: Row) => Item,
): Promise<EncodedChunk<Item>[]> {
  return db.transaction().execute(async (tx) => {
    await sql`declare record_cursor no scroll cursor for ${query}`.execute(tx);
    const fetchPage = sql<Row>`fetch ${sql.lit(PAGE_SIZE)} from record_cursor`;
    const chunks: EncodedChunk<Item>[] = [];
    for (;;) {
      const { rows } = await fetchPage.execute(tx);
      if (rows.length > 0) chunks.push(encodeChunk(rows.map(convertRow)));
      if (rows.length < PAGE_SIZE) return chunks;
    }
  });
}

/** Reads all of the team's customers or products. */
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

  return readChunks(db, query, (record: StoredRecord) => record);
}

/** Reads the content hash of each customer or product that has no code. */
export function readContentRecords(
  db: Database,
  teamId: string,
  kind: ImportKind,
): Promise<EncodedChunk<ContentRecord>[]> {
  const codeKey = kind === 'customers' ? sql`customers.code_key` : sql`sku_key`;
  const query = sql`${selectListRows(kind, teamId)} and ${codeKey} is null`;
  return readChunks(db, query, (row: ListRow) => ({
    id: row.id,
    contentHash: hashContent(kind, row),
  }));
}
