import type { PinMove } from '../domain/customers';
import type { FlagFilter, FlagPage } from '../domain/flagReview';
import type { Snapshot } from '../services/outbox/snapshots';
import { requestSnapshot, serverReads } from './serverReads';

const flagQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    listFlags: build.infiniteQuery<Snapshot<FlagPage>, FlagFilter, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ queryArg, pageParam }) =>
        requestSnapshot((backend) =>
          backend.listFlags({ ...queryArg, after: pageParam ?? undefined }),
        ),
    }),
    getPinMove: build.query<PinMove, string>({
      query: (id) => (backend) => backend.getPinMove(id),
    }),
  }),
});

export const { useListFlagsInfiniteQuery, useGetPinMoveQuery } = flagQueries;
