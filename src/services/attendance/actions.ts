import {
  applyAttendance,
  attendanceInputSchema,
  getRecordedAttendance,
  type Attendance,
} from '../../domain/attendance';
import type { Fix } from '../../domain/geo';
import type { SentRecords } from '../../domain/operations';
import type { Action, Book } from '../book';
import { periodKey } from '../store/tables';
import { readAttendance } from '../workday';

/** Starts today and answers with it. A day that has started already stays as it is. */
export function clockIn(book: Book, fix: Fix, photoId: string | null = null): Promise<Attendance> {
  return book.act(async (action) => {
    const { tx, user, zone, today, now } = action;
    const started = await readAttendance(tx, user.id, today, now);
    if (started) return started;
    return sendDay(action, null, photoId, {
      id: book.newId(),
      timeZone: zone,
      inAt: now,
      inLat: fix.lat,
      inLng: fix.lng,
      inAccuracyM: fix.accuracyM,
      inMocked: fix.mocked,
      inWeak: fix.weak,
      inPhoto: photoId,
    });
  });
}

/** Ends today and answers with it, or with null if it never started. A second clock-out changes nothing. */
export function clockOut(
  book: Book,
  fix: Fix,
  photoId: string | null = null,
): Promise<Attendance | null> {
  return book.act(async (action) => {
    const { tx, user, today, now } = action;
    const day = await readAttendance(tx, user.id, today, now);
    const recorded = day && getRecordedAttendance(day);
    if (!recorded || (day.state === 'out' && !day.autoClosed)) return day;
    return sendDay(action, day, photoId, {
      ...recorded,
      // The phone's clock may have been set back since the clock-in.
      outAt: now > recorded.inAt ? now : recorded.inAt,
      outLat: fix.lat,
      outLng: fix.lng,
      outAccuracyM: fix.accuracyM,
      outMocked: fix.mocked,
      outWeak: fix.weak,
      outPhoto: photoId,
    });
  });
}

async function sendDay(
  { user, zone, send }: Action,
  stored: Attendance | null,
  photoId: string | null,
  whole: SentRecords['attendance'] & { id: string },
): Promise<Attendance> {
  const record = attendanceInputSchema.parse(whole);
  const day = applyAttendance(stored, record, {
    newId: whole.id,
    userId: user.id,
    memberZone: zone,
  });
  const key = periodKey(user.id, day.date);
  await send({
    kind: 'attendance',
    key,
    record,
    // Visits and pings wait for the clock-in, and never for the clock-out.
    prerequisite: stored === null,
    overlays: [{ collection: 'attendance', key, put: day }],
    photoIds: photoId ? [photoId] : [],
  });
  return day;
}
