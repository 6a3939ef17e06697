import { REQUIRED_IMPORT_FIELDS, type ImportKind } from '../../../../src/domain/imports';
import { foldText } from '../../../../src/domain/text';
import { decodeChunk, type EncodedChunk } from '../chunks';
import { hashContent } from '../contentHash';
import { createIdentity, hashIdentity } from '../identity';
import type { ContentRecord, StoredRecord } from '../storedRecords';
import { closeRepeatedRows, matchExactly, type HashedRow } from './matchExactly';
import { matchProbably, type IdentifiedRow } from './matchProbably';
import { createIndex, resolveRow, type Candidate, type MatchState } from './matchState';
import type { ParsedRow } from './parseFile';

interface PlanInput {
  kind: ImportKind;
  rowChunks: EncodedChunk<ParsedRow>[];
  recordChunks: EncodedChunk<StoredRecord>[];
  /** Empty unless the file has the columns of an export. */
  contentChunks: EncodedChunk<ContentRecord>[];
}

export interface ImportPlan extends Pick<MatchState, 'recordIds' | 'ambiguousRowNumbers'> {
  /** The number of the row that a row repeats, by row number. */
  repeatedRows: Map<number, number>;
  /** The unmatched rows that have every required field. */
  newRecordCount: number;
  /** The folded category names of the file. */
  categoryKeys: Set<string>;
}

function createCandidate(record: StoredRecord): Candidate {
  const { id } = record;
  const hasCode = record.codeKey !== null;
  const currentIdentity = createIdentity(record);
  if ('unit' in record) return { id, hasCode, identity: currentIdentity, laterIdentities: [] };

  const { phone, createdBy, earlierPins, importState } = record;
  const isAddedInApp = createdBy !== null || !importState;
  return {
    id,
    hasCode,
    identity: importState ? createIdentity(importState) : currentIdentity,
    laterIdentities: [currentIdentity].concat(
      earlierPins.map((pin) => ({ ...currentIdentity, pin })),
    ),
    appEntry: isAddedInApp ? { identity: currentIdentity, phone } : undefined,
  };
}

function* iterateItems<T>(chunks: readonly EncodedChunk<T>[]): Generator<T> {
  for (const chunk of chunks) yield* decodeChunk(chunk);
}

function* iterateIdentifiedRows({ rowChunks }: PlanInput): Generator<IdentifiedRow> {
  for (const { rowNumber, codeKey, values } of iterateItems(rowChunks)) {
    const identity = createIdentity(values);
    yield { rowNumber, hasCode: codeKey !== null, identity, phone: values.phone };
  }
}

/** Matches each row without a code to a record that equals it in every field, as in an export. */
function matchByContent(state: MatchState, { kind, rowChunks, contentChunks }: PlanInput): void {
  if (contentChunks.length === 0) return;
  const findByHash = createIndex(iterateItems(contentChunks), ({ contentHash }) => [contentHash]);
  for (const { rowNumber, codeKey, values } of iterateItems(rowChunks)) {
    const record = codeKey === null && findByHash(hashContent(kind, values)).pop();
    if (record) resolveRow(state, { rowNumber, hasCode: false }, [record]);
  }
}

/** Matches the rows of a file to the team's records: by code, by content, and then by identity. */
export async function planImport(input: PlanInput): Promise<ImportPlan> {
  const { kind, rowChunks, recordChunks } = input;
  const unmatchedCodeKeys = new Set(
    Array.from(iterateItems(recordChunks), ({ codeKey }) => codeKey),
  );
  const rows: (HashedRow & { isComplete: boolean })[] = [];
  const categories = new Set<string>();
  for (const { rowNumber, codeKey, values } of iterateItems(rowChunks)) {
    if (values.category) categories.add(values.category);
    if (codeKey !== null && unmatchedCodeKeys.has(codeKey)) {
      unmatchedCodeKeys.delete(codeKey);
    } else {
      rows.push({
        rowNumber,
        hasCode: codeKey !== null,
        identityHash: hashIdentity(createIdentity(values)),
        isComplete: REQUIRED_IMPORT_FIELDS[kind].every((field) => field in values),
      });
    }
  }

  const state: MatchState = {
    openRowNumbers: new Set(rows.map(({ rowNumber }) => rowNumber)),
    recordIds: new Map(),
    matchedIds: new Set(),
    ambiguousRowNumbers: new Set(),
  };
  const hasCodelessRows = rows.some(({ hasCode }) => !hasCode);

  /** Yields the unmatched records that an open row could match. */
  function* iterateCandidates(): Generator<Candidate> {
    if (state.openRowNumbers.size === 0) return;
    for (const record of iterateItems(recordChunks)) {
      const isMatchable =
        record.codeKey === null || (hasCodelessRows && unmatchedCodeKeys.has(record.codeKey));
      if (isMatchable && !state.matchedIds.has(record.id)) yield createCandidate(record);
    }
  }

  matchByContent(state, input);
  matchExactly(state, rows, iterateCandidates());
  const repeatedRows = closeRepeatedRows(state, rows);
  matchProbably(state, () => iterateIdentifiedRows(input), iterateCandidates());

  const { recordIds, ambiguousRowNumbers } = state;
  const newRecordCount = rows.filter(
    ({ rowNumber, isComplete }) =>
      isComplete &&
      !recordIds.has(rowNumber) &&
      !ambiguousRowNumbers.has(rowNumber) &&
      !repeatedRows.has(rowNumber),
  ).length;
  const categoryKeys = new Set(Array.from(categories, foldText));
  return { recordIds, ambiguousRowNumbers, repeatedRows, newRecordCount, categoryKeys };
}
