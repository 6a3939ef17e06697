import type { Attendance } from '../../../src/domain/attendance';
import { addDays, type Instant } from '../../../src/domain/days';
import type { PreloadScope } from '../sync/operationContext';

/** The sender's days on which these moments could fall in any time zone, earliest first. */
export async function daysAround(
  { ledger, sender }: PreloadScope,
  moments: readonly Instant[],
): Promise<Attendance[]> {
  const utcDays = [...new Set(moments.map((at) => at.slice(0, 10)))];
  const dates = utcDays.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]);
  const days = await ledger.attendance.findAny(dates.map((date) => ({ userId: sender.id, date })));
  return days.sort((a, b) => a.date.localeCompare(b.date));
}
