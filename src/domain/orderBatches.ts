// An order batch is the set of orders, corrections and cancellations that the office keys in one go.
import { z } from 'zod';
import type { ExportFormat } from './exports';
import * as field from './fields';
import { LIMITS } from './limits';
import { breaks } from './rules';

const countSchema = z.int().min(0).max(1_000_000_000);

const batchTotalsSchema = z.object({
  newCount: countSchema,
  correctedCount: countSchema,
  cancelledCount: countSchema,
  rowCount: countSchema.describe('The number of data rows in the file.'),
  orderTotal: z
    .string()
    .refine((value) => /^\d{1,28}\.\d{2}$/.test(value), breaks('amount'))
    .describe('The sum of the line totals in the file.'),
});
export type BatchTotals = z.infer<typeof batchTotalsSchema>;

export const orderBatchSchema = batchTotalsSchema.extend({
  id: field.id,
  number: countSchema,
  createdAt: field.instant,
  authorName: field.name,
  isDownloaded: z.boolean().describe('Whether a receipt for the batch has arrived.'),
});
export type OrderBatch = z.infer<typeof orderBatchSchema>;

export const orderBatchQuerySchema = z.object({
  after: z.string().max(200).optional().describe('The `next` of the previous page.'),
});
export type OrderBatchQuery = z.infer<typeof orderBatchQuerySchema>;

export const orderBatchPageSchema = z.object({
  items: z.array(orderBatchSchema),
  next: z.string().nullable(),
  waiting: batchTotalsSchema.nullable().describe('The next batch so far. First page only.'),
});
export type OrderBatchPage = z.infer<typeof orderBatchPageSchema>;

/** One revision of one order in a batch. The correction fields are null for the rep's original. */
export const batchEntrySchema = z.object({
  seq: countSchema.min(1),
  visitId: field.id,
  date: field.day,
  change: z.enum(['new', 'corrected', 'cancelled']),
  correctionId: field.id.nullable(),
  correctedAt: field.instant.nullable(),
});
export type BatchEntry = z.infer<typeof batchEntrySchema>;

export const batchEntryQuerySchema = z.object({
  after: z.coerce
    .number()
    .pipe(countSchema)
    .default(0)
    .describe('The `next` of the previous page.'),
});

export const batchEntryPageSchema = z.object({
  items: z.array(batchEntrySchema),
  next: z.number().nullable(),
});
export type BatchEntryPage = z.infer<typeof batchEntryPageSchema>;

/**
 * Confirms the download of `batch`, with one page of its entries. A replay after a restore from an
 * older backup recreates both, so that orders that were already keyed are not batched again.
 */
export const batchReceiptSchema = z.object({
  batch: orderBatchSchema,
  entries: z.array(batchEntrySchema).max(LIMITS.entriesPerReceipt),
});

export const receiptResultSchema = z.object({
  kept: z.number().describe('The number of entries that the server did not have.'),
});

export function countBatchOrders(totals: BatchTotals): number {
  return totals.newCount + totals.correctedCount + totals.cancelledCount;
}

export function getBatchFileName({ number }: OrderBatch, format: ExportFormat): string {
  return `order-batch-${number}.${format}`;
}
