import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { FormField } from '../../components/fields/TextField';

interface ReasonFieldProps<Values extends { reason: string }> {
  control: Control<Values>;
  name: FieldPath<Values>;
  presets: readonly string[];
}

/** The reason of a correction: free text, or one of `presets`. */
export function ReasonField<Values extends { reason: string }>({
  presets,
  ...controllerProps
}: ReasonFieldProps<Values>): ReactNode {
  const { t } = useTranslation('corrections');
  const { value, onChange } = useController(controllerProps).field;
  return (
    <>
      <FormField
        {...controllerProps}
        label={t('reason')}
        hint={t('reasonHint')}
        enterKeyHint="done"
      />
      <ChipStrip>
        {presets.map((preset) => (
          <ChoiceChip
            key={preset}
            onCard
            label={preset}
            selected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipStrip>
    </>
  );
}
