import Message from 'iconsax-react-nativejs/dist/esm/Message';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { isReply, type GuidancePreview } from '../../domain/guidance';
import { useFormats } from '../../hooks/contexts';
import { colors, radii } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { getFirstName } from './getFirstName';

const COLLAPSED_ROW_COUNT = 3;

/** Unread comments and replies, each linking to its visit or report. */
export function UnreadGuidanceList({
  comments,
}: {
  comments: readonly GuidancePreview[];
}): ReactNode {
  const { t } = useTranslation('guidance');
  const format = useFormats();
  const screens = useScreens();
  const [isExpanded, setIsExpanded] = useState(false);
  if (comments.length === 0) return null;

  function formatTitle(comment: GuidancePreview): string {
    const { authorName, refType, customerName: shop, reportDate } = comment;
    const author = authorName ? getFirstName(authorName) : t('unknownAuthor');
    if (shop)
      return t(isReply(comment) ? 'preview.replyOnShop' : 'preview.onShop', { author, shop });
    if (!reportDate) return t(`preview.onEarlier.${refType}`, { author });
    const day = format.day(reportDate, 'short');
    return t(isReply(comment) ? 'preview.replyOnReport' : 'preview.onReport', { author, day });
  }

  function openRecord(comment: GuidancePreview): void {
    const { refType, refId, reportDate } = comment;
    if (refType === 'visit') return screens.navigate('VisitRecord', { visitId: refId });
    const isLocal = reportDate !== null && !isReply(comment);
    screens.navigate('DailyReport', isLocal ? { date: reportDate } : { reportId: refId });
  }

  const visibleComments = isExpanded ? comments : comments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      {visibleComments.map((comment) => (
        <Row
          key={comment.id}
          leading={<IconWell icon={Message} />}
          title={formatTitle(comment)}
          body={comment.text}
          lines={2}
          trailing={<View role="img" aria-label={t('preview.unread')} style={styles.dot} />}
          chevron={false}
          onPress={() => openRecord(comment)}
        />
      ))}
      {visibleComments.length < comments.length && (
        <LinkButton
          label={t('preview.showAll', { count: comments.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.accent },
});
