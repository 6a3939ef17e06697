import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { RoundButton } from '../../components/RoundButton';
import { Section } from '../../components/Section';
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
    <Section
      title={format.day(date, isCurrentYear ? 'long' : 'dated')}
      action={
        <>
          {date !== today && <LinkButton label={t('day.today')} onPress={() => onChange(today)} />}
          <RoundButton
            look="bare"
            icon={ArrowLeft2}
            label={t('day.previous')}
            onPress={() => onChange(addDays(date, -1))}
          />
          <RoundButton
            look="bare"
            icon={ArrowRight2}
            label={t('day.next')}
            onPress={() => onChange(addDays(date, 1))}
          />
        </>
      }
    />
  );
}
