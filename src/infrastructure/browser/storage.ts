import { promisifyRequest, type UseStore } from 'idb-keyval';

const VALUES = 'values';

/** An IndexedDB store whose writes are on disk once they resolve, which browsers skip by default. */
export function durableStore(name: string): UseStore {
  let opening: Promise<IDBDatabase> | undefined;

  async function open(): Promise<IDBDatabase> {
    const request = indexedDB.open(`roundbook.${name}`);
    request.onupgradeneeded = () => request.result.createObjectStore(VALUES);
    const database = await promisifyRequest(request);
    // Safari closes the connection of a page that has been in the background.
    database.onclose = () => (opening = undefined);
    return database;
  }

  return async (mode, work) => {
    const database = await (opening ??= open());
    return work(database.transaction(VALUES, mode, { durability: 'strict' }).objectStore(VALUES));
  };
}
