import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { connectDatabase } from '../../server/src/database/connect';

function urlOf(database: string) {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.pathname = `/${database}`;
  return url.href;
}

/** Works from the maintenance database, so the one that DATABASE_URL names is never touched. */
async function administer(statement: RawBuilder<unknown>) {
  const db = connectDatabase(urlOf('postgres'));
  try {
    await statement.execute(db);
  } finally {
    await db.destroy();
  }
}

/** An empty database of its own, on the PostgreSQL of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `rb_server_test_${randomBytes(6).toString('hex')}`;
  await administer(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
  return {
    url: urlOf(name),
    drop: () => administer(sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}
