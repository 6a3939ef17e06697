import type { MemberDayKey } from '../api/activityCalls';
import type { MemberDay } from '../domain/memberDay';
import type { TeamOverview } from '../domain/teamOverview';
import { isNotFoundError, serverReads } from './serverReads';

export const activityQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    getTeamOverview: build.query<TeamOverview, void>({
      query: () => (backend) => backend.getTeamOverview(),
    }),
    /** The result is null without access. Unlike an error, that replaces the cached response. */
    getMemberDay: build.query<MemberDay | null, MemberDayKey>({
      async queryFn(key, _api, _options, baseQuery) {
        const { data, error } = await baseQuery((backend) => backend.getMemberDay(key));
        if (isNotFoundError(error)) return { data: null };
        return error ? { error } : { data: data as MemberDay };
      },
    }),
  }),
});

export const { useGetMemberDayQuery, useGetTeamOverviewQuery } = activityQueries;
