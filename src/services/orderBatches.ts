import { BackendError } from '../api/backendError';
import { getBatchFilePath } from '../api/exportCalls';
import type { ExportFormat } from '../domain/exports';
import { LIMITS } from '../domain/limits';
import { getBatchFileName, type OrderBatch } from '../domain/orderBatches';
import type { Book } from './book';
import type { BatchOperation } from './outbox/enqueueBatch';
import { subjectOf } from './outbox/entries';
import type { Reader } from './store/database';

const getReceiptKey = (batchId: string, afterSeq: number): string => `${batchId}/${afterSeq}`;

/** Creates the batch `id` on the server. After a lost response, repeat the call with the same `id`. */
export async function createOrderBatch(book: Book, id: string): Promise<OrderBatch> {
  // A sync detects a server restore, and replays the receipts of the batches that it lost.
  await book.sync.runAll();
  if (book.sync.status.obstacle !== null) throw new BackendError('unreachable');
  return book.backend.createOrderBatch(id);
}

async function hasStoredReceipts(sql: Reader, batchId: string): Promise<boolean> {
  const subject = subjectOf('orderBatchReceipts', getReceiptKey(batchId, 0));
  return (await sql.all('SELECT 1 FROM outbox WHERE subject = ?', [subject])).length > 0;
}

/** Returns one receipt operation per page of the entries of `batch`. */
async function fetchReceipts(book: Book, batch: OrderBatch): Promise<BatchOperation[]> {
  const receipts: BatchOperation[] = [];
  let afterSeq: number | null = 0;
  while (afterSeq !== null) {
    const { items, next } = await book.backend.listBatchEntries(batch.id, afterSeq);
    const key = getReceiptKey(batch.id, afterSeq);
    receipts.push({ kind: 'orderBatchReceipts', key, record: { batch, entries: items } });
    afterSeq = next;
  }
  return receipts;
}

/**
 * Saves the file of `batch` with `downloadFile`, then enqueues its receipts. A batch that exceeds
 * the .xlsx row limit is saved as CSV.
 */
export async function downloadOrderBatch(
  book: Book,
  batch: OrderBatch,
  preferredFormat: ExportFormat,
  downloadFile: (path: string, fileName: string) => Promise<void>,
): Promise<void> {
  const format = batch.rowCount > LIMITS.xlsxExportRows ? 'csv' : preferredFormat;
  const hasReceipts = await book.db.read((sql) => hasStoredReceipts(sql, batch.id));
  // Fetched first, so that a network failure cannot leave a saved file without its receipts.
  const receipts = hasReceipts ? [] : await fetchReceipts(book, batch);
  await downloadFile(getBatchFilePath(batch.id, format), getBatchFileName(batch, format));
  await book.act(({ sendBatch }) => sendBatch(receipts));
}
