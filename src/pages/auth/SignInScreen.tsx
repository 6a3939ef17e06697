import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { LinkButton, MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { getNextFieldProps } from '../../components/fields/getNextFieldProps';
import { signInSchema } from '../../domain/accounts';
import type { Instant } from '../../domain/days';
import { formatServerUrl } from '../../domain/serverAddress';
import { useNow } from '../../hooks/useNow';
import { useStoreState } from '../../redux/storeHooks';
import { EmailField, PasswordField } from './accountFields';
import { useAuth } from './authContext';
import type { GuestProps } from './navigation';
import { getCleartextMessage } from './getCleartextMessage';
import { RequestErrorBanner } from './RequestErrorBanner';
import { LinkPrompt, GuestPage } from './GuestPage';
import { ServerSheet } from './ServerAddressForm';
import { useRequestForm } from './useRequestForm';

/** Uses the device time zone, because no member is signed in. */
function getDayPeriod(now: Instant): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function SignInScreen({ navigation }: GuestProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const { server, serverUrl, email, setEmail, startSession } = useAuth();
  const isSessionExpired = useStoreState(({ session }) => session.expired);
  const now = useNow();
  const [isServerSheetOpen, setServerSheetOpen] = useState(false);
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email, password: '' },
    send: (details) => server.signIn(details).then(startSession),
    getUnreachableMessage: () => getCleartextMessage(serverUrl),
  });

  return (
    <GuestPage
      title={t(`greeting.${getDayPeriod(now)}`)}
      subtitle={t('signIn.subtitle')}
      footer={
        <LinkPrompt
          text={`${formatServerUrl(serverUrl)} ·`}
          label={t('server.change')}
          onPress={() => setServerSheetOpen(true)}
        />
      }
    >
      {isSessionExpired && <Banner tone="warning" message={t('signIn.expired')} />}
      <Card headline>
        <RequestErrorBanner request={form} />
        <EmailField control={form.control} name="email" {...getNextFieldProps(form, 'password')} />
        <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
        <View style={styles.forgotPasswordLink}>
          <LinkButton
            label={t('signIn.forgot')}
            onPress={() => {
              setEmail(form.getValues('email'));
              navigation.navigate('ForgotPassword');
            }}
          />
        </View>
        <MainButton label={t('signIn.action')} busy={form.busy} onPress={form.submit} />
      </Card>
      <LinkPrompt
        text={t('signIn.newHere')}
        label={t('signIn.signUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
      {isServerSheetOpen && <ServerSheet onClose={() => setServerSheetOpen(false)} />}
    </GuestPage>
  );
}

const styles = StyleSheet.create({
  forgotPasswordLink: { alignSelf: 'flex-end', marginVertical: -11, paddingRight: 2 },
});
