import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** Input props that make the return key focus `nextField` and keep the keyboard open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  nextField: FieldPath<Values>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
}
