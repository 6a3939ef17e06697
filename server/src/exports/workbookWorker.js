// The worker thread of `buildWorkbook`. `workerData` is the `ColumnHeader` array. Each message is a
// page of rows, and null ends the input. The reply is the file's bytes.
import { on } from 'node:events';
import { parentPort, workerData as columns } from 'node:worker_threads';
import writeXlsxFile from 'write-excel-file/node';

const MAX_COLUMN_WIDTH = 50;
/** The characters added to a column's longest value, for thousands separators and padding. */
const COLUMN_PADDING = 4;

const CELL_FACTORIES = {
  // The text format keeps a value such as "=1+1" or "00417" text after a user edits the cell.
  text: (value) => ({ value, format: '@' }),
  number: (value) => value,
  decimal: (value) => ({ value: Number(value), format: '#,##0.00' }),
  date: (value) => ({ value: new Date(value), format: 'yyyy-mm-dd' }),
  dateTime: (value) => ({
    value: new Date(`${value.replace(' ', 'T')}Z`),
    format: 'yyyy-mm-dd hh:mm',
  }),
};

const textLengths = columns.map(({ header }) => header.length);

function createCell(value, columnIndex) {
  if (value === null || value === '') return null;
  textLengths[columnIndex] = Math.max(textLengths[columnIndex], String(value).length);
  return CELL_FACTORIES[columns[columnIndex].type](value);
}

const sheetRows = [columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }))];
for await (const [page] of on(parentPort, 'message')) {
  if (page === null) break;
  for (const row of page) sheetRows.push(row.map(createCell));
}

const workbook = writeXlsxFile(sheetRows, {
  stickyRowsCount: 1,
  columns: textLengths.map((length) => ({
    width: Math.min(length + COLUMN_PADDING, MAX_COLUMN_WIDTH),
  })),
});
parentPort.postMessage(await workbook.toBuffer());
