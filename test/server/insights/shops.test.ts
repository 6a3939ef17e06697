import { describe, expect, test } from 'vitest';
import { aCustomer, aProduct, at } from '../../support/samples';
import { buildArray, buildOperation } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import { fetchInsights, fetchRecords, submitVisit } from './fixtures';

const fixture = createServerFixture();

describe('soldOut', () => {
  /** A team whose rep counted 0 of `product` at `customer` on 30 December. */
  async function createScenario() {
    const team = await fixture.createTeam();
    const product = await team.admin.post('/products', aProduct());
    const submitCount = (member, checkInAt, qty) =>
      submitVisit(member, team.customer, checkInAt, {
        stockLines: [{ productId: product.id, qty }],
      });
    await submitCount(team.rep, at('09:00', '2026-12-30'), 0);
    const fetchShopCount = async (params = {}) =>
      (await fetchInsights(team.rep, params)).soldOut.shopCount;
    return { ...team, product, submitCount, fetchShopCount };
  }

  test('a later visit that does not count the product keeps it sold out', async () => {
    const { rep, customer, product } = await createScenario();
    await submitVisit(rep, customer, at('09:00'));
    expect((await fetchInsights(rep)).soldOut.items).toMatchObject([
      { customerId: customer.id, date: '2026-12-30', productNames: [product.name] },
    ]);
  });

  test('a product that was counted as 0 twice is listed once', async () => {
    const { rep, product, submitCount } = await createScenario();
    await submitCount(rep, at('09:00'), 0);
    expect((await fetchInsights(rep)).soldOut.items[0].productNames).toEqual([product.name]);
  });

  test('a later count by any member supersedes a count of 0', async () => {
    const { peer, submitCount, fetchShopCount } = await createScenario();
    await submitCount(peer, at('09:00'), 6);
    expect(await fetchShopCount()).toBe(0);
  });

  test('an earlier count that arrives later does not supersede a count of 0', async () => {
    const { rep, submitCount, fetchShopCount } = await createScenario();
    await submitCount(rep, at('09:00', '2026-12-29'), 6);
    expect(await fetchShopCount()).toBe(1);
  });

  test('counts after the requested month are ignored', async () => {
    const { rep, submitCount, fetchShopCount } = await createScenario();
    await submitCount(rep, at('09:00'), 6);
    expect(await fetchShopCount({ month: '2026-12' })).toBe(1);
  });

  test('a deactivated product is excluded', async () => {
    const { admin, product, fetchShopCount } = await createScenario();
    await admin.post('/products', { id: product.id, active: false });
    expect(await fetchShopCount()).toBe(0);
  });

  test('an archived customer is excluded', async () => {
    const { rep, customer, fetchShopCount } = await createScenario();
    await rep.post('/customers', { id: customer.id, archived: true });
    expect(await fetchShopCount()).toBe(0);
  });
});

describe('overdue', () => {
  async function createWeeklyGrade() {
    const { rep } = await fixture.createSoloTeam();
    const [grade] = (await rep.pullChanges()).grades;
    await rep.post('/grades', { ...grade, visitIntervalDays: 7 });
    return { rep, gradeId: grade.id };
  }

  test('a customer is overdue from visitIntervalDays calendar days after its last visit', async () => {
    const { rep, gradeId } = await createWeeklyGrade();
    for (const checkInAt of [at('23:50', '2027-01-14'), at('00:10', '2027-01-15')])
      await submitVisit(rep, await rep.post('/customers', aCustomer({ gradeId })), checkInAt);
    expect((await fetchInsights(rep)).overdue).toEqual([
      { gradeId, customerCount: 2, overdueCount: 1 },
    ]);
  });

  test('an archived customer is not overdue', async () => {
    const { rep, gradeId } = await createWeeklyGrade();
    await rep.post('/customers', aCustomer({ gradeId, archived: true }));
    expect((await fetchRecords(rep, 'overdue')).items).toEqual([]);
  });

  test('paging continues through customers that were never visited', async () => {
    const { rep, gradeId } = await createWeeklyGrade();
    await rep.pushOperations(
      ...buildArray(51, () => buildOperation('customers', aCustomer({ gradeId }))),
    );
    const { next } = await fetchRecords(rep, 'overdue', { gradeId });
    expect(await fetchRecords(rep, 'overdue', { gradeId, after: next })).toMatchObject({
      items: [{ lastVisitAt: null }],
      next: null,
    });
  });
});
