import { useIsFocused } from '@react-navigation/native';
import type { Instant } from '../../domain/days';
import {
  subtractFromCounts,
  type FlagCounts,
  type FlagFilter,
  type FlagItem,
} from '../../domain/flagReview';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useListFlagsInfiniteQuery } from '../../redux/flagQueries';
import { useStoreState } from '../../redux/storeHooks';
import { readPendingStatuses } from '../../services/flagReviews';

export interface FlagListState {
  /** The loaded items, with the outbox's status changes applied. Undefined until the first response. */
  items: FlagItem[] | undefined;
  counts: FlagCounts;
  totalCount: number;
  /** The request time of the server's latest response. */
  updatedAt: Instant | undefined;
  /** Whether the list cannot be refreshed. */
  isStale: boolean;
  errorMessage: string | undefined;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage(): void;
  refetch(): void;
}

/**
 * Loads the flags that match `filter`, and refreshes them after each sync while the screen is
 * focused. With `isPreview`, a refresh requests only the first page.
 */
export function useFlagList(filter: FlagFilter, { isPreview = false } = {}): FlagListState {
  const { user } = useIdentity();
  const isOffline = useStoreState(({ sync }) => sync.status.obstacle === 'offline');
  const query = useListFlagsInfiniteQuery(filter, { refetchCachedPages: !isPreview });
  useRefetchAfterSync(query.refetch, useIsFocused());

  // `data` keeps the previous category's response, so the counts stay while another category loads.
  const pages = (query.currentData ?? query.data)?.pages ?? [];
  const [firstPage] = pages;
  const pendingStatuses = useLocal(readPendingStatuses, firstPage?.requestedAt ?? null);
  const isLoaded = Boolean(query.currentData && pendingStatuses);

  const items = pages
    .flatMap((page) => page.items)
    .map((item) => {
      const status = pendingStatuses?.get(item.id);
      return status ? { ...item, status, reviewerName: user.name } : item;
    });
  const counts = subtractFromCounts(
    firstPage?.counts ?? {},
    items.filter(({ status }) => status !== filter.status),
  );

  return {
    items: isLoaded ? items : undefined,
    counts,
    totalCount: Object.values(counts).reduce((sum, count) => sum + count, 0),
    updatedAt: firstPage?.requestedAt,
    isStale: query.error !== undefined || isOffline,
    errorMessage: query.isFetching ? undefined : query.error?.message,
    hasNextPage: isLoaded && query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage() {
      if (query.hasNextPage) void query.fetchNextPage();
    },
    refetch: () => void query.refetch(),
  };
}
