import type { Instant } from '../../domain/days';
import { isRemoval } from '../../domain/fields';
import type { OperationKind, SentRecords } from '../../domain/operations';
import { IN_LIST, type Transaction } from '../store/database';
import { readNote, writeNote } from '../store/notes';
import { addOverlays, type Overlay } from '../store/overlays';
import { readUnsent, subjectOf, type OutboxEntry, type Subject } from './entries';
import { discardOperations } from './failures';

/** One thing that the user did, as the server will hear of it. */
export type Outgoing = {
  [K in OperationKind]: { kind: K; record: SentRecords[K] };
}[OperationKind] & {
  /** The record's local key: its id, `periodKey` or `stopKey`. */
  key: string;
  /** How local records look until a pull confirms the operation. */
  overlays?: Overlay[];
  /** Records whose unsent prerequisites must reach the server first. */
  needs?: Subject[];
  /** Operations that need this record wait for this one: true of a new customer, not of an edit. */
  prerequisite?: boolean;
  /** It says all there is to say, so the record's earlier unsent operations are dropped. */
  supersedes?: boolean;
  /** Photos to upload once the record is on the server. */
  photoIds?: string[];
};

/**
 * Adds an operation to the outbox and shows its effect, within the caller's transaction. If the
 * server has refused an earlier operation on the same record, this one is its correction: the two
 * become one, in the refused one's place in the queue.
 */
export async function enqueue(
  tx: Transaction,
  outgoing: Outgoing,
  by: { id: string; now: Instant },
): Promise<void> {
  const subject = subjectOf(outgoing.kind, outgoing.key);
  const earlier = await readUnsent(tx, 'subject = ?', [subject]);
  const { dropped, merged } = replacedBy(outgoing, earlier);
  const replaced = [...dropped, ...merged];
  // What waits for a replaced operation must stay behind its replacement.
  const place = replaced.find(({ state, prerequisite }) => state === 'failed' || prerequisite)?.seq;
  await discardOperations(tx, dropped);
  if (place !== undefined) await foldInto(tx, place, merged);

  const parts = [...merged, outgoing];
  const record = JSON.stringify(Object.assign({}, ...parts.map((part) => part.record)));
  // Pings are queued whenever a sync runs, so they say nothing of when the user last made a record.
  const ranBackMs = outgoing.kind === 'pings' ? 0 : await storeActionTime(tx, by.now);
  await tx.run(
    `INSERT INTO outbox (seq, id, kind, subject, needs, prerequisite, at, ran_back_ms, record)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      place ?? null,
      by.id,
      outgoing.kind,
      subject,
      JSON.stringify([...new Set(parts.flatMap(({ needs }) => needs ?? []))]),
      Number([...replaced, outgoing].some(({ prerequisite }) => prerequisite)),
      by.now,
      Math.max(ranBackMs, ...replaced.map((entry) => entry.ranBackMs)),
      record,
    ],
  );

  const overlays = (outgoing.overlays ?? []).map((overlay) => ({ ...overlay, operationId: by.id }));
  await addOverlays(tx, overlays);
  if (outgoing.supersedes || isRemoval(outgoing.record)) {
    await tx.run(
      "UPDATE photos SET state = 'taken', error = NULL WHERE subject = ? AND instr(?, id) = 0",
      [subject, record],
    );
  }
  if (outgoing.photoIds?.length) {
    await tx.run(
      `UPDATE photos SET state = 'waiting', subject = ? WHERE state = 'taken' AND id IN ${IN_LIST}`,
      [subject, JSON.stringify(outgoing.photoIds)],
    );
  }
}

/** Which of the record's unsent operations a new one makes void, and which it takes in. */
function replacedBy(
  outgoing: Outgoing,
  earlier: OutboxEntry[],
): { dropped: OutboxEntry[]; merged: OutboxEntry[] } {
  if (outgoing.supersedes) return { dropped: earlier, merged: [] };
  const refusedAt = earlier.findIndex(({ state }) => state === 'failed');
  // Batches of pings add up: a later one corrects nothing.
  const corrected = refusedAt < 0 || outgoing.kind === 'pings' ? [] : earlier.slice(refusedAt);
  // A removal and an edit do not blend: archiving after a refused deletion must not delete again.
  const voided = isRemoval(outgoing.record)
    ? corrected.length
    : corrected.map(({ record }) => isRemoval(record)).lastIndexOf(true) + 1;
  return { dropped: corrected.slice(0, voided), merged: corrected.slice(voided) };
}

/** Removes operations and hands their overlays to the one that will take place `seq`. */
async function foldInto(
  tx: Transaction,
  seq: number,
  entries: readonly OutboxEntry[],
): Promise<void> {
  const places = JSON.stringify(entries.map((entry) => entry.seq));
  await tx.run(`UPDATE overlays SET operation = ? WHERE operation IN ${IN_LIST}`, [seq, places]);
  await tx.run(`DELETE FROM outbox WHERE seq IN ${IN_LIST}`, [places]);
}

/** Stores `now` as the time of the latest action. Returns the milliseconds by which it precedes the previous one, or 0. */
export async function storeActionTime(tx: Transaction, now: Instant): Promise<number> {
  const last = (await readNote(tx, 'lastRecordAt')) ?? now;
  await writeNote(tx, 'lastRecordAt', now);
  return Math.max(0, Date.parse(last) - Date.parse(now));
}
