// Reads the locations for the simulated position from the signed-in user's local database.
import type { Customer } from '../../src/domain/customers';
import { dayOf } from '../../src/domain/days';
import { pinOf, type Point } from '../../src/domain/geo';
import type { PlanItem } from '../../src/domain/plans';
import { readIdentity } from '../../src/services/identity';
import type { Device } from '../../src/services/platform';
import { loadSession } from '../../src/services/session';
import { openBook } from '../../src/services/openBook';
import type { Reader } from '../../src/services/store/database';
import {
  findRecords,
  getRecord,
  matchingWords,
  recordsById,
} from '../../src/services/store/records';
import { DEPOT } from '../sample/town';

export interface NamedLocation {
  /** Null for the depot. */
  shopId: string | null;
  name: string;
  address: string;
  pin: Point;
  /** Set for a stop of today's plan. */
  stopStatus?: PlanItem['status'];
}

const DEPOT_LOCATION: NamedLocation = { shopId: null, name: 'the depot', address: '', pin: DEPOT };
const MAX_SEARCH_RESULTS = 30;

/** Returns an empty array if `customer` is missing or has no pin. */
function toLocations(
  customer: Customer | null | undefined,
  stopStatus?: PlanItem['status'],
): NamedLocation[] {
  const pin = customer && pinOf(customer);
  if (!pin) return [];
  return [{ shopId: customer.id, name: customer.name, address: customer.address, pin, stopStatus }];
}

/** Runs `query` with the signed-in user's stops for today. Returns no locations when signed out. */
async function queryLocations(
  device: Device,
  query: (sql: Reader, todayStops: NamedLocation[]) => Promise<NamedLocation[]>,
): Promise<NamedLocation[]> {
  const session = await loadSession(device.secureStorage);
  const localStore = session && (await openBook(device, session));
  if (!localStore) return [];

  return localStore.db.read(async (sql) => {
    const { zone } = await readIdentity(sql, localStore.userId);
    const plan = await findRecords(sql, 'plans', 'WHERE user_id = ? AND date = ? ORDER BY seq', [
      localStore.userId,
      dayOf(device.clock.now(), zone),
    ]);
    const shopIds = plan.map(({ customerId }) => customerId);
    const shops = await recordsById(sql, 'customers', shopIds);
    const todayStops = plan.flatMap(({ customerId, status }) =>
      toLocations(shops.get(customerId), status),
    );
    return query(sql, todayStops);
  });
}

/** Lists the shops that match `searchText`: today's stops in plan order, then the newest shops. */
export function searchLocations(device: Device, searchText: string): Promise<NamedLocation[]> {
  return queryLocations(device, async (sql, todayStops) => {
    const { condition, params } = matchingWords(searchText);
    const statusByShopId = new Map(todayStops.map((stop) => [stop.shopId, stop.stopStatus]));
    const shops = await findRecords(
      sql,
      'customers',
      `WHERE ${condition} ORDER BY nullif(instr(?, key), 0) NULLS LAST, created_at DESC LIMIT ?`,
      [...params, [...statusByShopId.keys()].join(), MAX_SEARCH_RESULTS],
    );
    return shops.flatMap((shop) => toLocations(shop, statusByShopId.get(shop.id)));
  });
}

/** Returns the shop `shopId`, falling back to the next planned stop and then to the depot. */
export async function resolveLocation(
  device: Device,
  shopId: string | null,
): Promise<NamedLocation> {
  const [location = DEPOT_LOCATION] = await queryLocations(device, async (sql, todayStops) => [
    ...toLocations(shopId === null ? null : await getRecord(sql, 'customers', shopId)),
    ...todayStops.filter(({ stopStatus }) => stopStatus === 'planned'),
  ]);
  return location;
}
