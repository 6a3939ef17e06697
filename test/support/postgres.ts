import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { connectDatabase } from '../../server/src/database/connect';

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` on the maintenance database, never on the one that DATABASE_URL names. */
export async function runAdminStatement(statement: RawBuilder<unknown>) {
  const db = connectDatabase(getDatabaseUrl('postgres'));
  try {
    return await statement.execute(db);
  } finally {
    await db.destroy();
  }
}

/** An empty database of its own, on the PostgreSQL of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `rb_server_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}
