import { isRemoval } from '../../domain/fields';
import { draftOf, isCorrection, type VisitDraft, type WrittenVisit } from '../../domain/visitDraft';
import type { Book } from '../book';
import { readUnsent, subjectOf, type OutboxEntry } from '../outbox/entries';
import { readDraft, removeDraft, writeDraft } from '../store/drafts';
import { getRecord } from '../store/records';
import { readOpenVisit } from './openVisit';

/**
 * Throws away a visit that is open or was refused, here and on the server. Of a refused visit that
 * is being corrected, only the corrections go.
 */
export function discardVisit(book: Book, id: string): Promise<void> {
  return book.act(async ({ tx, send }) => {
    const draft = await readDraft<VisitDraft>(tx, 'visit', id);
    await removeDraft(tx, 'visit', id);
    if (draft && isCorrection(draft)) return;

    const stored = await getRecord(tx, 'visits', id);
    const refusals = await readUnsent(tx, "state = 'failed' AND subject = ?", [
      subjectOf('visits', id),
    ]);
    const unfinished = draft !== null || (stored !== null && stored.status !== 'submitted');
    if (!unfinished && refusals.length === 0) return;
    await send({
      kind: 'visits',
      key: id,
      record: { id, deleted: true },
      supersedes: true,
      overlays: [{ collection: 'visits', key: id, remove: true }],
    });
  });
}

/**
 * Makes a refused visit the open one again, with its own times; the refused operation stays until
 * it is submitted anew. Answers with the open visit, which is another if one was open already.
 */
export function reopenRefusedVisit(book: Book, entry: OutboxEntry): Promise<VisitDraft | null> {
  return book.act(async ({ tx }) => {
    const open = await readOpenVisit(tx);
    if (open || entry.kind !== 'visits' || isRemoval(entry.record)) return open;
    const draft = draftOf(entry.record as WrittenVisit);
    await writeDraft(tx, 'visit', draft.id, draft);
    return draft;
  });
}
