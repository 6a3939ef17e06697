import { BackendError, failureOf } from '../../api/backendError';
import { toInstant } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import { HELD_STATUS, type Operation, type OperationResult } from '../../domain/operations';
import type { ErrorBody } from '../../domain/problems';
import { dependenciesOf, heldBack } from '../outbox/dependencies';
import { readUnsent, type OutboxEntry } from '../outbox/entries';
import { IN_LIST, type Transaction } from '../store/database';
import { readNote, writeNote } from '../store/notes';
import type { RestList } from './backoff';
import type { SyncLink } from './link';

/** A character of JSON takes at most three bytes; the rest is room for the operations' own fields. */
const PUSH_CHARACTERS = LIMITS.pushBytes / 4;

/** Sends the outbox in order, as few requests as the connection allows. */
export class Pusher {
  private batchSize: number = LIMITS.pushRecords;

  constructor(
    private readonly link: SyncLink,
    private readonly resting: RestList,
  ) {}

  /** Offers each operation that can go once, and answers with how many the server took. */
  async pushAll(): Promise<number> {
    const { db, backend } = this.link;
    const offered = new Set<string>();
    let accepted = 0;
    for (;;) {
      const [entries, mark] = await db.read(
        async (sql) => [await readUnsent(sql), await readNote(sql, 'mark')] as const,
      );
      const operations = this.nextBatch(entries, offered);
      const [first] = operations;
      if (!first) return accepted;

      try {
        const answer = await backend.push({ operations, mark });
        await db.write(async (tx) => {
          await writeNote(tx, 'mark', answer.mark);
          accepted += await this.storeResults(tx, answer.results);
        });
        operations.forEach(({ id }) => offered.add(id));
        this.batchSize = Math.min(LIMITS.pushRecords, Math.ceil(this.batchSize * 1.25));
      } catch (error) {
        if (!mayBlameBatch(error)) throw error;
        if (operations.length > 1) this.batchSize = Math.ceil(operations.length / 2);
        else {
          offered.add(first.id);
          await db.write((tx) =>
            this.storeFailure(tx, first.id, error.failure === 'refused', error.body),
          );
        }
        if (error.failure === 'timed_out' || error.failure === 'busy') throw error;
      }
    }
  }

  private nextBatch(entries: readonly OutboxEntry[], offered: ReadonlySet<string>): Operation[] {
    const isStuck = ({ id, state }: OutboxEntry): boolean =>
      state === 'failed' || offered.has(id) || this.resting.has(id);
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
    results: readonly OperationResult[],
  ): Promise<number> {
    const sent: string[] = [];
    for (const { id, status, error } of results) {
      if (status < 300) sent.push(id);
      else if (status !== HELD_STATUS)
        await this.storeFailure(tx, id, failureOf(status, error) === 'refused', error);
    }
    await tx.run(
      `UPDATE outbox SET state = 'sent', error = NULL, sent_at = ? WHERE id IN ${IN_LIST}`,
      [toInstant(this.link.clock.now()), JSON.stringify(sent)],
    );
    return sent.length;
  }

  private storeFailure(
    tx: Transaction,
    id: string,
    refused: boolean,
    error?: ErrorBody,
  ): Promise<void> {
    if (!refused) this.resting.add(id);
    return tx.run('UPDATE outbox SET state = ?, error = ? WHERE id = ?', [
      refused ? 'failed' : 'waiting',
      error ? JSON.stringify(error) : null,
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
