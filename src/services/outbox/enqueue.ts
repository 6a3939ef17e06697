import type { Instant } from '../../domain/days';
import type { OperationKind, SentRecords } from '../../domain/operations';
import { IN_LIST, type Transaction } from '../store/database';
import { readNote, writeNote } from '../store/notes';
import { addOverlay, type Overlay } from '../store/overlays';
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
  const refused = earlier.find(({ state }) => state === 'failed');
  const corrected =
    refused && !outgoing.supersedes ? earlier.filter(({ seq }) => seq >= refused.seq) : [];
  if (outgoing.supersedes) await discardOperations(tx, earlier);
  else if (refused) await foldInto(tx, refused.seq, corrected);

  const parts = [...corrected, outgoing];
  const replaced = outgoing.supersedes ? earlier : corrected;
  // Pings are queued whenever a sync runs, so they say nothing of when the user last made a record.
  const ranBackMs = outgoing.kind === 'pings' ? 0 : await noteClock(tx, by.now);
  await tx.run(
    `INSERT INTO outbox (seq, id, kind, subject, needs, prerequisite, at, ran_back_ms, record)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      refused?.seq ?? null,
      by.id,
      outgoing.kind,
      subject,
      JSON.stringify(parts.flatMap(({ needs }) => needs ?? [])),
      Number(parts.some(({ prerequisite }) => prerequisite)),
      by.now,
      Math.max(ranBackMs, ...replaced.map((entry) => entry.ranBackMs)),
      JSON.stringify(Object.assign({}, ...parts.map(({ record }) => record))),
    ],
  );

  for (const { seq } of await tx.all<{ seq: number }>('SELECT seq FROM outbox WHERE id = ?', [
    by.id,
  ])) {
    for (const overlay of outgoing.overlays ?? []) await addOverlay(tx, seq, overlay);
  }
  if (outgoing.photoIds?.length) {
    await tx.run(
      `UPDATE photos SET state = 'waiting', subject = ? WHERE state = 'taken' AND id IN ${IN_LIST}`,
      [subject, JSON.stringify(outgoing.photoIds)],
    );
  }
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

/** Notes the time of this record, and answers how far the clock has gone back since the last. */
async function noteClock(tx: Transaction, now: Instant): Promise<number> {
  const last = (await readNote(tx, 'lastRecordAt')) ?? now;
  await writeNote(tx, 'lastRecordAt', now);
  return Math.max(0, Date.parse(last) - Date.parse(now));
}
