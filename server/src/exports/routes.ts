import { z } from 'zod';
import {
  exportFormatSchema,
  exportKindSchema,
  exportQuerySchema,
  getExportFileName,
  type ExportKind,
} from '../../../src/domain/exports';
import { inTeam } from '../accounts/callers';
import type { Database } from '../database/tables';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import type { ExportTable } from './exportTable';
import { sendTable } from './sendTable';
import { createCustomerTable, createProductTable } from './tables/listTables';
import type { ExportScope } from './tables/queryTable';
import {
  createExpenseTable,
  createOrderTable,
  createStockTable,
  createVisitTable,
} from './tables/visitTables';
import { createAttendanceTable, createReportTable } from './tables/workdayTables';

const TABLE_FACTORIES: Record<ExportKind, (db: Database, scope: ExportScope) => ExportTable> = {
  orders: createOrderTable,
  visits: createVisitTable,
  expenses: createExpenseTable,
  stock: createStockTable,
  attendance: createAttendanceTable,
  reports: createReportTable,
  customers: createCustomerTable,
  products: createProductTable,
};

export const exportRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/exports/:kind.:format',
    {
      // A HEAD request would generate the whole file and discard it.
      exposeHeadRoute: false,
      schema: {
        summary: 'Download the records that you may see, as CSV or .xlsx',
        params: z.object({ kind: exportKindSchema, format: exportFormatSchema }),
        querystring: exportQuerySchema,
      },
    },
    async ({ caller, params, query, now }, reply) => {
      const viewer = inTeam(caller);
      const { userId, from = '-infinity', to = 'infinity' } = query;
      const userIds = await new AccessScope(db, viewer).resolveUserFilter(userId);

      const scope = { teamId: viewer.teamId, userIds, userId, from, to, now };
      return sendTable(reply, TABLE_FACTORIES[params.kind](db, scope), {
        format: params.format,
        fileName: getExportFileName({ ...params, ...query }),
      });
    },
  );
};
