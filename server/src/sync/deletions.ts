// A phone drops the unsent creation of a record that the user deletes. A request that it has given
// up on may still deliver that creation later, and other queued operations may name the record.
import type { Batch, PreloadScope } from './operationContext';

/** Loads, in one statement, what `isDeletedWithoutRow` needs for each of `recordIds`. */
export function preloadDeletions(
  { ledger, sender }: PreloadScope,
  recordIds: readonly string[],
): Promise<void> {
  return ledger.operations.preload(recordIds.map((recordId) => ({ userId: sender.id, recordId })));
}

/**
 * Whether the sender has deleted the visit or customer `recordId`, which must have no row. Every
 * accepted operation on it other than a deletion would have created the row.
 */
export async function isDeletedWithoutRow(
  { ledger, sender }: Batch,
  collection: 'visits' | 'customers',
  recordId: string,
): Promise<boolean> {
  const operations = await ledger.operations.find({ userId: sender.id, recordId });
  return operations.some((operation) => operation.collection === collection);
}
