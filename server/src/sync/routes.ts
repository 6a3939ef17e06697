import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  pullPageSchema,
  pullQuerySchema,
  RECORD_SCHEMAS,
  type PullQuery,
} from '../../../src/domain/feed';
import * as field from '../../../src/domain/fields';
import { LIMITS } from '../../../src/domain/limits';
import {
  INPUT_SCHEMAS,
  pushAnswerSchema,
  pushSchema,
  type OperationKind,
} from '../../../src/domain/operations';
import { receiptResultSchema } from '../../../src/domain/orderBatches';
import { pingsKeptSchema } from '../../../src/domain/trail';
import { inTeam } from '../accounts/callers';
import { getRequestLanguage } from '../http/requestLanguage';
import { emptyAnswerSchema } from '../http/validation';
import { createGroupCommitter } from '../ledger/groupCommit';
import type { SubjectRoutes } from '../dependencies';
import type { Delivery } from './batches';
import { queueJsonBodies } from './bodyQueue';
import { getWrittenCollection, HANDLERS, OPERATION_KINDS } from './handlers';
import { createPollReader, pullChanges } from './pull';
import { pushBacklog } from './push';
import { pushRecord } from './pushRecord';

const pushHeaders = z.object({
  'device-time': field.instant.optional().describe("The sender's clock."),
});
const recordHeaders = pushHeaders.extend({
  'idempotency-key': field.id.optional().describe("The operation's id."),
});

function deliveryOf(
  request: Pick<FastifyRequest, 'caller' | 'now' | 'raw'> & {
    headers: z.infer<typeof pushHeaders>;
  },
): Delivery {
  const { caller, now, headers } = request;
  const language = getRequestLanguage(request);
  return { ...inTeam(caller), now, deviceTime: headers['device-time'], language };
}

function getResponseSchema(kind: OperationKind): z.ZodType {
  if (kind === 'pings') return pingsKeptSchema;
  if (kind === 'orderBatchReceipts') return receiptResultSchema;
  const collection = getWrittenCollection(kind);
  if (collection === 'flags') return emptyAnswerSchema;
  return z.union([RECORD_SCHEMAS[collection], field.removalSchema]);
}

export const syncRoutes: SubjectRoutes = async (app, { db }) => {
  queueJsonBodies(app);
  const readPoll = createPollReader(db);
  const commitGrouped = createGroupCommitter(db);

  app.get<{ Querystring: PullQuery; Reply: Buffer }>(
    '/sync',
    {
      config: { access: 'own check' },
      schema: {
        summary: 'Pull a page of changes',
        querystring: pullQuerySchema,
        response: { 200: pullPageSchema },
      },
    },
    (request, reply) => {
      reply.type('application/json; charset=utf-8');
      return pullChanges(db, readPoll, request, request.query);
    },
  );

  app.post(
    '/sync',
    {
      bodyLimit: LIMITS.pushBytes,
      schema: {
        summary: 'Push a backlog of operations, in order',
        headers: pushHeaders,
        body: pushSchema,
        response: { 200: pushAnswerSchema },
      },
    },
    (request) =>
      pushBacklog(db, commitGrouped, {
        delivery: deliveryOf(request),
        push: request.body,
        byteCount: Number(request.raw.headers['content-length'] ?? LIMITS.pushBytes),
        log: request.log,
      }),
  );

  for (const kind of OPERATION_KINDS) {
    app.post(
      `/${kind}`,
      {
        bodyLimit: LIMITS.pushBytes,
        schema: {
          summary: HANDLERS[kind].summary,
          headers: recordHeaders,
          body: INPUT_SCHEMAS[kind],
          response: { 200: getResponseSchema(kind) },
        },
      },
      (request) =>
        pushRecord(db, deliveryOf(request), {
          id: request.headers['idempotency-key'],
          kind,
          record: request.body,
        }),
    );
  }
};
