import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { DateBox } from '../../components/DateBox';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { SyncChip } from '../../components/SyncChip';
import { ThemedText } from '../../components/ThemedText';
import { daysBetween, type Day, type Instant } from '../../domain/days';
import { isOrder, type Visit } from '../../domain/visits';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import type { Labels } from '../../services/customers/labels';
import { getOrderCorrectionKey } from '../../services/corrections/actions';
import { subjectOf } from '../../services/outbox/entries';
import { useScreens } from '../navigation';
import { SyncChipLine } from '../sync/SyncChipLine';
import { formatCorrectionStatus, visitLine } from '../visit/visitLine';
import type { History } from './useVisitHistory';

/** From this age on, a date box without its year could be misread. */
const NEEDS_YEAR_DAYS = 300;
const COLLAPSED_VISIT_COUNT = 10;

interface VisitHistoryProps {
  history: History;
  lastVisitAt: Instant | null;
  labels: Labels | undefined;
}

export function VisitHistory({
  history: { visits, asking, failure, showOlder },
  lastVisitAt,
  labels,
}: VisitHistoryProps): ReactNode {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const today = useToday();
  const { user } = useIdentity();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_VISIT_COUNT);
  const hasHiddenVisits = visibleVisits.length < visits.length;

  const nothingToShow = lastVisitAt
    ? {
        title: t('visited', { when: format.daysAgo(lastVisitAt, today) }),
        body: asking || failure ? undefined : t('history.othersBody'),
      }
    : { title: t('history.none'), body: t('history.noneBody') };

  return (
    <Section title={t('history.title')} action={asking && <Spinner size={16} />}>
      <RowGroup>
        {visits.length === 0 && (
          <Row leading={<IconWell icon={Calendar} tone="neutral" />} {...nothingToShow} />
        )}
        {visibleVisits.map((visit) => (
          <VisitRow
            key={visit.id}
            visit={visit}
            today={today}
            rep={visit.userId === user.id ? undefined : labels?.members.get(visit.userId)?.name}
          />
        ))}
      </RowGroup>
      {failure && (
        <ThemedText role="status" type="detail" color="secondary" style={styles.quiet}>
          {failure.code ? failure.message : t('history.offline')}
        </ThemedText>
      )}
      {hasHiddenVisits ? (
        <LinkButton label={t('history.older')} onPress={() => setIsExpanded(true)} />
      ) : (
        showOlder && <LinkButton label={t('history.older')} disabled={asking} onPress={showOlder} />
      )}
    </Section>
  );
}

function VisitRow({ visit, today, rep }: { visit: Visit; today: Day; rep?: string }): ReactNode {
  const { t, i18n } = useTranslation('customers');
  const format = useFormats();
  const screens = useScreens();
  const line = visitLine(visit, format);
  const total = isOrder(visit) ? format.money(visit.orderTotal) : t('history.noOrder');
  const [title, body] =
    visit.status === 'submitted'
      ? [total, line]
      : [line, t('history.checkedIn', { time: format.time(visit.checkInAt) })];
  const longAgo = daysBetween(visit.date, today) > NEEDS_YEAR_DAYS;

  return (
    <Row
      leading={<DateBox date={visit.date} />}
      title={title}
      titleColor={visit.status === 'in_progress' ? 'accentText' : 'ink'}
      body={joinWithDots(
        longAgo && format.day(visit.date, 'dated'),
        rep,
        formatCorrectionStatus(visit, i18n),
        body,
      )}
      onPress={() => screens.navigate('VisitRecord', { visitId: visit.id })}
    >
      <SyncChipLine
        subject={subjectOf('visits', visit.id)}
        otherwise={
          <SyncChip subject={subjectOf('orderCorrections', getOrderCorrectionKey(visit))} />
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingTop: 8, paddingHorizontal: 4 },
});
