import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRowGroup } from '../../components/ExpandableRows';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { buildTimeline, type MemberDay, type TimelineEvent } from '../../domain/memberDay';
import { TimelineClockRow } from './TimelineClockRow';
import { TimelineReportRow, TimelineVisitRow } from './timelineRecordRows';

interface DayTimelineProps {
  day: MemberDay;
  onOpenAttendance(): void;
}

export function DayTimeline({ day, onOpenAttendance }: DayTimelineProps): ReactNode {
  const { t } = useTranslation('team');
  const events = buildTimeline(day);

  function renderEvent({ key, ...event }: TimelineEvent): ReactNode {
    switch (event.type) {
      case 'visit':
        return (
          <TimelineVisitRow
            key={key}
            day={day}
            visit={event.visit}
            markerNumber={event.markerNumber}
          />
        );
      case 'report':
        return <TimelineReportRow key={key} day={day} report={event.report} />;
      default:
        return <TimelineClockRow key={key} {...event} onPress={onOpenAttendance} />;
    }
  }

  return (
    <Section title={t('day.timeline')}>
      <ExpandableRowGroup>
        {events.map(renderEvent)}
        {events.length === 0 && (
          <Row
            leading={<IconWell icon={Clock} tone="neutral" />}
            {...t('day.noActivity', { returnObjects: true })}
          />
        )}
      </ExpandableRowGroup>
    </Section>
  );
}
