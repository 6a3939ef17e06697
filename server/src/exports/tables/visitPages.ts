import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { buildLowerCheckInBound, buildUpperCheckInBound } from '../../visits/checkInBounds';
import type { Condition, ExportScope } from './queryTable';

const KEYS_PER_QUERY = 5_000;
const MAX_PAGE_VISITS = 500;
/** The sum of `linesLength` at which a page ends: about 1,000 order lines. */
const MAX_PAGE_LINES_LENGTH = 200_000;

/** Matches the submitted visits of `scope`, and those of the days next to its date range. */
function buildCheckInFilter({ userIds, from, to }: ExportScope): Condition {
  return sql`visits.status = 'submitted' and visits.user_id = any(${userIds})
    and ${buildLowerCheckInBound(from)} and ${buildUpperCheckInBound(to)}`;
}

function buildDateFilter({ from, to }: ExportScope): Condition {
  return sql`visits.date between ${from} and ${to}`;
}

/** Matches the submitted visits of `scope`. */
export function buildVisitFilter(scope: ExportScope): Condition {
  return sql`${buildCheckInFilter(scope)} and ${buildDateFilter(scope)}`;
}

/** Yields the visits of `scope` in check-in order, by keyset pagination. */
async function* listVisitKeys(
  db: Database,
  scope: ExportScope,
): AsyncGenerator<{ id: string; linesLength: number }> {
  // The where clause has one time range only. PostgreSQL multiplies the selectivities of several,
  // expects few rows, and sorts all remaining visits for each query instead of following the index.
  const query = db
    .selectFrom('visits')
    .select(['id', 'linesLength', buildDateFilter(scope).as('isInDateRange')])
    // As text, the cursor keeps the column's full precision.
    .select(sql<string>`check_in_at::text`.as('cursorTime'))
    .where('teamId', '=', scope.teamId)
    .where(buildCheckInFilter(scope))
    .orderBy('checkInAt')
    .orderBy('id')
    .limit(KEYS_PER_QUERY);

  let keys = await query.execute();
  for (;;) {
    yield* keys.filter(({ isInDateRange }) => isInDateRange);
    const lastKey = keys[KEYS_PER_QUERY - 1];
    if (!lastKey) return;
    keys = await query
      .where('checkInAt', '>=', lastKey.cursorTime)
      .where(sql<boolean>`(check_in_at <> ${lastKey.cursorTime} or id > ${lastKey.id})`)
      .execute();
  }
}

/** A page has whole visits, so a concurrent correction cannot mix two revisions of one order. */
export async function* listVisitIdPages(
  db: Database,
  scope: ExportScope,
): AsyncGenerator<string[]> {
  let pageIds: string[] = [];
  let pageLinesLength = 0;
  for await (const { id, linesLength } of listVisitKeys(db, scope)) {
    pageIds.push(id);
    pageLinesLength += linesLength;
    if (pageIds.length === MAX_PAGE_VISITS || pageLinesLength >= MAX_PAGE_LINES_LENGTH) {
      yield pageIds;
      pageIds = [];
      pageLinesLength = 0;
    }
  }
  if (pageIds.length > 0) yield pageIds;
}
