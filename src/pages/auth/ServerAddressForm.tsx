import Global from 'iconsax-react-nativejs/dist/esm/Global';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { serverAddressSchema } from '../../domain/serverAddress';
import { usePlatform } from '../../hooks/contexts';
import { useAuth } from './authContext';
import { getCleartextMessage } from './getCleartextMessage';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { useRequestForm } from './useRequestForm';

/** Precedes Sign in when the build has no default server URL. */
export function ServerScreen(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <GuestPage title={t('server.title')} subtitle={t('server.subtitle')}>
      <Card headline>
        <ServerAddressForm />
      </Card>
    </GuestPage>
  );
}

export function ServerSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('auth');
  const { openServer } = usePlatform().handoff;
  return (
    <Sheet title={t('server.change')} onClose={onClose}>
      <Words color="secondary">{t(openServer ? 'server.redirectNotice' : 'server.subtitle')}</Words>
      <ServerAddressForm onDone={onClose} />
    </Sheet>
  );
}

function ServerAddressForm({ onDone }: { onDone?: () => void }): ReactNode {
  const { t } = useTranslation('auth');
  const { connect, handoff } = usePlatform();
  const auth = useAuth();
  const form = useRequestForm({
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
