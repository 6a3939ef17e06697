import type { Instant } from '../../domain/days';
import type { ErrorBody } from '../../domain/problems';
import { dependenciesOf } from '../outbox/dependencies';
import { readUnsent, UNSENT, type OutboxEntry, type Subject } from '../outbox/entries';
import type { Reader } from '../store/database';
import { readNames, summarizeEntry, summarizePhotos, type ChangeSummary } from './summaries';

/** One outbox operation, or the photos of one record that share a state and an error. */
export type QueueItem = {
  key: string;
  state: OutboxEntry['state'];
  summary: ChangeSummary;
  error: ErrorBody | null;
  /** The operation with an error that must succeed before this item is sent. */
  blockedBy?: ChangeSummary;
} & ({ entry: OutboxEntry } | { photoIds: string[] });

interface PhotoGroupRow {
  subject: Subject;
  state: OutboxEntry['state'];
  errorJson: string | null;
  idsJson: string;
}

/** Maps each operation that has an error, or transitively depends on one that has, to the root cause. */
function findRootCauses(entries: readonly OutboxEntry[]): Map<OutboxEntry, OutboxEntry> {
  const rootCauses = new Map<OutboxEntry, OutboxEntry>();
  for (const [entry, dependencies] of dependenciesOf(entries)) {
    const inherited = dependencies.map((dependency) => rootCauses.get(dependency)).find(Boolean);
    if (entry.state === 'failed') rootCauses.set(entry, entry);
    else if (inherited || entry.error) rootCauses.set(entry, inherited ?? entry);
  }
  return rootCauses;
}

/** Reads all unsent operations in send order, followed by the unsent photos. */
export async function readQueue(sql: Reader, timeZone: string): Promise<QueueItem[]> {
  const entries = await readUnsent(sql);
  const photoGroups = await sql.all<PhotoGroupRow>(
    `SELECT subject, state, error AS errorJson, json_group_array(id) AS idsJson
     FROM photos WHERE ${UNSENT} GROUP BY subject, state, error ORDER BY min(rowid)`,
  );
  const subjects = [...entries, ...photoGroups].map(({ subject }) => subject);
  const names = await readNames(sql, subjects);
  const summarize = (entry: OutboxEntry): ChangeSummary => summarizeEntry(entry, names, timeZone);
  const rootCauses = findRootCauses(entries);
  const rootCausesBySubject = new Map(
    [...rootCauses].map(([entry, rootCause]) => [entry.subject, rootCause]),
  );

  const operationItems = entries.map((entry): QueueItem => {
    const rootCause = rootCauses.get(entry);
    return {
      key: entry.id,
      state: entry.state,
      summary: summarize(entry),
      error: entry.error,
      blockedBy: rootCause && rootCause !== entry ? summarize(rootCause) : undefined,
      entry,
    };
  });

  const photoItems = photoGroups.map(({ subject, state, errorJson, idsJson }): QueueItem => {
    const photoIds = JSON.parse(idsJson) as string[];
    const rootCause = rootCausesBySubject.get(subject);
    return {
      key: `photos ${subject} ${state} ${errorJson}`,
      state,
      summary: summarizePhotos(subject, photoIds.length, names),
      error: JSON.parse(errorJson ?? 'null') as ErrorBody | null,
      blockedBy: rootCause && state === 'waiting' ? summarize(rootCause) : undefined,
      photoIds,
    };
  });

  return [...operationItems, ...photoItems];
}

/** Reads when the server last accepted an operation that the outbox still retains. */
export async function readLastSentAt(sql: Reader): Promise<Instant | null> {
  const [row] = await sql.all<{ sentAt: Instant | null }>(
    'SELECT max(sent_at) AS sentAt FROM outbox',
  );
  return row?.sentAt ?? null;
}
