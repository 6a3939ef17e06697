// One member's activity on one date, as a manager reads it.
import { z } from 'zod';
import { attendanceSchema, type Attendance } from './attendance';
import { dayCountsSchema } from './counts';
import type { Instant } from './days';
import * as field from './fields';
import { planItemSchema } from './plans';
import { reportSchema } from './reports';
import { monthFiguresSchema } from './targets';
import { orderCorrectionSchema, visitSchema } from './visits';

export const memberDayQuerySchema = z.object({
  date: field.day.optional().describe("Default: the current date in the member's time zone."),
});

/** The fields of a visit that the timeline and the map use. */
export const visitSummarySchema = visitSchema.pick({
  id: true,
  customerId: true,
  customerName: true,
  status: true,
  outcome: true,
  checkInAt: true,
  checkInLat: true,
  checkInLng: true,
  checkInPhoto: true,
  checkOutAt: true,
  displayPhotos: true,
  displayScore: true,
  orderTotal: true,
  flags: true,
});

const dayVisitSchema = visitSummarySchema.extend({
  orderLineCount: z.number(),
  orderCorrections: z.array(orderCorrectionSchema.pick({ id: true, type: true })),
  commentCount: z.number(),
});
export type DayVisit = z.infer<typeof dayVisitSchema>;

const dayReportSchema = reportSchema
  .pick({ id: true, summary: true, countedAt: true, flags: true })
  .extend({ commentCount: z.number() });
export type DayReport = z.infer<typeof dayReportSchema>;

const dayStopSchema = planItemSchema
  .pick({ customerId: true, status: true, skipReason: true })
  .extend({ customerName: z.string(), lat: z.number().nullable(), lng: z.number().nullable() });
export type DayStop = z.infer<typeof dayStopSchema>;

export const memberDaySchema = z.object({
  userId: z.string(),
  name: z.string(),
  timeZone: z.string(),
  date: z.string(),
  attendance: attendanceSchema.nullable(),
  counts: dayCountsSchema,
  visits: z.array(dayVisitSchema).describe('In check-in order.'),
  report: dayReportSchema.nullable().describe('Null until it is submitted.'),
  stops: z.array(dayStopSchema).describe('In plan order.'),
  trail: z.array(z.object({ lat: z.number(), lng: z.number() })),
  monthProgress: z.object({
    month: z.string(),
    actual: monthFiguresSchema,
    target: monthFiguresSchema.nullable(),
  }),
});
export type MemberDay = z.infer<typeof memberDaySchema>;

export type TimelineEvent = { key: string; at: Instant } & (
  | { type: 'clock_in' | 'clock_out'; attendance: Attendance }
  | { type: 'visit'; visit: DayVisit; markerNumber: number }
  | { type: 'report'; report: DayReport }
);

/** Returns the events of a day in chronological order. */
export function buildTimeline({ attendance, visits, report }: MemberDay): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  if (attendance) events.push({ type: 'clock_in', key: 'in', at: attendance.inAt, attendance });
  for (const [index, visit] of visits.entries()) {
    const { id: key, checkInAt: at } = visit;
    events.push({ type: 'visit', key, at, visit, markerNumber: index + 1 });
  }
  if (attendance?.outAt)
    events.push({ type: 'clock_out', key: 'out', at: attendance.outAt, attendance });
  if (report) events.push({ type: 'report', key: report.id, at: report.countedAt, report });
  return events.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export interface MatchedStop extends DayStop {
  /** The first submitted or open visit to the stop's customer. */
  visit: DayVisit | null;
  /** The number of `visit`. Stops without one are numbered after the last visit. */
  markerNumber: number;
}

export function matchStopsToVisits({ stops, visits }: MemberDay): MatchedStop[] {
  let lastMarkerNumber = visits.length;
  return stops.map((stop) => {
    const visit = visits.find(
      ({ customerId, status }) => customerId === stop.customerId && status !== 'draft',
    );
    if (visit) return { ...stop, visit, markerNumber: visits.indexOf(visit) + 1 };
    lastMarkerNumber += 1;
    return { ...stop, visit: null, markerNumber: lastMarkerNumber };
  });
}

/** Whether the day has a plan, and that plan omits the customer of `visit`. */
export function isOutsidePlan(visit: DayVisit, stops: readonly DayStop[]): boolean {
  return stops.length > 0 && !stops.some(({ customerId }) => customerId === visit.customerId);
}
