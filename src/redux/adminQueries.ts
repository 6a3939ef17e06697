import type { Assignments, AssignmentsQuery } from '../domain/handover';
import type { InviteList, TeamDetails } from '../domain/teams';
import { serverReads } from './serverReads';

const adminQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    getTeamDetails: build.query<TeamDetails, void>({
      query: () => (backend) => backend.getTeamDetails(),
    }),
    listInvites: build.query<InviteList, void>({ query: () => (backend) => backend.listInvites() }),
    getAssignments: build.query<Assignments, AssignmentsQuery & { memberId: string }>({
      query:
        ({ memberId, ...range }) =>
        (backend) =>
          backend.getAssignments(memberId, range),
    }),
  }),
});

export const { useGetTeamDetailsQuery, useListInvitesQuery, useGetAssignmentsQuery } = adminQueries;
