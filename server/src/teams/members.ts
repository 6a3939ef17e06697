import { leadsPeople, visibleMemberIds } from '../../../src/domain/access';
import { LIMITS } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';
import type { Member, MemberChange } from '../../../src/domain/teams';
import { endAllTokens } from '../accounts/tokens';
import type { Ledger } from '../ledger/ledger';
import { readRoster, type Roster } from './access';

export function requireSeat(roster: Roster): void {
  if (roster.filter(({ active }) => active).length >= LIMITS.members)
    throw new Problem('team_full', { field: 'members', limit: LIMITS.members });
}

/** Why nobody can be made to report to this person, if there is a reason. */
export function managerProblem(roster: Roster, managerId: string | null): Problem | null {
  if (managerId === null) return null;
  const manager = roster.find(({ id, active }) => id === managerId && active);
  if (manager && leadsPeople(manager)) return null;
  return new Problem(manager ? 'not_a_manager' : 'not_found', { field: 'managerId' });
}

function checkReportingLine(roster: Roster, member: Member): void {
  // As a manager, because an admin sees everyone, whoever reports to them.
  const selfAndBelow = visibleMemberIds({ ...member, role: 'manager' }, roster);
  if (member.managerId !== null && selfAndBelow.has(member.managerId))
    throw new Problem('reporting_loop');
  const problem = managerProblem(roster, member.managerId);
  if (problem) throw problem;
}

export async function changeMember(
  ledger: Ledger,
  id: string,
  change: MemberChange,
): Promise<Member> {
  const stored = await ledger.members.one({ id });
  if (!stored) throw new Problem('not_found', { field: 'id' });
  const member = { ...stored, ...change };
  const roster = await readRoster(ledger.tx, ledger.teamId);

  if (member.managerId !== stored.managerId) checkReportingLine(roster, member);
  if (member.active && !stored.active) requireSeat(roster);
  const afterwards = roster.map((one) => (one.id === id ? member : one));
  if (!afterwards.some(({ role, active }) => role === 'admin' && active))
    throw new Problem('last_admin');
  if (!leadsPeople(member) && roster.some(({ managerId }) => managerId === id))
    throw new Problem('not_a_manager', { field: 'role' });

  // On reactivation too: a sign-in that raced with the deactivation may have left a token.
  if (member.active !== stored.active) await endAllTokens(ledger.tx, id);
  ledger.members.put(member);
  return member;
}
