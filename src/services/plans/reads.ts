import { getWeekRange } from '../../domain/calendar';
import type { Customer } from '../../domain/customers';
import type { Day, Instant } from '../../domain/days';
import { applyPlanWrites, type PlanItem, type PlanKey, type PlanWrite } from '../../domain/plans';
import type { Member } from '../../domain/teams';
import type { Visit } from '../../domain/visits';
import { readVisibleMembers } from '../members';
import { UNSENT } from '../outbox/entries';
import type { Reader } from '../store/database';
import { findRecords, recordsById } from '../store/records';

export interface Stop extends PlanItem {
  customer: Customer;
  /** The day's latest submitted visit to that customer. */
  visit: Visit | null;
}

export interface DayPlan {
  stops: Stop[];
  /** The dates of the same week that have at least one stop. */
  plannedDates: Day[];
}

/** One week of a member's plan, as returned by the server. */
export interface PlanSnapshot {
  items: PlanItem[];
  /** The device time at which the request was sent. */
  requestedAt: Instant;
}

/** Joins `items` with their customers and with `visits`, which must be sorted newest first. */
async function loadStops(
  sql: Reader,
  items: readonly PlanItem[],
  visits: readonly Visit[],
): Promise<Stop[]> {
  const customerIds = items.map(({ customerId }) => customerId);
  const customers = await recordsById(sql, 'customers', customerIds);
  const submittedVisits = visits.filter(({ status }) => status === 'submitted');
  return items.flatMap((item) => {
    const customer = customers.get(item.customerId);
    const visit = submittedVisits.find(({ customerId }) => customerId === item.customerId) ?? null;
    return customer ? [{ ...item, status: visit ? 'visited' : item.status, customer, visit }] : [];
  });
}

/** Returns the plan for `date` in order. A submitted visit marks its stop visited before it syncs. */
export async function readStops(sql: Reader, userId: string, date: Day): Promise<Stop[]> {
  const items = await findRecords(
    sql,
    'plans',
    'WHERE user_id = ? AND date = ? ORDER BY seq, key',
    [userId, date],
  );
  const visits = await findRecords(sql, 'visits', 'WHERE date = ? ORDER BY check_in_at DESC', [
    date,
  ]);
  return loadStops(sql, items, visits);
}

/** Reads the signed-in user's plan from the local database. */
export async function readLocalPlan(sql: Reader, { userId, date }: PlanKey): Promise<DayPlan> {
  const { from, to } = getWeekRange(date);
  const rows = await sql.all<{ date: Day }>(
    'SELECT DISTINCT date FROM plans WHERE user_id = ? AND date BETWEEN ? AND ?',
    [userId, from, to],
  );
  return { stops: await readStops(sql, userId, date), plannedDates: rows.map((row) => row.date) };
}

interface RemotePlanSource {
  editorId: string;
  /** Undefined if the server has not responded. */
  snapshot: PlanSnapshot | undefined;
  /** The plan owner's visits on the date, newest first. */
  visits: Visit[];
}

/**
 * Builds a plan that is not stored locally: `snapshot`, plus the outbox operations that it may
 * lack, which are the unsent ones and those sent since `snapshot.requestedAt`.
 */
export async function readRemotePlan(
  sql: Reader,
  { userId, date }: PlanKey,
  { editorId, snapshot, visits }: RemotePlanSource,
): Promise<DayPlan> {
  const { from, to } = getWeekRange(date);
  const rows = await sql.all<{ record: string }>(
    `SELECT record FROM outbox
     WHERE kind = 'plans' AND (${UNSENT} OR sent_at >= ?)
       AND record ->> 'userId' = ? AND record ->> 'date' BETWEEN ? AND ?
     ORDER BY seq`,
    [snapshot?.requestedAt ?? null, userId, from, to],
  );
  const writes = rows.map(({ record }) => JSON.parse(record) as PlanWrite);
  const weekItems = applyPlanWrites(snapshot?.items ?? [], writes, editorId);
  const dayItems = weekItems.filter((item) => item.date === date);
  return {
    stops: await loadStops(sql, dayItems, visits),
    plannedDates: [...new Set(weekItems.map((item) => item.date))],
  };
}

/** Reads the plan from `remoteSource`, or from the local database if that is null. */
export function readPlan(
  sql: Reader,
  planKey: PlanKey,
  remoteSource: RemotePlanSource | null,
): Promise<DayPlan> {
  return remoteSource ? readRemotePlan(sql, planKey, remoteSource) : readLocalPlan(sql, planKey);
}

/** Returns the active members below `manager` at any depth, sorted by name. */
export async function readSubordinates(sql: Reader, manager: Member): Promise<Member[]> {
  const members = await readVisibleMembers(sql, manager);
  return members.filter(({ id, active }) => active && id !== manager.id);
}
