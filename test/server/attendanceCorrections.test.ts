import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aClockIn, aPing, at, TODAY, TOMORROW } from '../support/samples';
import { buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();
const YESTERDAY = '2027-01-20';
const MISSING_DAY = {
  date: YESTERDAY,
  inAt: at('08:00', YESTERDAY),
  outAt: at('16:00', YESTERDAY),
};

/** A team whose rep clocked in at 08:00. The default correction is from 07:30 to 11:30. */
async function createScenario() {
  const team = await fixture.createTeam();
  const buildCorrection = (fields = {}) => ({
    id: randomUUID(),
    userId: team.rep.id,
    date: TODAY,
    inAt: at('07:30'),
    outAt: at('11:30'),
    reason: 'Phone was flat',
    ...fields,
  });
  const correctDay = (fields) =>
    team.manager.post('/attendanceCorrections', buildCorrection(fields));
  const clockOut = (time) => team.rep.post('/attendance', aClockIn({ outAt: at(time) }));
  const fetchFirstDay = async () => (await team.rep.get('/attendance?month=2027-01')).items[0];
  return { ...team, buildCorrection, correctDay, clockOut, fetchFirstDay };
}

test('a correction confirms the hours of an automatically closed day', async () => {
  const { correctDay, fetchFirstDay } = await createScenario();
  fixture.clock.set(at('09:00', TOMORROW));
  await correctDay({ outAt: null });
  await correctDay();
  expect(await fetchFirstDay()).toMatchObject({
    attendance: { flags: [] },
    counts: { hours: 4, hoursUnconfirmed: false },
  });
});

test("recordedTimes keeps the member's own times through two corrections", async () => {
  const { correctDay, clockOut } = await createScenario();
  await clockOut('11:00');
  await correctDay();
  const { recordedTimes } = await correctDay({ inAt: at('07:00') });
  expect(recordedTimes).toEqual({ inAt: at('08:00'), outAt: at('11:00') });
});

test('a clock-out that arrives after a correction changes only recordedTimes', async () => {
  const { correctDay, clockOut } = await createScenario();
  const correctedDay = await correctDay();
  expect(await clockOut('11:00')).toEqual({
    ...correctedDay,
    recordedTimes: { inAt: at('08:00'), outAt: at('11:00') },
  });
});

test('a correction without outAt leaves the clock-out to the member', async () => {
  const { correctDay, clockOut } = await createScenario();
  await correctDay({ outAt: null });
  expect(await clockOut('11:00')).toMatchObject({ inAt: at('07:30'), outAt: at('11:00') });
});

test('an added day has confirmed hours and no position', async () => {
  const { correctDay, fetchFirstDay } = await createScenario();
  await correctDay(MISSING_DAY);
  expect(await fetchFirstDay()).toMatchObject({
    attendance: { date: YESTERDAY, inLat: null, recordedTimes: null },
    counts: { hours: 8, hoursUnconfirmed: false, distanceKm: 0 },
  });
});

test('a clock-in that arrives for an added day is stored as recordedTimes', async () => {
  const { rep, correctDay } = await createScenario();
  const { id } = await correctDay(MISSING_DAY);
  const inAt = at('09:00', YESTERDAY);
  expect(await rep.post('/attendance', aClockIn({ inAt }))).toMatchObject({
    id,
    ...MISSING_DAY,
    recordedTimes: { inAt, outAt: null },
  });
});

test('a correction clears outside_hours from a visit within the new hours', async () => {
  const { rep, customer, correctDay } = await createScenario();
  const { id } = await rep.post('/visits', buildVisit(customer, { checkInAt: at('07:45') }));
  await correctDay();
  expect((await rep.get(`/visits/${id}`)).flags).toEqual([]);
});

test('distanceKm follows the corrected hours when they shrink and grow again', async () => {
  const { rep, correctDay, clockOut } = await createScenario();
  await rep.post('/pings', { pings: [aPing(at('08:10'), 1_000), aPing(at('10:00'), 3_000)] });
  await clockOut('11:00');
  const shortenedDay = await correctDay({ outAt: at('09:00') });
  const restoredDay = await correctDay();
  expect([shortenedDay.distanceKm, restoredDay.distanceKm]).toEqual([1, 3]);
});

test('a ping that arrives during a mistaken correction counts once the hours are restored', async () => {
  const { rep, correctDay, clockOut } = await createScenario();
  await clockOut('11:00');
  await correctDay({ inAt: at('10:00') });
  await rep.post('/pings', { pings: [aPing(at('08:10'), 1_000)] });
  expect((await correctDay()).distanceKm).toBe(1);
});

test('correcting a missing clock-out deletes the later pings', async () => {
  const { rep, correctDay } = await createScenario();
  await rep.post('/pings', { pings: [aPing(at('09:00')), aPing(at('11:45'))] });
  await correctDay();
  const query = fixture.server.db.selectFrom('pings').select('at').where('userId', '=', rep.id);
  expect(await query.execute()).toEqual([{ at: at('09:00') }]);
});

test.each([
  ['manager', 'manager', '403 managers_only'],
  ['manager', 'peer', '404 not_found'],
  ['admin', 'admin', '200'],
])('a correction by the %s for the %s gets %s', async (sender, owner, expectedStatus) => {
  const scenario = await createScenario();
  const body = scenario.buildCorrection({ userId: scenario[owner].id });
  const status = await scenario[sender].fetchStatus('POST', '/attendanceCorrections', body);
  expect(status).toBe(expectedStatus);
});

test.each([
  ['reason: This is required.', { reason: '' }],
  ['outAt: The end cannot come before the start.', { outAt: at('07:00') }],
  ['outAt: This time has not come yet.', { outAt: at('17:00') }],
  ['inAt: This time must be on 2027-01-21.', { inAt: at('23:00', YESTERDAY) }],
  ['outAt: This is required.', { ...MISSING_DAY, outAt: null }],
])('an invalid correction is rejected with "%s"', async (expectedMessage, fields) => {
  const { manager, buildCorrection } = await createScenario();
  const { body } = await manager.sendRequest(
    'POST',
    '/attendanceCorrections',
    buildCorrection(fields),
  );
  expect(body.message).toBe(expectedMessage);
});
