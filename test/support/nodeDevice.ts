import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import type { Connect } from '../../src/api/backend';
import type { Device, PhotoFolder, SqlConnection } from '../../src/services/platform';
import type { FakeClock } from './fakeClock';
import { Line } from './line';

/** What outlives the app. */
interface Storage {
  databases: Map<string, Database.Database>;
  /** By `<folder>/<id>`. */
  photos: Map<string, Uint8Array>;
  secureStorage: Map<string, string>;
}

export interface NodeDevice extends Device {
  clock: FakeClock;
  /** This device's own signal, which stays as it is over a restart. */
  line: Line;
  storage: Storage;
  /** Whether the tracker has been started and not stopped. */
  tracking: boolean;
  /** Called before each SQL statement. It may throw, as a full disk would. */
  beforeSql?: (sql: string) => void;
  /** Kills the app wherever it is, and answers with the same device as a new process sees it. */
  restart(): NodeDevice;
}

/** An `SqlConnection` over better-sqlite3. */
export function sqlConnection(database = new Database(':memory:')): SqlConnection {
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params = []) => void database.prepare(sql).run(params),
    all: async <Row>(sql: string, params = []) => database.prepare(sql).all(params) as Row[],
  };
}

export function nodeDevice(clock: FakeClock, connect: Connect): NodeDevice {
  const storage: Storage = { databases: new Map(), photos: new Map(), secureStorage: new Map() };
  return startProcess(clock, connect, new Line(), storage);
}

function startProcess(clock: FakeClock, connect: Connect, line: Line, storage: Storage) {
  const { databases, photos, secureStorage } = storage;
  let killed = false;
  /** Code of a killed process that is still under way stops at its next step, for good. */
  const step = async <T>(work: () => T | Promise<T>): Promise<T> =>
    killed ? new Promise(() => undefined) : work();

  const radio = new Line();
  radio.intercept((_call, pass) => step(pass));

  const openDatabase = (name: string): SqlConnection => {
    if (!databases.has(name)) databases.set(name, new Database(':memory:'));
    const connection = sqlConnection(databases.get(name));
    const statement = async <T>(sql: string, work: () => Promise<T>) => {
      if (!killed) device.beforeSql?.(sql);
      return step(work);
    };
    return {
      exec: (sql) => statement(sql, () => connection.exec(sql)),
      run: (sql, params) => statement(sql, () => connection.run(sql, params)),
      all: (sql, params) => statement(sql, () => connection.all(sql, params)),
    };
  };

  const openPhotoFolder = (name: string): PhotoFolder => ({
    write: (id, jpeg) => step(() => void photos.set(`${name}/${id}`, jpeg)),
    read: (id) => step(() => photos.get(`${name}/${id}`) ?? null),
    uri: (id) => step(() => (photos.has(`${name}/${id}`) ? `file:///${name}/${id}.jpg` : null)),
    remove: (id) => step(() => void photos.delete(`${name}/${id}`)),
  });

  const device: NodeDevice = {
    clock: { ...clock, after: (ms, task) => clock.after(ms, () => killed || task()) },
    newId: randomUUID,
    connect: radio.carry(line.carry(connect)),
    openDatabase: (name) => step(() => openDatabase(name)),
    openPhotoFolder,
    secureStorage: {
      get: (key) => step(() => secureStorage.get(key) ?? null),
      set: (key, value) => step(() => void secureStorage.set(key, value)),
      remove: (key) => step(() => void secureStorage.delete(key)),
    },
    tracker: {
      background: null,
      start: async () => void (device.tracking = true),
      stop: async () => void (device.tracking = false),
    },
    line,
    storage,
    tracking: false,
    restart() {
      killed = true;
      for (const database of databases.values())
        if (database.inTransaction) database.exec('ROLLBACK');
      return startProcess(clock, connect, line, storage);
    },
  };
  return device;
}
