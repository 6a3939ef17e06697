import type { Instant } from '../../../src/domain/days';
import {
  LABEL_FIELDS,
  type LabelCollection,
  type LabelRemoval,
  type LabelRemovalResult,
} from '../../../src/domain/labels';
import { FieldProblem, Problem } from '../../../src/domain/problems';
import type { Ledger } from '../ledger/ledger';

/** Bounds how long one request holds the team's lock. */
export const REASSIGN_CHUNK_SIZE = 2_000;

interface RemovalRequest extends LabelRemoval {
  collection: LabelCollection;
  id: string;
  now: Instant;
}

/** Moves up to `REASSIGN_CHUNK_SIZE` customers from the label `id` to `replacementId`. */
async function reassignCustomers(
  ledger: Ledger,
  { collection, id, replacementId, now }: RemovalRequest,
): Promise<LabelRemovalResult> {
  const labelField = LABEL_FIELDS[collection];
  // Includes deleted customers, because a visit that arrives later can restore one.
  const query = ledger.tx
    .selectFrom('customers')
    .select('id')
    .where('teamId', '=', ledger.teamId)
    .where(labelField, '=', id);
  if (replacementId === undefined) {
    const activeCustomer = await query.where('deleted', '=', false).limit(1).executeTakeFirst();
    if (activeCustomer) throw new Problem('label_in_use');
  }

  const matches = await query.limit(REASSIGN_CHUNK_SIZE + 1).execute();
  const customers = await ledger.customers.findAny(matches.slice(0, REASSIGN_CHUNK_SIZE));
  for (const customer of customers)
    ledger.customers.put({ ...customer, [labelField]: replacementId ?? null, updatedAt: now });
  return {
    movedCount: customers.filter(({ deleted }) => !deleted).length,
    hasMore: matches.length > REASSIGN_CHUNK_SIZE,
  };
}

/**
 * Reassigns one chunk of the label's customers, and deletes the label with the last chunk, so that
 * an interrupted removal leaves no customer with a deleted label. A repeat after that does nothing.
 */
export async function removeLabel(
  ledger: Ledger,
  request: RemovalRequest,
): Promise<LabelRemovalResult> {
  const { collection, id, replacementId = null } = request;
  const label = await ledger[collection].one({ id });
  if (!label) throw new Problem('not_found', { field: 'id' });
  if (label.deleted) return { movedCount: 0, hasMore: false };

  if (replacementId === id) throw new FieldProblem('replacementId', { rule: 'invalid' });
  if (replacementId && !(await ledger[collection].one({ id: replacementId, deleted: false })))
    throw new Problem('not_found', { field: 'replacementId' });

  const result = await reassignCustomers(ledger, request);
  if (result.hasMore) return result;

  const tombstone = { ...label, deleted: true, replacementId };
  if ('code' in tombstone) ledger.grades.put(tombstone);
  else ledger.categories.put(tombstone);
  return result;
}

/** Returns `id`, or for a deleted label the one that took its customers. Null if there is none. */
export async function resolveLabelId(
  ledger: Ledger,
  collection: LabelCollection,
  id: string,
): Promise<string | null> {
  const label = await ledger[collection].one({ id });
  if (!label) return null;
  if (!label.deleted) return id;
  // No cycle is possible: a replacement was not deleted when chosen, and deletion is permanent.
  return label.replacementId ? resolveLabelId(ledger, collection, label.replacementId) : null;
}
