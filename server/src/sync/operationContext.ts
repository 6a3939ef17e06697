// What the handler of an operation is given, and the rules that all handlers share.
import { randomUUID } from 'node:crypto';
import { canManageOwnRecords } from '../../../src/domain/access';
import type { Day, Instant } from '../../../src/domain/days';
import type { Flag } from '../../../src/domain/flags';
import type { Language } from '../../../src/domain/languages';
import type { CheckedRecords, OperationKind } from '../../../src/domain/operations';
import { Problem } from '../../../src/domain/problems';
import type { Member } from '../../../src/domain/teams';
import type { Ledger } from '../ledger/ledger';
import type { AccessScope } from '../teams/access';

/** What is known of a push before its first read. */
export interface PreloadScope {
  ledger: Ledger;
  sender: Pick<Member, 'id'>;
}

/** What the operations of one push have in common. */
export interface Batch extends PreloadScope {
  sender: Member;
  /** The sender's time zone. */
  zone: string;
  language: Language;
  accessScope: AccessScope;
  now: Instant;
  /** The sender's days whose distance must be worked out again before saving. */
  movedDays: Set<Day>;
}

export interface OperationContext extends Batch {
  /** When the user did it; never later than `now`. */
  at: Instant;
  replay: boolean;
  /** What is wrong with the phone's clock, given the latest time in the record. */
  clockFlags(recordedAt?: Instant): Flag[];
}

/** The record that an operation was about, or how many pings it kept. */
export type Receipt = { id: string } | { kept: number };

export interface Handler<K extends OperationKind> {
  summary: string;
  /** Reads at once what these records will need, so that a backlog takes few statements. */
  preload?(records: CheckedRecords[K][], scope: PreloadScope): Promise<void>;
  /** Changes only the ledger's tables, so that a refusal can be taken back. */
  apply(record: CheckedRecords[K], context: OperationContext): Promise<Receipt>;
}

/** Nobody clocks in, visits or reports in another's name. */
export function requireOwn({ userId }: { userId?: string }, { sender }: Batch): void {
  if (userId !== undefined && userId !== sender.id)
    throw new Problem('not_found', { field: 'userId' });
}

/** Returns `record` if its owner is below the sender. Only an admin manages their own records. */
export async function requireManagedRecord<T extends { userId: string }>(
  record: T | null,
  field: string,
  { sender, accessScope }: Batch,
): Promise<T> {
  const visibleRecord = await accessScope.require(record, field);
  if (visibleRecord.userId === sender.id && !canManageOwnRecords(sender))
    throw new Problem('managers_only');
  return visibleRecord;
}

/** The id for a new record that is matched by what it is: the phone's, unless another record has it. */
export async function unusedId(
  table: { one(match: { id: string }): Promise<object | null> },
  id?: string,
): Promise<string> {
  return id !== undefined && !(await table.one({ id })) ? id : randomUUID();
}
