import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { RetryBanner } from '../../components/RetryBanner';
import { Section } from '../../components/Section';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { useGuidanceThread, type ThreadSource } from './useGuidanceThread';

/** The comments and replies on a visit or a report, and a composer. Give it `refId` as its `key`. */
export function GuidanceThread(source: ThreadSource): ReactNode {
  const { t } = useTranslation('guidance');
  const format = useFormats();
  const now = useNow();
  const thread = useGuidanceThread(source);
  if (!thread) return null;

  const { target, comments, isStale, updatedAt, refetch } = thread;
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
        {comments.map((comment) => (
          <CommentRow key={comment.id} comment={comment} now={now} />
        ))}
        <CommentComposer target={target} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: 12 } });
