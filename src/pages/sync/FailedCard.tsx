import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import type { QueueItem } from '../../services/queue/items';
import { space } from '../../theme/tokens';
import { ChangeRow } from './ChangeRow';
import { DiscardSheet } from './DiscardSheet';
import { formatChangeLabel, formatQueueError } from './queueText';
import { useFailedItem } from './useFailedItem';

/** An item that the server rejected, with its error message and the actions that resolve it. */
export function FailedCard({ item }: { item: QueueItem }): ReactNode {
  const { t, i18n } = useTranslation(['sync', 'common']);
  const format = useFormats();
  const { edit, archive, retry, isBeingEdited, discard } = useFailedItem(item);
  const change = formatChangeLabel(item.summary, format);
  const getLabels = (action: string): { label: string; 'aria-label': string } => ({
    label: action,
    'aria-label': t('actionLabel', { action, change }),
  });

  return (
    <Card style={styles.card}>
      <ChangeRow summary={item.summary} tone="error" />
      <Banner tone="error" message={formatQueueError(item.error, i18n)} />
      {isBeingEdited && (
        <ThemedText type="detail" color="secondary">
          {t('beingEdited')}
        </ThemedText>
      )}
      <View style={styles.actions}>
        {edit && <LinkButton pill {...getLabels(t('common:edit'))} onPress={edit} />}
        {archive && <LinkButton pill {...getLabels(t('archiveInstead'))} onPress={archive} />}
        {retry && <LinkButton pill {...getLabels(t('common:retry'))} onPress={retry} />}
        <View style={styles.discard}>
          <LinkButton destructive {...getLabels(t('common:discard'))} onPress={discard.request} />
        </View>
      </View>
      {discard.dependents && (
        <DiscardSheet
          summary={item.summary}
          dependents={discard.dependents}
          onConfirm={discard.confirm}
          onClose={discard.cancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 4, marginBottom: space.cards },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingVertical: 2 },
  discard: { marginLeft: 'auto', paddingHorizontal: 4 },
});
