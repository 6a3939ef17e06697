import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { DayFigures } from '../../components/DayFigures';
import { usePageListStyle } from '../../components/Page';
import type { Day } from '../../domain/days';
import { matchStopsToVisits, type MemberDay } from '../../domain/memberDay';
import { useIdentity } from '../../hooks/contexts';
import { space } from '../../theme/tokens';
import { AttendanceDaySheet } from '../attendance/AttendanceDaySheet';
import { AttendanceNotices } from '../attendance/AttendanceNotices';
import { AttendanceCorrectionSection } from '../corrections/AttendanceCorrectionSection';
import { DayMapCard } from './DayMapCard';
import { DayPlan } from './DayPlan';
import { DayTimeline } from './DayTimeline';
import { MemberCalendar } from './MemberCalendar';
import { MemberTargetSection } from './MemberTargetSection';

interface MemberDayContentProps {
  day: MemberDay;
  /** The current date in the member's time zone. */
  today: Day;
  /** Rendered beside the title of the plan section. */
  planAction: ReactNode;
  onSelectDate(date: Day): void;
}

/** Has its own ScrollView, so that a new `key` resets the scroll position. */
export function MemberDayContent({
  day,
  today,
  planAction,
  onSelectDate,
}: MemberDayContentProps): ReactNode {
  const { t } = useTranslation('team');
  const { zone } = useIdentity();
  const listStyle = usePageListStyle();
  const [isAttendanceOpen, setIsAttendanceOpen] = useState(false);
  const { attendance, counts, timeZone } = day;
  const stops = matchStopsToVisits(day);
  const hasEnded = day.date < today || attendance?.state === 'out';

  return (
    <ScrollView contentContainerStyle={[listStyle, styles.content]}>
      <DayMapCard day={day} stops={stops} hasEnded={hasEnded} />
      <DayFigures counts={counts} />
      {attendance && <AttendanceNotices attendance={attendance} />}
      {timeZone !== zone && <Banner tone="accent" message={t('day.timeZone', { timeZone })} />}
      <DayTimeline day={day} onOpenAttendance={() => setIsAttendanceOpen(true)} />
      <AttendanceCorrectionSection day={day} />
      <DayPlan stops={stops} timeZone={timeZone} hasEnded={hasEnded} action={planAction} />
      <MemberTargetSection day={day} />
      <MemberCalendar day={day} today={today} onSelectDate={onSelectDate} />
      {attendance && isAttendanceOpen && (
        <AttendanceDaySheet
          attendance={attendance}
          counts={counts}
          onClose={() => setIsAttendanceOpen(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.cards } });
