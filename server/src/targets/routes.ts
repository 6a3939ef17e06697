import { shiftMonth } from '../../../src/domain/days';
import {
  hasAnyFigure,
  type MemberTargets,
  targetListSchema,
  targetQuerySchema,
  ZERO_FIGURES,
} from '../../../src/domain/targets';
import { inTeam } from '../accounts/callers';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import type { ZonedMember } from '../teams/roster';
import { readActualFigures, readTargets } from './monthFigures';

export const targetRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/targets',
    {
      schema: {
        summary: "List a month's targets and results, for you and the members below you",
        querystring: targetQuerySchema,
        response: { 200: targetListSchema },
      },
    },
    async ({ caller, query: { month } }) => {
      const viewer = inTeam(caller);
      const { teamId } = viewer;
      const members = await new AccessScope(db, viewer).listMembers();
      const [actualFigures, targets, previousTargets] = await Promise.all([
        readActualFigures(db, { teamId, month, members }),
        readTargets(db, { teamId, month, members }),
        readTargets(db, { teamId, month: shiftMonth(month, -1), members }),
      ]);
      const buildItem = ({ id }: ZonedMember): MemberTargets => ({
        userId: id,
        actual: actualFigures.get(id) ?? ZERO_FIGURES,
        target: targets.get(id) ?? ZERO_FIGURES,
        previousTarget: previousTargets.get(id) ?? ZERO_FIGURES,
      });
      return {
        month,
        items: members.filter(({ active }) => active).map(buildItem),
        deactivatedItems: members
          .filter(({ active }) => !active)
          .map(buildItem)
          .filter(({ actual, target }) => hasAnyFigure(actual) || hasAnyFigure(target)),
      };
    },
  );
};
