// Simulates one user's positions during a workday. Times are in minutes since midnight.
import { MINUTE } from '../../src/domain/clock';
import { metresBetween, type Point } from '../../src/domain/geo';
import { PING_AT_REST_MS, PING_EVERY_M } from '../../src/domain/trail';
import { CHECK_IN_RANGE_M, type Outcome } from '../../src/domain/visits';
import type { RandomGenerator } from './random';
import type { Shop } from './shops';
import {
  BUILDINGS,
  findNearestBuilding,
  findShortestPath,
  interpolatePoint,
  listSegments,
  pickNearbyBuilding,
  type StreetPoint,
} from './streets';
import { DEPOT, offsetPoint } from './town';

interface SimulatedFix extends Point {
  accuracyM: number;
  minute: number;
}

export interface SimulatedVisit {
  shop: Shop;
  outcome: Outcome;
  checkIn: SimulatedFix;
  checkOutMinute: number;
}

export interface SimulatedRoute {
  start: SimulatedFix;
  visits: SimulatedVisit[];
  pings: SimulatedFix[];
  end: SimulatedFix;
}

const SPEED_M_PER_MINUTE = 220;
const LUNCH_MINUTE = 12 * 60;
const EARLIEST_CLOCK_OUT_MINUTE = 16 * 60;
const DEPOT_STREET_POINT = findNearestBuilding(DEPOT, BUILDINGS).streetPoint;

class MovementSimulator {
  readonly pings: SimulatedFix[] = [];
  private position = DEPOT_STREET_POINT;

  constructor(
    private readonly random: RandomGenerator,
    public minute: number,
  ) {}

  createFix(point: Point = this.position): SimulatedFix {
    const accuracyM = this.random.nextInteger(6, 18);
    const eastErrorM = this.random.nextFloat(-0.5, 0.5) * accuracyM;
    const northErrorM = this.random.nextFloat(-0.5, 0.5) * accuracyM;
    return { ...offsetPoint(point, eastErrorM, northErrorM), accuracyM, minute: this.minute };
  }

  moveToPoint(destination: StreetPoint): void {
    for (const [from, to] of listSegments(findShortestPath(this.position, destination))) {
      const lengthM = metresBetween(from, to);
      const pingCount = Math.ceil(lengthM / PING_EVERY_M);
      for (let pingNumber = 1; pingNumber <= pingCount; pingNumber++) {
        this.minute += lengthM / pingCount / SPEED_M_PER_MINUTE;
        this.pings.push(this.createFix(interpolatePoint(from, to, pingNumber / pingCount)));
      }
    }
    this.position = destination;
  }

  waitMinutes(min: number, max: number): void {
    const endMinute = this.minute + this.random.nextFloat(min, max);
    const pingIntervalMinutes = PING_AT_REST_MS / MINUTE;
    while (this.minute + pingIntervalMinutes < endMinute) {
      this.minute += pingIntervalMinutes;
      this.pings.push(this.createFix());
    }
    this.minute = endMinute;
  }
}

function simulateVisit(
  shop: Shop,
  simulator: MovementSimulator,
  random: RandomGenerator,
  isFirstVisit: boolean,
): SimulatedVisit {
  // The first visit is always in range, so that a day that has just begun has a regular order.
  const variant =
    isFirstVisit || random.nextBoolean(0.94)
      ? 'visited'
      : random.pickItem(['shop_closed', 'phone_order', 'out_of_range'] as const);
  if (variant === 'out_of_range')
    simulator.moveToPoint(
      pickNearbyBuilding(random, shop.pin, CHECK_IN_RANGE_M + 80, 700).streetPoint,
    );
  else if (variant !== 'phone_order') simulator.moveToPoint(shop.streetPoint);

  simulator.waitMinutes(4, 22);
  const checkIn = simulator.createFix();
  const outcome = variant === 'out_of_range' ? 'visited' : variant;
  if (outcome === 'visited') simulator.waitMinutes(22, 48);
  else simulator.waitMinutes(2, 7);
  return { shop, outcome, checkIn, checkOutMinute: simulator.minute };
}

/** Simulates a route from the depot through `shops` and back, with a lunch break. */
export function simulateRoute(shops: readonly Shop[], random: RandomGenerator): SimulatedRoute {
  const simulator = new MovementSimulator(random, random.nextFloat(7.7, 8.4) * 60);
  const start = simulator.createFix();
  simulator.waitMinutes(15, 35);

  let hasTakenLunch = false;
  const visits = shops.map((shop, index) => {
    if (!hasTakenLunch && simulator.minute > LUNCH_MINUTE) {
      simulator.waitMinutes(45, 65);
      hasTakenLunch = true;
    }
    return simulateVisit(shop, simulator, random, index === 0);
  });

  simulator.moveToPoint(DEPOT_STREET_POINT);
  const remainingMinutes = Math.max(0, EARLIEST_CLOCK_OUT_MINUTE - simulator.minute);
  simulator.waitMinutes(remainingMinutes + 10, remainingMinutes + 70);
  return { start, visits, pings: simulator.pings, end: simulator.createFix() };
}
