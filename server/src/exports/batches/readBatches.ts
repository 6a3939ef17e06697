import { LIMITS } from '../../../../src/domain/limits';
import {
  batchEntrySchema,
  orderBatchSchema,
  type BatchEntryPage,
  type OrderBatch,
  type OrderBatchPage,
  type OrderBatchQuery,
} from '../../../../src/domain/orderBatches';
import { Problem } from '../../../../src/domain/problems';
import type { Database } from '../../database/tables';
import { buildCursorFilter, buildPage } from '../../http/pageCursor';
import { readWaitingTotals } from './waitingOrders';

const PAGE_SIZE = 50;

function selectBatches(db: Database, teamId: string) {
  return db
    .selectFrom('orderBatches')
    .select(orderBatchSchema.keyof().options)
    .where('teamId', '=', teamId);
}

export function findBatch(
  db: Database,
  teamId: string,
  id: string,
): Promise<OrderBatch | undefined> {
  return selectBatches(db, teamId).where('id', '=', id).executeTakeFirst();
}

export async function requireBatch(db: Database, teamId: string, id: string): Promise<OrderBatch> {
  const batch = await findBatch(db, teamId, id);
  if (!batch) throw new Problem('not_found', { field: 'id' });
  return batch;
}

export async function listBatches(
  db: Database,
  teamId: string,
  { after }: OrderBatchQuery,
): Promise<OrderBatchPage> {
  let query = selectBatches(db, teamId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (after) query = query.where(buildCursorFilter('createdAt', after));

  // The totals are read first, so that a concurrent batch cannot be missing from both results.
  const waiting = after ? null : await readWaitingTotals(db, teamId);
  const batches = await query.execute();
  return { ...buildPage(batches, PAGE_SIZE, ({ createdAt }) => createdAt), waiting };
}

/** Returns as many entries after `afterSeq` as one receipt holds. */
export async function listBatchEntries(
  db: Database,
  teamId: string,
  batchId: string,
  afterSeq: number,
): Promise<BatchEntryPage> {
  const pageSize = LIMITS.entriesPerReceipt;
  const entries = await db
    .selectFrom('orderBatchEntries')
    .select(batchEntrySchema.keyof().options)
    .where((where) => where.and({ teamId, batchId }))
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(pageSize + 1)
    .execute();
  const lastEntry = entries.length > pageSize ? entries[pageSize - 1] : undefined;
  return { items: entries.slice(0, pageSize), next: lastEntry?.seq ?? null };
}
