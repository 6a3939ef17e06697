import type { Day } from '../domain/days';
import type { MemberDay } from '../domain/memberDay';
import type { TeamOverview } from '../domain/teamOverview';

export interface MemberDayKey {
  userId: string;
  /** Default: the current date in the member's time zone. */
  date?: Day;
}

export interface ActivityCalls {
  getTeamOverview(): Promise<TeamOverview>;
  getMemberDay(key: MemberDayKey): Promise<MemberDay>;
}

export function createActivityCalls(
  get: <T>(url: string, params?: object) => Promise<T>,
): ActivityCalls {
  return {
    getTeamOverview: () => get('/activity'),
    getMemberDay: ({ userId, date }) => get(`/activity/${encodeURIComponent(userId)}`, { date }),
  };
}
