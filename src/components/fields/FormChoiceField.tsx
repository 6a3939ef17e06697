import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';

type FormChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> = Omit<
  ChoiceFieldProps<NoInfer<FieldPathValue<Values, Name>>>,
  'value' | 'onChange' | 'error'
> & { control: Control<Values, unknown, Output>; name: Name };

/** A <ChoiceField> bound to the form value `name`. Every option must be a valid value. */
export function FormChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ control, name, ...fieldProps }: FormChoiceFieldProps<Values, Name, Output>): ReactNode {
  const { t } = useTranslation('rules');
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && t('required')}
      {...fieldProps}
    />
  );
}
