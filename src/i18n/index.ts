// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { DEFAULT_LANGUAGE } from '../domain/languages';
import { ruleMessage, type Wording } from '../domain/problems';
import { brokenRule } from '../domain/rules';
import { en } from './en';
import { es } from './es';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es, zh },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  // `i18n.language` is a whole locale, such as es-MX, so that interpolated numbers follow its region.
  load: 'languageOnly',
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

export const say: Wording = (key, values) => i18n.t(key, key, { replace: values });

// Forms check the domain's schemas, so their errors are worded here. zod's compiled checks need
// eval, which the browser build's content security policy forbids.
z.config({ customError: (issue) => ruleMessage(brokenRule(issue), say), jitless: true });
