import { useState } from 'react';
import type { Customer } from '../../domain/customers';
import type { Day } from '../../domain/days';
import type { ZonedDay } from '../../domain/dueVisits';
import type { Point } from '../../domain/geo';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { usePrefetch } from '../../hooks/usePrefetch';
import { readLabels, type Labels } from '../../services/customers/labels';
import {
  countCustomers,
  NO_FILTER,
  searchCustomers,
  type CustomerFilter,
  type CustomerOrder,
} from '../../services/customers/search';

const PAGE_SIZE = 60;

export type Sort = CustomerOrder['by'];

export interface CustomerSearch {
  filter: CustomerFilter;
  updateFilter(change: Partial<CustomerFilter>): void;
  /** What the user asked for. */
  sort: Sort;
  sortBy(sort: Sort): void;
  /** What the list is sorted by: with no position, name stands in for distance. */
  order: Sort;
  /** The `order` argument of `searchCustomers`. */
  queryOrder: CustomerOrder;
  /** Changes with the filter or the sort order, but not with the page count or `position`. */
  queryKey: string;
  position: Point | null;
  labels: Labels | undefined;
  /** The loaded pages of the matches. */
  customers: Customer[] | undefined;
  /** The number of all matches, which is updated after `customers`. */
  matchCount: number | undefined;
  /** The number of due customers that match the other filters. */
  dueCount: number | undefined;
  /** The value of `filter.dueOn` while the due filter is on. */
  dueDay: ZonedDay;
  loadNextPage(): void;
  /** These start the query of `updateFilter` or `sortBy` while its control is still pressed. */
  prefetchFilter(change: Partial<CustomerFilter>): void;
  prefetchSort(sort: Sort): void;
}

export interface CustomerSearchOptions {
  /** Lists the customers that are due on this day first. The due filter then uses it for today. */
  dueFirstOn?: Day;
  initialOwnerId?: string;
  /** Limits the results to the customers of these members. The user cannot clear this filter. */
  ownerIds?: readonly string[];
}

function createOrder(sort: Sort, position: Point | null, dueFirstOn?: ZonedDay): CustomerOrder {
  if (sort !== 'distance') return { by: sort, dueFirstOn };
  return position ? { by: 'distance', from: position, dueFirstOn } : { by: 'name', dueFirstOn };
}

/** The state and the results of any screen that looks through the customers. */
export function useCustomerSearch({
  dueFirstOn,
  initialOwnerId,
  ownerIds,
}: CustomerSearchOptions = {}): CustomerSearch {
  const today = useToday();
  const { zone } = useIdentity();
  const position = usePosition();
  const prefetch = usePrefetch();
  const [chosenFilter, setChosenFilter] = useState({
    ...NO_FILTER,
    ownerId: initialOwnerId ?? null,
  });
  const [chosenSort, setChosenSort] = useState<Sort>();
  const [limit, setLimit] = useState(PAGE_SIZE);

  const sort = chosenSort ?? (position ? 'distance' : 'name');
  const dueDay = { day: dueFirstOn ?? today, zone };
  // Derived on each render, so that an active due filter follows the date past midnight.
  const filter = { ...chosenFilter, ownerIds, dueOn: chosenFilter.dueOn && dueDay };
  const dueFirstDay = dueFirstOn ? dueDay : undefined;
  const queryOrder = createOrder(sort, position, dueFirstDay);
  // Queries run in hook order, so the rows first render with their labels and before their counts.
  const labels = useLocal(readLabels);
  const customers = useLocal(searchCustomers, filter, queryOrder, limit);
  const counts = useLocal(countCustomers, { ...filter, dueOn: null }, dueDay);

  function updateFilter(change: Partial<CustomerFilter>): void {
    setChosenFilter((previous) => ({ ...previous, ...change }));
    setLimit(PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (customers?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return {
    filter,
    updateFilter,
    sort,
    sortBy(next) {
      setChosenSort(next);
      setLimit(PAGE_SIZE);
    },
    order: queryOrder.by,
    queryOrder,
    queryKey: JSON.stringify([filter, queryOrder.by]),
    position,
    labels,
    customers,
    matchCount: filter.dueOn ? counts?.dueCount : counts?.matchCount,
    dueCount: counts?.dueCount,
    dueDay,
    loadNextPage,
    prefetchFilter: (change) =>
      prefetch(searchCustomers, { ...filter, ...change }, queryOrder, PAGE_SIZE),
    prefetchSort: (next) =>
      prefetch(searchCustomers, filter, createOrder(next, position, dueFirstDay), PAGE_SIZE),
  };
}
