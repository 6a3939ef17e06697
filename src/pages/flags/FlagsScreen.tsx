import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { EmptyNote } from '../../components/EmptyNote';
import { ManagerGuard } from '../../components/ManagerGuard';
import { Page, PageList } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { RetryBanner } from '../../components/RetryBanner';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import type { FlagStatus } from '../../domain/flagReview';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import type { ScreenProps } from '../navigation';
import { FlagCategoryChips } from './FlagCategoryChips';
import { FlagReviewRow } from './FlagReviewRow';
import { useFlagReview, type FlagReviewState } from './useFlagReview';

export function FlagsScreen(props: ScreenProps<'Flags'>): ReactNode {
  const { t } = useTranslation('flags');
  return (
    <ManagerGuard title={t('title.unseen')}>
      <FlagListPage {...props} />
    </ManagerGuard>
  );
}

/** Lists the unseen or the seen flags of everyone below the user. */
function FlagListPage({ route, navigation }: ScreenProps<'Flags'>): ReactNode {
  const { t } = useTranslation('flags');
  const format = useFormats();
  const now = useNow();
  const status = route.params?.status === 'seen' ? 'seen' : 'unseen';
  const review = useFlagReview(status);
  const { items = [], updatedAt } = review;
  const when = updatedAt && format.ago(updatedAt, now);

  return (
    <Page
      list
      title={t(`title.${status}`)}
      status={when ? t('updated', { when }) : ''}
      actions={
        status === 'unseen' && (
          <LinkButton
            label={t('title.seen')}
            onPress={() => navigation.push('Flags', { status: 'seen' })}
          />
        )
      }
      pinned={
        <>
          <FlagCategoryChips review={review} />
          {review.isStale && review.items && (
            <RetryBanner message={t('outdated')} onRetry={review.refetch} />
          )}
        </>
      }
    >
      <PageList
        key={review.category}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={index === items.length - 1}>
            <FlagReviewRow item={item} onToggle={review.toggleStatus.run} />
          </RowSlice>
        )}
        ListHeaderComponent={items.length > 0 ? <ListHeader review={review} /> : null}
        ListEmptyComponent={<EmptyList review={review} status={status} />}
        ListFooterComponent={<NextPageControl review={review} />}
        ListFooterComponentStyle={styles.footer}
        onEndReached={review.loadNextPage}
        onEndReachedThreshold={2}
      />
    </Page>
  );
}

function ListHeader({ review }: { review: FlagReviewState }): ReactNode {
  const { t } = useTranslation('flags');
  const { category, counts, totalCount, unseenCount, markAllSeen } = review;
  return (
    <Section
      title={t('count', { count: category ? (counts[category] ?? 0) : totalCount })}
      action={
        unseenCount > 1 && (
          <LinkButton
            label={t('markAll.action', { count: unseenCount })}
            onPress={markAllSeen.run}
          />
        )
      }
    />
  );
}

function NextPageControl({ review }: { review: FlagReviewState }): ReactNode {
  const { t } = useTranslation('flags');
  if (review.isLoadingNextPage) return <Spinner />;
  return review.hasNextPage && <LinkButton label={t('showOlder')} onPress={review.loadNextPage} />;
}

function EmptyList({ review, status }: { review: FlagReviewState; status: FlagStatus }): ReactNode {
  const { t } = useTranslation('flags');
  if (review.items)
    return (
      <EmptyNote icon={TickCircle} tone="good" {...t(`empty.${status}`, { returnObjects: true })} />
    );
  return (
    <QueryFallback
      errorTitle={t('unavailable')}
      errorMessage={review.errorMessage}
      onRetry={review.refetch}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.cards } });
