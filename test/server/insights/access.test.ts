import { expect, test } from 'vitest';
import { buildOrderLines, buildVisit } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { recordKindSchema } from '../../../src/domain/insights';
import { aCustomer, aProduct, TODAY } from '../../support/samples';
import { fetchInsights, fetchRecords } from './fixtures';

const fixture = createServerFixture();

async function fetchMemberIds(viewer, params = {}) {
  return new Set((await fetchInsights(viewer, params)).members.map(({ userId }) => userId));
}

test('a rep sees only their own figures', async () => {
  const { rep } = await fixture.createTeam();
  expect(await fetchMemberIds(rep)).toEqual(new Set([rep.id]));
});

test('managerId selects the manager and the members below', async () => {
  const { admin, manager, rep } = await fixture.createTeam();
  expect(await fetchMemberIds(admin, { managerId: manager.id })).toEqual(
    new Set([manager.id, rep.id]),
  );
});

test('userId selects one member', async () => {
  const { admin, manager } = await fixture.createTeam();
  expect(await fetchMemberIds(admin, { userId: manager.id })).toEqual(new Set([manager.id]));
});

test.each(['/insights?userId', '/insights?managerId', '/insights/records?kind=orders&userId'])(
  '%s outside the access scope responds 404',
  async (path) => {
    const { manager, peer } = await fixture.createTeam();
    expect(await manager.fetchStatus('GET', `${path}=${peer.id}&month=2027-01`)).toBe(
      '404 not_found',
    );
  },
);

test("each kind lists a rep's records for their manager and not for a peer", async () => {
  const { admin, manager, rep, peer, customer } = await fixture.createTeam();
  const [grade] = (await admin.pullChanges()).grades;
  await admin.post('/grades', { ...grade, visitIntervalDays: 7 });
  await rep.post('/customers', aCustomer({ gradeId: grade.id }));
  await rep.post('/plans', { userId: rep.id, date: TODAY, customerId: customer.id });
  for (const fields of [
    { outcome: 'shop_closed', expenseLines: [{ type: 'travel', amount: '2.00' }] },
    { outcome: 'phone_order', orderLines: buildOrderLines() },
    { stockLines: [{ productId: aProduct().id, productName: 'Tea', qty: 0 }] },
  ])
    await rep.post('/visits', buildVisit(customer, fields));

  for (const kind of recordKindSchema.options) {
    expect((await fetchRecords(manager, kind)).items, kind).not.toEqual([]);
    expect((await fetchRecords(peer, kind)).items, kind).toEqual([]);
  }
});

test('a deactivated member is listed for a month with visits', async () => {
  const { admin, manager, rep, customer } = await fixture.createTeam();
  await rep.post('/visits', buildVisit(customer, { orderLines: buildOrderLines() }));
  await admin.patch(`/members/${rep.id}`, { active: false });
  expect((await fetchInsights(manager)).members).toContainEqual(
    expect.objectContaining({ userId: rep.id, active: false, orderTotal: '45.50' }),
  );
});

test('a deactivated member is omitted from a month without figures', async () => {
  const { admin, manager, rep } = await fixture.createTeam();
  await admin.patch(`/members/${rep.id}`, { active: false });
  expect(await fetchMemberIds(manager)).toEqual(new Set([manager.id]));
});
