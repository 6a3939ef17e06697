import { describe, expect, test } from 'vitest';
import { metresBetween } from '../../src/domain/geo';
import {
  estimateTravelMinutes,
  getRouteLengthM,
  MAX_OPTIMIZED_STOPS,
  shortestOrder,
  sortByNearestNeighbour,
} from '../../src/domain/routeOrder';
import { createRandomGenerator } from '../benchmarks/dataset/random';
import { generatePointNear } from '../benchmarks/dataset/sharedRecords';

const ORIGIN = { lat: 0, lng: 0 };
const METRES_PER_DEGREE = 111_195.08;

const createEquatorStops = (...longitudes) => longitudes.map((lng, id) => ({ id, lat: 0, lng }));
const listLongitudes = (stops) => stops.map(({ lng }) => lng);

/** A plan whose points lie in 1 to 5 clusters. */
function generatePlan(seed, stopCount) {
  const random = createRandomGenerator(seed);
  const centers = Array.from({ length: random.nextInteger(1, 5) }, () =>
    generatePointNear(random, { lat: 48.86, lng: 2.35 }, 0.04),
  );
  const [start, ...stops] = Array.from({ length: stopCount + 1 }, () =>
    generatePointNear(random, random.pickItem(centers), 0.01),
  );
  return { start, stops };
}

/** Returns the exact length of the shortest open path, by the Held-Karp algorithm. */
function computeOptimalLengthM(start, stops) {
  const distances = stops.map((from) => stops.map((to) => metresBetween(from, to)));
  // Indexed by the bit mask of visited stops, then by the last stop.
  const lengths = Array.from({ length: 2 ** stops.length }, () => stops.map(() => Infinity));
  for (const [index, stop] of stops.entries())
    lengths[1 << index][index] = metresBetween(start, stop);
  for (let mask = 1; mask < lengths.length; mask++) {
    for (let next = 0; next < stops.length; next++) {
      if (mask & (1 << next)) continue;
      const candidates = lengths[mask].map((length, last) => length + distances[last][next]);
      lengths[mask | (1 << next)][next] = Math.min(...candidates);
    }
  }
  return Math.min(...lengths.at(-1));
}

describe.for([
  ['sortByNearestNeighbour', sortByNearestNeighbour],
  ['shortestOrder', shortestOrder],
])('%s', ([, orderStops]) => {
  test.for([
    [[], []],
    [[1], [1]],
    [
      [2, 1],
      [1, 2],
    ],
  ])('orders longitudes %j as %j', ([longitudes, expected]) => {
    expect(listLongitudes(orderStops(ORIGIN, createEquatorStops(...longitudes)))).toEqual(expected);
  });

  test('keeps stops with equal coordinates, in input order', () => {
    const route = orderStops(ORIGIN, createEquatorStops(2, 1, 2, 0, 1));
    expect(route.map(({ id }) => id)).toEqual([3, 1, 4, 0, 2]);
  });

  test('measures across the antimeridian', () => {
    const route = orderStops({ lat: 0, lng: 179.9 }, createEquatorStops(179, -179.8, -179.9));
    expect(listLongitudes(route)).toEqual([-179.9, -179.8, 179]);
  });

  test('does not mutate `stops`', () => {
    const stops = createEquatorStops(3, 1, 2);
    orderStops(ORIGIN, stops);
    expect(listLongitudes(stops)).toEqual([3, 1, 2]);
  });

  test('returns a permutation of the same objects', () => {
    const { start, stops } = generatePlan(1, 30);
    const indexes = orderStops(start, stops).map((stop) => stops.indexOf(stop));
    expect(indexes.toSorted((a, b) => a - b)).toEqual([...stops.keys()]);
  });

  test('does not move stops past MAX_OPTIMIZED_STOPS', () => {
    const { start, stops } = generatePlan(1, 30);
    const route = orderStops(start, stops);
    expect(route.slice(MAX_OPTIMIZED_STOPS)).toEqual(stops.slice(MAX_OPTIMIZED_STOPS));
  });
});

test('sortByNearestNeighbour takes the nearest stop even if the route gets longer', () => {
  const route = sortByNearestNeighbour(ORIGIN, createEquatorStops(5, -2, 1));
  expect(listLongitudes(route)).toEqual([1, -2, 5]);
});

describe('shortestOrder', () => {
  test.for([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14])(
    'matches the exact solver on a plan of %i stops',
    (stopCount) => {
      const { start, stops } = generatePlan(stopCount, stopCount);
      const lengthM = getRouteLengthM(start, shortestOrder(start, stops));
      expect(lengthM).toBeCloseTo(computeOptimalLengthM(start, stops), 3);
    },
  );

  test.for([25, 26])('is never longer than nearest-neighbour with %i stops', (stopCount) => {
    for (let seed = 1; seed <= 15; seed++) {
      const { start, stops } = generatePlan(seed, stopCount);
      expect(getRouteLengthM(start, shortestOrder(start, stops))).toBeLessThanOrEqual(
        getRouteLengthM(start, sortByNearestNeighbour(start, stops)),
      );
    }
  });

  test('returns the same order on every call when many orders are equally short', () => {
    const grid = Array.from({ length: 25 }, (_, index) => ({
      lat: (Math.floor(index / 5) - 2) / 1_000,
      lng: ((index % 5) - 2) / 1_000,
    }));
    expect(shortestOrder(ORIGIN, grid)).toEqual(shortestOrder(ORIGIN, grid));
  });
});

test('getRouteLengthM counts the leg from `start`, and no return leg', () => {
  expect(getRouteLengthM(ORIGIN, createEquatorStops(2, 1))).toBeCloseTo(3 * METRES_PER_DEGREE, 1);
});

test.for([
  [0, 0],
  [20, 1],
  [4_100, 12],
])('estimateTravelMinutes(%i) is %i', ([distanceM, expectedMinutes]) => {
  expect(estimateTravelMinutes(distanceM)).toBe(expectedMinutes);
});
