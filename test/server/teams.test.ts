import { describe, expect, test } from 'vitest';
import { DAY } from '../../src/domain/clock';
import { buildArray } from './support/builders';
import { createServerFixture, PASSWORD, TEAM_DETAILS } from './support/fixture';

const fixture = createServerFixture();

const redeemInvite = (account, code: string) =>
  account.fetchStatus('POST', '/invites/redeem', { code });
const patchMember = (sender, member, change) =>
  sender.fetchStatus('PATCH', `/members/${member.id}`, change);

async function createInvite() {
  const admin = await fixture.createAdmin();
  const { code } = await admin.post('/invites', { role: 'manager', managerId: admin.id });
  return { admin, code };
}

describe('creating a team', () => {
  test('adds the admin, grades A to E and default categories', async () => {
    const admin = await fixture.createAdmin();
    expect(await admin.pullChanges()).toMatchObject({
      teams: [TEAM_DETAILS],
      members: [{ id: admin.id, role: 'admin', active: true }],
      grades: [...'ABCDE'].map((code) => ({ code })),
      categories: expect.arrayContaining([expect.objectContaining({ name: 'Grocery' })]),
    });
  });

  test('is rejected for a member of a team', async () => {
    const admin = await fixture.createAdmin();
    expect(await admin.fetchStatus('POST', '/teams', TEAM_DETAILS)).toBe('409 already_in_team');
  });
});

describe('an invite', () => {
  test('assigns its team, role and manager', async () => {
    const { admin, code } = await createInvite();
    const account = await fixture.createAccount();
    expect(await account.post('/invites/redeem', { code })).toMatchObject({
      team: { id: admin.teamId },
      user: { role: 'manager', managerId: admin.id },
    });
  });

  test('is accepted in lowercase and with spaces', async () => {
    const { code } = await createInvite();
    const typedCode = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
    expect(await redeemInvite(await fixture.createAccount(), typedCode)).toBe('200');
  });

  test('returns the same membership when the same account retries', async () => {
    const { code } = await createInvite();
    const account = await fixture.createAccount();
    const membership = await account.post('/invites/redeem', { code });
    expect(await account.post('/invites/redeem', { code })).toEqual(membership);
  });

  test('is redeemed by only one of several concurrent accounts', async () => {
    const { code } = await createInvite();
    const accounts = await Promise.all(buildArray(3, fixture.createAccount));
    const statuses = await Promise.all(accounts.map((account) => redeemInvite(account, code)));
    expect(statuses.sort()).toEqual(['200', '400 wrong_invite', '400 wrong_invite']);
  });

  test.each([
    [6, '200'],
    [7, '400 wrong_invite'],
  ])('that is %i days old gets %s', async (ageDays, expectedStatus) => {
    const { code } = await createInvite();
    await fixture.clock.advance(ageDays * DAY);
    expect(await redeemInvite(await fixture.createAccount(), code)).toBe(expectedStatus);
  });

  test('moves the admin of an empty team', async () => {
    const { admin, code } = await createInvite();
    const emptyTeamAdmin = await fixture.createAdmin();
    await redeemInvite(emptyTeamAdmin, code);
    expect(await emptyTeamAdmin.get('/me')).toMatchObject({
      teamId: admin.teamId,
      role: 'manager',
    });
  });

  test('is rejected for the admin of a team that has a customer', async () => {
    const { code } = await createInvite();
    const { rep } = await fixture.createSoloTeam();
    expect(await redeemInvite(rep, code)).toBe('409 already_in_team');
  });

  test('is revoked when the only member leaves its team', async () => {
    const [oldTeam, newTeam] = await Promise.all(buildArray(2, createInvite));
    await redeemInvite(oldTeam.admin, newTeam.code);
    expect(await redeemInvite(await fixture.createAccount(), oldTeam.code)).toBe(
      '400 wrong_invite',
    );
  });
});

describe('changing a member', () => {
  test('a rep cannot be given subordinates', async () => {
    const { admin, rep, peer } = await fixture.createTeam();
    expect(await patchMember(admin, peer, { managerId: rep.id })).toBe('409 not_a_manager');
  });

  test('a manager with subordinates cannot become a rep', async () => {
    const { admin, manager } = await fixture.createTeam();
    expect(await patchMember(admin, manager, { role: 'rep' })).toBe('409 not_a_manager');
  });

  test('reporting lines cannot form a cycle', async () => {
    const { admin, manager, rep } = await fixture.createTeam();
    await admin.patch(`/members/${rep.id}`, { role: 'manager' });
    for (const managerId of [manager.id, rep.id])
      expect(await patchMember(admin, manager, { managerId })).toBe('409 reporting_loop');
  });

  test.each([{ role: 'manager' }, { active: false }])(
    '%j is rejected for the last admin',
    async (change) => {
      const admin = await fixture.createAdmin();
      expect(await patchMember(admin, admin, change)).toBe('409 last_admin');
    },
  );

  test('two admins cannot demote each other concurrently', async () => {
    const firstAdmin = await fixture.createAdmin();
    const secondAdmin = await fixture.addMember(firstAdmin, 'admin');
    const statuses = await Promise.all([
      patchMember(firstAdmin, secondAdmin, { role: 'rep' }),
      patchMember(secondAdmin, firstAdmin, { role: 'rep' }),
    ]);
    expect(statuses.sort()).toEqual(['200', '403 admins_only']);
  });
});

describe('a deactivated member', () => {
  const logIn = ({ email }) =>
    fixture.anonymous.fetchStatus('POST', '/auth/login', { email, password: PASSWORD });

  async function createTeamWithDeactivatedRep() {
    const team = await fixture.createTeam();
    await team.admin.patch(`/members/${team.rep.id}`, { active: false });
    return team;
  }

  test('has no valid token', async () => {
    const { rep } = await createTeamWithDeactivatedRep();
    expect(await rep.fetchStatus('GET', '/sync')).toBe('401 unauthorized');
  });

  test('cannot log in', async () => {
    const { rep } = await createTeamWithDeactivatedRep();
    expect(await logIn(rep)).toBe('403 deactivated');
  });

  test('keeps their records', async () => {
    const { admin, rep } = await createTeamWithDeactivatedRep();
    expect((await admin.get(`/attendance?month=2027-01&userId=${rep.id}`)).items).toHaveLength(1);
  });

  test('needs a new login after reactivation', async () => {
    const { admin, rep } = await createTeamWithDeactivatedRep();
    await admin.patch(`/members/${rep.id}`, { active: true });
    expect(await rep.fetchStatus('GET', '/sync')).toBe('401 unauthorized');
    expect(await logIn(rep)).toBe('200');
  });
});
