import type { Attendance } from '../../../src/domain/attendance';
import { lastVisitAfter } from '../../../src/domain/customers';
import { dayOf } from '../../../src/domain/days';
import { isRemoval } from '../../../src/domain/fields';
import { pinOf } from '../../../src/domain/geo';
import { getOriginalOrderLines } from '../../../src/domain/orderCorrections';
import { Problem } from '../../../src/domain/problems';
import { visitDay, buildVisitRecord } from '../../../src/domain/visitRecord';
import type { Visit, VisitInput } from '../../../src/domain/visits';
import { daysAround } from '../attendance/workdays';
import { pinAsOf } from '../customers/pins';
import { visitedCustomer } from '../customers/visited';
import type { Ledger } from '../ledger/ledger';
import { withLines } from '../ledger/records';
import { byIds } from '../ledger/teamTables';
import { claimPhotos } from '../photos/claims';
import { isDeletedWithoutRow } from '../sync/deletions';
import { requireOwn, type Handler, type OperationContext } from '../sync/operationContext';
import { loadMemberZone } from '../teams/details';
import { storeVisit, visitsOn, type VisitRow } from './rows';

const photosOf = (input: VisitInput): (string | null)[] => [
  input.checkInPhoto,
  ...input.displayPhotos,
];

const productsOf = ({ orderLines, stockLines }: VisitInput): { id: string }[] =>
  [...orderLines, ...stockLines].map(({ productId }) => ({ id: productId }));

/** What the rep recorded, without anything that the server fills in. */
function contentOf(visit: Visit | VisitInput): string {
  return JSON.stringify([
    [visit.customerId, visit.outcome, visit.checkInAt, visit.checkOutAt],
    [visit.checkInLat, visit.checkInLng, visit.checkInPhoto, visit.outOfRangeReason],
    [visit.displayPhotos, visit.displayScore, visit.summary],
    visit.orderLines.map(({ productId, qty, unitPrice }) => [productId, qty, unitPrice]),
    visit.expenseLines.map(({ type, amount, note }) => [type, amount, note]),
    visit.stockLines.map(({ productId, qty }) => [productId, qty]),
  ]);
}

/** A submitted visit may come again, and so may its check-in. Anything else would be a change. */
async function requireRepeat(ledger: Ledger, stored: VisitRow, input: VisitInput): Promise<void> {
  if (input.status !== 'submitted') return;
  const sent = contentOf({ ...input, checkOutAt: input.checkOutAt ?? stored.checkOutAt });
  const [submitted] = (await withLines(ledger, [stored])).map((visit) =>
    contentOf({ ...visit, orderLines: getOriginalOrderLines(visit) }),
  );
  if (sent !== submitted) throw new Problem('visit_locked');
}

async function workdayOf(input: VisitInput, context: OperationContext): Promise<Attendance> {
  const date = visitDay(input, context.zone);
  const days = await daysAround(context, [input.checkInAt]);
  const day =
    days.find((one) => one.date === date) ??
    // The member's zone has changed since the clock-in.
    days.find((one) => one.date === dayOf(input.checkInAt, one.timeZone));
  if (!day) throw new Problem('not_clocked_in', { date });
  return day;
}

async function hasVisitedSince({ ledger, now }: OperationContext, visit: Visit): Promise<boolean> {
  const later = await ledger.tx
    .selectFrom('visits')
    .select('id')
    .where((where) => where.and({ teamId: ledger.teamId, userId: visit.userId, deleted: false }))
    .where('date', '>', visit.date)
    .where('checkInAt', '<=', now)
    .limit(1)
    .execute();
  return later.length > 0;
}

/** Only a person's newest check-in stays open. Turns older ones into drafts, and answers with this visit's status. */
async function settleCheckIns(visit: Visit, context: OperationContext): Promise<Visit['status']> {
  if (visit.status === 'draft') return 'draft';
  const { ledger } = context;
  const isNewer = ({ id, checkInAt }: VisitRow): boolean =>
    id !== visit.id && checkInAt > visit.checkInAt;

  const open = await ledger.visits.find({ userId: visit.userId, status: 'in_progress' });
  for (const other of open)
    if (other.id !== visit.id && !isNewer(other)) ledger.visits.put({ ...other, status: 'draft' });
  if (visit.status === 'submitted') return 'submitted';

  const overtaken =
    [...open, ...(await visitsOn(ledger, visit))].some(isNewer) ||
    (await hasVisitedSince(context, visit));
  return overtaken ? 'draft' : 'in_progress';
}

async function register(
  input: VisitInput,
  stored: VisitRow | null,
  context: OperationContext,
): Promise<void> {
  const { ledger, now } = context;
  const day = await workdayOf(input, context);
  const pin = pinOf({ lat: input.customerLat, lng: input.customerLng });
  const customer = await visitedCustomer(
    { id: input.customerId, name: input.customerName, pin },
    context,
  );
  const seenPin = pin ?? pinAsOf(customer, input.checkInAt);
  const products = await ledger.products.findAny(productsOf(input));
  const stops = await ledger.plans.find({ userId: day.userId, date: day.date });
  const stop = stops.find(({ customerId, deleted }) => customerId === customer.id && !deleted);

  const visit = buildVisitRecord(
    { ...input, customerLat: seenPin?.lat, customerLng: seenPin?.lng },
    {
      day,
      customer,
      products: new Map(products.map((product) => [product.id, product])),
      planItemId: stop?.id ?? null,
      now,
      earlierFlags: stored?.flags,
      clockFlags: context.clockFlags(input.checkOutAt ?? input.checkInAt),
    },
  );
  const status = await settleCheckIns(visit, context);
  await storeVisit(ledger, { ...visit, status, deleted: false }, stored);
  await claimPhotos(context, photosOf(input));
  context.movedDays.add(day.date);

  if (status !== 'submitted') return ledger.customers.put(customer);
  const lastVisitAt = lastVisitAfter(customer.lastVisitAt, visit.checkInAt, now);
  ledger.customers.put({ ...customer, lastVisitAt });
  if (stop) ledger.plans.put({ ...stop, status: 'visited', skipReason: '' });
}

async function discard(ledger: Ledger, stored: VisitRow): Promise<void> {
  if (stored.status === 'submitted') throw new Problem('visit_locked');
  const noLines = { orderLines: [], expenseLines: [], stockLines: [] };
  await storeVisit(ledger, { ...stored, ...noLines, status: 'draft', deleted: true }, stored);
}

async function isDiscarded(
  context: OperationContext,
  id: string,
  stored: VisitRow | null,
): Promise<boolean> {
  return stored ? stored.deleted : isDeletedWithoutRow(context, 'visits', id);
}

export const visitHandler: Handler<'visits'> = {
  summary: 'Check in, submit a visit, or discard one that is not submitted',

  async preload(records, scope) {
    const { ledger, sender } = scope;
    const inputs = records.filter((record): record is VisitInput => !isRemoval(record));
    const checkInTimes = inputs.map(({ checkInAt }) => checkInAt);
    const [zone] = await Promise.all([
      loadMemberZone(ledger, sender.id),
      daysAround(scope, checkInTimes),
      ledger.visits.preload(records.map(({ id }) => ({ id }))),
      ledger.visits.preload([{ userId: sender.id, status: 'in_progress' }]),
      ledger.customers.preload(inputs.map(({ customerId }) => ({ id: customerId }))),
      ledger.products.preload(inputs.flatMap(productsOf)),
      ledger.photos.preload(byIds(inputs.flatMap(photosOf))),
    ]);
    if (zone === null) return;

    // `daysAround` has locked these days, so no concurrent push can add a ping to them.
    const days = inputs.map((input) => ({ userId: sender.id, date: visitDay(input, zone) }));
    await Promise.all(
      [ledger.visits, ledger.plans, ledger.pings].map((table) => table.preload(days)),
    );
  },

  async apply(record, context) {
    const { ledger, sender, accessScope } = context;
    const stored = await ledger.visits.one({ id: record.id });
    if (stored && stored.userId !== sender.id) {
      // Discarding an inaccessible id is a no-op, like discarding an unknown id.
      const isVisible = await accessScope.hasMember(stored.userId);
      if (isRemoval(record) && !isVisible) return record;
      throw new Problem('not_found', { field: 'id' });
    }
    if (stored) context.movedDays.add(stored.date);

    if (isRemoval(record)) {
      if (stored) await discard(ledger, stored);
      return record;
    }
    requireOwn(record, context);
    if (stored?.status === 'submitted') await requireRepeat(ledger, stored, record);
    // A delayed check-in does not restore a discarded visit, but a submission does.
    else if (record.status === 'submitted' || !(await isDiscarded(context, record.id, stored)))
      await register(record, stored, context);
    return record;
  },
};
