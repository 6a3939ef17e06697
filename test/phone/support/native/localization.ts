const LOCALES = [
  { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
];

export const getLocales = () => LOCALES;
export const useLocales = () => getLocales();
export const getCalendars = () => [{ timeZone: 'Asia/Jakarta' }];
