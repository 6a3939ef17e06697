import type { Product } from '../../domain/catalogue';
import type { Customer } from '../../domain/customers';
import type { Instant } from '../../domain/days';
import type { Catalogue } from '../../domain/productGroups';
import { buildShopHistory, type ShopHistory } from '../../domain/shopHistory';
import type { VisitDraft } from '../../domain/visitDraft';
import type { Visit } from '../../domain/visits';
import type { Reader } from '../store/database';
import { findRecords, getRecord, recordsById } from '../store/records';
import { readVisitBlocker, readOpenVisit, type VisitBlocker } from './openVisit';

/** Reads the state that decides whether a visit to `customerId` is started, resumed or blocked. */
export async function readCheckInContext(
  sql: Reader,
  userId: string,
  customerId: string,
  now: Instant,
): Promise<{ customer: Customer | null; blocker: VisitBlocker | null; draft: VisitDraft | null }> {
  const blocker = await readVisitBlocker(sql, userId, customerId, now);
  return {
    customer: await getRecord(sql, 'customers', customerId),
    blocker,
    draft: blocker ? null : await readOpenVisit(sql),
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

/** Excludes `visitId`, which has the status `submitted` while it is being corrected. */
export async function readShopHistory(
  sql: Reader,
  customerId: string,
  visitId: string,
): Promise<ShopHistory> {
  return buildShopHistory(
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

interface VisitNames {
  repName?: string;
  products: ReadonlyMap<string, Product>;
}

/** Resolves `userId` to a member name and `productIds` to products. */
export async function readVisitNames(
  sql: Reader,
  userId: string,
  productIds: string[],
): Promise<VisitNames> {
  return {
    repName: (await getRecord(sql, 'members', userId))?.name,
    products: await recordsById(sql, 'products', productIds),
  };
}
