import { withinHours, type Attendance } from '../../../src/domain/attendance';
import type { Instant } from '../../../src/domain/days';
import type { Handler } from '../sync/operationContext';
import { daysAround } from './workdays';

/**
 * Returns a predicate for the ping times that `day` retains: its hours, extended to the member's
 * own clock-in and clock-out, so that a mistaken correction loses no ping between them.
 */
export function createPingFilter(day: Attendance): (at: Instant) => boolean {
  const { inAt, outAt } = day.recordedTimes ?? day;
  return withinHours({
    ...day,
    inAt: inAt < day.inAt ? inAt : day.inAt,
    outAt: outAt && day.outAt && outAt > day.outAt ? outAt : day.outAt,
  });
}

export const pingsHandler: Handler<'pings'> = {
  summary: 'Add positions. Those outside the hours of a day are dropped',

  async preload(records, scope) {
    const pingTimes = records.flatMap(({ pings }) => pings.map(({ at }) => at));
    await daysAround(scope, pingTimes);
  },

  async apply({ pings }, context) {
    const { ledger, movedDays } = context;
    const keptTimes = new Set<Instant>();
    const pingTimes = pings.map(({ at }) => at);
    for (const day of await daysAround(context, pingTimes)) {
      const { userId, date } = day;
      const isRetained = createPingFilter(day);
      const dayPings = pings.filter(({ at }) => isRetained(at) && !keptTimes.has(at));
      if (dayPings.length === 0) continue;

      const storedTimes = new Set((await ledger.pings.find({ userId, date })).map(({ at }) => at));
      for (const ping of dayPings) {
        if (!storedTimes.has(ping.at) && !keptTimes.has(ping.at))
          ledger.pings.put({ userId, date, ...ping });
        keptTimes.add(ping.at);
      }
      movedDays.add(date);
    }
    return { kept: keptTimes.size };
  },
};
