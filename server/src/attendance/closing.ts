import { closedIfForgotten, closingTime } from '../../../src/domain/attendance';
import type { Instant } from '../../../src/domain/days';
import type { Database } from '../database/tables';
import { writeTeam } from '../ledger/ledger';
import { byIds } from '../ledger/teamTables';

/** The ids of the days that are still open after their closing time. */
export async function forgottenDaysByTeam(
  db: Database,
  now: Instant,
): Promise<Map<string, string[]>> {
  const open = await db
    .selectFrom('attendance')
    .select(['teamId', 'id', 'date', 'timeZone', 'inAt'])
    .where('state', '=', 'in')
    .execute();
  const byTeam = new Map<string, string[]>();
  for (const { teamId, id } of open.filter((day) => closingTime(day) <= now))
    byTeam.set(teamId, [...(byTeam.get(teamId) ?? []), id]);
  return byTeam;
}

export async function closeForgottenDays(
  db: Database,
  teamId: string,
  ids: readonly string[],
  now: Instant,
): Promise<void> {
  await writeTeam(db, teamId, async ({ attendance }) => {
    for (const day of await attendance.findAny(byIds(ids)))
      attendance.put(closedIfForgotten(day, now));
  });
}
