// The import API. Every call is for admins, and `:kind` is an `ImportKind`.
//
//   POST /imports/:kind/columns          multipart `file`                  → ImportInspection
//   POST /imports/:kind                  multipart `ImportOptions`, `file` → ImportResult
//   GET  /imports/runs/:id               `:id` is the request's `runId`    → ImportRun
//   GET  /imports/runs/:id/problems.csv  also .xlsx: the problem rows, with number and cause
//   GET  /imports/:kind/template.csv     also .xlsx: the headers of `IMPORT_HEADERS`
//
// The server detects a file's format from its bytes. An error that concerns the whole file (its
// encoding, a limit, an unmatched column) is a 4xx whose `message` is written for the user.
import { z } from 'zod';

export const IMPORT_KINDS = ['customers', 'products'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/**
 * The fields of each kind in display order, with the header that templates and exports use. Other
 * columns are ignored. `category` is a name, `grade` a code and `owner` a member's email address.
 * `archived` and `active` are yes/no or true/false.
 */
export const IMPORT_HEADERS = {
  customers: {
    code: 'Code',
    name: 'Name',
    contact: 'Contact',
    phone: 'Phone',
    address: 'Address',
    lat: 'Latitude',
    lng: 'Longitude',
    category: 'Category',
    grade: 'Grade',
    owner: 'Owner email',
    notes: 'Notes',
    archived: 'Archived',
  },
  products: { sku: 'SKU', name: 'Name', unit: 'Unit', unitPrice: 'Unit price', active: 'Active' },
} as const;

export type ImportField<Kind extends ImportKind = ImportKind> = {
  [K in ImportKind]: keyof (typeof IMPORT_HEADERS)[K];
}[Kind];

export function listImportFields(kind: ImportKind): ImportField[] {
  return Object.keys(IMPORT_HEADERS[kind]) as ImportField[];
}

/** The fields that a new record needs. */
export const REQUIRED_IMPORT_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  customers: ['name'],
  products: ['name', 'unitPrice'],
};

/** The fields that accept several columns, which are joined in the given order. */
export const MULTI_COLUMN_IMPORT_FIELDS: readonly ImportField[] = ['name', 'address'];

/**
 * Matches text that a spreadsheet would evaluate, after any apostrophes. A CSV writer prefixes such
 * text with one apostrophe (papaparse's `escapeFormulae`), and a CSV import removes one.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Headers by field. `[]` means no column; an omitted field is matched by its header. */
export type ImportColumns = Partial<Record<ImportField, string[]>>;
const importColumnsSchema: z.ZodType<ImportColumns> = z.record(z.string(), z.array(z.string()));

/** Whether rows have a code or SKU, which lets a file update records without the required fields. */
export function hasCodeColumn(columns: ImportColumns): boolean {
  return Boolean((columns.code ?? columns.sku)?.length);
}

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** The multipart fields before `file`. `columns` is sent as JSON, and `dryRun` as "true". */
export interface ImportOptions {
  columns?: ImportColumns;
  /** Returns the same result as the import would, and changes no record. */
  dryRun?: boolean;
  /** Resolves prices such as "1.250" that their column leaves ambiguous. */
  decimalMark?: DecimalMark;
  /** A new UUID for each request, dry runs included. It enables the `/imports/runs/:id` calls. */
  runId?: string;
}

export const importInspectionSchema = z.object({
  sheetName: z.string().nullable().describe('The sheet that is read, if a workbook has several.'),
  headerRow: z.number().describe('The row number of the headers, from 1.'),
  rowCount: z.number().describe('The rows below the headers that are not blank.'),
  headers: z
    .array(z.object({ header: z.string(), samples: z.array(z.string()) }))
    .describe('Each column, with a unique header and up to 3 distinct values.'),
  columns: importColumnsSchema.describe(
    'The matched headers of every field; [] if no header matches, or several match equally.',
  ),
  candidates: importColumnsSchema.describe(
    'Only the fields that several headers match equally. An import must have these in `columns`.',
  ),
});
export type ImportInspection = z.infer<typeof importInspectionSchema>;

/** `row` is the number that a spreadsheet shows. `message` is written for the user. */
const rowMessageSchema = z.object({ row: z.number(), message: z.string() });
export type ImportRowMessage = z.infer<typeof rowMessageSchema>;

const previewRowSchema = z.object({
  row: z.number(),
  name: z.string(),
  code: z.string().describe('The code or SKU; may be empty.'),
  detail: z.string().describe("A customer's address or a product's unit; may be empty."),
  unitPrice: z.string().nullable().describe('Null for a customer.'),
  changes: z
    .array(z.object({ field: z.string(), before: z.string(), after: z.string() }))
    .describe('The changed import fields of an updated row. Booleans are "true" or "false".'),
});
export type ImportPreviewRow = z.infer<typeof previewRowSchema>;

/** The maximum length of `notices` and of each list in `preview`. */
export const IMPORT_PREVIEW_LENGTH = 100;

/** `created + updated + unchanged + problems.length` is the number of rows that are not blank. */
export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(rowMessageSchema).describe('Every row that was left out, in file order.'),
  notices: z
    .array(rowMessageSchema)
    .describe('The first remarks on rows that went in, such as a phone moved to the notes.'),
  noticeCount: z.number(),
  preview: z
    .object({
      created: z.array(previewRowSchema),
      updated: z.array(previewRowSchema),
      unchanged: z.array(previewRowSchema),
    })
    .describe('The first rows of each outcome.'),
  newCategories: z.array(z.string()),
  ambiguousNumber: z
    .string()
    .nullable()
    .describe('The first price that is a problem until `decimalMark` is given, such as "1.250".'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/**
 * Polled while the import request is open. It is a 404 until the upload has arrived, and again an
 * hour after the run ends. A run continues if its client disconnects. A failed run is safe to repeat.
 */
export const importRunSchema = z.object({
  status: z.enum(['running', 'done', 'failed']),
  rowCount: z.number().nullable().describe('Null until the file has been read.'),
  processedCount: z.number().describe('The rows that are saved or rejected so far.'),
  result: importResultSchema.nullable().describe('Null unless `status` is "done".'),
});
export type ImportRun = z.infer<typeof importRunSchema>;
