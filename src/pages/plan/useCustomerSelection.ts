import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import { toastFailure } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { searchCustomers } from '../../services/customers/search';
import type { CustomerSearch } from '../customers/useCustomerSearch';

interface CustomerSelection {
  /** In the order of selection. */
  selectedIds: string[];
  toggleCustomer(customerId: string): void;
  /** Adds every match of the current filter, including those on pages that are not loaded. */
  selectAllMatches(): void;
  clearSelection(): void;
}

/** The customers to add to a plan that already has `plannedIds`, within the daily stop limit. */
export function useCustomerSelection(
  { filter, queryOrder }: CustomerSearch,
  plannedIds: ReadonlySet<string>,
): CustomerSelection {
  const { t } = useTranslation('plan');
  const { db } = useBook();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function selectCustomers(customerIds: readonly string[]): void {
    const nextIds = [...new Set([...selectedIds, ...customerIds])].filter(
      (id) => !plannedIds.has(id),
    );
    if (plannedIds.size + nextIds.length <= LIMITS.stopsPerDay) setSelectedIds(nextIds);
    else toastFailure(t('add.limit', { limit: LIMITS.stopsPerDay }));
  }

  const selectAllTask = useAction(async () => {
    // One match beyond the limit is enough for `selectCustomers` to reject the selection.
    const { customers } = await db.read((sql) =>
      searchCustomers(sql, filter, queryOrder, LIMITS.stopsPerDay + 1),
    );
    selectCustomers(customers.map(({ id }) => id));
  });

  return {
    selectedIds,
    toggleCustomer(customerId) {
      if (selectedIds.includes(customerId))
        setSelectedIds(selectedIds.filter((id) => id !== customerId));
      else selectCustomers([customerId]);
    },
    selectAllMatches: selectAllTask.run,
    clearSelection: () => setSelectedIds([]),
  };
}
