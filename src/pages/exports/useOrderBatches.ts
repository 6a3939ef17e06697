import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '../../domain/days';
import type { ExportFormat } from '../../domain/exports';
import type { BatchTotals, OrderBatch } from '../../domain/orderBatches';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useDownloadFile } from '../../hooks/useDownloadFile';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useListOrderBatchesInfiniteQuery } from '../../redux/orderBatchQueries';
import { useStoreState } from '../../redux/storeHooks';
import { createOrderBatch, downloadOrderBatch } from '../../services/orderBatches';

interface OrderBatchesState {
  /** The totals of the next batch. Undefined until the first response. */
  waiting: BatchTotals | undefined;
  batches: OrderBatch[];
  /** The request time of the server's latest response. */
  updatedAt: Instant | undefined;
  /** Whether the list cannot be refreshed. */
  isStale: boolean;
  errorMessage: string | undefined;
  hasNextPage: boolean;
  loadNextPage(): void;
  refetch(): void;
  isCreating: boolean;
  /** Asks for confirmation, then creates a batch and downloads it. */
  requestBatch(): Promise<void>;
  downloadBatch(batch: OrderBatch): Promise<void>;
}

export function useOrderBatches(format: ExportFormat): OrderBatchesState {
  const { t } = useTranslation('exports');
  const book = useBook();
  const confirm = useConfirm();
  const downloadFile = useDownloadFile();
  const isOffline = useStoreState(({ sync }) => sync.status.obstacle === 'offline');
  const query = useListOrderBatchesInfiniteQuery();
  useRefetchAfterSync(query.refetch, useIsFocused());

  const pages = query.data?.pages ?? [];
  const batches = pages.flatMap((page) => page.items);
  const downloadBatch = (batch: OrderBatch): Promise<void> =>
    downloadOrderBatch(book, batch, format, downloadFile);

  /** The id of a failed attempt. A retry reuses it, unless that batch has been downloaded since. */
  const pendingBatchId = useRef<string | null>(null);
  const createAndDownload = useAction(async () => {
    if (batches.some(({ id, isDownloaded }) => id === pendingBatchId.current && isDownloaded))
      pendingBatchId.current = null;
    if (!pendingBatchId.current) pendingBatchId.current = book.newId();
    await downloadBatch(await createOrderBatch(book, pendingBatchId.current));
    pendingBatchId.current = null;
  });

  return {
    waiting: pages[0]?.waiting ?? undefined,
    batches,
    updatedAt: pages[0]?.requestedAt,
    isStale: query.error !== undefined || isOffline,
    errorMessage: query.isFetching ? undefined : query.error?.message,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => void query.fetchNextPage(),
    refetch: () => void query.refetch(),
    isCreating: createAndDownload.busy,
    async requestBatch() {
      if (await confirm(t('batches.confirm', { returnObjects: true })))
        await createAndDownload.run();
    },
    downloadBatch,
  };
}
