import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Migrator, sql } from 'kysely';
import { MIGRATIONS } from '../../server/src/database/migrate';

/** Returns every row of the database, and each photo as base64 by its path in `photoDir`. */
export async function dumpServer({ db, photoDir }) {
  // With `database_identity`, the server would treat the loaded snapshot as a restored backup.
  const tables = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'database_identity'
    order by tablename`.execute(db);
  const serverRows = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await sql`select to_json(t) as row from ${sql.id(tablename)} t`.execute(db);
    serverRows.push(...rows.map(({ row }) => [tablename, row]));
  }

  const serverPhotos = {};
  for (const path of await readdir(photoDir, { recursive: true }))
    if (path.endsWith('.jpg')) serverPhotos[path] = await readFile(join(photoDir, path), 'base64');
  return { serverRows, serverPhotos };
}

/** Loads a snapshot into an empty `db`, after running only the migrations that its release had. */
export async function restoreServer({ checksums, serverRows, serverPhotos }, { db, photoDir }) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateTo(Object.keys(checksums.server).at(-1));
  if (error) throw error;

  // A single statement, so that foreign keys are checked after all tables are filled.
  const inserts = [...new Set(serverRows.map(([table]) => table))].map((table) => {
    const rows = serverRows.filter(([rowTable]) => rowTable === table).map(([, row]) => row);
    return sql`${sql.id(`insert_${table}`)} as (
      insert into ${sql.id(table)}
      select * from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)}))`;
  });
  await sql`with ${sql.join(inserts)} select`.execute(db);

  for (const [path, base64] of Object.entries(serverPhotos)) {
    await mkdir(dirname(join(photoDir, path)), { recursive: true });
    await writeFile(join(photoDir, path), base64, 'base64');
  }
}
