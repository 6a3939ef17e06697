import type { Instant } from '../domain/days';
import type { FlagStatus } from '../domain/flagReview';
import type { Book } from './book';
import { readWritesSince } from './outbox/snapshots';
import type { Reader } from './store/database';

export function setFlagStatus(
  book: Book,
  flagIds: readonly string[],
  status: FlagStatus,
): Promise<void> {
  return book.act(({ sendBatch }) =>
    sendBatch(flagIds.map((id) => ({ kind: 'flags', key: id, record: { id, status } }))),
  );
}

/** Returns, by flag id, the statuses that a list requested at `requestedAt` may not include. */
export async function readPendingStatuses(
  sql: Reader,
  requestedAt: Instant | null,
): Promise<Map<string, FlagStatus>> {
  const reviews = await readWritesSince(sql, 'flags', requestedAt);
  return new Map(reviews.map(({ id, status }) => [id, status]));
}
