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

/** A month's three figures, as a target or as what was done. */
export const monthFiguresSchema = targetSchema.pick({
  visits: true,
  orderAmount: true,
  newCustomers: true,
});
export type MonthFigures = z.infer<typeof monthFiguresSchema>;

export const TARGET_METRICS = monthFiguresSchema.keyof().options;
export const ZERO_FIGURES: MonthFigures = { visits: 0, orderAmount: NO_MONEY, newCustomers: 0 };

export const targetQuerySchema = z.object({ month: field.month });

const memberTargetsSchema = z.object({
  userId: z.string(),
  actual: monthFiguresSchema,
  target: monthFiguresSchema.describe('A figure of 0 means no target.'),
  previousTarget: monthFiguresSchema.describe('The target of the month before.'),
});
export type MemberTargets = z.infer<typeof memberTargetsSchema>;

export const targetListSchema = z.object({
  month: z.string(),
  items: z.array(memberTargetsSchema).describe('The active members.'),
  deactivatedItems: z
    .array(memberTargetsSchema)
    .describe('The deactivated members who have a result or a target in `month`.'),
});
export type TargetList = z.infer<typeof targetListSchema>;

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

export function hasSameFigures(first: MonthFigures, second: MonthFigures): boolean {
  return TARGET_METRICS.every((metric) => first[metric] === second[metric]);
}

export function hasAnyFigure(figures: MonthFigures): boolean {
  return !hasSameFigures(figures, ZERO_FIGURES);
}

/** Groups the members whose target a copy of `previousTarget` would change, by whether they have one. */
export function groupCopyableTargets(
  members: readonly MemberTargets[],
): Record<'unset' | 'conflicting', MemberTargets[]> {
  const candidates = members.filter(
    ({ target, previousTarget }) =>
      hasAnyFigure(previousTarget) && !hasSameFigures(target, previousTarget),
  );
  return {
    unset: candidates.filter(({ target }) => !hasAnyFigure(target)),
    conflicting: candidates.filter(({ target }) => hasAnyFigure(target)),
  };
}
