import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../../services/platform';

type WithDatabase = <T>(work: (database: SQLiteDatabase) => Promise<T>) => Promise<T>;

/** Excludes bulk inserts, whose SQL differs with each row count. */
const MAX_REUSED_SQL_LENGTH = 2_000;
const MAX_IDLE_STATEMENTS = 300;

/** The prepared statements that are not running, by their SQL. Closing a database finalizes them. */
const idleStatementsByDatabase = new WeakMap<SQLiteDatabase, Map<string, SQLiteStatement>>();

/**
 * Reuses the prepared statement of `sql`, which saves two asynchronous calls and lets SQLite start
 * while the JavaScript thread is rendering.
 */
async function runWithStatement<T>(
  database: SQLiteDatabase,
  sql: string,
  execute: (statement: SQLiteStatement) => Promise<T>,
): Promise<T> {
  const idleStatements = idleStatementsByDatabase.get(database) ?? new Map();
  idleStatementsByDatabase.set(database, idleStatements);
  const idleStatement = idleStatements.get(sql);
  idleStatements.delete(sql);
  const statement = idleStatement ?? (await database.prepareAsync(sql));

  let isReusable = false;
  try {
    const result = await execute(statement);
    isReusable = sql.length <= MAX_REUSED_SQL_LENGTH && idleStatements.size < MAX_IDLE_STATEMENTS;
    return result;
  } finally {
    if (isReusable && !idleStatements.has(sql)) idleStatements.set(sql, statement);
    // Finalizing fails only by repeating the statement's error, in a browser with a vaguer message.
    else await statement.finalizeAsync().catch(() => undefined);
  }
}

/** Uses only the async calls: the sync ones block a phone's screen, and fail in a browser. */
export function sqlConnection(withDatabase: WithDatabase): SqlConnection {
  const runSql = <T>(
    sql: string,
    execute: (statement: SQLiteStatement) => Promise<T>,
  ): Promise<T> => withDatabase((database) => runWithStatement(database, sql, execute));
  return {
    exec: (sql) => withDatabase((database) => database.execAsync(sql)),
    async run(sql, params = []) {
      await runSql(sql, (statement) => statement.executeAsync(params));
    },
    all: <Row>(sql: string, params: SqlValue[] = []) =>
      runSql(sql, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
  };
}
