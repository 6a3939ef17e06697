import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Instant } from '../../../../src/domain/days';
import type { OrderBatch } from '../../../../src/domain/orderBatches';
import { Problem } from '../../../../src/domain/problems';
import type { Member } from '../../../../src/domain/teams';
import type { Database } from '../../database/tables';
import { readHead } from '../../ledger/ledger';
import { advanceMark } from '../../ledger/save';
import { requireAdminReplays } from '../../sync/restore';
import { ORDER_SNAPSHOT } from './orderSnapshot';
import { findBatch } from './readBatches';
import { BATCH_TOTALS, readBatchedVersion, selectWaitingOrders } from './waitingOrders';

interface BatchRequest {
  id: string;
  author: Member;
  now: Instant;
}

/** Limits the pool connections that hold or wait for a batch lock. */
const limitConcurrency = pLimit(2);

/** Inserts the batch `id` with its entries, or nothing if no order is waiting. */
async function insertBatch(tx: Database, { id, author, now }: BatchRequest): Promise<void> {
  const { teamId } = author;
  // Versions commit in order, so the insert sees every visit up to `version`. It may also see later
  // ones, which the next batch examines again and skips because of their entries.
  const { version } = await readHead(tx, teamId, false);
  const waitingOrders = selectWaitingOrders(teamId, await readBatchedVersion(tx, teamId));

  // `created_at` orders the batches, so it must increase even if the server's clock does not.
  await sql`
    with entries as (${waitingOrders}),
    inserted_entries as (
      insert into order_batch_entries
        (team_id, batch_id, seq, visit_id, date, change, correction_id, corrected_at, snapshot)
      select team_id, ${id}, row_number() over (order by check_in_at, visit_id), visit_id, date,
        change, correction_id, corrected_at, ${ORDER_SNAPSHOT}
      from entries
    ),
    next_batch as (
      select coalesce(max(number), 0) + 1 as number,
        greatest(${now}, max(created_at) + interval '1 millisecond') as created_at
      from order_batches where team_id = ${teamId}
    )
    insert into order_batches (team_id, id, number, created_at, author_name, team_version,
      new_count, corrected_count, cancelled_count, row_count, order_total)
    select ${teamId}, ${id}, number, created_at, ${author.name}, ${version},
      new_count, corrected_count, cancelled_count, row_count, order_total
    from next_batch, (select ${BATCH_TOTALS} from entries) as totals
    where row_count > 0`.execute(tx);
}

/**
 * Moves every waiting order into a new batch, or returns the batch that already has `request.id`.
 * Batches are serialized by an advisory lock, not the team's lock, so they do not block pushes.
 */
export function createBatch(db: Database, request: BatchRequest): Promise<OrderBatch> {
  const { teamId } = request.author;
  const lockKey = `order_batches:${teamId}`;
  return limitConcurrency(() =>
    db.transaction().execute(async (tx) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(tx);
      const existingBatch = await findBatch(tx, teamId, request.id);
      if (existingBatch) return existingBatch;

      // An admin's device may hold the only record of a batch that a restore lost.
      await requireAdminReplays(tx, teamId);
      await insertBatch(tx, request);
      const batch = await findBatch(tx, teamId, request.id);
      if (!batch) throw new Problem('no_waiting_orders');
      await advanceMark(tx, teamId);
      return batch;
    }),
  );
}
