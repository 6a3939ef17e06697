import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { MAX_PREPARED_STATEMENTS, runPrepared } from '../database/prepared';
import type { Database } from '../database/tables';
import { sqlName, type TableName } from './layouts';
import { buildLookupQuery, type LookupShape } from './lookupQuery';

/** Asks for the rows of `table` that equal one of `matches` in all of `fields`. */
interface Lookup {
  table: TableName;
  fields: readonly string[];
  /** Keyed by their values, so that a match of several lookups is sent once. */
  matches: Map<string, Record<string, unknown>>;
  /** Of a batch's lookups with the same `table` and `fields`, the first receives the rows of all. */
  onRows(rows: object[]): void;
}

export type RowLoader = DataLoader<Lookup, void>;

const queryCache = new LRUCache<string, string, LookupShape[]>({
  max: MAX_PREPARED_STATEMENTS,
  memoMethod: (_key, _staleQuery, { context: shapes }) => buildLookupQuery(shapes),
});

/** Returns one lookup per table and fields, sorted, so that similar batches share a statement. */
function mergeLookups(lookups: readonly Lookup[]): Lookup[] {
  const mergedLookups = new Map<string, Lookup>();
  for (const lookup of lookups) {
    const key = `${lookup.table} ${lookup.fields}`;
    const merged = mergedLookups.get(key);
    if (merged) lookup.matches.forEach((match, values) => merged.matches.set(values, match));
    else mergedLookups.set(key, { ...lookup, matches: new Map(lookup.matches) });
  }
  return [...mergedLookups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, lookup]) => lookup);
}

function getShape({ table, fields, matches }: Lookup, hasTeamLock: boolean): LookupShape {
  const statuses = fields.includes('status')
    ? [...matches.values()].map(({ status }) => String(status))
    : [];
  return { table, fields, statuses: [...new Set(statuses)], hasTeamLock };
}

function serializeMatches({ fields, matches }: Lookup): string {
  const columns = fields.map((field) => ({ field, column: sqlName(field) }));
  const rows = [...matches.values()].map((match) => {
    const row: Record<string, unknown> = {};
    for (const { field, column } of columns) row[column] = match[field];
    return row;
  });
  return JSON.stringify(rows);
}

/** Returns a loader that runs the concurrent lookups in the tables of `teamId` as one statement. */
export function createRowLoader(db: Database, teamId: string, hasTeamLock: boolean): RowLoader {
  async function runBatch(batch: readonly Lookup[]): Promise<void[]> {
    const lookups = mergeLookups(batch);
    const shapes = lookups.map((lookup) => getShape(lookup, hasTeamLock));
    const query = queryCache.memo(JSON.stringify(shapes), { context: shapes });
    const parameters = [teamId, ...lookups.map(serializeMatches)];
    const [row] = await runPrepared<{ results: (object[] | null)[] }>(db, query, parameters);
    lookups.forEach((lookup, index) => lookup.onRows(row?.results[index] ?? []));
    return batch.map(() => undefined);
  }
  return new DataLoader(runBatch, { cache: false });
}
