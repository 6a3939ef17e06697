import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { ThemedText } from '../../components/ThemedText';
import { useIdentity } from '../../hooks/contexts';
import { InviteForm, useInviteForm } from '../auth/InviteForm';

export function JoinTeamSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('settings');
  const { team } = useIdentity();
  const form = useInviteForm();
  return (
    <FormSheet title={t('team.join')} isDirty={form.formState.isDirty} onClose={onClose}>
      <ThemedText color="secondary">{t('team.joinDescription', { team: team.name })}</ThemedText>
      <InviteForm form={form} />
    </FormSheet>
  );
}
