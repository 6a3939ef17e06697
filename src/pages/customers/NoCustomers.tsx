import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNote } from '../../components/EmptyNote';
import { Spinner } from '../../components/Spinner';
import { ThemedText } from '../../components/ThemedText';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useStoreState } from '../../redux/storeHooks';
import { NO_FILTER, readCustomerPresence } from '../../services/customers/search';
import { useImportAction } from '../imports/useImportAction';
import type { CustomerSearch } from './useCustomerSearch';

/** The empty state of a customer list: its cause, and the actions that resolve it. */
export function NoCustomers({
  search: { filter, updateFilter },
  onAdd,
}: {
  search: CustomerSearch;
  onAdd(): void;
}): ReactNode {
  const { t } = useTranslation('customers');
  const stock = useLocal(readCustomerPresence);
  const isAdmin = useIdentity().user.role === 'admin';
  const importAction = useImportAction('customers');
  if (!stock) return <Spinner />;
  if (!stock.filled) return <AwaitingCustomers />;

  const notes = {
    empty: { icon: Shop, action: { icon: Add, onPress: onAdd } },
    noMatch: { icon: SearchNormal1, action: { onPress: () => updateFilter(NO_FILTER) } },
    allArchived: {
      icon: Archive,
      action: { onPress: () => updateFilter({ ...NO_FILTER, archived: true }) },
    },
  };
  let reason: keyof typeof notes = 'noMatch';
  if (!stock.anyInUse && !filter.archived) reason = stock.anyArchived ? 'allArchived' : 'empty';
  return (
    <EmptyNote
      icon={notes[reason].icon}
      title={t(`${reason}.title`)}
      body={t(`${reason}.body`)}
      action={{ label: t(`${reason}.action`), ...notes[reason].action }}
      secondaryAction={isAdmin && reason === 'empty' ? importAction : undefined}
    />
  );
}

/** Stands in for customers until the first pull has brought them. */
export function AwaitingCustomers(): ReactNode {
  const { t } = useTranslation('customers');
  const hindered = useStoreState(({ sync }) => sync.status.obstacle !== null);
  return (
    <View style={styles.awaiting}>
      <Spinner />
      <ThemedText color="secondary" centered>
        {t(hindered ? 'list.waitingForSignal' : 'list.filling')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  awaiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14 },
});
