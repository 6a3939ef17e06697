import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/fields/PickerField';
import type { Day } from '../../domain/days';
import { listPresetPeriods, type Period } from '../../domain/exports';
import { useFormats, usePlatform } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { ChipField } from './ChipField';

interface PeriodFieldsProps {
  period: Period;
  onChange(period: Period): void;
}

/** Presets and two date fields. A date that crosses the other end of `period` moves that end too. */
export function PeriodFields({ period: { from, to }, onChange }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation('exports');
  const presets = listPresetPeriods(useToday());
  return (
    <>
      <ChipField
        label={t('records.period')}
        options={presets.map(({ name, ...preset }) => ({
          label: t(`records.periods.${name}`),
          selected: preset.from === from && preset.to === to,
          onPress: () => onChange(preset),
        }))}
      />
      <DateField
        label={t('records.from')}
        value={from}
        onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label={t('records.to')}
        value={to}
        onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
      />
    </>
  );
}

interface DateFieldProps {
  label: string;
  value: Day;
  onChange(value: Day): void;
}

function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const format = useFormats();
  const { DateTimePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <PickerField
      label={label}
      icon={Calendar}
      valueText={format.day(value, 'dated')}
      onPress={() => setIsPickerOpen(true)}
    >
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}
