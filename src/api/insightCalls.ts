import type {
  InsightQuery,
  InsightRecordPage,
  InsightRecordQuery,
  Insights,
} from '../domain/insights';

export interface InsightCalls {
  getInsights(query: InsightQuery): Promise<Insights>;
  listInsightRecords(query: InsightRecordQuery): Promise<InsightRecordPage>;
}

export function createInsightCalls(
  get: <T>(url: string, params?: object) => Promise<T>,
): InsightCalls {
  return {
    getInsights: (query) => get('/insights', query),
    listInsightRecords: (query) => get('/insights/records', query),
  };
}
