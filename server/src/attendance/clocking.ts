import {
  applyAttendance,
  attendanceDay,
  closedIfForgotten,
  getRecordedAttendance,
  type Attendance,
} from '../../../src/domain/attendance';
import { withHoursFlag } from '../../../src/domain/visitRecord';
import type { Ledger } from '../ledger/ledger';
import { byIds } from '../ledger/teamTables';
import { claimPhotos } from '../photos/claims';
import { requireOwn, unusedId, type Handler } from '../sync/operationContext';
import { visitsOn } from '../visits/rows';
import { createPingFilter } from './pings';
import { daysAround } from './workdays';

/** Updates the `outside_hours` flag of the visits on `day`, and deletes the pings outside its hours. */
export async function applyNewHours(ledger: Ledger, day: Attendance): Promise<void> {
  for (const visit of await visitsOn(ledger, day))
    ledger.visits.put({ ...visit, flags: withHoursFlag(visit.checkInAt, day, visit.flags) });
  const isRetained = createPingFilter(day);
  for (const ping of await ledger.pings.find({ userId: day.userId, date: day.date }))
    if (!isRetained(ping.at)) ledger.pings.remove(ping);
}

export const attendanceHandler: Handler<'attendance'> = {
  summary: 'Clock in, or send the same day again with its clock-out',

  async preload(inputs, scope) {
    await daysAround(
      scope,
      inputs.map(({ inAt }) => inAt),
    );
    await scope.ledger.attendance.preload(byIds(inputs.map(({ id }) => id)));
  },

  async apply(input, context) {
    const { ledger, sender, zone, now } = context;
    requireOwn(input, context);
    const days = await daysAround(context, [input.inAt]);
    // The same clock-in is the same day, even if the member's zone has changed since.
    const stored =
      days.find((day) => getRecordedAttendance(day)?.inAt === input.inAt) ??
      days.find(({ date }) => date === attendanceDay(input, zone));

    const id = stored?.id ?? (await unusedId(ledger.attendance, input.id));
    const clockFlags = context.clockFlags(input.outAt ?? input.inAt);
    const by = { newId: id, userId: sender.id, memberZone: zone, clockFlags };
    const day = closedIfForgotten(applyAttendance(stored ?? null, { ...input, id }, by), now);

    ledger.attendance.put(day);
    await claimPhotos(context, [input.inPhoto, input.outPhoto]);
    if (stored) await applyNewHours(ledger, day);
    context.movedDays.add(day.date);
    return day;
  },
};
