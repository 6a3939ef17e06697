import { visibleMemberIds } from '../../../src/domain/access';
import { Problem } from '../../../src/domain/problems';
import type { Member } from '../../../src/domain/teams';
import type { TeamCaller } from '../accounts/callers';
import { runPrepared } from '../database/prepared';
import type { Database } from '../database/tables';

export interface ZonedMember extends Pick<Member, 'id' | 'name' | 'role' | 'managerId' | 'active'> {
  /** The member's own time zone, or else the team's. */
  timeZone: string;
}

const MEMBER_COLUMNS = `id, name, role, manager_id, active,
  coalesce(time_zone, (select time_zone from teams where id = $1)) as time_zone`;

const ALL_MEMBERS_QUERY = `select ${MEMBER_COLUMNS} from members where team_id = $1`;

/** Selects the members with the ids `$2`, and their managers at any depth, by primary key. */
const REPORTING_LINES_QUERY = `
  with recursive reporting_lines as (
    select * from members where team_id = $1 and id = any($2)
    union
    select manager.* from reporting_lines cross join lateral (
      select * from members where team_id = $1 and id = reporting_lines.manager_id limit 1
    ) as manager
  )
  select ${MEMBER_COLUMNS} from reporting_lines`;

const nameCollator = new Intl.Collator('en');

function filterVisibleMembers(members: ZonedMember[], viewerId: string): ZonedMember[] {
  const viewer = members.find(({ id }) => id === viewerId);
  if (!viewer) return [];
  const visibleIds = visibleMemberIds(viewer, members);
  return members.filter(({ id }) => visibleIds.has(id));
}

/** Returns `viewer` and the members below at any depth, deactivated ones included. */
export async function listAccessibleMembers(
  db: Database,
  viewer: TeamCaller,
): Promise<ZonedMember[]> {
  const members = await runPrepared<ZonedMember>(db, ALL_MEMBERS_QUERY, [viewer.teamId]);
  return filterVisibleMembers(members, viewer.userId);
}

/** Returns the active members below `viewer` at any depth, sorted by name. */
export async function listSubordinates(db: Database, viewer: TeamCaller): Promise<ZonedMember[]> {
  return (await listAccessibleMembers(db, viewer))
    .filter(({ id, active }) => active && id !== viewer.userId)
    .sort((a, b) => nameCollator.compare(a.name, b.name));
}

/**
 * Returns the member `userId`, or throws `not_found` if `viewer` has no access. The cost depends on
 * the depth of the reporting line, not on the size of the team.
 */
export async function getVisibleMember(
  db: Database,
  viewer: TeamCaller,
  userId: string,
): Promise<ZonedMember> {
  const members = await runPrepared<ZonedMember>(db, REPORTING_LINES_QUERY, [
    viewer.teamId,
    [viewer.userId, userId],
  ]);
  const member = filterVisibleMembers(members, viewer.userId).find(({ id }) => id === userId);
  if (!member) throw new Problem('not_found', { field: 'id' });
  return member;
}
