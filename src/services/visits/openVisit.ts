import { attendanceState } from '../../domain/attendance';
import { dayOf, type Instant } from '../../domain/days';
import type { VisitDraft } from '../../domain/visitDraft';
import { readIdentity } from '../identity';
import type { Reader } from '../store/database';
import { readDrafts } from '../store/drafts';
import { readAttendance } from '../workday';

/** The visit that is being written on this phone. There is at most one. */
export async function readOpenVisit(sql: Reader): Promise<VisitDraft | null> {
  const [draft] = await readDrafts<VisitDraft>(sql, 'visit');
  return draft ?? null;
}

/** Why a visit cannot start. */
export type Hindrance =
  { kind: 'not_in' | 'out' } | { kind: 'other_visit'; customerId: string; customerName: string };

/** What stands in the way of a visit to this customer. Nothing stops an open one from being finished. */
export async function readHindrance(
  sql: Reader,
  userId: string,
  customerId: string,
  now: Instant,
): Promise<Hindrance | null> {
  const open = await readOpenVisit(sql);
  if (open) {
    return open.customerId === customerId
      ? null
      : { kind: 'other_visit', customerId: open.customerId, customerName: open.customerName };
  }
  const { zone } = await readIdentity(sql, userId);
  const state = attendanceState(await readAttendance(sql, userId, dayOf(now, zone), now));
  return state === 'in' ? null : { kind: state };
}
