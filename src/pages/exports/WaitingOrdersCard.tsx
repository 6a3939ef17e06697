import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { StatStrip } from '../../components/StatStrip';
import { ThemedText } from '../../components/ThemedText';
import { countBatchOrders, type BatchTotals, type OrderBatch } from '../../domain/orderBatches';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';

interface WaitingOrdersCardProps {
  totals: BatchTotals;
  lastBatch: OrderBatch | undefined;
  children: ReactNode;
}

export function WaitingOrdersCard({
  totals,
  lastBatch,
  children,
}: WaitingOrdersCardProps): ReactNode {
  const { t } = useTranslation('exports', { keyPrefix: 'batches' });
  const format = useFormats();
  const now = useNow();
  const orderCount = countBatchOrders(totals);
  const hasOrders = orderCount > 0;

  return (
    <Card headline style={styles.card}>
      <View style={styles.headline}>
        <View style={styles.text}>
          <ThemedText type="figure" color="heading" figures>
            {hasOrders ? t('waiting', { count: orderCount }) : t('nothingWaiting')}
          </ThemedText>
          <ThemedText type="detail" color="secondary">
            {lastBatch
              ? t('sinceBatch', {
                  number: lastBatch.number,
                  when: format.ago(lastBatch.createdAt, now),
                })
              : t('sinceStart')}
          </ThemedText>
        </View>
        <IconWell
          round
          size={48}
          icon={hasOrders ? ReceiptText : TickCircle}
          tone={hasOrders ? 'accent' : 'good'}
        />
      </View>
      {hasOrders && (
        <StatStrip
          onCard
          stats={[
            { label: t('new'), value: format.number(totals.newCount) },
            { label: t('corrected'), value: format.number(totals.correctedCount) },
            { label: t('cancelled'), value: format.number(totals.cancelledCount) },
          ]}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.inset },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.cards },
  text: { flex: 1, gap: 2 },
});
