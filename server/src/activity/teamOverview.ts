import { attendanceState, closedIfForgotten } from '../../../src/domain/attendance';
import { countDay } from '../../../src/domain/counts';
import { dayOf, type Instant } from '../../../src/domain/days';
import {
  getMemberStatus,
  isPositionStale,
  type MemberSummary,
  type TeamOverview,
} from '../../../src/domain/teamOverview';
import type { TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import type { AddressCache } from '../maps/addressCache';
import { AccessScope } from '../teams/access';
import { asCounted } from '../visits/rows';
import { readOverviewRows, type ProgressRow } from './overviewQueries';

const nameCollator = new Intl.Collator('en');

export async function readTeamOverview(
  { db, addressCache }: { db: Database; addressCache: AddressCache },
  viewer: TeamCaller,
  now: Instant,
): Promise<TeamOverview> {
  const subordinates = await new AccessScope(db, viewer).listSubordinates();
  const members = subordinates
    .filter(({ active }) => active)
    .sort((a, b) => nameCollator.compare(a.name, b.name))
    .map((member) => ({ ...member, date: dayOf(now, member.timeZone) }));
  const rows = await readOverviewRows(db, viewer.teamId, members);
  await addressCache.prefetchAddresses([...rows.lastPositions.values()]);

  function getOpenVisit(userId: string): MemberSummary['openVisit'] {
    const visit = rows.openVisits.get(userId);
    return visit ? { customerName: visit.customerName, checkInAt: visit.checkInAt } : null;
  }

  function getLastPosition(userId: string): MemberSummary['lastPosition'] {
    const position = rows.lastPositions.get(userId);
    if (!position) return null;
    const { lat, lng, at } = position;
    const address = addressCache.getAddress(position);
    return { lat, lng, at, address, isStale: isPositionStale(at, now) };
  }

  const items = members.map(({ id: userId, name, timeZone, date }): MemberSummary => {
    const { visits, ...progress } = rows.progress.get(userId) as ProgressRow;
    const storedAttendance = rows.attendance.get(userId);
    const attendance = storedAttendance ? closedIfForgotten(storedAttendance, now) : null;
    const location = { openVisit: getOpenVisit(userId), lastPosition: getLastPosition(userId) };
    return {
      userId,
      name,
      timeZone,
      date,
      status: getMemberStatus(attendanceState(attendance), location),
      counts: countDay(attendance, visits.map(asCounted), now),
      ...progress,
      ...location,
    };
  });
  return { items };
}
