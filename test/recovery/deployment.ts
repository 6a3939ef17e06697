import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connectDatabase } from '../../server/src/database/connect';
import { serve } from '../../server/src/serve';
import { httpConnector } from '../../src/api/httpBackend';
import { fakeClock } from '../support/fakeClock';
import { createTestDatabase } from '../support/postgres';
import { at } from '../support/samples';
import { spawnServer } from '../support/serverProcess';

/**
 * A `TestBackend` whose servers and storage can be replaced while its clients keep running. Like a
 * reverse proxy, it sends each request to the next running server.
 */
export function createDeployment() {
  const clock = fakeClock(at('08:00'));
  const serverUrls = new Set<string>();
  const mails = [];
  const cleanupTasks = [];
  let requestCount = 0;

  const selectServerUrl = () => [...serverUrls][requestCount++ % serverUrls.size];

  function createConnector(deviceClock) {
    const connect = httpConnector(deviceClock);
    return (connection) => {
      const methods = Object.keys(connect(connection)).map((name) => [
        name,
        (...args) => connect({ ...connection, serverUrl: selectServerUrl() })[name](...args),
      ]);
      return Object.fromEntries(methods);
    };
  }

  async function createDirectory() {
    const directory = await mkdtemp(join(tmpdir(), 'roundbook-recovery-'));
    cleanupTasks.push(() => rm(directory, { recursive: true }));
    return directory;
  }

  /** Returns the settings for an empty database and a photo directory that does not exist yet. */
  async function createStorage() {
    const database = await createTestDatabase();
    cleanupTasks.push(database.drop);
    return { DATABASE_URL: database.url, PHOTO_DIR: join(await createDirectory(), 'photos') };
  }

  /** Starts a server in the test's process, and returns the function that stops it. */
  async function startServer(storage) {
    const db = connectDatabase(storage.DATABASE_URL);
    const server = await serve({
      db,
      clock,
      photoDir: storage.PHOTO_DIR,
      mailer: { send: async (mail) => void mails.push(mail) },
      host: '127.0.0.1',
      port: 0,
    });
    async function stopServer() {
      if (!serverUrls.delete(server.url)) return;
      await server.close();
      await db.destroy();
    }
    serverUrls.add(server.url);
    cleanupTasks.push(stopServer);
    return stopServer;
  }

  /** Starts a server process at the time of `clock`, and returns the function that kills it. */
  async function startProcess(storage) {
    const server = spawnServer({
      ...storage,
      NODE_OPTIONS: `--import ${new URL('offsetClock.mjs', import.meta.url)}`,
      CLOCK_OFFSET_MS: String(clock.now() - Date.now()),
    });
    cleanupTasks.push(() => server.sendSignal('SIGKILL'));
    const url = await server.waitForUrl();
    serverUrls.add(url);
    return function killProcess() {
      serverUrls.delete(url);
      return server.sendSignal('SIGKILL');
    };
  }

  return {
    url: 'https://roundbook.invalid',
    clock,
    connector: createConnector,
    codeFor: async (email) => mails.findLast(({ to }) => to === email).text.match(/\b\d{6}\b/)[0],
    createDirectory,
    createStorage,
    startServer,
    startProcess,
    async close() {
      for (const runCleanup of cleanupTasks.reverse()) await runCleanup();
    },
  };
}
