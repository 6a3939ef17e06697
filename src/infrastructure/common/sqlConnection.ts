import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../../services/platform';

type WithDatabase = <T>(work: (database: SQLiteDatabase) => Promise<T>) => Promise<T>;

/** The prepared queries that are not running, by their SQL. Closing a database finalizes them. */
const idleStatementsByDatabase = new WeakMap<SQLiteDatabase, Map<string, SQLiteStatement[]>>();

function getIdleStatements(database: SQLiteDatabase, sql: string): SQLiteStatement[] {
  const statementsBySql = idleStatementsByDatabase.get(database) ?? new Map();
  const statements = statementsBySql.get(sql) ?? [];
  idleStatementsByDatabase.set(database, statementsBySql.set(sql, statements));
  return statements;
}

/** Reuses the prepared statement, so that the query runs while the JavaScript thread is rendering. */
async function queryRows<Row>(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<Row[]> {
  const idleStatements = getIdleStatements(database, sql);
  const statement = idleStatements.pop() ?? (await database.prepareAsync(sql));
  try {
    const cursor = await statement.executeAsync<Row>(params);
    return await cursor.getAllAsync();
  } finally {
    idleStatements.push(statement);
  }
}

/** Uses only the async calls: the sync ones block a phone's screen, and fail in a browser. */
export function sqlConnection(withDatabase: WithDatabase): SqlConnection {
  return {
    exec: (sql) => withDatabase((database) => database.execAsync(sql)),
    async run(sql, params = []) {
      await withDatabase((database) => database.runAsync(sql, params));
    },
    all: (sql, params = []) => withDatabase((database) => queryRows(database, sql, params)),
  };
}
