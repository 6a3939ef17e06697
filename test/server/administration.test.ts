import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY } from '../../src/domain/clock';
import { buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const listInvites = async (admin) => (await admin.get('/invites')).items;

async function fetchManagerIds(admin) {
  const { members } = await admin.pullChanges();
  return Object.fromEntries(members.map(({ id, managerId }) => [id, managerId]));
}

describe('changing the team', () => {
  async function createTeamWithOrder() {
    const { rep: admin, customer } = await fixture.createSoloTeam();
    await admin.post('/visits', buildVisit(customer, { orderLines: buildOrderLines() }));
    return admin;
  }

  test('puts the new name, time zone and currency in the feed', async () => {
    const admin = await fixture.createAdmin();
    const { cursor } = await admin.pullChanges();
    const change = { name: 'Renamed', timeZone: 'Europe/Paris', currency: 'EUR' };
    await admin.patch('/teams/current', change);
    expect((await admin.pullChanges(cursor)).teams).toMatchObject([change]);
  });

  test('a visit without order lines leaves the currency unlocked', async () => {
    const { rep: admin, customer } = await fixture.createSoloTeam();
    await admin.post('/visits', buildVisit(customer));
    expect((await admin.get('/teams/current')).isCurrencyLocked).toBe(false);
  });

  test('rejects another currency once an order exists', async () => {
    const admin = await createTeamWithOrder();
    expect(await admin.fetchStatus('PATCH', '/teams/current', { currency: 'EUR' })).toBe(
      '409 currency_locked',
    );
  });

  test('a cancelled order keeps the currency locked', async () => {
    const { admin, rep, customer } = await fixture.createTeam();
    const visit = await rep.post(
      '/visits',
      buildVisit(customer, { orderLines: buildOrderLines() }),
    );
    await admin.post('/orderCorrections', {
      id: randomUUID(),
      visitId: visit.id,
      reason: 'Duplicate',
      orderLines: [],
    });
    expect((await admin.get('/teams/current')).isCurrencyLocked).toBe(true);
  });

  test('accepts the unchanged currency once an order exists', async () => {
    const admin = await createTeamWithOrder();
    const change = { name: 'Renamed', currency: 'IDR' };
    expect(await admin.patch('/teams/current', change)).toMatchObject(change);
  });
});

describe('invites', () => {
  test('the list omits used and expired ones', async () => {
    const admin = await fixture.createAdmin();
    await admin.post('/invites', { role: 'rep' });
    await fixture.clock.advance(7 * DAY);
    await fixture.addMember(admin);
    const openInvite = await admin.post('/invites', { role: 'rep' });
    expect(await listInvites(admin)).toEqual([openInvite]);
  });

  test('a withdrawn one cannot be redeemed', async () => {
    const admin = await fixture.createAdmin();
    const { code } = await admin.post('/invites', { role: 'rep' });
    await admin.post('/invites/withdraw', { code });
    const account = await fixture.createAccount();
    expect(await account.fetchStatus('POST', '/invites/redeem', { code })).toBe('400 wrong_invite');
  });

  test('a used one cannot be withdrawn', async () => {
    const admin = await fixture.createAdmin();
    const { code } = await admin.post('/invites', { role: 'rep' });
    await (await fixture.createAccount()).post('/invites/redeem', { code });
    expect(await admin.fetchStatus('POST', '/invites/withdraw', { code })).toBe('409 invite_used');
  });

  test.each([{ active: false }, { role: 'manager' }])(
    'applying %j to an admin withdraws every open invite',
    async (change) => {
      const admin = await fixture.createAdmin();
      const formerAdmin = await fixture.addMember(admin, 'admin');
      await formerAdmin.post('/invites', { role: 'admin' });
      await admin.post('/invites', { role: 'rep' });
      await admin.patch(`/members/${formerAdmin.id}`, change);
      expect(await listInvites(admin)).toEqual([]);
    },
  );
});

describe('subordinatesTo', () => {
  test('lets a manager with subordinates become a rep', async () => {
    const { admin, manager, rep } = await fixture.createTeam();
    await admin.patch(`/members/${manager.id}`, { role: 'rep', subordinatesTo: admin.id });
    expect((await fetchManagerIds(admin))[rep.id]).toBe(admin.id);
  });

  test("gives a successor from within the subtree the member's manager", async () => {
    const admin = await fixture.createAdmin();
    const director = await fixture.addMember(admin, 'manager', admin);
    const manager = await fixture.addMember(admin, 'manager', director);
    const successor = await fixture.addMember(admin, 'manager', manager);
    await admin.patch(`/members/${director.id}`, { subordinatesTo: successor.id });
    expect(await fetchManagerIds(admin)).toMatchObject({
      [successor.id]: admin.id,
      [manager.id]: successor.id,
    });
  });

  test('applies to open invites', async () => {
    const { admin, manager } = await fixture.createTeam();
    await admin.post('/invites', { role: 'rep', managerId: manager.id });
    await admin.patch(`/members/${manager.id}`, { subordinatesTo: admin.id });
    expect(await listInvites(admin)).toMatchObject([{ managerId: admin.id }]);
  });

  test.each([
    ['peer', '409 not_a_manager'],
    ['manager', '400 invalid'],
  ])("rejects the %s as the manager's successor with %s", async (name, expectedStatus) => {
    const team = await fixture.createTeam();
    const change = { subordinatesTo: team[name].id };
    expect(await team.admin.fetchStatus('PATCH', `/members/${team.manager.id}`, change)).toBe(
      expectedStatus,
    );
  });
});
