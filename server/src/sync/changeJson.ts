// PostgreSQL serializes the records of the feed, which takes a fraction of the time of parsing each
// row in Node.js and serializing it again. The result equals that of `changesOf`.
import { z } from 'zod';
import { RECORD_SCHEMAS, type Collection } from '../../../src/domain/feed';
import { visitSchema } from '../../../src/domain/visits';
import type { LineTable } from '../database/tables';
import { LAYOUTS, LINE_TABLES, sqlName } from '../ledger/layouts';

/** Matches the names of the fields that are stored as `timestamptz`. */
const INSTANT_FIELD_PATTERN = /^at$|At$/;
/** The format of `Date.prototype.toISOString`. */
const INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

function buildFieldValue(table: string, field: string, schema: z.ZodType): string {
  const lineTable = LINE_TABLES.find((name) => name === field);
  if (lineTable) return buildLinesJson(lineTable);

  const column = `${table}.${sqlName(field)}`;
  if (INSTANT_FIELD_PATTERN.test(field))
    return `to_char(${column} at time zone interval '0', '${INSTANT_FORMAT}')`;
  // Without the cast, a `numeric` amount would become a JSON number.
  const valueSchema = schema instanceof z.ZodNullable ? schema.unwrap() : schema;
  return valueSchema instanceof z.ZodString ? `${column}::text` : column;
}

function buildObjectJson(table: string, schema: z.ZodObject): string {
  const fields = Object.entries(schema.shape).map(
    ([field, fieldSchema]) => `${buildFieldValue(table, field, fieldSchema)} as "${field}"`,
  );
  return `(select row_to_json(fields) from (select ${fields}) as fields)`;
}

function buildLinesJson(lineTable: LineTable): string {
  const table = sqlName(lineTable);
  return `array_to_json(array(
    select ${buildObjectJson(table, visitSchema.shape[lineTable].element)} from ${table}
    where team_id = visits.team_id and visit_id = visits.id and visits.lines_length > 0
    order by seq))`;
}

/** Returns an SQL expression for the current row of `collection` as a JSON record or removal. */
export function buildChangeJson(collection: Collection): string {
  const recordJson = buildObjectJson(sqlName(collection), RECORD_SCHEMAS[collection]);
  const hasTombstones = LAYOUTS[collection].columns.some((column) => column === 'deleted');
  return hasTombstones
    ? `case when deleted then json_build_object('id', id, 'deleted', true) else ${recordJson} end`
    : recordJson;
}
