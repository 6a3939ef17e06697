import { sql } from 'kysely';
import type { InsightRecordFilter } from '../../../src/domain/insights';
import type { InsightScope } from './scope';
import {
  selectGradedCustomers,
  selectLines,
  selectSoldOutLines,
  selectStops,
  selectVisits,
  type Subquery,
} from './subqueries';

export type RecordFilter = Pick<InsightRecordFilter, 'kind' | 'productId' | 'gradeId'>;

const LINE_VISIT_COLUMNS = sql`visit_id as id, visit_check_in_at as sort_key,
  visit_user_id as user_id, visit_customer_id as customer_id, visit_date as date`;
const GROUP_BY_VISIT = sql`
  group by visit_id, visit_check_in_at, visit_user_id, visit_customer_id, visit_date`;

const VISIT_CONDITIONS = {
  visits: sql`true`,
  orders: sql`order_line_count > 0`,
  shopClosed: sql`outcome = 'shop_closed'`,
  phoneOrders: sql`outcome = 'phone_order'`,
};

/** Selects each `InsightRecord` of `kind` without its names, and with the timestamp `sort_key`. */
export function selectRecords(
  scope: InsightScope,
  { kind, productId, gradeId }: RecordFilter,
): Subquery {
  switch (kind) {
    case 'visits':
    case 'orders':
    case 'shopClosed':
    case 'phoneOrders':
      return sql`(
        select 'visit' as type, id, check_in_at as sort_key, user_id, customer_id, date,
          order_total as amount, outcome, order_line_count > 0 as has_order,
          order_corrections -> -1 ->> 'type' as correction_type
        from ${selectVisits(scope)} as visit where ${VISIT_CONDITIONS[kind]}
      )`;
    case 'expenses':
      return sql`(
        select 'expense' as type, ${LINE_VISIT_COLUMNS}, sum(amount) as amount,
          array_agg(distinct line.type) as expense_types
        from ${selectLines(scope, 'expense_lines')} as line ${GROUP_BY_VISIT}
      )`;
    case 'productSales':
      return sql`(
        select 'productSale' as type, ${LINE_VISIT_COLUMNS}, sum(line_total) as amount,
          sum(qty) as qty
        from ${selectLines(scope, 'order_lines')} as line
        where ${productId ? sql`product_id = ${productId}` : sql`true`} ${GROUP_BY_VISIT}
      )`;
    case 'stops':
      return sql`(
        select 'stop' as type, id, date::timestamp at time zone 'UTC' as sort_key, user_id,
          customer_id, date, 0.00 as amount, status, skip_reason
        from ${selectStops(scope)} as stop
      )`;
    case 'soldOut':
      return sql`(
        select 'soldOut' as type, visit_customer_id as id, max(visit_check_in_at) as sort_key,
          (array_agg(visit_user_id order by visit_check_in_at desc))[1] as user_id,
          (array_agg(visit_id order by visit_check_in_at desc))[1] as visit_id,
          visit_customer_id as customer_id, max(visit_date) as date, 0.00 as amount,
          array_agg(product_name order by product_name) as product_names
        from ${selectSoldOutLines(scope)} as line group by visit_customer_id
      )`;
    case 'overdue':
      return sql`(
        select 'overdue' as type, id, coalesce(last_visit_at, 'epoch') as sort_key,
          owner_id as user_id, id as customer_id, 0.00 as amount, last_visit_at
        from ${selectGradedCustomers(scope)} as customer
        where is_due and ${gradeId ? sql`grade_id = ${gradeId}` : sql`true`}
      )`;
  }
}
