// The seeder's state, in a separate schema. Its presence marks a database as sample data.
import { sql } from 'kysely';
import type { Database } from '../../server/src/database/tables';
import type { Day } from '../../src/domain/days';

export interface SeedState {
  timeZone: string;
  firstDay: Day;
  /** The timestamp of the first run on each day on which the seeder ran. */
  seedTimes: Record<Day, number>;
  /** The day of the last run that completed. */
  lastCompletedDay: Day | null;
}

/** `realData` is a Roundbook database that was not seeded; `foreignData` is another application's. */
type DatabaseContent = 'empty' | 'realData' | 'foreignData';

async function hasTable(db: Database, tableName: string): Promise<boolean> {
  const { rows } = await sql`SELECT 1 WHERE to_regclass(${tableName}) IS NOT NULL`.execute(db);
  return rows.length > 0;
}

export async function loadSeedState(db: Database): Promise<SeedState | null> {
  if (!(await hasTable(db, 'dev_sample.seed_state'))) return null;
  const { rows } = await sql<{ state: SeedState }>`SELECT state FROM dev_sample.seed_state`.execute(
    db,
  );
  return rows[0]?.state ?? null;
}

export function saveSeedState(db: Database, state: SeedState): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await sql`CREATE SCHEMA IF NOT EXISTS dev_sample;
      CREATE TABLE IF NOT EXISTS dev_sample.seed_state (state jsonb NOT NULL);
      DELETE FROM dev_sample.seed_state`.execute(transaction);
    await sql`INSERT INTO dev_sample.seed_state VALUES (${JSON.stringify(state)})`.execute(
      transaction,
    );
  });
}

/** Classifies a database that has no seed state. Rows of the migration tables do not count. */
export async function detectDatabaseContent(db: Database): Promise<DatabaseContent> {
  const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
  for (const { schema = 'public', name } of tables) {
    const { rows } = await sql`SELECT 1 FROM ${sql.id(schema, name)} LIMIT 1`.execute(
      db.withoutPlugins(),
    );
    if (rows.length > 0) return (await hasTable(db, 'team_heads')) ? 'realData' : 'foreignData';
  }
  return 'empty';
}

/** Runs `callback` under an advisory lock, which serializes concurrent runs on one database. */
export function withSeedLock<T>(db: Database, callback: () => Promise<T>): Promise<T> {
  return db.connection().execute(async (connection) => {
    await sql`SELECT pg_advisory_lock(hashtext('dev_sample'))`.execute(connection);
    try {
      return await callback();
    } finally {
      await sql`SELECT pg_advisory_unlock(hashtext('dev_sample'))`.execute(connection);
    }
  });
}
