import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { ExportTable } from './exportTable';
import { STATIC_PARTS, WORKSHEET_PATH, XML_DECLARATION } from './workbookParts';
import { formatRow, formatWorksheetStart, WORKSHEET_END } from './worksheetXml';

type WorkbookTable = Pick<ExportTable, 'columns' | 'readPages'>;

/** Yields one chunk of XML per page. The first rows decide the widths of the columns. */
async function* generateWorksheet(
  table: WorkbookTable,
  signal?: AbortSignal,
): AsyncGenerator<string> {
  const types = table.columns.map(({ type }) => type);
  let rowCount = 0;
  for await (const rows of table.readPages()) {
    signal?.throwIfAborted();
    if (rows.length === 0) continue;
    if (rowCount === 0) yield formatWorksheetStart(table.columns, rows);
    const firstRowNumber = rowCount + 2;
    yield rows.map((row, index) => formatRow(firstRowNumber + index, row, types)).join('');
    rowCount += rows.length;
  }
  if (rowCount === 0) yield formatWorksheetStart(table.columns, []);
  yield WORKSHEET_END;
}

/**
 * Builds an .xlsx file. Each page is compressed as it is read, so only the compressed file stays in
 * memory. Rejects with an `AbortError` once `signal` aborts.
 */
export async function buildWorkbook(table: WorkbookTable, signal?: AbortSignal): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [path, xml] of Object.entries(STATIC_PARTS))
    zipFile.addBuffer(Buffer.from(XML_DECLARATION + xml), path);
  const worksheet = Readable.from(generateWorksheet(table, signal), { objectMode: false });
  zipFile.addReadStream(worksheet, WORKSHEET_PATH);
  zipFile.end();
  // yazl does not forward the error of an input stream.
  const [file] = await Promise.all([buffer(zipFile.outputStream), finished(worksheet)]);
  return file;
}
