import { monthOf } from '../../domain/days';
import type { InsightQuery, Insights } from '../../domain/insights';
import { useToday } from '../../hooks/useNow';
import { useGetInsightsQuery } from '../../redux/insightQueries';
import { useRefreshedQuery, type RefreshedQuery } from './useRefreshedQuery';

/** Loads the insights for a route's `params`. `month` defaults to the current month. */
export function useInsights(params: Partial<InsightQuery> = {}): {
  filter: InsightQuery;
  query: RefreshedQuery<Insights>;
} {
  const today = useToday();
  const { month = monthOf(today), managerId, userId } = params;
  const filter = { month, managerId, userId };
  return { filter, query: useRefreshedQuery<Insights>(useGetInsightsQuery(filter)) };
}
