import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { at, TODAY } from '../support/samples';
import { buildArray, buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

/** A team whose rep has submitted an order of 45.50. The default correction totals 25.00. */
async function createScenario() {
  const team = await fixture.createTeam();
  const visitInput = buildVisit(team.customer, { orderLines: buildOrderLines() });
  const visit = await team.rep.post('/visits', visitInput);
  const buildCorrection = (fields = {}) => ({
    id: randomUUID(),
    visitId: visit.id,
    reason: 'Wrong quantity',
    orderLines: [{ ...visitInput.orderLines[0], qty: 2 }],
    ...fields,
  });
  const correctOrder = (fields) => team.manager.post('/orderCorrections', buildCorrection(fields));
  const fetchVisit = () => team.rep.get(`/visits/${visit.id}`);
  const fetchCounts = async () => (await team.rep.get('/attendance?month=2027-01')).items[0].counts;
  return { ...team, visit, visitInput, buildCorrection, correctOrder, fetchVisit, fetchCounts };
}

test('a correction changes only the order, and records the author, time, reason and previous lines', async () => {
  const { manager, visit, correctOrder, fetchVisit } = await createScenario();
  const id = randomUUID();
  await correctOrder({ id });
  expect(await fetchVisit()).toEqual({
    ...visit,
    orderTotal: '25.00',
    orderLines: [expect.objectContaining({ qty: 2, lineTotal: '25.00' })],
    orderCorrections: [
      {
        id,
        type: 'corrected',
        authorId: manager.id,
        correctedAt: at('12:00'),
        reason: 'Wrong quantity',
        previousLines: visit.orderLines,
      },
    ],
  });
});

test("a correction in the next month counts for the visit's date", async () => {
  const { correctOrder, fetchCounts } = await createScenario();
  fixture.clock.set(at('09:00', '2027-02-02'));
  await correctOrder();
  expect(await fetchCounts()).toMatchObject({ orders: 1, orderTotal: '25.00' });
});

test('a cancelled order counts as a visit but not as an order', async () => {
  const { correctOrder, fetchCounts } = await createScenario();
  await correctOrder({ orderLines: [] });
  expect(await fetchCounts()).toMatchObject({ visits: 1, orders: 0, orderTotal: '0.00' });
});

test('a correction reinstates an order that was cancelled in the same push', async () => {
  const { manager, buildCorrection, fetchVisit } = await createScenario();
  await manager.pushOperations(
    buildOperation('orderCorrections', buildCorrection({ orderLines: [] })),
    buildOperation('orderCorrections', buildCorrection()),
  );
  expect(await fetchVisit()).toMatchObject({ orderTotal: '25.00', orderLines: [{ qty: 2 }] });
});

test('a report submitted after a correction has the corrected total', async () => {
  const { rep, correctOrder } = await createScenario();
  await correctOrder();
  expect((await rep.post('/reports', { date: TODAY })).orderTotal).toBe('25.00');
});

test('resending the original visit succeeds and keeps the correction', async () => {
  const { rep, visitInput, correctOrder } = await createScenario();
  await correctOrder({ orderLines: [] });
  const correctedVisit = await correctOrder();
  expect(await rep.post('/visits', visitInput)).toEqual(correctedVisit);
});

test('a repeated correction id does not undo a later correction', async () => {
  const { correctOrder } = await createScenario();
  const id = randomUUID();
  await correctOrder({ id });
  const cancelledVisit = await correctOrder({ orderLines: [] });
  expect(await correctOrder({ id })).toEqual(cancelledVisit);
});

test('a replayed correction does not undo a later correction', async () => {
  const { manager, buildCorrection, correctOrder, fetchVisit } = await createScenario();
  const cancelledVisit = await correctOrder({ orderLines: [] });
  await manager.pushOperations(
    buildOperation('orderCorrections', buildCorrection(), { replay: true, at: at('10:00') }),
  );
  expect(await fetchVisit()).toEqual(cancelledVisit);
});

test.each([
  ['rep', '403 managers_only'],
  ['peer', '404 not_found'],
  ['admin', '200'],
])('a correction by the %s gets %s', async (sender, expectedStatus) => {
  const scenario = await createScenario();
  const body = scenario.buildCorrection();
  expect(await scenario[sender].fetchStatus('POST', '/orderCorrections', body)).toBe(
    expectedStatus,
  );
});

test.each([
  ['a blank reason', { reason: '  ' }],
  ['no orderLines field', { orderLines: undefined }],
])('a correction with %s is invalid', async (_label, fields) => {
  const { manager, buildCorrection } = await createScenario();
  const body = buildCorrection(fields);
  expect(await manager.fetchStatus('POST', '/orderCorrections', body)).toBe('400 invalid');
});

test.each([
  ['has no order lines', {}],
  ['is in progress', { status: 'in_progress', orderLines: buildOrderLines() }],
])('a visit that %s cannot be corrected', async (_label, fields) => {
  const { manager, rep, customer, buildCorrection } = await createScenario();
  const { id: visitId } = await rep.post('/visits', buildVisit(customer, fields));
  const body = buildCorrection({ visitId });
  expect(await manager.fetchStatus('POST', '/orderCorrections', body)).toBe('409 not_an_order');
});

test('a correction past LIMITS.correctionsPerRecord is rejected', async () => {
  const { manager, buildCorrection } = await createScenario();
  const operations = buildArray(LIMITS.correctionsPerRecord + 1, () =>
    buildOperation('orderCorrections', buildCorrection()),
  );
  expect((await manager.pushOperations(...operations)).slice(-2)).toEqual([200, 409]);
});
