import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCustomerRow } from '../../server/src/customers/rows';
import { writeTeam } from '../../server/src/ledger/ledger';
import { LIMITS } from '../../src/domain/limits';
import {
  aClockIn,
  aCustomer,
  aLine,
  aProduct,
  at,
  northOfShop,
  SHOP,
  TODAY,
  TOMORROW,
} from '../support/samples';
import { buildArray, buildOperation, buildOrderLines, buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();

const CUSTOMER_SNAPSHOT = {
  customerName: 'Toko Sari',
  customerLat: SHOP.lat,
  customerLng: SHOP.lng,
};
const buildCheckIn = (customer, time = '09:00') =>
  buildVisit(customer, { status: 'in_progress', checkInAt: at(time) });

describe('submitting a visit', () => {
  test('calculates the totals and ignores the orderTotal sent', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = buildVisit(customer, { orderTotal: '1.00', orderLines: buildOrderLines() });
    expect(await rep.post('/visits', visit)).toMatchObject({
      orderTotal: '45.50',
      orderLines: [{ lineTotal: '37.50' }, { lineTotal: '8.00' }],
    });
  });

  test('stores the order, expense and stock lines', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const lines = {
      orderLines: buildOrderLines(),
      expenseLines: [{ type: 'gift', amount: '5.00', note: 'Calendar' }],
      stockLines: [{ productId: randomUUID(), productName: 'Rice', qty: 0 }],
    };
    await rep.post('/visits', buildVisit(customer, lines));
    expect((await rep.pullChanges()).visits).toMatchObject([lines]);
  });

  test('defaults checkOutAt to the current time', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    expect((await rep.post('/visits', buildVisit(customer))).checkOutAt).toBe(at('12:00'));
  });

  test("marks the day's stop as visited, even if it was skipped", async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/plans', {
      date: TODAY,
      customerId: customer.id,
      status: 'skipped',
      skipReason: 'Rain',
    });
    const { planItemId } = await rep.post('/visits', buildVisit(customer));
    expect((await rep.pullChanges()).plans).toMatchObject([
      { id: planItemId, status: 'visited', skipReason: '' },
    ]);
  });

  test('from 23:50 to 00:10 counts it for the first day', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    fixture.clock.set(at('00:10', TOMORROW));
    const visit = buildVisit(customer, {
      checkInAt: at('23:50'),
      checkOutAt: at('00:10', TOMORROW),
    });
    expect(await rep.post('/visits', visit)).toMatchObject({ date: TODAY, flags: [] });
    expect(await rep.post('/reports', { date: TODAY })).toMatchObject({ visits: 1 });
  });

  test('replaces the lines of the open visit', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const checkIn = buildCheckIn(customer);
    const orderLines = buildOrderLines();
    await rep.post('/visits', { ...checkIn, orderLines });
    await rep.post('/visits', { ...checkIn, status: 'submitted', orderLines: orderLines.slice(1) });
    expect(await rep.get(`/visits/${checkIn.id}`)).toMatchObject({
      orderTotal: '8.00',
      orderLines: [{ qty: 2 }],
    });
  });

  test('requires a clock-in on the day of the check-in', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = buildVisit(customer, { checkInAt: at('23:00', '2027-01-20') });
    const { body } = await rep.sendRequest('POST', '/visits', visit);
    expect(body).toEqual({
      code: 'not_clocked_in',
      message: expect.stringContaining('2027-01-20'),
    });
  });

  test.each([
    ['advances lastVisitAt', '11:00', '11:00'],
    ['never moves lastVisitAt back', '09:00', '10:00'],
    ['never sets lastVisitAt in the future', '15:00', '12:00'],
  ])('%s', async (_description, checkInTime, expectedTime) => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/visits', buildVisit(customer, { checkInAt: at('10:00') }));
    await rep.post('/visits', buildVisit(customer, { checkInAt: at(checkInTime) }));
    expect((await rep.pullChanges()).customers).toMatchObject([{ lastVisitAt: at(expectedTime) }]);
  });

  test('accepts and flags an order for a deactivated product', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const product = await rep.post('/products', aProduct());
    await rep.post('/products', { id: product.id, active: false });
    const visit = buildVisit(customer, { orderLines: [aLine(3, product)] });
    expect(await rep.post('/visits', visit)).toMatchObject({
      orderTotal: '37.50',
      flags: [{ kind: 'inactive_product', productName: product.name }],
    });
  });

  test('stores the largest possible order total exactly', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const orderLines = buildArray(LIMITS.linesPerVisit, () =>
      aLine(LIMITS.quantity, aProduct({ unitPrice: LIMITS.amount })),
    );
    const visit = await rep.post('/visits', buildVisit(customer, { orderLines }));
    const report = await rep.post('/reports', { date: TODAY });
    for (const path of [`/visits/${visit.id}`, `/reports/${report.id}`])
      expect((await rep.get(path)).orderTotal).toBe('49999499999999500005.00');
  });
});

describe('a submitted visit', () => {
  test.each([{ summary: 'Changed' }, { orderLines: [] }, { deleted: true }])(
    'rejects the change %j',
    async (change) => {
      const { rep, customer } = await fixture.createSoloTeam();
      const visit = buildVisit(customer, { orderLines: buildOrderLines() });
      await rep.post('/visits', visit);
      expect(await rep.fetchStatus('POST', '/visits', { ...visit, ...change })).toBe(
        '409 visit_locked',
      );
    },
  );

  test('ignores its own check-in when that arrives late', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const checkIn = buildCheckIn(customer);
    const submittedVisit = await rep.post('/visits', { ...checkIn, status: 'submitted' });
    expect(await rep.post('/visits', checkIn)).toEqual(submittedVisit);
  });
});

describe('checking in', () => {
  const listStatuses = async (rep) => (await rep.get('/visits')).items.map(({ status }) => status);

  test('only the newest check-in stays in_progress, regardless of arrival order', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    for (const time of ['09:00', '11:00', '10:00'])
      await rep.post('/visits', buildCheckIn(customer, time));
    expect(await listStatuses(rep)).toEqual(['in_progress', 'draft', 'draft']);
  });

  test('a superseded check-in can still be submitted', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const firstCheckIn = buildCheckIn(customer, '09:00');
    await rep.post('/visits', firstCheckIn);
    await rep.post('/visits', buildCheckIn(customer, '11:00'));
    await rep.post('/visits', { ...firstCheckIn, status: 'submitted' });
    expect(await listStatuses(rep)).toEqual(['in_progress', 'submitted']);
  });

  test("yesterday's check-in becomes a draft when a later visit exists", async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    fixture.clock.set(at('12:00', TOMORROW));
    await rep.post('/attendance', aClockIn({ inAt: at('08:00', TOMORROW) }));
    await rep.post('/visits', buildVisit(customer, { checkInAt: at('09:00', TOMORROW) }));
    expect((await rep.post('/visits', buildCheckIn(customer, '16:00'))).status).toBe('draft');
  });

  test('at 500 m from the customer, outOfRangeReason is required', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = buildVisit(customer, { checkInLat: northOfShop(500).lat });
    expect((await rep.sendRequest('POST', '/visits', visit)).body.message).toMatch(
      /^outOfRangeReason: /,
    );
  });

  test('at 500 m with a reason, the visit is stored as outOfRange', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visit = buildVisit(customer, {
      checkInLat: northOfShop(500).lat,
      outOfRangeReason: 'Flood',
    });
    expect(await rep.post('/visits', visit)).toMatchObject({
      outOfRange: true,
      checkInDistanceM: 500,
    });
  });

  test.each([
    ['with', CUSTOMER_SNAPSHOT],
    ['without', {}],
  ])(
    'a visit %s a customer snapshot is accepted and flagged when the pin has since moved',
    async (_description, fields) => {
      const { rep, customer } = await fixture.createSoloTeam();
      await rep.post('/customers', { id: customer.id, ...northOfShop(900) });
      const { flags } = await rep.post('/visits', buildVisit(customer, fields));
      expect(flags).toEqual([{ kind: 'pin_moved_since', distanceM: 900 }]);
    },
  );
});

describe('a discarded visit', () => {
  async function createDiscardedVisit() {
    const { rep, customer } = await fixture.createSoloTeam();
    const checkIn = buildCheckIn(customer);
    await rep.post('/visits', checkIn);
    await rep.post('/visits', { id: checkIn.id, deleted: true });
    return { rep, checkIn };
  }

  test('is omitted from reads', async () => {
    const { rep, checkIn } = await createDiscardedVisit();
    expect((await rep.get('/visits')).items).toEqual([]);
    expect(await rep.fetchStatus('GET', `/visits/${checkIn.id}`)).toBe('404 not_found');
  });

  test('stays a tombstone when its check-in is resent', async () => {
    const { rep, checkIn } = await createDiscardedVisit();
    await rep.post('/visits', checkIn);
    expect((await rep.pullChanges()).visits).toEqual([{ id: checkIn.id, deleted: true }]);
  });

  test('is restored when it is submitted', async () => {
    const { rep, checkIn } = await createDiscardedVisit();
    expect((await rep.post('/visits', { ...checkIn, status: 'submitted' })).status).toBe(
      'submitted',
    );
  });
});

describe("a visit's customer", () => {
  test('is restored as archived if it was deleted', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, deleted: true });
    await rep.post('/visits', buildVisit(customer));
    expect((await rep.pullChanges()).customers).toMatchObject([
      { id: customer.id, archived: true },
    ]);
  });

  test('is restored without its code if another customer now has that code', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, code: '00417' });
    await rep.post('/customers', { id: customer.id, deleted: true });
    await rep.post('/customers', aCustomer({ code: '00417' }));
    await rep.post('/visits', buildVisit(customer));
    expect((await rep.pullChanges()).customers).toMatchObject([
      { code: '00417' },
      { id: customer.id, code: '' },
    ]);
  });

  test('must exist unless the visit has a customer snapshot', async () => {
    const { rep } = await fixture.createSoloTeam();
    expect(await rep.fetchStatus('POST', '/visits', buildVisit(aCustomer()))).toBe('404 not_found');
  });

  test('is created from the snapshot and completed by its own record later', async () => {
    const { rep, peer } = await fixture.createTeam();
    const customer = aCustomer({ phone: '0812', createdAt: at('07:00') });
    await rep.post('/visits', buildVisit(customer, CUSTOMER_SNAPSHOT));
    await peer.pushOperations(
      buildOperation('customers', customer, { at: at('07:00'), replay: true }),
    );
    expect((await rep.pullChanges()).customers.at(-1)).toMatchObject({
      ...customer,
      ownerId: peer.id,
      createdBy: peer.id,
      lastVisitAt: at('09:00'),
    });
  });

  test("gets the snapshot's pin if it has none", async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const row = createCustomerRow({ ...customer, id: randomUUID(), lat: null, lng: null });
    await writeTeam(fixture.server.db, rep.teamId, ({ customers }) => customers.put(row));
    await rep.post('/visits', buildVisit(row, CUSTOMER_SNAPSHOT));
    expect((await rep.pullChanges()).customers.at(-1)).toMatchObject({ id: row.id, ...SHOP });
  });
});

describe('GET /visits', () => {
  test('returns each visit once across pages, newest first', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    const visits = buildArray(70, (index) =>
      buildVisit(customer, { checkInAt: at(`09:0${index % 3}`) }),
    );
    await rep.pushOperations(...visits.map((visit) => buildOperation('visits', visit)));

    const firstPage = await rep.get('/visits');
    const lastPage = await rep.get(`/visits?after=${firstPage.next}`);
    const getSortKey = ({ checkInAt, id }) => `${checkInAt} ${id}`;
    expect([...firstPage.items, ...lastPage.items].map(getSortKey)).toEqual(
      visits.map(getSortKey).sort().reverse(),
    );
    expect(lastPage.next).toBeNull();
  });

  test.each([
    [`from=${TODAY}&to=${TODAY}`, 1],
    ['to=2027-01-20', 0],
    [`from=${TOMORROW}`, 0],
  ])("?%s matches %i of today's visits", async (query, expectedCount) => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/visits', buildVisit(customer));
    expect((await rep.get(`/visits?${query}`)).items).toHaveLength(expectedCount);
  });
});
