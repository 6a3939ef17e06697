import type { Month } from '../../../src/domain/days';
import type { MemberDay } from '../../../src/domain/memberDay';
import { ZERO_FIGURES } from '../../../src/domain/targets';
import type { Database } from '../database/tables';
import { readActualFigures, readTargets } from '../targets/monthFigures';

/** Reads a member's totals and target for `month`. `timeZone` dates the new customers. */
export async function readMonthProgress(
  db: Database,
  { teamId, userId, month }: { teamId: string; userId: string; month: Month },
  timeZone: string,
): Promise<MemberDay['monthProgress']> {
  const query = { teamId, month, members: [{ id: userId, timeZone }] };
  const [actualFigures, targets] = await Promise.all([
    readActualFigures(db, query),
    readTargets(db, query),
  ]);
  return {
    month,
    actual: actualFigures.get(userId) ?? ZERO_FIGURES,
    target: targets.get(userId) ?? null,
  };
}
