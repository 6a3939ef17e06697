import { sql } from 'kysely';
import { joinById } from '../joinById';
import type { OrderLineFields, VisitFields } from '../tables/sharedColumns';

/** One revision of an order, with the names and codes that its batch shows. */
export interface OrderSnapshot extends Omit<VisitFields, 'visitId' | 'date'> {
  correctionReason: string | null;
  /** Null for a cancellation. */
  lines: OrderLineFields[] | null;
}

/** The correction that `entries` names: number 0 is the original order, and n the nth correction. */
const REVISION = sql`
  select 0 as number, null as reason where entries.correction_id is null
  union all
  select ordinality::integer, value ->> 'reason'
  from jsonb_array_elements(visits.order_corrections) with ordinality
  where (value ->> 'id')::uuid = entries.correction_id`;

/** The current revision's lines are in `order_lines`, and an older one's in the next correction. */
const REVISION_LINES = sql`
  select team_id, product_id, product_name, qty, list_price, unit_price, line_total, seq
  from order_lines
  where team_id = visits.team_id and visit_id = visits.id
    and revision.number = jsonb_array_length(visits.order_corrections)
  union all
  select visits.team_id, *
  from rows from (
    jsonb_to_recordset(visits.order_corrections -> revision.number -> 'previousLines') as (
      "productId" uuid, "productName" text, qty integer,
      "listPrice" numeric, "unitPrice" numeric, "lineTotal" numeric
    )
  ) with ordinality`;

/**
 * An expression for the `OrderSnapshot` of the outer query's `entries` row, which needs `team_id`,
 * `visit_id` and `correction_id`. It is null if that visit or correction does not exist.
 */
export const ORDER_SNAPSHOT = sql`(
  select json_build_object(
    'repName', members.name,
    'repEmail', members.email,
    'customerCode', customers.code,
    'customerName', customers.name,
    'customerAddress', customers.address,
    'outcome', visits.outcome,
    'correctionReason', revision.reason,
    'lines', (
      select json_agg(json_build_object(
        'sku', products.sku,
        'productName', lines.product_name,
        'unit', products.unit,
        'qty', lines.qty,
        'listPrice', lines.list_price::text,
        'unitPrice', lines.unit_price::text,
        'lineTotal', lines.line_total::text
      ) order by lines.seq)
      from (${REVISION_LINES}) as lines
      ${joinById('products', 'lines.product_id')}
    )
  )
  from (select * from visits where team_id = entries.team_id and id = entries.visit_id limit 1) as visits
  cross join lateral (${REVISION}) as revision
  ${joinById('members', 'visits.user_id')}
  ${joinById('customers', 'visits.customer_id')}
  where visits.status = 'submitted'
)`;
