// Retries and discards failed queue items.
import type { Action, Book } from '../book';
import { heldBack } from '../outbox/dependencies';
import { readUnsent, type OutboxEntry } from '../outbox/entries';
import { discardOperations, retryOperation } from '../outbox/failures';
import { IN_LIST, type Reader, type Transaction } from '../store/database';
import { removeDraft } from '../store/drafts';
import { getRecord } from '../store/records';
import { readOpenVisit } from '../visits/openVisit';
import type { QueueItem } from './items';
import { readNames, summarizeEntry, type ChangeSummary } from './summaries';

/** The operations that depend on a failed one, grouped by what discarding it does to them. */
export interface Dependents<T> {
  /** Later changes to the same record, which are discarded with it. */
  discarded: T[];
  /** Operations on other records, which are then sent without it. */
  unblocked: T[];
}

/** Photos in the `taken` state are never uploaded, and retention deletes them later. */
function resetFailedPhotos(
  tx: Transaction,
  photoIds: readonly string[],
  state: 'waiting' | 'taken',
): Promise<void> {
  return tx.run(
    `UPDATE photos SET state = ?, error = NULL WHERE state = 'failed' AND id IN ${IN_LIST}`,
    [state, JSON.stringify(photoIds)],
  );
}

/** Requeues the failed `item`, and resolves after the next sync attempt. */
export async function retryItem(book: Book, item: QueueItem): Promise<void> {
  await book.db.write((tx) =>
    'entry' in item
      ? retryOperation(tx, item.entry.id)
      : resetFailedPhotos(tx, item.photoIds, 'waiting'),
  );
  await book.sync.runAll();
}

function findDependents(
  entries: readonly OutboxEntry[],
  failedEntry: OutboxEntry,
): Dependents<OutboxEntry> {
  const dependents = [...heldBack(entries, ({ id }) => id === failedEntry.id)];
  // Ping batches share a subject, but each is a complete record.
  const isSameRecord = ({ kind, subject }: OutboxEntry): boolean =>
    subject === failedEntry.subject && kind !== 'pings';
  return {
    discarded: dependents.filter(isSameRecord),
    unblocked: dependents.filter((entry) => !isSameRecord(entry)),
  };
}

/** Summarizes the operations that depend on `item`. No operation depends on a photo. */
export async function readDependents(
  sql: Reader,
  item: QueueItem,
  timeZone: string,
): Promise<Dependents<ChangeSummary>> {
  if (!('entry' in item)) return { discarded: [], unblocked: [] };
  const { discarded, unblocked } = findDependents(await readUnsent(sql), item.entry);
  const subjects = [...discarded, ...unblocked].map(({ subject }) => subject);
  const names = await readNames(sql, subjects);
  const summarize = (entry: OutboxEntry): ChangeSummary => summarizeEntry(entry, names, timeZone);
  return { discarded: discarded.map(summarize), unblocked: unblocked.map(summarize) };
}

/** A check-in is sent before its visit, so it stays `in_progress` on the server unless it is deleted. */
async function deleteCheckIn({ tx, send }: Action, visitId: string): Promise<void> {
  await removeDraft(tx, 'visit', visitId);
  if ((await getRecord(tx, 'visits', visitId))?.status === 'submitted') return;
  await send({
    kind: 'visits',
    key: visitId,
    record: { id: visitId, deleted: true },
    overlays: [{ collection: 'visits', key: visitId, remove: true }],
  });
}

/** Does nothing if the operation `entryId` has been retried or replaced since it was read. */
async function discardEntry(action: Action, entryId: string): Promise<void> {
  const { tx } = action;
  const entries = await readUnsent(tx);
  const failedEntry = entries.find(({ id, state }) => id === entryId && state === 'failed');
  if (!failedEntry) return;
  await discardOperations(tx, [failedEntry, ...findDependents(entries, failedEntry).discarded]);

  if (failedEntry.kind !== 'visits' || failedEntry.record.deleted) return;
  const { id: visitId, status } = failedEntry.record;
  // Discarding the check-in of the open visit keeps its draft: check-out sends the complete record.
  const isOpenVisit = status === 'in_progress' && (await readOpenVisit(tx))?.id === visitId;
  if (!isOpenVisit) await deleteCheckIn(action, visitId);
}

/** Removes the failed `item`, reverts its local changes, and starts a sync for what it blocked. */
export async function discardItem(book: Book, item: QueueItem): Promise<void> {
  await book.act((action) =>
    'entry' in item
      ? discardEntry(action, item.entry.id)
      : resetFailedPhotos(action.tx, item.photoIds, 'taken'),
  );
  void book.sync.run();
}
