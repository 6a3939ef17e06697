import type { Attendance } from '../../../src/domain/attendance';
import { countDay, type DayCounts } from '../../../src/domain/counts';
import { getEarlierInstant, type Instant } from '../../../src/domain/days';
import { applyReport, type ReportInput } from '../../../src/domain/reports';
import { travelAlong } from '../../../src/domain/trail';
import { readTrail } from '../attendance/travel';
import {
  requireOwn,
  unusedId,
  type Handler,
  type OperationContext,
} from '../sync/operationContext';
import { asCounted, visitsOn } from '../visits/rows';

/** The day's counts as they stood when the report was written, even if later work got here first. */
async function countsFor(
  { date, countedAt }: ReportInput,
  { ledger, sender, now }: OperationContext,
): Promise<DayCounts> {
  // The day's records are compared with the report by the phone's own clock, which may be fast.
  const hadHappened = (at: Instant): boolean => countedAt === undefined || at <= countedAt;
  const whose = { userId: sender.id, date };
  const visits = (await visitsOn(ledger, whose)).filter(({ checkInAt }) => hadHappened(checkInAt));

  let day: Attendance | null = await ledger.attendance.one(whose);
  if (day) {
    const trail = (await readTrail(ledger, day)).filter(({ at }) => hadHappened(at));
    day = { ...day, ...travelAlong(trail) };
    if (day.outAt !== null && !hadHappened(day.outAt))
      day = { ...day, state: 'in', outAt: null, autoClosed: false };
  }
  return countDay(day, visits.map(asCounted), getEarlierInstant(countedAt ?? now, now));
}

export const reportHandler: Handler<'reports'> = {
  summary: 'Save or submit a daily report',

  async apply(input, context) {
    const { ledger, sender, now } = context;
    requireOwn(input, context);
    const stored = await ledger.reports.one({ userId: sender.id, date: input.date });
    const id = stored?.id ?? (await unusedId(ledger.reports, input.id));
    const report = applyReport(
      stored,
      { ...input, id },
      {
        newId: id,
        userId: sender.id,
        counts: await countsFor(input, context),
        countedAt: getEarlierInstant(input.countedAt ?? now, now),
        clockFlags: context.clockFlags(input.countedAt),
      },
    );
    ledger.reports.put(report);
    return report;
  },
};
