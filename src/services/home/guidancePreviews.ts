import type { Day } from '../../domain/days';
import { isUnreadByOwner, type GuidancePreview, type UnreadReplies } from '../../domain/guidance';
import { addAuthorNames } from '../guidance/reads';
import { readWritesSince, type Snapshot } from '../outbox/snapshots';
import type { Reader } from '../store/database';
import { findRecords, recordsById } from '../store/records';

/** `customerName` and `reportDate` are null if the referenced record is not stored locally. */
async function readUnreadComments(sql: Reader): Promise<GuidancePreview[]> {
  const comments = (await findRecords(sql, 'guidance', 'WHERE read = 0')).filter(isUnreadByOwner);
  if (comments.length === 0) return [];
  const visits = await recordsById(
    sql,
    'visits',
    comments.map(({ refId }) => refId),
  );
  const reports = await sql.all<{ id: string; date: Day }>(
    "SELECT data ->> 'id' AS id, date FROM reports",
  );
  return (await addAuthorNames(sql, comments)).map((comment) => ({
    ...comment,
    customerName: visits.get(comment.refId)?.customerName ?? null,
    reportDate: reports.find(({ id }) => id === comment.refId)?.date ?? null,
  }));
}

/** Returns `items` without the replies that the user has opened since `requestedAt`. */
async function omitOpenedReplies(
  sql: Reader,
  { items, requestedAt }: Snapshot<UnreadReplies>,
): Promise<GuidancePreview[]> {
  const writes = await readWritesSince(sql, 'guidance', requestedAt);
  return items.filter((reply) => !writes.some(({ id, read }) => read && id === reply.id));
}

/** Returns the unread comments on the user's records and the unread `replies`, newest first. */
export async function readGuidancePreviews(
  sql: Reader,
  replies?: Snapshot<UnreadReplies>,
): Promise<GuidancePreview[]> {
  const previews = await readUnreadComments(sql);
  if (replies) previews.push(...(await omitOpenedReplies(sql, replies)));
  return previews.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
