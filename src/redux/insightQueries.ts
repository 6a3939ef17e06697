import { HOUR, SECOND } from '../domain/clock';
import type {
  InsightQuery,
  InsightRecordFilter,
  InsightRecordPage,
  Insights,
} from '../domain/insights';
import { serverReads } from './serverReads';

const insightQueries = serverReads.injectEndpoints({
  endpoints: (build) => ({
    getInsights: build.query<Insights, InsightQuery>({
      // Keeps the months that the user has opened readable during a loss of connectivity.
      keepUnusedDataFor: HOUR / SECOND,
      query: (query) => (backend) => backend.getInsights(query),
    }),
    listInsightRecords: build.infiniteQuery<InsightRecordPage, InsightRecordFilter, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query:
        ({ queryArg, pageParam }) =>
        (backend) =>
          backend.listInsightRecords({ ...queryArg, after: pageParam ?? undefined }),
    }),
  }),
});

export const { useGetInsightsQuery, useListInsightRecordsInfiniteQuery } = insightQueries;
