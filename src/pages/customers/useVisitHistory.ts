import { useEffect, useRef } from 'react';
import { mergeHistory } from '../../domain/customerHistory';
import type { Visit } from '../../domain/visits';
import { useBook } from '../../hooks/contexts';
import { useVisitsInfiniteQuery, type ReadFailure } from '../../redux/serverReads';
import { useStoreState } from '../../redux/storeHooks';
import { applyLocalOrderCorrections } from '../../services/corrections/localCorrections';
import type { CustomerDetails } from '../../services/customers/details';
import { useLocalCorrections } from '../corrections/useLocalCorrections';

export interface History {
  visits: Visit[];
  /** The server is being asked. */
  asking: boolean;
  /** Why the server's part may be missing. */
  failure: Partial<ReadFailure> | undefined;
  /** Null when there is nothing older. */
  showOlder: (() => void) | null;
}

/** This phone's visits to a customer at once, and the server's as they come. */
export function useVisitHistory({ customer, visits }: CustomerDetails): History {
  const { userId } = useBook();
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useVisitsInfiniteQuery({ customerId: customer.id });

  // Ask again when a sync tells of a new visit, or shows that the server is back.
  const { lastVisitAt } = customer;
  const syncedAt = useStoreState(({ sync }) => sync.status.syncedAt);
  const seen = useRef({ lastVisitAt, syncedAt });
  useEffect(() => {
    const before = seen.current;
    seen.current = { lastVisitAt, syncedAt };
    if (before.lastVisitAt !== lastVisitAt || (error && before.syncedAt !== syncedAt))
      void refetch();
  }, [lastVisitAt, syncedAt, error, refetch]);

  const corrections = useLocalCorrections();
  const remoteVisits = (currentData?.pages.flatMap(({ items }) => items) ?? []).map((visit) =>
    corrections ? applyLocalOrderCorrections(visit, corrections) : visit,
  );
  return {
    visits: mergeHistory(visits, remoteVisits, userId),
    asking: isFetching,
    failure: error,
    showOlder: hasNextPage ? () => void fetchNextPage() : null,
  };
}
