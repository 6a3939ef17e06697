import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/domain/days';
import { LIMITS } from '../../src/domain/limits';
import { aCustomer, TODAY } from '../support/samples';
import { buildOperation } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const buildPath = (userId: string, to = TODAY) => `/plans?userId=${userId}&from=${TODAY}&to=${to}`;

describe('GET /plans', () => {
  test("returns a subordinate's stops within the date range", async () => {
    const { manager, rep, customer } = await fixture.createTeam();
    const stop = await rep.post('/plans', { date: TODAY, customerId: customer.id });
    for (const offset of [-1, 1])
      await rep.post('/plans', { date: addDays(TODAY, offset), customerId: customer.id });
    expect(await manager.get(buildPath(rep.id))).toEqual({ items: [stop] });
  });

  test('omits deleted stops', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const { id } = await rep.post('/plans', { date: TODAY, customerId: customer.id });
    await rep.post('/plans', { id, deleted: true });
    expect(await rep.get(buildPath(rep.id))).toEqual({ items: [] });
  });

  test.each([-1, LIMITS.planQueryDays])(
    'returns 400 if `to` is %i days after `from`',
    async (offset) => {
      const admin = await fixture.createAdmin();
      expect(await admin.fetchStatus('GET', buildPath(admin.id, addDays(TODAY, offset)))).toBe(
        '400 invalid',
      );
    },
  );
});

test('POST /plans rejects a stop beyond the daily limit', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const customers = Array.from({ length: LIMITS.stopsPerDay }, () => aCustomer());
  await rep.pushOperations(
    ...customers.map((record) => buildOperation('customers', record)),
    ...customers.map(({ id }) => buildOperation('plans', { date: TODAY, customerId: id })),
  );
  expect(await rep.fetchStatus('POST', '/plans', { date: TODAY, customerId: customer.id })).toBe(
    '409 plan_full',
  );
});
