import type { Attendance } from '../../../src/domain/attendance';
import { trailOf, travelAlong, type TrailPoint } from '../../../src/domain/trail';
import type { Ledger } from '../ledger/ledger';
import type { Batch } from '../sync/operationContext';
import { visitsOn } from '../visits/rows';

export async function readTrail(ledger: Ledger, day: Attendance): Promise<TrailPoint[]> {
  const pings = await ledger.pings.find({ userId: day.userId, date: day.date });
  return trailOf(day, pings, await visitsOn(ledger, day));
}

/** Recalculates `distanceKm` and `trackingStopped` for each date in `movedDays`, once per push. */
export async function recalculateDistances({ ledger, sender, movedDays }: Batch): Promise<void> {
  const dayKeys = [...movedDays].map((date) => ({ userId: sender.id, date }));
  // Reading attendance locks its rows. It must precede the read of pings, or a concurrent push
  // could insert a ping that this calculation misses.
  const days = await ledger.attendance.findAny(dayKeys);
  await ledger.pings.preload(dayKeys);
  for (const day of days) {
    const updatedDay = { ...day, ...travelAlong(await readTrail(ledger, day)) };
    // A pull returns an open day's distance in `travel`, so the row needs no new version.
    if (day.state === 'in') ledger.attendance.amend(updatedDay);
    else ledger.attendance.put(updatedDay);
  }
}
