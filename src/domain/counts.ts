import { z } from 'zod';
import { closedIfForgotten, hoursWorked, type Attendance } from './attendance';
import type { Instant } from './days';
import { sumMoney } from './money';
import { isOrder, type Visit } from './visits';

export const dayCountsSchema = z.object({
  visits: z.number(),
  orders: z.number(),
  orderTotal: z.string(),
  distanceKm: z.number(),
  hours: z.number(),
  hoursUnconfirmed: z.boolean().describe('The day was closed at 23:59 for want of a clock-out.'),
});
export type DayCounts = z.infer<typeof dayCountsSchema>;

export type CountedVisit = Pick<Visit, 'status' | 'orderTotal'> & {
  orderLines: { length: number };
};

/** The five figures of one person's day, wherever they are shown. */
export function countDay(
  day: Attendance | null,
  visits: readonly CountedVisit[],
  now: Instant,
): DayCounts {
  const submitted = visits.filter(({ status }) => status === 'submitted');
  return {
    visits: submitted.length,
    orders: submitted.filter(isOrder).length,
    orderTotal: sumMoney(submitted.map(({ orderTotal }) => orderTotal)),
    distanceKm: day?.distanceKm ?? 0,
    hours: day ? hoursWorked(day, now) : 0,
    hoursUnconfirmed: day ? closedIfForgotten(day, now).autoClosed : false,
  };
}
