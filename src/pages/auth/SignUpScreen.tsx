import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { getNextFieldProps } from '../../components/fields/getNextFieldProps';
import { signUpSchema, type SignUp } from '../../domain/accounts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { EmailField, NameField, PasswordField } from './accountFields';
import { VerificationStep } from './VerificationStep';
import { useAuth } from './authContext';
import type { GuestProps } from './navigation';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { useRequestForm } from './useRequestForm';

/** Renders both steps in one route, so that the password stays in component state. */
export function SignUpScreen({ navigation }: GuestProps<'SignUp'>): ReactNode {
  const { t } = useTranslation('auth');
  const { server } = useAuth();
  const [pendingSignUp, setPendingSignUp] = useState<SignUp | null>(null);
  const form = useRequestForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '' },
    send: (details) => server.signUp(details).then(() => setPendingSignUp(details)),
  });
  useLeaveGuard(form.formState.isDirty && !pendingSignUp);

  if (pendingSignUp) {
    return (
      <VerificationStep
        email={pendingSignUp.email}
        password={pendingSignUp.password}
        verifyCode={(details) => server.verify({ ...details, name: pendingSignUp.name })}
        resendCode={() => server.signUp(pendingSignUp)}
        onBack={() => setPendingSignUp(null)}
      />
    );
  }
  return (
    <GuestPage title={t('signUp.title')} subtitle={t('signUp.subtitle')} onBack={navigation.goBack}>
      <Card headline>
        <RequestErrorBanner request={form} />
        <NameField control={form.control} name="name" {...getNextFieldProps(form, 'email')} />
        <EmailField control={form.control} name="email" {...getNextFieldProps(form, 'password')} />
        <PasswordField isNew control={form.control} name="password" onSubmitEditing={form.submit} />
        <MainButton label={t('signUp.action')} busy={form.busy} onPress={form.submit} />
      </Card>
    </GuestPage>
  );
}
