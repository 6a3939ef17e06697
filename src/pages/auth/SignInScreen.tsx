import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormField } from '../../components/fields/TextField';
import { Page } from '../../components/Page';
import { signInSchema } from '../../domain/accounts';
import { usePlatform } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { beginSession } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { connect, defaultServerUrl: serverUrl } = usePlatform();
  const dispatch = useStoreDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAction(() =>
    handleSubmit(async (details) => {
      const signedIn = await connect({ serverUrl }).signIn(details);
      await dispatch(beginSession({ ...signedIn, serverUrl }));
    })(),
  );
  return (
    <Page title={t('signIn.action')} status={t('signIn.lead')} leading={null}>
      <Card headline>
        <FormField control={control} name="email" label={t('email')} icon={Sms} />
        <FormField
          control={control}
          name="password"
          label={t('password')}
          icon={Lock}
          secureTextEntry
          onSubmitEditing={signIn.run}
        />
        <MainButton label={t('signIn.action')} busy={signIn.busy} onPress={signIn.run} />
      </Card>
    </Page>
  );
}
