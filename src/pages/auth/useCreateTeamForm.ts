import { useMemo } from 'react';
import { getTeamDefaults } from '../../domain/teamOptions';
import { newTeamSchema, type NewTeam } from '../../domain/teams';
import { usePlatform } from '../../hooks/contexts';
import { updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { joinOrCreateTeam } from '../../services/membership';
import { useRequestForm, type RequestForm } from './useRequestForm';

export function useCreateTeamForm(): RequestForm<NewTeam> {
  const { locale } = usePlatform();
  const dispatch = useStoreDispatch();
  const defaultValues = useMemo(() => getTeamDefaults(locale()), [locale]);
  return useRequestForm({
    schema: newTeamSchema,
    defaultValues,
    send: (team) =>
      dispatch(updateMembership((backend, { user }) => joinOrCreateTeam(backend, user, team))),
  });
}
