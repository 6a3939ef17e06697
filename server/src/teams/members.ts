import { leadsPeople } from '../../../src/domain/access';
import { FieldProblem, Problem } from '../../../src/domain/problems';
import {
  getSubtreeIds,
  getSuccessionChanges,
  isEligibleManager,
} from '../../../src/domain/reportingLines';
import type { Member, MemberChange } from '../../../src/domain/teams';
import { endAllTokens } from '../accounts/tokens';
import type { Ledger } from '../ledger/ledger';
import { byIds } from '../ledger/teamTables';
import { reassignInvites, withdrawOpenInvites } from './invites';
import { assertTeamLimit } from './limits';
import { readRoster } from './roster';

type Roster = Pick<Member, 'id' | 'role' | 'managerId' | 'active'>[];

export function requireSeat(roster: Roster): void {
  assertTeamLimit('members', roster.filter(({ active }) => active).length + 1);
}

/** Returns the error for `field` if `managerId` cannot have subordinates, and null otherwise. */
export function findManagerProblem(
  roster: Roster,
  managerId: string | null,
  field = 'managerId',
): Problem | null {
  if (managerId === null) return null;
  const manager = roster.find(({ id }) => id === managerId);
  if (manager && isEligibleManager(manager)) return null;
  return new Problem(manager?.active ? 'not_a_manager' : 'not_found', { field });
}

function checkReportingLine(roster: Roster, member: Member): void {
  if (member.managerId !== null && getSubtreeIds(member, roster).has(member.managerId))
    throw new Problem('reporting_loop');
  const problem = findManagerProblem(roster, member.managerId);
  if (problem) throw problem;
}

/** Moves the direct reports and open invites of `member` to `successorId`. Returns the new roster. */
async function reassignSubordinates(
  ledger: Ledger,
  roster: Roster,
  member: Member,
  successorId: string | null,
): Promise<Roster> {
  if (successorId === member.id) throw new FieldProblem('subordinatesTo', { rule: 'invalid' });
  const problem = findManagerProblem(roster, successorId, 'subordinatesTo');
  if (problem) throw problem;

  const managerIds = getSuccessionChanges(member, successorId, roster);
  const applyChange = <T extends Roster[number]>(row: T): T =>
    managerIds.has(row.id) ? { ...row, managerId: managerIds.get(row.id) } : row;
  for (const subordinate of await ledger.members.findAny(byIds([...managerIds.keys()])))
    ledger.members.put(applyChange(subordinate));
  await reassignInvites(ledger, member.id, successorId);
  return roster.map(applyChange);
}

export async function changeMember(
  ledger: Ledger,
  id: string,
  { subordinatesTo, ...change }: MemberChange,
): Promise<Member> {
  const stored = await ledger.members.one({ id });
  if (!stored) throw new Problem('not_found', { field: 'id' });
  const member = { ...stored, ...change };
  let roster: Roster = await readRoster(ledger.tx, ledger.teamId);
  if (subordinatesTo !== undefined)
    roster = await reassignSubordinates(ledger, roster, stored, subordinatesTo);

  if (member.managerId !== stored.managerId) checkReportingLine(roster, member);
  if (member.active && !stored.active) requireSeat(roster);
  if (!roster.map((row) => (row.id === id ? member : row)).some(isActiveAdmin))
    throw new Problem('last_admin');
  if (!leadsPeople(member) && roster.some(({ managerId }) => managerId === id))
    throw new Problem('not_a_manager', { field: 'role' });

  // On reactivation too: a sign-in that raced with the deactivation may have left a token.
  if (member.active !== stored.active) await endAllTokens(ledger.tx, id);
  // Every admin can read the open codes, and could rejoin by redeeming one with a new account.
  if (isActiveAdmin(stored) && !isActiveAdmin(member)) await withdrawOpenInvites(ledger);
  ledger.members.put(member);
  return member;
}

function isActiveAdmin({ role, active }: Roster[number]): boolean {
  return role === 'admin' && active;
}
