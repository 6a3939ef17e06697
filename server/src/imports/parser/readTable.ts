import type { ImportColumns, ImportKind } from '../../../../src/domain/imports';
import type { Language } from '../../../../src/domain/languages';
import { LIMITS } from '../../../../src/domain/limits';
import { Problem } from '../../../../src/domain/problems';
import { formatColumnLetters } from '../../exports/worksheetXml';
import { getTranslator } from '../../wording';
import { findHeaderRow, type HeaderRow, type HeaderScorer } from './headerRow';
import { createHeaderScorer } from './matchColumns';
import { readCsv } from './readCsv';
import {
  abbreviateCell,
  checkRowLimit,
  HEADER_SEARCH_ROW_COUNT,
  type SourceRow,
} from './sourceRows';
import { isWorkbook, readWorkbook, type Worksheet } from './workbook/readWorkbook';

export interface TableSource {
  kind: ImportKind;
  file: Uint8Array;
  columns?: ImportColumns;
  /** The language of messages, and of the names of columns without a header. */
  language: Language;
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

function createUniqueHeaders(
  headerRow: SourceRow,
  rows: readonly SourceRow[],
  language: Language,
): string[] {
  const t = getTranslator(language);
  const dataWidth = rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
  const columnCount = Math.max(headerRow.cells.length, Math.min(dataWidth, headerRow.cellCount));
  const headers: string[] = [];
  for (let index = 0; index < columnCount; index++) {
    const letters = formatColumnLetters(index);
    let header = abbreviateCell(headerRow.cells[index] ?? '') || t('imports:column', { letters });
    while (headers.includes(header)) header += ` (${letters})`;
    headers.push(header);
  }
  return headers;
}

/** A CSV file counts as one worksheet. */
async function listWorksheets(file: Buffer, scoreHeaders: HeaderScorer): Promise<Worksheet[]> {
  if (isWorkbook(file)) return readWorkbook(file);
  const rows = readCsv(file, scoreHeaders);
  return [{ name: '', readRows: async () => rows }];
}

/** Reads a CSV file, or the first worksheet with the most known headers. */
export async function readTable({
  kind,
  file,
  columns = {},
  language,
}: TableSource): Promise<Table> {
  const buffer = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const scoreHeaders = createHeaderScorer(kind, columns);
  const candidates: { worksheet: Worksheet; header: HeaderRow }[] = [];
  for (const worksheet of await listWorksheets(buffer, scoreHeaders)) {
    const header = findHeaderRow(await worksheet.readRows(HEADER_SEARCH_ROW_COUNT), scoreHeaders);
    if (header) candidates.push({ worksheet, header });
  }
  const [best] = candidates.sort((first, second) => second.header.score - first.header.score);
  if (!best) throw new Problem('import_empty');

  const { worksheet, header } = best;
  const firstDataIndex = header.index + 1;
  const allRows = await worksheet.readRows(firstDataIndex + LIMITS.importRows + 1);
  const rows = allRows.slice(firstDataIndex);
  checkRowLimit(rows.length);
  return {
    sheetName: candidates.length > 1 ? worksheet.name : null,
    headerRow: header.row,
    headers: createUniqueHeaders(header.row, rows, language),
    rows,
  };
}
