// Other members' records are not stored locally, so writes to them have no overlay. A screen applies
// those writes to the server's response instead, until a later response includes them.
import type { Instant } from '../../domain/days';
import type { OperationKind, SentRecords } from '../../domain/operations';
import type { Reader } from '../store/database';
import { UNSENT } from './entries';

/** A server response, with the device time at which its request was sent. */
export type Snapshot<Response> = Response & { requestedAt: Instant };

/**
 * Returns the records of `kind` that a snapshot may lack, oldest first: the unsent ones, and those
 * sent since `requestedAt`. Pass null if there is no snapshot.
 */
export async function readWritesSince<K extends OperationKind>(
  sql: Reader,
  kind: K,
  requestedAt: Instant | null,
): Promise<SentRecords[K][]> {
  const rows = await sql.all<{ record: string }>(
    `SELECT record FROM outbox WHERE kind = ? AND (${UNSENT} OR sent_at >= ?) ORDER BY seq`,
    [kind, requestedAt],
  );
  return rows.map(({ record }) => JSON.parse(record) as SentRecords[K]);
}
