import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Backend } from '../api/backend';
import { BackendError } from '../api/backendError';
import { HOUR, SECOND } from '../domain/clock';
import { toInstant } from '../domain/days';
import type { VisitPage, VisitQuery, WorkedMonth, WorkedMonthQuery } from '../domain/history';
import type { PlanList, PlanQuery } from '../domain/plans';
import type { DailyReport } from '../domain/reports';
import type { Visit } from '../domain/visits';
import { errorText } from '../feedback/errorText';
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

const askServer: BaseQueryFn<(backend: Backend) => Promise<unknown>, unknown, ReadFailure> = async (
  ask,
  { getState, dispatch, extra },
) => {
  const session = (getState() as { session: { current: Session | null } }).session.current;
  try {
    if (!session) throw new BackendError('signed_out');
    return { data: await ask((extra as Device).connect(session)) };
  } catch (error) {
    const refusal = error instanceof BackendError ? error : undefined;
    if (session && refusal?.failure === 'signed_out') void dispatch(expireSession(session.token));
    return { error: { code: refusal?.body?.code, message: errorText(error) } };
  }
};

/** What the phone does not carry: other people's records, and older history. */
export const serverReads = createApi({
  reducerPath: 'serverReads',
  baseQuery: askServer,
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
      async queryFn(query, { extra }, _options, baseQuery) {
        const requestedAt = toInstant((extra as Device).clock.now());
        const { data, error } = await baseQuery((backend) => backend.listPlanItems(query));
        return error ? { error } : { data: { ...(data as PlanList), requestedAt } };
      },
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
