import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../../services/platform';

type WithDatabase = <T>(work: (database: SQLiteDatabase) => Promise<T>) => Promise<T>;

/** Uses only the async calls: the sync ones hold up a phone's screen, and fail in a browser. */
export function sqlConnection(withDatabase: WithDatabase): SqlConnection {
  return {
    exec: (sql) => withDatabase((database) => database.execAsync(sql)),
    async run(sql, params = []) {
      await withDatabase((database) => database.runAsync(sql, params));
    },
    all: (sql, params = []) => withDatabase((database) => database.getAllAsync(sql, params)),
  };
}
