// A corrected visit has the corrected order in `orderLines` and `orderTotal`, so that totals need no
// special case. Each entry of `orderCorrections` keeps the lines that it replaced.
import { z } from 'zod';
import { correctionInputSchema, hasCorrection, type CorrectionMetadata } from './corrections';
import * as field from './fields';
import { LIMITS } from './limits';
import { calculateOrderTotal } from './money';
import { buildVisitLines, type VisitSetting } from './visitRecord';
import { isOrder, orderLineInputSchema, type OrderLine, type Visit } from './visits';

export const orderCorrectionInputSchema = correctionInputSchema.extend({
  visitId: field.id,
  orderLines: z
    .array(orderLineInputSchema)
    .max(LIMITS.linesPerVisit)
    .describe('The complete corrected order. An empty array cancels the order.'),
});
export type OrderCorrectionInput = z.infer<typeof orderCorrectionInputSchema>;

export function getCorrectionType(
  orderLines: OrderCorrectionInput['orderLines'],
): 'corrected' | 'cancelled' {
  return orderLines.length > 0 ? 'corrected' : 'cancelled';
}

/** Whether `visit` was submitted with an order, including one that has since been cancelled. */
export function hasSubmittedOrder(visit: Visit): boolean {
  return isOrder(visit) || visit.orderCorrections.length > 0;
}

/** Returns the order lines as the rep submitted them. */
export function getOriginalOrderLines(visit: Visit): OrderLine[] {
  return visit.orderCorrections[0]?.previousLines ?? visit.orderLines;
}

/** Returns the current order lines, or for a cancelled order the last lines that it had. */
export function getLatestOrderLines({ orderLines, orderCorrections }: Visit): OrderLine[] {
  const revisions = [...orderCorrections.map(({ previousLines }) => previousLines), orderLines];
  return revisions.filter((lines) => lines.length > 0).at(-1) ?? [];
}

/** Whether both arrays have the same products, quantities and unit prices, in any sequence. */
export function hasSameOrderLines(
  first: OrderCorrectionInput['orderLines'],
  second: OrderCorrectionInput['orderLines'],
): boolean {
  const serializeLines = (lines: typeof first): string =>
    lines
      .map(({ productId, qty, unitPrice }) => `${productId} ${qty} ${unitPrice}`)
      .sort()
      .join();
  return serializeLines(first) === serializeLines(second);
}

/**
 * Returns `visit` with the order of `input`, or unchanged if it already has the correction
 * `input.id`. `products` supplies the names and list prices that the lines omit.
 */
export function applyOrderCorrection(
  visit: Visit,
  input: OrderCorrectionInput,
  metadata: CorrectionMetadata,
  products: VisitSetting['products'] = new Map(),
): Visit {
  const { id, reason } = input;
  if (hasCorrection(visit.orderCorrections, id)) return visit;
  const { orderLines } = buildVisitLines({ ...input, expenseLines: [], stockLines: [] }, products);
  const type = getCorrectionType(orderLines);
  return {
    ...visit,
    orderLines,
    orderTotal: calculateOrderTotal(orderLines),
    orderCorrections: [
      ...visit.orderCorrections,
      { id, ...metadata, reason, type, previousLines: visit.orderLines },
    ],
  };
}
