// Reads records as the user should see them: the server's copy with unsent changes laid over it.
import type { Collection, Records } from '../../domain/feed';
import { foldText } from '../../domain/text';
import type { SqlValue } from '../platform';
import { IN_LIST, type Reader } from './database';

/** `clauses` is what follows the table's name: WHERE, ORDER BY, LIMIT. */
export async function findRecords<C extends Collection>(
  sql: Reader,
  collection: C,
  clauses = '',
  params: SqlValue[] = [],
): Promise<Records[C][]> {
  const rows = await sql.all<{ data: string }>(`SELECT data FROM ${collection} ${clauses}`, params);
  return rows.map(({ data }) => JSON.parse(data) as Records[C]);
}

/** `key` is the record's id, or its `periodKey` or `stopKey`. */
export async function getRecord<C extends Collection>(
  sql: Reader,
  collection: C,
  key: string,
): Promise<Records[C] | null> {
  const [record] = await findRecords(sql, collection, 'WHERE key = ?', [key]);
  return record ?? null;
}

export async function recordsById<C extends Collection>(
  sql: Reader,
  collection: C,
  ids: readonly string[],
): Promise<Map<string, Records[C]>> {
  const records = await findRecords(sql, collection, `WHERE key IN ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  return new Map(records.map((record) => [record.id, record]));
}

const MOST_SEARCH_WORDS = 12;

/** A condition that holds where the `search` column has every typed word, whatever its case or accents. */
export function matchingWords(typed: string): { condition: string; params: string[] } {
  const params = foldText(typed).split(' ').filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  return { condition: params.map(() => 'instr(search, ?) > 0').join(' AND ') || '1', params };
}
