/**
 * `decimal` is a number or a decimal string, shown with two places. `date` is YYYY-MM-DD, and
 * `dateTime` is YYYY-MM-DD HH:mm:ss in local time.
 */
export type CellType = 'text' | 'number' | 'decimal' | 'date' | 'dateTime';
export type CellValue = string | number | null;

export interface ColumnHeader {
  header: string;
  type: CellType;
}

export interface Column<Row> extends ColumnHeader {
  getValue(row: Row): CellValue;
}

/** The content of an export, independent of the file format. */
export interface ExportTable {
  columns: readonly ColumnHeader[];
  /** Returns the number of rows. It may stop counting at `limit`. */
  countRows(limit: number): Promise<number>;
  /** Yields pages of rows, possibly empty. No database connection waits for the consumer. */
  readPages(): AsyncIterable<CellValue[][]>;
}

export function getCellValues<Row>(rows: Row[], columns: readonly Column<Row>[]): CellValue[][] {
  return rows.map((row) => columns.map((column) => column.getValue(row)));
}
