import { LIMITS } from '../../../../src/domain/limits';
import { Problem } from '../../../../src/domain/problems';

/** Trimmed text, or the value of a workbook's numeric cell. An empty cell is `''`. */
export type Cell = string | number;

/** A row of the file that is not blank. */
export interface SourceRow {
  /** The number that a spreadsheet shows, from 1. */
  rowNumber: number;
  /** Excludes trailing empty cells. */
  cells: Cell[];
  /** Includes trailing empty cells. */
  cellCount: number;
  hasQuoteError?: boolean;
  /** By column index, the value of each number cell that `cells` has as text: 417 for "00417". */
  unformattedNumbers?: Record<number, number>;
}

/** Whether `text` is what people and programs write for "no value". */
export const isPlaceholder = (text: string): boolean => /^([-–—]+|#?n\/a|null)$/i.test(text);

/** The header row is one of this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Returns null if every cell is empty. */
export function createSourceRow(rowNumber: number, cells: readonly Cell[]): SourceRow | null {
  const lastIndex = cells.findLastIndex((cell) => cell !== '');
  if (lastIndex === -1) return null;
  if (lastIndex >= LIMITS.importColumns)
    throw new Problem('import_too_many_columns', { limit: LIMITS.importColumns });
  return { rowNumber, cells: cells.slice(0, lastIndex + 1), cellCount: cells.length };
}

export function checkRowLimit(dataRowCount: number): void {
  if (dataRowCount > LIMITS.importRows)
    throw new Problem('import_too_many_rows', { limit: LIMITS.importRows });
}

/** Returns `cell` as one line of text that is short enough for a message or a sample. */
export function abbreviateCell(cell: Cell): string {
  const text = String(cell).replace(/\s+/g, ' ');
  return text.length > LIMITS.name ? `${text.slice(0, LIMITS.name)}…` : text;
}
