import type { FastifyRequest } from 'fastify';
import { Problem } from '../../../src/domain/problems';
import type { Member } from '../../../src/domain/teams';
import { inTeam } from '../accounts/callers';
import type { Database } from '../database/tables';
import { writeTeam, type Ledger } from '../ledger/ledger';
import { openTeamTables, type TeamTables } from '../ledger/teamTables';

/** Reads the caller's member record. Throws `unauthorized` if they were deactivated since the token check. */
export async function loadActiveMember(tables: TeamTables, id: string): Promise<Member> {
  const member = await tables.members.one({ id });
  if (!member?.active) throw new Problem('unauthorized');
  return member;
}

export function requireAdmin({ role }: Member): void {
  if (role !== 'admin') throw new Problem('admins_only');
}

/** For a read. Returns the caller's member record, or throws `admins_only`. */
export async function authorizeAdmin(
  db: Database,
  caller: FastifyRequest['caller'],
): Promise<Member> {
  const member = await loadActiveMember(openTeamTables(db, inTeam(caller).teamId), caller.userId);
  requireAdmin(member);
  return member;
}

/** Runs `write` under the team's lock. Throws `admins_only` unless `caller` is an admin by then. */
export async function writeAsAdmin<T>(
  db: Database,
  caller: FastifyRequest['caller'],
  write: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  const { result } = await writeTeam(db, inTeam(caller).teamId, async (ledger) => {
    requireAdmin(await loadActiveMember(ledger, caller.userId));
    return write(ledger);
  });
  return result;
}
