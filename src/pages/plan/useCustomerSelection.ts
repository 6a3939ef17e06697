import { useState } from 'react';
import { LIMITS } from '../../domain/limits';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { searchCustomerIds } from '../../services/customers/search';
import type { CustomerSearch } from '../customers/useCustomerSearch';

export interface CustomerSelection {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  plannedIds: ReadonlySet<string>;
  toggleCustomer(customerId: string): void;
  /** Adds every match of the current filter, including those on pages that are not loaded. */
  selectAllMatches(): void;
  clearSelection(): void;
}

interface CustomerSelectionOptions {
  /** Customers that cannot be selected, and that count towards `maxCount`. */
  plannedIds?: ReadonlySet<string>;
  maxCount?: number;
  /** Called instead of extending the selection beyond `maxCount`. */
  onLimitExceeded?: () => void;
}

const NO_IDS: ReadonlySet<string> = new Set();

export function useCustomerSelection(
  { filter, queryOrder }: CustomerSearch,
  {
    plannedIds = NO_IDS,
    maxCount = LIMITS.customers,
    onLimitExceeded,
  }: CustomerSelectionOptions = {},
): CustomerSelection {
  const { db } = useBook();
  const [selectedIds, setSelectedIds] = useState(NO_IDS);

  function selectCustomers(customerIds: readonly string[]): void {
    const nextIds = new Set([...selectedIds, ...customerIds].filter((id) => !plannedIds.has(id)));
    if (plannedIds.size + nextIds.size <= maxCount) setSelectedIds(nextIds);
    else onLimitExceeded?.();
  }

  const selectAllTask = useAction(async () => {
    // One match beyond the limit is enough for `selectCustomers` to reject the selection.
    selectCustomers(
      await db.read((sql) => searchCustomerIds(sql, filter, queryOrder, maxCount + 1)),
    );
  });

  return {
    selectedIds,
    plannedIds,
    toggleCustomer(customerId) {
      if (selectedIds.has(customerId))
        setSelectedIds(new Set([...selectedIds].filter((id) => id !== customerId)));
      else selectCustomers([customerId]);
    },
    selectAllMatches: selectAllTask.run,
    clearSelection: () => setSelectedIds(NO_IDS),
  };
}
