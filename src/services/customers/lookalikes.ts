import type { Customer } from '../../domain/customers';
import {
  likenessOf,
  SAME_PLACE_M,
  SHORTEST_NUMBER,
  type Likeness,
  type Particulars,
} from '../../domain/duplicates';
import { METRES_PER_DEGREE } from '../../domain/geo';
import { foldText, phoneDigits, uniqueKey } from '../../domain/text';
import type { SqlValue } from '../platform';
import type { Reader } from '../store/database';
import { findRecords } from '../store/records';

export type Lookalike = Likeness & { customer: Customer };

const MOST_LOOKALIKES = 5;
const SAME_PLACE_DEGREES = (SAME_PLACE_M + 1) / METRES_PER_DEGREE;

/** The inner query runs on the index alone, which is far smaller than the rows. */
function others(
  sql: Reader,
  id: string,
  condition: string,
  params: SqlValue[],
): Promise<Customer[]> {
  return findRecords(
    sql,
    'customers',
    `WHERE key <> ? AND rowid IN (SELECT rowid FROM customers WHERE ${condition}) ORDER BY sort_name`,
    [id, ...params],
  );
}

/** The customers, archived ones too, that this one resembles and did not resemble `before` its edit. */
export async function findLookalikes(
  sql: Reader,
  shop: Particulars & { id: string },
  before: Particulars | null,
): Promise<Lookalike[]> {
  const candidates = await others(
    sql,
    shop.id,
    `substr(phone_digits, -${SHORTEST_NUMBER}) = ? OR abs(lat - ?) <= ?`,
    [phoneDigits(shop.phone).slice(-SHORTEST_NUMBER) || null, shop.lat, SAME_PLACE_DEGREES],
  );
  return candidates
    .flatMap((customer) => {
      const likeness = likenessOf(shop, customer);
      return likeness && !(before && likenessOf(before, customer)) ? { ...likeness, customer } : [];
    })
    .slice(0, MOST_LOOKALIKES);
}

/** Another customer that already has this code, in any letter case. */
export async function findCodeHolder(
  sql: Reader,
  id: string,
  code: string,
): Promise<Customer | null> {
  if (code === '') return null;
  const candidates = await others(sql, id, 'instr(search, ?) > 0', [` ${foldText(code)}`]);
  return candidates.find((other) => uniqueKey(other.code) === uniqueKey(code)) ?? null;
}
