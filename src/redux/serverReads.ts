import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Backend } from '../api/backend';
import { BackendError } from '../api/backendError';
import { HOUR, SECOND, type Clock } from '../domain/clock';
import { toInstant } from '../domain/days';
import type { VisitPage, VisitQuery, WorkedMonth, WorkedMonthQuery } from '../domain/history';
import type { PlanQuery } from '../domain/plans';
import type { DailyReport } from '../domain/reports';
import type { Visit } from '../domain/visits';
import { getErrorMessage } from '../feedback/getErrorMessage';
import type { Snapshot } from '../services/outbox/snapshots';
import type { PlanSnapshot } from '../services/plans/reads';
import type { Device } from '../services/platform';
import type { Session } from '../services/session';
import { expireSession } from './sessionThunks';

export interface ReadFailure {
  /** The server's code, such as not_found; missing when the server was not reached. */
  code?: string;
  message: string;
}

/**
 * Whether `error` reports a record that is missing or that the user may no longer read. The query
 * still holds its previous response in that case, and callers must not display it.
 */
export function isNotFoundError(error: { code?: string } | undefined): boolean {
  return error?.code === 'not_found' || error?.code === 'invalid';
}

type ServerRequest<Response = unknown> = (backend: Backend, clock: Clock) => Promise<Response>;

/** Wraps `sendRequest`, adding the time of the request to its response. */
export function requestSnapshot<Response>(
  sendRequest: (backend: Backend) => Promise<Response>,
): ServerRequest<Snapshot<Response>> {
  return async (backend, clock) => {
    const requestedAt = toInstant(clock.now());
    return { ...(await sendRequest(backend)), requestedAt };
  };
}

const queryServer: BaseQueryFn<ServerRequest, unknown, ReadFailure> = async (
  sendRequest,
  { getState, dispatch, extra },
) => {
  const session = (getState() as { session: { current: Session | null } }).session.current;
  try {
    if (!session) throw new BackendError('signed_out');
    const device = extra as Device;
    return { data: await sendRequest(device.connect(session), device.clock) };
  } catch (error) {
    const backendError = error instanceof BackendError ? error : undefined;
    if (session && backendError?.failure === 'signed_out')
      void dispatch(expireSession(session.token));
    return { error: { code: backendError?.body?.code, message: getErrorMessage(error) } };
  }
};

/** What the phone does not carry: other people's records, and older history. */
export const serverReads = createApi({
  reducerPath: 'serverReads',
  baseQuery: queryServer,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    visits: build.infiniteQuery<VisitPage, Omit<VisitQuery, 'after'>, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query:
        ({ queryArg, pageParam }) =>
        (backend) =>
          backend.visits({ ...queryArg, after: pageParam ?? undefined }),
    }),
    planSnapshot: build.query<PlanSnapshot, PlanQuery>({
      // Keeps the weeks that a manager has opened available during a loss of connectivity.
      keepUnusedDataFor: HOUR / SECOND,
      query: (query) => requestSnapshot((backend) => backend.listPlanItems(query)),
    }),
    visit: build.query<Visit, string>({ query: (id) => (backend) => backend.visit(id) }),
    report: build.query<DailyReport, string>({ query: (id) => (backend) => backend.report(id) }),
    workedMonth: build.query<WorkedMonth, WorkedMonthQuery>({
      query: (query) => (backend) => backend.workedMonth(query),
    }),
  }),
});

export const {
  usePlanSnapshotQuery,
  useVisitsInfiniteQuery,
  useVisitQuery,
  useReportQuery,
  useWorkedMonthQuery,
} = serverReads;
