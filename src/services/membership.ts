import type { Backend } from '../api/backend';
import { isRemoval } from '../domain/fields';
import type { Membership, NewTeam, Team } from '../domain/teams';
import type { Reader } from './store/database';
import { hasCompletedFirstPull } from './store/notes';
import { getRecord } from './store/records';

/** Pages through the sync feed until the team record appears. */
async function fetchTeam(backend: Backend, since?: string): Promise<Team> {
  const { changes, cursor, hasMore } = await backend.pull({ since });
  const team = changes.teams.find((record): record is Team => !isRemoval(record));
  if (team) return team;
  if (!hasMore) throw new Error(`The sync feed has no team record up to cursor ${cursor}`);
  return fetchTeam(backend, cursor);
}

/** Returns the signed-in user's membership on the server, or null if the user has no team. */
export async function fetchMembership(backend: Backend): Promise<Membership | null> {
  const { teamId, ...account } = await backend.getAccount();
  if (teamId === null) return null;
  return { user: { ...account, teamId }, team: await fetchTeam(backend) };
}

/**
 * Redeems `request.code`, or creates the team in `request`. If the call fails but the server reports
 * a team other than `user.teamId` (lost response, or a second device), returns that membership.
 */
export async function joinOrCreateTeam(
  backend: Backend,
  user: { teamId: string | null },
  request: { code: string } | NewTeam,
): Promise<Membership> {
  try {
    return await ('code' in request
      ? backend.redeemInvite(request.code)
      : backend.createTeam(request));
  } catch (error) {
    const membership = await fetchMembership(backend).catch(() => null);
    if (membership && membership.team.id !== user.teamId) return membership;
    throw error;
  }
}

export interface TeamSummary {
  memberCount: number;
  customerCount: number;
  productCount: number;
  managerName: string | null;
  /** True if the team has one member and no records, which allows redeeming another invite. */
  isEmpty: boolean;
}

export async function readTeamSummary(sql: Reader, managerId: string | null): Promise<TeamSummary> {
  const countRows = async (fromClause: string): Promise<number> =>
    (await sql.all<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${fromClause}`))[0]
      ?.rowCount ?? 0;
  const recordRows = await sql.all(
    'SELECT 1 FROM customers UNION ALL SELECT 1 FROM products UNION ALL SELECT 1 FROM attendance LIMIT 1',
  );
  const manager = await getRecord(sql, 'members', managerId ?? '');
  const hasCompletedPull = await hasCompletedFirstPull(sql);
  return {
    memberCount: await countRows("members WHERE data ->> 'active'"),
    customerCount: await countRows('customers WHERE archived = 0'),
    productCount: await countRows('products WHERE active = 1'),
    managerName: manager?.name ?? null,
    isEmpty: hasCompletedPull && recordRows.length === 0 && (await countRows('members')) === 1,
  };
}
