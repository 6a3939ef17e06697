import { useTranslation } from 'react-i18next';
import { monthOf } from '../../domain/days';
import {
  recordKindSchema,
  type InsightRecord,
  type InsightRecordFilter,
  type InsightRecordPage,
  type RecordKind,
} from '../../domain/insights';
import { NO_MONEY } from '../../domain/money';
import { useFormats } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { useListInsightRecordsInfiniteQuery } from '../../redux/insightQueries';
import type { Reader } from '../../services/store/database';
import { getRecord } from '../../services/store/records';
import { useUpdatedText } from '../team/queryStatus';
import { useRefreshedQuery, type RefreshedQuery } from './useRefreshedQuery';
import { useScopeLabel } from './useScopeLabel';

const COUNT_UNIT_BY_KIND = {
  visits: 'visits',
  orders: 'orders',
  shopClosed: 'visits',
  phoneOrders: 'visits',
  expenses: 'visits',
  productSales: 'orders',
  stops: 'stops',
  soldOut: 'shops',
  overdue: 'shops',
} as const satisfies Record<RecordKind, string>;

interface InsightRecordsView {
  title: string;
  status: string;
  /** The product or grade, and the count and amount of all pages. */
  summary: string;
  records: InsightRecord[];
  query: RefreshedQuery<unknown>;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
}

async function readFilterNames(
  sql: Reader,
  { productId, gradeId }: InsightRecordFilter,
): Promise<{ productName?: string; gradeCode?: string }> {
  const product = productId ? await getRecord(sql, 'products', productId) : null;
  const grade = gradeId ? await getRecord(sql, 'grades', gradeId) : null;
  return { productName: product?.name, gradeCode: grade?.code };
}

/** Loads the records for a route's `params`. The defaults are the current month and `visits`. */
export function useInsightRecords(params: Partial<InsightRecordFilter>): InsightRecordsView {
  const { t } = useTranslation(['insights', 'customers']);
  const format = useFormats();
  const today = useToday();
  const kind = recordKindSchema.safeParse(params.kind).data ?? 'visits';
  const filter = { ...params, kind, month: params.month ?? monthOf(today) };

  const result = useListInsightRecordsInfiniteQuery(filter);
  const query = useRefreshedQuery<{ pages: InsightRecordPage[] }>(result);
  const names = useLocal(readFilterNames, filter);
  const pages = query.data?.pages ?? [];
  const { count = 0, amount = NO_MONEY, visitedStopCount = 0 } = pages[0]?.totals ?? {};
  const date = kind === 'overdue' ? today : filter.date;

  return {
    title: t(`records.titles.${kind}`),
    status: joinWithDots(
      date ? format.day(date, 'dated') : format.day(filter.month, 'monthAndYear'),
      useScopeLabel(filter),
      useUpdatedText(query),
    ),
    summary: joinWithDots(
      names?.productName,
      names?.gradeCode && t('customers:grade', { code: names.gradeCode }),
      t(`records.counts.${COUNT_UNIT_BY_KIND[kind]}`, { count }),
      kind === 'stops' && t('records.visitedCount', { count: visitedStopCount }),
      amount !== NO_MONEY && format.money(amount),
    ),
    records: pages.flatMap(({ items }) => items),
    query,
    hasNextPage: query.data !== undefined && result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    fetchNextPage: () => void result.fetchNextPage(),
  };
}
