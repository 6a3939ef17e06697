import { expect, test } from 'vitest';
import { attendanceState, hoursWorked } from '../../../src/domain/attendance';
import { HOUR, MINUTE, SECOND } from '../../../src/domain/clock';
import { countDay } from '../../../src/domain/counts';
import { toInstant } from '../../../src/domain/days';
import { processPositions } from '../../../src/services/tracking';
import { readWorkday } from '../../../src/services/workday';
import { feedOf, save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { openPhone, restartPhone, type Phone } from '../../support/people';
import { aPing, at, TODAY, TOMORROW } from '../../support/samples';
import { clockIn, clockOut, submitReport, TEA, visit } from './fieldWork';
import { expectInStep, offline, onTheServer, outboxOf, reconnect, recordsOn } from './harness';

onTheServer();

const workdayOn = ({ book }: Phone, date = TODAY) =>
  book.db.read((sql) => readWorkday(sql, book.userId, date, toInstant(book.clock.now())));

test('a forgotten day closes at 23:59 with no signal, and the next can begin', async ({
  phone,
  clock,
  rep,
}) => {
  await offline(phone, () => clockIn(phone));
  clock.set(at('07:30', TOMORROW));
  const reopened = await restartPhone(phone);
  const closed = { state: 'out', outAt: at('23:59'), flags: [{ kind: 'no_clock_out' }] };
  expect((await workdayOn(reopened)).attendance).toMatchObject(closed);
  expect(attendanceState((await workdayOn(reopened, TOMORROW)).attendance)).toBe('not_in');

  await clockIn(reopened);
  await reconnect(reopened);
  expect(await recordsOn(reopened, 'attendance')).toMatchObject([closed, { state: 'in' }]);
  await expectInStep(reopened, rep);
});

test("a clock-out that arrives next day replaces the server's own close", async ({
  phone,
  clock,
  rep,
}) => {
  await clockIn(phone);
  await phone.book.sync.run();
  clock.set(at('17:05'));
  await offline(phone, () => clockOut(phone));
  clock.set(at('07:00', TOMORROW));
  await expect
    .poll(
      async () => {
        await clock.advance(MINUTE);
        return (await feedOf(rep)).attendance;
      },
      { timeout: 30 * SECOND },
    )
    .toMatchObject([{ autoClosed: true }]);

  await reconnect(phone);
  const [day] = await recordsOn(phone, 'attendance');
  expect([hoursWorked(day!, at('08:00', TOMORROW)), day!.flags]).toEqual([9.08, []]);
  await expectInStep(phone, rep);
});

test('a phone that says 08:00 at 09:40 is flagged as 100 minutes off', async ({ clock, rep }) => {
  clock.set(at('09:40'));
  const slow = await openPhone(rep, fakeClock(at('08:00')));
  await clockIn(slow);
  await slow.book.sync.run();
  expect(await recordsOn(slow, 'attendance')).toMatchObject([
    { inAt: at('08:00'), flags: [{ kind: 'wrong_clock', minutes: 100 }] },
  ]);
});

test('a correct phone that syncs six hours late is not flagged', async ({
  phone,
  clock,
  rep,
  shop,
}) => {
  await offline(phone, () => clockIn(phone).then(() => visit(phone, shop)));
  clock.set(toInstant(clock.now() + 6 * HOUR));
  await reconnect(phone);
  expect(await feedOf(rep)).toMatchObject({
    attendance: [{ inAt: at('08:00'), flags: [] }],
    visits: [{ flags: [] }],
  });
});

test('a clock that is set back offline and put right before syncing is flagged', async ({
  phone,
  clock,
  shop,
}) => {
  const backdated = await offline(phone, async () => {
    await clockIn(phone);
    clock.set(at('12:00'));
    await visit(phone, shop);
    clock.set(at('10:00'));
    return visit(phone, shop);
  });
  clock.set(at('12:30'));
  await reconnect(phone);
  const flagged = (await recordsOn(phone, 'visits')).filter(({ flags }) => flags.length > 0);
  expect(flagged).toMatchObject([
    { id: backdated, flags: [{ kind: 'clock_ran_back', minutes: 120 }] },
  ]);
});

test('a visit whose answer is lost, sent ten times and some at once, counts once', async ({
  phone,
  rep,
  shop,
}) => {
  await offline(phone, () => clockIn(phone).then(() => visit(phone, shop)));
  phone.device.line.fail('unreachable');
  await phone.book.sync.run();
  const [push] = phone.device.line.sent('push');

  phone.device.line.fail('answer_lost');
  await Promise.all([
    phone.book.sync.run(),
    ...Array.from({ length: 5 }, () => rep.api.push(push!)),
  ]);
  for (let again = 0; again < 3; again++) await rep.api.push(push!);
  expect(await outboxOf(phone)).toHaveLength(2);
  await reconnect(phone);

  const { attendance, visits } = await workdayOn(phone);
  expect(countDay(attendance, visits, at('09:00'))).toMatchObject({
    visits: 1,
    orderTotal: '45.50',
  });
  await expectInStep(phone, rep);
});

test('an offline order for a product that was deactivated meanwhile is accepted and flagged', async ({
  phone,
  admin,
  rep,
  shop,
}) => {
  await offline(phone, () => clockIn(phone).then(() => visit(phone, shop)));
  await save(admin, 'products', { id: TEA.id, active: false });
  await reconnect(phone);
  expect(await recordsOn(phone, 'visits')).toMatchObject([
    { orderTotal: '45.50', flags: [{ kind: 'inactive_product', productName: TEA.name }] },
  ]);
  await expectInStep(phone, rep);
});

test('two phones that clock in offline end up with one day, at the earlier time', async ({
  phone,
  clock,
  rep,
}) => {
  const spare = await openPhone(rep);
  await offline(phone, () => clockIn(phone));
  clock.set(at('08:20'));
  await offline(spare, () => clockIn(spare));
  for (const one of [spare, phone, spare]) await reconnect(one);
  expect(await recordsOn(spare, 'attendance')).toMatchObject([{ inAt: at('08:00') }]);
  for (const one of [phone, spare]) await expectInStep(one, rep);
});

test("a day's pings follow their clock-in in a few batches, and both ends agree on the distance", async ({
  phone,
  clock,
  rep,
}) => {
  const pings = Array.from({ length: 1_100 }, (_, index) =>
    aPing(toInstant(clock.now() + (index + 1) * 20 * SECOND), (index + 1) * 110),
  );
  await offline(phone, async () => {
    await clockIn(phone);
    clock.set(at('15:00'));
    while (pings.length > 0) await processPositions(phone.device, pings.splice(0, 110));
  });
  expect((await workdayOn(phone)).attendance?.distanceKm).toBe(121);

  await reconnect(phone);
  const [first, ...rest] = phone.device.line.sent('push').flatMap(({ operations }) => operations);
  expect(first!.kind).toBe('attendance');
  expect(rest).toMatchObject(
    Array(3).fill({ kind: 'pings', after: expect.arrayContaining([first!.id]) }),
  );
  expect(await recordsOn(phone, 'attendance')).toMatchObject([{ distanceKm: 121 }]);
  await expectInStep(phone, rep);
});

test('a report written offline keeps the distance that the rep saw, though tracking went on', async ({
  phone,
  clock,
}) => {
  await offline(phone, async () => {
    await clockIn(phone);
    clock.set(at('08:10'));
    await processPositions(phone.device, [aPing(at('08:10'), 2_000)]);
    await submitReport(phone);
    clock.set(at('08:20'));
    await processPositions(phone.device, [aPing(at('08:20'), 2_000)]);
  });
  await reconnect(phone);
  expect(await recordsOn(phone, 'reports')).toMatchObject([{ distanceKm: 2 }]);
});

test('pings that join a batch whose answer was lost still arrive, and an impossible one spoils none', async ({
  phone,
  clock,
  rep,
}) => {
  await clockIn(phone);
  await phone.book.sync.run();
  clock.set(at('09:00'));
  phone.device.line.fail('answer_lost', { times: 1 });
  await processPositions(phone.device, [aPing(at('08:10'), 1_000)]);
  await processPositions(phone.device, [aPing(at('08:15'), 1_500, -1), aPing(at('08:20'), 2_000)]);
  expect(await recordsOn(phone, 'attendance')).toMatchObject([{ distanceKm: 2 }]);
  await expectInStep(phone, rep);
});
