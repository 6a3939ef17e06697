import type { ImportColumns, ImportField } from '../../../../src/domain/imports';
import { classifyHeader } from './matchColumns';
import type { Cell, SourceRow } from './sourceRows';

/** The non-empty cells of one row, by field. */
export type FieldCells = Partial<Record<ImportField, Cell>>;

/** What people and programs write for "no value". As a name it is kept, so that the row goes in. */
const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/a|null)$/i;

/** A space joins a street and its number; a comma precedes a further line or a town. */
function getSeparator(field: ImportField, header: string): string {
  const { meaning } = classifyHeader('customers', header);
  return field === 'address' && (meaning === 'locality' || meaning === 'addressLine') ? ', ' : ' ';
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

  return ({ cells }) => {
    const fieldCells: FieldCells = {};
    for (const { field, index, separator } of sources) {
      let cell = cells[index] ?? '';
      if (typeof cell === 'string') {
        if (cell === '' || (field !== 'name' && PLACEHOLDER_PATTERN.test(cell))) continue;
        if (field !== 'notes') cell = cell.replace(/[\t\r\n\u00a0]+/g, ' ');
      }
      const previous = fieldCells[field];
      fieldCells[field] = previous === undefined ? cell : `${previous}${separator}${cell}`;
    }
    return fieldCells;
  };
}
