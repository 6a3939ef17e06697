import { useMemo } from 'react';
import type { Choice } from '../../components/ChoiceSheet';
import { listCurrencies, getTeamDefaults, listTimeZones } from '../../domain/teamOptions';
import { newTeamSchema, type NewTeam } from '../../domain/teams';
import { usePlatform } from '../../hooks/contexts';
import { dotted } from '../../i18n/formats';
import { updateMembership } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { joinOrCreateTeam } from '../../services/membership';
import { useRequestForm, type RequestForm } from './useRequestForm';

interface TeamOptions {
  zones: Choice<string>[];
  currencies: Choice<string>[];
}

/** A currency used in more countries than this is listed without them. */
const MAX_LISTED_COUNTRIES = 4;

function buildTeamOptions({ timeZone, currency }: NewTeam): TeamOptions {
  return {
    zones: listTimeZones(timeZone).map((zone) => ({
      value: zone,
      label: zone.replaceAll('_', ' '),
    })),
    currencies: listCurrencies(currency).map(({ code, name, countries }) => ({
      value: code,
      label: dotted(code, name),
      detail:
        countries.length > MAX_LISTED_COUNTRIES
          ? ''
          : countries.join(', ').replaceAll(' (The)', ''),
    })),
  };
}

export function useCreateTeamForm(): TeamOptions & { form: RequestForm<NewTeam> } {
  const { locale } = usePlatform();
  const dispatch = useStoreDispatch();
  const defaultValues = useMemo(() => getTeamDefaults(locale()), [locale]);
  const options = useMemo(() => buildTeamOptions(defaultValues), [defaultValues]);
  const form = useRequestForm({
    schema: newTeamSchema,
    defaultValues,
    send: (team) =>
      dispatch(updateMembership((backend, { user }) => joinOrCreateTeam(backend, user, team))),
  });
  return { form, ...options };
}
