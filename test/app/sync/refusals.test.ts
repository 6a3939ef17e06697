import { expect, test } from 'vitest';
import { BackendError } from '../../../src/api/backendError';
import { MINUTE } from '../../../src/domain/clock';
import { heldBack } from '../../../src/services/outbox/dependencies';
import { discardOperations, retryOperation } from '../../../src/services/outbox/failures';
import { feedOf, save } from '../../support/calls';
import type { Phone } from '../../support/people';
import { aClockIn, at, aVisit } from '../../support/samples';
import { addCustomer, clockIn, deleteCustomer, editCustomer, takePhoto, visit } from './fieldWork';
import {
  expectInStep,
  offline,
  onTheServer,
  outboxOf,
  reconnect,
  recordsOn,
  unsentOn,
} from './harness';

onTheServer();

/** Visits a new customer and an old one. The server refuses the new customer, as one with stricter rules might. */
async function dayWithRefusal(phone: Phone, shop: string) {
  const ids = await offline(phone, async () => {
    await clockIn(phone);
    const refused = await addCustomer(phone, 'Toko Baru');
    await phone.book.db.write((tx) =>
      tx.run(
        "UPDATE outbox SET record = json_set(record, '$.phone', 'call me') WHERE kind = 'customers'",
      ),
    );
    await editCustomer(phone, refused, { contact: 'Pak Budi' });
    const held = await visit(phone, refused, [await takePhoto(phone)]);
    return { refused, held, free: await visit(phone, shop) };
  });
  await reconnect(phone);
  return ids;
}

test('a refusal holds back only what depends on it, and is not sent again unasked', async ({
  phone,
  rep,
  shop,
}) => {
  const { refused, held, free } = await dayWithRefusal(phone, shop);
  expect(await unsentOn(phone)).toEqual({
    [`customers:${refused}`]: 'failed',
    [`visits:${held}`]: 'waiting',
  });
  expect((await outboxOf(phone))[0]?.error?.message).toBe(
    'phone: Use only digits, spaces, + and -.',
  );
  expect((await feedOf(rep)).visits).toMatchObject([{ id: free }]);
  expect(await recordsOn(phone, 'visits')).toHaveLength(2);

  await phone.book.sync.runAll();
  expect(phone.device.line.sent('push')).toHaveLength(1);
});

test('a correction takes the place of what was refused, and frees what waited', async ({
  phone,
  rep,
  shop,
}) => {
  const { refused } = await dayWithRefusal(phone, shop);
  await offline(phone, () => editCustomer(phone, refused, { phone: '0812' }));
  const corrected = expect.objectContaining({
    name: 'Toko Baru',
    contact: 'Pak Budi',
    phone: '0812',
  });
  expect(await outboxOf(phone)).toMatchObject([
    { record: corrected, state: 'waiting' },
    { kind: 'visits' },
  ]);
  expect(await recordsOn(phone, 'customers')).toContainEqual(corrected);

  await reconnect(phone);
  expect((await feedOf(rep)).customers).toContainEqual(corrected);
  expect(await recordsOn(phone, 'visits')).toHaveLength(2);
  await expectInStep(phone, rep);
});

test('discarding a refusal with its dependents leaves no trace of them', async ({
  phone,
  rep,
  shop,
}) => {
  const { refused, held, free } = await dayWithRefusal(phone, shop);
  const entries = await outboxOf(phone);
  const dependents = [...heldBack(entries, ({ state }) => state === 'failed')];
  expect(dependents.map(({ subject }) => subject)).toEqual([
    `customers:${refused}`,
    `visits:${held}`,
  ]);

  await phone.book.db.write((tx) => discardOperations(tx, entries));
  expect(await recordsOn(phone, 'visits')).toMatchObject([{ id: free }]);
  await expectInStep(phone, rep);
});

test('a retry passes once the reason for the refusal has gone', async ({ phone, rep, shop }) => {
  const record = aVisit({ customerId: shop, checkInAt: at('08:00') });
  await phone.book.act(({ send }) => send({ kind: 'visits', key: record.id, record }));
  await phone.book.sync.run();
  const [entry] = await outboxOf(phone);
  expect(entry).toMatchObject({ state: 'failed', error: { code: 'not_clocked_in' } });

  await save(rep, 'attendance', aClockIn());
  await phone.book.db.write((tx) => retryOperation(tx, entry!.id));
  await phone.book.sync.run();
  expect(await recordsOn(phone, 'visits')).toMatchObject([record]);
  await expectInStep(phone, rep);
});

test('archiving after a refused deletion archives, and does not delete again', async ({
  phone,
  admin,
  rep,
  shop,
}) => {
  await offline(phone, () => deleteCustomer(phone, shop));
  await save(admin, 'attendance', aClockIn());
  await save(admin, 'visits', aVisit({ customerId: shop }));
  await reconnect(phone);
  expect(await outboxOf(phone)).toMatchObject([{ error: { code: 'customer_has_visits' } }]);

  await phone.book.act(({ send }) =>
    send({ kind: 'customers', key: shop, record: { id: shop, archived: true } }),
  );
  await phone.book.sync.run();
  expect(await recordsOn(phone, 'customers')).toMatchObject([{ archived: true }]);
  await expectInStep(phone, rep);
});

test('an operation that keeps failing inside the server jams nothing, and arrives by itself later', async ({
  server,
  phone,
  clock,
  rep,
  shop,
}) => {
  await server.sql("ALTER TABLE customers ADD CONSTRAINT broken CHECK (name <> 'Toko Rusak')");
  const { cursed, held } = await offline(phone, async () => {
    await clockIn(phone);
    const customer = await addCustomer(phone, 'Toko Rusak');
    const ids = { cursed: customer, held: await visit(phone, customer) };
    await visit(phone, shop);
    return ids;
  });
  for (let round = 0; round < 3; round++) await reconnect(phone);
  expect(await unsentOn(phone)).toEqual({
    [`customers:${cursed}`]: 'waiting',
    [`visits:${held}`]: 'waiting',
  });
  expect((await feedOf(rep)).visits).toMatchObject([{ customerId: shop }]);

  await server.sql('ALTER TABLE customers DROP CONSTRAINT broken');
  await clock.advance(MINUTE);
  await phone.book.sync.run();
  expect(await recordsOn(phone, 'visits')).toHaveLength(2);
  await expectInStep(phone, rep);
});

test.for([
  ['server_error', 'busy', 'waiting'],
  ['malformed', 'refused', 'failed'],
  ['too_large', 'too_large', 'failed'],
] as const)(
  'the operation for which a whole push gets %s is singled out',
  async ([code, failure, state], { phone, rep }) => {
    await offline(phone, async () => {
      for (const name of ['One', 'Two', 'Toko Rusak', 'Four', 'Five'])
        await addCustomer(phone, name);
    });
    phone.device.line.intercept(async ({ args }, pass) => {
      if (JSON.stringify(args).includes('Toko Rusak'))
        throw new BackendError(failure, { code, message: 'No.' });
      return pass();
    });
    for (let round = 0; round < 8; round++) await phone.book.sync.run();
    expect(await outboxOf(phone)).toMatchObject([
      { record: { name: 'Toko Rusak' }, state, error: { code } },
    ]);
    expect((await feedOf(rep)).customers).toHaveLength(5);
  },
);
