import { sql, type RawBuilder } from 'kysely';
import type { BatchTotals } from '../../../../src/domain/orderBatches';
import type { Database } from '../../database/tables';

/** The select list that aggregates the rows of `selectWaitingOrders` to `BatchTotals`. */
export const BATCH_TOTALS = sql`
  count(*) filter (where change = 'new') as new_count,
  count(*) filter (where change = 'corrected') as corrected_count,
  count(*) filter (where change = 'cancelled') as cancelled_count,
  coalesce(sum(greatest(order_line_count, 1)), 0) as row_count,
  coalesce(sum(order_total), 0.00) as order_total`;

/** Returns the team version up to which every order is in a batch. */
export async function readBatchedVersion(db: Database, teamId: string): Promise<number> {
  const { version } = await db
    .selectFrom('orderBatches')
    .select(sql<number>`coalesce(max(team_version), 0)`.as('version'))
    .where('teamId', '=', teamId)
    .executeTakeFirstOrThrow();
  return version;
}

/**
 * Selects each order whose current revision is newer than the one in its latest batch, among the
 * visits written after `batchedVersion`. A revision is identified by the id of its correction.
 * After a restore, a replayed order can be older than its batched revision, and is not selected.
 */
export function selectWaitingOrders(teamId: string, batchedVersion: number): RawBuilder<unknown> {
  return sql`
    select visits.team_id, visits.id as visit_id, visits.date, visits.check_in_at,
      visits.order_line_count, visits.order_total, revision.correction_id, revision.corrected_at,
      case
        when visits.order_line_count = 0 then 'cancelled'
        when batched.visit_id is null then 'new'
        else 'corrected'
      end as change
    from members
    cross join lateral (
      select * from visits
      where team_id = members.team_id and user_id = members.id and version > ${batchedVersion}
      order by version
    ) as visits
    cross join lateral (
      select (order_corrections -> -1 ->> 'id')::uuid as correction_id,
        (order_corrections -> -1 ->> 'correctedAt')::timestamptz as corrected_at
    ) as revision
    left join lateral (
      select visit_id, correction_id, corrected_at from order_batch_entries as entries
      where team_id = visits.team_id and visit_id = visits.id
      order by (
        select created_at from order_batches where team_id = entries.team_id and id = entries.batch_id
      ) desc
      limit 1
    ) as batched on true
    where members.team_id = ${teamId} and visits.status = 'submitted'
      and case
        when revision.correction_id is null
          then batched.visit_id is null and visits.order_line_count > 0
        when batched.correction_id is null then true
        when batched.correction_id = revision.correction_id then false
        else revision.corrected_at > batched.corrected_at
          or order_corrections @> jsonb_build_array(jsonb_build_object('id', batched.correction_id))
      end`;
}

export async function readWaitingTotals(db: Database, teamId: string): Promise<BatchTotals> {
  const waitingOrders = selectWaitingOrders(teamId, await readBatchedVersion(db, teamId));
  return db
    .selectFrom(
      sql<BatchTotals>`(select ${BATCH_TOTALS} from (${waitingOrders}) as waiting)`.as('totals'),
    )
    .selectAll()
    .executeTakeFirstOrThrow();
}
