import { describe, expect, test } from 'vitest';
import { writeTeam } from '../../server/src/ledger/ledger';
import { MINUTE } from '../../src/domain/clock';
import { addDays, toInstant } from '../../src/domain/days';
import { aClockIn, aPing, at, SHOP, TODAY } from '../support/samples';
import { countBlockedSessions } from './support/blockedSessions';
import { buildArray, buildOperation, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const addMinutesToClockIn = (minutes: number) =>
  toInstant(Date.parse(at('08:00')) + minutes * MINUTE);
const listDays = async (client, month = '2027-01') =>
  (await client.get(`/attendance?month=${month}`)).items;

describe('clocking in and out', () => {
  test('31 January 23:30 to 1 February 08:30 UTC is 9.00 hours on 1 February in Jakarta', async () => {
    const rep = await fixture.createAdmin();
    fixture.clock.set('2027-02-01T09:00:00Z');
    const clockIn = aClockIn({ inAt: '2027-01-31T23:30:00Z' });
    await rep.post('/attendance', clockIn);
    await rep.post('/attendance', { ...clockIn, outAt: '2027-02-01T08:30:00Z' });
    expect(await listDays(rep, '2027-01')).toEqual([]);
    expect(await listDays(rep, '2027-02')).toMatchObject([
      { attendance: { date: '2027-02-01', state: 'out' }, counts: { hours: 9 } },
    ]);
  });

  test('concurrent clock-ins give one record with the earliest time', async () => {
    const rep = await fixture.createAdmin();
    const clockIns = ['08:10', '07:55', '08:00'].map((time) => aClockIn({ inAt: at(time) }));
    await Promise.all(clockIns.map((clockIn) => rep.post('/attendance', clockIn)));
    expect((await rep.pullChanges()).attendance).toMatchObject([
      { inAt: at('07:55'), state: 'in' },
    ]);
  });

  test("a change of the member's time zone does not split an open day", async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.patch(`/members/${rep.id}`, { timeZone: 'America/Lima' });
    await rep.post('/visits', buildVisit(customer));
    await rep.post('/attendance', aClockIn({ outAt: at('11:00') }));
    expect(await listDays(rep)).toMatchObject([{ counts: { visits: 1, hours: 3 } }]);
  });

  test('an earlier clock-in clears the outside_hours flag of a visit that it covers', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = await rep.post('/visits', buildVisit(customer, { checkInAt: at('07:30') }));
    expect(visit.flags).toEqual([{ kind: 'outside_hours' }]);
    await rep.post('/attendance', aClockIn({ inAt: at('07:00') }));
    expect((await rep.get(`/visits/${visit.id}`)).flags).toEqual([]);
  });

  test('a clock-out flags later visits as outside_hours', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = await rep.post('/visits', buildVisit(customer, { checkInAt: at('11:30') }));
    await rep.post('/attendance', aClockIn({ outAt: at('11:00') }));
    expect((await rep.get(`/visits/${visit.id}`)).flags).toEqual([{ kind: 'outside_hours' }]);
  });
});

describe('the device clock', () => {
  test('Device-Time 08:00 at 09:40 is flagged as 100 minutes off', async () => {
    const rep = await fixture.createAdmin();
    fixture.clock.set(at('09:40'));
    const { flags } = await rep.post('/attendance', aClockIn(), { 'device-time': at('08:00') });
    expect(flags).toEqual([{ kind: 'wrong_clock', minutes: 100 }]);
  });

  test('a correct device that syncs 6 hours late is not flagged', async () => {
    const rep = await fixture.createAdmin();
    fixture.clock.set(at('14:00'));
    const { flags } = await rep.post('/attendance', aClockIn(), { 'device-time': at('14:00') });
    expect(flags).toEqual([]);
  });

  test('ranBackMs flags the record as clock_ran_back', async () => {
    const rep = await fixture.createAdmin();
    await rep.pushOperations(buildOperation('attendance', aClockIn(), { ranBackMs: 30 * MINUTE }));
    const [day] = (await rep.pullChanges()).attendance;
    expect(day.flags).toEqual([{ kind: 'clock_ran_back', minutes: 30 }]);
  });
});

describe('a mocked fix is stored and flagged to the manager', () => {
  const flags = [{ kind: 'mocked_fix' }];

  test('on a clock-in', async () => {
    const { manager, rep } = await fixture.createTeam();
    await rep.post('/attendance', aClockIn({ inAt: at('07:00'), inMocked: true }));
    const { items } = await manager.get(`/attendance?month=2027-01&userId=${rep.id}`);
    expect(items).toMatchObject([{ attendance: { inMocked: true, flags } }]);
  });

  test('on a check-in', async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    const { id } = await rep.post('/visits', buildVisit(customer, { checkInMocked: true }));
    expect(await manager.get(`/visits/${id}`)).toMatchObject({ checkInMocked: true, flags });
  });
});

describe('pings', () => {
  test('96 pings with 33 m of jitter at 40 m accuracy, and one 2.2 km away at 1,500 m, give 0.0 km', async () => {
    const { rep } = await fixture.createSoloTeam();
    fixture.clock.set(at('17:00'));
    const jitter = buildArray(96, (index) =>
      aPing(addMinutesToClockIn(5 * index + 1), (index % 2) * 33, 40),
    );
    const outlier = aPing(addMinutesToClockIn(63), 2_200, 1_500);
    expect(await rep.post('/pings', { pings: [...jitter, outlier] })).toEqual({ kept: 97 });
    expect((await rep.pullChanges()).travel).toMatchObject([{ date: TODAY, distanceKm: 0 }]);
  });

  test('a move of 0.01° of latitude gives 1.11 km', async () => {
    const { rep } = await fixture.createSoloTeam();
    await rep.post('/pings', { pings: [{ ...aPing(at('08:05')), lat: SHOP.lat + 0.01 }] });
    expect((await rep.pullChanges()).travel[0].distanceKm).toBe(1.11);
  });

  test("pings of an open day are stored while another transaction holds the team's lock", async () => {
    const { rep } = await fixture.createSoloTeam();
    const { result } = await writeTeam(fixture.server.db, rep.teamId, () =>
      rep.post('/pings', { pings: [aPing(at('08:05'), 400)] }),
    );
    expect(result).toEqual({ kept: 1 });
  });

  test("a ping does not deadlock with a write that locks two of the rep's days one at a time", async () => {
    const { db } = fixture.server;
    const { rep } = await fixture.createSoloTeam();
    const yesterday = addDays(TODAY, -1);
    await rep.post('/attendance', aClockIn({ inAt: at('08:00', yesterday) }));
    const { attendance } = await rep.pullChanges();
    const [firstId, secondId] = attendance.map(({ id }) => id).sort();

    const { result } = await writeTeam(db, rep.teamId, async (ledger) => {
      await ledger.attendance.one({ id: secondId });
      const pendingStatus = rep.fetchStatus('POST', '/pings', { pings: [aPing(at('08:05'))] });
      await expect.poll(() => countBlockedSessions(db), { timeout: 20_000 }).toBe(1);
      await ledger.attendance.one({ id: firstId });
      return { pendingStatus };
    });
    expect(await result.pendingStatus).toBe('200');
  });

  test('pings of an open day update travel without advancing the cursor', async () => {
    const { rep } = await fixture.createSoloTeam();
    const { cursor } = await rep.pullChanges();
    await rep.post('/pings', { pings: [aPing(at('08:05'), 400)] });
    expect(await rep.pullChanges(cursor)).toMatchObject({ cursor, travel: [{ distanceKm: 0.4 }] });
  });

  test('pings of a closed day put its new distance in the feed', async () => {
    const rep = await fixture.createAdmin();
    await rep.post('/attendance', aClockIn({ outAt: at('11:00') }));
    const { cursor } = await rep.pullChanges();
    await rep.post('/pings', { pings: [aPing(at('08:10'), 700)] });
    expect((await rep.pullChanges(cursor)).attendance).toMatchObject([{ distanceKm: 0.7 }]);
  });

  test('concurrent requests all count toward the distance', async () => {
    const { rep } = await fixture.createSoloTeam();
    const pings = buildArray(10, (index) =>
      aPing(addMinutesToClockIn(index + 1), index % 2 ? 0 : 200),
    );
    await Promise.all(pings.map((ping) => rep.post('/pings', { pings: [ping] })));
    expect((await rep.pullChanges()).travel[0].distanceKm).toBe(2);
  });

  test.each([
    ['a ping before the clock-in', ['07:59', '08:05']],
    ['a duplicate ping', ['08:05', '08:05']],
  ])('%s is dropped', async (_description, times) => {
    const { rep } = await fixture.createSoloTeam();
    const pings = times.map((time) => aPing(at(time)));
    expect(await rep.post('/pings', { pings })).toEqual({ kept: 1 });
  });

  test('a clock-out deletes the stored pings that follow it', async () => {
    const { rep } = await fixture.createSoloTeam();
    await rep.post('/pings', { pings: [aPing(at('08:05')), aPing(at('11:30'))] });
    await rep.post('/attendance', aClockIn({ outAt: at('11:00') }));
    const query = fixture.server.db.selectFrom('pings').select('at').where('userId', '=', rep.id);
    expect(await query.execute()).toEqual([{ at: at('08:05') }]);
  });
});
