import { randomUUID } from 'node:crypto';
import { issueToken } from '../../server/src/accounts/tokens';
import type { Database } from '../../server/src/database/tables';
import { writeTeam } from '../../server/src/ledger/ledger';
import { createTeam } from '../../server/src/teams/joining';
import { toInstant } from '../../src/domain/days';
import type { Member, Team } from '../../src/domain/teams';
import type { Session } from '../../src/services/session';
import { fakeClock } from '../support/fakeClock';
import { newEmail } from '../support/people';
import { at, ZONE } from '../support/samples';
import { startTestServer } from '../support/server';

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;

/** Starts the real server on a fake clock. Schedules share it, one at a time, each with a new team. */
export async function startSimulationServer() {
  const clock = fakeClock(at('08:00'));
  return { ...(await startTestServer({ clock })), clock };
}

/** Creates an admin, a manager and the manager's two reps. They have no password, to avoid Argon2. */
export async function createSimulationTeam(db: Database, now: string) {
  const accounts = ['admin', 'manager', 'rep1', 'rep2'].map((name) => ({
    id: randomUUID(),
    name,
    email: newEmail(),
  }));
  await db
    .insertInto('accounts')
    .values(accounts.map((account) => ({ ...account, passwordHash: '', createdAt: now })))
    .execute();

  const [adminAccount, managerAccount, ...repAccounts] = accounts;
  const details = { name: 'Nusantara Snacks', timeZone: ZONE, currency: 'USD' };
  const { team, user: admin } = await createTeam(db, adminAccount.id, details, now, 'en');
  const manager: Member = { ...admin, ...managerAccount, role: 'manager' };
  const reps = repAccounts.map((account): Member => ({
    ...admin,
    ...account,
    role: 'rep',
    managerId: manager.id,
  }));
  await writeTeam(db, team.id, async ({ members, tx }) => {
    for (const member of [manager, ...reps]) members.put(member);
    const accountIds = accounts.map(({ id }) => id);
    await tx
      .updateTable('accounts')
      .set({ teamId: team.id })
      .where('id', 'in', accountIds)
      .execute();
  });
  return { team, admin, manager, reps };
}

export async function createSession(
  { db, clock, url }: SimulationServer,
  team: Team,
  user: Member,
): Promise<Session> {
  const token = await issueToken(db, user.id, toInstant(clock.now()));
  return { serverUrl: url, token, user, team };
}
