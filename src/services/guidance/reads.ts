import { isUnreadByOwner, type Guidance, type Thread, type ThreadKey } from '../../domain/guidance';
import { readWritesSince, type Snapshot } from '../outbox/snapshots';
import type { Reader } from '../store/database';
import { readDraft } from '../store/drafts';
import { findRecords, recordsById } from '../store/records';

type Comment = Pick<Guidance, 'id' | 'authorId' | 'text' | 'read' | 'createdAt'>;

/** `authorName` is null until the author's member record has been pulled. */
export type ThreadComment = Comment & { authorName: string | null };

interface MergedThread {
  /** Oldest first. */
  comments: ThreadComment[];
  /** The comments for which the user has yet to queue a read receipt. */
  unreadIds: string[];
}

export async function addAuthorNames<T extends Comment>(
  sql: Reader,
  comments: readonly T[],
): Promise<(T & ThreadComment)[]> {
  const authorIds = comments.map(({ authorId }) => authorId);
  const authors = await recordsById(sql, 'members', authorIds);
  return comments.map((comment) => ({
    ...comment,
    authorName: authors.get(comment.authorId)?.name ?? null,
  }));
}

/**
 * Merges the three sources of a thread: the server's `snapshot`, if any; the local database, which
 * has the threads on the recent records of `userId`; and the outbox.
 */
export async function readThread(
  sql: Reader,
  userId: string,
  { refType, refId }: ThreadKey,
  snapshot: Snapshot<Thread> | null,
): Promise<MergedThread> {
  const localComments = await findRecords(
    sql,
    'guidance',
    "WHERE ref_id = ? AND data ->> 'refType' = ? ORDER BY created_at",
    [refId, refType],
  );
  const commentsById = new Map<string, Comment>(
    [...(snapshot?.items ?? []), ...localComments].map((comment) => [comment.id, comment]),
  );
  const unreadIds = new Set([
    ...(snapshot?.unreadIds ?? []),
    ...localComments.filter(isUnreadByOwner).map(({ id }) => id),
  ]);

  for (const write of await readWritesSince(sql, 'guidance', snapshot?.requestedAt ?? null)) {
    const { id, text, createdAt } = write;
    if (write.read) unreadIds.delete(id);
    if (write.refId === refId && text && createdAt && !commentsById.has(id))
      commentsById.set(id, { id, authorId: userId, text, read: false, createdAt });
  }
  return {
    comments: await addAuthorNames(sql, [...commentsById.values()]),
    unreadIds: [...unreadIds],
  };
}

/** Returns the text that was typed for the record `refId` and not sent, or an empty string. */
export async function readCommentDraft(sql: Reader, refId: string): Promise<string> {
  const draft = await readDraft<{ text: string }>(sql, 'comment', refId);
  return draft?.text ?? '';
}
