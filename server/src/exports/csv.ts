import Papa from 'papaparse';
import { FORMULA_PATTERN } from '../../../src/domain/imports';
import type { CellValue, ExportTable } from './exportTable';

/** Without a byte order mark, Excel decodes a CSV file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

function formatRows(rows: CellValue[][]): string {
  const text = Papa.unparse(rows, {
    newline: NEWLINE,
    // Applies to strings only, so negative numbers stay numbers.
    escapeFormulae: FORMULA_PATTERN,
    // Readers that detect the separator must not count these characters.
    quotes: (value) => /[;\t|]/.test(value),
  });
  return text + NEWLINE;
}

export function formatCsvFile(rows: CellValue[][]): string {
  return BYTE_ORDER_MARK + formatRows(rows);
}

/** Yields the header, then one chunk per page. Pages are read as their chunks are requested. */
export async function* generateCsvChunks(table: ExportTable): AsyncGenerator<string> {
  yield formatCsvFile([table.columns.map(({ header }) => header)]);
  for await (const rows of table.readPages()) {
    if (rows.length > 0) yield formatRows(rows);
  }
}
