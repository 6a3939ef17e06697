import {
  insightQuerySchema,
  insightRecordPageSchema,
  insightRecordQuerySchema,
  insightsSchema,
} from '../../../src/domain/insights';
import { inTeam } from '../accounts/callers';
import type { SubjectRoutes } from '../dependencies';
import { listRecords } from './listRecords';
import { readInsights } from './readInsights';
import { resolveScope } from './scope';

export const insightRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/insights',
    {
      schema: {
        summary: "Read a month's figures for you and everyone below you, or for a part of them",
        querystring: insightQuerySchema,
        response: { 200: insightsSchema },
      },
    },
    async ({ caller, query, now }) =>
      readInsights(db, await resolveScope(db, inTeam(caller), query, now), query.month),
  );

  app.get(
    '/insights/records',
    {
      schema: {
        summary: 'List the records behind a figure of /insights',
        querystring: insightRecordQuerySchema,
        response: { 200: insightRecordPageSchema },
      },
    },
    async ({ caller, query, now }) =>
      listRecords(db, await resolveScope(db, inTeam(caller), query, now), query),
  );
};
