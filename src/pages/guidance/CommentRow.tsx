import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateChip } from '../../components/chips';
import { Initials } from '../../components/Initials';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import type { Instant } from '../../domain/days';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import type { ThreadComment } from '../../services/guidance/reads';
import { subjectOf } from '../../services/outbox/entries';

/** One comment or reply. The user's own also shows its sync state, and then whether it was read. */
export function CommentRow({ comment, now }: { comment: ThreadComment; now: Instant }): ReactNode {
  const { t } = useTranslation('guidance');
  const format = useFormats();
  const { id, authorId, createdAt, text, read: isRead } = comment;
  const isOwn = useIdentity().user.id === authorId;
  const authorName = comment.authorName ?? t('unknownAuthor');
  return (
    <View style={styles.row}>
      <Initials name={authorName} size={38} />
      <View style={styles.content}>
        <ThemedText type="section" color="secondary">
          {joinWithDots(isOwn ? t('you') : authorName, format.ago(createdAt, now))}
        </ThemedText>
        <ThemedText selectable>{text}</ThemedText>
        {isOwn && (
          <View style={styles.status}>
            <SyncChip
              subject={subjectOf('guidance', id)}
              otherwise={
                <StateChip
                  tone={isRead ? 'good' : 'neutral'}
                  label={t(isRead ? 'read' : 'notRead')}
                />
              }
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  content: { flex: 1, gap: 2 },
  status: { alignItems: 'flex-start', paddingTop: 4 },
});
