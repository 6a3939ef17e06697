import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { deleteCustomer } from '../../../src/services/customers/actions';
import { sendComment } from '../../../src/services/guidance/actions';
import { addStops } from '../../../src/services/plans/actions';
import { checkIn, discardVisit } from '../../../src/services/visits/actions';
import { feedOf, save } from '../../support/calls';
import { openPhone, type Phone } from '../../support/people';
import { aClockIn, aVisit, TODAY } from '../../support/samples';
import { FIX_AT_SHOP } from '../visits/fixtures';
import { addCustomer, clockIn } from './fieldWork';
import { offline, onTheServer, outboxOf, reconnect } from './harness';

onTheServer();

/** Returns the push that `phone` sends next. The phone must be offline, so that it does not arrive. */
async function capturePush({ book, device }: Phone) {
  await book.sync.run();
  return device.line.sent('push').at(-1)!;
}

test('a delayed check-in does not restore a discarded visit', async ({ phone, rep, shop }) => {
  await clockIn(phone);
  const { id } = await offline(phone, () => checkIn(phone.book, shop, FIX_AT_SHOP));
  const delayedPush = await capturePush(phone);
  await discardVisit(phone.book, id);
  await reconnect(phone);

  await rep.api.push(delayedPush);
  expect((await feedOf(rep)).visits).toEqual([]);
});

test('a submitted visit is stored after a deletion of its id', async ({ phone, rep, shop }) => {
  await clockIn(phone);
  await phone.book.sync.run();
  const id = randomUUID();
  await save(rep, 'visits', { id, deleted: true });

  await save(rep, 'visits', aVisit({ id, customerId: shop }));
  expect((await feedOf(rep)).visits).toMatchObject([{ id, status: 'submitted' }]);
});

test('a delayed creation does not restore a deleted customer', async ({ phone, rep, shop }) => {
  const id = await offline(phone, () => addCustomer(phone));
  const delayedPush = await capturePush(phone);
  await deleteCustomer(phone.book, id);
  await reconnect(phone);

  await rep.api.push(delayedPush);
  expect((await feedOf(rep)).customers).toMatchObject([{ id: shop }]);
});

test('a stop at a customer added and deleted offline is not refused', async ({ phone, rep }) => {
  await offline(phone, async () => {
    const id = await addCustomer(phone);
    await addStops(phone.book, { userId: rep.id, dates: [TODAY], customerIds: [id] });
    await deleteCustomer(phone.book, id);
  });
  await reconnect(phone);
  expect(await outboxOf(phone)).toEqual([]);
});

test('a comment does not overtake an earlier one that timed out', async ({ admin, rep, shop }) => {
  await save(rep, 'attendance', aClockIn());
  const { id } = await save(rep, 'visits', aVisit({ customerId: shop }));
  const thread = { refType: 'visit', refId: id, ownerId: rep.id } as const;
  const { book, device } = await openPhone(admin);
  device.line.fail('timed_out', { only: 'push', times: 1 });
  for (const text of ['First', 'Second']) {
    await sendComment(book, thread, text);
    await book.sync.run();
  }

  await book.sync.runAll();
  expect((await feedOf(rep)).guidance.map(({ text }) => text)).toEqual(['First', 'Second']);
});
