import type { Attendance } from '../../../src/domain/attendance';
import { trailOf, travelAlong, type TrailPoint } from '../../../src/domain/trail';
import type { Ledger } from '../ledger/ledger';
import type { Batch } from '../sync/work';
import { visitsOn } from '../visits/rows';

export async function readTrail(ledger: Ledger, day: Attendance): Promise<TrailPoint[]> {
  const pings = await ledger.pings.find({ userId: day.userId, date: day.date });
  return trailOf(day, pings, await visitsOn(ledger, day));
}

/** Works the distance out again, once per push, for each day that got pings, visits or new hours. */
export async function remeasureMovedDays({ ledger, sender, movedDays }: Batch): Promise<void> {
  const moved = [...movedDays].map((date) => ({ userId: sender.id, date }));
  await ledger.pings.preload(moved);
  for (const day of await ledger.attendance.findAny(moved)) {
    const measured = { ...day, ...travelAlong(await readTrail(ledger, day)) };
    // An open day's figure travels beside the feed, so it needs no new version.
    if (day.state === 'in') ledger.attendance.amend(measured);
    else ledger.attendance.put(measured);
  }
}
