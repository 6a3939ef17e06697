import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCustomerRow } from '../../server/src/customers/rows';
import { writeTeam } from '../../server/src/ledger/ledger';
import { changesOf } from '../../server/src/ledger/records';
import { byIds, openTeamTables } from '../../server/src/ledger/teamTables';
import { DAY } from '../../src/domain/clock';
import { COLLECTIONS, pullPageSchema } from '../../src/domain/feed';
import { aCustomer, aLine, aProduct, at, northOfShop, TODAY } from '../support/samples';
import { buildArray, buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const getSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
const listNonEmptyCollections = (changes) => COLLECTIONS.filter((name) => changes[name].length > 0);

/** A team whose `rep` has a record in every collection. */
async function createPopulatedTeam() {
  const team = await fixture.createTeam();
  const { admin, manager, rep, customer } = team;
  await admin.post('/products', aProduct());
  await manager.post('/plans', { userId: rep.id, date: TODAY, customerId: customer.id });
  await manager.post('/targets', { userId: rep.id, month: '2027-01' });
  const visit = await rep.post(
    '/visits',
    buildVisit(customer, { orderLines: buildOrderLines(), displayPhotos: [randomUUID()] }),
  );
  await rep.post('/reports', { date: TODAY });
  await rep.post('/customers', { id: customer.id, ...northOfShop(400) });
  const reference = { refType: 'visit', refId: visit.id };
  await manager.post('/guidance', { id: randomUUID(), ...reference, text: 'Unread' });
  const { id } = await manager.post('/guidance', { id: randomUUID(), ...reference, text: 'Read' });
  await rep.post('/guidance', { id, read: true });
  return team;
}

describe('content', () => {
  test('a page with every collection matches the published schema', async () => {
    const { rep } = await createPopulatedTeam();
    const page = await rep.get('/sync');
    expect(listNonEmptyCollections(page.changes)).toEqual(COLLECTIONS);
    expect(pullPageSchema.parse(page)).toEqual(page);
  });

  test('every record equals the one that the other routes return', async () => {
    const { admin, rep, customer } = await createPopulatedTeam();
    const product = await admin.post('/products', aProduct({ name: 'Tea "A" \\ 茶 😀' }));
    await rep.post(
      '/visits',
      buildVisit(customer, {
        checkOutAt: at('09:30').replace('.000Z', '.070Z'),
        orderLines: [aLine(2, product)],
        stockLines: [{ productId: product.id, productName: product.name, qty: 0 }],
        expenseLines: [{ type: 'gift', amount: '1.00', note: 'Two\nlines' }],
      }),
    );

    const changes = await rep.pullChanges();
    const sheets = openTeamTables(fixture.server.db, changes.teams[0].id);
    for (const name of COLLECTIONS) {
      const rows = await sheets[name].findAny(byIds(changes[name].map(({ id }) => id)));
      expect(changes[name]).toEqual(await changesOf(sheets, name, rows));
    }
  });

  test("an admin gets the shared collections and none of a rep's records", async () => {
    const { admin } = await createPopulatedTeam();
    expect(listNonEmptyCollections(await admin.pullChanges())).toEqual([
      'teams',
      'members',
      'categories',
      'grades',
      'products',
      'customers',
    ]);
  });

  test('a first pull includes a visit that is 89 days old', async () => {
    const { rep } = await createPopulatedTeam();
    await fixture.clock.advance(89 * DAY);
    expect((await rep.pullChanges()).visits).toHaveLength(1);
  });

  test('a first pull omits own records older than 90 days, except unread guidance', async () => {
    const { manager, rep, customer } = await createPopulatedTeam();
    await manager.post('/targets', { userId: rep.id, month: '2027-12' });
    await fixture.clock.advance(60 * DAY);
    await rep.post('/plans', { date: '2027-12-01', customerId: customer.id });
    await fixture.clock.advance(60 * DAY);
    expect(await rep.pullChanges()).toMatchObject({
      attendance: [],
      visits: [],
      reports: [],
      pinMoves: [],
      plans: [{ date: '2027-12-01' }],
      targets: [{ month: '2027-12' }],
      guidance: [{ text: 'Unread' }],
    });
  });
});

describe('paging', () => {
  test('12,000 customers written in one instant each arrive once when the pull is interrupted halfway', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    let { cursor } = await rep.pullChanges();
    const rows = buildArray(12_000, () => createCustomerRow({ ...customer, id: randomUUID() }));
    await writeTeam(fixture.server.db, rep.teamId, ({ customers }) =>
      rows.forEach((row) => customers.put(row)),
    );

    const received = [];
    while (received.length < 6_000) {
      const page = await rep.get(`/sync?since=${cursor}&limit=1500`);
      expect(page.hasMore).toBe(true);
      received.push(...page.changes.customers);
      cursor = page.cursor;
    }
    // This response is discarded, as if the connection had dropped.
    await rep.get(`/sync?since=${cursor}`);
    received.push(...(await rep.pullChanges(cursor)).customers);
    expect(getSortedIds(received)).toEqual(getSortedIds(rows));
  });

  test('records edited between pages arrive in their latest state', async () => {
    const rep = await fixture.createAdmin();
    const { cursor } = await rep.pullChanges();
    const customers = buildArray(4, () => aCustomer());
    await rep.pushOperations(...customers.map((customer) => buildOperation('customers', customer)));

    const firstPage = await rep.get(`/sync?since=${cursor}&limit=2`);
    const edits = [customers[0], customers[2]].map(({ id }) => ({ id, name: 'Renamed' }));
    for (const edit of edits) await rep.post('/customers', edit);
    expect((await rep.pullChanges(firstPage.cursor)).customers).toMatchObject([
      customers[3],
      ...edits,
    ]);
  });

  test('a reader misses no record of 24 concurrent writers', async () => {
    const rep = await fixture.createAdmin();
    const customersByWriter = buildArray(24, () => buildArray(4, () => aCustomer()));
    let isWriting = true;
    const writes = Promise.all(
      customersByWriter.map(async (customers) => {
        for (const customer of customers) await rep.post('/customers', customer);
      }),
    ).finally(() => (isWriting = false));

    const received = [];
    let cursor = '';
    while (isWriting) {
      const changes = await rep.pullChanges(cursor);
      received.push(...changes.customers);
      cursor = changes.cursor;
    }
    await writes;
    received.push(...(await rep.pullChanges(cursor)).customers);
    expect(getSortedIds(received)).toEqual(getSortedIds(customersByWriter.flat()));
  });

  test('large visits are split into pages of about 2 MB', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const orderLines = buildArray(500, () => aLine(1, aProduct({ name: 'x'.repeat(200) })));
    await rep.pushOperations(
      ...buildArray(14, () => buildOperation('visits', buildVisit(customer, { orderLines }))),
    );

    const firstPage = await rep.get('/sync');
    const remainder = await rep.pullChanges(firstPage.cursor);
    expect(JSON.stringify(firstPage).length).toBeLessThan(2.2 * 2 ** 20);
    expect(firstPage.changes.visits.length + remainder.visits.length).toBe(14);
  });
});

test("a poll with no changes for the reader runs one query, even after another member's write", async () => {
  const { rep, peer } = await fixture.createTeam();
  const { cursor, mark } = await rep.pullChanges();
  await peer.post('/reports', { date: TODAY });

  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  await rep.get(`/sync?since=${cursor}&mark=${mark}`);
  expect(querySpy).toHaveBeenCalledTimes(1);
});

describe('cursors and marks', () => {
  /** Two new teams have equal versions and different tags, like a database before and after a restore. */
  async function createDivergedHistories() {
    const [rep, otherTeamAdmin] = await Promise.all(buildArray(2, fixture.createAdmin));
    return { rep, known: await rep.pullChanges(), unknown: await otherTeamAdmin.pullChanges() };
  }

  test('a pull with a cursor from an unknown history gets 409', async () => {
    const { rep, unknown } = await createDivergedHistories();
    expect(await rep.fetchStatus('GET', `/sync?since=${unknown.cursor}`)).toBe(
      '409 history_changed',
    );
  });

  test('a pull with a known cursor and an unknown mark gets 409', async () => {
    const { rep, known, unknown } = await createDivergedHistories();
    const path = `/sync?since=${known.cursor}&mark=${unknown.mark}`;
    expect(await rep.fetchStatus('GET', path)).toBe('409 history_changed');
  });

  test('a push with an unknown mark is rejected before any write', async () => {
    const { rep, unknown } = await createDivergedHistories();
    const body = { operations: [buildOperation('customers', aCustomer())], mark: unknown.mark };
    expect(await rep.fetchStatus('POST', '/sync', body)).toBe('409 history_changed');
    expect((await rep.pullChanges()).customers).toEqual([]);
  });

  test('a push returns the mark of its own write', async () => {
    const rep = await fixture.createAdmin();
    const { mark } = await rep.pullChanges();
    const response = await rep.post('/sync', {
      operations: [buildOperation('customers', aCustomer())],
      mark,
    });
    expect(response.mark).not.toBe(mark);
    expect(response.mark).toBe((await rep.pullChanges()).mark);
  });

  test('a malformed cursor gets 400', async () => {
    const rep = await fixture.createAdmin();
    expect(await rep.fetchStatus('GET', '/sync?since=yesterday')).toBe('400 invalid');
  });
});
