import Global from 'iconsax-react-nativejs/dist/esm/Global';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { ThemedText } from '../../components/ThemedText';
import { serverAddressSchema } from '../../domain/serverAddress';
import { usePlatform } from '../../hooks/contexts';
import { useAuth } from './authContext';
import { getCleartextMessage } from './getCleartextMessage';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { useRequestForm, type RequestForm } from './useRequestForm';

type ServerForm = RequestForm<{ serverUrl: string }>;

/** Precedes Sign in when the build has no default server URL. */
export function ServerScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useServerForm();
  return (
    <GuestPage title={t('server.title')} subtitle={t('server.subtitle')}>
      <Card headline>
        <ServerAddressForm form={form} />
      </Card>
    </GuestPage>
  );
}

export function ServerSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('auth');
  const { openServer } = usePlatform().handoff;
  const form = useServerForm(onClose);
  return (
    <FormSheet title={t('server.change')} isDirty={form.formState.isDirty} onClose={onClose}>
      <ThemedText color="secondary">
        {t(openServer ? 'server.redirectNotice' : 'server.subtitle')}
      </ThemedText>
      <ServerAddressForm form={form} />
    </FormSheet>
  );
}

function useServerForm(onDone?: () => void): ServerForm {
  const { t } = useTranslation('auth');
  const { connect, handoff } = usePlatform();
  const auth = useAuth();
  return useRequestForm({
    schema: serverAddressSchema,
    defaultValues: { serverUrl: auth.serverUrl },
    getUnreachableMessage: ({ serverUrl }) =>
      getCleartextMessage(serverUrl) ?? t('server.unreachable'),
    async send({ serverUrl }) {
      if (handoff.openServer && serverUrl !== auth.serverUrl) return handoff.openServer(serverUrl);
      await connect({ serverUrl }).checkHealth();
      await auth.saveServerUrl(serverUrl);
      onDone?.();
    },
  });
}

function ServerAddressForm({ form }: { form: ServerForm }): ReactNode {
  const { t } = useTranslation('auth');
  const { handoff } = usePlatform();
  return (
    <>
      <RequestErrorBanner request={form} />
      <FormField
        control={form.control}
        name="serverUrl"
        label={t('server.address')}
        placeholder={t('server.example')}
        icon={Global}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <MainButton
        label={t(handoff.openServer ? 'server.open' : 'server.connect')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
