import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DividedRows } from '../../components/Card';
import { DateBox } from '../../components/DateBox';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { Day } from '../../domain/days';
import type { SeriesPoint } from '../../domain/insightFigures';
import { NO_MONEY } from '../../domain/money';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';

interface DayListSheetProps {
  points: readonly SeriesPoint[];
  onSelect(date: Day): void;
  onClose(): void;
}

/** The chart's text alternative: one row per date, newest first. */
export function DayListSheet({ points, onSelect, onClose }: DayListSheetProps): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  return (
    <Sheet title={t('chart.title')} onClose={onClose}>
      <View>
        <DividedRows>
          {[...points].reverse().map(({ date, orderTotal, runningTotal, expectedTotal }) => (
            <Row
              key={date}
              leading={<DateBox date={date} />}
              title={format.money(orderTotal)}
              body={joinWithDots(
                t('chart.dayTotal', { amount: format.money(runningTotal) }),
                expectedTotal !== NO_MONEY &&
                  t('chart.dayPace', { amount: format.money(expectedTotal) }),
              )}
              onPress={orderTotal === NO_MONEY ? undefined : () => onSelect(date)}
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
