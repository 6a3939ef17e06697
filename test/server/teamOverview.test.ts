import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/domain/days';
import { aClockIn, aCustomer, aPing, at, northOfShop, SHOP, TODAY } from '../support/samples';
import { BANDUNG, createStreet, createTileSource } from './maps/fixtures';
import { buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture({
  tileSource: createTileSource([createStreet('Jl. Braga', BANDUNG, 10)]),
});
const YESTERDAY = addDays(TODAY, -1);

const fetchMembers = async (viewer) => (await viewer.get('/activity')).items;
const fetchMemberIds = async (viewer) => (await fetchMembers(viewer)).map(({ userId }) => userId);
const fetchOnlyMember = async (viewer) => (await fetchMembers(viewer))[0];

describe('the members', () => {
  test('are the subordinates at any depth', async () => {
    const { admin, manager, rep } = await fixture.createTeam();
    const director = await fixture.addMember(admin, 'manager');
    await admin.patch(`/members/${manager.id}`, { managerId: director.id });
    expect((await fetchMemberIds(director)).sort()).toEqual([manager.id, rep.id].sort());
  });

  test('are everyone else for an admin', async () => {
    const { admin, manager, rep, peer } = await fixture.createTeam();
    expect((await fetchMemberIds(admin)).sort()).toEqual([manager.id, rep.id, peer.id].sort());
  });

  test('are empty for a rep', async () => {
    const { rep } = await fixture.createTeam();
    expect(await fetchMemberIds(rep)).toEqual([]);
  });

  test('exclude a deactivated member', async () => {
    const { admin, peer } = await fixture.createTeam();
    await admin.patch(`/members/${peer.id}`, { active: false });
    expect(await fetchMemberIds(admin)).not.toContain(peer.id);
  });

  test('exclude a rep who moved to another manager', async () => {
    const { admin, manager, rep } = await fixture.createTeam();
    await admin.patch(`/members/${rep.id}`, { managerId: admin.id });
    expect(await fetchMemberIds(manager)).toEqual([]);
  });
});

describe('the counts', () => {
  test('of today include only submitted visits', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    for (const fields of [{ orderLines: buildOrderLines() }, {}, { status: 'in_progress' }])
      await rep.post('/visits', buildVisit(customer, fields));
    const { counts } = await fetchOnlyMember(manager);
    expect(counts).toMatchObject({ visits: 2, orders: 1, orderTotal: '45.50', hours: 4 });
  });

  test('of the month start on its first date', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    for (const date of ['2026-12-31', '2027-01-01', TODAY]) {
      await rep.post('/attendance', aClockIn({ inAt: at('08:00', date) }));
      await rep.post('/visits', buildVisit(customer, { checkInAt: at('09:00', date) }));
    }
    expect((await fetchOnlyMember(manager)).monthVisitCount).toBe(2);
  });

  test("include the current month's visit target", async () => {
    const { manager, rep } = await fixture.createTeam();
    await manager.post('/targets', { userId: rep.id, month: '2027-01', visits: 160 });
    await manager.post('/targets', { userId: rep.id, month: '2027-02', visits: 140 });
    expect((await fetchOnlyMember(manager)).monthVisitTarget).toBe(160);
  });

  test('of stops exclude deleted ones', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    const addStop = ({ id }) => rep.post('/plans', { date: TODAY, customerId: id });
    await addStop(customer);
    await addStop(await rep.post('/customers', aCustomer()));
    const { id } = await addStop(await rep.post('/customers', aCustomer()));
    await rep.post('/plans', { id, deleted: true });
    await rep.post('/visits', buildVisit(customer));
    expect(await fetchOnlyMember(manager)).toMatchObject({ stopCount: 2, visitedStopCount: 1 });
  });

  test("use the current date in the member's own time zone", async () => {
    const { admin, manager, rep, customer } = await fixture.createTeam();
    await admin.patch(`/members/${rep.id}`, { timeZone: 'America/Los_Angeles' });
    await rep.post('/attendance', aClockIn({ inAt: at('01:00') }));
    await rep.post('/visits', buildVisit(customer, { checkInAt: at('02:00') }));
    const expectedMember = { date: YESTERDAY, counts: { visits: 1, hours: 11 } };
    expect(await fetchOnlyMember(manager)).toMatchObject(expectedMember);
  });
});

describe('the status', () => {
  test.each([
    ['in', '11:56'],
    ['no_signal', '08:00'],
  ])('is %s at 12:00 after a last ping at %s', async (expectedStatus, pingTime) => {
    const { manager, rep } = await fixture.createTeam();
    await rep.post('/pings', { pings: [aPing(at(pingTime))] });
    expect((await fetchOnlyMember(manager)).status).toBe(expectedStatus);
  });

  test('is in_visit, with the customer, after a check-in', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    await rep.post('/visits', buildVisit(customer, { status: 'in_progress' }));
    expect(await fetchOnlyMember(manager)).toMatchObject({
      status: 'in_visit',
      openVisit: { customerName: 'Toko Sari', checkInAt: at('09:00') },
    });
  });

  test('ignores a discarded check-in', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    const { id } = await rep.post('/visits', buildVisit(customer, { status: 'in_progress' }));
    await rep.post('/visits', { id, deleted: true });
    expect((await fetchOnlyMember(manager)).openVisit).toBeNull();
  });

  test.each([
    ['out', at('23:59:30')],
    ['not_in', at('00:01', addDays(TODAY, 1))],
  ])('is %s at %s without a clock-out', async (expectedStatus, now) => {
    const { manager } = await fixture.createTeam();
    fixture.clock.set(now);
    expect((await fetchOnlyMember(manager)).status).toBe(expectedStatus);
  });
});

describe('the last position', () => {
  test.each([
    ['ping', '10:00', { ...northOfShop(500), at: at('10:00') }],
    ['check-in', '08:30', { ...SHOP, at: at('09:00') }],
  ])('is the %s if that is the latest', async (_source, pingTime, expectedPosition) => {
    const { manager, rep, customer } = await fixture.createTeam();
    await rep.post('/visits', buildVisit(customer));
    await rep.post('/pings', { pings: [aPing(at(pingTime), 500)] });
    expect((await fetchOnlyMember(manager)).lastPosition).toMatchObject(expectedPosition);
  });

  test("is the previous workday's clock-out before the next clock-in", async () => {
    const { manager, rep } = await fixture.createTeam();
    await rep.post('/attendance', aClockIn({ outAt: at('11:00'), outLat: 1, outLng: 2 }));
    fixture.clock.set(at('07:00', addDays(TODAY, 3)));
    const { lastPosition } = await fetchOnlyMember(manager);
    expect(lastPosition).toMatchObject({ lat: 1, lng: 2, at: at('11:00') });
  });

  test('keeps its recorded time after an attendance correction', async () => {
    const { manager, rep } = await fixture.createTeam();
    const correction = { id: randomUUID(), userId: rep.id, date: TODAY, reason: 'Started late' };
    await manager.post('/attendanceCorrections', { ...correction, inAt: at('11:55') });
    expect((await fetchOnlyMember(manager)).lastPosition.at).toBe(at('08:00'));
  });

  test('is null for a member who has never clocked in', async () => {
    const admin = await fixture.createAdmin();
    await fixture.addMember(admin);
    expect((await fetchOnlyMember(admin)).lastPosition).toBeNull();
  });

  test('has the street and town once the lookup has finished', async () => {
    const { manager, rep } = await fixture.createTeam();
    await rep.post('/pings', { pings: [{ ...BANDUNG, at: at('11:56') }] });
    const fetchAddress = async () => (await fetchOnlyMember(manager)).lastPosition.address;
    await expect.poll(fetchAddress, { timeout: 30_000, interval: 250 }).toBe('Jl. Braga, Bandung');
  });
});
