// The `flags` table indexes the flags that records carry: one row per record and flag kind.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { distinctFlags, type Flag } from '../../../src/domain/flags';
import type { Rows } from '../database/tables';
import { byIds, type TeamTables } from '../ledger/teamTables';

type FlagRow = Rows['flags'];
type FlagSource = Pick<FlagRow, 'recordType' | 'customerId' | 'at'> & { flags: readonly Flag[] };

export const FLAGGED_COLLECTIONS = ['visits', 'attendance', 'reports', 'pinMoves'] as const;
type FlaggedCollection = (typeof FLAGGED_COLLECTIONS)[number];

const SOURCE_GETTERS: { [C in FlaggedCollection]: (record: Rows[C]) => FlagSource } = {
  visits: ({ customerId, checkInAt, flags, deleted }) => ({
    recordType: 'visit',
    customerId,
    at: checkInAt,
    flags: deleted ? [] : flags,
  }),
  attendance: ({ inAt, flags }) => ({
    recordType: 'attendance',
    customerId: null,
    at: inAt,
    flags,
  }),
  reports: ({ countedAt, flags }) => ({
    recordType: 'report',
    customerId: null,
    at: countedAt,
    flags,
  }),
  pinMoves: ({ customerId, at, distanceM }) => ({
    recordType: 'pinMove',
    customerId,
    at,
    flags: [{ kind: 'pin_moved', distanceM }],
  }),
};

/** Hashes the evidence into a UUID, so that changed evidence is a new, unseen row. */
function getFlagId(recordType: string, recordId: string, flags: readonly Flag[]): string {
  // Sorted, because jsonb does not preserve key order.
  const evidence = flags.map((flag) => Object.entries(flag).sort());
  return createHash('sha256')
    .update(JSON.stringify([recordType, recordId, evidence]))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Returns one unseen row for each kind of flag that `record` has. */
export function buildFlagRows<C extends FlaggedCollection>(
  collection: C,
  record: Rows[C],
): FlagRow[] {
  const { id: recordId, userId, date } = record;
  const { flags, ...source } = SOURCE_GETTERS[collection](record);
  return distinctFlags(flags).map((flag) => {
    const sameKindFlags = flags.filter(({ kind }) => kind === flag.kind);
    return {
      ...source,
      id: getFlagId(source.recordType, recordId, sameKindFlags),
      userId,
      recordId,
      date,
      kind: flag.kind,
      flag,
      flagCount: sameKindFlags.length,
      status: 'unseen',
      reviewedBy: null,
      reviewedAt: null,
    };
  });
}

async function indexCollection<C extends FlaggedCollection>(
  tables: TeamTables,
  collection: C,
): Promise<void> {
  const previousIds: string[] = [];
  const rowsById = new Map<string, FlagRow>();
  for (const { row: record } of tables[collection].changes()) {
    const storedRecord = tables[collection].getStoredRow(record);
    const previousRows = storedRecord ? buildFlagRows(collection, storedRecord) : [];
    const rows = buildFlagRows(collection, record);
    if (isDeepStrictEqual(rows, previousRows)) continue;
    previousIds.push(...previousRows.map(({ id }) => id));
    for (const row of rows) rowsById.set(row.id, row);
  }

  for (const storedRow of await tables.flags.findAny(byIds(previousIds))) {
    const { id, status, reviewedBy, reviewedAt } = storedRow;
    const row = rowsById.get(id);
    if (row) rowsById.set(id, { ...row, status, reviewedBy, reviewedAt });
    else tables.flags.remove(storedRow);
  }
  for (const row of rowsById.values()) tables.flags.put(row);
}

/** Updates `tables.flags` for the pending record changes. Unchanged evidence keeps its review. */
export async function updateFlagIndex(tables: TeamTables): Promise<void> {
  for (const collection of FLAGGED_COLLECTIONS) await indexCollection(tables, collection);
}
