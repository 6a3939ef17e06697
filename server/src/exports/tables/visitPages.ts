import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import type { Condition, ExportScope } from './queryTable';

const KEYS_PER_QUERY = 5_000;
const MAX_PAGE_VISITS = 500;
/** The sum of `linesLength` at which a page ends: about 1,000 order lines. */
const MAX_PAGE_LINES_LENGTH = 200_000;

/** Matches the submitted visits of `scope`. */
export function buildVisitFilter({ userIds, from, to }: ExportScope): Condition {
  // The bounds on `check_in_at` hold in every time zone, and limit the index scan to the date range.
  return sql`visits.status = 'submitted' and visits.user_id = any(${userIds})
    and visits.date between ${from} and ${to}
    and visits.check_in_at >= ${from}::date - 2 and visits.check_in_at < ${to}::date + 3`;
}

/** Yields the visits of `scope` in check-in order, by keyset pagination. */
async function* listVisitKeys(
  db: Database,
  scope: ExportScope,
): AsyncGenerator<{ id: string; linesLength: number }> {
  const query = db
    .selectFrom('visits')
    // As text, the cursor keeps the column's full precision.
    .select(['id', 'linesLength', sql<string>`check_in_at::text`.as('cursorTime')])
    .where('teamId', '=', scope.teamId)
    .where(buildVisitFilter(scope))
    .orderBy('checkInAt')
    .orderBy('id')
    .limit(KEYS_PER_QUERY);

  let keys = await query.execute();
  for (;;) {
    yield* keys;
    const lastKey = keys[KEYS_PER_QUERY - 1];
    if (!lastKey) return;
    keys = await query
      .where(sql<boolean>`(check_in_at, id) > (${lastKey.cursorTime}, ${lastKey.id})`)
      .execute();
  }
}

/** A page has whole visits, so a concurrent correction cannot mix two revisions of one order. */
export async function* listVisitPageFilters(
  db: Database,
  scope: ExportScope,
): AsyncGenerator<Condition> {
  let pageIds: string[] = [];
  let pageLinesLength = 0;
  for await (const { id, linesLength } of listVisitKeys(db, scope)) {
    pageIds.push(id);
    pageLinesLength += linesLength;
    if (pageIds.length === MAX_PAGE_VISITS || pageLinesLength >= MAX_PAGE_LINES_LENGTH) {
      yield sql`visits.id = any(${pageIds})`;
      pageIds = [];
      pageLinesLength = 0;
    }
  }
  if (pageIds.length > 0) yield sql`visits.id = any(${pageIds})`;
}
