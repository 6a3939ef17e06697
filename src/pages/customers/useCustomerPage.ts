import { useLocal } from '../../hooks/useLocal';
import { usePrefetch } from '../../hooks/usePrefetch';
import {
  readCustomerDetails,
  type Absence,
  type CustomerDetails,
} from '../../services/customers/details';
import { readLabels, type Labels } from '../../services/customers/labels';
import { readOpenVisit } from '../../services/visits/openVisit';

interface CustomerPageView {
  details: CustomerDetails | Absence | undefined;
  labels: Labels | undefined;
  hasOpenVisit: boolean;
}

export function useCustomerPage(customerId: string): CustomerPageView {
  const labels = useLocal(readLabels);
  const openVisit = useLocal(readOpenVisit);
  const details = useLocal(readCustomerDetails, customerId);
  return { details, labels, hasOpenVisit: openVisit?.customerId === customerId };
}

/** Returns a function that runs the queries of `useCustomerPage` before the page is opened. */
export function usePrefetchCustomer(): (customerId: string) => void {
  const prefetch = usePrefetch();
  return (customerId) => {
    prefetch(readLabels);
    prefetch(readOpenVisit);
    prefetch(readCustomerDetails, customerId);
  };
}
