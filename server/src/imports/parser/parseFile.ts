import {
  listImportFields,
  type DecimalMark,
  type ImportColumns,
  type ImportRowMessage,
} from '../../../../src/domain/imports';
import { uniqueKey } from '../../../../src/domain/text';
import { getTranslator, type Translator } from '../../wording';
import { CHUNK_SIZE, encodeChunk, type EncodedChunk } from '../chunks';
import { createCellSelector, type FieldCells } from './fieldCells';
import { requireColumns } from './matchColumns';
import { detectDecimalMark } from './numbers';
import { parseValues, type CellError, type RowValues } from './parseValues';
import { readTable, type Table, type TableSource } from './readTable';
import { abbreviateCell, type SourceRow } from './sourceRows';

export interface ParsedRow {
  rowNumber: number;
  /** The unique key of the code or SKU. */
  codeKey: string | null;
  values: RowValues;
}

export interface ParsedFile {
  rowCount: number;
  chunks: EncodedChunk<ParsedRow>[];
  problems: ImportRowMessage[];
  ambiguousNumber: string | null;
  /** Whether every field has a column, as in an export. */
  hasAllFields: boolean;
}

const TOTAL_PATTERN = /^((grand |sub ?)?total(s|es| general)?|合计|总计|小计) ?:?$/i;

/** Whether the row's only text is "Total". A shop of that name has an address, a code or a pin. */
function isTotalRow({ cells }: SourceRow, fieldCells: FieldCells): boolean {
  const label = cells.find((cell) => cell !== '');
  if (!TOTAL_PATTERN.test(String(label))) return false;
  return Object.entries(fieldCells).every(
    ([field, cell]) => cell === label || field === 'unitPrice',
  );
}

/** Returns why `row` is not a record of `table`, or null if it is one. */
function findStructureError(
  row: SourceRow,
  { headerRow, rows }: Table,
  t: Translator,
): string | null {
  if (row.hasQuoteError) return t('imports:unbalancedQuotes');
  // Some programs end every data row with a delimiter, but not the header row.
  const dataCellCount = Math.min(rows[0]?.cellCount ?? 0, rows.at(-1)?.cellCount ?? 0);
  const maxCellCount = Math.max(headerRow.cellCount, dataCellCount);
  if (row.cells.length > headerRow.cellCount || row.cellCount > maxCellCount)
    return t('imports:extraCells');
  if (headerRow.cells.every((cell, index) => cell === row.cells[index]))
    return t('imports:repeatedHeader');
  return null;
}

function formatCellError(
  { field, reason }: CellError,
  cells: FieldCells,
  columns: ImportColumns,
  t: Translator,
): string {
  const header = columns[field]?.join(' + ');
  return t('imports:invalidCell', { header, value: abbreviateCell(cells[field] ?? ''), reason });
}

/** Validates every row of the file. Each one ends up in `chunks` or in `problems`. */
export async function parseFile(
  source: TableSource & { decimalMark?: DecimalMark },
): Promise<ParsedFile> {
  const t = getTranslator(source.language);
  const table = await readTable(source);
  const columns = requireColumns(source.kind, table.headers, source.columns, t);
  const selectCells = createCellSelector(table.headers, columns);
  const prices = columns.unitPrice ? table.rows.map((row) => selectCells(row).unitPrice ?? '') : [];
  const decimalMark = source.decimalMark ?? detectDecimalMark(prices);
  const rowNumbersByCode = new Map<string, number>();
  let ambiguousNumber: string | null = null;

  /** Returns the parsed row, or the message of its problem. */
  function parseRow(row: SourceRow): ParsedRow | string {
    const structureError = findStructureError(row, table, t);
    if (structureError) return structureError;
    const cells = selectCells(row);
    if (isTotalRow(row, cells)) return t('imports:totalRow');

    const parsed = parseValues(source.kind, cells, decimalMark, t);
    if ('reason' in parsed) {
      if (parsed.isAmbiguousNumber) ambiguousNumber ??= String(cells[parsed.field]);
      return formatCellError(parsed, cells, columns, t);
    }

    const { values } = parsed;
    const code = values.code ?? values.sku ?? '';
    if (code === '' && values.name === undefined) return t('imports:missingName');
    const codeKey = uniqueKey(code);
    if (codeKey !== null) {
      const firstRowNumber = rowNumbersByCode.get(codeKey);
      if (firstRowNumber !== undefined)
        return t('imports:repeatedCode', { code, row: firstRowNumber });
      rowNumbersByCode.set(codeKey, row.rowNumber);
    }
    return { rowNumber: row.rowNumber, codeKey, values };
  }

  const chunks: EncodedChunk<ParsedRow>[] = [];
  const problems: ImportRowMessage[] = [];
  for (let start = 0; start < table.rows.length; start += CHUNK_SIZE) {
    const chunk: ParsedRow[] = [];
    for (const row of table.rows.slice(start, start + CHUNK_SIZE)) {
      const result = parseRow(row);
      if (typeof result === 'string') problems.push({ row: row.rowNumber, message: result });
      else chunk.push(result);
    }
    if (chunk.length > 0) chunks.push(encodeChunk(chunk));
  }
  const hasAllFields = listImportFields(source.kind).every((field) => columns[field]?.length);
  return { rowCount: table.rows.length, chunks, problems, ambiguousNumber, hasAllFields };
}
