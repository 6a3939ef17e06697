import { expect, test } from 'vitest';
import { getTeamDefaults, listCurrencies, listTimeZones } from '../../src/domain/teamOptions';
import { newTeamSchema } from '../../src/domain/teams';

const LOCALE = { languageTag: 'en-GB', timeZone: 'Asia/Jakarta', currency: null };

const listCurrencyCodes = (defaultCode) => listCurrencies(defaultCode).map(({ code }) => code);

test('the default currency is the device currency if there is one', () => {
  expect(getTeamDefaults({ ...LOCALE, currency: 'USD' }).currency).toBe('USD');
});

test('without a device currency, the default is inferred from the time zone', () => {
  expect(getTeamDefaults(LOCALE).currency).toBe('IDR');
});

test('an unknown device time zone gives an empty default', () => {
  expect(getTeamDefaults({ ...LOCALE, timeZone: 'Etc/Unknown' }).timeZone).toBe('');
});

test('a fixed-offset zone is listed only if it is the default', () => {
  const offsetZones = listTimeZones('Etc/GMT-7').filter((zone) => zone.startsWith('Etc/'));
  expect(offsetZones).toEqual(['Etc/GMT-7']);
});

test('every listed time zone passes newTeamSchema', () => {
  const zones = listTimeZones('');
  expect(newTeamSchema.shape.timeZone.array().min(300).safeParse(zones).error).toBeUndefined();
});

test.each(['XAU', 'XTS', 'XXX'])('the non-currency code %s is not listed', (code) => {
  expect(listCurrencyCodes('')).not.toContain(code);
});

test('a default currency that the ISO list lacks is listed', () => {
  expect(listCurrencyCodes('QQQ')).toContain('QQQ');
});
