import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { AppOptions } from '../../server/src/app';
import { connectDatabase } from '../../server/src/database/connect';
import type { Mail } from '../../server/src/mail/mailer';
import { serve } from '../../server/src/serve';
import { systemClock } from '../../src/domain/clock';
import { createTestDatabase } from './postgres';

/**
 * Starts the server on a free loopback port, with its own database and photo directory.
 * `prepareStorage` can fill both before the migrations run.
 */
export async function startTestServer(
  options: Partial<Omit<AppOptions, 'db' | 'photoDir'>> = {},
  prepareStorage = async (_storage: Pick<AppOptions, 'db' | 'photoDir'>) => {},
) {
  const database = await createTestDatabase();
  const db = connectDatabase(database.url);
  const photoDir = await mkdtemp(join(tmpdir(), 'roundbook-photos-'));
  const mails: Mail[] = [];

  async function cleanUp() {
    await db.destroy();
    await database.drop();
    await rm(photoDir, { recursive: true, force: true });
  }

  async function cleanUpAndThrow(error: unknown): Promise<never> {
    await cleanUp();
    throw error;
  }

  await prepareStorage({ db, photoDir }).catch(cleanUpAndThrow);
  const server = await serve({
    ...options,
    clock: options.clock ?? systemClock,
    mailer: options.mailer ?? { send: async (mail) => void mails.push(mail) },
    db,
    photoDir,
    importWorkerUrl: pathToFileURL('dev/importWorker.mjs').href,
    host: '127.0.0.1',
    port: 0,
  }).catch(cleanUpAndThrow);

  return {
    url: server.url,
    databaseUrl: database.url,
    db,
    photoDir,
    mails,
    /** The code in the latest mail to that address, if it holds one. */
    codeFor: (email: string) =>
      mails.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0],
    async close() {
      await server.close();
      await cleanUp();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
