import { useDeferredValue, type ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { PageList } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import type { Customer } from '../../domain/customers';
import { useScreens } from '../navigation';
import { NoCustomers } from './NoCustomers';
import type { CustomerSearch } from './useCustomerSearch';

/** The rows that fit between the filters and the tab bar of a tall phone. */
const VISIBLE_ROW_COUNT = 7;

const getIndexKey = (_customer: Customer, index: number): string => String(index);

interface CustomerResultListProps extends Pick<
  FlatListProps<Customer>,
  'renderItem' | 'ItemSeparatorComponent'
> {
  search: CustomerSearch;
}

/**
 * The paged results of `search`. Rows are keyed by index, so that new results update the mounted
 * rows instead of replacing them. A row must therefore hold no state of its own.
 */
export function CustomerResultList({ search, ...listProps }: CustomerResultListProps): ReactNode {
  const screens = useScreens();
  const { customers } = search;
  const deferredCustomers = useDeferredValue(customers);
  if (!customers) return <Spinner />;
  // The rows below the first screen are updated in a background render, which typing interrupts.
  const rows = customers.map((customer, index) =>
    index < VISIBLE_ROW_COUNT ? customer : (deferredCustomers?.[index] ?? customer),
  );
  return (
    <PageList
      scrollResetKey={search.queryKey}
      data={rows}
      keyExtractor={getIndexKey}
      initialNumToRender={VISIBLE_ROW_COUNT}
      // An element is a new prop on every render, so it is passed only when it is displayed.
      ListEmptyComponent={
        rows.length === 0 ? (
          <NoCustomers search={search} onAdd={() => screens.navigate('CustomerForm')} />
        ) : null
      }
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}
