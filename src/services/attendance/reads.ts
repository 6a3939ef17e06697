import type { Attendance } from '../../domain/attendance';
import { monthSpan, type Month } from '../../domain/days';
import { METRES_PER_DEGREE, metresBetween, radians, type Point } from '../../domain/geo';
import type { Reader } from '../store/database';
import { findRecords } from '../store/records';
import { periodKey } from '../store/tables';

/** Returns the locally stored records of `month`, without applying the 23:59 auto-close. */
export function readMonthAttendance(
  sql: Reader,
  userId: string,
  month: Month,
): Promise<Attendance[]> {
  const { from, to } = monthSpan(month);
  return findRecords(sql, 'attendance', 'WHERE key BETWEEN ? AND ?', [
    periodKey(userId, from),
    periodKey(userId, to),
  ]);
}

const NEARBY_RADIUS_M = 150;

/** Returns the name of the nearest customer within `NEARBY_RADIUS_M` of `position`, or null. */
export async function readNearbyCustomerName(
  sql: Reader,
  position: Point | null,
): Promise<string | null> {
  if (!position) return null;
  const { lat, lng } = position;
  const radiusDegrees = NEARBY_RADIUS_M / METRES_PER_DEGREE;
  const [nearest] = await sql.all<Point & { name: string }>(
    `SELECT data ->> 'name' AS name, lat, lng FROM customers WHERE lat BETWEEN ? AND ? AND NOT archived
     ORDER BY (lat - ?) * (lat - ?) + (lng - ?) * (lng - ?) * ? LIMIT 1`,
    [lat - radiusDegrees, lat + radiusDegrees, lat, lat, lng, lng, Math.cos(radians(lat)) ** 2],
  );
  return nearest && metresBetween(position, nearest) <= NEARBY_RADIUS_M ? nearest.name : null;
}
