import { LANGUAGES, type Language } from '../../../src/domain/languages';
import type { remarks } from '../../../src/domain/wording/en';
import { getTranslator } from '../wording';

interface Remark {
  key: keyof typeof remarks;
  values: Record<string, string>;
}

/** Returns `notes` with the remark appended in `language`, unless they have it in any language. */
export function appendRemark(notes: string, { key, values }: Remark, language: Language): string {
  const formatRemark = (remarkLanguage: Language): string =>
    getTranslator(remarkLanguage)(`remarks:${key}`, values);
  if (notes === '') return formatRemark(language);
  const hasRemark = LANGUAGES.some((candidate) => notes.includes(formatRemark(candidate)));
  return hasRemark ? notes : `${notes}\n${formatRemark(language)}`;
}
