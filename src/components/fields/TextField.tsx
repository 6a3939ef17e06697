import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../RoundButton';
import { FieldFrame, type FieldNotes } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import { useDecimalInput } from './useDecimalInput';

type TextFieldProps = FieldNotes & InputBoxProps;

/** A labelled input. With `secureTextEntry` it has a button that shows the password. */
export function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const valueProps = useDecimalInput(input);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <InputBox
        aria-label={label}
        failed={Boolean(error)}
        secureTextEntry={secureTextEntry && !shown}
        trailing={
          secureTextEntry && (
            <RoundButton
              look="bare"
              icon={shown ? EyeSlash : Eye}
              label={t(shown ? 'hidePassword' : 'showPassword')}
              onPress={() => setShown(!shown)}
            />
          )
        }
        {...input}
        {...valueProps}
      />
    </FieldFrame>
  );
}

interface FormFieldProps<Values extends FieldValues, Checked> extends TextFieldProps {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** A <TextField> that holds one value of a form, and shows that value's error. */
export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Checked>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
