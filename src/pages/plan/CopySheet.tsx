import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton } from '../../components/buttons';
import { ChoiceChip } from '../../components/chips';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import type { Day } from '../../domain/days';
import { getRecurrenceDates, type PlanKey } from '../../domain/plans';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { joinWithDots } from '../../i18n/formats';
import { copyStops } from '../../services/plans/actions';
import type { Stop } from '../../services/plans/reads';
import { WeekStrip } from './WeekStrip';

const MODES = ['weekly', 'biweekly', 'dates'] as const;
const DEFAULT_WEEK_COUNT = 4;
const MAX_WEEK_COUNT = 26;
const NO_BREAK_SPACE = '\u00A0';

interface CopySheetProps extends PlanKey {
  stops: readonly Stop[];
  today: Day;
  onClose(): void;
}

/** Copies `stops`, the plan of `date`, to recurring or individually selected dates from `today` on. */
export function CopySheet({ userId, date, stops, today, onClose }: CopySheetProps): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const format = useFormats();
  const [mode, setMode] = useState<(typeof MODES)[number]>('weekly');
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [visibleDate, setVisibleDate] = useState(date < today ? today : date);
  const [selectedDates, setSelectedDates] = useState<Day[]>([]);

  const intervalWeeks = mode === 'biweekly' ? 2 : 1;
  const candidateDates =
    mode === 'dates' ? selectedDates : getRecurrenceDates(date, { intervalWeeks, weekCount });
  const dates = candidateDates.filter((day) => day >= today);
  const dateLabels = dates.map((day) => format.day(day, 'short').replaceAll(' ', NO_BREAK_SPACE));

  function toggleDate(day: Day): void {
    setSelectedDates((previous) =>
      previous.includes(day)
        ? previous.filter((other) => other !== day)
        : [...previous, day].sort(),
    );
  }

  const copyTask = useAction(async () => {
    const addedCount = await copyStops(book, stops, { userId, dates });
    onClose();
    showSuccessToast(
      addedCount > 0 ? t('copy.copied', { count: dates.length }) : t('copy.unchanged'),
    );
  });

  return (
    <Sheet title={t('copy.title', { date: format.day(date, 'short') })} onClose={onClose}>
      <View role="radiogroup" style={styles.modes}>
        {MODES.map((option) => (
          <ChoiceChip
            key={option}
            onCard
            role="radio"
            label={t(`copy.modes.${option}`)}
            selected={option === mode}
            onPress={() => setMode(option)}
          />
        ))}
      </View>
      {mode === 'dates' ? (
        <WeekStrip
          isOnCard
          isPastDisabled
          date={visibleDate}
          today={today}
          selectedDates={selectedDates}
          onNavigate={setVisibleDate}
          onSelect={toggleDate}
        />
      ) : (
        <Row
          title={t('copy.period', { count: weekCount })}
          trailing={
            <>
              <RoundButton
                look="field"
                icon={Minus}
                label={t('copy.fewerWeeks')}
                disabled={weekCount <= intervalWeeks}
                onPress={() => setWeekCount(weekCount - 1)}
              />
              <RoundButton
                look="wash"
                icon={Add}
                label={t('copy.moreWeeks')}
                disabled={weekCount >= MAX_WEEK_COUNT}
                onPress={() => setWeekCount(weekCount + 1)}
              />
            </>
          }
        />
      )}
      <ThemedText type="status">{joinWithDots(...dateLabels) || t('copy.noDates')}</ThemedText>
      <ThemedText type="detail" color="secondary">
        {t('copy.note')}
      </ThemedText>
      <MainButton
        icon={Copy}
        label={t('copy.confirm', { count: dates.length })}
        disabled={dates.length === 0}
        busy={copyTask.busy}
        onPress={copyTask.run}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
