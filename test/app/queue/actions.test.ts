import { describe, expect } from 'vitest';
import { discardItem, readDependents, retryItem } from '../../../src/services/queue/actions';
import { checkIn } from '../../../src/services/visits/actions';
import { readOpenVisit } from '../../../src/services/visits/openVisit';
import { SHOP, ZONE } from '../../support/samples';
import {
  createCustomer,
  readCustomer,
  readServerRecord,
  test,
  updateCustomer,
} from '../customers/fixtures';
import { checkOut, clockIn, visit } from '../sync/fieldWork';
import { createFailedPhoto, rejectOperations, syncAndReadQueue } from './fixtures';

/** Queues a new customer, an edit of it and a visit to it. The server then rejects the customer. */
async function createFailedCustomer(backend, phone) {
  phone.device.line.fail('unreachable');
  await clockIn(phone);
  const customerId = await createCustomer(phone);
  await updateCustomer(phone, customerId, { notes: 'Side door' });
  const visitId = await visit(phone, customerId);

  rejectOperations(backend, ({ kind }) => kind === 'customers');
  phone.device.line.mend();
  const [item] = await syncAndReadQueue(phone);
  backend.refuse(null);
  return { item, customerId, visitId };
}

async function startVisit(phone) {
  await clockIn(phone);
  const fix = { ...SHOP, accuracyM: 10, mocked: false, weak: false };
  const { id } = await checkIn(phone.book, await createCustomer(phone), fix);
  await phone.book.sync.run();
  return id;
}

async function discardFirstItem(phone) {
  const [item] = await syncAndReadQueue(phone);
  await discardItem(phone.book, item);
  await phone.book.sync.run();
}

describe('retryItem', () => {
  test('sends a failed operation and its dependents', async ({ backend, phone }) => {
    const { item } = await createFailedCustomer(backend, phone);
    await retryItem(phone.book, item);
    expect(await syncAndReadQueue(phone)).toEqual([]);
  });

  test('leaves the operation waiting when offline', async ({ backend, phone }) => {
    const { item } = await createFailedCustomer(backend, phone);
    phone.device.line.fail('unreachable');
    await retryItem(phone.book, item);
    const [retried] = await syncAndReadQueue(phone);
    expect(retried).toMatchObject({ key: item.key, state: 'waiting', error: null });
  });

  test('uploads a failed photo', async ({ phone, rep }) => {
    const item = await createFailedPhoto(phone);
    await retryItem(phone.book, item);
    expect(await rep.api.downloadPhoto(item.photoIds[0])).toBeInstanceOf(Uint8Array);
  });
});

test('readDependents separates changes to the same record from other records', async ({
  backend,
  phone,
}) => {
  const { item } = await createFailedCustomer(backend, phone);
  expect(await phone.book.db.read((sql) => readDependents(sql, item, ZONE))).toMatchObject({
    discarded: [{ type: 'customerEdited', name: 'Toko Sari' }],
    unblocked: [{ type: 'visit', name: 'Toko Sari' }],
  });
});

describe('discardItem', () => {
  test('reverts a rejected edit locally', async ({ backend, phone }) => {
    const id = await createCustomer(phone, { name: 'Toko Sari' });
    await phone.book.sync.run();
    rejectOperations(backend, ({ kind }) => kind === 'customers');
    await updateCustomer(phone, id, { name: 'Toko Baru' });
    await discardFirstItem(phone);
    expect(await readCustomer(phone, id)).toMatchObject({ name: 'Toko Sari' });
  });

  test('drops later changes to the same record', async ({ backend, phone }) => {
    const { customerId } = await createFailedCustomer(backend, phone);
    await discardFirstItem(phone);
    expect(await readCustomer(phone, customerId)).toMatchObject({ notes: '' });
  });

  test('sends a visit that the discarded customer blocked', async ({ backend, phone, rep }) => {
    const { visitId } = await createFailedCustomer(backend, phone);
    await discardFirstItem(phone);
    expect(await readServerRecord(rep, 'visits', visitId)).toMatchObject({ orderTotal: '45.50' });
  });

  test('ignores an item that is no longer failed', async ({ backend, phone }) => {
    const { item } = await createFailedCustomer(backend, phone);
    phone.device.line.fail('unreachable');
    await retryItem(phone.book, item);
    await discardItem(phone.book, item);
    expect((await syncAndReadQueue(phone)).map(({ key }) => key)).toContain(item.key);
  });

  test("deletes a rejected visit's check-in on the server", async ({ backend, phone, rep }) => {
    rejectOperations(backend, ({ record }) => record.status === 'submitted');
    const visitId = await startVisit(phone);
    await checkOut(phone, visitId);
    await discardFirstItem(phone);
    expect(await readServerRecord(rep, 'visits', visitId)).toBeNull();
  });

  test('keeps the open draft when its check-in is discarded', async ({ backend, phone }) => {
    rejectOperations(backend, ({ record }) => record.status === 'in_progress');
    const visitId = await startVisit(phone);
    await discardFirstItem(phone);
    expect(await phone.book.db.read(readOpenVisit)).toMatchObject({ id: visitId });
  });

  test('removes a failed photo from the queue', async ({ phone }) => {
    await discardItem(phone.book, await createFailedPhoto(phone));
    expect(await syncAndReadQueue(phone)).toEqual([]);
  });
});
