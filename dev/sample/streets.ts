// Addresses along the town's streets, and shortest paths between them.
import { metresBetween, type Point } from '../../src/domain/geo';
import { getCyclicItem, type RandomGenerator } from './random';
import { offsetPoint, STREETS, type Street } from './town';

type Segment = readonly [from: Point, to: Point];

/** A point on a street's centre line. */
export interface StreetPoint extends Point {
  segment: Segment;
}

export interface Building {
  address: string;
  pin: Point;
  streetPoint: StreetPoint;
}

const BUILDING_SPACING_M = 25;
const BUILDING_OFFSET_M = 14;

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export function listSegments(polyline: readonly Point[]): Segment[] {
  return polyline.slice(1).map((to, index) => [getCyclicItem(polyline, index), to]);
}

/** Odd house numbers are on the left and even ones on the right. */
function generateBuildings({ name, polyline }: Street): Building[] {
  const buildings: Building[] = [];
  for (const segment of listSegments(polyline)) {
    const [from, to] = segment;
    const lengthM = metresBetween(from, to);
    const heading = Math.atan2(to.lat - from.lat, to.lng - from.lng);
    const endM = lengthM - BUILDING_SPACING_M;
    for (
      let distanceM = 2 * BUILDING_SPACING_M;
      distanceM < endM;
      distanceM += BUILDING_SPACING_M
    ) {
      const houseNumber = buildings.length + 1;
      const leftM = houseNumber % 2 === 1 ? BUILDING_OFFSET_M : -BUILDING_OFFSET_M;
      const streetPoint = { ...interpolatePoint(from, to, distanceM / lengthM), segment };
      const pin = offsetPoint(streetPoint, -Math.sin(heading) * leftM, Math.cos(heading) * leftM);
      buildings.push({ address: `${name} ${houseNumber}`, pin, streetPoint });
    }
  }
  return buildings;
}

export const BUILDINGS: readonly Building[] = STREETS.flatMap(generateBuildings);

export function findNearestBuilding<T extends Building>(origin: Point, buildings: readonly T[]): T {
  return buildings.reduce((nearest, building) =>
    metresBetween(origin, building.pin) < metresBetween(origin, nearest.pin) ? building : nearest,
  );
}

export function pickNearbyBuilding(
  random: RandomGenerator,
  origin: Point,
  minDistanceM: number,
  maxDistanceM: number,
): Building {
  return random.pickItem(
    BUILDINGS.filter(({ pin }) => {
      const distanceM = metresBetween(origin, pin);
      return distanceM >= minDistanceM && distanceM <= maxDistanceM;
    }),
  );
}

const ADJACENT_CORNERS = new Map<Point, Point[]>();
for (const [from, to] of STREETS.flatMap(({ polyline }) => listSegments(polyline))) {
  ADJACENT_CORNERS.set(from, [...(ADJACENT_CORNERS.get(from) ?? []), to]);
  ADJACENT_CORNERS.set(to, [...(ADJACENT_CORNERS.get(to) ?? []), from]);
}

/** Returns the shortest polyline along the streets, including `start` and `end`. */
export function findShortestPath(start: StreetPoint, end: StreetPoint): Point[] {
  if (start.segment === end.segment) return [start, end];

  type Path = { lastPoint: Point; points: Point[]; lengthM: number };
  const shortestPaths = new Map<Point, Path>();
  const queue: Path[] = [{ lastPoint: start, points: [start], lengthM: 0 }];
  for (const { lastPoint, points, lengthM } of queue) {
    const adjacentCorners = ADJACENT_CORNERS.get(lastPoint) ?? start.segment;
    for (const nextPoint of end.segment.includes(lastPoint) ? [end] : adjacentCorners) {
      const path = {
        lastPoint: nextPoint,
        points: [...points, nextPoint],
        lengthM: lengthM + metresBetween(lastPoint, nextPoint),
      };
      if (path.lengthM >= (shortestPaths.get(nextPoint)?.lengthM ?? Infinity)) continue;
      shortestPaths.set(nextPoint, path);
      queue.push(path);
    }
  }
  return shortestPaths.get(end)?.points ?? [start, end];
}
