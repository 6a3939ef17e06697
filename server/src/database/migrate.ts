import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import * as firstSchema from '../../migrations/0001-first-schema';
import * as operationsByRecord from '../../migrations/0002-operations-by-record';
import type { Database } from './tables';

/** Imported by name, so that the server's bundle holds them. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-first-schema': firstSchema,
  '0002-operations-by-record': operationsByRecord,
};

async function hasNewerSchema(db: Database): Promise<boolean> {
  const applied = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  return applied.execute(db).then(
    ({ rows }) => rows.some(({ name }) => !(name in MIGRATIONS)),
    () => false,
  );
}

/** Brings the schema up to date. Several processes may do so at once. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (!(await hasNewerSchema(db))) throw error;
  throw new Error(
    'This database was written by a newer version of Roundbook. Upgrade the server to use it.',
  );
}
