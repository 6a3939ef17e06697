import { closedIfForgotten, type Attendance } from '../domain/attendance';
import type { Day, Instant } from '../domain/days';
import { trailOf, travelAlong, type Ping } from '../domain/trail';
import type { Visit } from '../domain/visits';
import { subjectOf, UNSENT } from './outbox/entries';
import { IN_LIST, type Reader } from './store/database';
import { findRecords, getRecord } from './store/records';
import { periodKey } from './store/tables';

/** The user's own attendance and visits of one day, which `countDay` turns into its five figures. */
export interface Workday {
  attendance: Attendance | null;
  visits: Visit[];
}

/** The day's attendance as it stands at `now`: a forgotten day is closed, network or not. */
export async function readAttendance(
  sql: Reader,
  userId: string,
  date: Day,
  now: Instant,
): Promise<Attendance | null> {
  const day = await getRecord(sql, 'attendance', periodKey(userId, date));
  return day && closedIfForgotten(day, now);
}

export async function readWorkday(
  sql: Reader,
  userId: string,
  date: Day,
  now: Instant,
): Promise<Workday> {
  const attendance = await readAttendance(sql, userId, date, now);
  const visits = await findRecords(sql, 'visits', 'WHERE date = ? ORDER BY check_in_at', [date]);
  if (!attendance || (attendance.state === 'out' && (await hasSynced(sql, attendance, visits))))
    return { attendance, visits };

  // The pulled `distanceKm` omits pings recorded since the last pull, and the local trail omits
  // pings from other devices, so use the larger value until the day is closed and synced.
  const pings = await sql.all<{ data: string }>('SELECT data FROM pings WHERE date = ?', [date]);
  const travel = travelAlong(
    trailOf(
      attendance,
      pings.map(({ data }) => JSON.parse(data) as Ping),
      visits,
    ),
  );
  return {
    attendance:
      travel.distanceKm > attendance.distanceKm ? { ...attendance, ...travel } : attendance,
    visits,
  };
}

async function hasSynced(
  sql: Reader,
  { userId, date }: Attendance,
  visits: readonly Visit[],
): Promise<boolean> {
  const key = periodKey(userId, date);
  const unconfirmed = await sql.all(
    `SELECT 1 FROM shadows WHERE collection IN ('attendance', 'visits') AND key IN ${IN_LIST}
     UNION ALL SELECT 1 FROM outbox WHERE ${UNSENT} AND subject = ?
     UNION ALL SELECT 1 FROM pings WHERE queued = 0 AND date = ? LIMIT 1`,
    [JSON.stringify([key, ...visits.map(({ id }) => id)]), subjectOf('pings', key), date],
  );
  return unconfirmed.length === 0;
}
