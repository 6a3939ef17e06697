import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MainButton } from '../../components/buttons';
import { Sheet } from '../../components/Sheet';
import * as field from '../../domain/fields';
import type { DateTimePickerProps } from '../../services/platform';

const VALUE_SCHEMAS = { date: field.day, time: z.iso.time({ precision: -1 }) };

export type PickerInputProps = Omit<DateTimePickerProps, 'onClose'>;

interface PickerSheetProps extends DateTimePickerProps {
  Input: ComponentType<PickerInputProps>;
}

/** Wraps an inline date or time `Input` in a sheet whose button confirms the value. */
export function PickerSheet(props: PickerSheetProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({ Input, mode, title, value, onChange, onClose }: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);

  function confirmValue(): void {
    onClose();
    onChange(draftValue);
  }

  return (
    <>
      <Input mode={mode} title={title} value={draftValue} onChange={setDraftValue} />
      <MainButton
        label={t('done')}
        icon={TickCircle}
        disabled={!VALUE_SCHEMAS[mode].safeParse(draftValue).success}
        onPress={confirmValue}
      />
    </>
  );
}
