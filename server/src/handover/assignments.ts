import type { Instant } from '../../../src/domain/days';
import type { Assignments, AssignmentsQuery } from '../../../src/domain/handover';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { openTeamTables } from '../ledger/teamTables';
import { readSyncTimes } from '../sync/lastSync';
import { AccessScope } from '../teams/access';
import { loadTeam } from '../teams/details';
import { loadVisibleMember } from './context';
import { queryOpenStops } from './openStops';

export async function loadAssignments(
  db: Database,
  viewer: TeamCaller,
  { id, now, from, to }: AssignmentsQuery & { id: string; now: Instant },
): Promise<Assignments> {
  const tables = openTeamTables(db, viewer.teamId);
  const member = await loadVisibleMember(tables, new AccessScope(db, viewer), id, 'id');
  const team = await loadTeam(tables, viewer.teamId);
  const rowCount = db.fn.countAll<number>().as('rowCount');
  const [customers, stops, syncTimes] = await Promise.all([
    db
      .selectFrom('customers')
      .select(rowCount)
      .where(({ and }) => and({ teamId: team.id, ownerId: id, deleted: false }))
      .executeTakeFirstOrThrow(),
    queryOpenStops(db, { team, owners: [member], now, from, to })
      .select(rowCount)
      .executeTakeFirstOrThrow(),
    readSyncTimes(db, id, now),
  ]);
  return { customerCount: customers.rowCount, stopCount: stops.rowCount, ...syncTimes };
}
