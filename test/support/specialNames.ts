/** Names that are syntax in HTML, a spreadsheet, SQL, a replacement string or an i18next template. */
export const SPECIAL_NAMES = [
  '<img src=x onerror=alert(1)>',
  '=1+1',
  '100%_',
  "O'Brien",
  '$& $1',
  '{{name}}',
  '$t(rules:id)',
];
