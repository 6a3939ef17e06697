import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { PeriodSection } from '../../components/PeriodSection';
import { monthOf, shiftMonth, type Month } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';

interface MonthStepperProps {
  month: Month;
  onChange(month: Month): void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation('targets');
  const format = useFormats();
  const currentMonth = monthOf(useToday());
  return (
    <PeriodSection
      title={format.day(month, 'monthAndYear')}
      accessory={
        month !== currentMonth && (
          <LinkButton label={t('currentMonth')} onPress={() => onChange(currentMonth)} />
        )
      }
      previous={{ label: t('previousMonth'), onPress: () => onChange(shiftMonth(month, -1)) }}
      next={{ label: t('nextMonth'), onPress: () => onChange(shiftMonth(month, 1)) }}
    />
  );
}
