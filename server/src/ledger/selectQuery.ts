import { sqlName, STATEMENTS, type TableName } from './layouts';

/** Matches the rows whose `column` equals one of `values`. */
interface ColumnFilter {
  column: string;
  values: unknown[];
}

interface SelectQuery {
  text: string;
  parameters: unknown[];
}

/**
 * Looks up each value by index. For `= any(values)` in a team that has no statistics yet, PostgreSQL
 * instead compares each of the team's rows with each value.
 */
function buildLookupQuery(table: TableName, teamId: string, filter: ColumnFilter): SelectQuery {
  const { column, values } = filter;
  return {
    // `offset 0` keeps the planner from merging the subquery into a join.
    text: `select found.* from json_populate_recordset(null::${sqlName(table)}, $2) as lookup
           cross join lateral (${STATEMENTS[table].select} and ${column} = lookup.${column} offset 0) as found`,
    parameters: [teamId, JSON.stringify(values.map((value) => ({ [column]: value })))],
  };
}

/** Builds the query for the rows of `teamId` in `table` that match all `filters`. */
export function buildSelectQuery(
  table: TableName,
  teamId: string,
  filters: readonly ColumnFilter[],
): SelectQuery {
  // Pings change an open day without the team's lock, so attendance rows are locked individually.
  const lockClause = table === 'attendance' ? 'order by id for no key update' : '';
  const onlyFilter = filters.length === 1 ? filters[0] : undefined;
  if (onlyFilter && onlyFilter.values.length > 1 && !lockClause)
    return buildLookupQuery(table, teamId, onlyFilter);

  const parameters: unknown[] = [teamId];
  const conditions = filters.map(({ column, values }) =>
    values.length === 1
      ? `${column} = $${parameters.push(values[0])}`
      : `${column} = any($${parameters.push(values)})`,
  );
  return {
    text: `${STATEMENTS[table].select} and ${conditions.join(' and ')} ${lockClause}`,
    parameters,
  };
}
