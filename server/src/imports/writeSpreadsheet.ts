import writeXlsxFile from 'write-excel-file/node';
import type { ExportFormat } from '../../../src/domain/exports';
import { formatCsvFile } from '../exports/csv';
import type { Cell } from './parser/sourceRows';

const COLUMN_WIDTH = 20;

/** Writes a file in which each cell keeps its own type, so that an import reads the same cells. */
export async function writeSpreadsheet(
  format: ExportFormat,
  headers: string[],
  rows: Cell[][],
): Promise<Uint8Array> {
  if (format === 'csv') return Buffer.from(formatCsvFile([headers, ...rows]));
  const headerCells = headers.map((value) => ({ value, fontWeight: 'bold' as const }));
  const columns = headers.map(() => ({ width: COLUMN_WIDTH }));
  return writeXlsxFile([headerCells, ...rows], { columns, stickyRowsCount: 1 }).toBuffer();
}
