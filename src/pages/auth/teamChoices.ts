import type { Choice } from '../../components/ChoiceSheet';
import { listCurrencies, listTimeZones } from '../../domain/teamOptions';
import { joinWithDots } from '../../i18n/formats';

/** A currency used in more countries than this is listed without them. */
const MAX_LISTED_COUNTRIES = 4;

export const formatZoneName = (zone: string): string => zone.replaceAll('_', ' ');

export function buildZoneChoices(defaultZone: string): Choice<string>[] {
  return listTimeZones(defaultZone).map((zone) => ({ value: zone, label: formatZoneName(zone) }));
}

export function buildCurrencyChoices(defaultCode: string): Choice<string>[] {
  return listCurrencies(defaultCode).map(({ code, name, countries }) => ({
    value: code,
    label: joinWithDots(code, name),
    detail:
      countries.length > MAX_LISTED_COUNTRIES ? '' : countries.join(', ').replaceAll(' (The)', ''),
  }));
}
