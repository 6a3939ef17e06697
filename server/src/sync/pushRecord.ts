import type { Collection } from '../../../src/domain/feed';
import { isRemoval } from '../../../src/domain/fields';
import { Problem } from '../../../src/domain/problems';
import { recalculateDistances } from '../attendance/travel';
import type { Database } from '../database/tables';
import { writeTeam } from '../ledger/ledger';
import { changesOf } from '../ledger/records';
import type { TeamTables } from '../ledger/teamTables';
import {
  applyOperation,
  lockingFor,
  openBatch,
  preloadOperations,
  type CheckedOperation,
  type Delivery,
} from './batches';
import type { Batch } from './operationContext';

/** Returns the stored record, a tombstone if no row has `id`, or null if the sender may not see it. */
async function loadVisibleRecord<C extends Collection>(
  { ledger, sender, accessScope }: Batch,
  collection: C,
  id: string,
): Promise<object | null> {
  const tables: TeamTables = ledger;
  const row = await tables[collection].one({ id } as object);
  const ownerId = row && 'userId' in row ? row.userId : sender.id;
  if (ownerId !== sender.id && !(await accessScope.hasMember(ownerId))) return null;
  const [record] = await changesOf(ledger, collection, row ? [row] : []);
  return record ?? { id, deleted: true };
}

/** Applies `operation` unless its id is already stored, and returns the record's current state. */
export async function pushRecord(
  db: Database,
  delivery: Delivery,
  operation: CheckedOperation,
): Promise<object> {
  const { teamId, userId } = delivery;
  const { result } = await writeTeam(
    db,
    teamId,
    async (ledger) => {
      await preloadOperations(ledger, userId, [operation]);
      const batch = await openBatch(ledger, delivery);
      const duplicate = operation.id && (await ledger.operations.one({ userId, id: operation.id }));
      const written = duplicate || (await applyOperation(batch, delivery, operation));
      await recalculateDistances(batch);
      if ('kept' in written) return written;
      if (written.collection === 'flags') return {};

      const record = await loadVisibleRecord(batch, written.collection, written.recordId);
      if (record) return record;
      // Deleting an inaccessible id gets the same response as deleting an unknown id.
      if (isRemoval(operation.record)) return { id: written.recordId, deleted: true };
      // A duplicate may come from a manager who has since lost access to the record.
      throw new Problem('not_found', { field: 'id' });
    },
    lockingFor([operation]),
  );
  return result;
}
