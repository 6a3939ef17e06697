import { sql, type RawBuilder } from 'kysely';

/**
 * Returns a left join of the row of `table` whose id is in `idColumn`, a qualified column name.
 * `limit 1` forces a primary key lookup. For a team that is missing from its statistics, PostgreSQL
 * would otherwise scan all of the team's rows in `table` once per outer row.
 */
export function joinById(table: string, idColumn: `${string}.${string}`): RawBuilder<unknown> {
  const [outerTable] = idColumn.split('.');
  return sql.raw(`
    left join lateral (
      select * from ${table} where team_id = ${outerTable}.team_id and id = ${idColumn} limit 1
    ) as ${table} on true`);
}
