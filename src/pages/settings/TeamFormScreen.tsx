import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { MainButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { ThemedText } from '../../components/ThemedText';
import { changedFields } from '../../domain/edits';
import { newTeamSchema, type NewTeam } from '../../domain/teams';
import { showSuccessToast } from '../../feedback/toast';
import { useIdentity } from '../../hooks/contexts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { useGetTeamDetailsQuery } from '../../redux/adminQueries';
import { updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { RequestErrorBanner } from '../auth/RequestErrorBanner';
import { TeamFields } from '../auth/TeamFields';
import { useRequestForm, type RequestForm } from '../auth/useRequestForm';
import { useScreens } from '../navigation';

export function TeamFormScreen(): ReactNode {
  return (
    <AdminGuard namespace="settings">
      <TeamForm />
    </AdminGuard>
  );
}

function useTeamForm(): RequestForm<NewTeam> {
  const { t } = useTranslation('settings');
  const { user, team } = useIdentity();
  const dispatch = useStoreDispatch();
  const screens = useScreens();
  const [initialTeam] = useState(team);
  const form: RequestForm<NewTeam> = useRequestForm({
    schema: newTeamSchema,
    defaultValues: initialTeam,
    async send(values) {
      const change = changedFields(initialTeam, values);
      await dispatch(
        updateMembership(async (backend) => ({ user, team: await backend.changeTeam(change) })),
      );
      showSuccessToast(t('teamForm.saved'));
      markSaved();
      if (screens.isFocused()) screens.goBack();
    },
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  return form;
}

function TeamForm(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const sync = useSyncSummary();
  const form = useTeamForm();
  const isCurrencyLocked = useGetTeamDetailsQuery().data?.isCurrencyLocked;
  return (
    <Page
      title={t('teamForm.title')}
      status={joinWithDots(t('title'), sync.text)}
      pinned={<RequestErrorBanner request={form} />}
      dock={
        <MainButton
          fill
          icon={TickCircle}
          label={t('common:save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <TeamFields
          control={form.control}
          isCurrencyLocked={isCurrencyLocked}
          currencyHint={t(isCurrencyLocked ? 'teamForm.currencyLocked' : 'teamForm.currencyHint')}
        />
      </Card>
      <ThemedText type="detail" color="secondary" centered>
        {t('teamForm.zoneNote')}
      </ThemedText>
    </Page>
  );
}
