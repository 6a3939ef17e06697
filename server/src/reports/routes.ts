import { reportSchema } from '../../../src/domain/reports';
import { inTeam } from '../accounts/callers';
import { idParamsSchema } from '../http/validation';
import { openTeamTables } from '../ledger/teamTables';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';

export const reportRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/reports/:id',
    {
      schema: {
        summary: 'Read a daily report',
        params: idParamsSchema,
        response: { 200: reportSchema },
      },
    },
    async ({ caller, params }) => {
      const viewer = inTeam(caller);
      const report = await openTeamTables(db, viewer.teamId).reports.one({ id: params.id });
      return new AccessScope(db, viewer).require(report, 'id');
    },
  );
};
