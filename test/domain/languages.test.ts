import { expect, test } from 'vitest';
import { resolveLocale } from '../../src/domain/languages';

function parseLocales(tags: string) {
  return tags.split(', ').map((tag) => {
    const { language, region } = new Intl.Locale(tag);
    return { languageCode: language, regionCode: region ?? null };
  });
}

test.each([
  ['device', 'es-MX, en-US', 'es-MX'],
  ['device', 'ca-ES, es, en-US', 'es-ES'],
  ['device', 'id-ID', 'en-ID'],
  ['device', 'fr, en, en-GB', 'en-GB'],
  ['device', 'es, en-US', 'es'],
  ['device', 'zh-Hant-TW', 'zh-Hans-TW'],
  ['es', 'en-US', 'es-US'],
  ['en', 'zh-CN', 'en-CN'],
])('the choice %s with the device locales %s resolves to %s', (choice, tags, expectedLocale) => {
  expect(resolveLocale(choice, parseLocales(tags))).toBe(expectedLocale);
});

test('a region code that is not valid in a language tag is omitted', () => {
  expect(resolveLocale('device', [{ languageCode: 'es', regionCode: 'EEA' }])).toBe('es');
});
