import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PeriodSection } from '../../components/PeriodSection';
import { Spinner } from '../../components/Spinner';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import type { Attendance } from '../../domain/attendance';
import { getCalendarWeeks } from '../../domain/calendar';
import { monthOf, shiftMonth, type Day, type Month } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { colors, radii, sizes } from '../../theme/tokens';

type DayStatus = 'worked' | 'unconfirmed';

interface WorkCalendarProps {
  month: Month;
  /** The current date in the time zone of the member who owns `records`. */
  today: Day;
  records: readonly Attendance[];
  isLoading?: boolean;
  onMonthChange(month: Month): void;
  onSelectDate(date: Day): void;
}

/** A month of any member's `records`. Worked days have a dot; auto-closed days a dashed border. */
export function AttendanceCalendar({
  month,
  today,
  records,
  isLoading,
  onMonthChange,
  onSelectDate,
}: WorkCalendarProps): ReactNode {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const weeks = getCalendarWeeks(month);
  const statusByDate = new Map<Day, DayStatus>(
    records.map(({ date, autoClosed }) => [date, autoClosed ? 'unconfirmed' : 'worked']),
  );
  return (
    <PeriodSection
      title={format.day(month, 'monthAndYear')}
      accessory={isLoading && <Spinner size={18} />}
      previous={{
        label: t('calendar.previous'),
        onPress: () => onMonthChange(shiftMonth(month, -1)),
      }}
      next={{
        label: t('calendar.next'),
        disabled: month >= monthOf(today),
        onPress: () => onMonthChange(shiftMonth(month, 1)),
      }}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <ThemedText key={date} type="caption" color="secondary" centered style={styles.weekday}>
              {format.day(date, 'weekdayLetter')}
            </ThemedText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) => (
              <View key={date} style={styles.column}>
                {monthOf(date) === month && (
                  <DayCell
                    date={date}
                    status={statusByDate.get(date)}
                    isToday={date === today}
                    onSelectDate={onSelectDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </PeriodSection>
  );
}

interface DayCellProps extends Pick<WorkCalendarProps, 'onSelectDate'> {
  date: Day;
  status?: DayStatus;
  isToday: boolean;
}

const TEXT_COLORS = { worked: 'good', unconfirmed: 'warning', absent: 'secondary' } as const;

function DayCell({ date, status, isToday, onSelectDate }: DayCellProps): ReactNode {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const color = isToday ? 'onAction' : TEXT_COLORS[status ?? 'absent'];
  const style = [styles.cell, status && styles[status], isToday && styles.today];
  const dayNumber = (
    <ThemedText type="strong" color={color} figures maxFontSizeMultiplier={1.3}>
      {format.number(Number(date.slice(8)))}
    </ThemedText>
  );
  if (!status) return <View style={style}>{dayNumber}</View>;
  return (
    <HapticPressable
      aria-label={joinWithDots(
        format.day(date, 'long'),
        isToday && t('today'),
        t(`calendar.${status}`),
      )}
      hitSlop={2}
      onPress={() => onSelectDate(date)}
      style={style}
    >
      {dayNumber}
      {status === 'worked' && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3, padding: 10 },
  week: { flexDirection: 'row', gap: 4 },
  weekday: { flex: 1, paddingVertical: 4 },
  column: { flex: 1 },
  cell: {
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.well,
  },
  worked: { backgroundColor: colors.goodWash },
  unconfirmed: {
    backgroundColor: colors.warningWash,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.warning,
  },
  today: { backgroundColor: colors.action },
  dot: { position: 'absolute', bottom: 6, width: 4, height: 4, borderRadius: radii.pill },
});
