import { expect, test } from 'vitest';
import { BackendError } from '../../../src/api/backendError';
import { LIMITS } from '../../../src/domain/limits';
import type { Push } from '../../../src/domain/operations';
import { periodKey } from '../../../src/services/store/tables';
import { feedOf } from '../../support/calls';
import type { Phone } from '../../support/people';
import { aClockIn, aCustomer, at, TODAY } from '../../support/samples';
import {
  addCustomer,
  checkIn,
  checkOut,
  clockIn,
  deleteCustomer,
  discardVisit,
  visit,
} from './fieldWork';
import { expectInStep, offline, onTheServer, reconnect, recordsOn, syncUntil } from './harness';

onTheServer();

function queueCustomers(phone: Phone, count: number, notes = '') {
  return offline(phone, () =>
    phone.book.act(async ({ send }) => {
      for (const record of Array.from({ length: count }, () => aCustomer({ notes })))
        await send({ kind: 'customers', key: record.id, record });
    }),
  );
}

const batchSizes = ({ device }: Phone) =>
  device.line.sent('push').map(({ operations }) => operations.length);

test('a queue of more than 500 records is split', async ({ phone }) => {
  await queueCustomers(phone, 520);
  await reconnect(phone);
  expect(batchSizes(phone)).toEqual([500, 20]);
  expect(await recordsOn(phone, 'customers')).toHaveLength(521);
});

test('a queue of more than 5 MB is split', async ({ phone }) => {
  await queueCustomers(phone, 450, '茶'.repeat(LIMITS.freeText));
  await reconnect(phone);
  const bytes = phone.device.line
    .sent('push')
    .map((push) => Buffer.byteLength(JSON.stringify(push)));
  expect(bytes.reduce((sum, size) => sum + size)).toBeGreaterThan(LIMITS.pushBytes);
  expect(Math.max(...bytes)).toBeLessThan(LIMITS.pushBytes);
  expect(await recordsOn(phone, 'customers')).toHaveLength(451);
});

test.for(['too_large', 'timed_out'] as const)(
  'a push that is %s is halved until it passes',
  async (failure, { phone, rep }) => {
    await queueCustomers(phone, 16);
    phone.device.line.intercept(async ({ name, args }, pass) => {
      if (name === 'push' && (args[0] as Push).operations.length > 4)
        throw new BackendError(failure);
      return pass();
    });
    for (let round = 0; round < 8; round++) await phone.book.sync.run();
    expect(batchSizes(phone).slice(0, 3)).toEqual([16, 8, 4]);
    expect(await recordsOn(phone, 'customers')).toHaveLength(17);
    await expectInStep(phone, rep);
  },
);

test.for([
  ['submitted', checkOut, [{ status: 'submitted', orderTotal: '45.50' }]],
  ['discarded', discardVisit, []],
] as const)(
  'a visit can be %s while its check-in is on its way',
  async ([, end, visits], { phone, rep, shop }) => {
    const id = await offline(phone, () => clockIn(phone).then(() => checkIn(phone, shop)));
    const push = await syncUntil(phone, 'push');
    phone.device.line.fail('unreachable', { only: 'push' });
    await end(phone, id);
    await push.finish();
    expect(await recordsOn(phone, 'visits')).toMatchObject(visits);

    await reconnect(phone);
    expect((await feedOf(rep)).visits).toMatchObject(visits);
    await expectInStep(phone, rep);
  },
);

test('a new customer that is deleted while on its way is gone from both ends', async ({
  phone,
  rep,
  shop,
}) => {
  const id = await offline(phone, () => addCustomer(phone, 'A slip'));
  const push = await syncUntil(phone, 'push');
  await deleteCustomer(phone, id);
  await push.finish();
  await phone.book.sync.run();
  expect(await recordsOn(phone, 'customers')).toMatchObject([{ id: shop }]);
  await expectInStep(phone, rep);
});

test('what supersedes a clock-in stays ahead of the visits that need it', async ({
  phone,
  clock,
  rep,
  shop,
}) => {
  await offline(phone, async () => {
    await clockIn(phone);
    await visit(phone, shop);
    clock.set(at('17:00'));
    const record = aClockIn({ outAt: at('17:00') });
    await phone.book.act(({ send }) =>
      send({ kind: 'attendance', key: periodKey(rep.id, TODAY), record, supersedes: true }),
    );
  });
  await reconnect(phone);
  expect(await feedOf(rep)).toMatchObject({
    attendance: [{ state: 'out' }],
    visits: [{ orderTotal: '45.50' }],
  });
  await expectInStep(phone, rep);
});
