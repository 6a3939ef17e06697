import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { SECOND } from '../../../src/domain/clock';
import { preparedName } from './prepared';
import type { Database, Tables } from './tables';

/** The database is out of reach or asks for another try: no fault of the request. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error & { code?: string }) {
    super(`PostgreSQL is not available: ${cause.message || cause.code}`, { cause });
  }
}

/** Lost connections, deadlocks, exhausted resources, shutdowns, a read-only standby and idle time-outs. */
const PASSING_STATES = /^(08|40|53|57|25006|25P03)/;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

function forKysely(client: pg.PoolClient): PostgresPoolClient {
  // A client whose connection was cut may not know it yet, and must not be handed out again.
  let broken = false;
  const query = (text: string, values: unknown[]): Promise<unknown> =>
    client.query({ name: preparedName(text), text, values }).catch((error: Error) => {
      if (error instanceof pg.DatabaseError && !PASSING_STATES.test(error.code ?? '')) throw error;
      broken = true;
      throw new DatabaseUnavailable(error);
    });
  return { query: query as PostgresPoolClient['query'], release: () => client.release(broken) };
}

export function connectDatabase(url: string): Database {
  pg.defaults.user ||= userInfo().username;
  const pool = new pg.Pool({
    connectionString: url,
    types,
    application_name: 'roundbook',
    keepAlive: true,
    // With the system default, a query to a host that has lost power waits for two hours.
    keepAliveInitialDelayMillis: 10 * SECOND,
    connectionTimeoutMillis: 20 * SECOND,
    // A process that hangs must not keep its team's lock.
    idle_in_transaction_session_timeout: 30 * SECOND,
    // PostgreSQL overestimates the cost of correlated subqueries, and would then spend a second
    // compiling a statement that runs in a fraction of that.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Without listeners a dropped connection ends the process. Its next query reports the loss.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: () =>
          pool.connect().then(forKysely, (error: Error) => {
            throw new DatabaseUnavailable(error);
          }),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
