import type { Member } from './teams';

type Person = Pick<Member, 'id' | 'role' | 'managerId'>;

/**
 * The one access rule, for every read, write, photo and export: yourself, plus everyone below you.
 * An admin stands above the whole team.
 */
export function visibleMemberIds(viewer: Person, members: readonly Person[]): Set<string> {
  if (viewer.role === 'admin') return new Set([viewer.id, ...members.map(({ id }) => id)]);

  const directReports = new Map<string | null, string[]>();
  for (const { id, managerId } of members) {
    const reports = directReports.get(managerId);
    if (reports) reports.push(id);
    else directReports.set(managerId, [id]);
  }

  // A Set's iterator also visits what is added along the way.
  const visible = new Set([viewer.id]);
  for (const id of visible) directReports.get(id)?.forEach((below) => visible.add(below));
  return visible;
}

/** Only an admin, who has nobody above them, sets their own targets and corrects their own records. */
export function canManageOwnRecords({ role }: Pick<Member, 'role'>): boolean {
  return role === 'admin';
}

/** Returns the members whose targets and corrections `viewer` writes. */
export function getManagedMemberIds(viewer: Person, members: readonly Person[]): Set<string> {
  const memberIds = visibleMemberIds(viewer, members);
  if (!canManageOwnRecords(viewer)) memberIds.delete(viewer.id);
  return memberIds;
}

export function leadsPeople({ role }: Pick<Member, 'role'>): boolean {
  return role !== 'rep';
}
