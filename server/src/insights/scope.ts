import { sql, type RawBuilder } from 'kysely';
import { dayOf, monthSpan, type Day, type Instant } from '../../../src/domain/days';
import { getDueCutoff } from '../../../src/domain/dueVisits';
import type { InsightQuery } from '../../../src/domain/insights';
import { Problem } from '../../../src/domain/problems';
import { getSubtreeIds } from '../../../src/domain/reportingLines';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { AccessScope } from '../teams/access';
import type { ZonedMember } from '../teams/roster';

/** The members and the inclusive date range that a request covers. */
export interface InsightScope {
  teamId: string;
  members: ZonedMember[];
  from: Day;
  to: Day;
  now: Instant;
  /** Today's `getDueCutoff` in the viewer's time zone, for each grade with an interval, by code. */
  dueCutoffs: { gradeId: string; cutoff: Instant }[];
}

function requireMember(members: ZonedMember[], id: string, field: string): ZonedMember {
  const member = members.find((candidate) => candidate.id === id);
  if (!member) throw new Problem('not_found', { field });
  return member;
}

function filterMembers(members: ZonedMember[], { managerId, userId }: InsightQuery): ZonedMember[] {
  let selectedMembers = members;
  if (managerId) {
    const subtreeIds = getSubtreeIds(requireMember(members, managerId, 'managerId'), members);
    selectedMembers = members.filter(({ id }) => subtreeIds.has(id));
  }
  return userId ? [requireMember(selectedMembers, userId, 'userId')] : selectedMembers;
}

/** Applies the access rule to `query`. Throws `not_found` for a member that `viewer` may not see. */
export async function resolveScope(
  db: Database,
  viewer: TeamCaller,
  query: InsightQuery & { date?: Day },
  now: Instant,
): Promise<InsightScope> {
  const { teamId } = viewer;
  const [members, grades] = await Promise.all([
    new AccessScope(db, viewer).listMembers(),
    db
      .selectFrom('grades')
      .select(['id', 'visitIntervalDays'])
      .where((where) => where.and({ teamId, deleted: false }))
      .orderBy('code')
      .execute(),
  ]);
  const zone = requireMember(members, viewer.userId, 'userId').timeZone;
  const today = { day: dayOf(now, zone), zone };
  return {
    teamId,
    members: filterMembers(members, query),
    ...(query.date ? { from: query.date, to: query.date } : monthSpan(query.month)),
    now,
    dueCutoffs: grades.flatMap(({ id, visitIntervalDays }) =>
      visitIntervalDays ? [{ gradeId: id, cutoff: getDueCutoff(visitIntervalDays, today) }] : [],
    ),
  };
}

/** Returns the condition that a row is the team's and that its `userColumn` is a member in scope. */
export function matchMembers(
  { teamId, members }: InsightScope,
  userColumn: string,
): RawBuilder<boolean> {
  return sql`team_id = ${teamId} and ${sql.ref(userColumn)} = any(${members.map(({ id }) => id)})`;
}
