import type { Guidance } from '../domain/guidance';
import type { Book } from './book';
import type { Reader } from './store/database';
import { findRecords, recordsById } from './store/records';

/** `author` is null until the pull that brings the member. */
export type SignedGuidance = Guidance & { author: string | null };

/** Newest first. */
export async function readUnreadGuidance(sql: Reader): Promise<SignedGuidance[]> {
  return signed(sql, await findRecords(sql, 'guidance', 'WHERE read = 0 ORDER BY created_at DESC'));
}

/** The comments on one visit or report, oldest first. */
export async function readGuidanceOn(sql: Reader, refId: string): Promise<SignedGuidance[]> {
  return signed(
    sql,
    await findRecords(sql, 'guidance', 'WHERE ref_id = ? ORDER BY created_at', [refId]),
  );
}

async function signed(sql: Reader, comments: readonly Guidance[]): Promise<SignedGuidance[]> {
  const authors = await recordsById(
    sql,
    'members',
    comments.map(({ authorId }) => authorId),
  );
  return comments.map((one) => ({ ...one, author: authors.get(one.authorId)?.name ?? null }));
}

/** Marks what was written to this user about one visit or report as read. */
export function markGuidanceRead(book: Book, refId: string): Promise<void> {
  return book.act(async ({ tx, user, send }) => {
    const unread = await findRecords(tx, 'guidance', 'WHERE ref_id = ? AND read = 0', [refId]);
    for (const { id } of unread.filter(({ userId }) => userId === user.id)) {
      await send({
        kind: 'guidance',
        key: id,
        record: { id, read: true },
        overlays: [{ collection: 'guidance', key: id, patch: { read: true } }],
      });
    }
  });
}
