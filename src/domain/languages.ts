/** The keys of the translation resources. The first is the default. */
export const LANGUAGES = ['en', 'es', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = LANGUAGES[0];

/** `device` follows the language settings of the phone or the browser. */
export type LanguageChoice = Language | 'device';

/** One entry of the device's language preference list. */
export interface PreferredLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Without the script, Intl writes Traditional Chinese for the regions TW, HK and MO. */
const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', es: 'es', zh: 'zh-Hans' };

/** Some Android vendors report a code of their own, for which Intl would throw. */
const REGION_PATTERN = /^([a-z]{2}|\d{3})$/i;

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.includes(code as Language);
}

/** Returns the BCP 47 tag for texts and formats: the language of `choice` with the device's region. */
export function resolveLocale(
  choice: LanguageChoice,
  preferredLocales: readonly PreferredLocale[],
): string {
  const languageCodes = [choice, ...preferredLocales.map(({ languageCode }) => languageCode)];
  const language = languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
  // A browser's first entry may have no region, as in `fr, en-GB`.
  const region =
    preferredLocales[0]?.regionCode ||
    preferredLocales.find((locale) => locale.languageCode === language && locale.regionCode)
      ?.regionCode;
  return region && REGION_PATTERN.test(region)
    ? `${LANGUAGE_TAGS[language]}-${region}`
    : LANGUAGE_TAGS[language];
}
