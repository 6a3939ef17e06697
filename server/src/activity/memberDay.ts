import { sql, type AliasedRawBuilder } from 'kysely';
import { closedIfForgotten } from '../../../src/domain/attendance';
import { countDay } from '../../../src/domain/counts';
import { monthOf, type Day, type Instant } from '../../../src/domain/days';
import type { Guidance } from '../../../src/domain/guidance';
import {
  visitSummarySchema,
  type DayReport,
  type DayStop,
  type DayVisit,
  type MemberDay,
} from '../../../src/domain/memberDay';
import { trailOf, type CheckIn } from '../../../src/domain/trail';
import type { Database } from '../database/tables';
import { recordOf } from '../ledger/records';
import type { ZonedMember } from '../teams/roster';
import { asCounted } from '../visits/rows';
import { readMonthProgress } from './monthProgress';

interface DayKey {
  teamId: string;
  userId: string;
  date: Day;
}

function selectCommentCount(
  table: 'visits' | 'reports',
  refType: Guidance['refType'],
): AliasedRawBuilder<number, 'commentCount'> {
  return sql<number>`(
    select count(*) from guidance
    where guidance.team_id = ${sql.table(table)}.team_id
      and ref_type = ${refType} and ref_id = ${sql.table(table)}.id
  )`.as('commentCount');
}

function readVisits(db: Database, dayKey: DayKey): Promise<(DayVisit & CheckIn)[]> {
  return db
    .selectFrom('visits')
    .select(visitSummarySchema.keyof().options)
    .select([
      'orderLineCount',
      'orderCorrections',
      'checkInAccuracyM',
      'checkInWeak',
      selectCommentCount('visits', 'visit'),
    ])
    .where((where) => where.and({ ...dayKey, deleted: false }))
    .orderBy('checkInAt')
    .orderBy('id')
    .execute();
}

function readReport(db: Database, dayKey: DayKey): Promise<DayReport | undefined> {
  return db
    .selectFrom('reports')
    .select(['id', 'summary', 'countedAt', 'flags', selectCommentCount('reports', 'report')])
    .where((where) => where.and({ ...dayKey, status: 'submitted' }))
    .executeTakeFirst();
}

function readStops(db: Database, { teamId, userId, date }: DayKey): Promise<DayStop[]> {
  return db
    .selectFrom('plans')
    .innerJoin('customers', (join) =>
      join.on('customers.teamId', '=', teamId).onRef('customers.id', '=', 'plans.customerId'),
    )
    .select(['customerId', 'status', 'skipReason', 'name as customerName', 'lat', 'lng'])
    .where((where) => where.and({ 'plans.teamId': teamId, userId, date, 'plans.deleted': false }))
    .orderBy('seq')
    .orderBy('customerId')
    .execute();
}

export async function readMemberDay(
  db: Database,
  { teamId, member, date }: { teamId: string; member: ZonedMember; date: Day },
  now: Instant,
): Promise<MemberDay> {
  const { id: userId, name, timeZone } = member;
  const dayKey = { teamId, userId, date };
  const [attendanceRow, pings, visits, report, stops, monthProgress] = await Promise.all([
    db
      .selectFrom('attendance')
      .selectAll()
      .where((where) => where.and(dayKey))
      .executeTakeFirst(),
    db
      .selectFrom('pings')
      .select(['at', 'lat', 'lng', 'accuracyM'])
      .where((where) => where.and(dayKey))
      .execute(),
    readVisits(db, dayKey),
    readReport(db, dayKey),
    readStops(db, dayKey),
    readMonthProgress(db, { teamId, userId, month: monthOf(date) }, timeZone),
  ]);

  const attendance = attendanceRow
    ? closedIfForgotten(recordOf('attendance', attendanceRow), now)
    : null;
  const trail = attendance ? trailOf(attendance, pings, visits) : [];
  return {
    userId,
    name,
    timeZone: attendance?.timeZone ?? timeZone,
    date,
    attendance,
    counts: countDay(attendance, visits.map(asCounted), now),
    visits: visits.map(({ checkInAccuracyM, checkInWeak, ...visit }) => ({
      ...visit,
      orderCorrections: visit.orderCorrections.map(({ id, type }) => ({ id, type })),
    })),
    report: report ?? null,
    stops,
    trail: trail.map(({ lat, lng }) => ({ lat, lng })),
    monthProgress,
  };
}
