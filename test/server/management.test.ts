import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aCustomer, at, TODAY } from '../support/samples';
import { buildOperation, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

describe('plans', () => {
  async function createTeamWithStop() {
    const team = await fixture.createTeam();
    const stopKey = { userId: team.rep.id, date: TODAY, customerId: team.customer.id };
    return { ...team, stopKey, stop: await team.manager.post('/plans', stopKey) };
  }

  test("a manager's stop appears in the rep's feed", async () => {
    const { manager, rep } = await createTeamWithStop();
    expect((await rep.pullChanges()).plans).toMatchObject([
      { seq: 1, status: 'planned', createdBy: manager.id },
    ]);
  });

  test('a stop is matched by userId, date and customerId, regardless of id', async () => {
    const { rep, stopKey, stop } = await createTeamWithStop();
    expect(await rep.post('/plans', { ...stopKey, id: randomUUID(), seq: 4 })).toEqual({
      ...stop,
      seq: 4,
    });
  });

  test('a stop without seq is appended', async () => {
    const { rep } = await createTeamWithStop();
    const { id: customerId } = await rep.post('/customers', aCustomer());
    expect((await rep.post('/plans', { date: TODAY, customerId })).seq).toBe(2);
  });

  test('a deleted stop can be planned again', async () => {
    const { rep, stopKey, stop } = await createTeamWithStop();
    await rep.post('/plans', { id: stop.id, deleted: true });
    expect((await rep.post('/plans', stopKey)).status).toBe('planned');
  });

  test('a replay does not restore a stop that was deleted later', async () => {
    const { rep, stopKey, stop } = await createTeamWithStop();
    await rep.post('/plans', { ...stopKey, id: randomUUID(), deleted: true });
    await rep.pushOperations(buildOperation('plans', stopKey, { at: at('07:00'), replay: true }));
    expect((await rep.pullChanges()).plans).toEqual([{ id: stop.id, deleted: true }]);
  });

  test('a stop planned after the visit is already visited', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/visits', buildVisit(customer));
    expect((await rep.post('/plans', { date: TODAY, customerId: customer.id })).status).toBe(
      'visited',
    );
  });

  test.each([{ status: 'planned' }, { deleted: true }])(
    "a manager's %j does not undo a visited stop",
    async (change) => {
      const { manager, rep, customer, stopKey, stop } = await createTeamWithStop();
      await rep.post('/visits', buildVisit(customer));
      expect((await manager.post('/plans', { ...stopKey, id: stop.id, ...change })).status).toBe(
        'visited',
      );
    },
  );
});

describe('targets', () => {
  test.each([
    ['manager', 'rep', '200'],
    ['admin', 'admin', '200'],
    ['rep', 'rep', '403 managers_only'],
    ['manager', 'manager', '403 managers_only'],
    ['manager', 'peer', '404 not_found'],
  ])('%s setting the target of %s gets %s', async (sender, owner, expectedStatus) => {
    const team = await fixture.createTeam();
    const target = { userId: team[owner].id, month: '2027-02', visits: 100 };
    expect(await team[sender].fetchStatus('POST', '/targets', target)).toBe(expectedStatus);
  });

  test('a target is matched by userId and month, regardless of id', async () => {
    const { manager, rep } = await fixture.createTeam();
    for (const visits of [100, 120])
      await manager.post('/targets', {
        id: randomUUID(),
        userId: rep.id,
        month: '2027-02',
        visits,
      });
    expect((await rep.pullChanges()).targets).toMatchObject([{ visits: 120 }]);
  });
});
