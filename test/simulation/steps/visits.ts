import { LIMITS } from '../../../src/domain/limits';
import type { VisitDraft } from '../../../src/domain/visitDraft';
import * as visitActions from '../../../src/services/visits/actions';
import { createDraftStore } from '../../../src/services/visits/draftStore';
import { readOpenVisit } from '../../../src/services/visits/openVisit';
import type { Context, Step } from '../context';
import { formatCents } from '../model';
import type { SimulatedPhone } from '../phone';
import { createFix, createOrderLines, obtainPhoto, pickCustomer, toLineInput } from './inputs';
import { clockIn, readAttendanceState } from './workday';

const checkIn: Step = async (context, phone) => {
  const customer = await pickCustomer(context, phone);
  if (!customer) return;
  const date = await phone.readToday();
  context.logStep(phone, `check in at customer ${customer.id} on ${date}`);
  phone.startAction(async (book) => {
    const { id } = await visitActions.checkIn(book, customer.id, createFix(context));
    context.model.visits.set(id, {
      id,
      userId: book.userId,
      phoneName: phone.name,
      customerId: customer.id,
      date,
      state: 'open',
      orderLines: [],
      expenseCents: [],
      stockCounts: [],
      photoIds: [],
    });
  });
};

function saveDraft(phone: SimulatedPhone, draft: VisitDraft, fields: Partial<VisitDraft>) {
  const store = createDraftStore(phone.book.db, draft);
  store.updateDraft((current) => ({ ...current, ...fields }));
  return store.saveDraft();
}

/** Makes `draft` a valid phone order. */
function enterOrder(context: Context, phone: SimulatedPhone, draft: VisitDraft) {
  const lines = createOrderLines(context);
  context.logStep(phone, `enter ${lines.length} order lines in visit ${draft.id}`);
  phone.startAction(async () => {
    await saveDraft(phone, draft, {
      step: 'summary',
      outcome: 'phone_order',
      outOfRangeReason: 'Met at the warehouse',
      orderLines: lines.map((line) => ({ ...toLineInput(context, line), qty: String(line.qty) })),
    });
    context.model.visits.get(draft.id)!.orderLines = lines;
  });
}

/** Makes `draft` a full visit: adds a display photo, and sets one expense and one stock count. */
function enterShopDetails(context: Context, phone: SimulatedPhone, draft: VisitDraft) {
  // At this count the display step hides its add tile.
  if (draft.displayPhotos.length === LIMITS.displayPhotos) return;
  const { model, random, products } = context;
  const product = random.pickItem(products);
  const expenseCents = random.nextInteger(1, 99_999);
  const stockCount = random.nextInteger(0, 50);
  context.logStep(phone, `add a photo, an expense and a stock count to visit ${draft.id}`);
  phone.startAction(async (book) => {
    const photoId = await obtainPhoto(context, phone);
    await saveDraft(phone, draft, {
      outcome: 'visited',
      displayScore: 4,
      displayPhotos: [...draft.displayPhotos, photoId],
      expenseLines: [
        { id: book.newId(), type: 'gift', amount: formatCents(expenseCents), note: '' },
      ],
      stockLines: [{ productId: product.id, productName: product.name, qty: String(stockCount) }],
    });
    const visit = model.visits.get(draft.id)!;
    visit.photoIds.push(photoId);
    visit.expenseCents = [expenseCents];
    visit.stockCounts = [stockCount];
  });
}

function checkOut(context: Context, phone: SimulatedPhone, draft: VisitDraft) {
  const tapCount = context.random.pickItem([1, 1, 3]);
  context.logStep(phone, `check out of visit ${draft.id} (taps: ${tapCount})`);
  for (let tap = 0; tap < tapCount; tap++) {
    phone.startAction(async (book) => {
      await visitActions.checkOut(book, draft);
      context.model.visits.get(draft.id)!.state = 'submitted';
    });
  }
}

/** Takes the user's next step towards a submitted visit. */
export const continueVisit: Step = async (context, phone) => {
  const draft = await readOpenVisit(phone.sql);
  if (!draft) {
    const state = await readAttendanceState(phone);
    if (state === 'not_in') await clockIn(context, phone);
    if (state === 'in') await checkIn(context, phone);
  } else if (draft.step === 'checkIn') enterOrder(context, phone, draft);
  else if (context.random.nextBoolean(0.35)) enterShopDetails(context, phone, draft);
  else checkOut(context, phone, draft);
};

export const takePhoto: Step = (context, phone) => {
  context.logStep(phone, 'take a photo');
  phone.startAction(async () => {
    phone.unattachedPhotoId = await obtainPhoto(context, phone);
  });
};

export const discardVisit: Step = async (context, phone) => {
  const draft = await readOpenVisit(phone.sql);
  if (!draft) return;
  context.logStep(phone, `discard visit ${draft.id}`);
  phone.startAction(async (book) => {
    await visitActions.discardVisit(book, draft.id);
    context.model.visits.get(draft.id)!.state = 'discarded';
  });
};
