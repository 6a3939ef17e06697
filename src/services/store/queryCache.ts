import type { LocalDatabase, Reader } from './database';

/** A read of the local database. Its result must depend only on the tables and on `args`. */
export type Query<Args extends unknown[], T> = (sql: Reader, ...args: Args) => Promise<T>;

interface QueryResult<T> {
  /** Shared between callers, which must not mutate it. */
  value: T;
  argsKey: string;
  tables: ReadonlySet<string>;
}

/** Keeps the latest result of each query function until a write to a table that it read. */
export class QueryCache {
  private readonly resultsByQuery = new Map<unknown, QueryResult<unknown>>();

  constructor(private readonly db: LocalDatabase) {
    db.onWrite((writtenTables) => {
      for (const [query, { tables }] of this.resultsByQuery) {
        if ([...writtenTables].some((table) => tables.has(table)))
          this.resultsByQuery.delete(query);
      }
    });
  }

  /** Returns the result that `read` would return, if it is known without waiting. */
  peek<Args extends unknown[], T>(query: Query<Args, T>, args: Args): QueryResult<T> | undefined {
    return this.db.hasPendingWrites() ? undefined : this.findResult(query, args);
  }

  /**
   * Runs `query` unless its result is cached, and adds the tables that it depends on to `tables`.
   * `getArgs` is called when the read starts, so a queued read uses the latest arguments.
   */
  read<Args extends unknown[], T>(
    query: Query<Args, T>,
    getArgs: () => Args,
    tables = new Set<string>(),
  ): Promise<QueryResult<T>> {
    return this.db.read(async (sql) => {
      const args = getArgs();
      const cachedResult = this.findResult(query, args);
      if (cachedResult) {
        cachedResult.tables.forEach((table) => tables.add(table));
        return cachedResult;
      }
      const value = await query(sql, ...args);
      const result = { value, argsKey: JSON.stringify(args), tables: new Set(tables) };
      this.resultsByQuery.set(query, result);
      return result;
    }, tables);
  }

  private findResult<Args extends unknown[], T>(
    query: Query<Args, T>,
    args: Args,
  ): QueryResult<T> | undefined {
    const result = this.resultsByQuery.get(query) as QueryResult<T> | undefined;
    return result?.argsKey === JSON.stringify(args) ? result : undefined;
  }
}
