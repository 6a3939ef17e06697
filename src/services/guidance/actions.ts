import type { ThreadKey } from '../../domain/guidance';
import type { Book } from '../book';
import { readUnsent } from '../outbox/entries';
import { removeDraft, writeDraft } from '../store/drafts';

/** A thread, with the id of the member who owns its record. */
export type CommentTarget = ThreadKey & { ownerId: string };

export function saveCommentDraft(book: Book, refId: string, text: string): Promise<void> {
  return book.db.write((tx) =>
    text === '' ? removeDraft(tx, 'comment', refId) : writeDraft(tx, 'comment', refId, { text }),
  );
}

/** Queues a comment, or a reply if the user owns the record, and deletes its draft. */
export function sendComment(
  book: Book,
  { refType, refId, ownerId }: CommentTarget,
  text: string,
): Promise<void> {
  return book.act(async ({ tx, user, now, send }) => {
    const id = book.newId();
    const record = { id, refType, refId, text, createdAt: now };
    const comment = { ...record, authorId: user.id, userId: ownerId, read: false };
    const earlierComments = await readUnsent(
      tx,
      "kind = 'guidance' AND state = 'waiting' AND record ->> 'refId' = ?",
      [refId],
    );
    await send({
      kind: 'guidance',
      key: id,
      record,
      // The server orders a thread by arrival, so a comment must not overtake one that is retrying.
      needs: earlierComments.slice(-1).map(({ subject }) => subject),
      prerequisite: true,
      // Only threads on the user's own records are stored locally.
      overlays: ownerId === user.id ? [{ collection: 'guidance', key: id, put: comment }] : [],
    });
    await removeDraft(tx, 'comment', refId);
  });
}

export function markCommentsRead(book: Book, commentIds: readonly string[]): Promise<void> {
  return book.act(({ sendBatch }) =>
    sendBatch(
      commentIds.map((id) => ({
        kind: 'guidance',
        key: id,
        record: { id, read: true },
        overlays: [{ collection: 'guidance', key: id, patch: { read: true } }],
      })),
    ),
  );
}
