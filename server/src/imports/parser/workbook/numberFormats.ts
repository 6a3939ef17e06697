import { format, getFormatInfo } from 'numfmt';
import type { Archive } from './archive';

export interface NumberFormatter {
  isDate: boolean;
  /** Returns the text that the cell shows. */
  formatValue(value: number): string;
}

/** The first and last ids of the built-in date formats (ECMA-376, part 1, 18.8.30). */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;
/** The days between the epochs of the 1900 and the 1904 date system. */
const DATE_1904_OFFSET = 1_462;
const FORMAT_OPTIONS = { throws: false, nbsp: false };

function getBuiltInPattern(formatId: number): string {
  const isDate = DATE_FORMAT_ID_RANGES.some(([min, max]) => formatId >= min && formatId <= max);
  return isDate ? 'yyyy-mm-dd' : 'General';
}

/**
 * Applies date formats and digit masks such as `00000`, `"C-"000` and `0###-####`. Decimal places,
 * thousands marks and exponents are no part of a code or a phone, so those formats are ignored.
 */
function createFormatter(pattern: string, isDate1904: boolean): NumberFormatter | undefined {
  if (pattern === 'General') return undefined;
  const { type, isDate, maxDecimals } = getFormatInfo(pattern);
  const dayOffset = isDate1904 ? DATE_1904_OFFSET : 0;
  if (isDate)
    return {
      isDate,
      formatValue: (value) => format('yyyy-mm-dd', value + dayOffset, FORMAT_OPTIONS),
    };

  const isDigitMask = type === 'general' || (type === 'number' && maxDecimals === 0);
  if (!isDigitMask) return undefined;
  // `General` would write an integer of 12 digits or more with an exponent.
  const mask = pattern.replace(/General/i, '0');
  return {
    isDate,
    formatValue: (value) =>
      Number.isInteger(value) ? format(mask, value, FORMAT_OPTIONS).trim() : String(value),
  };
}

/** Returns the formatter of each cell style, by style index. */
export async function readNumberFormatters(
  archive: Archive,
  stylesPath: string,
  isDate1904: boolean,
): Promise<(NumberFormatter | undefined)[]> {
  async function readChildAttributes(tagName: string): Promise<Record<string, string>[]> {
    const [attributeList = []] = await archive.readElements(stylesPath, {
      tagName,
      convert: ({ children }) => children.map(({ attributes }) => attributes),
      stopAfter: 1,
    });
    return attributeList;
  }

  const formats = await readChildAttributes('numFmts');
  const patternsById = new Map(formats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return (await readChildAttributes('cellXfs')).map(({ numFmtId }) =>
    createFormatter(patternsById.get(numFmtId) || getBuiltInPattern(Number(numFmtId)), isDate1904),
  );
}
