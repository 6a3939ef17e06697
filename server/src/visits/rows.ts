import type { CountedVisit } from '../../../src/domain/counts';
import type { Day } from '../../../src/domain/days';
import type { Visit } from '../../../src/domain/visits';
import type { LineTable, LineVisitColumns, Rows } from '../database/tables';
import { LINE_TABLES } from '../ledger/layouts';
import type { TeamTables } from '../ledger/teamTables';

export type VisitRow = Rows['visits'];

/** One person's visits of one day, without the discarded ones. */
export async function visitsOn(
  tables: TeamTables,
  { userId, date }: { userId: string; date: Day },
): Promise<VisitRow[]> {
  return (await tables.visits.find({ userId, date })).filter(({ deleted }) => !deleted);
}

export function asCounted(
  row: Pick<VisitRow, 'status' | 'orderTotal' | 'orderLineCount'>,
): CountedVisit {
  return { ...row, orderLines: { length: row.orderLineCount } };
}

export function getLineVisitColumns(visit: Visit): LineVisitColumns {
  if (visit.status !== 'submitted')
    return { visitUserId: null, visitCustomerId: null, visitDate: null, visitCheckInAt: null };
  return {
    visitUserId: visit.userId,
    visitCustomerId: visit.customerId,
    visitDate: visit.date,
    visitCheckInAt: visit.checkInAt,
  };
}

async function replaceLines<T extends LineTable>(
  table: TeamTables[T],
  visit: Visit,
  lines: readonly object[],
  hadLines: boolean,
): Promise<void> {
  const visitId = visit.id;
  if (hadLines) {
    for (const line of await table.find({ visitId } as object))
      if (line.seq >= lines.length) table.remove(line);
  }
  const visitColumns = getLineVisitColumns(visit);
  lines.forEach((line, seq) => table.put({ visitId, seq, ...visitColumns, ...line } as Rows[T]));
}

/** Writes a visit and its lines in place of `stored`. */
export async function storeVisit(
  tables: TeamTables,
  visit: Visit & { deleted: boolean },
  stored: VisitRow | null,
): Promise<void> {
  let linesLength = 0;
  for (const table of LINE_TABLES) {
    const lines = visit[table];
    await replaceLines(tables[table], visit, lines, Boolean(stored?.linesLength));
    if (lines.length > 0) linesLength += JSON.stringify(lines).length;
  }
  if (visit.orderCorrections.length > 0)
    linesLength += JSON.stringify(visit.orderCorrections).length;
  tables.visits.put({ ...visit, orderLineCount: visit.orderLines.length, linesLength });
}
