// These actions need the server, because the stops of other members are not stored locally. Each
// can be repeated after a failure, and then moves the remaining records.
import type {
  CustomerHandover,
  Deactivation,
  HandoverCounts,
  HandoverResult,
  StopHandover,
} from '../domain/handover';
import { LIMITS } from '../domain/limits';
import type { Book } from './book';
import { readUnsent } from './outbox/entries';

/** Receives the totals moved so far, after each request. */
type ProgressListener = (totals: HandoverCounts) => void;

/** Repeats each of `requests` until it has no more chunks, then starts a pull of the changes. */
async function sendChunks(
  book: Book,
  requests: readonly (() => Promise<HandoverResult>)[],
  onProgress?: ProgressListener,
): Promise<HandoverCounts> {
  // The server must have the user's queued customers and stops in order to move them.
  const queuedOperations = await book.db.read((sql) =>
    readUnsent(sql, "state = 'waiting' AND kind IN ('customers', 'plans')"),
  );
  if (queuedOperations.length > 0) await book.sync.run();

  const totals = { customerCount: 0, stopCount: 0 };
  try {
    for (const sendRequest of requests) {
      let hasMore = true;
      while (hasMore) {
        const result = await sendRequest();
        totals.customerCount += result.customerCount;
        totals.stopCount += result.stopCount;
        hasMore = result.hasMore;
        onProgress?.({ ...totals });
      }
    }
    return totals;
  } finally {
    void book.sync.run();
  }
}

/** Accepts any number of `customerIds`. */
export function handOverCustomers(
  book: Book,
  { customerIds, ownerId }: CustomerHandover,
  onProgress?: ProgressListener,
): Promise<HandoverCounts> {
  const requests = [];
  for (let offset = 0; offset < customerIds.length; offset += LIMITS.handoverChunk) {
    const chunk = customerIds.slice(offset, offset + LIMITS.handoverChunk);
    requests.push(() => book.backend.handOverCustomers({ customerIds: chunk, ownerId }));
  }
  return sendChunks(book, requests, onProgress);
}

export function handOverStops(book: Book, handover: StopHandover): Promise<HandoverCounts> {
  return sendChunks(book, [() => book.backend.handOverStops(handover)]);
}

export function deactivateMember(
  book: Book,
  id: string,
  deactivation: Deactivation,
): Promise<HandoverCounts> {
  return sendChunks(book, [() => book.backend.deactivateMember(id, deactivation)]);
}
