import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { PeriodSection } from '../../components/PeriodSection';
import { addDays, type Day } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';

interface DateStepperProps {
  date: Day;
  today: Day;
  onChange(date: Day): void;
}

export function DateStepper({ date, today, onChange }: DateStepperProps): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <PeriodSection
      title={format.day(date, isCurrentYear ? 'long' : 'dated')}
      accessory={
        date !== today && <LinkButton label={t('day.today')} onPress={() => onChange(today)} />
      }
      previous={{ label: t('day.previous'), onPress: () => onChange(addDays(date, -1)) }}
      next={{ label: t('day.next'), onPress: () => onChange(addDays(date, 1)) }}
    />
  );
}
