import { listImportFields, type ImportKind } from '../../../src/domain/imports';
import { hashValues, toMicrodegrees } from './identity';
import type { FieldValues } from './importer';
import { isPlaceholder } from './parser/sourceRows';

/** Gives the same result for a value as it is exported and as it is parsed from that export. */
function normalizeValue(value: FieldValues[keyof FieldValues]): string | number {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  // Only coordinates are numbers, and a pin at 0, 0 is parsed as no pin.
  if (typeof value === 'number') return toMicrodegrees(value) || '';
  const text = (value ?? '').replace(/\s+/g, ' ').trim();
  return isPlaceholder(text) ? '' : text;
}

/** Hashes every import field. It tells apart records that have no code and the same identity. */
export function hashContent(kind: ImportKind, values: FieldValues): string {
  const fieldValues = listImportFields(kind).map((field) => normalizeValue(values[field]));
  // A name that resembles a placeholder is still a name.
  return hashValues([String(values.name).replace(/\s/g, ''), ...fieldValues]);
}
