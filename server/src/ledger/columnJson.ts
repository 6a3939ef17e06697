import { sqlName } from './layouts';

/** Matches the names of the fields that are stored as `timestamptz`. */
export const INSTANT_FIELD_PATTERN = /^at$|At$/;
/** Matches the names of the fields that are stored as `numeric`. */
export const MONEY_FIELD_PATTERN = /(amount|price|total)$/i;
/** The format of `Date.prototype.toISOString`. */
const INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Returns an SQL expression for the column of `field`, whose JSON is the field's value in a record. */
export function buildColumnValue(table: string, field: string): string {
  const column = `${table}.${sqlName(field)}`;
  if (INSTANT_FIELD_PATTERN.test(field))
    return `to_char(${column} at time zone interval '0', '${INSTANT_FORMAT}')`;
  // Without the cast, an amount would become a JSON number.
  return MONEY_FIELD_PATTERN.test(field) ? `${column}::text` : column;
}
