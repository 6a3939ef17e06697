import pg from 'pg';
import { buildColumnValue } from './columnJson';
import { LAYOUTS, sqlName, teamColumn, type TableName } from './layouts';

/** What determines the text of a lookup's subquery. */
export interface LookupShape {
  table: TableName;
  /** The fields that a row must share with one of the lookup's matches. */
  fields: readonly string[];
  /** The distinct values of `status`, if that is one of `fields`. */
  statuses: readonly string[];
  hasTeamLock: boolean;
}

/** Hides the value from the planner, which would otherwise plan each execution for a small team. */
const TEAM_ID = '(select $1::uuid)';

/**
 * Joins each row of `source` to its matches in `table` by index. For `= any(values)` in a team that
 * has no statistics yet, PostgreSQL instead compares each of the team's rows with each value.
 */
function buildLateralJoin(source: string, shape: LookupShape, select: string, lock = ''): string {
  const { table, fields, statuses } = shape;
  const conditions = fields.map(sqlName).map((column) => `${column} = lookup.${column}`);
  // Nearly all rows have the same status, so only a literal shows the planner that another is rare.
  if (statuses.length > 0) conditions.push(`status in (${statuses.map(pg.escapeLiteral)})`);
  // `offset 0` keeps the planner from merging the subquery into the join.
  return `${source} as lookup cross join lateral (
    select ${select} from ${sqlName(table)}
    where ${teamColumn(table)} = ${TEAM_ID} and ${conditions.join(' and ')} offset 0 ${lock}) as found`;
}

function buildSubquery(shape: LookupShape, placeholder: string): string {
  const { table, hasTeamLock } = shape;
  const matches = `json_populate_recordset(null::${sqlName(table)}, ${placeholder})`;
  const select = LAYOUTS[table].columns
    .map((field) => `${buildColumnValue(sqlName(table), field)} as "${field}"`)
    .join();
  if (table !== 'attendance')
    return `(select json_agg(found) from ${buildLateralJoin(matches, shape, select)})`;

  // Pings change an open day without the team's lock, so attendance rows are locked. Only the holder
  // of the team's lock waits for one, so two transactions never wait for each other.
  const rowLock = hasTeamLock ? 'for no key update' : 'for no key update nowait';
  return `(select json_agg(found) from ${buildLateralJoin(matches, shape, select, rowLock)})`;
}

/**
 * Builds one statement for several lookups. `$1` is the team, and each later parameter is a lookup's
 * matches as JSON. Its column `results` has each lookup's rows, or null if there are none.
 */
export function buildLookupQuery(shapes: readonly LookupShape[]): string {
  const subqueries = shapes.map((shape, index) => buildSubquery(shape, `$${index + 2}`));
  return `select json_build_array(${subqueries}) as results`;
}
