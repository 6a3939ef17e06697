import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { httpConnector } from '../../src/api/httpBackend';
import type { FakeClock } from './fakeClock';
import { startTestServer } from './server';
import type { TestBackend } from './testBackend';

export interface RealBackend extends TestBackend {
  /** Runs a statement on the server's database. */
  sql(statement: string): Promise<unknown>;
  /** Backs up the database and the photo folder, and answers with how to restore them. */
  backUp(): Promise<() => Promise<void>>;
}

/** The real server, reached through the app's own HTTP client. */
export async function realBackend(clock: FakeClock): Promise<RealBackend> {
  const { url, db, photoDir, codeFor, close } = await startTestServer({ clock });
  const query = async <Row>(statement: string) => (await sql.raw<Row>(statement).execute(db)).rows;
  const photoFiles = () => readdir(photoDir, { recursive: true });

  async function backUp() {
    const files = await photoFiles();
    const tables = await query<{ name: string }>(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
    );
    const eachTable = (text: (name: string) => string) => tables.map(({ name }) => text(name));
    await query('DROP SCHEMA IF EXISTS backup CASCADE');
    await query('CREATE SCHEMA backup');
    for (const copy of eachTable((name) => `CREATE TABLE backup.${name} AS TABLE ${name}`))
      await query(copy);

    return async () => {
      // Within one statement, foreign keys do not mind the order of the tables.
      const emptied = eachTable((name) => `from_${name} AS (DELETE FROM ${name})`);
      const filled = eachTable(
        (name) => `to_${name} AS (INSERT INTO ${name} TABLE backup.${name})`,
      );
      for (const steps of [emptied, filled]) await query(`WITH ${steps.join()} SELECT`);
      for (const file of await photoFiles())
        if (!files.includes(file)) await rm(join(photoDir, file), { recursive: true, force: true });
    };
  }

  return {
    url,
    clock,
    connector: httpConnector,
    codeFor: async (email) => codeFor(email)!,
    close,
    sql: query,
    backUp,
  };
}
