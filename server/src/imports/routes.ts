import multipart from '@fastify/multipart';
import pLimit from 'p-limit';
import { exportFormatSchema } from '../../../src/domain/exports';
import {
  IMPORT_KINDS,
  importInspectionSchema,
  importResultSchema,
  importRunSchema,
  type ImportResult,
} from '../../../src/domain/imports';
import { LIMITS } from '../../../src/domain/limits';
import { inTeam } from '../accounts/callers';
import { sendAttachment } from '../exports/sendAttachment';
import { createImportColumns } from '../exports/tables/listTables';
import { logFault } from '../http/refusals';
import { getRequestLanguage } from '../http/requestLanguage';
import { idParamsSchema } from '../http/validation';
import type { SubjectRoutes } from '../dependencies';
import { authorizeAdmin } from '../teams/roles';
import { importRows } from './importRows';
import { createParserPool } from './parserPool';
import { createImportBodySchema, fileBodySchema, readMultipartBody } from './requestBody';
import { getRun, getRunProblems, trackRun, type ProgressReporter } from './runs';
import { writeSpreadsheet } from './writeSpreadsheet';

/** Bounds the memory and the database connections that imports use in one process. */
const MAX_CONCURRENT_IMPORTS = 2;
const MAX_FIELD_BYTES = 64 * 1024;
const MAX_FIELD_COUNT = 8;
const MAX_REQUEST_BYTES = LIMITS.importBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES;

export const importRoutes: SubjectRoutes = async (app, { db, clock, importWorkerUrl }) => {
  const parser = createParserPool(importWorkerUrl, (error) =>
    logFault(app.log, error, 'import worker'),
  );
  const limitConcurrency = pLimit(MAX_CONCURRENT_IMPORTS);
  app.addHook('onClose', () => parser.close());

  // Both checks come before the upload is read into memory.
  app.addHook('onRequest', async ({ caller, headers }) => {
    await authorizeAdmin(db, caller);
    if (Number(headers['content-length']) > MAX_REQUEST_BYTES)
      throw new app.multipartErrors.RequestFileTooLargeError();
  });
  // A body of another content type has no file, so it is not read into the heap.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null, {}));
  await app.register(multipart, {
    limits: {
      files: 1,
      fileSize: LIMITS.importBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  });
  app.addHook('preValidation', readMultipartBody);
  const consumes = ['multipart/form-data'];

  for (const kind of IMPORT_KINDS) {
    app.post(
      `/imports/${kind}/columns`,
      {
        bodyLimit: LIMITS.importBytes,
        schema: {
          summary: `Read the headers of a file of ${kind}, and match them to fields (admins)`,
          consumes,
          body: fileBodySchema,
          response: { 200: importInspectionSchema },
        },
      },
      (request) =>
        parser.inspectFile({
          kind,
          file: request.body.file,
          language: getRequestLanguage(request),
        }),
    );

    app.post(
      `/imports/${kind}`,
      {
        bodyLimit: LIMITS.importBytes,
        schema: {
          summary: `Import ${kind} from a CSV or .xlsx file (admins)`,
          consumes,
          body: createImportBodySchema(kind),
          response: { 200: importResultSchema },
        },
      },
      (request) => {
        const { runId, dryRun: isDryRun = false, ...upload } = request.body;
        const admin = inTeam(request.caller);
        const language = getRequestLanguage(request);
        const source = { ...upload, kind, language };
        const runImport = (saveProgress?: ProgressReporter): Promise<ImportResult> =>
          limitConcurrency(async () => {
            const file = await parser.parseFile(source);
            const reportProgress = async (processedCount: number): Promise<void> =>
              saveProgress?.({ rowCount: file.rowCount, processedCount });
            await reportProgress(file.problems.length);
            return importRows(db, file, {
              ...admin,
              kind,
              language,
              isDryRun,
              clock,
              parser,
              reportProgress,
            });
          });
        if (runId === undefined) return runImport();
        return trackRun({ db, clock }, { teamId: admin.teamId, id: runId }, source, runImport);
      },
    );

    for (const format of exportFormatSchema.options) {
      app.get(
        `/imports/${kind}/template.${format}`,
        { schema: { summary: `Download an empty file of ${kind} to fill in (admins)` } },
        async (_request, reply) => {
          const template = await writeSpreadsheet(format, createImportColumns(kind), []);
          return sendAttachment(reply, template, {
            format,
            fileName: `${kind}_template.${format}`,
          });
        },
      );
    }
  }

  app.get(
    '/imports/runs/:id',
    {
      schema: {
        summary: 'The progress or result of the import with this runId (admins)',
        params: idParamsSchema,
        response: { 200: importRunSchema },
      },
    },
    ({ caller, params: { id }, now }) => getRun(db, { teamId: inTeam(caller).teamId, id }, now),
  );

  for (const format of exportFormatSchema.options) {
    app.get(
      `/imports/runs/:id/problems.${format}`,
      { schema: { summary: "Download an import's problem rows (admins)", params: idParamsSchema } },
      async (request, reply) => {
        const { teamId } = inTeam(request.caller);
        const source = await getRunProblems(db, { teamId, id: request.params.id });
        const language = getRequestLanguage(request);
        const file = await parser.createProblemFile({ ...source, format, language });
        return sendAttachment(reply, file, {
          format,
          fileName: `${source.kind}_problems.${format}`,
        });
      },
    );
  }
};
