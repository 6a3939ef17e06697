import { sql, type RawBuilder } from 'kysely';
import type { Day, Instant } from '../../../../src/domain/days';
import type { Database } from '../../database/tables';
import { getCellValues, type CellValue, type Column, type ExportTable } from '../exportTable';

/** The filters of one export, after the access rule. */
export interface ExportScope {
  teamId: string;
  /** The members whose records are included. */
  userIds: string[];
  /** The member that the request names, if any. */
  userId?: string;
  /** Both dates are inclusive. */
  from: Day;
  to: Day;
  now: Instant;
}

export type Condition = RawBuilder<boolean>;

interface QueryTableOptions<Row> {
  columns: readonly Column<Row>[];
  /** A select statement that ends with a where clause on the team. */
  query: RawBuilder<unknown>;
  /** Matches every row of the export. */
  filter: Condition;
  /** The uuid column by which the rows of a page are looked up. */
  keyColumn: string;
  /** Yields each page's values of `keyColumn` in order. Together they match the rows of `filter`. */
  listPageKeys(): AsyncIterable<string[]>;
  /** The result column of `query` that sorts rows with the same key. */
  sortColumn?: string;
}

/** Returns a table that runs `query` once per page. */
export function createQueryTable<Row>(
  db: Database,
  { columns, query, filter, keyColumn, listPageKeys, sortColumn }: QueryTableOptions<Row>,
): ExportTable {
  const orderBy = sortColumn ? sql`page.index, matches.${sql.ref(sortColumn)}` : sql`page.index`;

  async function readPage(keys: string[]): Promise<CellValue[][]> {
    // `offset 0` forces an index lookup per key. For `= any(keys)`, PostgreSQL may scan the whole
    // table once per page.
    const { rows } = await sql<Row>`
      select matches.* from unnest(${keys}::uuid[]) with ordinality as page (key, index)
      cross join lateral (${query} and ${sql.ref(keyColumn)} = page.key offset 0) as matches
      order by ${orderBy}`.execute(db);
    return getCellValues(rows, columns);
  }

  return {
    columns,
    async countRows(limit) {
      const { rowCount } = await db
        .selectFrom(sql`(${query} and ${filter} limit ${limit})`.as('matches'))
        .select(db.fn.countAll<number>().as('rowCount'))
        .executeTakeFirstOrThrow();
      return rowCount;
    },
    async *readPages() {
      // PostgreSQL reads the next page while Node.js parses and formats the previous one.
      let previousPage: Promise<CellValue[][]> | undefined;
      for await (const keys of listPageKeys()) {
        const nextPage = readPage(keys);
        // The error is thrown when the page is yielded, which an aborted download never reaches.
        nextPage.catch(() => undefined);
        if (previousPage) yield previousPage;
        previousPage = nextPage;
      }
      if (previousPage) yield previousPage;
    },
  };
}
