import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateChip } from '../../components/chips';
import { IconWell } from '../../components/IconWell';
import { NumberBadge } from '../../components/NumberBadge';
import { Row } from '../../components/Row';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import {
  isOutsidePlan,
  type DayReport,
  type DayVisit,
  type MemberDay,
} from '../../domain/memberDay';
import { useFormats } from '../../hooks/contexts';
import { i18n } from '../../i18n';
import { flagText } from '../../i18n/flagText';
import { joinWithDots, type Formats } from '../../i18n/formats';
import { getOrderCorrectionKey } from '../../services/corrections/actions';
import { subjectOf } from '../../services/outbox/entries';
import { useScreens } from '../navigation';
import { formatCorrectionStatus } from '../visit/visitLine';
import { VISIT_STATUS_COLORS } from './statusStyles';

const preventLineBreaks = (text: string): string => text.replaceAll(' ', '\u00A0');

/** Returns "08:40–09:05 · $186.00 · display 4/5 · 3 photos", or "since 10:42" for an open visit. */
function formatVisitSummary(visit: DayVisit, timeZone: string, format: Formats): string {
  const { status, outcome, checkOutAt, displayScore: score } = visit;
  const from = format.time(visit.checkInAt, timeZone);
  if (status === 'in_progress') return i18n.t('team:day.since', { time: from });
  if (status === 'draft') return joinWithDots(from, i18n.t('visit:status.draft'));

  const to = checkOutAt && format.time(checkOutAt, timeZone);
  const photoCount = visit.displayPhotos.length + (visit.checkInPhoto ? 1 : 0);
  return joinWithDots(
    to ? i18n.t('team:day.timeRange', { from, to }) : from,
    outcome !== 'visited' && i18n.t(`visit:outcomes.${outcome}`),
    visit.orderLineCount > 0 && format.money(visit.orderTotal),
    formatCorrectionStatus(visit, i18n),
    score !== null && preventLineBreaks(i18n.t('team:day.displayScore', { score })),
    photoCount > 0 && preventLineBreaks(i18n.t('visit:summary.photos', { count: photoCount })),
  );
}

/** The first flag of `record`, and its number of comments. */
function RecordAnnotations({ record }: { record: DayVisit | DayReport }): ReactNode {
  const { t } = useTranslation('team');
  const { t: translateCommon } = useTranslation();
  const format = useFormats();
  const [firstFlag, ...otherFlags] = record.flags;
  return (
    <>
      {firstFlag && (
        <ThemedText type="status" color="warning" numberOfLines={2}>
          {joinWithDots(
            flagText(firstFlag, translateCommon, format),
            otherFlags.length > 0 && t('day.moreFlags', { count: otherFlags.length }),
          )}
        </ThemedText>
      )}
      {record.commentCount > 0 && (
        <ThemedText type="link" color="accentText">
          {t('day.comments', { count: record.commentCount })}
        </ThemedText>
      )}
    </>
  );
}

export function TimelineVisitRow({
  day,
  visit,
  markerNumber,
}: {
  day: MemberDay;
  visit: DayVisit;
  markerNumber: number;
}): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const screens = useScreens();
  const correctionKey = getOrderCorrectionKey({ ...visit, userId: day.userId, date: day.date });
  return (
    <Row
      leading={
        <NumberBadge value={markerNumber} color={VISIT_STATUS_COLORS[visit.status]} size={38} />
      }
      title={visit.customerName}
      body={joinWithDots(
        formatVisitSummary(visit, day.timeZone, format),
        isOutsidePlan(visit, day.stops) && t('day.outsidePlan'),
      )}
      trailing={
        visit.status === 'in_progress' ? (
          <StateChip tone="good" label={t('status.in_visit')} />
        ) : (
          <SyncChip subject={subjectOf('orderCorrections', correctionKey)} />
        )
      }
      onPress={() => screens.navigate('VisitRecord', { visitId: visit.id })}
    >
      <RecordAnnotations record={visit} />
    </Row>
  );
}

export function TimelineReportRow({
  day,
  report,
}: {
  day: MemberDay;
  report: DayReport;
}): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const screens = useScreens();
  return (
    <Row
      leading={<IconWell icon={DocumentText} />}
      title={t('day.report')}
      body={joinWithDots(format.time(report.countedAt, day.timeZone), report.summary)}
      lines={2}
      onPress={() => screens.navigate('DailyReport', { reportId: report.id })}
    >
      <RecordAnnotations record={report} />
    </Row>
  );
}
