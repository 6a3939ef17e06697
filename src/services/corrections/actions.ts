import type { Attendance } from '../../domain/attendance';
import {
  applyAttendanceCorrection,
  assertCorrectedTimes,
  type AttendanceCorrectionInput,
} from '../../domain/attendanceCorrections';
import { assertCorrectionLimit } from '../../domain/corrections';
import { applyOrderCorrection, type OrderCorrectionInput } from '../../domain/orderCorrections';
import type { Visit } from '../../domain/visits';
import type { Book } from '../book';
import { periodKey, stopKey } from '../store/tables';

/** The outbox key includes the date and the customer id, which the Sync screen displays. */
export function getOrderCorrectionKey(
  visit: Pick<Visit, 'id' | 'userId' | 'date' | 'customerId'>,
): string {
  return `${stopKey(visit)}/${visit.id}`;
}

/**
 * Enqueues a correction of the order of `visit`. Empty `orderLines` cancel it. Only the user's own
 * visit gets an overlay, so other members' visits never enter the local database.
 */
export function correctOrder(
  book: Book,
  visit: Visit,
  correction: Pick<OrderCorrectionInput, 'orderLines' | 'reason'>,
): Promise<void> {
  return book.act(({ user, now, send }) => {
    assertCorrectionLimit(visit.orderCorrections);
    const record = { id: book.newId(), visitId: visit.id, ...correction };
    const put = applyOrderCorrection(visit, record, { authorId: user.id, correctedAt: now });
    return send({
      kind: 'orderCorrections',
      key: getOrderCorrectionKey(visit),
      record,
      overlays: visit.userId === user.id ? [{ collection: 'visits', key: visit.id, put }] : [],
    });
  });
}

/** Enqueues a correction of `attendance`, or the addition of a day if `attendance` is null. */
export function correctAttendance(
  book: Book,
  attendance: Attendance | null,
  correction: Omit<AttendanceCorrectionInput, 'id'>,
): Promise<void> {
  return book.act(({ user, now, send }) => {
    assertCorrectionLimit(attendance?.corrections ?? []);
    assertCorrectedTimes(attendance, correction, now);
    const record = { id: book.newId(), ...correction };
    const key = periodKey(record.userId, record.date);
    const put = applyAttendanceCorrection(attendance, record, {
      authorId: user.id,
      correctedAt: now,
    });
    return send({
      kind: 'attendanceCorrections',
      key,
      record,
      overlays: record.userId === user.id ? [{ collection: 'attendance', key, put }] : [],
    });
  });
}
