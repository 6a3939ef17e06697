import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aCustomer, aPing, at, northOfShop, SHOP, TODAY, TOMORROW } from '../support/samples';
import { buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const fetchDay = (viewer, member, date = TODAY) =>
  viewer.get(`/activity/${member.id}?date=${date}`);

test('visits are in check-in order', async () => {
  const { manager, rep, customer } = await fixture.createTeam();
  for (const time of ['10:00', '09:00'])
    await rep.post('/visits', buildVisit(customer, { checkInAt: at(time) }));
  const { visits } = await fetchDay(manager, rep);
  expect(visits.map(({ checkInAt }) => checkInAt)).toEqual([at('09:00'), at('10:00')]);
});

test('a visit has the count of its comments', async () => {
  const { manager, rep, customer } = await fixture.createTeam();
  const { id: refId } = await rep.post('/visits', buildVisit(customer));
  await rep.post('/visits', buildVisit(customer, { checkInAt: at('10:00') }));
  await manager.post('/guidance', { id: randomUUID(), refType: 'visit', refId, text: 'Well done' });
  const { visits } = await fetchDay(manager, rep);
  expect(visits.map(({ commentCount }) => commentCount)).toEqual([1, 0]);
});

test("a report's comment count excludes the comments on a visit with the same id", async () => {
  const { manager, rep, customer } = await fixture.createTeam();
  const { id: refId } = await rep.post('/visits', buildVisit(customer));
  await rep.post('/reports', { id: refId, date: TODAY });
  await manager.post('/guidance', { id: randomUUID(), refType: 'visit', refId, text: 'Well done' });
  expect((await fetchDay(manager, rep)).report).toMatchObject({ id: refId, commentCount: 0 });
});

test('the trail omits inaccurate pings', async () => {
  const { manager, rep } = await fixture.createTeam();
  await rep.post('/pings', { pings: [aPing(at('09:00'), 500), aPing(at('09:05'), 2_200, 1_500)] });
  expect((await fetchDay(manager, rep)).trail).toEqual([SHOP, northOfShop(500)]);
});

test('stops are in plan order, with their customer and status', async () => {
  const { manager, rep, customer } = await fixture.createTeam();
  const otherCustomer = await rep.post('/customers', aCustomer({ name: 'Berkah Mart' }));
  for (const { id } of [otherCustomer, customer])
    await rep.post('/plans', { date: TODAY, customerId: id });
  await rep.post('/visits', buildVisit(customer));
  expect((await fetchDay(manager, rep)).stops).toMatchObject([
    { customerName: 'Berkah Mart', status: 'planned', ...SHOP },
    { customerName: 'Toko Sari', status: 'visited', ...SHOP },
  ]);
});

test('a draft report is omitted', async () => {
  const { manager, rep } = await fixture.createTeam();
  await rep.post('/reports', { date: TODAY, status: 'draft' });
  expect((await fetchDay(manager, rep)).report).toBeNull();
});

test('a submitted report is included', async () => {
  const { manager, rep } = await fixture.createTeam();
  const { id } = await rep.post('/reports', { date: TODAY, summary: 'A good day' });
  expect((await fetchDay(manager, rep)).report).toMatchObject({ id, summary: 'A good day' });
});

test("a date without activity has its month's progress", async () => {
  const { manager, rep, customer } = await fixture.createTeam();
  const target = { visits: 160, orderAmount: '12000.00', newCustomers: 8 };
  await manager.post('/targets', { userId: rep.id, month: '2027-01', ...target });
  await rep.post('/visits', buildVisit(customer, { orderLines: buildOrderLines() }));
  expect((await fetchDay(manager, rep, '2027-01-03')).monthProgress).toEqual({
    month: '2027-01',
    actual: { visits: 1, orderAmount: '45.50', newCustomers: 1 },
    target,
  });
});

test('a past day without a clock-out has unconfirmed hours', async () => {
  const { manager, rep } = await fixture.createTeam();
  fixture.clock.set(at('08:00', TOMORROW));
  expect((await fetchDay(manager, rep)).counts.hoursUnconfirmed).toBe(true);
});

test("`date` defaults to the current date in the member's time zone", async () => {
  const { admin, peer } = await fixture.createTeam();
  await admin.patch(`/members/${peer.id}`, { timeZone: 'America/Los_Angeles' });
  expect((await admin.get(`/activity/${peer.id}`)).date).toBe('2027-01-20');
});

test('an impossible `date` returns 400', async () => {
  const admin = await fixture.createAdmin();
  const path = `/activity/${admin.id}?date=2027-02-30`;
  expect(await admin.fetchStatus('GET', path)).toBe('400 invalid');
});
