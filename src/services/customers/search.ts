import type { Customer } from '../../domain/customers';
import { getDueCutoff, type ZonedDay } from '../../domain/dueVisits';
import { phoneSpellings } from '../../domain/duplicates';
import { radians, type Point } from '../../domain/geo';
import { cleanPhone } from '../../domain/text';
import type { SqlValue } from '../platform';
import { IN_LIST, type Reader } from '../store/database';
import { hasCompletedFirstPull } from '../store/notes';
import { findRecords, matchingWords } from '../store/records';

export interface CustomerFilter {
  search: string;
  categoryId: string | null;
  gradeId: string | null;
  ownerId: string | null;
  /** Keeps only the customers of these members, in addition to `ownerId`. */
  ownerIds?: readonly string[];
  /** The archive instead of the customers in use. */
  archived: boolean;
  /** Keeps only the customers that are due on this day. */
  dueOn: ZonedDay | null;
}

export const NO_FILTER: CustomerFilter = {
  search: '',
  categoryId: null,
  gradeId: null,
  ownerId: null,
  archived: false,
  dueOn: null,
};

type SortKey = { by: 'name' | 'lastVisit' } | { by: 'distance'; from: Point };

/** With `dueFirstOn`, the customers that are due on that day precede the others. */
export type CustomerOrder = SortKey & { dueFirstOn?: ZonedDay };

interface CustomerCounts {
  matchCount: number;
  dueCount: number;
}

interface Clause {
  text: string;
  params: SqlValue[];
}

function joinClauses(clauses: readonly Clause[], separator: string): Clause {
  return {
    text: clauses.map(({ text }) => text).join(separator),
    params: clauses.flatMap(({ params }) => params),
  };
}

const PHONE_PATTERN = /^[\d +().-]+$/;

function buildSearchClause(searchText: string): Clause {
  const words = matchingWords(searchText);
  const numbers = PHONE_PATTERN.test(cleanPhone(searchText)) ? phoneSpellings(searchText) : [];
  const conditions = [words.condition, ...numbers.map(() => 'instr(phone_digits, ?) > 0')];
  return { text: `(${conditions.join(' OR ')})`, params: [...words.params, ...numbers] };
}

/** The SQL form of `isCustomerDue`, which evaluates to 1 or 0 from indexed columns. */
async function buildDueClause(sql: Reader, zonedDay: ZonedDay): Promise<Clause> {
  const grades = await findRecords(sql, 'grades');
  const cutoffs = grades.flatMap(({ id, visitIntervalDays }) =>
    visitIntervalDays ? [[id, getDueCutoff(visitIntervalDays, zonedDay)]] : [],
  );
  const conditions = cutoffs.map(() => "(grade_id IS ? AND coalesce(last_visit_at, '') < ?)");
  return {
    text: `CASE WHEN archived THEN 0 ELSE ${conditions.join(' OR ') || '0'} END`,
    params: cutoffs.flat(),
  };
}

async function buildWhereClause(sql: Reader, filter: CustomerFilter): Promise<Clause> {
  const columnValues = Object.entries({
    archived: Number(filter.archived),
    category_id: filter.categoryId,
    grade_id: filter.gradeId,
    owner_id: filter.ownerId,
  }).filter(([, value]) => value !== null);
  const clauses = [
    ...columnValues.map(([column, value]) => ({ text: `${column} = ?`, params: [value] })),
    buildSearchClause(filter.search),
  ];
  if (filter.ownerIds)
    clauses.push({ text: `owner_id IN ${IN_LIST}`, params: [JSON.stringify(filter.ownerIds)] });
  if (filter.dueOn) clauses.push(await buildDueClause(sql, filter.dueOn));
  return joinClauses(clauses, ' AND ');
}

function buildSortKeyClause(order: SortKey): Clause {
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

async function buildOrderClause(sql: Reader, order: CustomerOrder): Promise<Clause> {
  const sortKeyClause = buildSortKeyClause(order);
  if (!order.dueFirstOn) return sortKeyClause;
  const { text, params } = await buildDueClause(sql, order.dueFirstOn);
  return joinClauses([{ text: `${text} DESC`, params }, sortKeyClause], ', ');
}

/** Counts the matches, and those of them that are due on `dueDay`, in one scan. */
export async function countCustomers(
  sql: Reader,
  filter: CustomerFilter,
  dueDay: ZonedDay,
): Promise<CustomerCounts> {
  const where = await buildWhereClause(sql, filter);
  const due = await buildDueClause(sql, dueDay);
  const [counts] = await sql.all<CustomerCounts>(
    `SELECT count(*) AS matchCount, count(*) FILTER (WHERE ${due.text}) AS dueCount
     FROM customers WHERE ${where.text}`,
    [...due.params, ...where.params],
  );
  return counts ?? { matchCount: 0, dueCount: 0 };
}

/** Returns the first `limit` matches. The subquery sorts row ids, so `data` is read for those rows only. */
export async function searchCustomers(
  sql: Reader,
  filter: CustomerFilter,
  order: CustomerOrder,
  limit: number,
): Promise<Customer[]> {
  const where = await buildWhereClause(sql, filter);
  const orderBy = await buildOrderClause(sql, order);
  const matching = `FROM customers WHERE ${where.text}`;
  return findRecords(
    sql,
    'customers',
    `WHERE rowid IN (SELECT rowid ${matching} ORDER BY ${orderBy.text} LIMIT ?) ORDER BY ${orderBy.text}`,
    [...where.params, ...orderBy.params, limit, ...orderBy.params],
  );
}

/** Returns the ids of the first `limit` matches. */
export async function searchCustomerIds(
  sql: Reader,
  filter: CustomerFilter,
  order: CustomerOrder,
  limit: number,
): Promise<string[]> {
  const where = await buildWhereClause(sql, filter);
  const orderBy = await buildOrderClause(sql, order);
  const rows = await sql.all<{ key: string }>(
    `SELECT key FROM customers WHERE ${where.text} ORDER BY ${orderBy.text} LIMIT ?`,
    [...where.params, ...orderBy.params, limit],
  );
  return rows.map(({ key }) => key);
}

/** What an empty list needs to know to say why it is empty. */
export async function readCustomerPresence(
  sql: Reader,
): Promise<{ filled: boolean; anyInUse: boolean; anyArchived: boolean }> {
  const any = async (archived: number): Promise<boolean> =>
    (await sql.all('SELECT 1 FROM customers WHERE archived = ? LIMIT 1', [archived])).length > 0;
  return {
    filled: await hasCompletedFirstPull(sql),
    anyInUse: await any(0),
    anyArchived: await any(1),
  };
}
