import type { Backend } from '../api/backend';
import { BackendError } from '../api/backendError';
import { isRemoval } from '../domain/fields';
import type { Member, Membership, NewTeam, Team } from '../domain/teams';
import type { Reader } from './store/database';
import { readNote } from './store/notes';
import { getRecord } from './store/records';

/** Reads the current membership of `userId` from the sync feed. Returns null if the user has no team. */
export async function fetchMembership(
  backend: Backend,
  userId: string,
): Promise<Membership | null> {
  let team: Team | undefined;
  let user: Member | undefined;
  let since: string | undefined;
  try {
    for (;;) {
      const { changes, cursor, hasMore } = await backend.pull({ since });
      team ??= changes.teams.find((record): record is Team => !isRemoval(record));
      user ??= changes.members.find(
        (record): record is Member => record.id === userId && !isRemoval(record),
      );
      if (team && user) return { team, user };
      if (!hasMore) return null;
      since = cursor;
    }
  } catch (error) {
    if (error instanceof BackendError && error.body?.code === 'no_team') return null;
    throw error;
  }
}

/**
 * Redeems `request.code`, or creates the team in `request`. If the call fails but the server reports
 * a team other than `user.teamId` (lost response, or a second device), returns that membership.
 */
export async function joinOrCreateTeam(
  backend: Backend,
  user: { id: string; teamId: string | null },
  request: { code: string } | NewTeam,
): Promise<Membership> {
  try {
    return await ('code' in request
      ? backend.redeemInvite(request.code)
      : backend.createTeam(request));
  } catch (error) {
    const membership = await fetchMembership(backend, user.id).catch(() => null);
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
  const hasCompletedPull = (await readNote(sql, 'filled')) !== undefined;
  return {
    memberCount: await countRows("members WHERE data ->> 'active'"),
    customerCount: await countRows('customers WHERE archived = 0'),
    productCount: await countRows('products WHERE active = 1'),
    managerName: manager?.name ?? null,
    isEmpty: hasCompletedPull && recordRows.length === 0 && (await countRows('members')) === 1,
  };
}
