import { closedIfForgotten } from '../../../src/domain/attendance';
import {
  applyAttendanceCorrection,
  assertCorrectedTimes,
} from '../../../src/domain/attendanceCorrections';
import { assertCorrectionLimit } from '../../../src/domain/corrections';
import { Problem } from '../../../src/domain/problems';
import { travelAlong } from '../../../src/domain/trail';
import { applyNewHours } from '../attendance/clocking';
import { readTrail } from '../attendance/travel';
import { requireManagedRecord, unusedId, type Handler } from '../sync/operationContext';
import { loadMemberZone } from '../teams/details';
import { isRedundantCorrection } from './isRedundantCorrection';

export const attendanceCorrectionHandler: Handler<'attendanceCorrections'> = {
  summary: 'Correct the times of someone below you, or add a missing day',

  async apply(record, context) {
    const { ledger, sender, at, now } = context;
    const { userId, date } = await requireManagedRecord(record, 'userId', context);
    const stored = await ledger.attendance.one({ userId, date });
    if (stored && isRedundantCorrection(stored.corrections, record.id, context)) return stored;
    assertCorrectionLimit(stored?.corrections ?? []);

    const timeZone = record.timeZone ?? stored?.timeZone ?? (await loadMemberZone(ledger, userId));
    if (timeZone === null) throw new Problem('not_found', { field: 'userId' });
    const input = { ...record, timeZone };
    assertCorrectedTimes(stored, input, now);

    const id = stored?.id ?? (await unusedId(ledger.attendance, input.id));
    const metadata = { authorId: sender.id, correctedAt: at };
    const day = closedIfForgotten(
      { ...applyAttendanceCorrection(stored, input, metadata), id },
      now,
    );
    await applyNewHours(ledger, day);
    ledger.attendance.put({ ...day, ...travelAlong(await readTrail(ledger, day)) });
    return day;
  },
};
