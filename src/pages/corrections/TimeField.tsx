import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/fields/PickerField';
import type { AttendanceFormValues } from '../../domain/attendanceCorrectionForm';
import { useFormats, usePlatform } from '../../hooks/contexts';

/** The picker's initial value for an empty field. */
const DEFAULT_TIMES = { inAt: '08:00', outAt: '17:00' };

interface TimeFieldProps {
  control: Control<AttendanceFormValues>;
  name: keyof typeof DEFAULT_TIMES;
  placeholder: string;
}

export function TimeField({ control, name, placeholder }: TimeFieldProps): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormats();
  const { DateTimePicker } = usePlatform();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t(`attendance.${name}`);
  return (
    <PickerField
      label={label}
      error={fieldState.error?.message}
      valueText={value ? format.time(`2000-01-01T${value}:00Z`, 'UTC') : undefined}
      placeholder={placeholder}
      onPress={() => setIsPickerOpen(true)}
    >
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={value || DEFAULT_TIMES[name]}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}
