import { z } from 'zod';
import { productFields } from '../../../../src/domain/catalogue';
import { customerFields } from '../../../../src/domain/customers';
import * as fieldSchemas from '../../../../src/domain/fields';
import type { DecimalMark, ImportField, ImportKind } from '../../../../src/domain/imports';
import { ruleMessage } from '../../../../src/domain/problems';
import { brokenRule } from '../../../../src/domain/rules';
import { foldText } from '../../../../src/domain/text';
import type { Translator } from '../../wording';
import type { FieldCells } from './fieldCells';
import { parseCoordinate, parsePrice } from './numbers';
import type { Cell } from './sourceRows';

const VALUE_SCHEMAS = {
  customers: z
    .object({
      ...customerFields,
      category: fieldSchemas.name,
      grade: fieldSchemas.name.toUpperCase(),
      owner: fieldSchemas.freeText.toLowerCase(),
      archived: z.boolean(),
      // Validated separately, because an invalid phone does not reject its row.
      phone: fieldSchemas.freeText,
    })
    .omit({ categoryId: true, gradeId: true })
    .partial(),
  products: z.object(productFields).partial(),
};

/** The validated values of one row. A field whose cell is empty is absent. */
export type RowValues = z.infer<typeof VALUE_SCHEMAS.customers> &
  z.infer<typeof VALUE_SCHEMAS.products> & {
    /** The text of a phone cell that breaks the phone rule. */
    invalidPhone?: string;
  };

export interface CellError {
  field: ImportField;
  reason: string;
  isAmbiguousNumber?: boolean;
}

const TRUE_WORDS = ['true', 'yes', 'y', '1', 'verdadero', 'si', '是'];
const FALSE_WORDS = ['false', 'no', 'n', '0', 'falso', '否'];
/** What a spreadsheet leaves of a long code that it treated as a number: 8.99E+12. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

/** Converts `cell` to the type that the schema of `field` takes. */
function convertCell(
  field: ImportField,
  cell: Cell,
  decimalMark: DecimalMark | undefined,
  t: Translator,
): { value: unknown } | CellError {
  switch (field) {
    case 'lat':
    case 'lng': {
      const value = parseCoordinate(cell, field);
      return value === null ? { field, reason: t('imports:coordinate') } : { value };
    }
    case 'unitPrice': {
      const price = parsePrice(cell, decimalMark);
      if ('value' in price) return price;
      return price.error === 'ambiguous'
        ? { field, reason: t('imports:ambiguousNumber'), isAmbiguousNumber: true }
        : { field, reason: t('rules:amount') };
    }
    case 'active':
    case 'archived': {
      const word = foldText(String(cell));
      if (TRUE_WORDS.includes(word)) return { value: true };
      return FALSE_WORDS.includes(word)
        ? { value: false }
        : { field, reason: t('imports:boolean') };
    }
    case 'code':
    case 'sku':
      return SCIENTIFIC_NOTATION.test(String(cell))
        ? { field, reason: t('imports:scientificNotation') }
        : { value: String(cell) };
    default:
      return { value: String(cell) };
  }
}

/** Returns the row's values, or the error of its first invalid cell. */
export function parseValues(
  kind: ImportKind,
  cells: FieldCells,
  decimalMark: DecimalMark | undefined,
  t: Translator,
): { values: RowValues } | CellError {
  const input: Record<string, unknown> = {};
  for (const [field, cell] of Object.entries(cells) as [ImportField, Cell][]) {
    const converted = convertCell(field, cell, decimalMark, t);
    if ('reason' in converted) return converted;
    input[field] = converted.value;
  }
  // Programs write 0, 0 for a position that they do not know.
  if (input.lat === 0 && input.lng === 0) input.lat = input.lng = undefined;
  if ((input.lat === undefined) !== (input.lng === undefined))
    return { field: input.lat === undefined ? 'lng' : 'lat', reason: t('imports:incompletePin') };

  const parsed = VALUE_SCHEMAS[kind].safeParse(input);
  if (!parsed.success) {
    const [issue] = parsed.error.issues as [z.core.$ZodIssue];
    return { field: issue.path[0] as ImportField, reason: ruleMessage(brokenRule(issue), t) };
  }

  const values: RowValues = parsed.data;
  if (values.phone !== undefined) {
    const phone = fieldSchemas.phone.safeParse(values.phone);
    if (!phone.success) values.invalidPhone = values.phone;
    values.phone = phone.data;
  }
  return { values };
}
