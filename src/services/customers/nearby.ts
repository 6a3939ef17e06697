import type { Customer } from '../../domain/customers';
import { EARTH_RADIUS_M, metresBetween, radians, type Point } from '../../domain/geo';
import { IN_LIST, type Reader } from '../store/database';
import { findRecords } from '../store/records';

/** The fields of a customer that a map marker needs. */
export type NearbyCustomer = Point & Pick<Customer, 'id' | 'name' | 'gradeId'>;

/** Returns the unarchived customers within `radiusM` of `center`, nearest first. */
export async function findNearbyCustomers(
  sql: Reader,
  center: Point,
  radiusM: number,
): Promise<NearbyCustomer[]> {
  const latOffset = radiusM / (EARTH_RADIUS_M * radians(1));
  const polewardLat = Math.min(90, Math.abs(center.lat) + latOffset);
  const lngOffset = latOffset / Math.cos(radians(polewardLat));
  // The bounding box is tested on the index. Its longitude difference wraps at the antimeridian.
  const candidates = await sql.all<NearbyCustomer>(
    `SELECT key AS id, data ->> 'name' AS name, grade_id AS gradeId, lat, lng FROM customers
     WHERE archived = 0 AND abs(lat - ?) <= ? AND 180 - abs(abs(lng - ?) - 180) <= ?
     ORDER BY sort_name`,
    [center.lat, latOffset, center.lng, lngOffset],
  );
  return candidates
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
