import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page, PageList } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import { useFormats } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { dotted } from '../../i18n/formats';
import { space } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { CustomerFilterBar } from './CustomerFilterBar';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';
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
  const { found, filter, labels, position, order } = search;

  const add = (): void => screens.navigate('CustomerForm');
  const count = found?.count ?? 0;
  const counted = filter.archived ? t('list.archivedCount', { count }) : format.number(count);

  return (
    <Page
      list
      title={t('common:sections.customers')}
      status={found ? dotted(counted, t(`list.orders.${order}`)) : ''}
      actions={
        <>
          <RoundButton
            icon={Map1}
            label={t('common:sections.nearby')}
            onPress={() => screens.navigate('Nearby')}
          />
          <RoundButton look="accent" icon={Add} label={t('add')} onPress={add} />
        </>
      }
      pinned={<CustomerFilterBar search={search} />}
    >
      <PageList
        // Another question starts at the top of its answer.
        key={JSON.stringify([filter, order])}
        data={found?.customers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            labels={labels}
            position={position}
            today={today}
            isOpen={item.id === openCustomerId}
            onPress={onOpenCustomer}
          />
        )}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={found ? <NoCustomers search={search} onAdd={add} /> : <Spinner />}
        onEndReached={search.showMore}
        onEndReachedThreshold={2}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ gap: { height: space.cards } });
