import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';

/** Bounds how long the decoding of one response blocks the event loop. */
const PAGE_SIZE = 1_000;

/** Yields the result of `query` in pages, through a cursor that ends with the transaction `tx`. */
export async function* readPages<Table extends keyof Tables, Row, Item>(
  tx: Database,
  query: SelectQueryBuilder<Tables, Table, Row>,
  mapRow: (row: Row) => Item,
): AsyncIterable<Item[]> {
  await sql`declare page_cursor no scroll cursor for ${query}`.execute(tx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(PAGE_SIZE)} from page_cursor`.execute(tx);
    yield rows.map(mapRow);
    if (rows.length < PAGE_SIZE) return;
  }
}
