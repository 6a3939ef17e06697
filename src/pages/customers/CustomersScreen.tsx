import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SplitView } from '../../components/SplitView';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreens, type TabParams } from '../navigation';
import { CustomerListPage } from './CustomerListPage';
import { CustomerPage } from './CustomerScreen';

/** The Customers tab: the list, and in the wide layout the selected customer beside it. */
export function CustomersScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Customers'>): ReactNode {
  const { t } = useTranslation('customers');
  const screens = useScreens();
  const isWide = useIsWideLayout();
  const selectedId = route.params?.customerId;

  const openCustomer = useCallback(
    (customerId: string) =>
      isWide ? navigation.setParams({ customerId }) : screens.navigate('Customer', { customerId }),
    [isWide, navigation, screens],
  );
  const clearSelection = (): void => navigation.setParams({ customerId: undefined });

  return (
    <SplitView
      list={<CustomerListPage openCustomerId={selectedId} onOpenCustomer={openCustomer} />}
      detail={
        selectedId && (
          <CustomerPage key={selectedId} customerId={selectedId} onDeleted={clearSelection} />
        )
      }
      placeholder={{ icon: Shop, title: t('noSelection.title'), body: t('noSelection.body') }}
      onCloseDetail={clearSelection}
    />
  );
}
