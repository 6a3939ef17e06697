import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { runPrepared } from '../../../server/src/database/prepared';
import type { TestServer } from '../../support/server';

/** Reads and restores all the state of `server`: the rows of each table, and `photoFiles`. */
export async function createSnapshotStore({ db, photoDir }: TestServer) {
  const tableNames = (await db.introspection.getTables()).map(({ name }) => name);
  const aggregates = tableNames.map(
    (name) => `'${name}', (select coalesce(json_agg(t order by t::text), '[]') from ${name} t)`,
  );

  /** Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant. */
  const combineStatements = (buildStatement: (tableName: string) => string) =>
    `with ${tableNames.map((name) => `write_${name} as (${buildStatement(name)})`)} select`;
  const deleteStatement = combineStatements((name) => `delete from ${name}`);
  const insertStatement = combineStatements(
    (name) =>
      `insert into ${name} select * from jsonb_populate_recordset(null::${name}, $1::jsonb -> '${name}')`,
  );

  async function listPhotoFiles() {
    return (await readdir(photoDir, { recursive: true })).filter((path) => path.endsWith('.jpg'));
  }

  return {
    async readSnapshot() {
      const statement = `select json_build_object(${aggregates}) as tables`;
      const [{ tables }] = await runPrepared(db, statement, []);
      return { ...tables, photoFiles: await listPhotoFiles() };
    },

    async restoreSnapshot({ photoFiles, ...tables }) {
      await sql.raw(deleteStatement).execute(db);
      await runPrepared(db, insertStatement, [JSON.stringify(tables)]);
      for (const path of await listPhotoFiles())
        if (!photoFiles.includes(path)) await rm(join(photoDir, path));
    },
  };
}
