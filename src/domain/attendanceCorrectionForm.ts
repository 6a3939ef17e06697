// Converts between a day's instants and the wall-clock times of the correction form.
import { z } from 'zod';
import type { Attendance, WorkdayTimes } from './attendance';
import { correctionReasonSchema } from './corrections';
import { addDays, dayOf, instantAt, wallClock, type Instant } from './days';

/** A member's day. `attendance` is null if it has no record. */
export interface CorrectableDay extends Pick<Attendance, 'userId' | 'date' | 'timeZone'> {
  attendance: Attendance | null;
}

/** `inAt` and `outAt` are HH:mm, or empty if not set. */
export const attendanceFormSchema = correctionReasonSchema.extend({
  inAt: z.string().min(1),
  outAt: z.string(),
  isOvernight: z.boolean(),
});
export type AttendanceFormValues = z.infer<typeof attendanceFormSchema>;

/** An automatic clock-out is omitted, so that 23:59 is never confirmed by default. */
export function getAttendanceFormValues({
  attendance,
  date,
  timeZone,
}: CorrectableDay): AttendanceFormValues {
  const formatTime = (at: Instant): string => wallClock(at, timeZone).toISOString().slice(11, 16);
  const outAt = attendance?.autoClosed ? null : attendance?.outAt;
  return {
    inAt: attendance ? formatTime(attendance.inAt) : '',
    outAt: outAt ? formatTime(outAt) : '',
    isOvernight: Boolean(outAt && dayOf(outAt, timeZone) > date),
    reason: '',
  };
}

/** Converts `values` to instants. A time that was not edited keeps its seconds. */
export function parseAttendanceTimes(
  day: CorrectableDay,
  values: AttendanceFormValues,
): WorkdayTimes {
  const { attendance, date, timeZone } = day;
  const initialValues = getAttendanceFormValues(day);
  const inAt =
    attendance && values.inAt === initialValues.inAt
      ? attendance.inAt
      : instantAt(date, values.inAt, timeZone);
  if (values.outAt === '') return { inAt, outAt: null };
  if (
    attendance &&
    values.outAt === initialValues.outAt &&
    values.isOvernight === initialValues.isOvernight
  )
    return { inAt, outAt: attendance.outAt };
  return {
    inAt,
    outAt: instantAt(values.isOvernight ? addDays(date, 1) : date, values.outAt, timeZone),
  };
}
