import type { OrderBatchPage } from '../domain/orderBatches';
import type { Snapshot } from '../services/outbox/snapshots';
import { requestSnapshot, serverReads } from './serverReads';

const orderBatchQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    listOrderBatches: build.infiniteQuery<Snapshot<OrderBatchPage>, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ pageParam }) =>
        requestSnapshot((backend) => backend.listOrderBatches({ after: pageParam ?? undefined })),
    }),
  }),
});

export const { useListOrderBatchesInfiniteQuery } = orderBatchQueries;
