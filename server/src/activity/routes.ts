import { dayOf } from '../../../src/domain/days';
import { memberDayQuerySchema, memberDaySchema } from '../../../src/domain/memberDay';
import { Problem } from '../../../src/domain/problems';
import { teamOverviewSchema } from '../../../src/domain/teamOverview';
import { inTeam } from '../accounts/callers';
import { idParamsSchema } from '../http/validation';
import { createAddressCache } from '../maps/addressCache';
import { createStreetIndex } from '../maps/streetIndex';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import { readMemberDay } from './memberDay';
import { readTeamOverview } from './teamOverview';

export const activityRoutes: SubjectRoutes = async (app, { db, tileSource }) => {
  const addressCache = createAddressCache(tileSource && createStreetIndex(tileSource), app.log);

  app.get(
    '/activity',
    {
      schema: {
        summary: 'List the current state of everyone below you, by name',
        response: { 200: teamOverviewSchema },
      },
    },
    ({ caller, now }) => readTeamOverview({ db, addressCache }, inTeam(caller), now),
  );

  app.get(
    '/activity/:id',
    {
      schema: {
        summary: "Read a member's attendance, visits, report, stops and trail of one date",
        params: idParamsSchema,
        querystring: memberDayQuerySchema,
        response: { 200: memberDaySchema },
      },
    },
    async ({ caller, params, query, now }) => {
      const viewer = inTeam(caller);
      const member = await new AccessScope(db, viewer).findMember(params.id);
      if (!member) throw new Problem('not_found', { field: 'id' });
      const date = query.date ?? dayOf(now, member.timeZone);
      return readMemberDay(db, { teamId: viewer.teamId, member, date }, now);
    },
  );
};
