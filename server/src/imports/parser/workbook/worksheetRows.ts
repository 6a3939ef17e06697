import { LIMITS } from '../../../../../src/domain/limits';
import { createSourceRow, type Cell, type SourceRow } from '../sourceRows';
import type { XmlElement } from './archive';
import type { NumberFormatter } from './numberFormats';

interface CellLookups {
  sharedStrings: string[];
  formatters: (NumberFormatter | undefined)[];
}

/** How a workbook writes a character that XML cannot hold, as in `_x000D_`. */
const ESCAPED_CHARACTER = /_x([\dA-Fa-f]{4})_/g;

function decodeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER, (_, hex) => String.fromCharCode(parseInt(hex, 16))).trim();
}

/** Joins plain text and rich text runs, and skips phonetic guides. */
function joinTextRuns({ name, text, children }: XmlElement): string {
  if (name === 't') return text;
  return name === 'rPh' ? '' : children.map(joinTextRuns).join('');
}

/** Returns the text of a shared or inline string element. */
export function readStringItem(element: XmlElement): string {
  return decodeText(joinTextRuns(element));
}

function readCellValue(cell: XmlElement, sharedStrings: string[]): Cell {
  const { t: type = 'n' } = cell.attributes;
  if (type === 'inlineStr') return readStringItem(cell);
  const text = cell.children.find(({ name }) => name === 'v')?.text.trim();
  if (!text) return '';
  switch (type) {
    case 'n': {
      // Excel shows 15 significant digits. The rest is floating-point error: 12.499999999999998.
      const value = Number(Number(text).toPrecision(15));
      return Number.isFinite(value) ? value : text;
    }
    case 's':
      return sharedStrings[Number(text)] ?? '';
    case 'b':
      return String(text === '1');
    case 'd':
      return text.slice(0, 'YYYY-MM-DD'.length);
    // A formula's error, such as #REF!, must not replace a stored value.
    case 'e':
      return '';
    default:
      return decodeText(text);
  }
}

/** Returns 0 for the cell reference "A7", and 26 for "AA7". */
function parseColumnIndex(reference: string): number {
  const [letters] = /^[A-Z]{1,3}(?=\d)/.exec(reference) ?? [];
  if (!letters) throw new Error(`Invalid cell reference "${reference}"`);
  let columnNumber = 0;
  for (const letter of letters)
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  return columnNumber - 1;
}

/** Returns a function that converts the `row` elements of one worksheet, in order. */
export function createRowConverter({
  sharedStrings,
  formatters,
}: CellLookups): (element: XmlElement) => SourceRow | null {
  let rowNumber = 0;
  return ({ attributes, children }) => {
    // A row or a cell without the reference `r` follows the previous one.
    rowNumber = Number(attributes.r) || rowNumber + 1;
    const cells: Cell[] = [];
    let unformattedNumbers: SourceRow['unformattedNumbers'];
    let columnIndex = -1;
    for (const cell of children) {
      const { r: reference, s: styleIndex = 0 } = cell.attributes;
      columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
      const value = readCellValue(cell, sharedStrings);
      if (value === '') continue;
      while (cells.length < columnIndex) cells.push('');
      cells[columnIndex] = value;
      if (typeof value !== 'number') continue;

      const formatter = formatters[Number(styleIndex)];
      const formattedText = formatter?.formatValue(value);
      if (!formattedText || formattedText === String(value)) continue;
      cells[columnIndex] = formattedText;
      // A price that a spreadsheet took for a date must not import as that date's serial number.
      if (!formatter?.isDate) (unformattedNumbers ??= {})[columnIndex] = value;
    }
    const row = createSourceRow(rowNumber, cells);
    // Every row of a worksheet has every column, so no row has more cells than the header row.
    return (
      row && { rowNumber, cells: row.cells, cellCount: LIMITS.importColumns, unformattedNumbers }
    );
  };
}
