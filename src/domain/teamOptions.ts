// Time zone and currency options for a new team, and their defaults.
import countryToCurrency from 'country-to-currency';
import { data as isoCurrencies } from 'currency-codes';
import { knownZone, zoneCountries, zoneNames } from './days';
import type { NewTeam } from './teams';

interface LocaleSettings {
  languageTag: string;
  timeZone: string | null;
  currency: string | null;
}

/** Returns the currency of the country of `zone`, disambiguated by `languageTag`; empty if unknown. */
function inferCurrency(zone: string, languageTag: string): string {
  const region = /-([A-Z]{2})(-|$)/.exec(languageTag)?.[1] ?? '';
  const countries = zoneCountries(zone);
  const country =
    countries.length > 1 ? countries.find((code) => code === region) : (countries[0] ?? region);
  return (countryToCurrency as Partial<Record<string, string>>)[country ?? ''] ?? '';
}

/** Derives form defaults from `locale`. A value that cannot be determined is an empty string. */
export function getTeamDefaults(locale: LocaleSettings): NewTeam {
  const timeZone = knownZone(locale.timeZone ?? '') ?? '';
  return {
    name: '',
    timeZone,
    currency: locale.currency ?? inferCurrency(timeZone, locale.languageTag),
  };
}

const GEOGRAPHIC_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

/** Lists the geographic IANA zones and UTC, plus `defaultZone`. */
export function listTimeZones(defaultZone: string): string[] {
  return zoneNames().filter((zone) => zone === defaultZone || GEOGRAPHIC_ZONE_PATTERN.test(zone));
}

interface Currency {
  code: string;
  name: string;
  countries: string[];
}

/** Lists the ISO 4217 currencies, plus `defaultCode` if the bundled list lacks it. */
export function listCurrencies(defaultCode: string): Currency[] {
  const currencies = isoCurrencies
    // ISO 4217 assigns metals and test codes to the pseudo-countries ZZ01 and up.
    .filter(({ countries }) => !countries.some((country) => /^zz\d/i.test(country)))
    .map(({ code, currency, countries }) => ({ code, name: currency, countries }));
  return !defaultCode || currencies.some(({ code }) => code === defaultCode)
    ? currencies
    : [{ code: defaultCode, name: '', countries: [] }, ...currencies];
}
