import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import * as field from '../../../src/domain/fields';
import {
  DECIMAL_MARKS,
  listImportFields,
  MULTI_COLUMN_IMPORT_FIELDS,
  type ImportColumns,
  type ImportKind,
  type ImportOptions,
} from '../../../src/domain/imports';
import { Problem } from '../../../src/domain/problems';
import { breaks } from '../../../src/domain/rules';

const MAX_JOINED_COLUMN_COUNT = 20;

/** Sets `request.body` to the form's values by name. Throws `malformed` if the form cannot be parsed. */
export async function readMultipartBody(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) return;
  const values: Record<string, unknown> = {};
  try {
    for await (const part of request.parts())
      values[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
  } catch (error) {
    const isFileTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isFileTooLarge ? error : new Problem('malformed');
  }
  request.body = values;
}

export const fileBodySchema = z.object({
  file: z
    .custom<Buffer>(Buffer.isBuffer, breaks('required'))
    .meta({ type: 'string', format: 'binary', description: 'A CSV or .xlsx file.' }),
});

/** A part whose content type is JSON arrives already parsed. */
function parseJsonPart(value: unknown, context: z.RefinementCtx): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    context.addIssue({ code: 'custom', ...breaks('wrongType', 'JSON') });
    return z.NEVER;
  }
}

function createColumnsSchema(kind: ImportKind): z.ZodType<ImportColumns> {
  const fields = listImportFields(kind);
  const shape = fields.map((name) => {
    const maxLength = MULTI_COLUMN_IMPORT_FIELDS.includes(name) ? MAX_JOINED_COLUMN_COUNT : 1;
    const headersSchema = z
      .union([z.string(), z.array(z.string()), z.null()])
      .transform((headers) => (headers ? [headers].flat() : []))
      .pipe(z.array(field.freeText).max(maxLength));
    return [name, headersSchema.optional()];
  });
  const columnsSchema = z
    .looseObject(Object.fromEntries(shape))
    .refine(
      (columns) => Object.keys(columns).every((key) => fields.some((name) => name === key)),
      breaks('oneOf', fields.join(', ')),
    );
  return z.preprocess(parseJsonPart, columnsSchema);
}

export function createImportBodySchema(
  kind: ImportKind,
): z.ZodType<ImportOptions & { file: Buffer }> {
  return z.object({
    columns: createColumnsSchema(kind)
      .optional()
      .describe('JSON from field to header or headers. Other fields are matched by their headers.'),
    dryRun: z.stringbool().optional().describe('"true" returns the result and changes nothing.'),
    decimalMark: z.enum(DECIMAL_MARKS).optional().describe('Resolves prices such as "1.250".'),
    runId: field.id.optional().describe('A new UUID, for the /imports/runs calls.'),
    ...fileBodySchema.shape,
  });
}
