import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { EmptyNote } from '../../components/EmptyNote';
import { Page, PageList } from '../../components/Page';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../navigation';
import { StaleDataBanner } from '../team/queryStatus';
import { InsightFallback } from './InsightFallback';
import { RecordRow } from './RecordRow';
import { useInsightRecords } from './useInsightRecords';

/** Lists the records behind one figure of Insights, under their count and sum. */
export function InsightRecordsScreen({ route }: ScreenProps<'InsightRecords'>): ReactNode {
  const { t } = useTranslation('insights');
  const { title, status, summary, records, query, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInsightRecords(route.params);

  return (
    <Page list title={title} status={status} pinned={<StaleDataBanner query={query} />}>
      <PageList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={index === records.length - 1}>
            <RecordRow record={item} />
          </RowSlice>
        )}
        ListHeaderComponent={records.length > 0 ? <Section title={summary} /> : null}
        ListEmptyComponent={
          query.data ? (
            <EmptyNote icon={DocumentText} {...t('records.empty', { returnObjects: true })} />
          ) : (
            <InsightFallback query={query} />
          )
        }
        ListFooterComponent={
          hasNextPage ? (
            <LinkButton
              label={t('records.showMore')}
              disabled={isFetchingNextPage}
              onPress={fetchNextPage}
            />
          ) : null
        }
        onEndReached={hasNextPage ? fetchNextPage : undefined}
        onEndReachedThreshold={2}
      />
    </Page>
  );
}
