// The exports that have one row per member and date.
import { sql } from 'kysely';
import { closedIfForgotten, hoursWorked, type Attendance } from '../../../../src/domain/attendance';
import type { Instant } from '../../../../src/domain/days';
import type { DailyReport } from '../../../../src/domain/reports';
import type { Database } from '../../database/tables';
import type { Column, ExportTable } from '../exportTable';
import { joinById } from '../joinById';
import { formatFlags, formatLocalTime } from './cellText';
import { createQueryTable, type Condition, type ExportScope } from './queryTable';
import { MEMBER_DAY_COLUMNS, type MemberDayFields } from './sharedColumns';

interface WorkdayTableOptions<Row> {
  table: 'attendance' | 'reports';
  condition?: Condition;
  columns: Column<Row>[];
}

/** Sorts by member name and date. Each page has the rows of one member. */
function createWorkdayTable<Row>(
  db: Database,
  { teamId, userIds, from, to }: ExportScope,
  { table, condition = sql`true`, columns }: WorkdayTableOptions<Row>,
): ExportTable {
  return createQueryTable<Row & MemberDayFields>(db, {
    columns: [...MEMBER_DAY_COLUMNS, ...columns],
    query: sql`
      select workdays.*, members.name as rep_name, members.email as rep_email
      from ${sql.table(table)} as workdays
      ${joinById('members', 'workdays.user_id')}
      where workdays.team_id = ${teamId} and date between ${from} and ${to} and ${condition}`,
    filter: sql`user_id = any(${userIds})`,
    keyColumn: 'workdays.user_id',
    sortColumn: 'date',
    async *listPageKeys() {
      const members = await db
        .selectFrom('members')
        .select('id')
        .where('teamId', '=', teamId)
        .where(sql<boolean>`id = any(${userIds})`)
        .orderBy(sql`lower(name)`)
        .orderBy('id')
        .execute();
      for (const { id } of members) yield [id];
    },
  });
}

function createHourColumns<Row>(
  getHours: (row: Row) => number,
  isConfirmed: (row: Row) => boolean,
): Column<Row>[] {
  return [
    {
      header: 'Confirmed hours',
      type: 'decimal',
      getValue: (row) => (isConfirmed(row) ? getHours(row) : 0),
    },
    {
      header: 'Unconfirmed hours',
      type: 'decimal',
      getValue: (row) => (isConfirmed(row) ? 0 : getHours(row)),
    },
  ];
}

function getAttendanceStatus(day: Attendance): string {
  if (day.autoClosed) return 'No clock-out';
  if (day.state === 'in') return 'Clocked in';
  if (day.inLat === null) return 'Added by a manager';
  return day.corrections.length > 0 ? 'Corrected' : 'Clocked out';
}

function createTimeColumn(
  header: string,
  getInstant: (day: Attendance) => Instant | null,
): Column<Attendance> {
  return {
    header,
    type: 'dateTime',
    getValue: (day) => formatLocalTime(getInstant(day), day.timeZone),
  };
}

export function createAttendanceTable(db: Database, scope: ExportScope): ExportTable {
  // The scheduled job may not have closed a forgotten day yet.
  const applyAutoClose = (day: Attendance): Attendance => closedIfForgotten(day, scope.now);
  return createWorkdayTable<Attendance>(db, scope, {
    table: 'attendance',
    columns: [
      {
        header: 'Status',
        type: 'text',
        getValue: (day) => getAttendanceStatus(applyAutoClose(day)),
      },
      createTimeColumn('Clock-in', (day) => day.inAt),
      createTimeColumn('Clock-out', (day) => applyAutoClose(day).outAt),
      { header: 'Time zone', type: 'text', getValue: (day) => day.timeZone },
      ...createHourColumns<Attendance>(
        (day) => hoursWorked(day, scope.now),
        (day) => day.state === 'out' && !day.autoClosed,
      ),
      { header: 'Distance (km)', type: 'decimal', getValue: (day) => day.distanceKm },
      { header: 'Clock-in latitude', type: 'number', getValue: (day) => day.inLat },
      { header: 'Clock-in longitude', type: 'number', getValue: (day) => day.inLng },
      { header: 'Clock-out latitude', type: 'number', getValue: (day) => day.outLat },
      { header: 'Clock-out longitude', type: 'number', getValue: (day) => day.outLng },
      createTimeColumn('Original clock-in', (day) => day.recordedTimes?.inAt ?? null),
      createTimeColumn('Original clock-out', (day) => day.recordedTimes?.outAt ?? null),
      {
        header: 'Correction reason',
        type: 'text',
        getValue: (day) => day.corrections.at(-1)?.reason ?? null,
      },
      { header: 'Flags', type: 'text', getValue: (day) => formatFlags(applyAutoClose(day).flags) },
    ],
  });
}

export function createReportTable(db: Database, scope: ExportScope): ExportTable {
  return createWorkdayTable<DailyReport>(db, scope, {
    table: 'reports',
    condition: sql`status = 'submitted'`,
    columns: [
      { header: 'Visits', type: 'number', getValue: (report) => report.visits },
      { header: 'Orders', type: 'number', getValue: (report) => report.orders },
      { header: 'Order total', type: 'decimal', getValue: (report) => report.orderTotal },
      { header: 'Distance (km)', type: 'decimal', getValue: (report) => report.distanceKm },
      ...createHourColumns<DailyReport>(
        (report) => report.hours,
        (report) => !report.hoursUnconfirmed,
      ),
      { header: 'Summary', type: 'text', getValue: (report) => report.summary },
      { header: 'Problems', type: 'text', getValue: (report) => report.problems },
      { header: 'Tomorrow', type: 'text', getValue: (report) => report.tomorrow },
      { header: 'Flags', type: 'text', getValue: (report) => formatFlags(report.flags) },
    ],
  });
}
