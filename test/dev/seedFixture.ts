import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openSessions, type UserSession } from '../../dev/sample/accounts';
import { ApiClient } from '../../dev/sample/apiClient';
import { seedDatabase } from '../../dev/sample/seedDatabase';
import { buildApp } from '../../server/src/app';
import { connectDatabase } from '../../server/src/database/connect';
import { fakeClock } from '../support/fakeClock';
import { createTestDatabase } from '../support/postgres';

/** An empty database, with helpers to seed it with one day of history and to inspect it. */
export async function createSeedFixture() {
  const database = await createTestDatabase();
  const db = connectDatabase(database.url);
  const photoDir = await mkdtemp(join(tmpdir(), 'roundbook-photos-'));

  /** Runs `callback` with an anonymous client of a server whose clock is at `now`. */
  async function withClient(now: string, callback: (client: ApiClient) => Promise<unknown>) {
    const mailer = { send: async () => {} };
    const app = await buildApp({ db, photoDir, mailer, clock: fakeClock(now) });
    try {
      await callback(new ApiClient(app));
    } finally {
      await app.close();
    }
  }

  return {
    db,
    photoDir,
    withClient,
    withSession: (
      email: string,
      now: string,
      callback: (session: UserSession) => Promise<unknown>,
    ) =>
      withClient(now, async (client) => {
        const sessions = await openSessions(client);
        await callback(sessions.find(({ user }) => user.email === email)!);
      }),
    runSeeder: (now: string) =>
      seedDatabase({ db, photoDir, clock: fakeClock(now), timeZone: 'UTC', historyDayCount: 1 }),
    queryRows: async (query: string) => (await sql.raw(query).execute(db)).rows,
    async cleanUp() {
      await db.destroy();
      await database.drop();
      await rm(photoDir, { recursive: true, force: true });
    },
  };
}

export type SeedFixture = Awaited<ReturnType<typeof createSeedFixture>>;
