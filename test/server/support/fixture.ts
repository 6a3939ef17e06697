import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { issueToken } from '../../../server/src/accounts/tokens';
import { toInstant } from '../../../src/domain/days';
import { fakeClock } from '../../support/fakeClock';
import { aClockIn, aCustomer, at, ZONE } from '../../support/samples';
import { startTestServer, type TestServer } from '../../support/server';
import { createClient } from './client';
import { hashCheaply } from './hashCheaply';

export const PASSWORD = 'a long password';
export const TEAM_DETAILS = { name: 'Sari Foods', timeZone: ZONE, currency: 'IDR' };

/** Starts one server for the calling test file. Each test begins at 12:00 in Jakarta. */
export function createServerFixture(options: Parameters<typeof startTestServer>[0] = {}) {
  const clock = fakeClock(at('12:00'));
  // Timers never fire, so scheduled work runs only when a test starts it.
  const clockWithoutTimers = { now: () => clock.now(), after: () => () => {} };
  let server: TestServer;
  const passwordHash = hashCheaply(PASSWORD);

  beforeAll(async () => {
    server = await startTestServer({ clock: clockWithoutTimers, ...options });
  });
  beforeEach(() => clock.set(at('12:00')));
  afterAll(() => server.close());

  /** A signed-in account with no team. It is inserted directly, because a sign-up runs Argon2 three times. */
  async function createAccount() {
    const id = randomUUID();
    const email = `${id}@example.com`;
    const createdAt = toInstant(clock.now());
    await server.db
      .insertInto('accounts')
      .values({ id, email, name: 'Dewi', passwordHash, createdAt })
      .execute();
    const token = await issueToken(server.db, id, createdAt);
    return { ...createClient(server.url, token), id, email, token };
  }

  /** The admin and only member of a new team. */
  async function createAdmin() {
    const account = await createAccount();
    const { team } = await account.post('/teams', TEAM_DETAILS);
    return { ...account, teamId: team.id };
  }

  async function addMember(admin, role = 'rep', manager?: { id: string }) {
    const account = await createAccount();
    const { code } = await admin.post('/invites', { role, managerId: manager?.id });
    await account.post('/invites/redeem', { code });
    return account;
  }

  /** A team with one customer and one member, `rep`, who has the admin role and clocked in at 08:00. */
  async function createSoloTeam() {
    const rep = await createAdmin();
    await rep.post('/attendance', aClockIn());
    return { rep, customer: await rep.post('/customers', aCustomer()) };
  }

  /** `rep` reports to `manager`, clocked in at 08:00 and owns `customer`. `peer` is a rep with no manager. */
  async function createTeam() {
    const admin = await createAdmin();
    const manager = await addMember(admin, 'manager');
    const [rep, peer] = await Promise.all([addMember(admin, 'rep', manager), addMember(admin)]);
    await rep.post('/attendance', aClockIn());
    return { admin, manager, rep, peer, customer: await rep.post('/customers', aCustomer()) };
  }

  return {
    clock,
    get server() {
      return server;
    },
    get anonymous() {
      return createClient(server.url);
    },
    createAccount,
    createAdmin,
    addMember,
    createSoloTeam,
    createTeam,
  };
}
