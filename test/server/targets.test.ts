import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aCustomer } from '../support/samples';
import { buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

async function fetchItem(viewer, member, month = '2027-01') {
  const { items } = await viewer.get(`/targets?month=${month}`);
  return items.find(({ userId }) => userId === member.id);
}

test('the list has only the viewer and the members below', async () => {
  const { manager, rep } = await fixture.createTeam();
  const { items } = await manager.get('/targets?month=2027-01');
  expect(items.map(({ userId }) => userId).sort()).toEqual([manager.id, rep.id].sort());
});

test('an item has the targets of the month and of the month before', async () => {
  const { manager, rep } = await fixture.createTeam();
  await manager.post('/targets', { userId: rep.id, month: '2026-12', visits: 90 });
  await manager.post('/targets', { userId: rep.id, month: '2027-01', visits: 100 });
  expect(await fetchItem(manager, rep)).toMatchObject({
    previousTarget: { visits: 90 },
    target: { visits: 100 },
  });
});

test('actual counts submitted visits, with their corrected totals', async () => {
  const { manager, rep, customer } = await fixture.createTeam();
  const orderLines = buildOrderLines();
  await rep.post('/visits', buildVisit(customer, { orderLines }));
  await rep.post('/visits', buildVisit(customer, { orderLines, status: 'draft' }));
  const { id: visitId } = await rep.post('/visits', buildVisit(customer, { orderLines }));
  await manager.post('/orderCorrections', {
    id: randomUUID(),
    visitId,
    orderLines: orderLines.slice(1),
    reason: 'Out of stock',
  });
  expect((await fetchItem(manager, rep)).actual).toEqual({
    visits: 2,
    orderAmount: '53.50',
    newCustomers: 1,
  });
});

test("a new customer counts for the month in the member's time zone", async () => {
  const { admin, rep } = await fixture.createTeam();
  await admin.patch(`/members/${rep.id}`, { timeZone: 'Europe/London' });
  await rep.post('/customers', aCustomer({ createdAt: '2026-12-31T23:30:00Z' }));
  expect((await fetchItem(admin, rep, '2026-12')).actual.newCustomers).toBe(1);
});

test('a deactivated member with results is listed apart from the active members', async () => {
  const { admin, manager, rep, customer } = await fixture.createTeam();
  await rep.post('/visits', buildVisit(customer, { orderLines: buildOrderLines() }));
  await admin.patch(`/members/${rep.id}`, { active: false });
  expect(await manager.get('/targets?month=2027-01')).toMatchObject({
    items: [{ userId: manager.id }],
    deactivatedItems: [{ userId: rep.id, actual: { orderAmount: '45.50' } }],
  });
});

test('a deactivated member is omitted from a month without figures', async () => {
  const { admin, manager, rep } = await fixture.createTeam();
  await admin.patch(`/members/${rep.id}`, { active: false });
  expect((await manager.get('/targets?month=2027-02')).deactivatedItems).toEqual([]);
});
