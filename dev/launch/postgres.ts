import { userInfo } from 'node:os';
import pg from 'pg';
import { SECOND } from '../../src/domain/clock';
import { StartupError } from './startupError';

const DEFAULT_DATABASE_URL = 'postgres://localhost/roundbook_dev';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@localhost:5432/roundbook_dev';
const CONNECTION_TIMEOUT_MS = 5 * SECOND;
/** The SQLSTATE for a database that does not exist. */
const INVALID_CATALOG_NAME = '3D000';

async function executeStatement(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(url: URL, name: string): Promise<void> {
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = '/postgres';
  try {
    await executeStatement(
      maintenanceUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    throw new StartupError(
      `The database ${name} could not be created (${(error as Error).message}), so create it yourself or set DATABASE_URL.`,
    );
  }
}

function describeConnectionError(error: Error, { host, port, user }: pg.Client): string {
  // Without a password, pg throws its own SASL error before the server can reject the login.
  const isLoginRejected = error instanceof pg.DatabaseError || error.message.startsWith('SASL');
  return isLoginRejected
    ? `PostgreSQL at ${host}:${port} rejected the login of ${user} (${error.message}), so set DATABASE_URL, as in ${EXAMPLE_DATABASE_URL}.`
    : `PostgreSQL is unreachable at ${host}:${port}, so start it or set DATABASE_URL, as in ${EXAMPLE_DATABASE_URL}.`;
}

/** Checks the connection to `databaseUrl`, and creates the database if it does not exist. */
export async function ensureDatabase(
  databaseUrl: string = DEFAULT_DATABASE_URL,
): Promise<{ url: string; name: string }> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl))
    throw new StartupError(`DATABASE_URL must be a URL such as ${EXAMPLE_DATABASE_URL}.`);

  // pg takes its default user from $USER, which may be unset.
  pg.defaults.user ||= userInfo().username;
  const url = new URL(databaseUrl);
  const connectionParameters = new pg.Client(databaseUrl);
  const name = connectionParameters.database ?? '';
  try {
    await executeStatement(url, 'SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== INVALID_CATALOG_NAME)
      throw new StartupError(describeConnectionError(error as Error, connectionParameters));
    await createDatabase(url, name);
  }
  return { url: databaseUrl, name };
}
