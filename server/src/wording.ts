import { createInstance } from 'i18next';
import { imports, mails, problems, remarks, rules } from '../../src/domain/wording/en';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { imports, mails, problems, remarks, rules } },
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** A sentence from the catalogue. Values go in as they are, and are never read as templates or options. */
export function say(key: string, values: Record<string, unknown> = {}): string {
  return i18n.t(key, { replace: values });
}
