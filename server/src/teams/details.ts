import { sql } from 'kysely';
import { Problem } from '../../../src/domain/problems';
import { zoneOf, type Team, type TeamChange } from '../../../src/domain/teams';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/ledger';
import type { TeamTables } from '../ledger/teamTables';

export async function loadTeam(tables: TeamTables, teamId: string): Promise<Team> {
  const team = await tables.teams.one({ id: teamId });
  if (!team) throw new Problem('no_team');
  return team;
}

/** Returns the time zone of `userId`, or null if that is not a member of the ledger's team. */
export async function loadMemberZone(ledger: Ledger, userId: string): Promise<string | null> {
  const [member, team] = await Promise.all([
    ledger.members.one({ id: userId }),
    ledger.teams.one({ id: ledger.teamId }),
  ]);
  return member && team && zoneOf(member, team);
}

/** Whether the team has a submitted order. A cancelled one counts, because its amounts are kept. */
export async function hasOrders(db: Database, teamId: string): Promise<boolean> {
  const order = await db
    .selectFrom('visits')
    .select('id')
    .where((where) => where.and({ teamId, status: 'submitted' }))
    .where(sql<boolean>`(order_line_count > 0 or order_corrections <> '[]')`)
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export async function changeTeam(ledger: Ledger, change: TeamChange): Promise<Team> {
  const stored = await loadTeam(ledger, ledger.teamId);
  const team = { ...stored, ...change };
  if (team.currency !== stored.currency && (await hasOrders(ledger.tx, team.id)))
    throw new Problem('currency_locked');
  ledger.teams.put(team);
  return team;
}
