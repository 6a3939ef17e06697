import { zoneOf, type Member } from '../domain/teams';
import type { Reader } from '../services/store/database';
import { getRecord } from '../services/store/records';
import { useIdentity } from './contexts';
import { useLocal } from './useLocal';

const readMember = (sql: Reader, userId: string): Promise<Member | null> =>
  getRecord(sql, 'members', userId);

/** Returns the name and time zone of `userId`; while loading, no name and the team's zone. */
export function useMemberProfile(userId: string): { name?: string; timeZone: string } {
  const { user, team } = useIdentity();
  const storedMember = useLocal(readMember, userId);
  const member = [user, storedMember].find((candidate) => candidate?.id === userId);
  return { name: member?.name, timeZone: member ? zoneOf(member, team) : team.timeZone };
}
