import { z } from 'zod';
import * as field from './fields';
import { outcomeSchema, orderCorrectionSchema, expenseTypeSchema } from './visits';
import { planItemSchema } from './plans';

/** A month and a part of the team. Without either id, it covers everyone that the caller may see. */
export const insightQuerySchema = z.object({
  month: field.month,
  managerId: field.id.optional().describe('Only this member and everyone below them.'),
  userId: field.id.optional().describe('Only this member.'),
});
export type InsightQuery = z.infer<typeof insightQuerySchema>;

const figuresSchema = z.object({
  visitCount: z.number().describe('Submitted visits, of any outcome.'),
  shopClosedCount: z.number(),
  phoneOrderCount: z.number(),
  orderCount: z.number().describe('Visits with at least one order line, as corrected.'),
  orderTotal: z.string(),
  orderTarget: z.string().describe('0 means no target.'),
  expenseTotal: z.string(),
  stopCount: z.number().describe("The stops of past days, and today's visited or skipped ones."),
  visitedStopCount: z.number(),
});
export type InsightFigures = z.infer<typeof figuresSchema>;

const memberFiguresSchema = figuresSchema.extend({
  userId: z.string(),
  name: z.string(),
  active: z.boolean(),
});
export type MemberFigures = z.infer<typeof memberFiguresSchema>;

export const recordKindSchema = z.enum([
  'visits',
  'orders',
  'shopClosed',
  'phoneOrders',
  'expenses',
  'productSales',
  'stops',
  'soldOut',
  'overdue',
]);
export type RecordKind = z.infer<typeof recordKindSchema>;

export const insightRecordQuerySchema = insightQuerySchema.extend({
  kind: recordKindSchema,
  date: field.day.optional().describe('Replaces `month` with this one date.'),
  productId: field.id.optional().describe('Filters `productSales`.'),
  gradeId: field.id.optional().describe('Filters `overdue`.'),
  after: z.string().optional().describe("The previous page's `next`."),
});
export type InsightRecordQuery = z.infer<typeof insightRecordQuerySchema>;
export type InsightRecordFilter = Omit<InsightRecordQuery, 'after'>;

const baseRecordSchema = z.object({
  id: z.string().describe('The id of the visit, stop or customer.'),
  customerId: z.string(),
  customerName: z.string(),
  userId: z.string(),
  userName: z.string(),
  date: z.string(),
  amount: z.string().describe("The record's part of `totals.amount`."),
});

const insightRecordSchema = z.discriminatedUnion('type', [
  baseRecordSchema.extend({
    type: z.literal('visit'),
    outcome: outcomeSchema,
    hasOrder: z.boolean(),
    correctionType: orderCorrectionSchema.shape.type.nullable(),
  }),
  baseRecordSchema.extend({ type: z.literal('expense'), expenseTypes: z.array(expenseTypeSchema) }),
  baseRecordSchema.extend({ type: z.literal('productSale'), qty: z.number() }),
  baseRecordSchema.extend({
    type: z.literal('stop'),
    status: planItemSchema.shape.status,
    skipReason: z.string(),
  }),
  baseRecordSchema.extend({
    type: z.literal('soldOut'),
    productNames: z.array(z.string()),
    visitId: z.string().describe('The visit with the latest of these counts.'),
  }),
  baseRecordSchema.omit({ date: true }).extend({
    type: z.literal('overdue'),
    lastVisitAt: z.string().nullable(),
  }),
]);
export type InsightRecord = z.infer<typeof insightRecordSchema>;

const recordTotalsSchema = z.object({
  count: z.number(),
  amount: z.string(),
  visitedStopCount: z.number().describe('0 unless `kind` is `stops`.'),
});

export const insightRecordPageSchema = z.object({
  items: z.array(insightRecordSchema),
  next: z.string().nullable(),
  totals: recordTotalsSchema.nullable().describe('Of all pages. Null after the first page.'),
});
export type InsightRecordPage = z.infer<typeof insightRecordPageSchema>;

export const insightsSchema = z.object({
  month: z.string(),
  totals: figuresSchema,
  members: z.array(memberFiguresSchema),
  days: z
    .array(z.object({ date: z.string(), orderTotal: z.string() }))
    .describe('The dates that have visits, ascending.'),
  topProducts: z.array(
    z.object({ productId: z.string(), name: z.string(), qty: z.number(), amount: z.string() }),
  ),
  soldOut: z.object({
    shopCount: z.number(),
    items: z.array(insightRecordSchema).describe('The most recently counted shops.'),
  }),
  overdue: z
    .array(z.object({ gradeId: z.string(), customerCount: z.number(), overdueCount: z.number() }))
    .describe('As of today, for each grade that has a visit interval.'),
});
export type Insights = z.infer<typeof insightsSchema>;
