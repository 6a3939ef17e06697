import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { GuestProps } from './navigation';
import { RequestErrorBanner } from './RequestErrorBanner';
import { GuestPage } from './GuestPage';
import { TeamFields } from './TeamFields';
import { useCreateTeamForm } from './useCreateTeamForm';

export function CreateTeamScreen({ navigation }: GuestProps<'CreateTeam'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useCreateTeamForm();
  useLeaveGuard(form.formState.isDirty);

  return (
    <GuestPage title={t('create.title')} subtitle={t('create.subtitle')} onBack={navigation.goBack}>
      <Card headline>
        <RequestErrorBanner request={form} />
        <TeamFields control={form.control} />
        <MainButton label={t('create.action')} busy={form.busy} onPress={form.submit} />
      </Card>
    </GuestPage>
  );
}
