// A route is an open path of straight legs: it begins at `start` and ends at its last stop.
import { metresBetween, type Point } from './geo';
import { searchShortestPath } from './pathSearch';

/** Only this many stops are reordered. Later stops keep their order, after those. */
export const MAX_OPTIMIZED_STOPS = 25;

/** Along straight legs, so it is lower than a road speed. */
const AVERAGE_SPEED_KMH = 20;

export function getRouteLengthM(start: Point, stops: readonly Point[]): number {
  return stops.reduce(
    (lengthM, stop, index) => lengthM + metresBetween(stops[index - 1] ?? start, stop),
    0,
  );
}

/** Returns whole minutes, and at least 1 for any `distanceM` above 0. */
export function estimateTravelMinutes(distanceM: number): number {
  if (distanceM === 0) return 0;
  return Math.max(1, Math.round((distanceM / 1_000 / AVERAGE_SPEED_KMH) * 60));
}

/** Returns `stops` with each followed by the nearest remaining one. Ties keep the input order. */
export function sortByNearestNeighbour<T extends Point>(start: Point, stops: readonly T[]): T[] {
  const remainingStops = stops.slice(0, MAX_OPTIMIZED_STOPS);
  const sortedStops: T[] = [];
  while (remainingStops.length > 0) {
    const position = sortedStops.at(-1) ?? start;
    const distances = remainingStops.map((stop) => metresBetween(position, stop));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    sortedStops.push(...remainingStops.splice(nearestIndex, 1));
  }
  return [...sortedStops, ...stops.slice(MAX_OPTIMIZED_STOPS)];
}

/**
 * Returns `stops` in the shortest order found, which is the nearest-neighbour order unless another
 * is shorter. Equal arguments give equal results.
 */
export function shortestOrder<T extends Point>(start: Point, stops: readonly T[]): T[] {
  const initialRoute = sortByNearestNeighbour(start, stops);
  if (stops.length < 2) return initialRoute;

  const movableStops = initialRoute.slice(0, MAX_OPTIMIZED_STOPS);
  const points = [start, ...movableStops];
  const nodeOrder = searchShortestPath(
    points.map((from) => points.map((to) => metresBetween(from, to))),
    movableStops.map((_stop, index) => index + 1),
  );
  const route = [
    ...nodeOrder.map((node) => movableStops[node - 1]!),
    ...initialRoute.slice(MAX_OPTIMIZED_STOPS),
  ];
  // The search does not count the leg to the first stop past the limit, which can cancel its gain.
  const isShorter = getRouteLengthM(start, route) < getRouteLengthM(start, initialRoute);
  return isShorter ? route : initialRoute;
}
