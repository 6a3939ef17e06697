import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import type { Customer } from '../../domain/customers';
import { useFormats } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { space } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { CustomerFilterBar } from './CustomerFilterBar';
import { CustomerResultList } from './CustomerResultList';
import { CustomerRow } from './CustomerRow';
import { usePrefetchCustomer } from './useCustomerPage';
import { useCustomerSearch } from './useCustomerSearch';

const Gap = (): ReactNode => <View style={styles.gap} />;

interface CustomerListPageProps {
  /** The customer whose detail is displayed beside the list. */
  openCustomerId: string | undefined;
  onOpenCustomer(customerId: string): void;
}

export function CustomerListPage({
  openCustomerId,
  onOpenCustomer,
}: CustomerListPageProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const format = useFormats();
  const screens = useScreens();
  const today = useToday();
  const search = useCustomerSearch();
  const prefetchCustomer = usePrefetchCustomer();
  const { matchCount, filter, labels, position, order } = search;

  const renderRow: ListRenderItem<Customer> = ({ item }) => (
    <CustomerRow
      customer={item}
      labels={labels}
      position={position}
      today={today}
      isOpen={item.id === openCustomerId}
      onPressIn={prefetchCustomer}
      onPress={onOpenCustomer}
    />
  );

  const count = matchCount ?? 0;
  const countText = filter.archived ? t('list.archivedCount', { count }) : format.number(count);

  return (
    <Page
      list
      title={t('common:sections.customers')}
      status={joinWithDots(matchCount !== undefined && countText, t(`list.orders.${order}`))}
      actions={
        <>
          <RoundButton
            icon={Map1}
            label={t('common:sections.nearby')}
            onPress={() => screens.navigate('Nearby')}
          />
          <RoundButton
            look="accent"
            icon={Add}
            label={t('add')}
            onPress={() => screens.navigate('CustomerForm')}
          />
        </>
      }
      pinned={<CustomerFilterBar search={search} />}
    >
      <CustomerResultList search={search} renderItem={renderRow} ItemSeparatorComponent={Gap} />
    </Page>
  );
}

const styles = StyleSheet.create({ gap: { height: space.cards } });
