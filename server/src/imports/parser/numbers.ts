import { DECIMAL_MARKS, type DecimalMark } from '../../../../src/domain/imports';
import { plainDigits } from '../../../../src/domain/text';
import type { Cell } from './sourceRows';

/** ISO 4217 codes, and the currency signs that consist of letters. */
const CURRENCY_NAMES = new Set([
  ...Intl.supportedValuesOf('currency'),
  ...'RP RM RS R KR ZŁ KČ FT LEI FR BS GS S/ Q KSH TL Đ RMB EURO EUROS PESOS 元 円 원'.split(' '),
]);

/** The integer part and the fraction under each decimal mark. Groups may be Indian: 12,50,000. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(?<integer>\d*|[1-9]\d{0,2}([,' ])(?:\d{2,3}\2)*\d{3})(?:\.(?<fraction>\d+))?$/,
  ',': /^(?<integer>\d*|[1-9]\d{0,2}([.' ])(?:\d{2,3}\2)*\d{3})(?:,(?<fraction>\d+))?$/,
};

function normalizeNumberText(text: string): string {
  return plainDigits(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'");
}

function isCurrency(affix: string): boolean {
  const name = affix.trim().replace(/\.$/, '').toUpperCase();
  return CURRENCY_NAMES.has(name) || /^[A-Z]{0,3} ?\p{Sc}$/u.test(name);
}

/** Removes the currency from "Rp. 12.500,-" or "$.50". Other affixes stay, so "12k" is invalid. */
function removeCurrency(text: string): string {
  return text
    .replace(/^[^\d.,]+(?:(?<!\p{Sc}|\s)\.)?\s*/u, (prefix) => (isCurrency(prefix) ? '' : prefix))
    .replace(/(?<=[\d-])[^\d.,-]+\.?$/, (suffix) => (isCurrency(suffix) ? '' : suffix))
    .replace(/(?<=\d)[.,/]-+$/, '');
}

/** Returns a decimal string without trailing zeros, or null if `text` is invalid under `mark`. */
function parseDecimal(text: string, mark: DecimalMark): string | null {
  const { integer = '', fraction = '' } = NUMBER_PATTERNS[mark].exec(text)?.groups ?? {};
  if (integer === '' && fraction === '') return null;
  const integerDigits = integer.replace(/\D/g, '') || '0';
  const fractionDigits = fraction.replace(/0+$/, '');
  return fractionDigits === '' ? integerDigits : `${integerDigits}.${fractionDigits}`;
}

/** Longer text is no number, and would make the patterns slow. */
const MAX_NUMBER_LENGTH = 50;

/** Returns the value of `text` under each decimal mark that it is valid for. */
function listInterpretations(text: string): { mark: DecimalMark; value: string }[] {
  if (text.length > MAX_NUMBER_LENGTH) return [];
  const numberText = removeCurrency(normalizeNumberText(text));
  return DECIMAL_MARKS.flatMap((mark) => {
    const value = parseDecimal(numberText, mark);
    return value === null ? [] : [{ mark, value }];
  });
}

/** Returns the mark that the unambiguous cells agree on; undefined if they are none or disagree. */
export function detectDecimalMark(cells: readonly Cell[]): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const cell of new Set(cells)) {
    const [first, second] = typeof cell === 'string' ? listInterpretations(cell) : [];
    if (first && !second) marks.add(first.mark);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** `decimalMark` decides only for a cell that has a different value under each mark. */
export function parsePrice(
  cell: Cell,
  decimalMark: DecimalMark | undefined,
): { value: string } | { error: 'invalid' | 'ambiguous' } {
  if (typeof cell === 'number') return { value: String(cell) };
  const [first, second] = listInterpretations(cell);
  if (!first) return { error: 'invalid' };
  if (!second || first.value === second.value) return { value: first.value };
  if (!decimalMark) return { error: 'ambiguous' };
  return { value: first.mark === decimalMark ? first.value : second.value };
}

/** The letters of the positive and negative hemispheres. "O" is Spanish for west. */
const HEMISPHERES = { lat: { N: 1, S: -1 }, lng: { E: 1, W: -1, O: -1 } };
const COORDINATE_PATTERN = /^([+-]?\d*\.?\d+(?:E[+-]?\d+)?) ?°? ?([A-Z])?$/;

/** Parses decimal degrees. These have no thousands, so a comma is always a decimal mark. */
export function parseCoordinate(cell: Cell, axis: 'lat' | 'lng'): number | null {
  if (typeof cell === 'number') return cell;
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = normalizeNumberText(cell).replace(',', '.').toUpperCase();
  const [, degrees, hemisphere] = COORDINATE_PATTERN.exec(text) ?? [];
  if (degrees === undefined) return null;
  if (hemisphere === undefined) return Number(degrees);
  const signs: Partial<Record<string, number>> = HEMISPHERES[axis];
  const sign = signs[hemisphere];
  return sign === undefined || degrees.startsWith('-') ? null : sign * Number(degrees);
}
