// In a browser, expo-sqlite has room for six files, journals included, and a shared desk may see
// more users than that. So the databases opened longest ago are parked whole in IndexedDB. While a
// parked copy exists it is the true one, which makes every step safe to cut short.
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { del, get, set, update } from 'idb-keyval';
import type { SqlConnection } from '../../services/platform';
import { createQueue } from '../common/queue';
import { sqlConnection } from '../common/sqlConnection';
import { durableStore } from './storage';

/** File reads are slow in a browser, so the page cache may grow far past the 2 MiB default. */
const PAGE_CACHE_KIB = 128 * 1024;
/** Each page is a separate file operation, so large pages halve the time of a first sync. */
const PAGE_SIZE_BYTES = 32 * 1024;
const MOST_IN_PLACE = 3;
/** The key of the list of files that SQLite holds, newest first. Every other key is a parked file. */
const IN_PLACE = 'inPlace';

const parking = durableStore('databases');
const opened = new Map<string, SQLiteDatabase>();
const inTurn = createQueue();

const without = (file: string, files: string[] = []): string[] =>
  files.filter((other) => other !== file);

async function openOrRestoreFile(file: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(file);
  // Has no effect on a database that already has tables.
  await database.execAsync(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
  // A temporary file would use one of the six file handles.
  await database.execAsync(`PRAGMA temp_store = MEMORY; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const serialized = await get<Uint8Array>(file, parking);
  if (serialized) {
    const copy = await deserializeDatabaseAsync(serialized);
    await backupDatabaseAsync({ sourceDatabase: copy, destDatabase: database });
    await copy.closeAsync();
    await del(file, parking);
  }
  opened.set(file, database);
  return database;
}

async function park(file: string): Promise<void> {
  const database = opened.get(file) ?? (await openOrRestoreFile(file));
  if (await database.isInTransactionAsync()) return;
  await set(file, await database.serializeAsync(), parking);
  opened.delete(file);
  await database.closeAsync();
  await deleteDatabaseAsync(file);
  await update<string[]>(IN_PLACE, (files) => without(file, files), parking);
}

async function makeRoomAndOpen(file: string): Promise<SQLiteDatabase> {
  const others = without(file, await get(IN_PLACE, parking));
  for (const other of others.slice(MOST_IN_PLACE - 1)) await park(other);
  await update<string[]>(IN_PLACE, (files) => [file, ...without(file, files)], parking);
  return openOrRestoreFile(file);
}

/**
 * After a reload in mid-write, the last page's SQLite worker holds its files for a second or two,
 * and if expo-sqlite meets one that is held it fails until the next reload.
 */
function untilFilesAreFree(): Promise<void> {
  const worker = new Worker(new URL('./freeFiles.worker', window.location.href));
  return new Promise((resolve) => {
    worker.onmessage = worker.onerror = () => {
      worker.terminate();
      resolve();
    };
  });
}

let filesFree: Promise<void> | undefined;

export async function openDatabase(name: string): Promise<SqlConnection> {
  // Asks the browser not to clear unsent work when space runs low. Firefox asks the user, so don't wait.
  void navigator.storage.persist();
  await (filesFree ??= untilFilesAreFree());
  const file = `${name}.db`;
  const withDatabase = <T>(work: (database: SQLiteDatabase) => Promise<T>): Promise<T> =>
    inTurn(async () => work(opened.get(file) ?? (await makeRoomAndOpen(file))));
  return sqlConnection(withDatabase);
}
