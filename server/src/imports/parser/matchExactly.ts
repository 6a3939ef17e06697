// These passes compare hashes, so the text of a large file and team is never all in memory.
import { hashIdentity } from '../identity';
import {
  createIndex,
  isAvailable,
  MAX_GROUP_SIZE,
  resolveRow,
  type Candidate,
  type MatchableRow,
  type MatchState,
  type RecordReference,
} from './matchState';

export interface HashedRow extends MatchableRow {
  identityHash: string;
}

interface HashedRecord extends RecordReference {
  identityHash: string;
}

function matchHashes(state: MatchState, rows: HashedRow[], records: HashedRecord[]): void {
  const findByHash = createIndex(records, ({ identityHash }) => [identityHash]);
  for (const row of rows) {
    if (!state.openRowNumbers.has(row.rowNumber)) continue;
    const matches = findByHash(row.identityHash)
      .slice(0, MAX_GROUP_SIZE)
      .filter((record) => isAvailable(state, row, record));
    const codelessMatches = matches.filter(({ hasCode }) => !hasCode);
    resolveRow(state, row, codelessMatches.length > 0 ? codelessMatches : matches);
  }
}

/** Matches rows to the identities of `candidates` as first imported, and then to their later ones. */
export function matchExactly(
  state: MatchState,
  rows: readonly HashedRow[],
  candidates: Iterable<Candidate>,
): void {
  const firstRecords: HashedRecord[] = [];
  const laterRecords: HashedRecord[] = [];
  for (const { id, hasCode, identity, laterIdentities } of candidates) {
    const firstHash = hashIdentity(identity);
    firstRecords.push({ id, hasCode, identityHash: firstHash });
    for (const identityHash of new Set(laterIdentities.map(hashIdentity))) {
      if (identityHash !== firstHash) laterRecords.push({ id, hasCode, identityHash });
    }
  }
  // Rows and records without a code have only their identity, so they pair up first.
  const orderedRows = rows.toSorted(
    (first, second) => Number(first.hasCode) - Number(second.hasCode),
  );
  matchHashes(state, orderedRows, firstRecords);
  matchHashes(state, orderedRows, laterRecords);
}

/**
 * Closes each open row without a code that has the identity of a matched or an earlier one. Returns
 * the number of that other row, by row number.
 */
export function closeRepeatedRows(
  state: MatchState,
  rows: readonly HashedRow[],
): Map<number, number> {
  const codelessRows = rows.filter(({ hasCode }) => !hasCode);
  const rowNumbersByHash = new Map<string, number>();
  for (const { rowNumber, identityHash } of codelessRows) {
    if (state.recordIds.has(rowNumber)) rowNumbersByHash.set(identityHash, rowNumber);
  }

  const repeatedRows = new Map<number, number>();
  for (const { rowNumber, identityHash } of codelessRows) {
    if (!state.openRowNumbers.has(rowNumber)) continue;
    const otherRowNumber = rowNumbersByHash.get(identityHash);
    if (otherRowNumber === undefined) {
      rowNumbersByHash.set(identityHash, rowNumber);
    } else {
      repeatedRows.set(rowNumber, otherRowNumber);
      state.openRowNumbers.delete(rowNumber);
    }
  }
  return repeatedRows;
}
