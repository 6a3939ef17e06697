import type { Customer } from './customers';
import { pinOf, type Point } from './geo';
import type { PlanItem } from './plans';
import { getRouteLengthM, shortestOrder, sortByNearestNeighbour } from './routeOrder';

/** A smaller difference is within the error of a GPS fix. */
const MIN_SAVING_M = 10;

interface RouteStop extends Pick<PlanItem, 'status'> {
  customer: Pick<Customer, 'lat' | 'lng'>;
}

type Waypoint<Stop> = Point & { stop: Stop };

interface RouteStart {
  type: 'position' | 'lastVisit' | 'firstStop';
  point: Point;
}

interface RouteEstimate {
  /** `remaining` if only the open stops are measured and other stops are already visited. */
  scope: 'remaining' | 'total';
  startType: RouteStart['type'];
  lengthM: number;
}

interface OptimizedOrders<Stop> {
  nearestNeighbour: Stop[];
  /** Null unless it is at least `MIN_SAVING_M` shorter than `nearestNeighbour`. */
  shorter: { stops: Stop[]; savingM: number } | null;
}

/** Returns the pins of the `stops` that have one, and whose status is in `statuses`. */
export function getWaypoints<Stop extends RouteStop>(
  stops: readonly Stop[],
  statuses: readonly PlanItem['status'][],
): Waypoint<Stop>[] {
  return stops.flatMap((stop) => {
    const pin = pinOf(stop.customer);
    return pin && statuses.includes(stop.status) ? { ...pin, stop } : [];
  });
}

function getRouteStart(
  stops: readonly RouteStop[],
  position: Point | null,
  firstOpenPin: Point,
): RouteStart {
  if (position) return { type: 'position', point: position };
  const lastVisitedPin = getWaypoints(stops, ['visited']).at(-1);
  return lastVisitedPin
    ? { type: 'lastVisit', point: lastVisitedPin }
    : { type: 'firstStop', point: firstOpenPin };
}

/** Measures all stops that are not skipped, from the first. Returns null if none has a pin. */
export function estimateFullRoute(stops: readonly RouteStop[]): RouteEstimate | null {
  const [firstPin, ...otherPins] = getWaypoints(stops, ['visited', 'planned']);
  if (!firstPin) return null;
  const lengthM = getRouteLengthM(firstPin, otherPins);
  return { scope: 'total', startType: 'firstStop', lengthM };
}

/** Measures the open stops from `position`, or the full route if no open stop has a pin. */
export function estimateRemainingRoute(
  stops: readonly RouteStop[],
  position: Point | null,
): RouteEstimate | null {
  const waypoints = getWaypoints(stops, ['planned']);
  if (!waypoints[0]) return estimateFullRoute(stops);
  const start = getRouteStart(stops, position, waypoints[0]);
  return {
    scope: stops.some(({ status }) => status === 'visited') ? 'remaining' : 'total',
    startType: start.type,
    lengthM: getRouteLengthM(start.point, waypoints),
  };
}

/** Reorders the open stops that have a pin. Every other stop keeps its index. */
export function optimizeStops<Stop extends RouteStop>(
  stops: readonly Stop[],
  position: Point | null,
): OptimizedOrders<Stop> {
  const waypoints = getWaypoints(stops, ['planned']);
  if (!waypoints[0]) return { nearestNeighbour: [...stops], shorter: null };

  function applyOrder(route: readonly Waypoint<Stop>[]): Stop[] {
    const replacements = new Map(waypoints.map(({ stop }, index) => [stop, route[index]?.stop]));
    return stops.map((stop) => replacements.get(stop) ?? stop);
  }

  const { point: start } = getRouteStart(stops, position, waypoints[0]);
  const nearestRoute = sortByNearestNeighbour(start, waypoints);
  const shortestRoute = shortestOrder(start, waypoints);
  const savingM = getRouteLengthM(start, nearestRoute) - getRouteLengthM(start, shortestRoute);
  return {
    nearestNeighbour: applyOrder(nearestRoute),
    shorter: savingM >= MIN_SAVING_M ? { stops: applyOrder(shortestRoute), savingM } : null,
  };
}
