import { MIGRATIONS } from '../../src/services/store/migrations';

/** Returns every row of the device's only database, its photos as base64, and its secure storage. */
export function dumpPhone({ storage }) {
  const [[databaseName, database]] = storage.databases;
  const tables = database
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .pluck()
    .all();
  const readRows = (table) => database.prepare(`SELECT * FROM ${table}`).all();
  return {
    databaseName,
    vault: Object.fromEntries(storage.secureStorage),
    phoneRows: tables.flatMap((table) => readRows(table).map((row) => [table, row])),
    phonePhotos: Object.fromEntries(
      [...storage.photos].map(([path, jpeg]) => [path, Buffer.from(jpeg).toString('base64')]),
    ),
  };
}

/** Loads a snapshot into an empty `device`, after running only the migrations that its release had. */
export async function restorePhone(
  { checksums, databaseName, vault, phoneRows, phonePhotos },
  device,
) {
  const connection = await device.openDatabase(databaseName);
  const schemaVersion = checksums.phone.length;
  for (const statements of MIGRATIONS.slice(0, schemaVersion)) await connection.exec(statements);
  await connection.exec(`PRAGMA user_version = ${schemaVersion}`);

  for (const [table, row] of phoneRows) {
    const columns = Object.keys(row);
    await connection.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
      Object.values(row),
    );
  }
  for (const [key, value] of Object.entries(vault)) await device.secureStorage.set(key, value);
  for (const [path, base64] of Object.entries(phonePhotos))
    device.storage.photos.set(path, Buffer.from(base64, 'base64'));
}
