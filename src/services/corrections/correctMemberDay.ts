import { closedIfForgotten } from '../../domain/attendance';
import { hasCorrection } from '../../domain/corrections';
import { countDay } from '../../domain/counts';
import type { Instant } from '../../domain/days';
import type { DayVisit, MemberDay } from '../../domain/memberDay';
import { calculateOrderTotal, fromCents, toCents } from '../../domain/money';
import { getCorrectionType } from '../../domain/orderCorrections';
import { applyLocalAttendanceCorrections, type LocalCorrections } from './localCorrections';

function correctDayVisit(visit: DayVisit, { orderCorrections }: LocalCorrections): DayVisit {
  return orderCorrections
    .filter(
      ({ input }) => input.visitId === visit.id && !hasCorrection(visit.orderCorrections, input.id),
    )
    .reduce(
      (result, { input: { id, orderLines } }) => ({
        ...result,
        orderTotal: calculateOrderTotal(orderLines),
        orderLineCount: orderLines.length,
        orderCorrections: [...result.orderCorrections, { id, type: getCorrectionType(orderLines) }],
      }),
      visit,
    );
}

/** Applies the `corrections` that `day` lacks, and recalculates its counts and month total. */
export function correctMemberDay(
  day: MemberDay,
  corrections: LocalCorrections,
  now: Instant,
): MemberDay {
  const visits = day.visits.map((visit) => correctDayVisit(visit, corrections));
  const attendance = applyLocalAttendanceCorrections(day, corrections);
  if (attendance === day.attendance && visits.every((visit, index) => visit === day.visits[index]))
    return day;

  const countedVisits = visits.map((visit) => ({
    ...visit,
    orderLines: { length: visit.orderLineCount },
  }));
  const counts = countDay(attendance, countedVisits, now);
  const { actual } = day.monthProgress;
  const differenceCents = toCents(counts.orderTotal) - toCents(day.counts.orderTotal);
  const orderAmount = fromCents(toCents(actual.orderAmount) + differenceCents);
  return {
    ...day,
    attendance: attendance && closedIfForgotten(attendance, now),
    visits,
    counts,
    monthProgress: { ...day.monthProgress, actual: { ...actual, orderAmount } },
  };
}
