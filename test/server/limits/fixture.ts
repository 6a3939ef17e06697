import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect } from 'vitest';
import { issueToken } from '../../../server/src/accounts/tokens';
import { connectDatabase } from '../../../server/src/database/connect';
import { createTestDatabase } from '../../support/postgres';
import { aClockIn, aCustomer } from '../../support/samples';
import { spawnServer } from '../../support/serverProcess';
import { getTimeZoneAtNoon, minutesAgo } from '../../support/teamOverHttp';
import { createClient } from '../support/client';
import { TEAM_DETAILS } from '../support/fixture';

export const MEGABYTE = 2 ** 20;

/** Runs a server process with a heap of 512 MB for the calling test file. */
export function createCappedServerFixture() {
  let database, db, photoDirectory, server, url;

  beforeAll(async () => {
    database = await createTestDatabase();
    db = connectDatabase(database.url);
    photoDirectory = await mkdtemp(join(tmpdir(), 'roundbook-photos-'));
    server = spawnServer({
      DATABASE_URL: database.url,
      PHOTO_DIR: photoDirectory,
      NODE_OPTIONS: '--max-old-space-size=512',
    });
    url = await server.waitForUrl();
  });

  afterAll(async () => {
    await server.sendSignal('SIGTERM');
    await db.destroy();
    await database.drop();
    await rm(photoDirectory, { recursive: true });
  });

  async function createAccount() {
    const id = randomUUID();
    const now = new Date().toISOString();
    await sql`
      insert into accounts (id, email, name, password_hash, created_at)
      values (${id}, ${`${id}@example.com`}, 'Dewi', '', ${now})`.execute(db);
    const token = await issueToken(db, id, now);
    return { ...createClient(url, token), id, token, serverUrl: url };
  }

  /** A team with one customer, and one admin who has clocked in. */
  async function createTeam() {
    const admin = await createAccount();
    const { team } = await admin.post('/teams', { ...TEAM_DETAILS, timeZone: getTimeZoneAtNoon() });
    await admin.post('/attendance', aClockIn({ inAt: minutesAgo(180) }));
    return { teamId: team.id, admin, customer: await admin.post('/customers', aCustomer()) };
  }

  /** Inserts `count` copies of `record` with new ids and names, and adds them to the team's count. */
  async function insertCopies(table: 'customers' | 'products', record, count: number) {
    await sql`
      with head as (
        update team_heads set ${sql.ref(table)} = ${sql.ref(table)} + ${count}
        where team_id = ${record.teamId}
      )
      insert into ${sql.table(table)}
      select copy.* from ${sql.table(table)} as original, generate_series(1, ${count}) as index,
        jsonb_populate_record(original, jsonb_build_object('id', md5(index::text), 'name', 'Copy ' || index)) as copy
      where original.team_id = ${record.teamId} and original.id = ${record.id}`.execute(db);
  }

  return {
    get db() {
      return db;
    },
    createAccount,
    createTeam,
    insertCopies,
  };
}

/** Asserts that `response` is a 4xx whose message contains `limit`. */
export function expectLimitError(response: { status: number; body: unknown }, limit: string) {
  expect(response).toMatchObject({
    status: expect.toBeOneOf([400, 409, 413]),
    body: { message: expect.stringContaining(limit) },
  });
}
