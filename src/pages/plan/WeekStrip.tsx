import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { PeriodSection } from '../../components/PeriodSection';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import { getWeekDates } from '../../domain/calendar';
import { addDays, type Day } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { colors, radii } from '../../theme/tokens';

interface WeekStripProps {
  /** The strip shows the week that contains this date. */
  date: Day;
  today: Day;
  /** Makes the days checkboxes. By default they are radio buttons, and `date` is selected. */
  selectedDates?: readonly Day[];
  /** Marked with a dot. */
  plannedDates?: readonly Day[];
  isPastDisabled?: boolean;
  isOnCard?: boolean;
  onNavigate(date: Day): void;
  onSelect(date: Day): void;
}

export function WeekStrip({
  date,
  today,
  selectedDates,
  plannedDates = [],
  isPastDisabled,
  isOnCard,
  onNavigate,
  onSelect,
}: WeekStripProps): ReactNode {
  const { t } = useTranslation('plan');
  const format = useFormats();
  const weekDates = getWeekDates(date);
  const isDisabled = (day: Day): boolean => Boolean(isPastDisabled) && day < today;
  const previousDate = addDays(date, -7);

  function renderDay(day: Day): ReactNode {
    const isSelected = (selectedDates ?? [date]).includes(day);
    const hasStops = plannedDates.includes(day);
    const unselectedColor = day === today ? 'accentText' : 'ink';
    const color = isSelected ? 'onAction' : unselectedColor;
    return (
      <HapticPressable
        key={day}
        role={selectedDates ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        aria-label={joinWithDots(
          format.day(day, 'long'),
          day === today && t('week.today'),
          hasStops && t('week.hasStops'),
        )}
        disabled={isDisabled(day)}
        hitSlop={3}
        onPress={() => onSelect(day)}
        style={[
          styles.day,
          isOnCard && styles.onCard,
          day === today && styles.today,
          isSelected && styles.selected,
          isDisabled(day) && styles.disabled,
        ]}
      >
        <ThemedText type="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {format.day(day, 'weekday')}
        </ThemedText>
        <ThemedText type="button" color={color} figures maxFontSizeMultiplier={1.2}>
          {format.number(Number(day.slice(8)))}
        </ThemedText>
        {hasStops && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </HapticPressable>
    );
  }

  return (
    <PeriodSection
      title={format.day(date, 'monthAndYear')}
      accessory={
        date !== today && <LinkButton label={t('week.today')} onPress={() => onNavigate(today)} />
      }
      previous={{
        label: t('week.previous'),
        disabled: isPastDisabled && weekDates.includes(today),
        onPress: () => onNavigate(isDisabled(previousDate) ? today : previousDate),
      }}
      next={{ label: t('week.next'), onPress: () => onNavigate(addDays(date, 7)) }}
    >
      <View role={selectedDates ? 'group' : 'radiogroup'} style={styles.week}>
        {weekDates.map(renderDay)}
      </View>
    </PeriodSection>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 6 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 8,
    borderRadius: radii.well,
    borderWidth: 1.5,
    borderColor: colors.clear,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.field },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  disabled: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.onAction },
});
