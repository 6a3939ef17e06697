import { z } from 'zod';
import { exportFormatSchema } from '../../../../src/domain/exports';
import * as field from '../../../../src/domain/fields';
import {
  batchEntryPageSchema,
  batchEntryQuerySchema,
  getBatchFileName,
  orderBatchPageSchema,
  orderBatchQuerySchema,
  orderBatchSchema,
} from '../../../../src/domain/orderBatches';
import { idParamsSchema } from '../../http/validation';
import type { SubjectRoutes } from '../../dependencies';
import { authorizeAdmin } from '../../teams/roles';
import { sendTable } from '../sendTable';
import { createBatchTable } from './batchTable';
import { createBatch } from './createBatch';
import { listBatchEntries, listBatches, requireBatch } from './readBatches';

/** A batch has the orders of the whole team, which the access rule allows only an admin to read. */
export const orderBatchRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/order-batches',
    {
      schema: {
        summary: 'List the order batches, newest first, and count the orders that wait',
        querystring: orderBatchQuerySchema,
        response: { 200: orderBatchPageSchema },
      },
    },
    async ({ caller, query }) => {
      const { teamId } = await authorizeAdmin(db, caller);
      return listBatches(db, teamId, query);
    },
  );

  app.post(
    '/order-batches',
    {
      schema: {
        summary: 'Take a batch of every order, correction and cancellation that is in none',
        body: z.object({ id: field.id.describe('A repeated id returns the same batch.') }),
        response: { 200: orderBatchSchema },
      },
    },
    async ({ caller, body, now }) =>
      createBatch(db, { id: body.id, author: await authorizeAdmin(db, caller), now }),
  );

  app.get(
    '/order-batches/:id/entries',
    {
      schema: {
        summary: 'List the order revisions in a batch',
        params: idParamsSchema,
        querystring: batchEntryQuerySchema,
        response: { 200: batchEntryPageSchema },
      },
    },
    async ({ caller, params, query }) => {
      const { teamId } = await authorizeAdmin(db, caller);
      const batch = await requireBatch(db, teamId, params.id);
      return listBatchEntries(db, teamId, batch.id, query.after);
    },
  );

  app.get(
    '/order-batches/:id.:format',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Download an order batch',
        params: idParamsSchema.extend({ format: exportFormatSchema }),
      },
    },
    async ({ caller, params: { id, format } }, reply) => {
      const { teamId } = await authorizeAdmin(db, caller);
      const batch = await requireBatch(db, teamId, id);
      return sendTable(reply, createBatchTable(db, teamId, batch), {
        format,
        fileName: getBatchFileName(batch, format),
      });
    },
  );
};
