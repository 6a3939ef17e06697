// Clients generate ids, so a caller can put the id of someone else's record on a record of their own.
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { aClockIn, TODAY } from '../../support/samples';
import { buildOperation, buildOrderLines, buildVisit } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { buildBatchReceipt } from './operationRows';

const fixture = createServerFixture();
let team;

beforeAll(async () => {
  team = await fixture.createTeam();
  await team.admin.post('/attendance', aClockIn());
});

test.each([
  ['/attendance', () => aClockIn()],
  ['/reports', () => ({ date: TODAY })],
  ['/plans', () => ({ date: TODAY, customerId: team.customer.id })],
])(
  "POST %s with the id of another member's record creates a separate record",
  async (path, buildRecord) => {
    const { id } = await team.rep.post(path, buildRecord());
    expect((await team.peer.post(path, { ...buildRecord(), id })).id).not.toBe(id);
  },
);

test("POST /targets with the id of another member's target creates a separate record", async () => {
  const { id } = await team.admin.post('/targets', { userId: team.peer.id, month: '2027-01' });
  const target = await team.manager.post('/targets', { id, userId: team.rep.id, month: '2027-01' });
  expect(target.id).not.toBe(id);
});

test.each(['admin', 'peer'])("%s cannot overwrite a rep's open visit", async (sender) => {
  const visit = buildVisit(team.customer, { status: 'in_progress' });
  await team.rep.post('/visits', visit);
  expect(await team[sender].fetchStatus('POST', '/visits', visit)).toBe('404 not_found');
});

test('a new comment cannot overwrite an inaccessible one', async () => {
  const id = randomUUID();
  async function buildComment(owner) {
    const report = await owner.post('/reports', { date: TODAY });
    return { id, refType: 'report', refId: report.id, text: 'Good' };
  }
  await team.admin.post('/guidance', await buildComment(team.peer));
  expect(await team.manager.fetchStatus('POST', '/guidance', await buildComment(team.rep))).toBe(
    '404 not_found',
  );
});

test("another member's operation id does not return their record", async () => {
  const operation = buildOperation('reports', { date: TODAY });
  await team.rep.pushOperations(operation);
  const headers = { 'idempotency-key': operation.id };
  expect((await team.peer.post('/reports', operation.record, headers)).userId).toBe(team.peer.id);
});

test("a former manager's repeated operation no longer returns the record", async () => {
  const { admin, manager, rep } = await fixture.createTeam();
  const target = { userId: rep.id, month: '2027-01' };
  const headers = { 'idempotency-key': randomUUID() };
  await manager.post('/targets', target, headers);
  await admin.patch(`/members/${rep.id}`, { managerId: admin.id });
  expect(await manager.fetchStatus('POST', '/targets', target, headers)).toBe('404 not_found');
});

test("a batch receipt with another team's visitId does not export that order", async () => {
  const visit = await team.rep.post(
    '/visits',
    buildVisit(team.customer, { orderLines: buildOrderLines() }),
  );
  const otherTeamAdmin = await fixture.createAdmin();
  const batchId = randomUUID();
  await otherTeamAdmin.post('/orderBatchReceipts', buildBatchReceipt(batchId, visit.id));
  const csv = String(await otherTeamAdmin.get(`/order-batches/${batchId}.csv`));
  expect(csv).not.toContain(visit.orderLines[0].productName);
});

test('PATCH /me ignores id, teamId and role', async () => {
  const account = await team.peer.get('/me');
  await team.peer.patch('/me', {
    ...account,
    id: team.admin.id,
    teamId: randomUUID(),
    role: 'admin',
  });
  expect(await team.peer.get('/me')).toEqual(account);
});
