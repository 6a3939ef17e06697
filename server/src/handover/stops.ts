import { randomUUID } from 'node:crypto';
import type { Day } from '../../../src/domain/days';
import type { HandoverResult, StopHandover } from '../../../src/domain/handover';
import { LIMITS } from '../../../src/domain/limits';
import { applyPlanItem, assertStopLimit, getNextSeq } from '../../../src/domain/plans';
import type { Rows } from '../database/tables';
import type { Ledger } from '../ledger/ledger';
import { visitsOn } from '../visits/rows';
import { loadVisibleMember, requireRecipient, type HandoverContext } from './context';
import { queryOpenStops, type StopQuery } from './openStops';

/** Throws `plan_full` if any stop of `query`, in any chunk, would overfill a day of `userId`. */
async function assertPlanCapacity(
  { tx, teamId }: Ledger,
  query: StopQuery,
  userId: string,
  firstDate: Day,
): Promise<void> {
  const mergedStops = tx
    .selectFrom('plans')
    .select(['date', 'customerId'])
    .where(({ and }) => and({ teamId, userId, deleted: false }))
    // A join on the dates of `query` is quadratic while the table's statistics are out of date.
    .where('date', '>=', firstDate)
    .union(query.select(['date', 'customerId']));
  const fullestDay = await tx
    .selectFrom(mergedStops.as('stops'))
    .select(({ fn }) => ['date', fn.countAll<number>().as('stopCount')])
    .groupBy('date')
    .orderBy('stopCount', 'desc')
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  if (fullestDay) assertStopLimit(fullestDay.date, fullestDay.stopCount);
}

/** Appends `stops` in order to the plans of `userId`, except customers already planned that day. */
async function appendStops(
  { ledger, sender, now }: HandoverContext,
  stops: readonly Rows['plans'][],
  userId: string,
): Promise<void> {
  const planKeys = [...new Set(stops.map(({ date }) => date))].map((date) => ({ userId, date }));
  const storedStops = await ledger.plans.findAny(planKeys);
  await ledger.visits.preload(planKeys);

  for (const { date } of planKeys) {
    const dayStops = storedStops.filter((stop) => stop.date === date);
    const activeStops = dayStops.filter(({ deleted }) => !deleted);
    const visits = await visitsOn(ledger, { userId, date });
    for (const { customerId } of stops.filter((stop) => stop.date === date)) {
      const hasCustomer = (row: { customerId: string }): boolean => row.customerId === customerId;
      if (activeStops.some(hasCustomer)) continue;
      const item = applyPlanItem(
        null,
        { date, customerId },
        {
          // A tombstone still holds the unique key of user, date and customer, so its id is reused.
          newId: dayStops.find(hasCustomer)?.id ?? randomUUID(),
          userId,
          editorId: sender.id,
          nextSeq: getNextSeq(activeStops),
          visited: visits.some((visit) => hasCustomer(visit) && visit.status === 'submitted'),
        },
      );
      const stop = { ...item, deleted: false, editedAt: now };
      activeStops.push(stop);
      ledger.plans.put(stop);
    }
  }
}

/** Moves one chunk of the stops of `query` to `recipientId`, or deletes it if that is null. */
export async function moveStops(
  context: HandoverContext,
  query: StopQuery,
  recipientId: string | null,
): Promise<HandoverResult> {
  const { ledger, now } = context;
  const matches = await query
    .select('id')
    .orderBy('date')
    .orderBy('userId')
    .orderBy('seq')
    .limit(LIMITS.handoverChunk + 1)
    .execute();
  const stops = await ledger.plans.findAny(matches.slice(0, LIMITS.handoverChunk));
  stops.sort(
    (a, b) => a.date.localeCompare(b.date) || a.userId.localeCompare(b.userId) || a.seq - b.seq,
  );

  const [firstStop] = stops;
  if (recipientId !== null && firstStop) {
    await assertPlanCapacity(ledger, query, recipientId, firstStop.date);
    await appendStops(context, stops, recipientId);
  }
  for (const stop of stops) ledger.plans.put({ ...stop, deleted: true, editedAt: now });
  return { customerCount: 0, stopCount: stops.length, hasMore: matches.length > stops.length };
}

export async function handOverStops(
  context: HandoverContext,
  { userId, recipientId, from, to }: StopHandover,
): Promise<HandoverResult> {
  const { ledger, accessScope, team, now } = context;
  const owner = await loadVisibleMember(ledger, accessScope, userId, 'userId');
  await requireRecipient(context, recipientId, 'recipientId');
  const query = queryOpenStops(ledger.tx, { team, owners: [owner], now, from, to });
  return moveStops(context, query, recipientId);
}
