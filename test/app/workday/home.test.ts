import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { clockIn } from '../../../src/services/attendance/actions';
import type { Book } from '../../../src/services/book';
import { readGuidancePreviews } from '../../../src/services/home/guidancePreviews';
import { readMonthProgress } from '../../../src/services/home/monthProgress';
import { readSetupStatus } from '../../../src/services/home/setupStatus';
import { readStops } from '../../../src/services/plans/reads';
import { save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { nodeDevice } from '../../support/nodeDevice';
import { openPhone, signInOn, startTeam } from '../../support/people';
import { aCustomer, aProduct, at, TODAY, ZONE } from '../../support/samples';
import { FIX, test } from './fixtures';

describe('readStops', () => {
  const loadStops = (book: Book) => book.db.read((sql) => readStops(sql, book.userId, TODAY));

  test('sorts the stops by seq', async ({ scenario: { book, rep, customer } }) => {
    const otherCustomer = await save(rep, 'customers', aCustomer({ name: 'Warung Ani' }));
    await save(rep, 'plans', { date: TODAY, customerId: customer.id, seq: 2 });
    await save(rep, 'plans', { date: TODAY, customerId: otherCustomer.id, seq: 1 });
    await book.sync.run();
    const stops = await loadStops(book);
    expect(stops.map((stop) => stop.customer.name)).toEqual(['Warung Ani', 'Toko Sari']);
  });

  test.for([
    { visitStatus: 'submitted', expectedStatus: 'visited' },
    { visitStatus: 'in_progress', expectedStatus: 'planned' },
  ] as const)(
    'returns $expectedStatus for a stop whose visit is $visitStatus',
    async ({ visitStatus, expectedStatus }, { scenario: { book, rep, customer, addVisit } }) => {
      await save(rep, 'plans', { date: TODAY, customerId: customer.id });
      await clockIn(book, FIX);
      await addVisit({ status: visitStatus });
      expect(await loadStops(book)).toMatchObject([{ status: expectedStatus }]);
    },
  );
});

describe('readMonthProgress', () => {
  const loadActual = async (book: Book, month = '2027-01') =>
    (await book.db.read((sql) => readMonthProgress(sql, book.userId, month, ZONE))).actual;

  test('sums submitted visits only', async ({ scenario: { book, addVisit } }) => {
    await clockIn(book, FIX);
    await addVisit();
    await addVisit();
    await addVisit({ status: 'in_progress' });
    expect(await loadActual(book)).toMatchObject({ visits: 2, orderAmount: '75.00' });
  });

  test('excludes customers that another member created', async ({ scenario: { book, rep } }) => {
    await save(rep, 'customers', aCustomer({ name: 'Warung Ani' }));
    await book.sync.run();
    expect((await loadActual(book)).newCustomers).toBe(1);
  });

  test('counts 31 January 23:30 UTC as February in Asia/Jakarta', async ({
    scenario: { book, clock, rep, addVisit },
  }) => {
    clock.set('2027-01-31T23:30:00.000Z');
    await save(rep, 'customers', aCustomer({ name: 'Warung Ani' }));
    await clockIn(book, FIX);
    await addVisit();
    expect(await loadActual(book, '2027-01')).toMatchObject({ visits: 0, newCustomers: 0 });
    expect(await loadActual(book, '2027-02')).toMatchObject({ visits: 1, newCustomers: 1 });
  });
});

describe('readGuidancePreviews', () => {
  test("includes the customer's name for a comment on a visit", async ({
    scenario: { book, admin, addVisit },
  }) => {
    await clockIn(book, FIX);
    const { id: refId } = await addVisit();
    await save(admin, 'guidance', {
      id: randomUUID(),
      userId: book.userId,
      refType: 'visit',
      refId,
      text: 'Well done',
    });
    await book.sync.run();
    expect(await book.db.read(readGuidancePreviews)).toMatchObject([{ customerName: 'Toko Sari' }]);
  });

  test('includes the date for a comment on a report', async ({
    scenario: { book, admin, rep },
  }) => {
    const { id: refId } = await save(rep, 'reports', { id: randomUUID(), date: TODAY });
    await save(admin, 'guidance', {
      id: randomUUID(),
      userId: book.userId,
      refType: 'report',
      refId,
      text: 'Well done',
    });
    await book.sync.run();
    expect(await book.db.read(readGuidancePreviews)).toMatchObject([{ reportDate: TODAY }]);
  });
});

describe('readSetupStatus', () => {
  test('returns no steps before the first sync', async ({ scenario: { clock, admin } }) => {
    const { book } = await signInOn(nodeDevice(clock, admin.backend.connector(clock)), admin);
    expect(await book.db.read(readSetupStatus)).toEqual({
      isFirstSyncComplete: false,
      steps: null,
    });
  });

  test('marks only the completed steps of a new team', async () => {
    const { admin } = await startTeam(memoryBackend(fakeClock(at('08:00'))));
    await save(admin, 'products', aProduct());
    const { book } = await openPhone(admin);
    const { steps } = await book.db.read(readSetupStatus);
    expect(steps).toEqual({ product: true, customer: false, member: false, clockIn: false });
  });

  test('requires no clock-in once the team has a second member', async ({
    scenario: { admin },
  }) => {
    const { book } = await openPhone(admin);
    expect(await book.db.read(readSetupStatus)).toEqual({ isFirstSyncComplete: true, steps: null });
  });
});
