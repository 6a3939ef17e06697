import { sql } from 'kysely';
import {
  visitPageSchema,
  visitQuerySchema,
  type VisitPage,
  type VisitQuery,
} from '../../../src/domain/history';
import { visitSchema, type Visit } from '../../../src/domain/visits';
import { inTeam, type TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { buildCursorFilter, buildPage } from '../http/pageCursor';
import { idParamsSchema } from '../http/validation';
import { withLines } from '../ledger/records';
import { openTeamTables } from '../ledger/teamTables';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import { buildLowerCheckInBound, buildUpperCheckInBound } from './checkInBounds';

const PAGE_SIZE = 50;

async function listVisits(
  db: Database,
  viewer: TeamCaller,
  { userId, customerId, from, to, after }: VisitQuery,
): Promise<VisitPage> {
  const userIds = await new AccessScope(db, viewer).resolveUserFilter(userId);

  let query = db
    .selectFrom('visits')
    .selectAll()
    .where((where) => where.and({ teamId: viewer.teamId, deleted: false }))
    .where(sql<boolean>`user_id = any(${userIds})`)
    // Admits the partial index on check-in times.
    .where('checkInAt', '<', 'infinity')
    .orderBy('checkInAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (from) query = query.where('date', '>=', from).where(buildLowerCheckInBound(from));
  if (to) query = query.where('date', '<=', to).where(buildUpperCheckInBound(to));
  if (after) query = query.where(buildCursorFilter('checkInAt', after));

  const { items, next } = buildPage(await query.execute(), PAGE_SIZE, ({ checkInAt }) => checkInAt);
  return { items: await withLines(openTeamTables(db, viewer.teamId), items), next };
}

export const visitRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/visits',
    {
      schema: {
        summary: 'List the visits that you may see, newest first',
        querystring: visitQuerySchema,
        response: { 200: visitPageSchema },
      },
    },
    ({ caller, query }) => listVisits(db, inTeam(caller), query),
  );

  app.get(
    '/visits/:id',
    { schema: { summary: 'Read a visit', params: idParamsSchema, response: { 200: visitSchema } } },
    async ({ caller, params }) => {
      const viewer = inTeam(caller);
      const tables = openTeamTables(db, viewer.teamId);
      const row = await tables.visits.one({ id: params.id, deleted: false });
      const [visit] = await withLines(tables, [
        await new AccessScope(db, viewer).require(row, 'id'),
      ]);
      return visit as Visit;
    },
  );
};
