import { MINUTE } from '../../src/domain/clock';
import { toInstant, type Day } from '../../src/domain/days';
import { isOrder } from '../../src/domain/visits';
import { createOperation, type Operation, type Snapshot } from './apiClient';
import { createStableId } from './random';

const CLOCK_IN_DELAY_MS = 30 * MINUTE;

/** Corrects one order and one clock-in, and cancels one order, among the last before `today`. */
export function createCorrectionOperations(snapshot: Snapshot, today: Day): Operation[] {
  const listNewestFirst = <T extends { date: Day }>(records: readonly T[]): T[] =>
    records.filter(({ date }) => date < today).sort((a, b) => b.date.localeCompare(a.date));
  const [correctedVisit, cancelledVisit] = listNewestFirst(snapshot.visits.filter(isOrder));
  const [attendance] = listNewestFirst(snapshot.attendance);
  if (!correctedVisit || !cancelledVisit || !attendance) return [];

  return [
    createOperation('orderCorrections', 'corrected', {
      id: createStableId('correction', correctedVisit.id),
      visitId: correctedVisit.id,
      orderLines: correctedVisit.orderLines.map((line, index) =>
        index === 0 ? { ...line, qty: line.qty + 2 } : line,
      ),
      reason: 'The owner phoned the office for two more.',
    }),
    createOperation('orderCorrections', 'cancelled', {
      id: createStableId('correction', cancelledVisit.id),
      visitId: cancelledVisit.id,
      orderLines: [],
      reason: 'The shop is closed for repairs until next month.',
    }),
    createOperation('attendanceCorrections', 'clockIn', {
      id: createStableId('correction', attendance.id),
      userId: attendance.userId,
      date: attendance.date,
      inAt: toInstant(Date.parse(attendance.inAt) - CLOCK_IN_DELAY_MS),
      reason: 'Loaded samples at the depot before clocking in.',
    }),
  ];
}
