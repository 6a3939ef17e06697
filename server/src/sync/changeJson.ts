// PostgreSQL serializes the records of the feed, which takes a fraction of the time of parsing each
// row in Node.js and serializing it again. The result equals that of `changesOf`.
import type { z } from 'zod';
import { RECORD_SCHEMAS, type Collection } from '../../../src/domain/feed';
import { visitSchema } from '../../../src/domain/visits';
import type { LineTable } from '../database/tables';
import { buildColumnValue } from '../ledger/columnJson';
import { LAYOUTS, LINE_TABLES, sqlName } from '../ledger/layouts';

function buildObjectJson(table: string, schema: z.ZodObject): string {
  const fields = Object.keys(schema.shape).map((field) => {
    const lineTable = LINE_TABLES.find((name) => name === field);
    return `${lineTable ? buildLinesJson(lineTable) : buildColumnValue(table, field)} as "${field}"`;
  });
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
