import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { hasSubmittedOrder } from '../../domain/orderCorrections';
import { isOrder, type Visit } from '../../domain/visits';
import { useScreens } from '../navigation';
import { OrderReasonSheet } from './OrderReasonSheet';
import { useManagedMemberIds } from './useManagedMemberIds';

/** The actions on the order of `visit`. Renders nothing unless the user may correct it. */
export function OrderCorrectionButtons({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation('corrections');
  const screens = useScreens();
  const [isCancelling, setIsCancelling] = useState(false);
  const isManager = useManagedMemberIds()?.has(visit.userId);
  if (!isManager || !hasSubmittedOrder(visit)) return null;

  const closeSheet = (): void => setIsCancelling(false);
  return (
    <View style={styles.row}>
      <LinkButton
        pill
        label={t(isOrder(visit) ? 'order.correct' : 'order.reinstate')}
        onPress={() => screens.navigate('OrderCorrection', { visitId: visit.id })}
      />
      {isOrder(visit) && (
        <LinkButton destructive label={t('order.cancel')} onPress={() => setIsCancelling(true)} />
      )}
      {isCancelling && (
        <OrderReasonSheet visit={visit} orderLines={[]} onSaved={closeSheet} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, marginTop: 4, marginBottom: -6 },
});
