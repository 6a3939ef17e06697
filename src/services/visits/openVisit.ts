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

/** The reason that a visit cannot start. */
export type VisitBlocker =
  { kind: 'not_in' | 'out' } | { kind: 'other_visit'; customerId: string; customerName: string };

/** Returns what prevents a visit to `customerId`, or null. An open visit can always be resumed. */
export async function readVisitBlocker(
  sql: Reader,
  userId: string,
  customerId: string,
  now: Instant,
): Promise<VisitBlocker | null> {
  const openVisit = await readOpenVisit(sql);
  if (openVisit) {
    return openVisit.customerId === customerId
      ? null
      : {
          kind: 'other_visit',
          customerId: openVisit.customerId,
          customerName: openVisit.customerName,
        };
  }
  const { zone } = await readIdentity(sql, userId);
  const state = attendanceState(await readAttendance(sql, userId, dayOf(now, zone), now));
  return state === 'in' ? null : { kind: state };
}
