import { expect, test, vi } from 'vitest';
import { BackendError } from '../../../src/api/backendError';
import { MINUTE } from '../../../src/domain/clock';
import type { PullPage } from '../../../src/domain/feed';
import { readDraft, writeDraft } from '../../../src/services/store/drafts';
import { operation, save, statusesOf } from '../../support/calls';
import { openPhone, restartPhone } from '../../support/people';
import { aCustomer, aVisit, at } from '../../support/samples';
import { addCustomer, checkIn, clockIn, deleteCustomer, editCustomer } from './fieldWork';
import { expectInStep, offline, onTheServer, reconnect, recordsOn, syncUntil } from './harness';

onTheServer();

test(
  '12,000 customers written in one instant each arrive once, though the pull is cut halfway',
  { timeout: 3 * MINUTE },
  async ({ phone, admin, shop }) => {
    const written = Array.from({ length: 12_000 }, () => aCustomer());
    const operations = written.map((customer) => operation('customers', customer));
    while (operations.length > 0) await statusesOf(admin, ...operations.splice(0, 500));

    const arrived: string[] = [];
    let cutAt = 6_000;
    phone.device.line.intercept(async (_call, pass) => {
      const page = (await pass()) as PullPage;
      if (arrived.length >= cutAt) throw new BackendError('unreachable');
      arrived.push(...page.changes.customers.map(({ id }) => id));
      return page;
    });
    await phone.book.sync.run();
    expect(await recordsOn(phone, 'customers')).toHaveLength(6_001);

    cutAt = Infinity;
    const reopened = await restartPhone(phone);
    await reopened.book.sync.run();
    const ids = written.map(({ id }) => id).sort();
    expect(arrived.sort()).toEqual(ids);
    expect((await recordsOn(reopened, 'customers')).map(({ id }) => id)).toEqual(
      [shop, ...ids].sort(),
    );
  },
);

test('consecutive reads of one action all run before the next page is stored', async ({
  phone,
  rep,
}) => {
  const lastPage = await rep.api.pull({});
  const pages = [true, true, false].map((hasMore, index) => ({
    ...lastPage,
    cursor: `page ${index}`,
    hasMore,
    changes: { customers: [{ ...lastPage.changes.customers[0], id: `customer ${index}` }] },
  }));
  phone.device.line.intercept(async () => pages.shift());

  const countCustomers = async () => (await recordsOn(phone, 'customers')).length;
  const firstPageStored = new Promise((resolve) => phone.book.db.onWrite(resolve));
  const pendingSync = phone.book.sync.run();
  await firstPageStored;
  const counts = [await countCustomers(), await countCustomers(), await countCustomers()];
  await pendingSync;

  expect(counts).toEqual([2, 2, 2]);
  expect(await countCustomers()).toBe(4);
});

test('a time-out halves the page', async ({ phone }) => {
  phone.device.line.fail('timed_out', { times: 2 });
  for (let round = 0; round < 3; round++) await phone.book.sync.run();
  expect(phone.device.line.sent('pull').slice(-3)).toMatchObject([
    { limit: 2_000 },
    { limit: 1_000 },
    { limit: 500 },
  ]);
});

test('a poll that brings nothing makes no screen read again', async ({ phone }) => {
  await clockIn(phone);
  await phone.book.sync.run();
  const written = vi.fn();
  phone.book.db.onWrite(written);
  await phone.book.sync.run();
  expect(written).not.toHaveBeenCalled();
});

test('a pull never overwrites an edit or a deletion that was made while it travelled', async ({
  phone,
  admin,
  rep,
  shop,
}) => {
  const closedDown = await addCustomer(phone, 'Closed down');
  await phone.book.sync.run();
  for (const id of [shop, closedDown])
    await save(admin, 'customers', { id, phone: '111', notes: 'Pays late' });

  const pull = await syncUntil(phone, 'pull');
  phone.device.line.fail('unreachable');
  await editCustomer(phone, shop, { phone: '222' });
  await deleteCustomer(phone, closedDown);
  await pull.finish();
  const merged = [{ id: shop, phone: '222', notes: 'Pays late' }];
  expect(await recordsOn(phone, 'customers')).toMatchObject(merged);

  await reconnect(phone);
  expect(await recordsOn(phone, 'customers')).toMatchObject(merged);
  await expectInStep(phone, rep);
});

test('a pull never touches a draft, even when another phone has checked in since', async ({
  phone,
  rep,
  shop,
}) => {
  await clockIn(phone);
  const id = await checkIn(phone, shop);
  const typed = { id, summary: 'Half a sente' };
  await phone.book.db.write((tx) => writeDraft(tx, 'visit', id, typed));
  await phone.book.sync.run();
  await save(
    rep,
    'visits',
    aVisit({ customerId: shop, status: 'in_progress', checkInAt: at('08:01') }),
  );
  await phone.book.sync.run();
  expect(await recordsOn(phone, 'visits')).toContainEqual(
    expect.objectContaining({ id, status: 'draft' }),
  );
  expect(await phone.book.db.read((sql) => readDraft(sql, 'visit', id))).toEqual(typed);
});

test("two people's offline edits to one customer both hold", async ({ phone, admin, shop }) => {
  const other = await openPhone(admin);
  await offline(phone, () => editCustomer(phone, shop, { phone: '0812' }));
  await offline(other, () => editCustomer(other, shop, { contact: 'Ibu Sari' }));
  for (const one of [phone, other, phone]) await reconnect(one);
  for (const one of [phone, other])
    expect(await recordsOn(one, 'customers')).toMatchObject([
      { phone: '0812', contact: 'Ibu Sari' },
    ]);
});

test('a sent change stays on show until a pull confirms it', async ({ phone, shop }) => {
  phone.device.line.fail('unreachable', { only: 'pull' });
  await editCustomer(phone, shop, { phone: '0812' });
  await phone.book.sync.run();
  expect(phone.book.sync.status).toMatchObject({ accepted: 1, obstacle: 'offline' });
  expect(await recordsOn(await restartPhone(phone), 'customers')).toMatchObject([
    { phone: '0812' },
  ]);
});
