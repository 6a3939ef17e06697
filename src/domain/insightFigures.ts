import { addDays, daysBetween, monthSpan, type Day } from './days';
import type { InsightFigures, Insights, MemberFigures } from './insights';
import { fromCents, NO_MONEY, sumMoney, toCents, type Money } from './money';

export const ZERO_INSIGHT_FIGURES: InsightFigures = {
  visitCount: 0,
  shopClosedCount: 0,
  phoneOrderCount: 0,
  orderCount: 0,
  orderTotal: NO_MONEY,
  orderTarget: NO_MONEY,
  expenseTotal: NO_MONEY,
  stopCount: 0,
  visitedStopCount: 0,
};

export function addFigures(first: InsightFigures, second: InsightFigures): InsightFigures {
  return {
    visitCount: first.visitCount + second.visitCount,
    shopClosedCount: first.shopClosedCount + second.shopClosedCount,
    phoneOrderCount: first.phoneOrderCount + second.phoneOrderCount,
    orderCount: first.orderCount + second.orderCount,
    orderTotal: sumMoney([first.orderTotal, second.orderTotal]),
    orderTarget: sumMoney([first.orderTarget, second.orderTarget]),
    expenseTotal: sumMoney([first.expenseTotal, second.expenseTotal]),
    stopCount: first.stopCount + second.stopCount,
    visitedStopCount: first.visitedStopCount + second.visitedStopCount,
  };
}

export function hasInsightFigures({ visitCount, stopCount, orderTarget }: InsightFigures): boolean {
  return visitCount > 0 || stopCount > 0 || orderTarget !== NO_MONEY;
}

/** The columns of the member table, in order. */
export const MEMBER_METRICS = [
  'visitCount',
  'soldRatio',
  'orderTotal',
  'expenseTotal',
  'planRatio',
] as const;
export type MemberMetric = (typeof MEMBER_METRICS)[number];
export type Metric = MemberMetric | 'shopClosedCount' | 'phoneOrderCount';

/** Returns the value of `metric`. A ratio is null if its denominator is 0. */
export function getMetricValue(figures: InsightFigures, metric: Metric): number | Money | null {
  const { visitCount, orderCount, stopCount, visitedStopCount } = figures;
  if (metric === 'soldRatio') return visitCount > 0 ? orderCount / visitCount : null;
  if (metric === 'planRatio') return stopCount > 0 ? visitedStopCount / stopCount : null;
  return figures[metric];
}

export interface MemberSort {
  metric: MemberMetric;
  isAscending: boolean;
}

/** Sorts by `metric`, then by name. Members whose value is null are last in either direction. */
export function sortMembers(
  members: readonly MemberFigures[],
  { metric, isAscending }: MemberSort,
): MemberFigures[] {
  function getSortKey(member: MemberFigures): number {
    const value = getMetricValue(member, metric);
    if (value === null) return Number.MAX_VALUE;
    return isAscending ? Number(value) : -Number(value);
  }
  return [...members].sort((a, b) => getSortKey(a) - getSortKey(b) || a.name.localeCompare(b.name));
}

export interface SeriesPoint {
  date: Day;
  orderTotal: Money;
  runningTotal: Money;
  /** The target multiplied by `getMonthPace` for `date`, rounded up to a cent. */
  expectedTotal: Money;
}

export interface OrderSeries {
  /** The number of days in the month. */
  dayCount: number;
  /** One point per elapsed date. Empty for a future month. */
  points: SeriesPoint[];
}

/** The series ends at `today`, or at the last of `days` if a member's time zone is ahead. */
export function buildOrderSeries(
  { month, days }: Pick<Insights, 'month' | 'days'>,
  orderTarget: Money,
  today: Day,
): OrderSeries {
  const { from, to } = monthSpan(month);
  const dayCount = daysBetween(from, to) + 1;
  const lastVisitDate = days.at(-1)?.date ?? today;
  const totalsByDate = new Map(days.map(({ date, orderTotal }) => [date, orderTotal]));
  const elapsedDates = Array.from({ length: dayCount }, (_, index) => addDays(from, index)).filter(
    (date) => date <= today || date <= lastVisitDate,
  );

  let runningTotal = NO_MONEY;
  const points = elapsedDates.map((date, index) => {
    const orderTotal = totalsByDate.get(date) ?? NO_MONEY;
    runningTotal = sumMoney([runningTotal, orderTotal]);
    const expectedTotal = prorateAmount(orderTarget, index + 1, dayCount);
    return { date, orderTotal, runningTotal, expectedTotal };
  });
  return { dayCount, points };
}

function prorateAmount(amount: Money, numerator: number, denominator: number): Money {
  const divisor = BigInt(denominator);
  return fromCents((toCents(amount) * BigInt(numerator) + divisor - 1n) / divisor);
}

export interface PaceResult {
  status: 'reached' | 'missed' | 'ahead' | 'behind';
  /** The absolute difference between the running total and the expected total. */
  difference: Money;
}

/** Compares the last point with the pace. Returns null without a target or an elapsed date. */
export function getPaceResult(
  { points }: OrderSeries,
  orderTarget: Money,
  today: Day,
): PaceResult | null {
  const lastPoint = points.at(-1);
  if (!lastPoint || toCents(orderTarget) === 0n) return null;
  const actualCents = toCents(lastPoint.runningTotal);
  const surplusCents = actualCents - toCents(lastPoint.expectedTotal);
  if (surplusCents < 0n) {
    const status = lastPoint.date < today ? 'missed' : 'behind';
    return { status, difference: fromCents(-surplusCents) };
  }
  const status = actualCents >= toCents(orderTarget) ? 'reached' : 'ahead';
  return { status, difference: fromCents(surplusCents) };
}
