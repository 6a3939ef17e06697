import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Backend } from '../api/backend';
import { BackendError } from '../api/backendError';
import type { VisitPage, VisitQuery, WorkedMonth, WorkedMonthQuery } from '../domain/history';
import type { DailyReport } from '../domain/reports';
import type { Visit } from '../domain/visits';
import { errorText } from '../feedback/errorText';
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
    visit: build.query<Visit, string>({ query: (id) => (backend) => backend.visit(id) }),
    report: build.query<DailyReport, string>({ query: (id) => (backend) => backend.report(id) }),
    workedMonth: build.query<WorkedMonth, WorkedMonthQuery>({
      query: (query) => (backend) => backend.workedMonth(query),
    }),
  }),
});

export const { useVisitsInfiniteQuery, useVisitQuery, useReportQuery, useWorkedMonthQuery } =
  serverReads;
