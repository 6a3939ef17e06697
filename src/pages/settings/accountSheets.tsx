import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextFieldProps } from '../../components/fields/getNextFieldProps';
import { ThemedText } from '../../components/ThemedText';
import { passwordChangeSchema, profileChangeSchema } from '../../domain/accounts';
import { showSuccessToast } from '../../feedback/toast';
import { useIdentity } from '../../hooks/contexts';
import { changePassword, updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { NameField, PasswordField } from '../auth/accountFields';
import { RequestSheet } from '../auth/RequestSheet';
import { useRequestForm } from '../auth/useRequestForm';

export function NameSheet({ onClose }: { onClose(): void }): ReactNode {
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
      showSuccessToast(t('account.nameSaved'));
      onClose();
    },
  });
  return (
    <RequestSheet
      title={t('account.name')}
      request={form}
      action={{ label: t('common:save'), icon: TickCircle }}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <NameField control={form.control} name="name" autoFocus onSubmitEditing={form.submit} />
    </RequestSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const dispatch = useStoreDispatch();
  const form = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async send(change) {
      await dispatch(changePassword(change));
      showSuccessToast(t('account.passwordSaved'));
      onClose();
    },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
  });
  return (
    <RequestSheet
      title={t('account.password')}
      request={form}
      action={{ label: t('common:save'), icon: TickCircle }}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <ThemedText color="secondary">{t('account.passwordDescription')}</ThemedText>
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
    </RequestSheet>
  );
}
