import { expect, test } from 'vitest';
import { aCustomer, aLine, aProduct, at, TODAY, TOMORROW } from '../../support/samples';
import { buildArray, buildOperation, buildOrderLines, buildVisit } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { correctOrder, fetchInsights, fetchRecords, submitVisit } from './fixtures';

const fixture = createServerFixture();

test('closed shops and phone orders are counted separately within the visits', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  await rep.post('/visits', buildVisit(customer));
  await rep.post('/visits', buildVisit(customer, { outcome: 'shop_closed' }));
  await rep.post(
    '/visits',
    buildVisit(customer, { outcome: 'phone_order', orderLines: buildOrderLines() }),
  );
  expect((await fetchInsights(rep)).totals).toMatchObject({
    visitCount: 3,
    shopClosedCount: 1,
    phoneOrderCount: 1,
    orderCount: 1,
  });
});

test('the lines of a draft count only after its submission', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const visit = buildVisit(customer, { expenseLines: [{ type: 'gift', amount: '3.10' }] });
  await rep.post('/visits', { ...visit, status: 'draft' });
  expect((await fetchInsights(rep)).totals.expenseTotal).toBe('0.00');
  await rep.post('/visits', visit);
  expect((await fetchInsights(rep)).totals.expenseTotal).toBe('3.10');
});

test('an expense record sums the lines of one visit', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const expenseLines = [
    { type: 'gift', amount: '0.10' },
    { type: 'travel', amount: '0.20' },
  ];
  await rep.post('/visits', buildVisit(customer, { expenseLines }));
  expect((await fetchRecords(rep, 'expenses')).items).toMatchObject([
    { amount: '0.30', expenseTypes: ['gift', 'travel'] },
  ]);
});

test('a cancelled order is listed as a visit without an order', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const visit = await rep.post('/visits', buildVisit(customer, { orderLines: buildOrderLines() }));
  await correctOrder(rep, visit, []);
  expect((await fetchRecords(rep, 'visits')).items).toMatchObject([
    { hasOrder: false, correctionType: 'cancelled' },
  ]);
});

test('top products are ranked by corrected order value', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const [tea, rice] = [aProduct({ name: 'Tea' }), aProduct({ name: 'Rice', unitPrice: '4.00' })];
  const visit = await rep.post(
    '/visits',
    buildVisit(customer, { orderLines: [aLine(30, tea), aLine(5, rice)] }),
  );
  await correctOrder(rep, visit, [aLine(1, tea), aLine(5, rice)]);
  expect((await fetchInsights(rep)).topProducts).toEqual([
    { productId: rice.id, name: 'Rice', qty: 5, amount: '20.00' },
    { productId: tea.id, name: 'Tea', qty: 1, amount: '12.50' },
  ]);
});

test("productSales has only the value of productId's lines", async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const orderLines = buildOrderLines();
  await rep.post('/visits', buildVisit(customer, { orderLines }));
  const { items } = await fetchRecords(rep, 'productSales', { productId: orderLines[1].productId });
  expect(items).toMatchObject([{ qty: 2, amount: '8.00' }]);
});

test('date limits the records to that day', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const visit = await submitVisit(rep, customer, at('09:00', '2027-01-20'));
  await rep.post('/visits', buildVisit(customer));
  const { items } = await fetchRecords(rep, 'visits', { date: '2027-01-20' });
  expect(items).toMatchObject([{ id: visit.id }]);
});

test("stopCount excludes future stops and today's open stops", async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const unvisitedCustomer = await rep.post('/customers', aCustomer());
  for (const date of ['2027-01-20', TODAY, TOMORROW])
    await rep.post('/plans', { userId: rep.id, date, customerId: unvisitedCustomer.id });
  await rep.post('/plans', { userId: rep.id, date: TODAY, customerId: customer.id });
  await rep.post('/visits', buildVisit(customer));
  expect((await fetchInsights(rep)).totals).toMatchObject({ stopCount: 2, visitedStopCount: 1 });
});

test('the totals of stops count a skipped stop as not visited', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const skippedCustomer = await rep.post('/customers', aCustomer());
  const plan = { userId: rep.id, date: TODAY };
  await rep.post('/plans', { ...plan, customerId: customer.id });
  await rep.post('/plans', {
    ...plan,
    customerId: skippedCustomer.id,
    status: 'skipped',
    skipReason: 'Flooded road',
  });
  await rep.post('/visits', buildVisit(customer));
  expect((await fetchRecords(rep, 'stops')).totals).toMatchObject({
    count: 2,
    visitedStopCount: 1,
  });
});

test('totals cover all pages', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const orderLines = buildOrderLines();
  await rep.pushOperations(
    ...buildArray(51, () => buildOperation('visits', buildVisit(customer, { orderLines }))),
  );
  expect((await fetchRecords(rep, 'orders')).totals).toMatchObject({
    count: 51,
    amount: '2320.50',
  });
});

test('paging returns each visit once when check-in times are equal', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const visits = buildArray(51, () => buildVisit(customer));
  await rep.pushOperations(...visits.map((visit) => buildOperation('visits', visit)));
  const firstPage = await fetchRecords(rep, 'visits');
  const secondPage = await fetchRecords(rep, 'visits', { after: firstPage.next });
  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(visits.map(({ id }) => id).sort());
});
