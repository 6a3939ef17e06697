import type { Instant } from '../../domain/days';
import type { Transaction } from '../store/database';
import { addOverlays } from '../store/overlays';
import { enqueue, storeActionTime, type Outgoing } from './enqueue';
import { readUnsent, subjectOf } from './entries';

export type BatchOperation = Outgoing & {
  prerequisite?: never;
  supersedes?: never;
  photoIds?: never;
};

/**
 * Equivalent to calling `enqueue` for each operation of `batch`, with a number of SQL statements
 * that does not depend on its length. Each operation must have a different `key`.
 */
export async function enqueueBatch(
  tx: Transaction,
  batch: readonly BatchOperation[],
  { createId, now }: { createId(): string; now: Instant },
): Promise<void> {
  const failedEntries = await readUnsent(tx, "state = 'failed'");
  const failedSubjects = new Set(failedEntries.map(({ subject }) => subject));

  const rows = [];
  const overlays = [];
  for (const operation of batch) {
    const { kind, key, record, needs = [] } = operation;
    const id = createId();
    const subject = subjectOf(kind, key);
    if (failedSubjects.has(subject)) {
      // `enqueue` merges the operation with the failed one that it corrects.
      await enqueue(tx, operation, { id, now });
      continue;
    }
    rows.push({ id, kind, subject, needs, record });
    for (const overlay of operation.overlays ?? []) overlays.push({ ...overlay, operationId: id });
  }

  await tx.run(
    `INSERT INTO outbox (id, kind, subject, needs, record, prerequisite, at, ran_back_ms)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'subject', value -> 'needs', value -> 'record', 0, ?, ?
     FROM json_each(?) ORDER BY key`,
    [now, await storeActionTime(tx, now), JSON.stringify(rows)],
  );
  await addOverlays(tx, overlays);
}
