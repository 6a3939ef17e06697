// What the passes that match rows to stored records share. A record matches at most one row.
import type { Identity } from '../identity';

/** A row that has no code, or a code that no record has. */
export interface MatchableRow {
  rowNumber: number;
  hasCode: boolean;
}

export interface RecordReference {
  id: string;
  hasCode: boolean;
}

/** A stored record that a row could match. */
export interface Candidate extends RecordReference {
  /** As first imported; for a record that no import has matched, as it is now. */
  identity: Identity;
  /** Its identities since then, which an export may contain. */
  laterIdentities: Identity[];
  /** Set for a customer that was added in the app, whose pin and address no list has exactly. */
  appEntry?: { identity: Identity; phone: string };
}

export interface MatchState {
  /** The rows that no pass has decided on. */
  openRowNumbers: Set<number>;
  /** The id of the matched record, by row number. */
  recordIds: Map<number, string>;
  matchedIds: Set<string>;
  ambiguousRowNumbers: Set<number>;
}

/** Bounds the comparisons for one row. A larger group of similar records identifies none of them. */
export const MAX_GROUP_SIZE = 200;

/** Returns a function that finds the items with a key. */
export function createIndex<T>(
  items: Iterable<T>,
  listKeys: (item: T) => string[],
): (key: string) => T[] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return (key) => groups.get(key) ?? [];
}

/** A row with a new code cannot be a record that has another code. */
export function isAvailable(
  state: MatchState,
  row: MatchableRow,
  record: RecordReference,
): boolean {
  return !state.matchedIds.has(record.id) && !(row.hasCode && record.hasCode);
}

/** Records the match if `records` has exactly one. Several are ambiguous for a row with no code. */
export function resolveRow(
  state: MatchState,
  { rowNumber, hasCode }: MatchableRow,
  records: readonly { id: string }[],
): void {
  const [record] = records;
  if (!record) return;
  if (records.length === 1) {
    state.recordIds.set(rowNumber, record.id);
    state.matchedIds.add(record.id);
  } else if (!hasCode) {
    state.ambiguousRowNumbers.add(rowNumber);
  }
  state.openRowNumbers.delete(rowNumber);
}
