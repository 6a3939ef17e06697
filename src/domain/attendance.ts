import { z } from 'zod';
import { HOUR } from './clock';
import { correctionSchema } from './corrections';
import { dayOf, getLaterInstant, instantAt, type Day, type Instant } from './days';
import * as field from './fields';
import { carriedClockFlags, distinctFlags, fixFlags, flagSchema, type Flag } from './flags';
import type { BrokenRule } from './rules';

export type AttendanceState = 'not_in' | 'in' | 'out';

const workdayTimesSchema = z.object({ inAt: z.string(), outAt: z.string().nullable() });
export type WorkdayTimes = z.infer<typeof workdayTimesSchema>;

/** One person's working day. A day without a record is `not_in`. */
export const attendanceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  date: z.string(),
  timeZone: z.string(),
  state: z.enum(['in', 'out']),
  inAt: z.string(),
  inLat: z.number().nullable().describe('Null for a day that a manager added.'),
  inLng: z.number().nullable(),
  inAccuracyM: z.number().nullable(),
  inMocked: z.boolean(),
  inWeak: z.boolean(),
  inPhoto: z.string().nullable(),
  outAt: z.string().nullable(),
  outLat: z.number().nullable(),
  outLng: z.number().nullable(),
  outAccuracyM: z.number().nullable(),
  outMocked: z.boolean(),
  outWeak: z.boolean(),
  outPhoto: z.string().nullable(),
  autoClosed: z
    .boolean()
    .describe('Closed at 23:59 for want of a clock-out: its hours are unconfirmed.'),
  distanceKm: z.number(),
  trackingStopped: z.boolean().describe('The trail has a gap, so the distance is probably short.'),
  flags: z.array(flagSchema),
  recordedTimes: workdayTimesSchema
    .nullable()
    .describe("The member's own clock-in and clock-out, if the day is corrected and has them."),
  corrections: z
    .array(correctionSchema.extend(workdayTimesSchema.shape))
    .describe('Oldest first. The last one determines `inAt` and `outAt`.'),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** The longest that one date lasts across all time zones, so a change of zone never exceeds it. */
const MAX_WORKDAY_HOURS = 50;

/** Returns the rule that `outAt` breaks relative to `inAt`, if any. */
export function findClockOutViolation({ inAt, outAt }: WorkdayTimes): BrokenRule | undefined {
  if (outAt === null) return undefined;
  if (outAt < inAt) return { rule: 'beforeStart' };
  const isTooLong = Date.parse(outAt) - Date.parse(inAt) > MAX_WORKDAY_HOURS * HOUR;
  return isTooLong ? { rule: 'workdayLength', limit: MAX_WORKDAY_HOURS } : undefined;
}

/** A clock-in, or the same record again with its clock-out. */
export const attendanceInputSchema = z
  .object({
    id: field.id.optional(),
    userId: field.id.optional(),
    timeZone: field.timeZone.optional().describe("The member's zone as the phone knew it."),
    inAt: field.instant,
    inLat: field.latitude,
    inLng: field.longitude,
    inAccuracyM: field.accuracy.nullable().default(null),
    inMocked: z.boolean().default(false),
    inWeak: z.boolean().default(false),
    inPhoto: field.id.nullable().default(null),
    outAt: field.instant.nullable().default(null),
    outLat: field.latitude.nullable().default(null),
    outLng: field.longitude.nullable().default(null),
    outAccuracyM: field.accuracy.nullable().default(null),
    outMocked: z.boolean().default(false),
    outWeak: z.boolean().default(false),
    outPhoto: field.id.nullable().default(null),
  })
  .check(({ value, issues }) => {
    const violation = findClockOutViolation(value);
    if (violation)
      issues.push({ code: 'custom', input: value, path: ['outAt'], params: violation });
  });
type AttendanceInput = z.infer<typeof attendanceInputSchema>;

type ClockIn = Pick<Attendance, Extract<keyof Attendance, `in${string}`>>;
type ClockOut = Pick<Attendance, Extract<keyof Attendance, `out${string}`>>;

export const NO_CLOCK_OUT: ClockOut = {
  outAt: null,
  outLat: null,
  outLng: null,
  outAccuracyM: null,
  outMocked: false,
  outWeak: false,
  outPhoto: null,
};

function clockInOf({
  inAt,
  inLat,
  inLng,
  inAccuracyM,
  inMocked,
  inWeak,
  inPhoto,
}: ClockIn): ClockIn {
  return { inAt, inLat, inLng, inAccuracyM, inMocked, inWeak, inPhoto };
}

function clockOutOf({
  outAt,
  outLat,
  outLng,
  outAccuracyM,
  outMocked,
  outWeak,
  outPhoto,
}: ClockOut): ClockOut {
  return outAt === null
    ? NO_CLOCK_OUT
    : { outAt, outLat, outLng, outAccuracyM, outMocked, outWeak, outPhoto };
}

export function attendanceDay(input: AttendanceInput, memberZone: string): Day {
  return dayOf(input.inAt, input.timeZone ?? memberZone);
}

/** Returns `day` with the member's own times, or null if the member never clocked in. */
export function getRecordedAttendance(
  day: Attendance,
): (Attendance & { inLat: number; inLng: number }) | null {
  const { inLat, inLng, recordedTimes } = day;
  if (inLat === null || inLng === null) return null;
  return { ...day, inLat, inLng, outAt: day.autoClosed ? null : day.outAt, ...recordedTimes };
}

/**
 * Sets the times of `day` from the last of `day.corrections`, which has priority over the member's
 * own clock-in and clock-out. Those are kept in `recordedTimes`.
 */
export function applyCorrectedTimes(day: Attendance): Attendance {
  const correction = day.corrections.at(-1);
  if (!correction) return day;
  const recorded = getRecordedAttendance(day);
  const { inAt } = correction;
  const outAt = correction.outAt ?? recorded?.outAt ?? null;
  return {
    ...day,
    state: outAt === null ? 'in' : 'out',
    inAt,
    // The member's own clock-out may precede the corrected clock-in.
    outAt: outAt && getLaterInstant(outAt, inAt),
    autoClosed: false,
    flags: day.flags.filter(({ kind }) => kind !== 'no_clock_out'),
    recordedTimes: recorded && { inAt: recorded.inAt, outAt: recorded.outAt },
  };
}

interface Clocking {
  /** Used when neither the stored day nor the input has an id. */
  newId: string;
  userId: string;
  memberZone: string;
  clockFlags?: readonly Flag[];
}

/**
 * Merges `input` into `stored`. The earlier clock-in and the earlier real clock-out are kept,
 * whichever arrives first. A real clock-out replaces the automatic one, but not a correction.
 * The result may be open: pass it through `closedIfForgotten`.
 */
export function applyAttendance(
  stored: Attendance | null,
  input: AttendanceInput,
  by: Clocking,
): Attendance {
  const recorded = stored && getRecordedAttendance(stored);
  const clockIn = clockInOf(recorded && recorded.inAt <= input.inAt ? recorded : input);
  const storedOut = recorded ?? NO_CLOCK_OUT;
  const keepsOut =
    storedOut.outAt !== null && (input.outAt === null || storedOut.outAt <= input.outAt);
  const clockOut = clockOutOf(keepsOut ? storedOut : input);
  return applyCorrectedTimes({
    id: stored?.id ?? input.id ?? by.newId,
    userId: by.userId,
    date: stored?.date ?? attendanceDay(input, by.memberZone),
    timeZone: stored?.timeZone ?? input.timeZone ?? by.memberZone,
    state: clockOut.outAt === null ? 'in' : 'out',
    ...clockIn,
    ...clockOut,
    autoClosed: false,
    distanceKm: stored?.distanceKm ?? 0,
    trackingStopped: stored?.trackingStopped ?? false,
    flags: distinctFlags([
      ...fixFlags({
        accuracyM: clockIn.inAccuracyM,
        mocked: clockIn.inMocked,
        weak: clockIn.inWeak,
      }),
      ...fixFlags({
        accuracyM: clockOut.outAccuracyM,
        mocked: clockOut.outMocked,
        weak: clockOut.outWeak,
      }),
      ...carriedClockFlags(stored?.flags, by.clockFlags),
    ]),
    recordedTimes: null,
    corrections: stored?.corrections ?? [],
  });
}

/** When the day ends if nobody clocks out: 23:59 in its own zone. */
export function closingTime({
  date,
  timeZone,
  inAt,
}: Pick<Attendance, 'date' | 'timeZone' | 'inAt'>): Instant {
  return getLaterInstant(instantAt(date, '23:59', timeZone), inAt);
}

/** The day as it stands at `now`. The phone applies this as it reads; the server stores it. */
export function closedIfForgotten(day: Attendance, now: Instant): Attendance {
  if (day.state === 'out') return day;
  const outAt = closingTime(day);
  if (now < outAt) return day;
  return {
    ...day,
    state: 'out',
    outAt,
    autoClosed: true,
    flags: [...day.flags, { kind: 'no_clock_out' }],
  };
}

export function attendanceState(day: Attendance | null): AttendanceState {
  return day?.state ?? 'not_in';
}

/** A test for whether a moment lies between the day's clock-in and its end. */
export function withinHours(day: Attendance): (at: Instant) => boolean {
  const end = day.outAt ?? closingTime(day);
  return (at) => at >= day.inAt && at <= end;
}

/** Hours to two decimals. Until clock-out they run up to `now`. */
export function hoursWorked(day: Attendance, now: Instant): number {
  const end = closedIfForgotten(day, now).outAt ?? now;
  return Math.max(0, Math.round(((Date.parse(end) - Date.parse(day.inAt)) / HOUR) * 100) / 100);
}
