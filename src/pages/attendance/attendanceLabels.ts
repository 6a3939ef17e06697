import type { TFunction } from 'i18next';
import type { Attendance } from '../../domain/attendance';
import type { Point } from '../../domain/geo';
import type { Formats } from '../../i18n/formats';
import type { Tone } from '../../theme/tokens';

/** Formats the latest clock event of `attendance` with its time, such as "Clocked in 08:02". */
export function formatAttendanceState(
  attendance: Attendance | null,
  t: TFunction<'attendance'>,
  format: Formats,
): string {
  if (!attendance) return t('notIn');
  const time = format.time(attendance.outAt ?? attendance.inAt, attendance.timeZone);
  if (attendance.state === 'in') return t('inAt', { time });
  return t(attendance.autoClosed ? 'closedAt' : 'outAt', { time });
}

export function getAttendanceTone(attendance: Attendance | null): Tone {
  if (attendance?.autoClosed) return 'warning';
  return attendance?.state === 'in' ? 'good' : 'neutral';
}

/** Returns "Near <customerName>", or else coordinates with a decimal point in every locale. */
export function formatLocation(
  { lat, lng }: Point,
  customerName: string | null,
  t: TFunction<'attendance'>,
): string {
  return customerName ? t('near', { shop: customerName }) : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
