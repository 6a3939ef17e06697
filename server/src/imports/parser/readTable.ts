import type { ImportColumns, ImportKind } from '../../../../src/domain/imports';
import { Problem } from '../../../../src/domain/problems';
import { say } from '../../wording';
import { findHeaderRow } from './headerRow';
import { createHeaderScorer } from './matchColumns';
import { readCsv } from './readCsv';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { abbreviateCell, checkRowLimit, type SourceRow } from './sourceRows';

export interface TableSource {
  kind: ImportKind;
  file: Uint8Array;
  columns?: ImportColumns;
}

export interface Table {
  /** Null unless the file has several worksheets with content. */
  sheetName: string | null;
  headerRow: SourceRow;
  /** A unique, non-empty header for each column. */
  headers: string[];
  /** The rows below `headerRow`. */
  rows: SourceRow[];
}

/** Returns "A" for index 0, and "AA" for index 26. */
function formatColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : formatColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

function createUniqueHeaders(headerRow: SourceRow, rows: readonly SourceRow[]): string[] {
  const dataWidth = rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
  const columnCount = Math.max(headerRow.cells.length, Math.min(dataWidth, headerRow.cellCount));
  const headers: string[] = [];
  for (let index = 0; index < columnCount; index++) {
    const letters = formatColumnLetters(index);
    let header = abbreviateCell(headerRow.cells[index] ?? '') || say('imports:column', { letters });
    while (headers.includes(header)) header += ` (${letters})`;
    headers.push(header);
  }
  return headers;
}

/** Reads a CSV file, or the first worksheet with the most known headers. */
export async function readTable({ kind, file, columns = {} }: TableSource): Promise<Table> {
  const buffer = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const scoreHeaders = createHeaderScorer(kind, columns);
  const worksheets = isWorkbook(buffer)
    ? await readWorkbook(buffer)
    : [{ name: '', rows: readCsv(buffer, scoreHeaders) }];

  const [worksheet, ...otherWorksheets] = worksheets
    .flatMap(({ name, rows }) => {
      const header = findHeaderRow(rows, scoreHeaders);
      return header ? [{ name, header, rows: rows.slice(header.index + 1) }] : [];
    })
    .sort((first, second) => second.header.score - first.header.score);
  if (!worksheet) throw new Problem('import_empty');

  const { name, header, rows } = worksheet;
  checkRowLimit(rows.length);
  return {
    sheetName: otherWorksheets.length > 0 ? name : null,
    headerRow: header.row,
    headers: createUniqueHeaders(header.row, rows),
    rows,
  };
}
