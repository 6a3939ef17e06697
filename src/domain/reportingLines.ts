import { leadsPeople, visibleMemberIds } from './access';
import type { Member } from './teams';

type ReportingNode = Pick<Member, 'id' | 'role' | 'managerId' | 'active'>;

/** Returns the ids of `member` and of everyone who reports to them, at any depth. */
export function getSubtreeIds(
  member: ReportingNode,
  members: readonly ReportingNode[],
): Set<string> {
  // The role is overridden because an admin sees everyone, regardless of reporting lines.
  return visibleMemberIds({ ...member, role: 'manager' }, members);
}

export function isEligibleManager(member: ReportingNode): boolean {
  return member.active && leadsPeople(member);
}

/** Returns the members who can take the direct reports of `member`. */
export function listSuccessors(member: Member, members: readonly Member[]): Member[] {
  return members.filter((other) => other.id !== member.id && isEligibleManager(other));
}

/**
 * Returns the new `managerId` by member id when `successorId` takes the direct reports of `member`.
 * A successor from within that subtree gets the manager of `member`, which prevents a cycle.
 */
export function getSuccessionChanges(
  member: ReportingNode,
  successorId: string | null,
  members: readonly ReportingNode[],
): Map<string, string | null> {
  const directReports = members.filter(({ managerId }) => managerId === member.id);
  const managerIds = new Map(directReports.map(({ id }) => [id, successorId]));
  if (successorId !== null && getSubtreeIds(member, members).has(successorId))
    managerIds.set(successorId, member.managerId);
  return managerIds;
}
