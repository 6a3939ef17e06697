import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import LocationCross from 'iconsax-react-nativejs/dist/esm/LocationCross';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { SideButton } from '../../components/buttons';
import { Deferred } from '../../components/Deferred';
import { pinOf } from '../../domain/geo';
import { hasVisits, type CustomerDetails } from '../../services/customers/details';
import type { Labels } from '../../services/customers/labels';
import { space } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { CustomerFacts } from './CustomerFacts';
import { useRemoval, useSetArchived } from './useRemoval';
import { useVisitHistory } from './useVisitHistory';
import { VisitHistory } from './VisitHistory';

interface CustomerProfileProps {
  details: CustomerDetails;
  labels: Labels | undefined;
  onDeleted(): void;
}

/** All that is known of one customer, without a page around it. */
export function CustomerProfile({ details, labels, onDeleted }: CustomerProfileProps): ReactNode {
  const { t } = useTranslation('customers');
  const screens = useScreens();
  const { customer } = details;
  const setIsArchived = useSetArchived(customer.id);

  return (
    <>
      {customer.archived && (
        <Banner
          tone="accent"
          icon={Archive}
          message={t('detail.archived')}
          action={{ label: t('removal.restore'), onPress: () => void setIsArchived(false) }}
        />
      )}
      {!pinOf(customer) && (
        <Banner
          tone="warning"
          icon={LocationCross}
          message={t('detail.pinNeeded')}
          action={{
            label: t('detail.setPin'),
            onPress: () => screens.push('CustomerForm', { customerId: customer.id }),
          }}
        />
      )}
      <CustomerFacts details={details} labels={labels} />
      <Deferred>
        <HistoryAndRemoval details={details} labels={labels} onDeleted={onDeleted} />
      </Deferred>
    </>
  );
}

/** The visit history, which also decides whether the customer can be deleted. */
function HistoryAndRemoval({ details, labels, onDeleted }: CustomerProfileProps): ReactNode {
  const { t } = useTranslation('customers');
  const { customer } = details;
  const history = useVisitHistory(details);
  const removal = useRemoval(customer, hasVisits(details) || history.visits.length > 0, onDeleted);

  return (
    <>
      <VisitHistory history={history} lastVisitAt={customer.lastVisitAt} labels={labels} />
      <View style={styles.removal}>
        {!customer.archived && (
          <SideButton fill icon={Archive} label={t('removal.archive')} onPress={removal.archive} />
        )}
        <SideButton
          fill
          destructive
          icon={Trash}
          label={t('removal.delete')}
          onPress={removal.remove}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  removal: { flexDirection: 'row', gap: space.cards, marginTop: space.cards },
});
