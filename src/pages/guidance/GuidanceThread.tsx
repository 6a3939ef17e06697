import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { RetryBanner } from '../../components/RetryBanner';
import { Section } from '../../components/Section';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { useGuidanceThread, type ThreadSource } from './useGuidanceThread';

const COLLAPSED_COMMENT_COUNT = 10;

/** The comments and replies on a visit or a report, and a composer. Give it `refId` as its `key`. */
export function GuidanceThread(source: ThreadSource): ReactNode {
  const { t } = useTranslation('guidance');
  const format = useFormats();
  const now = useNow();
  const thread = useGuidanceThread(source);
  // Comments from this index on are rendered even if they are not among the newest.
  const [expandedIndex, setExpandedIndex] = useState(Infinity);
  if (!thread) return null;

  const { target, comments, unreadIds, isStale, updatedAt, refetch } = thread;
  // Opening the thread marks every comment as read, so none of the unread ones may be hidden.
  const firstUnreadIndex = comments.findIndex(({ id }) => unreadIds.includes(id));
  if (firstUnreadIndex >= 0 && firstUnreadIndex < expandedIndex) setExpandedIndex(firstUnreadIndex);
  const collapsedIndex = Math.max(0, comments.length - COLLAPSED_COMMENT_COUNT);
  const startIndex = Math.min(expandedIndex, collapsedIndex);

  return (
    <Section title={t('title')}>
      <RowGroup>
        {isStale && (
          <View style={styles.banner}>
            <RetryBanner
              message={
                updatedAt ? t('outdated', { when: format.ago(updatedAt, now) }) : t('unavailable')
              }
              onRetry={refetch}
            />
          </View>
        )}
        {startIndex > 0 && (
          <LinkButton label={t('showEarlier')} onPress={() => setExpandedIndex(0)} />
        )}
        {comments.slice(startIndex).map((comment) => (
          <CommentRow key={comment.id} comment={comment} now={now} />
        ))}
        <CommentComposer target={target} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: 12 } });
