import { describe, expect, it } from 'vitest';
import * as enWording from '../../src/domain/wording/en';
import * as esWording from '../../src/domain/wording/es';
import * as zhWording from '../../src/domain/wording/zh';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { zh } from '../../src/i18n/zh';

// `_zero` is not listed: i18next uses it for a count of 0 in every language.
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const TEXTS = {
  en: new Map(flattenResource({ ...en, wording: enWording })),
  es: new Map(flattenResource({ ...es, wording: esWording })),
  zh: new Map(flattenResource({ ...zh, wording: zhWording })),
};

describe.each(Object.entries(TEXTS))('the %s resources', (language, texts) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = new Set(
    [...TEXTS.en.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    ),
  );

  it('have every English key, in each CLDR plural form of the language', () => {
    expect([...expectedKeys].filter((key) => !texts.get(key))).toEqual([]);
  });

  it('have no extra key or plural form', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('use the same interpolation placeholders as English', () => {
    for (const [key, text] of texts) {
      const english = TEXTS.en.get(key) ?? TEXTS.en.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(english ?? ''));
    }
  });
});
