import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton, MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { verificationSchema, type SignedIn, type Verification } from '../../domain/accounts';
import { showSuccessToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { CodeField, PasswordField } from './accountFields';
import { useAuth } from './authContext';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { useRequestForm } from './useRequestForm';

interface VerificationStepProps {
  email: string;
  /** The password from the sign-up form. If omitted, the step asks for a new password. */
  password?: string;
  verifyCode(details: Verification): Promise<SignedIn>;
  resendCode(): Promise<void>;
  /** Returns to the email step. */
  onBack(): void;
}

/** The second step of a sign-up or a password reset. */
export function VerificationStep({
  email,
  password,
  verifyCode,
  resendCode,
  onBack,
}: VerificationStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const { startSession } = useAuth();
  const confirmDiscard = useConfirmDiscard();
  const isPasswordReset = password === undefined;
  const form = useRequestForm({
    schema: verificationSchema,
    defaultValues: { email, password: password ?? '', code: '' },
    send: (details) => verifyCode(details).then(startSession),
    fieldByErrorCode: { wrong_code: 'code' },
  });
  const resend = useAction(async () => {
    await resendCode();
    form.resetField('code');
    form.setFocus('code');
    showSuccessToast(t('code.resent'));
  });
  const hasNewPassword = form.formState.dirtyFields.password;

  async function requestBack(): Promise<void> {
    if (!hasNewPassword || (await confirmDiscard())) onBack();
  }
  usePreventRemove(true, requestBack);

  return (
    <GuestPage
      title={t('code.title')}
      subtitle={t(isPasswordReset ? 'forgot.sent' : 'code.subtitle', { email })}
      onBack={requestBack}
    >
      <Card headline>
        <RequestErrorBanner request={form} />
        <CodeField
          control={form.control}
          name="code"
          onComplete={isPasswordReset ? () => form.setFocus('password') : form.submit}
        />
        {isPasswordReset && (
          <PasswordField
            isNew
            control={form.control}
            name="password"
            label={t('newPassword')}
            onSubmitEditing={form.submit}
          />
        )}
        <MainButton
          label={t(isPasswordReset ? 'forgot.reset' : 'code.action')}
          busy={form.busy}
          onPress={form.submit}
        />
      </Card>
      <View style={styles.links}>
        <LinkButton label={t('code.changeEmail')} onPress={requestBack} />
        <LinkButton label={t('code.resend')} disabled={resend.busy} onPress={resend.run} />
      </View>
    </GuestPage>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 18,
  },
});
