import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'kysely';
import pg from 'pg';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { PARSED_BODIES_PER_TEAM } from '../../server/src/sync/bodyQueue';
import { openLedger } from '../../server/src/ledger/ledger';
import { aClockIn, aCustomer, aLine, aProduct, at } from '../support/samples';
import { BLOCKED_SESSIONS, countBlockedSessions } from './support/blockedSessions';
import { buildArray, buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

test('a rejected operation blocks only its direct and indirect dependents', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const invalid = buildOperation('customers', aCustomer({ name: '' }));
  const dependent = buildOperation('visits', buildVisit(customer), { after: [invalid.id] });
  const indirect = buildOperation('visits', buildVisit(customer), { after: [dependent.id] });
  const independent = buildOperation('visits', buildVisit(customer));
  expect(await rep.pushOperations(invalid, dependent, indirect, independent)).toEqual([
    400, 424, 424, 200,
  ]);
  expect((await rep.pullChanges()).visits).toMatchObject([{ id: independent.record.id }]);
});

test.each([
  ['name', buildOperation('customers', aCustomer({ name: '' }))],
  ['kind', buildOperation('constructor', {})],
  ['record', buildOperation('visits', 'a visit')],
])('the result of an operation with an invalid %s names that field', async (field, operation) => {
  const rep = await fixture.createAdmin();
  const { results } = await rep.post('/sync', { operations: [operation] });
  expect(results).toMatchObject([
    { status: 400, error: { message: expect.stringMatching(`^${field}: `) } },
  ]);
});

describe('idempotency', () => {
  test('a 45.50 visit sent 10 times, some concurrently, is one visit with a day total of 45.50', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = buildVisit(customer, { orderLines: buildOrderLines() });
    const operation = buildOperation('visits', visit);
    await Promise.all([
      ...buildArray(3, () => rep.post('/visits', visit, { 'idempotency-key': operation.id })),
      ...buildArray(3, () => rep.post('/visits', visit)),
    ]);
    fixture.clock.set(at('13:00'));
    const statuses = await rep.pushOperations(
      operation,
      operation,
      operation,
      buildOperation('visits', visit),
    );

    expect(statuses).toEqual([200, 200, 200, 200]);
    expect((await rep.get('/attendance?month=2027-01')).items).toMatchObject([
      { counts: { visits: 1, orders: 1, orderTotal: '45.50' } },
    ]);
  });

  test('a repeated operation id is not applied again, on either route', async () => {
    const rep = await fixture.createAdmin();
    const customer = aCustomer();
    const operation = buildOperation('customers', customer);
    await rep.pushOperations(operation);
    await rep.post('/customers', { id: customer.id, name: 'Renamed' });

    await rep.pushOperations(operation);
    const { name } = await rep.post('/customers', customer, { 'idempotency-key': operation.id });
    expect(name).toBe('Renamed');
  });

  test('a rejected operation is evaluated again when it is resent', async () => {
    const rep = await fixture.createAdmin();
    const customer = await rep.post('/customers', aCustomer());
    const operation = buildOperation('visits', buildVisit(customer));
    expect(await rep.pushOperations(operation)).toEqual([409]);
    await rep.post('/attendance', aClockIn());
    expect(await rep.pushOperations(operation)).toEqual([200]);
  });

  test('operation ids are scoped to their sender', async () => {
    const admin = await fixture.createAdmin();
    const rep = await fixture.addMember(admin);
    const operation = buildOperation('customers', aCustomer());
    await admin.pushOperations(operation);
    await rep.pushOperations({ ...operation, record: aCustomer() });
    expect((await rep.pullChanges()).customers).toHaveLength(2);
  });
});

describe('an operation that causes a database error', () => {
  const orderLines = [aLine(1, aProduct({ name: 'Fails' }))];
  beforeAll(async () => {
    await sql`alter table order_lines add check (product_name <> 'Fails')`.execute(
      fixture.server.db,
    );
  });

  test('is rolled back completely', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.pushOperations(buildOperation('visits', buildVisit(customer, { orderLines })));
    expect(await rep.pullChanges()).toMatchObject({
      visits: [],
      customers: [{ lastVisitAt: null }],
    });
  });

  test('does not prevent the other operations from being stored', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const statuses = await rep.pushOperations(
      buildOperation('products', aProduct()),
      buildOperation('visits', buildVisit(customer, { orderLines })),
      buildOperation('products', aProduct()),
    );
    expect(statuses).toEqual([200, 500, 200]);
    expect((await rep.pullChanges()).products).toHaveLength(2);
  });
});

test('a push of 100 visits runs as many queries as a push of 2', async () => {
  const { rep, customer } = await fixture.createSoloTeam();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  async function countQueries(visitCount: number) {
    const visits = buildArray(visitCount, () =>
      buildVisit(customer, { orderLines: buildOrderLines() }),
    );
    querySpy.mockClear();
    await rep.pushOperations(...visits.map((visit) => buildOperation('visits', visit)));
    return querySpy.mock.calls.length;
  }
  const baselineCount = await countQueries(2);
  expect(baselineCount).toBeGreaterThan(0);
  expect(await countQueries(100)).toBe(baselineCount);
});

describe("with 20 writes waiting for one team's lock", () => {
  /** Runs `callback` while the writes are blocked, then releases the lock and returns their statuses. */
  async function runWhileBlocked(callback: (admin) => Promise<unknown>) {
    const { db } = fixture.server;
    const admin = await fixture.createAdmin();
    const pendingStatuses = await db.transaction().execute(async (transaction) => {
      await openLedger(transaction, admin.teamId);
      const requests = buildArray(20, () => admin.fetchStatus('POST', '/customers', aCustomer()));
      await expect.poll(() => countBlockedSessions(db), { timeout: 20_000 }).toBe(2);
      await callback(admin);
      return requests;
    });
    return Promise.all(pendingStatuses);
  }

  test('another team can write', async () => {
    const otherTeamAdmin = await fixture.createAdmin();
    await runWhileBlocked(async () => {
      expect(await otherTeamAdmin.fetchStatus('POST', '/customers', aCustomer())).toBe('200');
    });
  });

  test('the same team can read', async () => {
    await runWhileBlocked(async (admin) => {
      expect(await admin.fetchStatus('GET', '/sync')).toBe('200');
    });
  });

  test('losing the two blocked connections fails only their two requests', async () => {
    const statuses = await runWhileBlocked(() =>
      sql`select pg_terminate_backend(pid, 10000) from ${BLOCKED_SESSIONS}`.execute(
        fixture.server.db,
      ),
    );
    expect(statuses.filter((status) => status !== '200')).toEqual([
      '503 unavailable',
      '503 unavailable',
    ]);
  });
});

describe('a team can still write after filling its queue of parsed bodies', () => {
  const requestCount = PARSED_BODIES_PER_TEAM + 1;

  /** Sends `body` on a connection of its own, and settles on the response or the abort. */
  function postCustomer({ token }, body: string, signal?: AbortSignal) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const options = { method: 'POST', headers, signal, agent: false };
    return once(request(`${fixture.server.url}/customers`, options).end(body), 'close');
  }

  test('with malformed requests', async () => {
    const admin = await fixture.createAdmin();
    await Promise.all(buildArray(requestCount, () => postCustomer(admin, '{')));
    expect(await admin.fetchStatus('POST', '/customers', aCustomer())).toBe('200');
  });

  test.each([
    ['valid', aCustomer()],
    ['rejected', { id: aCustomer().id, phone: '1' }],
  ])('with %s requests whose clients timed out', async (_, customer) => {
    const admin = await fixture.createAdmin();
    await fixture.server.db.transaction().execute(async (transaction) => {
      await openLedger(transaction, admin.teamId);
      const sendRequest = () =>
        postCustomer(admin, JSON.stringify(customer), AbortSignal.timeout(300));
      await Promise.allSettled(buildArray(requestCount, sendRequest));
    });
    expect(await admin.fetchStatus('POST', '/customers', aCustomer())).toBe('200');
  });
});
