import type { Instant } from '../../domain/days';
import type { OperationKind, SentRecords } from '../../domain/operations';
import type { ErrorBody } from '../../domain/problems';
import type { SqlValue } from '../platform';
import type { Reader } from '../store/database';

/** Names the record that an operation writes: its kind and its local key. */
export type Subject = `${OperationKind}:${string}`;

export const subjectOf = (kind: OperationKind, key: string): Subject => `${kind}:${key}`;

/** An operation that the server has not accepted yet. */
export type OutboxEntry = {
  [K in OperationKind]: { kind: K; record: SentRecords[K] };
}[OperationKind] & {
  seq: number;
  id: string;
  subject: Subject;
  needs: Subject[];
  prerequisite: boolean;
  at: Instant;
  ranBackMs: number;
  /** `failed` waits for the user, unless it is a replay; `waiting` is sent without a tap, even when it has an error. */
  state: 'waiting' | 'failed';
  replay: boolean;
  error: ErrorBody | null;
};

export const UNSENT = "state IN ('waiting', 'failed')";

interface Row {
  needs: string;
  prerequisite: number;
  replay: number;
  error: string | null;
  record: string;
}

/** The unsent operations in the order of sending, narrowed by an SQL `condition`. */
export async function readUnsent(
  sql: Reader,
  condition = '1',
  params: SqlValue[] = [],
): Promise<OutboxEntry[]> {
  const rows = await sql.all<Row>(
    `SELECT seq, id, kind, subject, needs, prerequisite, at, ran_back_ms AS ranBackMs, state, replay, error, record
     FROM outbox WHERE ${UNSENT} AND ${condition} ORDER BY seq`,
    params,
  );
  return rows.map(
    (row) =>
      ({
        ...row,
        needs: JSON.parse(row.needs),
        prerequisite: row.prerequisite === 1,
        replay: row.replay === 1,
        error: JSON.parse(row.error ?? 'null'),
        record: JSON.parse(row.record),
      }) as OutboxEntry,
  );
}

/** Returns the operation on the record `key` that the server rejected, or null. */
export async function readFailedOperation(
  sql: Reader,
  kind: OperationKind,
  key: string,
): Promise<OutboxEntry | null> {
  const [entry] = await readUnsent(sql, "state = 'failed' AND subject = ?", [subjectOf(kind, key)]);
  return entry ?? null;
}

/** Each record with something unsent, its photos included. A failure outranks a wait. */
export async function readUnsentSubjects(sql: Reader): Promise<Map<Subject, OutboxEntry['state']>> {
  const rows = await sql.all<Pick<OutboxEntry, 'subject' | 'state'>>(
    `SELECT subject, min(state) AS state FROM (
       SELECT subject, state FROM outbox WHERE ${UNSENT}
       UNION ALL SELECT subject, state FROM photos WHERE ${UNSENT}
     ) GROUP BY subject`,
  );
  return new Map(rows.map(({ subject, state }) => [subject, state]));
}
