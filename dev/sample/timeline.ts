// Maps a route's minutes to timestamps. On a day on which the seeder runs, the route is shifted so
// that the user's scenario holds at seed time, and compressed if needed to stay within that date.
import { MINUTE } from '../../src/domain/clock';
import { instantAt, toInstant, type Day, type Instant } from '../../src/domain/days';
import type { SimulatedRoute } from './routeSimulation';
import type { Scenario } from './users';

export interface Timeline {
  isBeforeSeedTime(minute: number): boolean;
  getInstant(minute: number): Instant;
}

export interface TimelineOptions {
  day: Day;
  timeZone: string;
  /** The timestamp of the seeder's first run on `day`, if it ran on that day. */
  seedTime?: number;
}

/** The delay from clock-out to the day's last event, the guidance on the report. */
export const REPORT_GUIDANCE_DELAY_MINUTES = 45;

/** Returns the minute of the route that corresponds to the seed time. */
function getSeedMinute(
  { start, visits }: SimulatedRoute,
  scenario: Scenario,
  wallClockMinute: number,
): number {
  const middleVisit = visits[Math.max(0, Math.floor(visits.length / 2) - 1)];
  const checkOutMinute = middleVisit?.checkOutMinute ?? start.minute;
  if (scenario === 'atShop') return checkOutMinute - 1;
  if (scenario === 'midRound') return checkOutMinute + 3;
  return Math.max(checkOutMinute + 3, wallClockMinute);
}

/** Returns the milliseconds per route minute that fit `minuteCount` into `availableMs`. */
function getTimeScale(availableMs: number, minuteCount: number): number {
  return Math.min(MINUTE, Math.max(0, availableMs) / Math.max(1, minuteCount));
}

export function createTimeline(
  route: SimulatedRoute,
  scenario: Scenario,
  { day, timeZone, seedTime }: TimelineOptions,
): Timeline {
  const getTimestamp = (time: string): number => Date.parse(instantAt(day, time, timeZone));
  // Computed from noon, so that working hours are correct on a daylight saving transition.
  const midnight = getTimestamp('12:00') - 12 * 60 * MINUTE;
  if (seedTime === undefined || scenario === 'notClockedIn')
    return {
      isBeforeSeedTime: () => false,
      getInstant: (minute) => toInstant(midnight + minute * MINUTE),
    };

  const seedMinute = getSeedMinute(route, scenario, (seedTime - midnight) / MINUTE);
  const lastMinute = route.end.minute + REPORT_GUIDANCE_DELAY_MINUTES;
  const pastScale = getTimeScale(
    seedTime - getTimestamp('00:00'),
    seedMinute - route.start.minute + 1,
  );
  const futureScale = getTimeScale(getTimestamp('23:58') - seedTime, lastMinute - seedMinute);
  return {
    isBeforeSeedTime: (minute) => minute <= seedMinute,
    getInstant: (minute) =>
      toInstant(seedTime + (minute - seedMinute) * (minute < seedMinute ? pastScale : futureScale)),
  };
}
