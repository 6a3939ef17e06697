import { lastVisitAfter } from '../../domain/customers';
import { isRemoval } from '../../domain/fields';
import { pinOf, type Fix, type Point } from '../../domain/geo';
import { Problem } from '../../domain/problems';
import { buildSubmittedVisit } from '../../domain/visitValidation';
import {
  checkInDay,
  createDraft,
  isCorrection,
  type VisitDraft,
  type VisitPayload,
} from '../../domain/visitDraft';
import { buildVisitRecord } from '../../domain/visitRecord';
import { visitInputSchema } from '../../domain/visits';
import type { Action, Book } from '../book';
import { readFailedOperation, subjectOf, type OutboxEntry } from '../outbox/entries';
import { readDraft, removeDraft, writeDraft } from '../store/drafts';
import type { Overlay } from '../store/overlays';
import { getRecord, recordsById } from '../store/records';
import { periodKey, stopKey } from '../store/tables';
import { readAttendance } from '../workday';
import { readOpenVisit } from './openVisit';

/**
 * Creates the draft and enqueues the check-in. A customer without a pin gets one at `fix`.
 * If a visit is already open, returns its draft and changes nothing.
 */
export function checkIn(book: Book, customerId: string, fix: Fix): Promise<VisitDraft> {
  return book.act(async (action) => {
    const { tx, now, today, zone } = action;
    const openVisit = await readOpenVisit(tx);
    if (openVisit) return openVisit;
    const day = await readAttendance(tx, book.userId, today, now);
    if (day?.state !== 'in') throw new Problem('not_clocked_in', { date: today });
    const customer = await getRecord(tx, 'customers', customerId);
    if (!customer) throw new Problem('not_found', { field: 'customerId' });

    const pin = pinOf(customer) ?? (await setPin(action, customerId, fix));
    const visit: VisitPayload = {
      id: book.newId(),
      customerId,
      customerName: customer.name,
      customerLat: pin.lat,
      customerLng: pin.lng,
      // In `day.timeZone`, which may be an earlier zone, `now` can fall on another date than `today`.
      timeZone: zone,
      status: 'in_progress',
      outcome: 'visited',
      checkInAt: now,
      checkInLat: fix.lat,
      checkInLng: fix.lng,
      checkInAccuracyM: fix.accuracyM,
      checkInMocked: fix.mocked,
      checkInWeak: fix.weak,
      checkInPhoto: null,
      outOfRangeReason: '',
      checkOutAt: null,
      displayPhotos: [],
      displayScore: null,
      summary: '',
      orderLines: [],
      expenseLines: [],
      stockLines: [],
    };
    const draft = createDraft(visit);
    await writeDraft(tx, 'visit', draft.id, draft);
    await enqueueVisit(action, visit);
    return draft;
  });
}

/** Enqueues the submitted visit and deletes its draft. Idempotent: without a draft it does nothing. */
export function checkOut(book: Book, draft: VisitDraft): Promise<void> {
  return book.act(async (action) => {
    if (!(await readDraft(action.tx, 'visit', draft.id))) return;
    await enqueueVisit(action, buildSubmittedVisit(draft, action.now));
    await removeDraft(action.tx, 'visit', draft.id);
  });
}

/**
 * Deletes an open or rejected visit, locally and on the server. If the draft is a correction of a
 * rejected visit, only the draft is deleted.
 */
export function discardVisit(book: Book, id: string): Promise<void> {
  return book.act(async ({ tx, send }) => {
    const draft = await readDraft<VisitDraft>(tx, 'visit', id);
    await removeDraft(tx, 'visit', id);
    if (draft && isCorrection(draft)) return;

    const stored = await getRecord(tx, 'visits', id);
    const failedOperation = await readFailedOperation(tx, 'visits', id);
    const isUnsubmitted = draft !== null || (stored !== null && stored.status !== 'submitted');
    if (!isUnsubmitted && !failedOperation) return;
    await send({
      kind: 'visits',
      key: id,
      record: { id, deleted: true },
      supersedes: true,
      overlays: [{ collection: 'visits', key: id, remove: true }],
    });
  });
}

/**
 * Creates a draft from the rejected `entry`, keeping its timestamps. The entry stays in the outbox
 * until the draft is submitted. If a visit is already open, returns its draft instead.
 */
export function reopenRefusedVisit(book: Book, entry: OutboxEntry): Promise<VisitDraft | null> {
  return book.act(async ({ tx }) => {
    const openVisit = await readOpenVisit(tx);
    if (openVisit || entry.kind !== 'visits' || isRemoval(entry.record)) return openVisit;
    const draft = createDraft(entry.record as VisitPayload);
    await writeDraft(tx, 'visit', draft.id, draft);
    return draft;
  });
}

async function setPin({ send }: Action, id: string, { lat, lng }: Point): Promise<Point> {
  await send({
    kind: 'customers',
    key: id,
    record: { id, lat, lng },
    overlays: [{ collection: 'customers', key: id, patch: { lat, lng } }],
  });
  return { lat, lng };
}

async function enqueueVisit({ tx, send, user, now }: Action, visit: VisitPayload): Promise<void> {
  const record = visitInputSchema.parse(visit);
  const { id, customerId } = record;
  const date = checkInDay(visit);
  const planItemKey = stopKey({ userId: user.id, date, customerId });
  const day = await readAttendance(tx, user.id, date, now);
  const customer = await getRecord(tx, 'customers', customerId);
  const planItem = await getRecord(tx, 'plans', planItemKey);
  const productIds = [...record.orderLines, ...record.stockLines].map(({ productId }) => productId);

  // The attendance record or the customer may have been deleted locally; the visit is still sent.
  const overlays: Overlay[] = [];
  if (day) {
    const put = buildVisitRecord(record, {
      day,
      customer: customer ?? { name: visit.customerName, lat: null, lng: null },
      products: await recordsById(tx, 'products', productIds),
      planItemId: planItem?.id ?? null,
      now,
    });
    overlays.push({ collection: 'visits', key: id, put });
  }
  const isSubmitted = record.status === 'submitted';
  if (isSubmitted && customer) {
    const lastVisitAt = lastVisitAfter(customer.lastVisitAt, record.checkInAt, now);
    overlays.push({ collection: 'customers', key: customerId, patch: { lastVisitAt } });
  }
  if (isSubmitted && planItem)
    overlays.push({
      collection: 'plans',
      key: planItemKey,
      patch: { status: 'visited', skipReason: '' },
    });

  await send({
    kind: 'visits',
    key: id,
    record,
    overlays,
    needs: [subjectOf('attendance', periodKey(user.id, date)), subjectOf('customers', customerId)],
    supersedes: true,
    prerequisite: isSubmitted,
    photoIds: [record.checkInPhoto ?? [], record.displayPhotos].flat(),
  });
}
