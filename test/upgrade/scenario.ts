// The work that a snapshot contains. It uses the app's own actions, so the stored formats are real.
import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/days';
import { ZERO_FIGURES } from '../../src/domain/targets';
import { setStockCount, updateOrderLine } from '../../src/domain/visitLines';
import { clockIn, clockOut } from '../../src/services/attendance/actions';
import { correctAttendance, correctOrder } from '../../src/services/corrections/actions';
import { saveCustomer } from '../../src/services/customers/actions';
import { setFlagStatus } from '../../src/services/flagReviews';
import { saveCommentDraft, sendComment } from '../../src/services/guidance/actions';
import { createOrderBatch, downloadOrderBatch } from '../../src/services/orderBatches';
import { addStops } from '../../src/services/plans/actions';
import { saveProduct } from '../../src/services/products/saveProduct';
import { saveReportDraft, submitReport } from '../../src/services/reports/actions';
import { setTargets } from '../../src/services/targets/actions';
import { processPositions } from '../../src/services/tracking';
import { checkIn, checkOut } from '../../src/services/visits/actions';
import { createDraftStore } from '../../src/services/visits/draftStore';
import { takePhoto } from '../app/sync/fieldWork';
import { FIX_AT_SHOP } from '../app/visits/fixtures';
import { save } from '../support/calls';
import { openPhone, startTeam } from '../support/people';
import {
  aLine,
  aPing,
  aProduct,
  at,
  northOfShop,
  SHOP,
  TODAY,
  TOMORROW,
  ZONE,
} from '../support/samples';

const YESTERDAY = addDays(TODAY, -1);
const TEA = aProduct({ sku: 'TEA-350', unit: 'box', active: true });

/** Creates or edits the customer `id`, and returns that id. */
async function submitCustomerForm({ book }, fields, id = randomUUID()) {
  const textFields = { code: '', contact: '', phone: '', address: '', notes: '' };
  const values = { ...textFields, categoryId: null, gradeId: null, ...SHOP, ...fields };
  await saveCustomer(book, id, values, null);
  return id;
}

/** Checks in with a mocked fix, and stores a draft with 3 × `unitPrice` and input in every step. */
async function createVisitDraft(phone, customerId, unitPrice) {
  const checkedIn = await checkIn(phone.book, customerId, { ...FIX_AT_SHOP, mocked: true });
  const draft = {
    ...setStockCount(updateOrderLine(checkedIn, TEA, { qty: '3', unitPrice }), TEA, '0'),
    displayPhotos: [await takePhoto(phone)],
    displayScore: 4,
    expenseLines: [{ id: randomUUID(), type: 'travel', amount: '2.50', note: 'Parking' }],
    summary: 'The café’s shelf is empty ☕',
    step: 'order',
  };
  const draftStore = createDraftStore(phone.book.db, draft);
  await draftStore.saveDraft();
  return draft;
}

/** Records `date` from the clock-in to one submitted visit to a new customer. Returns its draft. */
async function recordMorning(phone, date, customerName) {
  const { book, device } = phone;
  device.clock.set(at('08:00', date));
  await clockIn(book, FIX_AT_SHOP, await takePhoto(phone));
  const customerId = await submitCustomerForm(phone, { name: customerName });
  await addStops(book, { userId: book.userId, dates: [date], customerIds: [customerId] });

  device.clock.set(at('09:00', date));
  await processPositions(device, [aPing(at('08:30', date), 500)]);
  const draft = await createVisitDraft(phone, customerId, '12.50');
  await checkOut(book, draft);
  await submitCustomerForm(phone, { name: customerName, ...northOfShop(400) }, customerId);
  return draft;
}

function setVisitTarget({ book }, visits) {
  return setTargets(book, '2027-01', [{ userId: book.userId, target: ZERO_FIGURES }], { visits });
}

async function recordSyncedDay(phone, admin) {
  const { book, device } = phone;
  const { id: visitId } = await recordMorning(phone, YESTERDAY, 'Toko Sari');
  await setVisitTarget(phone, 100);
  device.clock.set(at('17:00', YESTERDAY));
  await clockOut(book, FIX_AT_SHOP);
  await submitReport(book, YESTERDAY, { summary: 'One order', problems: '', tomorrow: '' });
  const batch = await createOrderBatch(book, randomUUID());
  await save(admin, 'guidance', {
    id: randomUUID(),
    refType: 'visit',
    refId: visitId,
    text: 'Offer more',
  });
  return { batch, visit: await admin.api.visit(visitId) };
}

/** Enqueues a product whose SKU was taken on the server after the phone's last pull. */
async function recordRejectedOperation({ book }, admin) {
  await save(admin, 'products', aProduct({ name: 'Crackers', sku: 'RC-200' }));
  await saveProduct(book, randomUUID(), { ...TEA, name: 'Rice crackers', sku: 'RC-200' });
  await book.sync.run();
}

/** Enqueues every kind of operation, and stores every kind of draft. Returns the visit ids. */
async function recordUnsentDay(phone, admin, { batch, visit }) {
  const { book, device } = phone;
  const { userId } = book;
  device.line.fail('unreachable', { only: 'push' });
  const { id: unsentVisitId } = await recordMorning(phone, TODAY, 'Toko Baru');
  await setVisitTarget(phone, 120);
  await correctOrder(book, visit, { orderLines: [aLine(2, TEA)], reason: 'Wrong quantity' });
  const date = addDays(TODAY, -2);
  const times = { inAt: at('08:00', date), outAt: at('16:00', date), timeZone: ZONE };
  await correctAttendance(book, null, { userId, date, ...times, reason: 'No phone' });
  const { items: flags } = await admin.api.listFlags({ status: 'unseen' });
  await setFlagStatus(book, [flags[0].id], 'seen');
  await downloadOrderBatch(book, batch, 'csv', async () => undefined);
  await sendComment(book, { refType: 'visit', refId: visit.id, ownerId: userId }, 'I will');
  await submitReport(book, TODAY, { summary: 'No signal', problems: '', tomorrow: '' });

  await saveCommentDraft(book, visit.id, 'An unfinished comment');
  await saveReportDraft(book, TOMORROW, { summary: 'An unfinished report' });
  const customerId = await submitCustomerForm(phone, { name: 'Toko Maju' });
  const openVisit = await createVisitDraft(phone, customerId, '12,00');
  return { unsentVisitId, openVisitId: openVisit.id };
}

/** Returns the phone of a second admin, who can enqueue every kind of operation, and its visit ids. */
export async function runScenario(backend) {
  backend.clock.set(at('07:00', YESTERDAY));
  const { admin, join } = await startTeam(backend);
  await save(admin, 'products', TEA);
  const phone = await openPhone(await join({ role: 'admin' }));

  const syncedDay = await recordSyncedDay(phone, admin);
  await recordRejectedOperation(phone, admin);
  const unsentDay = await recordUnsentDay(phone, admin, syncedDay);
  await phone.book.sync.run();
  return { phone, visitIds: { syncedVisitId: syncedDay.visit.id, ...unsentDay } };
}
