import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../chips';
import { FormField } from './TextField';

interface ReasonFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  presets: readonly string[];
  hint?: string;
  onSubmitEditing?(): void;
}

/** Whether `reason` is neither blank nor one of `presets`. */
export function isCustomReason(reason: string, presets: readonly string[]): boolean {
  return !['', ...presets].includes(reason.trim());
}

/** The reason for an action: free text, or one of `presets`. */
export function ReasonField<Values extends FieldValues>({
  control,
  name,
  presets,
  ...inputProps
}: ReasonFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <>
      <FormField
        control={control}
        name={name}
        label={t('reason')}
        enterKeyHint="done"
        {...inputProps}
      />
      <View style={styles.presets}>
        {presets.map((preset) => (
          <ChoiceChip
            key={preset}
            onCard
            label={preset}
            selected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -5 },
});
