import { REQUIRED_IMPORT_FIELDS, type ImportKind } from '../../../../src/domain/imports';
import { foldText } from '../../../../src/domain/text';
import { decodeChunk, type EncodedChunk } from '../chunks';
import { createIdentity } from '../identity';
import type { StoredRecord } from '../storedRecords';
import { matchRows, type Candidate, type MatchableRow, type RowMatches } from './matchRows';
import type { ParsedRow } from './parseFile';

export interface ImportPlan extends RowMatches {
  /** The unmatched rows that have every required field. */
  newRecordCount: number;
  /** The folded category names of the file. */
  categoryKeys: Set<string>;
}

function createCandidate(record: StoredRecord): Candidate {
  const { id, codeKey } = record;
  const currentIdentity = createIdentity(record);
  if ('unit' in record) return { id, codeKey, identity: currentIdentity, laterIdentities: [] };

  const { phone, createdBy, earlierPins, importState } = record;
  const isAddedInApp = createdBy !== null || !importState;
  return {
    id,
    codeKey,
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

/** Matches the rows of a file to the team's records: by code, and the remaining ones by identity. */
export async function planImport(input: {
  kind: ImportKind;
  rowChunks: EncodedChunk<ParsedRow>[];
  recordChunks: EncodedChunk<StoredRecord>[];
}): Promise<ImportPlan> {
  const { kind, rowChunks, recordChunks } = input;
  const unmatchedCodeKeys = new Set(
    Array.from(iterateItems(recordChunks), ({ codeKey }) => codeKey),
  );
  const rows: (MatchableRow & { isComplete: boolean })[] = [];
  const rowCountsByName = new Map<string, number>();
  const categories = new Set<string>();
  for (const { rowNumber, codeKey, values } of iterateItems(rowChunks)) {
    const identity = createIdentity(values);
    rowCountsByName.set(identity.name, (rowCountsByName.get(identity.name) ?? 0) + 1);
    if (values.category) categories.add(values.category);

    if (codeKey !== null && unmatchedCodeKeys.has(codeKey)) {
      unmatchedCodeKeys.delete(codeKey);
    } else {
      const isComplete = REQUIRED_IMPORT_FIELDS[kind].every((field) => field in values);
      rows.push({ rowNumber, codeKey, identity, phone: values.phone, isComplete });
    }
  }

  const hasCodelessRows = rows.some(({ codeKey }) => codeKey === null);
  const candidates: Candidate[] = [];
  for (const record of iterateItems(recordChunks)) {
    const isMatchable =
      record.codeKey === null || (hasCodelessRows && unmatchedCodeKeys.has(record.codeKey));
    if (!isMatchable) continue;
    const candidate = createCandidate(record);
    const identities = [candidate.identity, ...candidate.laterIdentities];
    if (identities.some(({ name }) => rowCountsByName.has(name))) candidates.push(candidate);
  }

  const matches = matchRows(rows, candidates, rowCountsByName);
  const newRows = rows.filter(
    ({ rowNumber, isComplete }) =>
      isComplete &&
      !matches.recordIds.has(rowNumber) &&
      !matches.ambiguousRowNumbers.has(rowNumber),
  );
  const categoryKeys = new Set(Array.from(categories, foldText));
  return { ...matches, newRecordCount: newRows.length, categoryKeys };
}
