import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import PasswordCheck from 'iconsax-react-nativejs/dist/esm/PasswordCheck';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import User from 'iconsax-react-nativejs/dist/esm/User';
import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/fields/TextField';
import { plainDigits } from '../../domain/text';

type AccountFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormField<Values, Values>>,
  'label'
> & { label?: string };

/** Input props that stop the keyboard from altering the text. */
const NO_AUTOCORRECT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('name')}
      icon={User}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('email')}
      icon={Sms}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint="go"
      {...NO_AUTOCORRECT_PROPS}
      {...props}
    />
  );
}

/** `isNew` shows the length hint and lets a password manager generate the value. */
export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: AccountFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('password')}
      hint={isNew ? t('passwordHint') : undefined}
      icon={Lock}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...NO_AUTOCORRECT_PROPS}
      {...props}
    />
  );
}

export function InviteField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormField
      label={t('join.code')}
      hint={t('join.hint')}
      icon={Ticket}
      autoComplete="off"
      enterKeyHint="go"
      {...NO_AUTOCORRECT_PROPS}
      autoCapitalize="characters"
      {...props}
    />
  );
}

const CODE_LENGTH = 6;

/** Verification code input. `maxLength` is unset, since it would truncate pasted text before filtering. */
export function CodeField<Values extends FieldValues>({
  onComplete,
  ...props
}: AccountFieldProps<Values> & { onComplete(): void }): ReactNode {
  const { t } = useTranslation('auth');
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <FormField
      label={t('code.label')}
      icon={PasswordCheck}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      selectTextOnFocus
      onChangeText={(text) => {
        const digits = plainDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
        field.onChange(digits);
        // Attempts per code are limited, so an unchanged value is not resubmitted.
        if (digits.length === CODE_LENGTH && digits !== field.value) onComplete();
      }}
      onSubmitEditing={onComplete}
      {...props}
    />
  );
}
