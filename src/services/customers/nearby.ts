import type { Customer } from '../../domain/customers';
import { METRES_PER_DEGREE, metresBetween, radians, type Point } from '../../domain/geo';
import { IN_LIST, type Reader } from '../store/database';
import { findRecords } from '../store/records';

/** The fields of a customer that a map marker needs. */
type NearbyCustomer = Point & Pick<Customer, 'id' | 'name' | 'gradeId'>;

type NearbyRow = [id: string, name: string, gradeId: string | null, lat: number, lng: number];

/** Returns the unarchived customers within `radiusM` of `center`, nearest first. */
export async function findNearbyCustomers(
  sql: Reader,
  center: Point,
  radiusM: number,
): Promise<NearbyCustomer[]> {
  const latOffset = radiusM / METRES_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + latOffset);
  const lngOffset = latOffset / Math.cos(radians(polewardLat));
  // The bounding box is tested on the index. Its longitude difference wraps at the antimeridian.
  // One JSON value crosses from SQLite much faster than thousands of rows.
  const [result] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json_array(key, data ->> 'name', grade_id, lat, lng) ORDER BY sort_name)
     AS json FROM customers
     WHERE archived = 0 AND abs(lat - ?) <= ? AND 180 - abs(abs(lng - ?) - 180) <= ?`,
    [center.lat, latOffset, center.lng, lngOffset],
  );
  const rows: NearbyRow[] = JSON.parse(result?.json ?? '[]');
  return rows
    .map(([id, name, gradeId, lat, lng]) => ({ id, name, gradeId, lat, lng }))
    .map((customer) => ({ customer, distanceM: metresBetween(center, customer) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ customer }) => customer);
}

/** Returns the customers that still exist, in the order of `customerIds`. */
export async function readCustomersByIds(sql: Reader, customerIds: string[]): Promise<Customer[]> {
  const customers = await findRecords(sql, 'customers', `WHERE key IN ${IN_LIST}`, [
    JSON.stringify(customerIds),
  ]);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return customerIds.flatMap((id) => customersById.get(id) ?? []);
}

/** Returns the pin of any customer, as a point in the team's area, or null if none has a pin. */
export async function readAnyCustomerPin(sql: Reader): Promise<Point | null> {
  const [pin] = await sql.all<Point>(
    'SELECT lat, lng FROM customers WHERE lat IS NOT NULL LIMIT 1',
  );
  return pin ?? null;
}
