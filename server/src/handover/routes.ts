import {
  assignmentsQuerySchema,
  assignmentsSchema,
  customerHandoverSchema,
  deactivationSchema,
  handoverResultSchema,
  stopHandoverSchema,
} from '../../../src/domain/handover';
import { inTeam } from '../accounts/callers';
import { idParamsSchema } from '../http/validation';
import type { SubjectRoutes } from '../dependencies';
import { loadAssignments } from './assignments';
import { runHandover } from './context';
import { handOverCustomers } from './customers';
import { deactivateMember } from './deactivation';
import { handOverStops } from './stops';

export const handoverRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/members/:id/assignments',
    {
      schema: {
        summary: "Count a member's customers and open stops, and get the time of their last sync",
        params: idParamsSchema,
        querystring: assignmentsQuerySchema,
        response: { 200: assignmentsSchema },
      },
    },
    ({ caller, params, query, now }) =>
      loadAssignments(db, inTeam(caller), { ...query, id: params.id, now }),
  );

  app.post(
    '/members/:id/deactivate',
    {
      schema: {
        summary: 'Deactivate a member and hand over their customers, stops and people (admins)',
        params: idParamsSchema,
        body: deactivationSchema,
        response: { 200: handoverResultSchema },
      },
    },
    (request) =>
      runHandover(db, request, (context) =>
        deactivateMember(context, request.params.id, request.body),
      ),
  );

  app.post(
    '/customers/handover',
    {
      schema: {
        summary: "Hand customers to another owner, with their current owners' open stops",
        body: customerHandoverSchema,
        response: { 200: handoverResultSchema },
      },
    },
    (request) => runHandover(db, request, (context) => handOverCustomers(context, request.body)),
  );

  app.post(
    '/plans/handover',
    {
      schema: {
        summary: "Move a member's open stops within a range of dates to another member",
        body: stopHandoverSchema,
        response: { 200: handoverResultSchema },
      },
    },
    (request) => runHandover(db, request, (context) => handOverStops(context, request.body)),
  );
};
