export const getLocales = () => [{ languageTag: 'en-US', currencyCode: 'USD' }];
export const getCalendars = () => [{ timeZone: 'Asia/Jakarta' }];
