// What the customer import and the product import have in common.
import type { Instant } from '../../../src/domain/days';
import type { ImportField, ImportPreviewRow } from '../../../src/domain/imports';
import type { Language } from '../../../src/domain/languages';
import type { TeamCaller } from '../accounts/callers';
import type { EditTimes } from '../database/tables';
import type { Ledger } from '../ledger/ledger';
import type { ParsedRow } from './parser/parseFile';

export interface MatchedRow extends ParsedRow {
  /** The record that the row matched by its identity. Codes are looked up again for each chunk. */
  identityMatchId?: string;
}

export type RowOutcome =
  | { status: 'created' | 'updated' | 'unchanged'; preview: ImportPreviewRow; notices: string[] }
  | { status: 'problem'; row: number; message: string };

/** The admin who imports, and the time of the chunk. */
export interface ImportEditor extends TeamCaller {
  language: Language;
  now: Instant;
}

/** Writes one chunk to `ledger`. Records may have changed since the rows were matched. */
export type Importer = (
  ledger: Ledger,
  rows: MatchedRow[],
  editor: ImportEditor,
) => Promise<RowOutcome[]>;

/** Returns a function that finds a row's record among `records`, by code and then by identity. */
export function createRecordFinder<T extends { id: string }>(
  records: readonly T[],
  getCodeKey: (record: T) => string | null,
): (row: MatchedRow) => T | undefined {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const recordsByCode = new Map(records.map((record) => [getCodeKey(record), record]));
  return ({ codeKey, identityMatchId }) => {
    const identityMatch = identityMatchId ? recordsById.get(identityMatchId) : undefined;
    if (codeKey === null) return identityMatch;
    const isStillCodeless = identityMatch && getCodeKey(identityMatch) === null;
    return recordsByCode.get(codeKey) ?? (isStillCodeless ? identityMatch : undefined);
  };
}

export type FieldValues = Partial<Record<ImportField, string | number | boolean | null>>;

const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ');

/** Lists the values of `after` that differ from `before`. Empty values and whitespace do not count. */
export function listChanges(before: FieldValues, after: FieldValues): ImportPreviewRow['changes'] {
  return (Object.keys(after) as ImportField[])
    .filter((field) => after[field] !== before[field])
    .map((field) => ({
      field,
      before: String(before[field] ?? ''),
      after: String(after[field] ?? ''),
    }))
    .filter(
      (change) =>
        change.after !== '' &&
        collapseWhitespace(change.after) !== collapseWhitespace(change.before),
    );
}

/** Returns `record` with `edit` applied and timed, so that an older replayed edit cannot undo it. */
export function applyEdit<T extends { editTimes: EditTimes }>(
  record: T,
  edit: Partial<T>,
  now: Instant,
): T {
  const editTimes = Object.fromEntries(Object.keys(edit).map((field) => [field, now]));
  return { ...record, ...edit, editTimes: { ...record.editTimes, ...editTimes } };
}
