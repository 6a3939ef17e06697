// What a push sends: operations, each with its own id and its own result.
import { z } from 'zod';
import { attendanceInputSchema } from './attendance';
import { attendanceCorrectionInputSchema } from './attendanceCorrections';
import { productInputSchema } from './catalogue';
import { customerInputSchema } from './customers';
import { markSchema } from './feed';
import * as field from './fields';
import { flagReviewSchema } from './flagReview';
import { guidanceInputSchema } from './guidance';
import { LIMITS } from './limits';
import { batchReceiptSchema } from './orderBatches';
import { orderCorrectionInputSchema } from './orderCorrections';
import { planWriteSchema } from './plans';
import { errorBodySchema } from './problems';
import { reportInputSchema } from './reports';
import { targetInputSchema } from './targets';
import { pingsInputSchema } from './trail';
import { visitWriteSchema } from './visits';

/** Each kind of write. Its name is also its single-record route. */
export const INPUT_SCHEMAS = {
  customers: customerInputSchema,
  products: productInputSchema,
  attendance: attendanceInputSchema,
  visits: visitWriteSchema,
  reports: reportInputSchema,
  plans: planWriteSchema,
  orderCorrections: orderCorrectionInputSchema,
  attendanceCorrections: attendanceCorrectionInputSchema,
  orderBatchReceipts: batchReceiptSchema,
  targets: targetInputSchema,
  flags: flagReviewSchema,
  guidance: guidanceInputSchema,
  pings: pingsInputSchema,
};

export type OperationKind = keyof typeof INPUT_SCHEMAS;
/** Each kind's record as a sender may write it. */
export type SentRecords = { [K in OperationKind]: z.input<(typeof INPUT_SCHEMAS)[K]> };
/** Each kind's record once it is checked. */
export type CheckedRecords = { [K in OperationKind]: z.output<(typeof INPUT_SCHEMAS)[K]> };

/** `kind` and `record` are judged per operation, so that one bad record cannot refuse a whole push. */
export const operationSchema = z.object({
  id: field.id,
  kind: z
    .string()
    .max(40)
    .describe(`One of ${Object.keys(INPUT_SCHEMAS).join(', ')}.`),
  record: z.unknown().describe('The body of the route that `kind` names.'),
  at: field.instant.optional().describe('When the user did it, by the phone.'),
  after: z
    .array(field.id)
    .max(LIMITS.pushRecords)
    .optional()
    .describe('Earlier operations of this push that must succeed first.'),
  ranBackMs: z
    .number()
    .min(0)
    .optional()
    .describe("How far the phone's clock was behind its previous record."),
  replay: z
    .boolean()
    .optional()
    .describe('Sent again after a restore: it must not overwrite an edit made after `at`.'),
});
export type Operation = z.infer<typeof operationSchema>;

export const pushSchema = z.object({
  operations: z.array(operationSchema).max(LIMITS.pushRecords),
  mark: markSchema.optional(),
});
export type Push = z.infer<typeof pushSchema>;

/** The status of an operation that was not tried, because one in its `after` did not succeed. */
export const HELD_STATUS = 424;

const resultSchema = z.object({
  id: z.string(),
  status: z.number().describe('What the single-record route would answer, or 424 when held back.'),
  error: errorBodySchema.optional(),
});
export type OperationResult = z.infer<typeof resultSchema>;

export const pushAnswerSchema = z.object({ results: z.array(resultSchema), mark: markSchema });
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
