import { lastVisitAfter } from '../../domain/customers';
import { isRemoval } from '../../domain/fields';
import { pinOf, type Fix, type Point } from '../../domain/geo';
import { Problem } from '../../domain/problems';
import { finishedVisit } from '../../domain/visitChecks';
import {
  checkInDay,
  draftOf,
  isCorrection,
  type VisitDraft,
  type WrittenVisit,
} from '../../domain/visitDraft';
import { workOutVisit } from '../../domain/visitRecord';
import { visitInputSchema } from '../../domain/visits';
import type { Action, Book } from '../book';
import { readUnsent, subjectOf, type OutboxEntry } from '../outbox/entries';
import { readDraft, removeDraft, writeDraft } from '../store/drafts';
import type { Overlay } from '../store/overlays';
import { getRecord, recordsById } from '../store/records';
import { periodKey, stopKey } from '../store/tables';
import { readAttendance } from '../workday';
import { readOpenVisit } from './openVisit';

/**
 * Opens a visit and tells the server. A customer with no pin gets one where the rep stands.
 * Answers with the open visit, which is the earlier one if one was open already.
 */
export function checkIn(book: Book, customerId: string, fix: Fix): Promise<VisitDraft> {
  return book.act(async (action) => {
    const { tx, now, today } = action;
    const open = await readOpenVisit(tx);
    if (open) return open;
    const day = await readAttendance(tx, book.userId, today, now);
    if (day?.state !== 'in') throw new Problem('not_clocked_in', { date: today });
    const customer = await getRecord(tx, 'customers', customerId);
    if (!customer) throw new Problem('not_found', { field: 'customerId' });

    const pin = pinOf(customer) ?? (await setPin(action, customerId, fix));
    const visit: WrittenVisit = {
      id: book.newId(),
      customerId,
      customerName: customer.name,
      customerLat: pin.lat,
      customerLng: pin.lng,
      timeZone: day.timeZone,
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
    const draft = draftOf(visit);
    await writeDraft(tx, 'visit', draft.id, draft);
    await sendVisit(action, visit);
    return draft;
  });
}

/** Submits the open visit. A repeat finds no draft, and does nothing. */
export function checkOut(book: Book, draft: VisitDraft): Promise<void> {
  return book.act(async (action) => {
    if (!(await readDraft(action.tx, 'visit', draft.id))) return;
    await sendVisit(action, finishedVisit(draft, action.now));
    await removeDraft(action.tx, 'visit', draft.id);
  });
}

/**
 * Throws away a visit that is open or was refused, here and on the server. Of a refused visit that
 * is being corrected, only the corrections go.
 */
export function discardVisit(book: Book, id: string): Promise<void> {
  return book.act(async ({ tx, send }) => {
    const draft = await readDraft<VisitDraft>(tx, 'visit', id);
    await removeDraft(tx, 'visit', id);
    if (draft && isCorrection(draft)) return;

    const stored = await getRecord(tx, 'visits', id);
    const refusals = await readUnsent(tx, "state = 'failed' AND subject = ?", [
      subjectOf('visits', id),
    ]);
    const unfinished = draft !== null || (stored !== null && stored.status !== 'submitted');
    if (!unfinished && refusals.length === 0) return;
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
 * Makes a refused visit the open one again, with its own times; the refused operation stays until
 * it is submitted anew. Answers with the open visit, which is another if one was open already.
 */
export function reopenRefusedVisit(book: Book, entry: OutboxEntry): Promise<VisitDraft | null> {
  return book.act(async ({ tx }) => {
    const open = await readOpenVisit(tx);
    if (open || entry.kind !== 'visits' || isRemoval(entry.record)) return open;
    const draft = draftOf(entry.record as WrittenVisit);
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

async function sendVisit({ tx, send, user, now }: Action, visit: WrittenVisit): Promise<void> {
  const record = visitInputSchema.parse(visit);
  const { id, customerId } = record;
  const date = checkInDay(visit);
  const stopOfDay = stopKey({ userId: user.id, date, customerId });
  const day = await readAttendance(tx, user.id, date, now);
  const customer = await getRecord(tx, 'customers', customerId);
  const stop = await getRecord(tx, 'plans', stopOfDay);
  const productIds = [...record.orderLines, ...record.stockLines].map(({ productId }) => productId);

  // The day or the customer may have left this phone since the check-in. The work is sent all the same.
  const overlays: Overlay[] = [];
  if (day) {
    const put = workOutVisit(record, {
      day,
      customer: customer ?? { name: visit.customerName, lat: null, lng: null },
      products: await recordsById(tx, 'products', productIds),
      planItemId: stop?.id ?? null,
      now,
    });
    overlays.push({ collection: 'visits', key: id, put });
  }
  const submitted = record.status === 'submitted';
  if (submitted && customer) {
    const lastVisitAt = lastVisitAfter(customer.lastVisitAt, record.checkInAt, now);
    overlays.push({ collection: 'customers', key: customerId, patch: { lastVisitAt } });
  }
  if (submitted && stop)
    overlays.push({
      collection: 'plans',
      key: stopOfDay,
      patch: { status: 'visited', skipReason: '' },
    });

  await send({
    kind: 'visits',
    key: id,
    record,
    overlays,
    needs: [subjectOf('attendance', periodKey(user.id, date)), subjectOf('customers', customerId)],
    supersedes: true,
    prerequisite: submitted,
    photoIds: [record.checkInPhoto ?? [], record.displayPhotos].flat(),
  });
}
