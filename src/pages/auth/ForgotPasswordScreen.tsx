import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { forgottenPasswordSchema } from '../../domain/accounts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { EmailField } from './accountFields';
import { VerificationStep } from './VerificationStep';
import { useAuth } from './authContext';
import type { GuestProps } from './navigation';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { useRequestForm } from './useRequestForm';

export function ForgotPasswordScreen({ navigation }: GuestProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { server, email: defaultEmail } = useAuth();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useRequestForm({
    schema: forgottenPasswordSchema,
    defaultValues: { email: defaultEmail },
    send: ({ email }) => server.forgotPassword(email).then(() => setRecipient(email)),
  });
  useLeaveGuard(form.formState.isDirty && !recipient);

  if (recipient) {
    return (
      <VerificationStep
        email={recipient}
        verifyCode={server.resetPassword}
        resendCode={() => server.forgotPassword(recipient)}
        onBack={() => setRecipient(null)}
      />
    );
  }
  return (
    <GuestPage title={t('forgot.title')} subtitle={t('forgot.subtitle')} onBack={navigation.goBack}>
      <Card headline>
        <RequestErrorBanner request={form} />
        <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
        <MainButton label={t('forgot.action')} busy={form.busy} onPress={form.submit} />
      </Card>
    </GuestPage>
  );
}
