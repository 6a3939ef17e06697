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

const LOOKS_LIKE_PHONE = /^[\d +().-]+$/;

function searching(typed: string): Clause {
  const words = matchingWords(typed);
  const numbers = LOOKS_LIKE_PHONE.test(cleanPhone(typed)) ? phoneSpellings(typed) : [];
  const ways = [words.condition, ...numbers.map(() => 'instr(phone_digits, ?) > 0')];
  return { text: `(${ways.join(' OR ')})`, params: [...words.params, ...numbers] };
}

function filtering({ search, categoryId, gradeId, ownerId, archived }: CustomerFilter): Clause {
  const wanted = Object.entries({
    archived: Number(archived),
    category_id: categoryId,
    grade_id: gradeId,
    owner_id: ownerId,
  }).filter(([, value]) => value !== null);
  const typed = searching(search);
  return {
    text: [...wanted.map(([column]) => `${column} = ?`), typed.text].join(' AND '),
    params: [...wanted.map(([, value]) => value), ...typed.params],
  };
}

function ordering(order: CustomerOrder): Clause {
  if (order.by !== 'distance')
    return {
      text: order.by === 'name' ? 'sort_name' : 'last_visit_at DESC, sort_name',
      params: [],
    };

  // SQLite may be built without trigonometry, and over a rep's territory a flat map ranks as a globe does.
  const { lat, lng } = order.from;
  const east = '(180 - abs(abs(lng - ?) - 180))';
  return {
    text: `(lat - ?) * (lat - ?) + ${east} * ${east} * ? NULLS LAST, sort_name`,
    params: [lat, lat, lng, lng, Math.cos(radians(lat)) ** 2],
  };
}

/** The first `limit` customers that match. They are picked from the index, and only their rows are read. */
export async function searchCustomers(
  sql: Reader,
  filter: CustomerFilter,
  order: CustomerOrder,
  limit: number,
): Promise<CustomerPage> {
  const [where, by] = [filtering(filter), ordering(order)];
  const matching = `FROM customers WHERE ${where.text}`;
  const customers = await findRecords(
    sql,
    'customers',
    `WHERE rowid IN (SELECT rowid ${matching} ORDER BY ${by.text} LIMIT ?) ORDER BY ${by.text}`,
    [...where.params, ...by.params, limit, ...by.params],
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
