// The exports of submitted visits and of their lines.
import { sql, type RawBuilder } from 'kysely';
import type { ExpenseLine, Visit } from '../../../../src/domain/visits';
import type { Database } from '../../database/tables';
import type { Column, ExportTable } from '../exportTable';
import { joinById } from '../joinById';
import { formatEnumValue, formatFlags, formatLocalTime } from './cellText';
import { createQueryTable, type ExportScope } from './queryTable';
import {
  ORDER_COLUMNS,
  PRODUCT_COLUMNS,
  VISIT_COLUMNS,
  type ProductFields,
  type VisitFields,
} from './sharedColumns';
import { buildVisitFilter, listVisitIdPages } from './visitPages';

interface VisitQueryOptions<Row> {
  columns: Column<Row>[];
  /** The select list of the fields that are not `VisitFields`. */
  fields: RawBuilder<unknown>;
  joins: RawBuilder<unknown>;
  sortColumn?: string;
}

const PRODUCT_FIELDS = sql`lines.seq, products.sku, products.unit, lines.product_name, lines.qty`;

/** The inner `order by` forces an index lookup per visit; see `joinById`. */
function joinLines(table: 'order_lines' | 'expense_lines' | 'stock_lines'): RawBuilder<unknown> {
  return sql`
    cross join lateral (
      select * from ${sql.table(table)}
      where team_id = visits.team_id and visit_id = visits.id order by seq
    ) as lines`;
}

function createVisitQueryTable<Row>(
  db: Database,
  scope: ExportScope,
  { columns, fields, joins, sortColumn }: VisitQueryOptions<Row>,
): ExportTable {
  return createQueryTable(db, {
    columns,
    query: sql`
      select visits.id as visit_id, visits.date, visits.outcome,
        members.name as rep_name, members.email as rep_email, customers.code as customer_code,
        customers.name as customer_name, customers.address as customer_address, ${fields}
      from visits
      ${joinById('members', 'visits.user_id')}
      ${joinById('customers', 'visits.customer_id')}
      ${joins}
      where visits.team_id = ${scope.teamId}`,
    filter: buildVisitFilter(scope),
    keyColumn: 'visits.id',
    listPageKeys: () => listVisitIdPages(db, scope),
    sortColumn,
  });
}

export function createOrderTable(db: Database, scope: ExportScope): ExportTable {
  return createVisitQueryTable(db, scope, {
    columns: ORDER_COLUMNS,
    fields: sql`${PRODUCT_FIELDS}, lines.list_price, lines.unit_price, lines.line_total,
      visits.order_corrections -> -1 ->> 'reason' as correction_reason`,
    joins: sql`${joinLines('order_lines')} ${joinById('products', 'lines.product_id')}`,
    sortColumn: 'seq',
  });
}

export function createStockTable(db: Database, scope: ExportScope): ExportTable {
  return createVisitQueryTable<VisitFields & ProductFields>(db, scope, {
    columns: [...VISIT_COLUMNS, ...PRODUCT_COLUMNS],
    fields: PRODUCT_FIELDS,
    joins: sql`${joinLines('stock_lines')} ${joinById('products', 'lines.product_id')}`,
    sortColumn: 'seq',
  });
}

export function createExpenseTable(db: Database, scope: ExportScope): ExportTable {
  return createVisitQueryTable<VisitFields & Omit<ExpenseLine, 'id'>>(db, scope, {
    columns: [
      ...VISIT_COLUMNS,
      { header: 'Type', type: 'text', getValue: (row) => formatEnumValue(row.type) },
      { header: 'Amount', type: 'decimal', getValue: (row) => row.amount },
      { header: 'Note', type: 'text', getValue: (row) => row.note },
    ],
    fields: sql`lines.seq, lines.type, lines.amount, lines.note`,
    joins: joinLines('expense_lines'),
    sortColumn: 'seq',
  });
}

interface VisitRow
  extends
    VisitFields,
    Pick<Visit, 'checkInAt' | 'checkOutAt' | 'checkInLat' | 'checkInLng' | 'checkInDistanceM'>,
    Pick<Visit, 'outOfRangeReason' | 'displayScore' | 'orderTotal' | 'summary' | 'flags'> {
  timeZone: string;
  /** The type of the order's last correction, or an empty string. */
  correctionType: string;
  expenseTotal: string;
}

const VISIT_DETAIL_COLUMNS: Column<VisitRow>[] = [
  {
    header: 'Check-in',
    type: 'dateTime',
    getValue: (row) => formatLocalTime(row.checkInAt, row.timeZone),
  },
  {
    header: 'Check-out',
    type: 'dateTime',
    getValue: (row) => formatLocalTime(row.checkOutAt, row.timeZone),
  },
  { header: 'Time zone', type: 'text', getValue: (row) => row.timeZone },
  { header: 'Latitude', type: 'number', getValue: (row) => row.checkInLat },
  { header: 'Longitude', type: 'number', getValue: (row) => row.checkInLng },
  { header: 'Distance from shop (m)', type: 'number', getValue: (row) => row.checkInDistanceM },
  { header: 'Reason for the distance', type: 'text', getValue: (row) => row.outOfRangeReason },
  { header: 'Display score', type: 'number', getValue: (row) => row.displayScore },
  { header: 'Order total', type: 'decimal', getValue: (row) => row.orderTotal },
  { header: 'Order change', type: 'text', getValue: (row) => formatEnumValue(row.correctionType) },
  { header: 'Expenses', type: 'decimal', getValue: (row) => row.expenseTotal },
  { header: 'Summary', type: 'text', getValue: (row) => row.summary },
  { header: 'Flags', type: 'text', getValue: (row) => formatFlags(row.flags) },
];

export function createVisitTable(db: Database, scope: ExportScope): ExportTable {
  return createVisitQueryTable<VisitRow>(db, scope, {
    columns: [...VISIT_COLUMNS, ...VISIT_DETAIL_COLUMNS],
    // The attendance record has the time zone that the member had on that date.
    fields: sql`check_in_at, check_out_at, check_in_lat, check_in_lng, check_in_distance_m,
      out_of_range_reason, display_score, order_total, summary, visits.flags,
      coalesce(order_corrections -> -1 ->> 'type', '') as correction_type,
      coalesce(
        (select time_zone from attendance
         where team_id = visits.team_id and user_id = visits.user_id and date = visits.date),
        members.time_zone,
        teams.time_zone
      ) as time_zone,
      (select coalesce(sum(amount), 0.00) from expense_lines
       where team_id = visits.team_id and visit_id = visits.id) as expense_total`,
    joins: sql`join teams on teams.id = visits.team_id`,
  });
}
