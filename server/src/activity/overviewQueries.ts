// Each query runs a fixed number of index scans per member, none wider than the current month, so
// its cost does not depend on the length of the team's history.
import type { Attendance } from '../../../src/domain/attendance';
import type { Day, Instant } from '../../../src/domain/days';
import type { Point } from '../../../src/domain/geo';
import type { MemberSummary } from '../../../src/domain/teamOverview';
import { runPrepared } from '../database/prepared';
import type { Database } from '../database/tables';
import type { VisitRow } from '../visits/rows';

/** One row per member, with that member's current date. `$1` is the team id in every query. */
const MEMBER_DATES = 'unnest($2::uuid[], $3::date[]) as member (user_id, date)';
const IS_MEMBER_ROW = 'team_id = $1 and user_id = member.user_id';

// `limit 1` keeps the planner from flattening the subquery into a join over all of the team's rows.
const ATTENDANCE_QUERY = `
  select workday.* from ${MEMBER_DATES}
  cross join lateral (
    select * from attendance where ${IS_MEMBER_ROW} and date = member.date limit 1
  ) as workday`;

const PROGRESS_QUERY = `
  select member.user_id, day_visits.visits, day_stops.*,
    (select count(*) from visits
     where ${IS_MEMBER_ROW} and status = 'submitted'
       and date >= month.first_date and date < (month.first_date + interval '1 month')::date
    ) as month_visit_count,
    coalesce(
      (select visits from targets
       where ${IS_MEMBER_ROW} and targets.month = to_char(member.date, 'YYYY-MM')),
      0
    ) as month_visit_target
  from ${MEMBER_DATES}
  cross join lateral (
    select date_trunc('month', member.date::timestamp)::date as first_date
  ) as month
  cross join lateral (
    select coalesce(json_agg(json_build_object(
      'status', status, 'orderTotal', order_total::text, 'orderLineCount', order_line_count
    )), '[]') as visits
    from visits where ${IS_MEMBER_ROW} and date = member.date and not deleted
  ) as day_visits
  cross join lateral (
    select count(*) as stop_count, count(*) filter (where status = 'visited') as visited_stop_count
    from plans where ${IS_MEMBER_ROW} and date = member.date and not deleted
  ) as day_stops`;

const OPEN_VISIT_QUERY = `
  select open_visit.* from ${MEMBER_DATES}
  cross join lateral (
    select user_id, customer_name, check_in_at from visits
    where ${IS_MEMBER_ROW} and date = member.date and status = 'in_progress' and not deleted
    limit 1
  ) as open_visit`;

// A corrected workday has the times of its clock-in and clock-out positions in `recorded_times`.
const LAST_POSITION_QUERY = `
  select member.user_id, last_position.* from ${MEMBER_DATES}
  cross join lateral (
    select * from attendance
    where ${IS_MEMBER_ROW} and date <= member.date and in_lat is not null
    order by date desc limit 1
  ) as workday
  cross join lateral (
    select * from (
      select coalesce((recorded_times ->> 'inAt')::timestamptz, in_at), in_lat, in_lng
      union all
      select coalesce((recorded_times ->> 'outAt')::timestamptz, out_at), out_lat, out_lng
      where out_lat is not null
      union all
      select check_in_at, check_in_lat, check_in_lng from visits
      where ${IS_MEMBER_ROW} and date = workday.date and not deleted
      union all
      (select at, lat, lng from pings
       where ${IS_MEMBER_ROW} and date = workday.date order by at desc limit 1)
    ) as positions (at, lat, lng)
    order by at desc nulls last limit 1
  ) as last_position`;

export interface ProgressRow extends Pick<
  MemberSummary,
  'stopCount' | 'visitedStopCount' | 'monthVisitCount' | 'monthVisitTarget'
> {
  visits: Pick<VisitRow, 'status' | 'orderTotal' | 'orderLineCount'>[];
}

/** Each map is keyed by user id. Only `progress` has an entry for every member. */
interface OverviewRows {
  attendance: Map<string, Attendance>;
  progress: Map<string, ProgressRow>;
  openVisits: Map<string, Pick<VisitRow, 'customerName' | 'checkInAt'>>;
  lastPositions: Map<string, Point & { at: Instant }>;
}

export async function readOverviewRows(
  db: Database,
  teamId: string,
  members: readonly { id: string; date: Day }[],
): Promise<OverviewRows> {
  const parameters = [teamId, members.map(({ id }) => id), members.map(({ date }) => date)];
  async function readRows<Row>(query: string): Promise<Map<string, Row>> {
    const rows = await runPrepared<Row & { userId: string }>(db, query, parameters);
    return new Map(rows.map((row) => [row.userId, row]));
  }

  const [attendance, progress, openVisits, lastPositions] = await Promise.all([
    readRows<Attendance>(ATTENDANCE_QUERY),
    readRows<ProgressRow>(PROGRESS_QUERY),
    readRows<Pick<VisitRow, 'customerName' | 'checkInAt'>>(OPEN_VISIT_QUERY),
    readRows<Point & { at: Instant }>(LAST_POSITION_QUERY),
  ]);
  return { attendance, progress, openVisits, lastPositions };
}
