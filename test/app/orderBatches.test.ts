import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { correctOrder } from '../../src/services/corrections/actions';
import { createOrderBatch, downloadOrderBatch } from '../../src/services/orderBatches';
import { openPhone } from '../support/people';
import { at } from '../support/samples';
import { clockIn, visit } from './sync/fieldWork';
import { onTheServer } from './sync/harness';

onTheServer();

/** `phone` is the rep's device, and `office` the admin's. */
async function createScenario({ phone, admin, shop }) {
  const office = await openPhone(admin);
  await clockIn(phone);

  async function submitOrder() {
    await visit(phone, shop);
    await phone.book.sync.run();
  }

  async function correctLatestOrder(device, qty: number) {
    const [order] = (await admin.api.visits({})).items;
    const orderLines = [{ ...order.orderLines[0], qty }];
    await correctOrder(device.book, order, { orderLines, reason: 'Wrong quantity' });
    await device.book.sync.run();
  }

  /** Returns the text of the CSV file. */
  async function downloadBatch(batch) {
    let text;
    await downloadOrderBatch(office.book, batch, 'csv', async (path) => {
      text = await new Response((await admin.api.downloadFile(path)).stream).text();
    });
    await office.book.sync.run();
    return text;
  }

  async function takeAndDownloadBatch() {
    const batch = await createOrderBatch(office.book, randomUUID());
    return { batch, text: await downloadBatch(batch) };
  }

  const listBatches = () => admin.api.listOrderBatches({});
  return {
    office,
    submitOrder,
    correctLatestOrder,
    downloadBatch,
    takeAndDownloadBatch,
    listBatches,
  };
}

test('a download marks the batch as downloaded', async (context) => {
  const { submitOrder, takeAndDownloadBatch, listBatches } = await createScenario(context);
  await submitOrder();
  await takeAndDownloadBatch();
  expect((await listBatches()).items).toMatchObject([{ isDownloaded: true }]);
});

test('a failed download leaves the batch unmarked', async (context) => {
  const { office, submitOrder, listBatches } = await createScenario(context);
  await submitOrder();
  const batch = await createOrderBatch(office.book, randomUUID());
  const downloadFile = vi.fn().mockRejectedValue(new Error('Connection reset'));
  await expect(downloadOrderBatch(office.book, batch, 'csv', downloadFile)).rejects.toThrow();
  await office.book.sync.run();
  expect((await listBatches()).items).toMatchObject([{ isDownloaded: false }]);
});

test('a batch above the .xlsx row limit is downloaded as CSV', async (context) => {
  const { office, submitOrder } = await createScenario(context);
  await submitOrder();
  const batch = await createOrderBatch(office.book, randomUUID());
  const largeBatch = { ...batch, rowCount: LIMITS.xlsxExportRows + 1 };
  const downloadFile = vi.fn();
  await downloadOrderBatch(office.book, largeBatch, 'xlsx', downloadFile);
  expect(downloadFile).toHaveBeenCalledWith(`/order-batches/${batch.id}.csv`, 'order-batch-1.csv');
});

describe('after a restore from a backup that precedes a downloaded batch', () => {
  test('an order that is in the backup is not batched again', async (context) => {
    const { submitOrder, takeAndDownloadBatch } = await createScenario(context);
    await submitOrder();
    const restore = await context.server.backUp();
    await takeAndDownloadBatch();
    await restore();
    await expect(takeAndDownloadBatch()).rejects.toMatchObject({
      body: { code: 'no_waiting_orders' },
    });
  });

  test('a replayed order is not batched again', async (context) => {
    const { submitOrder, takeAndDownloadBatch } = await createScenario(context);
    const restore = await context.server.backUp();
    await submitOrder();
    await takeAndDownloadBatch();
    await restore();
    await submitOrder();
    expect((await takeAndDownloadBatch()).batch).toMatchObject({ number: 2, newCount: 1 });
  });

  test('the batch downloads unchanged, although its order was corrected later', async (context) => {
    const scenario = await createScenario(context);
    await scenario.submitOrder();
    const restore = await context.server.backUp();
    const { batch, text } = await scenario.takeAndDownloadBatch();
    await scenario.correctLatestOrder(scenario.office, 1);
    await restore();
    await scenario.office.book.sync.run();
    expect(await scenario.downloadBatch(batch)).toBe(text);
  });

  test('the file reports an order that has not been replayed', async (context) => {
    const scenario = await createScenario(context);
    const restore = await context.server.backUp();
    await scenario.submitOrder();
    const { batch } = await scenario.takeAndDownloadBatch();
    await restore();
    await scenario.office.book.sync.run();
    expect(await scenario.downloadBatch(batch)).toContain('This order has not come back');
  });

  describe('while the batched correction has not been replayed', () => {
    async function loseBatchedCorrection(context) {
      const scenario = await createScenario(context);
      const otherDevice = await openPhone(context.admin);
      await scenario.submitOrder();
      const restore = await context.server.backUp();
      await scenario.correctLatestOrder(otherDevice, 1);
      await scenario.takeAndDownloadBatch();
      await restore();
      await scenario.office.book.sync.run();
      context.clock.set(at('10:00'));
      return { ...scenario, otherDevice };
    }

    test('the original order is not waiting', async (context) => {
      const { listBatches } = await loseBatchedCorrection(context);
      expect((await listBatches()).waiting.rowCount).toBe(0);
    });

    test('its replay is not waiting', async (context) => {
      const { otherDevice, listBatches } = await loseBatchedCorrection(context);
      await otherDevice.book.sync.run();
      expect((await listBatches()).waiting.rowCount).toBe(0);
    });

    test('a newer correction is waiting', async (context) => {
      const { office, correctLatestOrder, listBatches } = await loseBatchedCorrection(context);
      await correctLatestOrder(office, 7);
      expect((await listBatches()).waiting.correctedCount).toBe(1);
    });
  });
});
