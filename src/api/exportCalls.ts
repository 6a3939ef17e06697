import type { AxiosRequestConfig } from 'axios';
import { MINUTE } from '../domain/clock';
import type { ExportFormat, ExportRequest } from '../domain/exports';
import type {
  BatchEntryPage,
  OrderBatch,
  OrderBatchPage,
  OrderBatchQuery,
} from '../domain/orderBatches';

/** A team's first batch has all its orders so far. */
const CREATE_BATCH_TIMEOUT_MS = 2 * MINUTE;

export interface OrderBatchCalls {
  listOrderBatches(query: OrderBatchQuery): Promise<OrderBatchPage>;
  /** Returns the existing batch if `id` is repeated. */
  createOrderBatch(id: string): Promise<OrderBatch>;
  /** Returns a page of the entries whose `seq` is greater than `after`. */
  listBatchEntries(batchId: string, after: number): Promise<BatchEntryPage>;
}

export function createOrderBatchCalls(
  sendRequest: <T>(request: AxiosRequestConfig) => Promise<T>,
): OrderBatchCalls {
  const url = '/order-batches';
  return {
    listOrderBatches: (params) => sendRequest({ url, params }),
    createOrderBatch: (id) =>
      sendRequest({ method: 'POST', url, data: { id }, timeout: CREATE_BATCH_TIMEOUT_MS }),
    listBatchEntries: (batchId, after) =>
      sendRequest({ url: `${url}/${batchId}/entries`, params: { after } }),
  };
}

export function getBatchFilePath(batchId: string, format: ExportFormat): string {
  return `/order-batches/${batchId}.${format}`;
}

export function getExportPath({ kind, format, ...query }: ExportRequest): string {
  const definedParams = Object.entries(query).filter(([, value]) => value !== undefined);
  return `/exports/${kind}.${format}?${new URLSearchParams(definedParams)}`;
}
