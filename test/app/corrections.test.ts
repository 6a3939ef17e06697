import { beforeEach, describe, expect, test } from 'vitest';
import { countDay } from '../../src/domain/counts';
import { correctAttendance, correctOrder } from '../../src/services/corrections/actions';
import { correctMemberDay } from '../../src/services/corrections/correctMemberDay';
import {
  applyLocalAttendanceCorrections,
  applyLocalOrderCorrections,
  readLocalCorrections,
} from '../../src/services/corrections/localCorrections';
import { readMonthProgress } from '../../src/services/home/monthProgress';
import { readQueue } from '../../src/services/queue/items';
import { readShopHistory } from '../../src/services/visits/reads';
import { readWorkday } from '../../src/services/workday';
import { openPhone } from '../support/people';
import { aLine, at, TODAY, ZONE } from '../support/samples';
import { clockIn, clockOut, TEA, visit as submitVisit } from './sync/fieldWork';
import { offline, onTheServer, reconnect, recordsOn } from './sync/harness';

onTheServer();

const ORDER_CORRECTION = { orderLines: [aLine(2, TEA)], reason: 'Wrong quantity' };

const loadCorrections = ({ book }) => book.db.read((sql) => readLocalCorrections(sql, book.userId));

let adminPhone;
beforeEach(async ({ admin }) => {
  adminPhone = await openPhone(admin);
});

describe('an unsent correction of an order from 45.50 to 25.00', () => {
  let originalVisit;
  let restoreBackup;
  beforeEach(async ({ server, admin, phone, shop }) => {
    restoreBackup = await server.backUp();
    await clockIn(phone);
    const visitId = await submitVisit(phone, shop);
    await phone.book.sync.runAll();
    originalVisit = await admin.api.visit(visitId);
    await offline(adminPhone, () => correctOrder(adminPhone.book, originalVisit, ORDER_CORRECTION));
  });

  async function deliverCorrection(repPhone) {
    await reconnect(adminPhone);
    await repPhone.book.sync.runAll();
  }

  test("is applied to the server's visit", async () => {
    const visit = applyLocalOrderCorrections(originalVisit, await loadCorrections(adminPhone));
    expect(visit.orderTotal).toBe('25.00');
  });

  test("changes the member's day as the server will", async ({ admin, rep }) => {
    const fetchDay = () => admin.api.getMemberDay({ userId: rep.id });
    const pendingDay = correctMemberDay(
      await fetchDay(),
      await loadCorrections(adminPhone),
      at('08:00'),
    );
    await reconnect(adminPhone);
    expect(pendingDay).toEqual(await fetchDay());
  });

  test('is summarized with its customer, date and total', async () => {
    const [{ summary }] = await adminPhone.book.db.read((sql) => readQueue(sql, ZONE));
    expect(summary).toEqual({
      type: 'orderCorrected',
      name: 'Toko Sari',
      date: TODAY,
      orderTotal: '25.00',
    });
  });

  test('is not applied twice after it is sent', async ({ admin }) => {
    await reconnect(adminPhone);
    const visit = await admin.api.visit(originalVisit.id);
    const { orderCorrections } = applyLocalOrderCorrections(
      visit,
      await loadCorrections(adminPhone),
    );
    expect(orderCorrections).toHaveLength(1);
  });

  test("changes the rep's day and month totals after a sync", async ({ phone, rep }) => {
    await deliverCorrection(phone);
    const totals = await phone.book.db.read(async (sql) => {
      const { attendance, visits } = await readWorkday(sql, rep.id, TODAY, at('08:00'));
      const { actual } = await readMonthProgress(sql, rep.id, '2027-01', ZONE);
      return [countDay(attendance, visits, at('08:00')).orderTotal, actual.orderAmount];
    });
    expect(totals).toEqual(['25.00', '25.00']);
  });

  test("becomes the shop's last order after a sync", async ({ phone, shop }) => {
    await deliverCorrection(phone);
    const { lastOrder } = await phone.book.db.read((sql) => readShopHistory(sql, shop, ''));
    expect(lastOrder).toMatchObject(ORDER_CORRECTION.orderLines);
  });

  test('survives a restore, even if it is replayed before its visit', async ({ admin, phone }) => {
    await deliverCorrection(phone);
    await restoreBackup();
    await deliverCorrection(phone);
    await adminPhone.book.sync.runAll();
    expect((await admin.api.visit(originalVisit.id)).orderTotal).toBe('25.00');
  });
});

test("an admin's unsent correction of their own order changes the local visit", async ({
  shop,
}) => {
  await offline(adminPhone, async () => {
    await clockIn(adminPhone);
    await submitVisit(adminPhone, shop);
    const [visit] = await recordsOn(adminPhone, 'visits');
    await correctOrder(adminPhone.book, visit, ORDER_CORRECTION);
  });
  expect(await recordsOn(adminPhone, 'visits')).toMatchObject([{ orderTotal: '25.00' }]);
});

describe('an attendance correction', () => {
  const buildCorrection = (userId, outAt) => ({
    userId,
    date: TODAY,
    timeZone: ZONE,
    inAt: at('06:00'),
    outAt,
    reason: 'Forgot to clock in',
  });

  test('adds a missing day before it is sent', async ({ rep }) => {
    await offline(adminPhone, () =>
      correctAttendance(adminPhone.book, null, buildCorrection(rep.id, at('07:00'))),
    );
    const day = { userId: rep.id, date: TODAY, attendance: null };
    const attendance = applyLocalAttendanceCorrections(day, await loadCorrections(adminPhone));
    expect(countDay(attendance, [], at('08:00')).hours).toBe(1);
  });

  test('keeps the recorded clock-in when the rep clocks out later', async ({
    clock,
    phone,
    rep,
  }) => {
    const attendance = await clockIn(phone);
    await phone.book.sync.runAll();
    await correctAttendance(adminPhone.book, attendance, buildCorrection(rep.id, null));
    await adminPhone.book.sync.runAll();
    await phone.book.sync.runAll();
    clock.set(at('17:00'));
    await clockOut(phone);
    await phone.book.sync.runAll();
    expect(await recordsOn(phone, 'attendance')).toMatchObject([
      { inAt: at('06:00'), recordedTimes: { inAt: at('08:00'), outAt: at('17:00') } },
    ]);
  });
});
