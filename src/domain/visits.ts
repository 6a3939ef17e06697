import { z } from 'zod';
import { productFields } from './catalogue';
import { correctionSchema } from './corrections';
import * as field from './fields';
import { flagSchema } from './flags';
import { LIMITS } from './limits';
import { breaks } from './rules';

/** A check-in further than this from the pin is out of range, and needs a reason. */
export const CHECK_IN_RANGE_M = 300;

const visitStatusSchema = z.enum(['draft', 'in_progress', 'submitted']);

export const outcomeSchema = z.enum(['visited', 'shop_closed', 'phone_order']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const expenseTypeSchema = z.enum(['gift', 'promotion', 'travel', 'other']);
export type ExpenseType = z.infer<typeof expenseTypeSchema>;

const stockLineSchema = z.object({
  id: z.string(),
  productId: z.string(),
  productName: z.string(),
  qty: z.number(),
});

const orderLineSchema = stockLineSchema.extend({
  listPrice: z.string(),
  unitPrice: z.string(),
  lineTotal: z.string(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderCorrectionSchema = correctionSchema.extend({
  type: z.enum(['corrected', 'cancelled']),
  previousLines: z.array(orderLineSchema).describe('The lines that this correction replaced.'),
});

const expenseLineSchema = z.object({
  id: z.string(),
  type: expenseTypeSchema,
  amount: z.string(),
  note: z.string(),
});
export type ExpenseLine = z.infer<typeof expenseLineSchema>;

export const visitSchema = z.object({
  id: z.string(),
  userId: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  planItemId: z.string().nullable(),
  date: z.string().describe("The check-in's day in the member's zone."),
  status: visitStatusSchema,
  outcome: outcomeSchema,
  checkInAt: z.string(),
  checkInLat: z.number(),
  checkInLng: z.number(),
  checkInAccuracyM: z.number().nullable(),
  checkInMocked: z.boolean(),
  checkInWeak: z.boolean(),
  checkInDistanceM: z.number(),
  checkInPhoto: z.string().nullable(),
  outOfRange: z.boolean(),
  outOfRangeReason: z.string(),
  checkOutAt: z.string().nullable(),
  displayPhotos: z.array(z.string()),
  displayScore: z.number().nullable(),
  summary: z.string(),
  orderTotal: z.string(),
  orderLines: z.array(orderLineSchema).describe('The order after all its corrections.'),
  orderCorrections: z
    .array(orderCorrectionSchema)
    .describe('Oldest first, so the first has the lines that the rep submitted.'),
  expenseLines: z.array(expenseLineSchema),
  stockLines: z.array(stockLineSchema),
  flags: z.array(flagSchema),
});
export type Visit = z.infer<typeof visitSchema>;

const optionalText = field.freeText.nullish().transform((value) => value ?? '');

const productLine = {
  id: field.id.optional(),
  productId: field.id,
  productName: productFields.name.optional(),
};

export const orderLineInputSchema = z.object({
  ...productLine,
  qty: field.orderQuantity,
  unitPrice: field.money,
  listPrice: field.money.optional(),
});

function lines<T extends z.ZodType>(line: T): z.ZodDefault<z.ZodArray<T>> {
  return z.array(line).max(LIMITS.linesPerVisit).default([]);
}

/**
 * A whole visit. It carries its customer's name and pin and its products' names as the rep saw
 * them, so that it can be stored even when the server no longer has those records.
 */
export const visitInputSchema = z
  .object({
    id: field.id,
    deleted: z.literal(false).optional(),
    userId: field.id.optional(),
    customerId: field.id,
    customerName: field.name.optional(),
    customerLat: field.latitude.optional(),
    customerLng: field.longitude.optional(),
    timeZone: field.timeZone.optional().describe("The member's zone as the phone knew it."),
    status: visitStatusSchema.default('submitted'),
    outcome: outcomeSchema.default('visited'),
    checkInAt: field.instant,
    checkInLat: field.latitude,
    checkInLng: field.longitude,
    checkInAccuracyM: field.accuracy.nullable().default(null),
    checkInMocked: z.boolean().default(false),
    checkInWeak: z.boolean().default(false),
    checkInPhoto: field.id.nullable().default(null),
    outOfRangeReason: optionalText,
    checkOutAt: field.instant.nullable().default(null),
    displayPhotos: z.array(field.id).max(LIMITS.displayPhotos).default([]),
    displayScore: z.int().min(1).max(5).nullable().default(null),
    summary: optionalText,
    orderLines: lines(orderLineInputSchema),
    expenseLines: lines(
      z.object({
        id: field.id.optional(),
        type: expenseTypeSchema,
        amount: field.expenseAmount,
        note: optionalText,
      }),
    ),
    stockLines: lines(z.object({ ...productLine, qty: field.count })),
  })
  .refine(({ checkInAt, checkOutAt }) => checkOutAt === null || checkOutAt >= checkInAt, {
    ...breaks('beforeStart'),
    path: ['checkOutAt'],
  });
export type VisitInput = z.infer<typeof visitInputSchema>;

/** A visit, or the discarding of one that is not submitted. */
export const visitWriteSchema = z.discriminatedUnion('deleted', [
  visitInputSchema,
  field.removalSchema,
]);

/** An order is a submitted visit with at least one order line. */
export function isOrder(visit: {
  status: Visit['status'];
  orderLines: { length: number };
}): boolean {
  return visit.status === 'submitted' && visit.orderLines.length > 0;
}

/** What the rep gives the shop, even while offline: 20270121-3F9A1C2E. */
export function orderReference({ id, date }: Pick<Visit, 'id' | 'date'>): string {
  return `${date.replaceAll('-', '')}-${id.slice(0, 8).toUpperCase()}`;
}
