import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import type { QueueItem } from '../../services/queue/items';
import { ChangeRow } from './ChangeRow';
import { formatChangeLabel, formatQueueError } from './queueText';

/** An item that is sent automatically, with the operation or the transient error that delays it. */
export function WaitingRow({
  item: { summary, blockedBy, error },
}: {
  item: QueueItem;
}): ReactNode {
  const { t, i18n } = useTranslation(['sync', 'common']);
  const format = useFormats();
  const delayReason = blockedBy
    ? t('blockedBy', { change: formatChangeLabel(blockedBy, format) })
    : error && formatQueueError(error, i18n);
  return (
    <ChangeRow summary={summary}>
      <View style={styles.state}>
        {delayReason ? (
          <ThemedText type="detail" color="warning">
            {delayReason}
          </ThemedText>
        ) : null}
        <StateChip tone="warning" label={t('common:syncState.pending')} />
      </View>
    </ChangeRow>
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'flex-start', gap: 4, marginTop: 2 } });
