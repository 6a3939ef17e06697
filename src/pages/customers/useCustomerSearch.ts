import { useState } from 'react';
import type { Point } from '../../domain/geo';
import { useLocal } from '../../hooks/useLocal';
import { usePosition } from '../../hooks/usePosition';
import { readLabels, type Labels } from '../../services/customers/labels';
import {
  NO_FILTER,
  searchCustomers,
  type CustomerFilter,
  type CustomerOrder,
  type CustomerPage,
} from '../../services/customers/search';

const PAGE_SIZE = 60;

export type Sort = CustomerOrder['by'];

export interface CustomerSearch {
  filter: CustomerFilter;
  narrow(change: Partial<CustomerFilter>): void;
  /** What the user asked for. */
  sort: Sort;
  sortBy(sort: Sort): void;
  /** What the list is sorted by: with no position, name stands in for distance. */
  order: Sort;
  position: Point | null;
  labels: Labels | undefined;
  found: CustomerPage | undefined;
  showMore(): void;
}

/** The state and the results of any screen that looks through the customers. */
export function useCustomerSearch(): CustomerSearch {
  const position = usePosition();
  const [filter, setFilter] = useState(NO_FILTER);
  const [chosenSort, setChosenSort] = useState<Sort>();
  const [limit, setLimit] = useState(PAGE_SIZE);

  const sort = chosenSort ?? (position ? 'distance' : 'name');
  const nearest: CustomerOrder = position ? { by: 'distance', from: position } : { by: 'name' };
  const order = sort === 'distance' ? nearest : { by: sort };
  const found = useLocal(searchCustomers, filter, order, limit);

  return {
    filter,
    narrow(change) {
      setFilter((earlier) => ({ ...earlier, ...change }));
      setLimit(PAGE_SIZE);
    },
    sort,
    sortBy(next) {
      setChosenSort(next);
      setLimit(PAGE_SIZE);
    },
    order: order.by,
    position,
    labels: useLocal(readLabels),
    found,
    showMore() {
      if (found && found.customers.length < found.count)
        setLimit(found.customers.length + PAGE_SIZE);
    },
  };
}
