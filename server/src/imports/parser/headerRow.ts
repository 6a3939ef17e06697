import { HEADER_SEARCH_ROW_COUNT, type Cell, type SourceRow } from './sourceRows';

/** Returns how many of `cells` are known or requested headers. */
export type HeaderScorer = (cells: readonly Cell[]) => number;

export interface HeaderRow {
  row: SourceRow;
  index: number;
  score: number;
}

const countValues = ({ cells }: SourceRow): number => cells.filter((cell) => cell !== '').length;

/**
 * Returns the first row with the most known headers. If no row has enough, returns the first that
 * fills more than half of the table's width, which a title does not. Undefined if `rows` is empty.
 */
export function findHeaderRow(
  rows: readonly SourceRow[],
  scoreHeaders: HeaderScorer,
): HeaderRow | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ row, index, score: scoreHeaders(row.cells) }));
  const tableWidth = Math.max(...candidates.map(({ row }) => countValues(row)));
  // In a wider table, a single known word may be a value, such as the category "Shop".
  const minScore = tableWidth <= 2 ? 1 : 2;
  const bestScore = Math.max(minScore, ...candidates.map(({ score }) => score));
  return (
    candidates.find(({ score }) => score === bestScore) ??
    candidates.find(({ row }) => countValues(row) > tableWidth / 2)
  );
}
