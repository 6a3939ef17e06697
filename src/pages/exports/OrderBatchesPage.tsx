import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, MainButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { EmptyNote } from '../../components/EmptyNote';
import { Page, PageList } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { RetryBanner } from '../../components/RetryBanner';
import { Section } from '../../components/Section';
import { countBatchOrders } from '../../domain/orderBatches';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { FileFormatField, type FileFormatProps } from './FileFormatField';
import { OrderBatchRow } from './OrderBatchRow';
import { useOrderBatches } from './useOrderBatches';
import { WaitingOrdersCard } from './WaitingOrdersCard';

/** The orders that wait for the next batch, and the past batches. */
export function OrderBatchesPage({
  pinned,
  ...formatProps
}: FileFormatProps & { pinned: ReactNode }): ReactNode {
  const { t } = useTranslation('exports');
  const format = useFormats();
  const now = useNow();
  const state = useOrderBatches(formatProps.fileFormat);
  const { waiting, batches, updatedAt } = state;
  const waitingCount = waiting ? countBatchOrders(waiting) : 0;
  const when = updatedAt && format.ago(updatedAt, now);

  return (
    <Page
      list
      title={t('title')}
      status={when ? t('batches.status', { count: waitingCount, when }) : ''}
      pinned={
        <>
          {pinned}
          {state.isStale && waiting && (
            <RetryBanner message={t('batches.outdated')} onRetry={state.refetch} />
          )}
        </>
      }
      dock={
        waiting && (
          <MainButton
            fill
            icon={DocumentDownload}
            label={t(state.isCreating ? 'downloading' : 'batches.take')}
            busy={state.isCreating}
            disabled={waitingCount === 0 && !state.isCreating}
            onPress={state.requestBatch}
          />
        )
      }
    >
      <PageList
        data={batches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={index === batches.length - 1}>
            <OrderBatchRow batch={item} onDownload={state.downloadBatch} />
          </RowSlice>
        )}
        ListHeaderComponent={
          waiting && (
            <>
              <WaitingOrdersCard totals={waiting} lastBatch={batches[0]}>
                <FileFormatField {...formatProps} />
              </WaitingOrdersCard>
              {batches.length > 0 && <Section title={t('batches.past')} />}
            </>
          )
        }
        ListEmptyComponent={
          waiting ? (
            <EmptyNote icon={DocumentDownload} {...t('batches.empty', { returnObjects: true })} />
          ) : (
            <QueryFallback
              errorTitle={t('batches.unavailable')}
              errorMessage={state.errorMessage}
              onRetry={state.refetch}
            />
          )
        }
        ListFooterComponent={
          state.hasNextPage ? (
            <LinkButton label={t('batches.showOlder')} onPress={state.loadNextPage} />
          ) : null
        }
      />
    </Page>
  );
}
