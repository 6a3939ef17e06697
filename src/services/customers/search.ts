import type { Customer } from '../../domain/customers';
import { phoneSpellings } from '../../domain/duplicates';
import { radians, type Point } from '../../domain/geo';
import { cleanPhone } from '../../domain/text';
import type { SqlValue } from '../platform';
import type { Reader } from '../store/database';
import { readNote } from '../store/notes';
import { findRecords, matchingWords } from '../store/records';

export interface CustomerFilter {
  search: string;
  categoryId: string | null;
  gradeId: string | null;
  ownerId: string | null;
  /** The archive instead of the customers in use. */
  archived: boolean;
}

export const NO_FILTER: CustomerFilter = {
  search: '',
  categoryId: null,
  gradeId: null,
  ownerId: null,
  archived: false,
};

export type CustomerOrder = { by: 'name' | 'lastVisit' } | { by: 'distance'; from: Point };

export interface CustomerPage {
  customers: Customer[];
  /** How many match in all. */
  count: number;
}

interface Clause {
  text: string;
  params: SqlValue[];
}

const PHONE_PATTERN = /^[\d +().-]+$/;

function buildSearchClause(searchText: string): Clause {
  const words = matchingWords(searchText);
  const numbers = PHONE_PATTERN.test(cleanPhone(searchText)) ? phoneSpellings(searchText) : [];
  const conditions = [words.condition, ...numbers.map(() => 'instr(phone_digits, ?) > 0')];
  return { text: `(${conditions.join(' OR ')})`, params: [...words.params, ...numbers] };
}

function buildWhereClause(filter: CustomerFilter): Clause {
  const columnValues = Object.entries({
    archived: Number(filter.archived),
    category_id: filter.categoryId,
    grade_id: filter.gradeId,
    owner_id: filter.ownerId,
  }).filter(([, value]) => value !== null);
  const conditions = columnValues.map(([column]) => `${column} = ?`);
  const searchClause = buildSearchClause(filter.search);
  return {
    text: [...conditions, searchClause.text].join(' AND '),
    params: [...columnValues.map(([, value]) => value), ...searchClause.params],
  };
}

function buildOrderClause(order: CustomerOrder): Clause {
  if (order.by !== 'distance')
    return {
      text: order.by === 'name' ? 'sort_name' : 'last_visit_at DESC, sort_name',
      params: [],
    };

  // SQLite may lack trigonometric functions, so this sorts by the equirectangular approximation.
  const { lat, lng } = order.from;
  const east = '(180 - abs(abs(lng - ?) - 180))';
  return {
    text: `(lat - ?) * (lat - ?) + ${east} * ${east} * ? NULLS LAST, sort_name`,
    params: [lat, lat, lng, lng, Math.cos(radians(lat)) ** 2],
  };
}

/** Returns the first `limit` matches. The subquery sorts row ids, so `data` is read for those rows only. */
export async function searchCustomers(
  sql: Reader,
  filter: CustomerFilter,
  order: CustomerOrder,
  limit: number,
): Promise<CustomerPage> {
  const [where, orderBy] = [buildWhereClause(filter), buildOrderClause(order)];
  const matching = `FROM customers WHERE ${where.text}`;
  const customers = await findRecords(
    sql,
    'customers',
    `WHERE rowid IN (SELECT rowid ${matching} ORDER BY ${orderBy.text} LIMIT ?) ORDER BY ${orderBy.text}`,
    [...where.params, ...orderBy.params, limit, ...orderBy.params],
  );
  if (customers.length < limit) return { customers, count: customers.length };
  const [all] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count ${matching}`,
    where.params,
  );
  return { customers, count: all?.count ?? 0 };
}

/** What an empty list needs to know to say why it is empty. */
export async function readCustomerStock(
  sql: Reader,
): Promise<{ filled: boolean; anyInUse: boolean; anyArchived: boolean }> {
  const any = async (archived: number): Promise<boolean> =>
    (await sql.all('SELECT 1 FROM customers WHERE archived = ? LIMIT 1', [archived])).length > 0;
  return {
    filled: Boolean(await readNote(sql, 'filled')),
    anyInUse: await any(0),
    anyArchived: await any(1),
  };
}
