import type { z } from 'zod';
import {
  applyCorrectedTimes,
  findClockOutViolation,
  getRecordedAttendance,
  NO_CLOCK_OUT,
  type Attendance,
  type WorkdayTimes,
} from './attendance';
import { correctionInputSchema, hasCorrection, type CorrectionMetadata } from './corrections';
import { dayOf, type Instant } from './days';
import * as field from './fields';
import { CLOCK_TOLERANCE_MS } from './flags';
import { FieldProblem } from './problems';

export const attendanceCorrectionInputSchema = correctionInputSchema.extend({
  userId: field.id,
  date: field.day,
  timeZone: field.timeZone.optional().describe("Default: the day's zone, or else the member's."),
  inAt: field.instant,
  outAt: field.instant
    .nullable()
    .default(null)
    .describe('Null leaves the clock-out to the member. Required if the member never clocked in.'),
});
export type AttendanceCorrectionInput = Required<z.infer<typeof attendanceCorrectionInputSchema>>;

/** Throws a `FieldProblem` for `inAt` or `outAt` if `input` is not valid for `stored` at `now`. */
export function assertCorrectedTimes(
  stored: Attendance | null,
  input: WorkdayTimes & Pick<Attendance, 'date' | 'timeZone'>,
  now: Instant,
): void {
  if (dayOf(input.inAt, input.timeZone) !== input.date)
    throw new FieldProblem('inAt', { rule: 'outsideDate', limit: input.date });
  const violation = findClockOutViolation(input);
  if (violation) throw new FieldProblem('outAt', violation);
  for (const name of ['inAt', 'outAt'] as const) {
    const time = input[name];
    if (time !== null && Date.parse(time) - Date.parse(now) > CLOCK_TOLERANCE_MS)
      throw new FieldProblem(name, { rule: 'inFuture' });
  }
  // An open day turns location tracking on, which only the member's own clock-in may do.
  if (input.outAt === null && !(stored && getRecordedAttendance(stored)))
    throw new FieldProblem('outAt', { rule: 'required' });
}

function createAddedDay({
  id,
  userId,
  date,
  timeZone,
  inAt,
}: AttendanceCorrectionInput): Attendance {
  return {
    id,
    userId,
    date,
    timeZone,
    state: 'in',
    inAt,
    inLat: null,
    inLng: null,
    inAccuracyM: null,
    inMocked: false,
    inWeak: false,
    inPhoto: null,
    ...NO_CLOCK_OUT,
    autoClosed: false,
    distanceKm: 0,
    trackingStopped: false,
    flags: [],
    recordedTimes: null,
    corrections: [],
  };
}

/**
 * Returns `stored` with the times of `input`, or a new day with the id `input.id` if `stored` is
 * null. The result may be open: pass it through `closedIfForgotten`.
 */
export function applyAttendanceCorrection(
  stored: Attendance | null,
  input: AttendanceCorrectionInput,
  metadata: CorrectionMetadata,
): Attendance {
  const { id, reason, inAt, outAt } = input;
  const day = stored ?? createAddedDay(input);
  if (hasCorrection(day.corrections, id)) return day;
  const corrections = [...day.corrections, { id, ...metadata, reason, inAt, outAt }];
  return applyCorrectedTimes({ ...day, corrections });
}
