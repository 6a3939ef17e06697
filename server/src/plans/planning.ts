import type { CheckedRecords } from '../../../src/domain/operations';
import {
  applyPlanItem,
  assertStopLimit,
  getNextSeq,
  type PlanInput,
} from '../../../src/domain/plans';
import { Problem } from '../../../src/domain/problems';
import { byIds } from '../ledger/teamTables';
import { isDeletedWithoutRow } from '../sync/deletions';
import {
  unusedId,
  type Handler,
  type Receipt,
  type OperationContext,
} from '../sync/operationContext';
import { isOutdated } from '../sync/replays';
import { visitsOn } from '../visits/rows';

type StopRemoval = Extract<CheckedRecords['plans'], { deleted: true }>;

async function removeStop(
  { id, date, customerId }: StopRemoval,
  userId: string,
  context: OperationContext,
): Promise<Receipt> {
  const { ledger, accessScope, at } = context;
  const stop = await ledger.plans.one(date && customerId ? { userId, date, customerId } : { id });
  // Someone else's stop gets the same answer as one that does not exist.
  if (!stop || (stop.userId !== userId && !(await accessScope.hasMember(stop.userId))))
    return { id };
  if (stop.status !== 'visited' && !isOutdated(context, stop.editedAt))
    ledger.plans.put({ ...stop, deleted: true, editedAt: at });
  return stop;
}

async function setStop(
  input: PlanInput,
  userId: string,
  context: OperationContext,
): Promise<Receipt> {
  const { ledger, sender, at } = context;
  const { date, customerId } = input;
  const customer = await ledger.customers.one({ id: customerId });
  if (!customer) {
    if (await isDeletedWithoutRow(context, 'customers', customerId))
      return { id: await unusedId(ledger.plans, input.id) };
    throw new Problem('not_found', { field: 'customerId' });
  }

  const stops = await ledger.plans.find({ userId, date });
  const stored = stops.find((stop) => stop.customerId === customerId);
  if (stored && isOutdated(context, stored.editedAt)) return stored;
  if (stored?.deleted && input.unlessDeleted) return stored;

  const activeStops = stops.filter(({ deleted }) => !deleted);
  if (!stored || stored.deleted) assertStopLimit(date, activeStops.length + 1);

  const id = stored?.id ?? (await unusedId(ledger.plans, input.id));
  const visits = await visitsOn(ledger, { userId, date });
  const stop = applyPlanItem(
    stored && !stored.deleted ? stored : null,
    { ...input, id },
    {
      newId: id,
      userId,
      editorId: sender.id,
      nextSeq: getNextSeq(activeStops),
      visited: visits.some(
        (visit) => visit.customerId === customerId && visit.status === 'submitted',
      ),
    },
  );
  // An offline sender may plan a customer that is already deleted; the stop is then deleted too.
  ledger.plans.put({ ...stop, deleted: customer.deleted, editedAt: at });
  return stop;
}

export const planHandler: Handler<'plans'> = {
  summary: 'Add, change or remove a stop in your plan, or in that of someone below you',

  async preload(records, { ledger, sender }) {
    const days = records.flatMap(({ userId = sender.id, date }) =>
      date ? [{ userId, date }] : [],
    );
    await ledger.plans.preload(days);
    await ledger.visits.preload(days);
    await ledger.plans.preload(byIds(records.map(({ id }) => id)));
    await ledger.customers.preload(byIds(records.map(({ customerId }) => customerId)));
  },

  async apply(record, context) {
    const userId = record.userId ?? context.sender.id;
    await context.accessScope.require({ userId }, 'userId');
    return record.deleted ? removeStop(record, userId, context) : setStop(record, userId, context);
  },
};
