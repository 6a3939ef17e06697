import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { getNextFieldProps } from '../../components/fields/getNextFieldProps';
import { Words } from '../../components/Words';
import { passwordChangeSchema, profileChangeSchema } from '../../domain/accounts';
import { toastDone } from '../../feedback/toast';
import { useIdentity } from '../../hooks/contexts';
import { changePassword, updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { NameField, PasswordField } from '../auth/accountFields';
import { RequestErrorBanner } from '../auth/RequestErrorBanner';
import { useRequestForm } from '../auth/useRequestForm';

export function NameForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { user, team } = useIdentity();
  const dispatch = useStoreDispatch();
  const form = useRequestForm({
    schema: profileChangeSchema,
    defaultValues: { name: user.name },
    async send(change) {
      await dispatch(
        updateMembership(async (backend) => {
          const { name } = await backend.changeProfile(change);
          return { team, user: { ...user, name } };
        }),
      );
      toastDone(t('account.nameSaved'));
      onDone();
    },
  });
  return (
    <>
      <RequestErrorBanner request={form} />
      <NameField control={form.control} name="name" autoFocus onSubmitEditing={form.submit} />
      <MainButton
        label={t('common:save')}
        icon={TickCircle}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

export function PasswordForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const dispatch = useStoreDispatch();
  const form = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async send(change) {
      await dispatch(changePassword(change));
      toastDone(t('account.passwordSaved'));
      onDone();
    },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
  });
  return (
    <>
      <Words color="secondary">{t('account.passwordDescription')}</Words>
      <RequestErrorBanner request={form} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        autoFocus
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth:newPassword')}
        onSubmitEditing={form.submit}
      />
      <MainButton
        label={t('common:save')}
        icon={TickCircle}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
