import { sql } from 'kysely';
import {
  CATEGORY_BY_KIND,
  type FlagCategory,
  type FlagCounts,
  type FlagItem,
  type FlagPage,
  type FlagQuery,
  type FlagStatus,
} from '../../../src/domain/flagReview';
import type { Flag } from '../../../src/domain/flags';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { buildCursorFilter, buildPage } from '../http/pageCursor';
import { AccessScope } from '../teams/access';

const PAGE_SIZE = 50;

interface FlagScope {
  teamId: string;
  userIds: string[];
  status: FlagStatus;
}

function selectFlags(db: Database, { teamId, userIds, status }: FlagScope) {
  return db
    .selectFrom('flags')
    .where((where) => where.and({ teamId, status }))
    .where(sql<boolean>`user_id = any(${userIds})`);
}

function listKinds(category: FlagCategory): Flag['kind'][] {
  const kinds = Object.keys(CATEGORY_BY_KIND) as Flag['kind'][];
  return kinds.filter((kind) => CATEGORY_BY_KIND[kind] === category);
}

async function countByCategory(db: Database, scope: FlagScope): Promise<FlagCounts> {
  const rows = await selectFlags(db, scope)
    .select(['kind', db.fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  const counts: FlagCounts = {};
  for (const { kind, count } of rows) {
    const category = CATEGORY_BY_KIND[kind];
    counts[category] = (counts[category] ?? 0) + count;
  }
  return counts;
}

/** Reads up to `PAGE_SIZE + 1` items. The extra one shows that another page follows. */
function readItems(
  db: Database,
  scope: FlagScope,
  { category, after }: FlagQuery,
): Promise<FlagItem[]> {
  let page = selectFlags(db, scope)
    .selectAll()
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (category) page = page.where('kind', 'in', listKinds(category));
  if (after) page = page.where(buildCursorFilter('at', after));

  const { teamId } = scope;
  return db
    .selectFrom(page.as('page'))
    .innerJoin('teams', 'teams.id', 'page.teamId')
    .innerJoin('members as owner', (join) =>
      join.on('owner.teamId', '=', teamId).onRef('owner.id', '=', 'page.userId'),
    )
    .leftJoin('members as reviewer', (join) =>
      join.on('reviewer.teamId', '=', teamId).onRef('reviewer.id', '=', 'page.reviewedBy'),
    )
    .leftJoin('customers', (join) =>
      join.on('customers.teamId', '=', teamId).onRef('customers.id', '=', 'page.customerId'),
    )
    .leftJoin('visits', (join) =>
      join
        .on('visits.teamId', '=', teamId)
        .onRef('visits.id', '=', 'page.recordId')
        .on('page.kind', '=', 'out_of_range'),
    )
    .select([
      'page.id',
      'page.userId',
      'page.recordType',
      'page.recordId',
      'page.date',
      'page.at',
      'page.flag',
      'page.flagCount',
      'page.status',
      'owner.name as userName',
      'reviewer.name as reviewerName',
      'customers.name as customerName',
      'visits.outOfRangeReason as reason',
    ])
    .select(({ fn }) => fn.coalesce('owner.timeZone', 'teams.timeZone').as('timeZone'))
    .orderBy('page.at', 'desc')
    .orderBy('page.id', 'desc')
    .execute();
}

export async function listFlags(
  db: Database,
  viewer: TeamCaller,
  query: FlagQuery,
): Promise<FlagPage> {
  const userIds = await new AccessScope(db, viewer).listSubordinateIds();
  const scope = { teamId: viewer.teamId, userIds, status: query.status };
  const [items, counts] = await Promise.all([
    readItems(db, scope, query),
    query.after ? null : countByCategory(db, scope),
  ]);
  return { ...buildPage(items, PAGE_SIZE, ({ at }) => at), counts };
}
