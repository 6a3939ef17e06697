import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { ColumnHeader, ExportTable } from './exportTable';

/** A workbook is built in memory, so a process builds one at a time. */
const limitConcurrency = pLimit(1);

async function postPages(worker: Worker, table: ExportTable, signal: AbortSignal): Promise<void> {
  for await (const rows of table.readPages()) {
    signal.throwIfAborted();
    worker.postMessage(rows);
  }
  worker.postMessage(null);
}

/** Builds an .xlsx file on a worker thread. Rejects with an `AbortError` once `signal` aborts. */
export function buildWorkbook(table: ExportTable, signal: AbortSignal): Promise<Uint8Array> {
  return limitConcurrency(async () => {
    signal.throwIfAborted();
    const workerData: ColumnHeader[] = table.columns.map(({ header, type }) => ({ header, type }));
    const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), { workerData });
    try {
      const [[bytes]] = await Promise.all([
        once(worker, 'message', { signal }),
        postPages(worker, table, signal),
      ]);
      return bytes;
    } finally {
      await worker.terminate();
    }
  });
}
