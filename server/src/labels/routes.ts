import { categorySchema, gradeSchema } from '../../../src/domain/catalogue';
import {
  categoryInputSchema,
  gradeInputSchema,
  LABEL_COLLECTIONS,
  labelRemovalResultSchema,
  labelRemovalSchema,
} from '../../../src/domain/labels';
import { idParamsSchema } from '../http/validation';
import type { SubjectRoutes } from '../dependencies';
import { writeAsAdmin } from '../teams/roles';
import { removeLabel } from './removeLabel';
import { saveCategory, saveGrade } from './saveLabels';

export const labelRoutes: SubjectRoutes = async (app, { db }) => {
  app.post(
    '/categories',
    {
      schema: {
        summary: 'Add or rename a category (admins)',
        body: categoryInputSchema,
        response: { 200: categorySchema },
      },
    },
    ({ caller, body }) => writeAsAdmin(db, caller, (ledger) => saveCategory(ledger, body)),
  );

  app.post(
    '/grades',
    {
      schema: {
        summary: 'Add or change a grade (admins)',
        body: gradeInputSchema,
        response: { 200: gradeSchema },
      },
    },
    ({ caller, body }) => writeAsAdmin(db, caller, (ledger) => saveGrade(ledger, body)),
  );

  for (const collection of LABEL_COLLECTIONS) {
    app.post(
      `/${collection}/:id/remove`,
      {
        schema: {
          summary: `Remove one of the ${collection} and move its customers (admins)`,
          params: idParamsSchema,
          body: labelRemovalSchema,
          response: { 200: labelRemovalResultSchema },
        },
      },
      ({ caller, params, body, now }) =>
        writeAsAdmin(db, caller, (ledger) =>
          removeLabel(ledger, { ...body, collection, id: params.id, now }),
        ),
    );
  }
};
