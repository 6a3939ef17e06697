import { HOUR } from '../../../src/domain/clock';
import type { CellType, CellValue, ColumnHeader } from './exportTable';
import { SPREADSHEET_NAMESPACE, STYLE_INDEXES, XML_DECLARATION } from './workbookParts';

const MAX_COLUMN_WIDTH = 50;
/** A spreadsheet shows "###" for a number that is wider than its column. */
const MIN_COLUMN_WIDTHS: Record<CellType, number> = {
  text: 16,
  number: 12,
  decimal: 18,
  date: 12,
  dateTime: 18,
};
/** The characters added to a column's longest value, for thousands separators and padding. */
const COLUMN_PADDING = 4;
/** A date cell holds the days since this time. */
const DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

const XML_ENTITIES: Partial<Record<string, string>> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** Markup, characters that XML forbids, and an underscore that would start an `_xHHHH_` escape. */
const ESCAPED_CHARACTERS = /[&<>]|[^\t\n\r -\ufffd]|_(?=x[\dA-Fa-f]{4}_)/g;

function escapeCharacter(character: string): string {
  const hex = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[character] ?? `_x${hex}_`;
}

/** Returns "A" for index 0, and "AA" for index 26. */
export function formatColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

function convertToNumber(text: string, type: Exclude<CellType, 'text'>): number {
  if (type === 'number' || type === 'decimal') return Number(text);
  const [date, time = '00:00:00'] = text.split(' ');
  return (Date.parse(`${date}T${time}Z`) - DATE_EPOCH_MS) / (24 * HOUR);
}

function formatCell(reference: string, value: CellValue, type: CellType | 'header'): string {
  if (value === null || value === '') return '';
  const attributes = `r="${reference}" s="${STYLE_INDEXES[type]}"`;
  if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`;
  if (type !== 'text' && type !== 'header')
    return `<c ${attributes}><v>${convertToNumber(value, type)}</v></c>`;
  const text = value.replace(ESCAPED_CHARACTERS, escapeCharacter);
  return `<c ${attributes} t="inlineStr"><is><t>${text}</t></is></c>`;
}

export function formatRow(
  rowNumber: number,
  values: readonly CellValue[],
  types: readonly (CellType | 'header')[],
): string {
  const cells = values.map((value, index) =>
    formatCell(formatColumnLetters(index) + rowNumber, value, types[index] ?? 'text'),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** Returns the XML up to and including the frozen header row. `sampleRows` size the columns. */
export function formatWorksheetStart(
  columns: readonly ColumnHeader[],
  sampleRows: readonly CellValue[][],
): string {
  const columnElements = columns.map(({ header, type }, index) => {
    const textLength = sampleRows.reduce(
      (maxLength, row) => Math.max(maxLength, String(row[index] ?? '').length),
      header.length,
    );
    const width = Math.max(
      MIN_COLUMN_WIDTHS[type],
      Math.min(textLength + COLUMN_PADDING, MAX_COLUMN_WIDTH),
    );
    const range = `min="${index + 1}" max="${index + 1}"`;
    return `<col ${range} width="${width}" style="${STYLE_INDEXES[type]}" customWidth="1"/>`;
  });
  const headerRow = formatRow(
    1,
    columns.map(({ header }) => header),
    columns.map(() => 'header'),
  );
  return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columnElements.join('')}</cols>
    <sheetData>${headerRow}`;
}

export const WORKSHEET_END = '</sheetData></worksheet>';
