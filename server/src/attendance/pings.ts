import { withinHours } from '../../../src/domain/attendance';
import type { Instant } from '../../../src/domain/days';
import type { Handler } from '../sync/work';
import { daysAround } from './workdays';

export const pingsHandler: Handler<'pings'> = {
  summary: 'Add positions. Those outside the hours of a day are dropped',

  async apply({ pings }, work) {
    const { ledger, movedDays } = work;
    const kept = new Set<Instant>();
    const moments = pings.map(({ at }) => at);
    for (const day of await daysAround(work, moments)) {
      const { userId, date } = day;
      const isWorkTime = withinHours(day);
      const during = pings.filter(({ at }) => isWorkTime(at) && !kept.has(at));
      if (during.length === 0) continue;

      const known = new Set((await ledger.pings.find({ userId, date })).map(({ at }) => at));
      for (const ping of during) {
        if (!known.has(ping.at) && !kept.has(ping.at)) ledger.pings.put({ ...ping, userId, date });
        kept.add(ping.at);
      }
      movedDays.add(date);
    }
    return { kept: kept.size };
  },
};
