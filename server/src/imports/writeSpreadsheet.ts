import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import { FORMULA_PATTERN } from '../../../src/domain/imports';
import type { Cell } from './parser/sourceRows';

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const CONTENT_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const COLUMN_WIDTH = 20;

/** Writes a file in which each cell keeps its own type, so that an import reads the same cells. */
export async function writeSpreadsheet(
  format: SpreadsheetFormat,
  headers: string[],
  rows: Cell[][],
): Promise<Uint8Array> {
  if (format === 'csv') {
    const text = Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
    return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
  }
  const headerCells = headers.map((value) => ({ value, fontWeight: 'bold' as const }));
  const columns = headers.map(() => ({ width: COLUMN_WIDTH }));
  return writeXlsxFile([headerCells, ...rows], { columns, stickyRowsCount: 1 }).toBuffer();
}
