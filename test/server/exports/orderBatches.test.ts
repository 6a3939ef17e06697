import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../../src/domain/limits';
import { orderReference } from '../../../src/domain/visits';
import { aClockIn, aLine, aProduct, at } from '../../support/samples';
import { buildArray } from '../support/builders';
import { createServerFixture } from '../support/fixture';
import {
  cancelOrder,
  correctOrder,
  fetchCsvRows,
  fetchWorkbookRows,
  insertOrders,
  submitOrder,
} from './support';

const fixture = createServerFixture();

/** A team whose only member is both its rep and its admin. */
async function createScenario() {
  const team = await fixture.createSoloTeam();
  const admin = team.rep;
  const takeBatch = (id = randomUUID()) => admin.post('/order-batches', { id });
  const requestBatch = () => admin.fetchStatus('POST', '/order-batches', { id: randomUUID() });
  const fetchRows = (batch) => fetchCsvRows(admin, `/order-batches/${batch.id}.csv`);
  return { team, admin, takeBatch, requestBatch, fetchRows };
}

test('a batch has a row per line of each new order', async () => {
  const { team, takeBatch, fetchRows } = await createScenario();
  const Reference = orderReference(await submitOrder(team));
  expect(await fetchRows(await takeBatch())).toMatchObject([
    { Change: 'New', Reference, 'Customer name': 'Toko Sari', 'Line total': '37.50' },
    { Change: 'New', Reference, 'Customer name': 'Toko Sari', 'Line total': '8.00' },
  ]);
});

test('a batch downloads as .xlsx', async () => {
  const { team, admin, takeBatch } = await createScenario();
  await submitOrder(team);
  const rows = await fetchWorkbookRows(admin, `/order-batches/${(await takeBatch()).id}.xlsx`);
  expect(rows.map((row) => row['Line total'])).toEqual([37.5, 8]);
});

test('a batch of several pages has every order once', async () => {
  const { team, takeBatch, fetchRows } = await createScenario();
  await insertOrders(fixture.server.db, team, 250);
  const products = (await fetchRows(await takeBatch())).map((row) => row.Product);
  expect([products.length, new Set(products).size]).toEqual([250, 250]);
});

test.each([
  ['has no order lines', { orderLines: [] }],
  ['is not submitted', { status: 'in_progress' }],
])('a visit that %s is not batched', async (_description, fields) => {
  const { team, requestBatch } = await createScenario();
  await submitOrder(team, fields);
  expect(await requestBatch()).toBe('409 no_waiting_orders');
});

test('a late order with an earlier date is the only one in the next batch', async () => {
  const { team, takeBatch, fetchRows } = await createScenario();
  await submitOrder(team);
  await takeBatch();
  const checkInAt = at('09:00', '2027-01-05');
  await team.rep.post('/attendance', aClockIn({ inAt: checkInAt }));
  await submitOrder(team, { checkInAt, orderLines: [aLine(1, aProduct())] });
  expect(await fetchRows(await takeBatch())).toMatchObject([{ Change: 'New', Date: '2027-01-05' }]);
});

test('an order that was in progress during one batch is in the next', async () => {
  const { team, takeBatch } = await createScenario();
  await submitOrder(team);
  const { id } = await submitOrder(team, { status: 'in_progress' });
  await takeBatch();
  await submitOrder(team, { id });
  expect(await takeBatch()).toMatchObject({ number: 2, newCount: 1 });
});

describe('corrections', () => {
  test('a correction of a batched order is marked, with the whole corrected order', async () => {
    const { team, admin, takeBatch, fetchRows } = await createScenario();
    const visit = await submitOrder(team);
    await takeBatch();
    await correctOrder(admin, visit);
    expect(await fetchRows(await takeBatch())).toMatchObject([
      { Change: 'Corrected', Quantity: '2', 'Correction reason': 'Wrong quantity' },
    ]);
  });

  test('a second correction is batched even if its time precedes the first', async () => {
    const { team, admin, takeBatch, fetchRows } = await createScenario();
    const visit = await submitOrder(team);
    await correctOrder(admin, visit);
    await takeBatch();
    fixture.clock.set(at('11:00'));
    await correctOrder(admin, visit, 5);
    expect(await fetchRows(await takeBatch())).toMatchObject([
      { Change: 'Corrected', Quantity: '5' },
    ]);
  });

  test('a cancellation of a batched order is one marked row without a line', async () => {
    const { team, admin, takeBatch, fetchRows } = await createScenario();
    const visit = await submitOrder(team);
    await takeBatch();
    await cancelOrder(admin, visit);
    expect(await fetchRows(await takeBatch())).toMatchObject([
      { Change: 'Cancelled', Reference: orderReference(visit), Product: '', 'Line total': '' },
    ]);
  });

  test('an order corrected before its first batch is new, with the corrected lines', async () => {
    const { team, admin, takeBatch, fetchRows } = await createScenario();
    await correctOrder(admin, await submitOrder(team));
    expect(await fetchRows(await takeBatch())).toMatchObject([{ Change: 'New', Quantity: '2' }]);
  });

  test('an order cancelled before its first batch is listed as cancelled', async () => {
    const { team, admin, takeBatch, fetchRows } = await createScenario();
    await cancelOrder(admin, await submitOrder(team));
    expect(await fetchRows(await takeBatch())).toMatchObject([{ Change: 'Cancelled' }]);
  });
});

describe('exactly once', () => {
  test('a repeated id returns the same batch, without the orders that arrived since', async () => {
    const { team, takeBatch } = await createScenario();
    await submitOrder(team);
    const batch = await takeBatch();
    await submitOrder(team);
    expect(await takeBatch(batch.id)).toEqual(batch);
  });

  test('only one of several simultaneous requests gets a batch', async () => {
    const { team, requestBatch } = await createScenario();
    await submitOrder(team);
    const statuses = await Promise.all(buildArray(3, requestBatch));
    expect(statuses.sort()).toEqual(['200', '409 no_waiting_orders', '409 no_waiting_orders']);
  });

  test('each order that is pushed while batches are taken is in one batch', async () => {
    const { team, admin, requestBatch, fetchRows } = await createScenario();
    const pushOrder = () => submitOrder(team, { orderLines: [aLine(1, aProduct())] });
    const visits = [];
    for (let round = 0; round < 6; round++) {
      const batchRequests = buildArray(2, requestBatch);
      visits.push(...(await Promise.all(buildArray(4, pushOrder))));
      await Promise.all(batchRequests);
    }
    await requestBatch();

    const { items } = await admin.get('/order-batches');
    const rows = (await Promise.all(items.map(fetchRows))).flat();
    expect(rows.map((row) => row.Reference).sort()).toEqual(visits.map(orderReference).sort());
  });
});

test('a past batch is unchanged by later edits of its order, customer, product and rep', async () => {
  const { team, admin, takeBatch } = await createScenario();
  const product = await admin.post('/products', aProduct({ sku: 'TEA-1' }));
  const visit = await submitOrder(team, { orderLines: [aLine(3, product)] });
  const path = `/order-batches/${(await takeBatch()).id}.csv`;
  const expectedText = String(await admin.get(path));

  await correctOrder(admin, visit);
  await admin.post('/customers', { id: team.customer.id, name: 'Toko Baru', code: 'C-2' });
  await admin.post('/products', { id: product.id, sku: 'TEA-2', unit: 'box' });
  await admin.patch('/me', { name: 'Dewi Lestari' });
  expect(String(await admin.get(path))).toBe(expectedText);
});

test('the list has the totals of the waiting orders', async () => {
  const { team, admin, takeBatch } = await createScenario();
  const visits = [await submitOrder(team), await submitOrder(team)];
  await takeBatch();
  await correctOrder(admin, visits[0]);
  await cancelOrder(admin, visits[1]);
  await submitOrder(team);
  expect((await admin.get('/order-batches')).waiting).toEqual({
    newCount: 1,
    correctedCount: 1,
    cancelledCount: 1,
    rowCount: 4,
    orderTotal: '70.50',
  });
});

test('the list pages through the batches, newest first', async () => {
  const { team, admin, takeBatch } = await createScenario();
  const expectedNumbers = [];
  while (expectedNumbers.length < 51) {
    await submitOrder(team);
    expectedNumbers.unshift((await takeBatch()).number);
  }
  const firstPage = await admin.get('/order-batches');
  const lastPage = await admin.get(`/order-batches?after=${firstPage.next}`);
  expect([...firstPage.items, ...lastPage.items].map(({ number }) => number)).toEqual(
    expectedNumbers,
  );
});

test('the entries of a batch come in pages that fit a receipt', async () => {
  const { team, admin, takeBatch } = await createScenario();
  await insertOrders(fixture.server.db, team, LIMITS.entriesPerReceipt + 1);
  const path = `/order-batches/${(await takeBatch()).id}/entries`;
  const { next } = await admin.get(path);
  expect(await admin.get(`${path}?after=${next}`)).toMatchObject({
    items: [{ seq: LIMITS.entriesPerReceipt + 1 }],
    next: null,
  });
});
