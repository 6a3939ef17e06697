import { closedIfForgotten } from '../../../src/domain/attendance';
import { countDay } from '../../../src/domain/counts';
import { monthSpan } from '../../../src/domain/days';
import { workedMonthQuerySchema, workedMonthSchema } from '../../../src/domain/history';
import { inTeam } from '../accounts/callers';
import { recordOf } from '../ledger/records';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import { asCounted } from '../visits/rows';

export const attendanceRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/attendance',
    {
      schema: {
        summary: "One person's days in a month, each with its counts",
        querystring: workedMonthQuerySchema,
        response: { 200: workedMonthSchema },
      },
    },
    async ({ caller, query, now }) => {
      const viewer = inTeam(caller);
      const person = { teamId: viewer.teamId, userId: query.userId ?? viewer.userId };
      await new AccessScope(db, viewer).require(person, 'userId');

      const { from, to } = monthSpan(query.month);
      const days = await db
        .selectFrom('attendance')
        .selectAll()
        .where((where) => where.and(person).and(where.between('date', from, to)))
        .orderBy('date')
        .execute();
      const visits = await db
        .selectFrom('visits')
        .select(['date', 'status', 'orderTotal', 'orderLineCount'])
        .where((where) => where.and(person).and(where.between('date', from, to)))
        .execute();

      return {
        items: days.map((row) => {
          const attendance = closedIfForgotten(recordOf('attendance', row), now);
          const counted = visits.filter(({ date }) => date === row.date).map(asCounted);
          return { attendance, counts: countDay(attendance, counted, now) };
        }),
      };
    },
  );
};
