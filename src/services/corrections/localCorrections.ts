// Applies this device's corrections to records that were read from the server. A correction that a
// record already has is skipped by its id, so sent corrections also update a cached response.
import type { Attendance } from '../../domain/attendance';
import {
  applyAttendanceCorrection,
  type AttendanceCorrectionInput,
} from '../../domain/attendanceCorrections';
import type { CorrectionMetadata } from '../../domain/corrections';
import type { Instant } from '../../domain/days';
import { applyOrderCorrection, type OrderCorrectionInput } from '../../domain/orderCorrections';
import type { Visit } from '../../domain/visits';
import type { Reader } from '../store/database';

interface LocalCorrection<Input> {
  input: Input;
  metadata: CorrectionMetadata;
}

export interface LocalCorrections {
  orderCorrections: LocalCorrection<OrderCorrectionInput>[];
  attendanceCorrections: LocalCorrection<AttendanceCorrectionInput>[];
}

/** Reads the outbox's corrections, oldest first, except replays, which the server may ignore. */
export async function readLocalCorrections(
  sql: Reader,
  authorId: string,
): Promise<LocalCorrections> {
  const rows = await sql.all<{ kind: keyof LocalCorrections; record: string; at: Instant }>(
    `SELECT kind, record, at FROM outbox
     WHERE kind IN ('orderCorrections', 'attendanceCorrections') AND replay = 0 ORDER BY seq`,
  );
  const corrections: LocalCorrections = { orderCorrections: [], attendanceCorrections: [] };
  for (const { kind, record, at } of rows)
    corrections[kind].push({ input: JSON.parse(record), metadata: { authorId, correctedAt: at } });
  return corrections;
}

export function applyLocalOrderCorrections(
  visit: Visit,
  { orderCorrections }: LocalCorrections,
): Visit {
  return orderCorrections
    .filter(({ input }) => input.visitId === visit.id)
    .reduce((result, { input, metadata }) => applyOrderCorrection(result, input, metadata), visit);
}

/** `attendance` is the server's record for `userId` and `date`, or null if it has none. */
export function applyLocalAttendanceCorrections(
  {
    userId,
    date,
    attendance,
  }: Pick<Attendance, 'userId' | 'date'> & { attendance: Attendance | null },
  { attendanceCorrections }: LocalCorrections,
): Attendance | null {
  return attendanceCorrections
    .filter(({ input }) => input.userId === userId && input.date === date)
    .reduce(
      (result, { input, metadata }) => applyAttendanceCorrection(result, input, metadata),
      attendance,
    );
}
