import {
  RECORD_SCHEMAS,
  type Changes,
  type Collection,
  type Records,
} from '../../../src/domain/feed';
import { isRemoval } from '../../../src/domain/fields';
import type { Visit } from '../../../src/domain/visits';
import type { Rows } from '../database/tables';
import { LINE_TABLES } from './layouts';
import type { TeamTables } from './teamTables';

/** A row without the columns that only the server needs. A visit needs `withLines` instead. */
export function recordOf<C extends Collection>(collection: C, row: Rows[C]): Records[C] {
  const record: Record<string, unknown> = {};
  for (const field of Object.keys(RECORD_SCHEMAS[collection].shape))
    record[field] = row[field as keyof Rows[C]];
  return record as Records[C];
}

export async function withLines(
  tables: TeamTables,
  rows: readonly Rows['visits'][],
): Promise<Visit[]> {
  const visits = new Map<string, Visit>(
    rows.map((row) => [
      row.id,
      { ...recordOf('visits', row), orderLines: [], expenseLines: [], stockLines: [] },
    ]),
  );
  const lined = rows.filter((row) => row.linesLength > 0).map(({ id }) => ({ visitId: id }));
  for (const table of LINE_TABLES) {
    for (const row of await tables[table].findAny(lined)) {
      const { visitId, seq, visitUserId, visitCustomerId, visitDate, visitCheckInAt, ...line } =
        row;
      const lines: object[] | undefined = visits.get(visitId)?.[table];
      if (lines) lines[seq] = line;
    }
  }
  return [...visits.values()];
}

/** Rows as the API gives them: whole records, and `{ id, deleted: true }` for tombstones. */
export async function changesOf<C extends Collection>(
  tables: TeamTables,
  collection: C,
  rows: readonly Rows[C][],
): Promise<Changes[C]> {
  const living = rows.filter((row) => !isRemoval(row));
  const records =
    collection === 'visits'
      ? await withLines(tables, living as Rows['visits'][])
      : living.map((row) => recordOf(collection, row));
  const removals = rows.filter(isRemoval).map(({ id }) => ({ id, deleted: true }));
  return [...records, ...removals] as Changes[C];
}
