import { zoneOf, type Member, type Team } from '../domain/teams';
import type { Reader } from './store/database';
import { findRecords, getRecord } from './store/records';

/** The signed-in member as the last pull left them. */
export interface Identity {
  user: Member;
  team: Team;
  /** The zone that this member's days are counted in. */
  zone: string;
}

export async function readIdentity(sql: Reader, userId: string): Promise<Identity> {
  const user = await getRecord(sql, 'members', userId);
  // After a move to another team, the old one stands in until the pull reaches the new one.
  const [team] = await findRecords(sql, 'teams', 'ORDER BY key = ? DESC LIMIT 1', [
    user?.teamId ?? null,
  ]);
  if (!user || !team) throw new Error('The local database does not hold its own user');
  return { user, team, zone: zoneOf(user, team) };
}
