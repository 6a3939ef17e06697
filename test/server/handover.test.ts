import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { issueToken } from '../../server/src/accounts/tokens';
import { addDays } from '../../src/domain/days';
import { LIMITS } from '../../src/domain/limits';
import { aClockIn, aCustomer, at, TODAY, TOMORROW } from '../support/samples';
import { buildArray, buildOperation, buildVisit } from './support/builders';
import { createClient } from './support/client';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const YESTERDAY = addDays(TODAY, -1);
const NEXT_WEEK = addDays(TODAY, 7);

const addStop = (member, customer, date = TODAY, fields = {}) =>
  member.post('/plans', { date, customerId: customer.id, ...fields });
const listStops = async (viewer, owner = viewer) =>
  (await viewer.get(`/plans?userId=${owner.id}&from=${YESTERDAY}&to=${NEXT_WEEK}`)).items;
const listStopDates = async (member) => (await listStops(member)).map(({ date }) => date);
const listOwnerIds = async (member) =>
  (await member.pullChanges()).customers.map(({ ownerId }) => ownerId);

describe('POST /plans/handover', () => {
  /** Moves the stops of today and tomorrow from `rep` to `manager`, and returns the status. */
  const moveStops = ({ manager, rep }, fields = {}) =>
    manager.fetchStatus('POST', '/plans/handover', {
      userId: rep.id,
      recipientId: manager.id,
      from: TODAY,
      to: TOMORROW,
      ...fields,
    });

  /** `rep` has one stop today. */
  async function createTeamWithStop() {
    const team = await fixture.createTeam();
    await addStop(team.rep, team.customer);
    return team;
  }

  test('moves only the stops within the range', async () => {
    const team = await createTeamWithStop();
    for (const date of [TOMORROW, NEXT_WEEK]) await addStop(team.rep, team.customer, date);
    await moveStops(team, { from: TOMORROW });
    expect(await listStopDates(team.manager)).toEqual([TOMORROW]);
    expect(await listStopDates(team.rep)).toEqual([TODAY, NEXT_WEEK]);
  });

  test("appends the stops in order after the recipient's own", async () => {
    const team = await createTeamWithStop();
    const [ownCustomer, firstCustomer] = await Promise.all(
      buildArray(2, () => team.rep.post('/customers', aCustomer())),
    );
    await addStop(team.manager, ownCustomer, TODAY, { seq: 9 });
    await addStop(team.rep, firstCustomer, TODAY, { seq: 0 });
    await moveStops(team);
    expect((await listStops(team.manager)).map(({ customerId }) => customerId)).toEqual([
      ownCustomer.id,
      firstCustomer.id,
      team.customer.id,
    ]);
  });

  test('does not duplicate a stop that the recipient has', async () => {
    const team = await createTeamWithStop();
    const ownStop = await addStop(team.manager, team.customer);
    await moveStops(team);
    expect([...(await listStops(team.rep)), ...(await listStops(team.manager))]).toEqual([ownStop]);
  });

  test('can move a stop back to its first owner', async () => {
    const team = await createTeamWithStop();
    await moveStops(team);
    await moveStops(team, { userId: team.manager.id, recipientId: team.rep.id });
    expect(await listStops(team.rep)).toMatchObject([{ createdBy: team.manager.id }]);
  });

  test('marks a stop visited if the recipient has visited its customer that day', async () => {
    const team = await createTeamWithStop();
    await team.manager.post('/attendance', aClockIn());
    await team.manager.post('/visits', buildVisit(team.customer));
    await moveStops(team);
    expect(await listStops(team.manager)).toMatchObject([{ status: 'visited' }]);
  });

  test.each(['submitted', 'in_progress'])('keeps a stop whose visit is %s', async (status) => {
    const team = await createTeamWithStop();
    await team.rep.post('/visits', buildVisit(team.customer, { status }));
    await addStop(team.rep, team.customer, TOMORROW);
    await moveStops(team);
    expect(await listStopDates(team.rep)).toEqual([TODAY]);
  });

  test('keeps a skipped stop', async () => {
    const team = await createTeamWithStop();
    await addStop(team.rep, team.customer, TOMORROW, { status: 'skipped', skipReason: 'Closed' });
    await moveStops(team);
    expect(await listStopDates(team.rep)).toEqual([TOMORROW]);
  });

  test.each([
    ['Asia/Jakarta', [YESTERDAY]],
    ['Pacific/Honolulu', []],
  ])("keeps the stops before today in the owner's zone %s", async (timeZone, expectedDates) => {
    const team = await createTeamWithStop();
    await team.admin.patch(`/members/${team.rep.id}`, { timeZone });
    await addStop(team.rep, team.customer, YESTERDAY);
    await moveStops(team, { from: YESTERDAY });
    expect(await listStopDates(team.rep)).toEqual(expectedDates);
  });

  test("rejects a move beyond the recipient's daily limit", async () => {
    const team = await createTeamWithStop();
    const customers = buildArray(LIMITS.stopsPerDay, () => aCustomer());
    await team.manager.pushOperations(
      ...customers.map((record) => buildOperation('customers', record)),
      ...customers.map(({ id }) => buildOperation('plans', { date: TODAY, customerId: id })),
    );
    expect(await moveStops(team)).toBe('409 plan_full');
  });

  test.each(['userId', 'recipientId'])('applies the access rule to %s', async (field) => {
    const team = await fixture.createTeam();
    expect(await moveStops(team, { [field]: team.peer.id })).toBe('404 not_found');
  });

  test('rejects the owner as the recipient', async () => {
    const team = await fixture.createTeam();
    expect(await moveStops(team, { recipientId: team.rep.id })).toBe('400 invalid');
  });
});

describe('POST /customers/handover', () => {
  const handOver = (sender, customers, owner) =>
    sender.fetchStatus('POST', '/customers/handover', {
      customerIds: customers.map(({ id }) => id),
      ownerId: owner.id,
    });

  test('changes the owner', async () => {
    const { manager, customer } = await fixture.createTeam();
    await handOver(manager, [customer], manager);
    expect(await listOwnerIds(manager)).toEqual([manager.id]);
  });

  test("moves only the future stops of each customer's own owner", async () => {
    const { admin, manager, rep, peer, customer } = await fixture.createTeam();
    const peerCustomer = await peer.post('/customers', aCustomer());
    await addStop(rep, customer, YESTERDAY);
    await addStop(rep, customer, TOMORROW);
    await addStop(rep, peerCustomer, TODAY);
    await addStop(rep, await rep.post('/customers', aCustomer()), NEXT_WEEK);
    await handOver(admin, [customer, peerCustomer], manager);
    expect(await listStopDates(manager)).toEqual([TOMORROW]);
  });

  test('moves nothing when repeated', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    await addStop(rep, customer);
    const request = { customerIds: [customer.id], ownerId: manager.id };
    await manager.post('/customers/handover', request);
    expect(await manager.post('/customers/handover', request)).toEqual({
      customerCount: 0,
      stopCount: 0,
      hasMore: false,
    });
  });

  test("applies the access rule to every customer's owner", async () => {
    const { manager, peer, customer } = await fixture.createTeam();
    const peerCustomer = await peer.post('/customers', aCustomer());
    expect(await handOver(manager, [customer, peerCustomer], manager)).toBe('403 managers_only');
  });

  test('rejects a deactivated recipient', async () => {
    const { admin, peer, customer } = await fixture.createTeam();
    await admin.patch(`/members/${peer.id}`, { active: false });
    expect(await handOver(admin, [customer], peer)).toBe('409 inactive_recipient');
  });

  test('rejects more ids than one chunk', async () => {
    const admin = await fixture.createAdmin();
    const customers = buildArray(LIMITS.handoverChunk + 1, () => aCustomer());
    expect(await handOver(admin, customers, admin)).toBe('400 invalid');
  });
});

describe('POST /members/:id/deactivate', () => {
  const deactivateMember = (sender, member, body = {}) =>
    sender.fetchStatus('POST', `/members/${member.id}/deactivate`, body);

  test("revokes the member's token", async () => {
    const { admin, rep } = await fixture.createTeam();
    await deactivateMember(admin, rep);
    expect(await rep.fetchStatus('GET', '/sync')).toBe('401 unauthorized');
  });

  test('moves customers to customersTo', async () => {
    const { admin, rep, peer } = await fixture.createTeam();
    await deactivateMember(admin, rep, { customersTo: peer.id });
    expect(await listOwnerIds(admin)).toEqual([peer.id]);
  });

  test('moves future stops to stopsTo', async () => {
    const { admin, rep, peer, customer } = await fixture.createTeam();
    for (const date of [YESTERDAY, TOMORROW]) await addStop(rep, customer, date);
    await deactivateMember(admin, rep, { stopsTo: peer.id });
    expect(await listStopDates(peer)).toEqual([TOMORROW]);
  });

  test('deletes future stops if stopsTo is null', async () => {
    const { admin, rep, customer } = await fixture.createTeam();
    for (const date of [YESTERDAY, TOMORROW]) await addStop(rep, customer, date);
    await deactivateMember(admin, rep, { stopsTo: null });
    expect(await listStops(admin, rep)).toMatchObject([{ date: YESTERDAY }]);
  });

  test('moves direct reports to subordinatesTo', async () => {
    const { admin, manager, rep } = await fixture.createTeam();
    await deactivateMember(admin, manager, { subordinatesTo: admin.id });
    expect((await rep.get('/me')).managerId).toBe(admin.id);
  });

  test('leaves omitted records for a later request', async () => {
    const { admin, rep, peer, customer } = await fixture.createTeam();
    await addStop(rep, customer);
    await deactivateMember(admin, rep);
    const request = { customersTo: peer.id, stopsTo: peer.id };
    expect(await admin.post(`/members/${rep.id}/deactivate`, request)).toEqual({
      customerCount: 1,
      stopCount: 1,
      hasMore: false,
    });
  });

  test.each(['customersTo', 'stopsTo', 'subordinatesTo'])(
    "rejects another team's member in %s",
    async (field) => {
      const { admin, rep } = await fixture.createTeam();
      const { id } = await fixture.createAdmin();
      expect(await deactivateMember(admin, rep, { [field]: id })).toBe('404 not_found');
    },
  );

  test.each(['customersTo', 'stopsTo'])('rejects the member themselves in %s', async (field) => {
    const { admin, rep } = await fixture.createTeam();
    expect(await deactivateMember(admin, rep, { [field]: rep.id })).toBe('409 inactive_recipient');
  });

  test('keeps the member signed in after a rejected request', async () => {
    const { admin, rep } = await fixture.createTeam();
    await deactivateMember(admin, rep, { customersTo: randomUUID() });
    expect(await rep.fetchStatus('GET', '/sync')).toBe('200');
  });

  test('rejects the last admin', async () => {
    const admin = await fixture.createAdmin();
    expect(await deactivateMember(admin, admin)).toBe('409 last_admin');
  });
});

describe('GET /members/:id/assignments', () => {
  test('counts customers, and the open stops within the range', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    for (const date of [YESTERDAY, TODAY, TOMORROW, NEXT_WEEK]) await addStop(rep, customer, date);
    expect(await manager.get(`/members/${rep.id}/assignments?to=${TOMORROW}`)).toMatchObject({
      customerCount: 1,
      stopCount: 2,
    });
  });

  test.each([
    ['12:04', '12:00'],
    ['12:05', '12:05'],
  ])('after pulls at 12:00 and %s, lastSyncedAt is %s', async (time, expectedTime) => {
    const { admin, rep } = await fixture.createTeam();
    await rep.pullChanges();
    fixture.clock.set(at(time));
    await rep.pullChanges();
    expect((await admin.get(`/members/${rep.id}/assignments`)).lastSyncedAt).toBe(at(expectedTime));
  });

  test('oldestDeviceSyncAt reports a silent device after another device pulls', async () => {
    const { admin, rep } = await fixture.createTeam();
    await rep.pullChanges();
    fixture.clock.set(at('15:00'));
    const secondToken = await issueToken(fixture.server.db, rep.id, at('15:00'));
    await createClient(fixture.server.url, secondToken).pullChanges();
    expect(await admin.get(`/members/${rep.id}/assignments`)).toMatchObject({
      lastSyncedAt: at('15:00'),
      oldestDeviceSyncAt: at('12:00'),
    });
  });
});
