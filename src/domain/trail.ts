import { z } from 'zod';
import { getRecordedAttendance, withinHours, type Attendance } from './attendance';
import { MINUTE } from './clock';
import * as field from './fields';
import { isInaccurate, metresBetween } from './geo';
import { LIMITS } from './limits';
import type { Visit } from './visits';

export const pingSchema = z.object({
  lat: field.latitude,
  lng: field.longitude,
  at: field.instant,
  accuracyM: field.accuracy.nullable().default(null),
  mocked: z.boolean().default(false),
});
export type Ping = z.infer<typeof pingSchema>;

export const pingsInputSchema = z.object({ pings: z.array(pingSchema).max(LIMITS.pingsPerRecord) });

export const pingsKeptSchema = z.object({ kept: z.number() });

export const PING_EVERY_M = 100;
export const PING_AT_REST_MS = 5 * MINUTE;

/** A ping is taken every 100 m while moving, and every 5 minutes at rest. */
export function isPingDue(last: Ping | null, next: Ping): boolean {
  if (!last) return true;
  const waitedMs = Date.parse(next.at) - Date.parse(last.at);
  return waitedMs >= PING_AT_REST_MS || (waitedMs > 0 && metresBetween(last, next) >= PING_EVERY_M);
}

export type TrailPoint = Omit<Ping, 'mocked'> & { weak?: boolean };
export type CheckIn = Pick<
  Visit,
  'checkInAt' | 'checkInLat' | 'checkInLng' | 'checkInAccuracyM' | 'checkInWeak'
>;

/** Returns the positions of the member's own clock-in and clock-out, at their uncorrected times. */
function getClockPoints(attendance: Attendance): TrailPoint[] {
  const day = getRecordedAttendance(attendance);
  if (!day) return [];
  const points: TrailPoint[] = [
    { at: day.inAt, lat: day.inLat, lng: day.inLng, accuracyM: day.inAccuracyM, weak: day.inWeak },
  ];
  const { outAt: at, outLat: lat, outLng: lng } = day;
  if (at !== null && lat !== null && lng !== null)
    points.push({ at, lat, lng, accuracyM: day.outAccuracyM, weak: day.outWeak });
  return points;
}

/** Where the person was during the day's hours, in time order and without weak fixes. */
export function trailOf(
  day: Attendance,
  pings: readonly TrailPoint[],
  checkIns: readonly CheckIn[],
): TrailPoint[] {
  const points: TrailPoint[] = [
    ...getClockPoints(day),
    ...pings,
    ...checkIns.map((visit) => ({
      at: visit.checkInAt,
      lat: visit.checkInLat,
      lng: visit.checkInLng,
      accuracyM: visit.checkInAccuracyM,
      weak: visit.checkInWeak,
    })),
  ];
  const isWorkTime = withinHours(day);
  return points
    .filter(({ at, weak, accuracyM }) => isWorkTime(at) && !weak && !isInaccurate(accuracyM))
    .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}

// A phone at rest may rightly stay silent, so only a silence that ends somewhere else shows that
// the system stopped the tracking.
const SILENCE_MS = 20 * MINUTE;
const SILENT_MOVE_M = 5 * PING_EVERY_M;

type Travel = Pick<Attendance, 'distanceKm' | 'trackingStopped'>;

/**
 * The length of a trail. A move from the last counted point counts once it exceeds the two fixes'
 * own accuracy: a phone on a desk travels nothing, and a slow walk still adds up.
 */
export function travelAlong(trail: readonly TrailPoint[]): Travel {
  let metres = 0;
  let trackingStopped = false;
  let counted: TrailPoint | undefined;
  let previous: TrailPoint | undefined;
  for (const point of trail) {
    counted ??= point;
    const move = metresBetween(counted, point);
    if (move > (counted.accuracyM ?? 0) + (point.accuracyM ?? 0)) {
      metres += move;
      counted = point;
    }
    if (
      previous &&
      move > SILENT_MOVE_M &&
      Date.parse(point.at) - Date.parse(previous.at) > SILENCE_MS
    )
      trackingStopped = true;
    previous = point;
  }
  return { distanceKm: Math.round(metres / 10) / 100, trackingStopped };
}
