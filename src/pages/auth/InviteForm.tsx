import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { redemptionSchema } from '../../domain/teams';
import { updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { joinOrCreateTeam } from '../../services/membership';
import { InviteField } from './accountFields';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useRequestForm, type RequestForm } from './useRequestForm';

/** Redeems an invite code and switches the session to the team of the invite. */
export function useInviteForm(): RequestForm<{ code: string }> {
  const dispatch = useStoreDispatch();
  return useRequestForm({
    schema: redemptionSchema,
    defaultValues: { code: '' },
    send: ({ code }) =>
      dispatch(updateMembership((backend, { user }) => joinOrCreateTeam(backend, user, { code }))),
    fieldByErrorCode: { wrong_invite: 'code' },
  });
}

export function InviteForm({ form }: { form: RequestForm<{ code: string }> }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <>
      <RequestErrorBanner request={form} />
      <InviteField control={form.control} name="code" onSubmitEditing={form.submit} />
      <MainButton label={t('join.action')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
