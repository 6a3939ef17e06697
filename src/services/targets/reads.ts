import { getManagedMemberIds } from '../../domain/access';
import { shiftMonth, type Instant } from '../../domain/days';
import type { MemberTargets, MonthFigures, TargetInput, TargetList } from '../../domain/targets';
import type { Member } from '../../domain/teams';
import { readMembers } from '../members';
import { readWritesSince } from '../outbox/snapshots';
import type { Reader } from '../store/database';
import { periodKey } from '../store/tables';

export type TargetRow = MemberTargets & Pick<Member, 'name' | 'timeZone' | 'active'>;

/** Returns the members whose targets `manager` sets, sorted by name. */
export async function readManagedMembers(sql: Reader, manager: Member): Promise<Member[]> {
  const members = await readMembers(sql);
  const managedIds = getManagedMemberIds(manager, members);
  return members.filter(({ id }) => managedIds.has(id));
}

/** Reads the latest targets that are unsent or were sent since `requestedAt`, by `periodKey`. */
export async function readLocalTargets(
  sql: Reader,
  requestedAt: Instant | null,
): Promise<Map<string, MonthFigures>> {
  const targets = (await readWritesSince(sql, 'targets', requestedAt)) as TargetInput[];
  return new Map(
    targets.map(({ id, userId, month, ...figures }) => [periodKey(userId, month), figures]),
  );
}

/**
 * Returns a row for each of `members` that the target list includes, with `localTargets` applied.
 * Deactivated members come last.
 */
export function buildTargetRows(
  members: readonly Member[],
  { month, items, deactivatedItems }: TargetList,
  localTargets: ReadonlyMap<string, MonthFigures>,
): TargetRow[] {
  const itemsByUserId = new Map([...items, ...deactivatedItems].map((item) => [item.userId, item]));
  const previousMonth = shiftMonth(month, -1);
  const rows = members.flatMap(({ id, name, timeZone, active }) => {
    const item = itemsByUserId.get(id);
    if (!item) return [];
    return {
      ...item,
      name,
      timeZone,
      active,
      target: localTargets.get(periodKey(id, month)) ?? item.target,
      previousTarget: localTargets.get(periodKey(id, previousMonth)) ?? item.previousTarget,
    };
  });
  return rows.sort((a, b) => Number(b.active) - Number(a.active));
}
