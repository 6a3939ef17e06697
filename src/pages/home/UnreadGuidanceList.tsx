import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { useFormats } from '../../hooks/contexts';
import type { GuidancePreview } from '../../services/home/guidancePreviews';
import { colors, radii } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { getFirstName } from './getFirstName';

/** Unread comments, each linking to its visit or report. */
export function UnreadGuidanceList({
  comments,
}: {
  comments: readonly GuidancePreview[];
}): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormats();
  const screens = useScreens();
  if (comments.length === 0) return null;

  function formatTitle({
    author: name,
    refType,
    customerName,
    reportDate,
  }: GuidancePreview): string {
    const author = name ? getFirstName(name) : t('guidance.someone');
    if (customerName) return t('guidance.onShop', { author, shop: customerName });
    if (reportDate)
      return t('guidance.onReportOf', { author, day: format.day(reportDate, 'short') });
    return t(`guidance.on.${refType}`, { author });
  }

  function openRecord({ refType, refId, reportDate }: GuidancePreview): void {
    if (refType === 'visit') screens.navigate('VisitRecord', { visitId: refId });
    else screens.navigate('DailyReport', reportDate ? { date: reportDate } : { reportId: refId });
  }

  return (
    <RowGroup>
      {comments.map((comment) => (
        <Row
          key={comment.id}
          leading={<IconWell icon={Message} />}
          title={formatTitle(comment)}
          body={comment.text}
          lines={2}
          trailing={<View role="img" aria-label={t('guidance.unread')} style={styles.dot} />}
          chevron={false}
          onPress={() => openRecord(comment)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.accent },
});
