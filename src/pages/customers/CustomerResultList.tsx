import type { ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { PageList } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import type { Customer } from '../../domain/customers';
import { useScreens } from '../navigation';
import { NoCustomers } from './NoCustomers';
import type { CustomerSearch } from './useCustomerSearch';

/** The rows that fill a phone's screen. */
const INITIAL_ROW_COUNT = 8;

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
  const { found } = search;
  if (!found) return <Spinner />;
  return (
    <PageList
      scrollResetKey={search.queryKey}
      data={found.customers}
      keyExtractor={getIndexKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      // An element is a new prop on every render, so it is passed only when it is displayed.
      ListEmptyComponent={
        found.count === 0 ? (
          <NoCustomers search={search} onAdd={() => screens.navigate('CustomerForm')} />
        ) : null
      }
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}
