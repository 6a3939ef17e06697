import { pinMoveSchema } from '../../../src/domain/customers';
import { flagPageSchema, flagQuerySchema } from '../../../src/domain/flagReview';
import { inTeam } from '../accounts/callers';
import { idParamsSchema } from '../http/validation';
import { openTeamTables } from '../ledger/teamTables';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import { listFlags } from './listFlags';

export const flagRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/flags',
    {
      schema: {
        summary: 'List the flags of everyone below you, newest first',
        querystring: flagQuerySchema,
        response: { 200: flagPageSchema },
      },
    },
    ({ caller, query }) => listFlags(db, inTeam(caller), query),
  );

  app.get(
    '/pin-moves/:id',
    {
      schema: {
        summary: 'Read a pin move',
        params: idParamsSchema,
        response: { 200: pinMoveSchema },
      },
    },
    async ({ caller, params }) => {
      const viewer = inTeam(caller);
      const pinMove = await openTeamTables(db, viewer.teamId).pinMoves.one({ id: params.id });
      return new AccessScope(db, viewer).require(pinMove, 'id');
    },
  );
};
