import { sql } from 'kysely';
import type { Instant } from '../../../src/domain/days';
import type { InsightRecord, InsightRecordPage } from '../../../src/domain/insights';
import { NO_MONEY, type Money } from '../../../src/domain/money';
import type { Database } from '../database/tables';
import { formatPageCursor, parsePageCursor } from '../http/pageCursor';
import { selectRecords, type RecordFilter } from './recordQueries';
import type { InsightScope } from './scope';

const PAGE_SIZE = 50;

const ZERO_TOTALS = { count: 0, amount: NO_MONEY, visitedStopCount: 0 };

/** The `remaining` columns cover this page and all later ones. */
type RecordRow = InsightRecord & {
  sortKey: Instant;
  remainingCount: number;
  remainingAmount: Money;
  remainingVisitedCount: number;
};

/** Lists one page of records: overdue customers by oldest visit first, all others newest first. */
export async function listRecords(
  db: Database,
  scope: InsightScope,
  { after, ...filter }: RecordFilter & { after?: string },
  pageSize = PAGE_SIZE,
): Promise<InsightRecordPage> {
  const isAscending = filter.kind === 'overdue';
  const direction = isAscending ? sql`asc` : sql`desc`;
  const isAfterCursor = after
    ? sql`(sort_key, id) ${isAscending ? sql`>` : sql`<`} (${sql.join(parsePageCursor(after))})`
    : sql`true`;
  const isVisitedStop = filter.kind === 'stops' ? sql`status = 'visited'` : sql`false`;

  const { rows } = await sql<RecordRow>`
    select page.*,
      (select name from customers where team_id = ${scope.teamId} and id = page.customer_id)
        as customer_name,
      (select name from members where team_id = ${scope.teamId} and id = page.user_id) as user_name
    from (
      select *, count(*) over () as remaining_count, sum(amount) over () as remaining_amount,
        count(*) filter (where ${isVisitedStop}) over () as remaining_visited_count
      from ${selectRecords(scope, filter)} as record
      where ${isAfterCursor}
      order by sort_key ${direction}, id ${direction} limit ${pageSize}
    ) as page
    order by sort_key ${direction}, id ${direction}`.execute(db);

  const lastRow = rows.at(-1);
  if (!lastRow) return { items: [], next: null, totals: after ? null : ZERO_TOTALS };
  const totals = {
    count: lastRow.remainingCount,
    amount: lastRow.remainingAmount,
    visitedStopCount: lastRow.remainingVisitedCount,
  };
  return {
    items: rows.map(
      ({ sortKey, remainingCount, remainingAmount, remainingVisitedCount, ...record }) => record,
    ),
    next: totals.count > rows.length ? formatPageCursor(lastRow.sortKey, lastRow.id) : null,
    totals: after ? null : totals,
  };
}
