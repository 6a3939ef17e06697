// Assigns each user a sector of the town, divided into rounds of one day each.
import { daysBetween, weekdayOf, type Day } from '../../src/domain/days';
import type { Point } from '../../src/domain/geo';
import { createStableId, getCyclicItem } from './random';
import { generateInitialShops, type Shop } from './shops';
import { findNearestBuilding } from './streets';
import { DEPOT } from './town';
import { SAMPLE_USERS, type SampleUser } from './users';

interface WeeklySchedule {
  /** 0 is Monday. */
  weekdays: number[];
  stopsPerDay: number;
}

export interface PlannedStop {
  id: string;
  date: Day;
  customerId: string;
  seq: number;
}

const REP_SCHEDULE: WeeklySchedule = { weekdays: [0, 1, 2, 3, 4], stopsPerDay: 7 };
const MANAGER_SCHEDULE: WeeklySchedule = { weekdays: [1, 3], stopsPerDay: 3 };
const EPOCH_MONDAY: Day = '2001-01-01';

function getSchedule({ role }: SampleUser): WeeklySchedule {
  return role === 'rep' ? REP_SCHEDULE : MANAGER_SCHEDULE;
}

/** Splits `items` into consecutive slices whose lengths are proportional to `weights`. */
function splitByWeight<T>(items: readonly T[], weights: readonly number[]): T[][] {
  const itemsPerWeight = items.length / weights.reduce((sum, weight) => sum + weight);
  let cumulativeWeight = 0;
  return weights.map((weight) => {
    const startIndex = Math.round(cumulativeWeight * itemsPerWeight);
    cumulativeWeight += weight;
    return items.slice(startIndex, Math.round(cumulativeWeight * itemsPerWeight));
  });
}

function sortByNearestNeighbor(shops: readonly Shop[], origin: Point): Shop[] {
  if (shops.length === 0) return [];
  const nearestShop = findNearestBuilding(origin, shops);
  const remainingShops = shops.filter((shop) => shop !== nearestShop);
  return [nearestShop, ...sortByNearestNeighbor(remainingShops, nearestShop.pin)];
}

function getBearingFromDepot({ pin }: Shop): number {
  return Math.atan2(pin.lng - DEPOT.lng, pin.lat - DEPOT.lat);
}

function assignRounds(): Map<SampleUser, Shop[][]> {
  const shops = generateInitialShops().sort(
    (a, b) => getBearingFromDepot(a) - getBearingFromDepot(b),
  );
  const weeklyStopCounts = SAMPLE_USERS.map(getSchedule).map(
    ({ weekdays, stopsPerDay }) => weekdays.length * stopsPerDay,
  );
  const territories = splitByWeight(shops, weeklyStopCounts);

  return new Map(
    SAMPLE_USERS.map((user, index) => {
      const equalWeights = getSchedule(user).weekdays.map(() => 1);
      const rounds = splitByWeight(getCyclicItem(territories, index), equalWeights);
      return [user, rounds.map((round) => sortByNearestNeighbor(round, DEPOT))];
    }),
  );
}

const ROUNDS_BY_USER = assignRounds();

export function listOwnedShops(user: SampleUser): Shop[] {
  return ROUNDS_BY_USER.get(user)?.flat() ?? [];
}

export function isScheduledDay(user: SampleUser, day: Day): boolean {
  return getSchedule(user).weekdays.includes(weekdayOf(day));
}

/** Returns the shops that `user` visits if they work on `day`. Grade E is visited every other week. */
export function getRound(user: SampleUser, day: Day): Shop[] {
  const weekday = weekdayOf(day);
  // Saturday and Sunday reuse the rounds of Tuesday and Wednesday, not those of an adjacent day.
  const roundIndex = isScheduledDay(user, day)
    ? getSchedule(user).weekdays.indexOf(weekday)
    : weekday - 4;
  const weekIndex = Math.floor(daysBetween(EPOCH_MONDAY, day) / 7);
  return getCyclicItem(ROUNDS_BY_USER.get(user) ?? [], roundIndex).filter(
    ({ grade }, index) => grade !== 'E' || (weekIndex + index) % 2 === 0,
  );
}

export function generatePlan(user: SampleUser, date: Day): PlannedStop[] {
  return getRound(user, date).map((shop, index) => ({
    id: createStableId('stop', user.email, date, shop.id),
    date,
    customerId: shop.id,
    seq: index + 1,
  }));
}
