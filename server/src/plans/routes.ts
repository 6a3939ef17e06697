import { planListSchema, planQuerySchema } from '../../../src/domain/plans';
import { inTeam } from '../accounts/callers';
import { recordOf } from '../ledger/records';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';

export const planRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/plans',
    {
      schema: {
        summary: 'List your stops, or those of someone below you, by date and sequence',
        querystring: planQuerySchema,
        response: { 200: planListSchema },
      },
    },
    async ({ caller, query }) => {
      const viewer = inTeam(caller);
      const { userId = viewer.userId, from, to } = query;
      await new AccessScope(db, viewer).require({ userId }, 'userId');
      const rows = await db
        .selectFrom('plans')
        .selectAll()
        .where((where) => where.and({ teamId: viewer.teamId, userId, deleted: false }))
        .where('date', '>=', from)
        .where('date', '<=', to)
        .orderBy('date')
        .orderBy('seq')
        .orderBy('customerId')
        .execute();
      return { items: rows.map((row) => recordOf('plans', row)) };
    },
  );
};
