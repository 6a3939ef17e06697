import { describe, expect } from 'vitest';
import { attendanceState } from '../../../src/domain/attendance';
import { countDay } from '../../../src/domain/counts';
import { toInstant } from '../../../src/domain/days';
import { getNextAction } from '../../../src/domain/nextAction';
import { clockIn, clockOut } from '../../../src/services/attendance/actions';
import {
  readMonthAttendance,
  readNearbyCustomerName,
} from '../../../src/services/attendance/reads';
import type { Book } from '../../../src/services/book';
import { processPositions } from '../../../src/services/tracking';
import { readAttendance, readWorkday } from '../../../src/services/workday';
import { feedOf, save } from '../../support/calls';
import type { FakeClock } from '../../support/fakeClock';
import { aCustomer, aPing, at, northOfShop, TODAY, TOMORROW } from '../../support/samples';
import { FIX, test } from './fixtures';

const loadAttendance = (book: Book, date = TODAY) =>
  book.db.read((sql) => readAttendance(sql, book.userId, date, toInstant(book.clock.now())));

describe('a shift from 31 January 23:30 UTC to 1 February 08:30 UTC in Asia/Jakarta', () => {
  async function recordShift(book: Book, clock: FakeClock) {
    clock.set('2027-01-31T23:30:00.000Z');
    await clockIn(book, FIX);
    clock.set('2027-02-01T08:30:00.000Z');
    return clockOut(book, FIX);
  }

  test('is one record, dated 1 February', async ({ scenario: { book, clock } }) => {
    await recordShift(book, clock);
    const loadMonth = (month: string) =>
      book.db.read((sql) => readMonthAttendance(sql, book.userId, month));
    expect(await loadMonth('2027-01')).toEqual([]);
    expect(await loadMonth('2027-02')).toMatchObject([{ date: '2027-02-01' }]);
  });

  test('counts 9.00 hours', async ({ scenario: { book, clock } }) => {
    const attendance = await recordShift(book, clock);
    expect(countDay(attendance, [], at('20:00', '2027-02-01')).hours).toBe(9);
  });
});

describe('a clock-in at 08:00 with no clock-out, offline overnight', () => {
  test.beforeEach(async ({ scenario: { book, clock, device } }) => {
    device.line.fail('unreachable');
    await clockIn(book, FIX);
    clock.set(at('07:30', TOMORROW));
  });

  test('is closed at 23:59 and flagged', async ({ scenario: { book } }) => {
    expect(await loadAttendance(book)).toMatchObject({
      outAt: at('23:59'),
      flags: [{ kind: 'no_clock_out' }],
    });
  });

  test('leaves clock-in as the next action in the morning', async ({ scenario: { book } }) => {
    const state = attendanceState(await loadAttendance(book, TOMORROW));
    const action = getNextAction({ state, openVisit: null, stops: [], isReportSubmitted: false });
    expect(action.kind).toBe('clockIn');
  });
});

test('three concurrent clock-ins push one operation', async ({ scenario: { book, device } }) => {
  await Promise.all([clockIn(book, FIX), clockIn(book, FIX), clockIn(book, FIX)]);
  await book.sync.run();
  const operations = device.line.sent('push').flatMap((push) => push.operations);
  expect(operations).toMatchObject([{ kind: 'attendance' }]);
});

test('a clock-out before any clock-in stores nothing', async ({ scenario: { book } }) => {
  await clockOut(book, FIX);
  expect(await loadAttendance(book)).toBeNull();
});

test('a clock-in after the clock-out leaves the day closed', async ({
  scenario: { book, clock },
}) => {
  await clockIn(book, FIX);
  clock.set(at('17:00'));
  await clockOut(book, FIX);
  await clockIn(book, FIX);
  expect(await loadAttendance(book)).toMatchObject({ state: 'out', inAt: at('08:00') });
});

test('a weak fix reaches the backend flagged', async ({ scenario: { book, rep } }) => {
  await clockIn(book, { ...FIX, accuracyM: 400, weak: true });
  await book.sync.run();
  expect((await feedOf(rep)).attendance).toMatchObject([{ flags: [{ kind: 'weak_fix' }] }]);
});

test('the distance includes pings that were pushed before a failed pull', async ({
  scenario: { book, clock, device },
}) => {
  await clockIn(book, FIX);
  await book.sync.run();
  device.line.fail('unreachable', { only: 'pull' });
  clock.set(at('08:05'));
  await processPositions(device, [aPing(at('08:05'), 400)]);
  const { attendance } = await book.db.read((sql) =>
    readWorkday(sql, book.userId, TODAY, at('08:05')),
  );
  expect(attendance?.distanceKm).toBe(0.4);
});

test.for([
  { offsetM: 40, expectedName: 'Toko Sari' },
  { offsetM: 60, expectedName: 'Maju Jaya' },
  { offsetM: 245, expectedName: 'Maju Jaya' },
  { offsetM: 255, expectedName: null },
])(
  'with customers at 0 m and 100 m, the nearby name at $offsetM m is $expectedName',
  async ({ offsetM, expectedName }, { scenario: { book, admin } }) => {
    await save(admin, 'customers', aCustomer({ name: 'Maju Jaya', ...northOfShop(100) }));
    await book.sync.run();
    const name = await book.db.read((sql) => readNearbyCustomerName(sql, northOfShop(offsetM)));
    expect(name).toBe(expectedName);
  },
);
