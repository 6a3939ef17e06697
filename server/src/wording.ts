import { createInstance } from 'i18next';
import type { Language } from '../../src/domain/languages';
import * as en from '../../src/domain/wording/en';
import * as es from '../../src/domain/wording/es';
import * as zh from '../../src/domain/wording/zh';

/** Returns the text of `key`. `values` are inserted literally, never read as templates or options. */
export type Translator = (key: string, values?: Record<string, unknown>) => string;

// Each language has its own instance, because with `replace` a nested `$t()` ignores the `lng` option.
function createTranslator(language: Language): Translator {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en, es, zh },
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return (key, values = {}) => i18n.t(key, { replace: values });
}

const TRANSLATORS: Record<Language, Translator> = {
  en: createTranslator('en'),
  es: createTranslator('es'),
  zh: createTranslator('zh'),
};

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
