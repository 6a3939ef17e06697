import { expect } from 'vitest';
import { deleteCustomer, setArchived } from '../../../src/services/customers/actions';
import { readLastSentAt } from '../../../src/services/queue/items';
import { restartPhone } from '../../support/people';
import { at, TODAY } from '../../support/samples';
import { createCustomer, test, updateCustomer } from '../customers/fixtures';
import { clockIn, clockOut, submitReport, takePhoto, visit } from '../sync/fieldWork';
import { createFailedPhoto, rejectOperations, syncAndReadQueue } from './fixtures';

test('offline operations are summarized in send order, followed by photos', async ({ phone }) => {
  phone.device.line.fail('unreachable');
  await clockIn(phone);
  await visit(phone, await createCustomer(phone), [await takePhoto(phone), await takePhoto(phone)]);
  await clockOut(phone);
  await submitReport(phone);

  expect((await syncAndReadQueue(phone)).map(({ summary }) => summary)).toEqual([
    { type: 'clockIn', date: TODAY, at: at('08:00') },
    { type: 'customerAdded', name: 'Toko Sari' },
    { type: 'visit', name: 'Toko Sari', date: TODAY, at: at('08:00'), orderTotal: '45.50' },
    { type: 'clockOut', date: TODAY, at: at('08:00') },
    { type: 'report', date: TODAY },
    { type: 'photos', name: 'Toko Sari', count: 2 },
  ]);
});

test.for([
  ['customerEdited', (phone, id) => updateCustomer(phone, id, { notes: 'Side door' })],
  ['customerArchived', (phone, id) => setArchived(phone.book, id, true)],
  ['customerDeleted', (phone, id) => deleteCustomer(phone.book, id)],
])('a %s summary has the stored customer name', async ([type, changeCustomer], { phone }) => {
  const id = await createCustomer(phone);
  await phone.book.sync.run();
  phone.device.line.fail('unreachable');
  await changeCustomer(phone, id);
  expect(await syncAndReadQueue(phone)).toMatchObject([{ summary: { type, name: 'Toko Sari' } }]);
});

test("a rejected operation is failed with the server's message", async ({ backend, phone }) => {
  rejectOperations(backend, ({ kind }) => kind === 'customers');
  await createCustomer(phone);
  expect(await syncAndReadQueue(phone)).toMatchObject([
    { state: 'failed', error: { message: 'Only an admin can do that.' } },
  ]);
});

test("a rejected photo is failed with the server's message", async ({ phone }) => {
  expect(await createFailedPhoto(phone)).toMatchObject({
    state: 'failed',
    error: { message: 'Not a picture.' },
  });
});

test('blockedBy names the failed operation for direct and transitive dependents', async ({
  backend,
  phone,
}) => {
  rejectOperations(backend, ({ kind }) => kind === 'customers');
  await clockIn(phone);
  await visit(phone, await createCustomer(phone), [await takePhoto(phone)]);

  const items = await syncAndReadQueue(phone);
  expect(items.map(({ summary, blockedBy }) => [summary.type, blockedBy?.type])).toEqual([
    ['customerAdded', undefined],
    ['visit', 'customerAdded'],
    ['photos', 'customerAdded'],
  ]);
});

test('readLastSentAt returns the time of the last accepted push after a restart', async ({
  phone,
}) => {
  await createCustomer(phone);
  await phone.book.sync.run();
  const { book } = await restartPhone(phone);
  expect(await book.db.read(readLastSentAt)).toBe(at('08:00'));
});
