import type { ExportFormat } from '../../../src/domain/exports';
import { formatCsvFile } from '../exports/csv';
import type { ColumnHeader } from '../exports/exportTable';
import { buildWorkbook } from '../exports/workbook';
import { CHUNK_SIZE } from './chunks';
import type { Cell } from './parser/sourceRows';

/** Writes a template or a problem file. In a text column, each cell keeps its own type. */
export async function writeSpreadsheet(
  format: ExportFormat,
  columns: readonly ColumnHeader[],
  rows: Cell[][],
): Promise<Uint8Array> {
  if (format === 'csv')
    return Buffer.from(formatCsvFile([columns.map(({ header }) => header), ...rows]));
  return buildWorkbook({
    columns,
    async *readPages() {
      for (let start = 0; start < rows.length; start += CHUNK_SIZE)
        yield rows.slice(start, start + CHUNK_SIZE);
    },
  });
}
