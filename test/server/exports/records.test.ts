import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { orderReference } from '../../../src/domain/visits';
import { aClockIn, aCustomer, aLine, aProduct, at, TODAY, ZONE } from '../../support/samples';
import { createServerFixture } from '../support/fixture';
import { cancelOrder, correctOrder, fetchCsvRows, fetchWorkbookRows, submitOrder } from './support';

const fixture = createServerFixture();

const YESTERDAY = '2027-01-20';
const DATED_KINDS = ['orders', 'visits', 'expenses', 'stock', 'attendance', 'reports'];

/** Records one row of each of `DATED_KINDS` for `rep` on `date`. */
async function recordWorkday({ rep, customer }, date = TODAY, checkInAt = at('09:00', date)) {
  await rep.post('/attendance', aClockIn({ inAt: checkInAt }));
  await submitOrder(
    { rep, customer },
    {
      checkInAt,
      orderLines: [aLine(3, aProduct())],
      expenseLines: [{ type: 'gift', amount: '7.25', note: 'Calendar' }],
      stockLines: [{ productId: randomUUID(), productName: 'Coffee', qty: 0 }],
    },
  );
  await rep.post('/reports', { date, summary: 'Good day' });
}

const fetchColumn = async (client, path: string, header: string) =>
  (await fetchCsvRows(client, path)).map((row) => row[header]);

describe('orders', () => {
  test('a row has the order, customer, product and prices of one line', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, code: '00417', address: 'Jl. Dago 5' });
    const product = await rep.post('/products', aProduct({ sku: 'TEA-1', unit: 'case of 24' }));
    const orderLines = [{ ...aLine(3, product), unitPrice: '12.00' }];
    const visit = await submitOrder({ rep, customer }, { orderLines, outcome: 'phone_order' });

    expect(await fetchCsvRows(rep, `/exports/orders.csv?from=${TODAY}&to=${TODAY}`)).toEqual([
      {
        Reference: orderReference(visit),
        Date: TODAY,
        Rep: 'Dewi',
        'Rep email': rep.email,
        'Customer code': '00417',
        'Customer name': 'Toko Sari',
        'Customer address': 'Jl. Dago 5',
        Outcome: 'Phone order',
        SKU: 'TEA-1',
        Product: 'Jasmine tea',
        Unit: 'case of 24',
        Quantity: '3',
        'List price': '12.50',
        'Sold price': '12.00',
        'Line total': '36.00',
        'Correction reason': '',
      },
    ]);
  });

  test('a corrected order has its corrected lines and the reason', async () => {
    const team = await fixture.createSoloTeam();
    await correctOrder(team.rep, await submitOrder(team));
    expect(await fetchCsvRows(team.rep, '/exports/orders.csv')).toMatchObject([
      { 'Line total': '25.00', 'Correction reason': 'Wrong quantity' },
    ]);
  });

  test('a cancelled order has no rows', async () => {
    const team = await fixture.createSoloTeam();
    await cancelOrder(team.rep, await submitOrder(team));
    expect(await fetchCsvRows(team.rep, '/exports/orders.csv')).toEqual([]);
  });

  test('an unsubmitted visit has no rows', async () => {
    const team = await fixture.createSoloTeam();
    await submitOrder(team, { status: 'in_progress' });
    expect(await fetchCsvRows(team.rep, '/exports/orders.csv')).toEqual([]);
  });
});

describe('attendance', () => {
  async function fetchAttendanceRow(recordDay) {
    const admin = await fixture.createAdmin();
    await recordDay(admin);
    return (await fetchCsvRows(admin, '/exports/attendance.csv'))[0];
  }
  const forgetClockOut = (admin) =>
    admin.post('/attendance', aClockIn({ inAt: at('08:00', YESTERDAY) }));
  const correctDay = (admin) =>
    admin.post('/attendanceCorrections', {
      id: randomUUID(),
      userId: admin.id,
      date: YESTERDAY,
      inAt: at('09:00', YESTERDAY),
      outAt: at('17:00', YESTERDAY),
      reason: 'Flat battery',
    });

  test('a day with a clock-out has confirmed hours', async () => {
    const row = await fetchAttendanceRow((admin) =>
      admin.post('/attendance', aClockIn({ outAt: at('11:30') })),
    );
    expect(row).toMatchObject({ 'Confirmed hours': '3.5', 'Unconfirmed hours': '0' });
  });

  test('a day without a clock-out has unconfirmed hours up to 23:59', async () => {
    expect(await fetchAttendanceRow(forgetClockOut)).toMatchObject({
      Status: 'No clock-out',
      'Confirmed hours': '0',
      'Unconfirmed hours': '15.98',
    });
  });

  test('an open day has unconfirmed hours up to now', async () => {
    const row = await fetchAttendanceRow((admin) => admin.post('/attendance', aClockIn()));
    expect(row).toMatchObject({
      'Clock-out': '',
      'Confirmed hours': '0',
      'Unconfirmed hours': '4',
    });
  });

  test('a corrected day has confirmed hours beside its original times', async () => {
    const row = await fetchAttendanceRow(async (admin) => {
      await forgetClockOut(admin);
      await correctDay(admin);
    });
    expect(row).toMatchObject({
      Status: 'Corrected',
      'Confirmed hours': '8',
      'Original clock-in': `${YESTERDAY} 08:00:00`,
      'Correction reason': 'Flat battery',
    });
  });

  test('a day that a manager added has no position', async () => {
    expect(await fetchAttendanceRow(correctDay)).toMatchObject({
      Status: 'Added by a manager',
      'Clock-in latitude': '',
    });
  });
});

describe('a team in which a rep and a peer have each worked today', () => {
  let team;
  beforeAll(async () => {
    team = await fixture.createTeam();
    await recordWorkday(team);
    await recordWorkday({ ...team, rep: team.peer });
    await team.admin.patch(`/members/${team.peer.id}`, { active: false });
  });

  test.each([
    [
      'visits',
      {
        'Check-in': `${TODAY} 09:00:00`,
        'Time zone': ZONE,
        'Order total': '37.50',
        Expenses: '7.25',
      },
    ],
    ['expenses', { Type: 'Gift', Amount: '7.25', Note: 'Calendar' }],
    ['stock', { SKU: '', Product: 'Coffee', Quantity: '0' }],
    ['reports', { Visits: '1', Orders: '1', 'Order total': '37.50', Summary: 'Good day' }],
  ])('%s has the recorded values', async (kind, expectedRow) => {
    expect(await fetchCsvRows(team.rep, `/exports/${kind}.csv`)).toMatchObject([expectedRow]);
  });

  test('an .xlsx time is the local time as a date value', async () => {
    const [row] = await fetchWorkbookRows(team.rep, '/exports/visits.xlsx');
    expect(row['Check-in']).toEqual(new Date(`${TODAY}T09:00Z`));
  });

  test.each(DATED_KINDS)('%s includes deactivated members', async (kind) => {
    const emails = await fetchColumn(team.admin, `/exports/${kind}.csv`, 'Rep email');
    expect(emails.sort()).toEqual([team.rep.email, team.peer.email].sort());
  });

  test.each(DATED_KINDS)('%s with userId has only that member', async (kind) => {
    const path = `/exports/${kind}.csv?userId=${team.peer.id}`;
    expect(await fetchColumn(team.admin, path, 'Rep email')).toEqual([team.peer.email]);
  });

  test.each([
    'pings.csv',
    'orders.pdf',
    'orders.csv?from=21-01-2027',
    'orders.csv?from=2027-01-22&to=2027-01-21',
  ])('/exports/%s is invalid', async (path) => {
    expect(await team.admin.fetchStatus('GET', `/exports/${path}`)).toBe('400 invalid');
  });
});

describe('a member in Los Angeles who has worked on four dates', () => {
  let rep;
  beforeAll(async () => {
    rep = await fixture.createAdmin();
    await rep.patch(`/members/${rep.id}`, { timeZone: 'America/Los_Angeles' });
    const customer = await rep.post('/customers', aCustomer());
    for (const date of ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13'])
      await recordWorkday({ rep, customer }, date, `${date}T23:30:00-08:00`);
  });

  test.each(DATED_KINDS)(
    "%s includes both ends of the range, in the member's days",
    async (kind) => {
      const path = `/exports/${kind}.csv?from=2027-01-11&to=2027-01-12`;
      expect(await fetchColumn(rep, path, 'Date')).toEqual(['2027-01-11', '2027-01-12']);
    },
  );
});

test('reports omits drafts', async () => {
  const { rep } = await fixture.createSoloTeam();
  await rep.post('/reports', { date: TODAY, status: 'draft' });
  expect(await fetchCsvRows(rep, '/exports/reports.csv')).toEqual([]);
});

describe('customers', () => {
  test('the whole list is exported by name, whatever the date range', async () => {
    const { rep, peer } = await fixture.createTeam();
    await peer.post('/customers', aCustomer({ name: 'apotek Sehat', archived: true }));
    const path = '/exports/customers.csv?from=2020-01-01&to=2020-01-02';
    expect(await fetchColumn(rep, path, 'Name')).toEqual(['apotek Sehat', 'Toko Sari']);
  });

  test('userId selects the owner', async () => {
    const { admin, peer } = await fixture.createTeam();
    await peer.post('/customers', aCustomer({ name: 'Apotek Sehat' }));
    const path = `/exports/customers.csv?userId=${peer.id}`;
    expect(await fetchColumn(admin, path, 'Name')).toEqual(['Apotek Sehat']);
  });

  test('a deleted customer is omitted', async () => {
    const { rep, customer } = await fixture.createSoloTeam();
    await rep.post('/customers', { id: customer.id, deleted: true });
    expect(await fetchCsvRows(rep, '/exports/customers.csv')).toEqual([]);
  });
});
