import { z } from 'zod';
import { daysBetween, monthOf, monthSpan, type Day, type Month } from './days';
import * as field from './fields';
import { NO_MONEY, type Money } from './money';

export const targetSchema = z.object({
  id: z.string(),
  userId: z.string(),
  month: z.string(),
  visits: z.number(),
  orderAmount: z.string(),
  newCustomers: z.number(),
});
export type Target = z.infer<typeof targetSchema>;

/** A month's three figures, as a target or as what was done. */
export type MonthFigures = Pick<Target, 'visits' | 'orderAmount' | 'newCustomers'>;

/** Matched by person and month. A figure of 0 means no target. */
export const targetInputSchema = z.object({
  id: field.id.optional(),
  userId: field.id,
  month: field.month,
  visits: field.count.default(0),
  orderAmount: field.money.default(NO_MONEY),
  newCustomers: field.count.default(0),
});
export type TargetInput = z.infer<typeof targetInputSchema>;

/** The share of a target that is reached, capped at 1 for display; null with no target. */
export function targetShare(
  actual: number | Money,
  target: number | Money | undefined,
): number | null {
  return Number(target ?? 0) > 0 ? Math.min(1, Number(actual) / Number(target)) : null;
}

/** Returns the fraction of `month` elapsed by the end of `today`, or undefined in any other month. */
export function getMonthPace(month: Month, today: Day): number | undefined {
  if (monthOf(today) !== month) return undefined;
  const { from, to } = monthSpan(month);
  return (daysBetween(from, today) + 1) / (daysBetween(from, to) + 1);
}
