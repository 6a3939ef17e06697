import type { Member } from '../../../src/domain/teams';
import { runPrepared } from '../database/prepared';
import type { Database } from '../database/tables';

export interface ZonedMember extends Pick<Member, 'id' | 'name' | 'role' | 'managerId' | 'active'> {
  /** The member's own time zone, or else the team's. */
  timeZone: string;
}

const MEMBER_COLUMNS = `id, name, role, manager_id, active,
  coalesce(time_zone, (select time_zone from teams where id = $1)) as time_zone`;

const ROSTER_QUERY = `select ${MEMBER_COLUMNS} from members where team_id = $1`;

const REPORTING_LINES_QUERY = `
  with recursive reporting_lines as (
    select * from members where team_id = $1 and id = any($2)
    union
    select manager.* from reporting_lines cross join lateral (
      select * from members where team_id = $1 and id = reporting_lines.manager_id limit 1
    ) as manager
  )
  select ${MEMBER_COLUMNS} from reporting_lines`;

/** Reads all members of a team, deactivated ones included. */
export function readRoster(db: Database, teamId: string): Promise<ZonedMember[]> {
  return runPrepared(db, ROSTER_QUERY, [teamId]);
}

/**
 * Reads the members `memberIds` and their managers at any depth. The cost depends on the depth of
 * the reporting lines, not on the size of the team.
 */
export function readReportingLines(
  db: Database,
  teamId: string,
  memberIds: readonly string[],
): Promise<ZonedMember[]> {
  return runPrepared(db, REPORTING_LINES_QUERY, [teamId, memberIds]);
}
