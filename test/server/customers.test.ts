import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { aCustomer, at, northOfShop, TODAY } from '../support/samples';
import { buildOperation, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

describe('editing a customer', () => {
  test('concurrent edits to different fields are both stored', async () => {
    const { rep, peer, customer } = await fixture.createTeam();
    await Promise.all([
      rep.post('/customers', { id: customer.id, contact: 'Ibu Sari' }),
      peer.post('/customers', { id: customer.id, notes: 'Closed on Fridays' }),
    ]);
    expect((await peer.pullChanges()).customers).toEqual([
      { ...customer, contact: 'Ibu Sari', notes: 'Closed on Fridays' },
    ]);
  });

  test('an uppercase id refers to the same record', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const edit = { id: customer.id.toUpperCase(), name: 'Renamed' };
    expect(await rep.post('/customers', edit)).toEqual({ ...customer, name: 'Renamed' });
  });

  test('a phone number wrapped in U+202A and U+202C is stored like the typed number', async () => {
    const rep = await fixture.createAdmin();
    const { phone } = await rep.post(
      '/customers',
      aCustomer({ phone: '\u202a+62 812-5550-0142\u202c' }),
    );
    expect(phone).toBe('+62 812-5550-0142');
  });

  test('markup, quotes and SQL metacharacters are stored verbatim', async () => {
    const rep = await fixture.createAdmin();
    const name = `<img src=x> =1+1 100%_ O'Brien "\\u0000" $1`;
    await rep.post('/customers', aCustomer({ name }));
    expect((await rep.pullChanges()).customers).toMatchObject([{ name }]);
  });

  test('characters that PostgreSQL cannot store are removed or replaced', async () => {
    const rep = await fixture.createAdmin();
    await rep.post('/customers', aCustomer({ notes: 'a\0b\ud83d' }));
    expect((await rep.pullChanges()).customers).toMatchObject([{ notes: 'ab\ufffd' }]);
  });

  test('an unknown categoryId becomes null, while a known gradeId is stored', async () => {
    const rep = await fixture.createAdmin();
    const gradeId = (await rep.pullChanges()).grades[0].id;
    const customer = await rep.post('/customers', aCustomer({ categoryId: randomUUID(), gradeId }));
    expect(customer).toMatchObject({ categoryId: null, gradeId });
  });

  test('a duplicate code is moved to the notes instead of being rejected', async () => {
    const rep = await fixture.createAdmin();
    await rep.post('/customers', aCustomer({ code: 'JKT-1' }));
    const customer = await rep.post('/customers', aCustomer({ code: 'jkt-1', notes: 'Blue door' }));
    expect(customer).toMatchObject({
      code: '',
      notes: expect.stringMatching(/^Blue door\n.*jkt-1/),
    });
  });

  test.each([
    ['rep', 'peer', '404 not_found'],
    ['peer', 'peer', '403 managers_only'],
    ['manager', 'manager', '200'],
    ['admin', 'peer', '200'],
  ])("%s reassigning the rep's customer to %s gets %s", async (sender, owner, expectedStatus) => {
    const team = await fixture.createTeam();
    const edit = { id: team.customer.id, ownerId: team[owner].id };
    expect(await team[sender].fetchStatus('POST', '/customers', edit)).toBe(expectedStatus);
  });

  test('only a pin move of more than 300 m is recorded', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, ...northOfShop(250) });
    await rep.post('/customers', { id: customer.id, ...northOfShop(750) });
    expect((await rep.pullChanges()).pinMoves).toMatchObject([
      { userId: rep.id, customerId: customer.id, date: TODAY, distanceM: 500 },
    ]);
  });
});

test.each([
  ['edit', { contact: 'Earlier', name: 'Renamed' }, { contact: 'Later', name: 'Renamed' }],
  ['delete', { deleted: true }, { contact: 'Later' }],
])('a replayed %s does not overwrite a later edit', async (_action, change, expectedFields) => {
  const rep = await fixture.createAdmin();
  const customer = aCustomer();
  const { id } = customer;
  await rep.pushOperations(
    buildOperation('customers', customer, { at: at('08:00') }),
    buildOperation('customers', { id, contact: 'Later' }, { at: at('11:00') }),
  );
  await rep.pushOperations(
    buildOperation('customers', { id, ...change }, { at: at('10:00'), replay: true }),
  );
  expect((await rep.pullChanges()).customers).toMatchObject([expectedFields]);
});

describe('deleting a customer', () => {
  test('leaves a tombstone that a late edit does not undo', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, deleted: true });
    await rep.post('/customers', { id: customer.id, name: 'Late' });
    expect((await rep.pullChanges()).customers).toEqual([{ id: customer.id, deleted: true }]);
  });

  test('deletes its stops', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const stop = await rep.post('/plans', { date: TODAY, customerId: customer.id });
    await rep.post('/customers', { id: customer.id, deleted: true });
    expect((await rep.pullChanges()).plans).toEqual([{ id: stop.id, deleted: true }]);
  });

  test('deletes a stop that arrives afterwards', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, deleted: true });
    expect((await rep.post('/plans', { date: TODAY, customerId: customer.id })).deleted).toBe(true);
  });
});

test.each([
  ['deleted', '409 customer_has_visits'],
  ['archived', '200'],
])('setting %s on a customer with visits gets %s', async (field, expectedStatus) => {
  const { rep, peer, customer } = await fixture.createTeam();
  await rep.post('/visits', buildVisit(customer));
  expect(await peer.fetchStatus('POST', '/customers', { id: customer.id, [field]: true })).toBe(
    expectedStatus,
  );
});

describe('the limit of 200,000 customers', () => {
  const setCustomerCount = (teamId: string, customers: number) =>
    fixture.server.db
      .updateTable('teamHeads')
      .set({ customers })
      .where('teamId', '=', teamId)
      .execute();

  test('counts the customers added earlier in the same push', async () => {
    const rep = await fixture.createAdmin();
    await setCustomerCount(rep.teamId, LIMITS.customers - 1);
    const statuses = await rep.pushOperations(
      buildOperation('customers', aCustomer()),
      buildOperation('customers', aCustomer()),
    );
    expect(statuses).toEqual([200, 409]);
  });

  test('does not count deleted customers', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await setCustomerCount(rep.teamId, LIMITS.customers);
    await rep.post('/customers', { id: customer.id, deleted: true });
    expect(await rep.fetchStatus('POST', '/customers', aCustomer())).toBe('200');
  });
});
