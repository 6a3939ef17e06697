import { BackendError, failureOf } from '../../api/backendError';
import { toInstant } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import { HELD_STATUS, type Operation, type OperationResult } from '../../domain/operations';
import { dependenciesOf, heldBack } from '../outbox/dependencies';
import { readUnsent, type OutboxEntry } from '../outbox/entries';
import { IN_LIST, type Transaction } from '../store/database';
import { readNote, writeNote } from '../store/notes';
import type { BackoffList } from './backoff';
import type { SyncLink } from './link';

/** A character of JSON takes at most three bytes; the rest is room for the operations' own fields. */
const PUSH_CHARACTERS = LIMITS.pushBytes / 4;

/** Sends the outbox in order, as few requests as the connection allows. */
export class Pusher {
  private batchSize: number = LIMITS.pushRecords;

  constructor(
    private readonly link: SyncLink,
    private readonly backoffList: BackoffList,
  ) {}

  /** Offers each operation that can go once, and reports how many of each batch the server took. */
  async pushAll(onBatch: (accepted: number) => void): Promise<void> {
    const { db, backend } = this.link;
    const offered = new Set<string>();
    for (;;) {
      const [entries, mark] = await db.read(
        async (sql) => [await readUnsent(sql), await readNote(sql, 'mark')] as const,
      );
      const operations = this.nextBatch(entries, offered);
      const [first] = operations;
      if (!first) return;

      try {
        const answer = await backend.push({ operations, mark });
        const accepted = await db.write(async (tx) => {
          await writeNote(tx, 'mark', answer.mark);
          return this.storeResults(tx, operations, answer.results);
        });
        onBatch(accepted);
        operations.forEach(({ id }) => offered.add(id));
        this.batchSize = Math.min(LIMITS.pushRecords, Math.ceil(this.batchSize * 1.25));
      } catch (error) {
        if (!mayBlameBatch(error)) throw error;
        if (operations.length > 1) this.batchSize = Math.ceil(operations.length / 2);
        else {
          offered.add(first.id);
          await db.write((tx) => this.storeFailure(tx, first, error));
        }
        if (error.failure === 'timed_out' || error.failure === 'busy') throw error;
      }
    }
  }

  private nextBatch(entries: readonly OutboxEntry[], offered: ReadonlySet<string>): Operation[] {
    // A refused replay was accepted once, and may only lack what a colleague's phone has yet to give back.
    const isStuck = ({ id, state, replay }: OutboxEntry): boolean =>
      (state === 'failed' && !replay) || offered.has(id) || this.backoffList.has(id);
    const stuck = new Set(entries.filter(isStuck));
    const held = heldBack(entries, (entry) => stuck.has(entry));
    const batch: Operation[] = [];
    let characters = 0;
    for (const [entry, earlier] of dependenciesOf(entries)) {
      if (stuck.has(entry) || held.has(entry)) continue;
      characters += JSON.stringify(entry.record).length;
      if (batch.length === this.batchSize || (batch.length > 0 && characters > PUSH_CHARACTERS))
        break;
      const { id, kind, record, at, ranBackMs, replay } = entry;
      batch.push({
        id,
        kind,
        record,
        at,
        ...(earlier.length > 0 && { after: earlier.map((one) => one.id) }),
        ...(ranBackMs > 0 && { ranBackMs }),
        ...(replay && { replay }),
      });
    }
    return batch;
  }

  private async storeResults(
    tx: Transaction,
    operations: readonly Operation[],
    results: readonly OperationResult[],
  ): Promise<number> {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const sent: string[] = [];
    for (const operation of operations) {
      const { status = HELD_STATUS, error } = resultsById.get(operation.id) ?? {};
      if (status < 300) sent.push(operation.id);
      else if (status !== HELD_STATUS)
        await this.storeFailure(tx, operation, new BackendError(failureOf(status, error), error));
    }
    await tx.run(
      `UPDATE outbox SET state = 'sent', error = NULL, sent_at = ? WHERE id IN ${IN_LIST}`,
      [toInstant(this.link.clock.now()), JSON.stringify(sent)],
    );
    return sent.length;
  }

  private storeFailure(
    tx: Transaction,
    { id, replay }: Operation,
    { isFinal, body }: BackendError,
  ): Promise<void> {
    if (!isFinal || replay) this.backoffList.add(id);
    return tx.run('UPDATE outbox SET state = ?, error = ? WHERE id = ?', [
      isFinal ? 'failed' : 'waiting',
      body ? JSON.stringify(body) : null,
      id,
    ]);
  }
}

/** Whether something in the batch may have caused the failure, so that a smaller one could pass. */
function mayBlameBatch(error: unknown): error is BackendError {
  if (!(error instanceof BackendError)) return false;
  return (
    error.failure === 'too_large' ||
    error.failure === 'timed_out' ||
    ['invalid', 'malformed', 'server_error'].includes(error.body?.code ?? '')
  );
}
