import Database from 'better-sqlite3';
import { sqlConnection } from '../../../support/nodeDevice';
import { createPendingPromise, phone } from '../fakePhone';

export async function openDatabaseAsync(name: string) {
  const { databasesByName, process } = phone;
  if (!databasesByName.has(name)) databasesByName.set(name, new Database(':memory:'));
  const database = databasesByName.get(name);
  const { exec, run, all } = sqlConnection(database);

  /** After the process is killed, calls to `method` neither execute nor settle. */
  function bindToProcess<Args extends unknown[]>(method: (...args: Args) => Promise<unknown>) {
    return (...args: Args) =>
      phone.process === process ? method(...args) : createPendingPromise();
  }

  return {
    execAsync: bindToProcess(exec),
    prepareAsync: bindToProcess(async (sql: string) => ({
      executeAsync: bindToProcess(async (params) => {
        const rows = await (database.prepare(sql).reader ? all : run)(sql, params);
        return { getAllAsync: async () => rows };
      }),
      finalizeAsync: bindToProcess(async () => undefined),
    })),
  };
}
