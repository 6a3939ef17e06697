import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { DateBox } from '../../components/DateBox';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { ThemedText } from '../../components/ThemedText';
import { dayOf } from '../../domain/days';
import type { OrderBatch } from '../../domain/orderBatches';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { joinWithDots } from '../../i18n/formats';
import { sizes } from '../../theme/tokens';

const COUNT_FIELDS = ['newCount', 'correctedCount', 'cancelledCount'] as const;

interface OrderBatchRowProps {
  batch: OrderBatch;
  onDownload(batch: OrderBatch): Promise<void>;
}

export function OrderBatchRow({ batch, onDownload }: OrderBatchRowProps): ReactNode {
  const { t } = useTranslation('exports', { keyPrefix: 'batches' });
  const format = useFormats();
  const { zone } = useIdentity();
  const download = useAction(() => onDownload(batch));
  const { number, createdAt } = batch;
  const countTexts = COUNT_FIELDS.map(
    (field) => batch[field] > 0 && t(field, { count: batch[field] }),
  );

  return (
    <>
      <Row
        leading={<DateBox date={dayOf(createdAt, zone)} />}
        title={joinWithDots(t('name', { number }), format.time(createdAt))}
        body={joinWithDots(...countTexts)}
        trailing={
          <View style={styles.action}>
            {download.busy ? (
              <Spinner />
            ) : (
              <RoundButton
                look="wash"
                icon={DocumentDownload}
                label={t('download', { number })}
                onPress={download.run}
              />
            )}
          </View>
        }
      >
        {!batch.isDownloaded && (
          <View style={styles.status}>
            <StateChip tone="warning" label={t('notDownloaded')} />
          </View>
        )}
      </Row>
      <View style={styles.footer}>
        <ThemedText type="detail" color="secondary" numberOfLines={1} style={styles.author}>
          {batch.authorName}
        </ThemedText>
        <ThemedText type="strong" figures>
          {format.money(batch.orderTotal)}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { width: sizes.touch },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingBottom: 12,
  },
  author: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  status: { alignSelf: 'flex-start', marginTop: 4 },
});
