import type { Product } from '../../domain/catalogue';
import type { Customer } from '../../domain/customers';
import type { Instant } from '../../domain/days';
import type { Catalogue } from '../../domain/productGroups';
import { shopHistory, type ShopHistory } from '../../domain/shopHistory';
import type { VisitDraft } from '../../domain/visitDraft';
import type { Visit } from '../../domain/visits';
import type { Reader } from '../store/database';
import { findRecords, getRecord, recordsById } from '../store/records';
import { readHindrance, readOpenVisit, type Hindrance } from './openVisit';

/** How things stand as a rep comes to a shop's door. */
export async function readArrival(
  sql: Reader,
  userId: string,
  customerId: string,
  now: Instant,
): Promise<{ customer: Customer | null; hindrance: Hindrance | null; draft: VisitDraft | null }> {
  const hindrance = await readHindrance(sql, userId, customerId, now);
  return {
    customer: await getRecord(sql, 'customers', customerId),
    hindrance,
    draft: hindrance ? null : await readOpenVisit(sql),
  };
}

export async function readCatalogue(sql: Reader): Promise<Catalogue> {
  const rows = await sql.all<{ key: string; search: string; data: string }>(
    'SELECT key, search, data FROM products ORDER BY sort_name',
  );
  return new Map(
    rows.map(({ key, search, data }) => [key, { ...(JSON.parse(data) as Product), search }]),
  );
}

/** Leaves out the visit in hand, which is among the submitted ones while it is being corrected. */
export async function readShopHistory(
  sql: Reader,
  customerId: string,
  visitId: string,
): Promise<ShopHistory> {
  return shopHistory(
    await findRecords(
      sql,
      'visits',
      "WHERE customer_id = ? AND status = 'submitted' AND key <> ? ORDER BY check_in_at DESC",
      [customerId, visitId],
    ),
  );
}

export const readVisit = (sql: Reader, id: string): Promise<Visit | null> =>
  getRecord(sql, 'visits', id);

export interface VisitNames {
  rep?: string;
  products: ReadonlyMap<string, Product>;
}

/** What a visit names only by id: its rep, and its products with their units. */
export async function readVisitNames(
  sql: Reader,
  userId: string,
  productIds: string[],
): Promise<VisitNames> {
  return {
    rep: (await getRecord(sql, 'members', userId))?.name,
    products: await recordsById(sql, 'products', productIds),
  };
}
