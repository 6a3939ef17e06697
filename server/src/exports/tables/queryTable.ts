import { sql, type RawBuilder } from 'kysely';
import type { Day, Instant } from '../../../../src/domain/days';
import type { Database } from '../../database/tables';
import { getCellValues, type Column, type ExportTable } from '../exportTable';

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
  orderBy: RawBuilder<unknown>;
  /** Matches every row of the export. */
  filter: Condition;
  /** Yields one condition per page. Together they match the same rows as `filter`. */
  listPageFilters(): AsyncIterable<Condition>;
}

/** Returns a table that runs `query` once per page. */
export function createQueryTable<Row>(
  db: Database,
  { columns, query, orderBy, filter, listPageFilters }: QueryTableOptions<Row>,
): ExportTable {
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
      for await (const pageFilter of listPageFilters()) {
        const { rows } = await sql<Row>`${query} and ${pageFilter} order by ${orderBy}`.execute(db);
        yield getCellValues(rows, columns);
      }
    },
  };
}
