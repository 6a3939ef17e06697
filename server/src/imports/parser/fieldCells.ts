import type { ImportColumns, ImportField } from '../../../../src/domain/imports';
import { classifyHeader } from './matchColumns';
import { isPlaceholder, type Cell, type SourceRow } from './sourceRows';

/** The non-empty cells of one row, by field. */
export type FieldCells = Partial<Record<ImportField, Cell>>;

const NUMERIC_FIELDS: readonly ImportField[] = ['lat', 'lng', 'unitPrice'];

/** A space joins a street and its number; a comma precedes a further line or a town. */
function getSeparator(field: ImportField, header: string): string {
  const { meaning } = classifyHeader('customers', header);
  return field === 'address' && (meaning === 'locality' || meaning === 'addressLine') ? ', ' : ' ';
}

/** Returns the value that the cell at `index` gives to `field`, or `''` if it gives none. */
function readCell(
  { cells, unformattedNumbers }: SourceRow,
  index: number,
  field: ImportField,
): Cell {
  const cell = cells[index] ?? '';
  if (typeof cell === 'number') return cell;
  const unformattedNumber = unformattedNumbers?.[index];
  if (unformattedNumber !== undefined) {
    if (NUMERIC_FIELDS.includes(field)) return unformattedNumber;
    // A spreadsheet's phone formats add punctuation that the phone rule does not allow.
    if (field === 'phone') return cell.replace(/[().]/g, ' ');
  }
  // A placeholder is kept as a name, so that the row goes in.
  if (field !== 'name' && isPlaceholder(cell)) return '';
  return field === 'notes' ? cell : cell.replace(/[\t\r\n\u00a0]+/g, ' ');
}

/** Returns a function that selects each field's cell from a row, and joins multi-column fields. */
export function createCellSelector(
  headers: readonly string[],
  columns: ImportColumns,
): (row: SourceRow) => FieldCells {
  const sources = (Object.entries(columns) as [ImportField, string[]][]).flatMap(
    ([field, fieldHeaders]) =>
      fieldHeaders.map((header) => ({
        field,
        index: headers.indexOf(header),
        separator: getSeparator(field, header),
      })),
  );

  return (row) => {
    const fieldCells: FieldCells = {};
    for (const { field, index, separator } of sources) {
      const cell = readCell(row, index, field);
      if (cell === '') continue;
      const previous = fieldCells[field];
      fieldCells[field] = previous === undefined ? cell : `${previous}${separator}${cell}`;
    }
    return fieldCells;
  };
}
