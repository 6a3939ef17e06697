import type { AxiosRequestConfig } from 'axios';
import type {
  Assignments,
  AssignmentsQuery,
  CustomerHandover,
  Deactivation,
  HandoverResult,
  StopHandover,
} from '../domain/handover';
import type {
  InviteList,
  Member,
  MemberChange,
  Team,
  TeamChange,
  TeamDetails,
} from '../domain/teams';

/** A call that returns a `HandoverResult` moves one chunk. Repeat it while `hasMore` is true. */
export interface AdminCalls {
  getTeamDetails(): Promise<TeamDetails>;
  changeTeam(change: TeamChange): Promise<Team>;
  listInvites(): Promise<InviteList>;
  withdrawInvite(code: string): Promise<void>;
  changeMember(id: string, change: MemberChange): Promise<Member>;
  getAssignments(id: string, query: AssignmentsQuery): Promise<Assignments>;
  deactivateMember(id: string, deactivation: Deactivation): Promise<HandoverResult>;
  handOverCustomers(handover: CustomerHandover): Promise<HandoverResult>;
  handOverStops(handover: StopHandover): Promise<HandoverResult>;
}

const getMemberPath = (id: string): string => `/members/${encodeURIComponent(id)}`;

export function createAdminCalls(
  sendRequest: <T>(request: AxiosRequestConfig) => Promise<T>,
): AdminCalls {
  return {
    getTeamDetails: () => sendRequest({ url: '/teams/current' }),
    changeTeam: (data) => sendRequest({ method: 'PATCH', url: '/teams/current', data }),
    listInvites: () => sendRequest({ url: '/invites' }),
    withdrawInvite: (code) =>
      sendRequest({ method: 'POST', url: '/invites/withdraw', data: { code } }),
    changeMember: (id, data) => sendRequest({ method: 'PATCH', url: getMemberPath(id), data }),
    getAssignments: (id, params) =>
      sendRequest({ url: `${getMemberPath(id)}/assignments`, params }),
    deactivateMember: (id, data) =>
      sendRequest({ method: 'POST', url: `${getMemberPath(id)}/deactivate`, data }),
    handOverCustomers: (data) => sendRequest({ method: 'POST', url: '/customers/handover', data }),
    handOverStops: (data) => sendRequest({ method: 'POST', url: '/plans/handover', data }),
  };
}
