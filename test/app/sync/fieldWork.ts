// What a rep does on a phone, in as few words as the sync tests need.
import { applyCustomer, type CustomerInput } from '../../../src/domain/customers';
import type { Fix } from '../../../src/domain/geo';
import { buildVisitRecord } from '../../../src/domain/visitRecord';
import { visitInputSchema } from '../../../src/domain/visits';
import * as attendance from '../../../src/services/attendance/actions';
import type { Action } from '../../../src/services/book';
import { subjectOf } from '../../../src/services/outbox/entries';
import { keepPhoto } from '../../../src/services/photos';
import { getRecord } from '../../../src/services/store/records';
import { periodKey } from '../../../src/services/store/tables';
import { aJpeg } from '../../support/jpeg';
import type { Phone } from '../../support/people';
import { aCustomer, aLine, aProduct, aVisit, SHOP, type SentVisit } from '../../support/samples';

const AT_THE_SHOP: Fix = { ...SHOP, accuracyM: 10, mocked: false, weak: false };

export const TEA = aProduct();
export const CRACKERS = aProduct({ name: 'Crackers', unitPrice: '4.00' });

export async function takePhoto({ book }: Phone, width?: number) {
  return keepPhoto(book, await aJpeg(width));
}

export function clockIn({ book }: Phone, fix = AT_THE_SHOP, selfie?: string) {
  return attendance.clockIn(book, fix, selfie);
}

export const clockOut = ({ book }: Phone) => attendance.clockOut(book, AT_THE_SHOP);

export function addCustomer({ book }: Phone, name = 'Toko Sari') {
  const record = aCustomer({ name });
  const key = record.id;
  return book.act(async ({ send, user, now }) => {
    const put = applyCustomer(null, record, { teamId: user.teamId, userId: user.id, now });
    await send({
      kind: 'customers',
      key,
      record,
      prerequisite: true,
      overlays: [{ collection: 'customers', key, put }],
    });
    return key;
  });
}

export function editCustomer({ book }: Phone, key: string, patch: Omit<CustomerInput, 'id'>) {
  return book.act(({ send }) =>
    send({
      kind: 'customers',
      key,
      record: { id: key, ...patch },
      overlays: [{ collection: 'customers', key, patch }],
    }),
  );
}

export function deleteCustomer({ book }: Phone, key: string) {
  return book.act(({ send }) =>
    send({
      kind: 'customers',
      key,
      record: { id: key, deleted: true },
      overlays: [{ collection: 'customers', key, remove: true }],
    }),
  );
}

async function sendVisit({ tx, send, user, today, now }: Action, record: SentVisit) {
  const dayKey = periodKey(user.id, today);
  const put = buildVisitRecord(visitInputSchema.parse(record), {
    day: (await getRecord(tx, 'attendance', dayKey))!,
    customer: (await getRecord(tx, 'customers', record.customerId))!,
    products: new Map(),
    planItemId: null,
    now,
  });
  await send({
    kind: 'visits',
    key: record.id,
    record: {
      ...record,
      customerName: put.customerName,
      customerLat: SHOP.lat,
      customerLng: SHOP.lng,
    },
    supersedes: true,
    needs: [subjectOf('attendance', dayKey), subjectOf('customers', record.customerId)],
    photoIds: [put.checkInPhoto ?? [], put.displayPhotos].flat(),
    overlays: [{ collection: 'visits', key: record.id, put }],
  });
  return record.id;
}

export function checkIn({ book }: Phone, customerId: string, checkInPhoto: string | null = null) {
  return book.act((action) =>
    sendVisit(
      action,
      aVisit({ customerId, checkInPhoto, checkInAt: action.now, status: 'in_progress' }),
    ),
  );
}

/** Submits the visit with an order of 45.50. */
export function checkOut({ book }: Phone, id: string, displayPhotos: string[] = []) {
  return book.act(async (action) =>
    sendVisit(action, {
      ...(await getRecord(action.tx, 'visits', id))!,
      status: 'submitted',
      checkOutAt: action.now,
      displayPhotos,
      orderLines: [aLine(3, TEA), aLine(2, CRACKERS)],
    }),
  );
}

export async function visit(phone: Phone, customerId: string, displayPhotos?: string[]) {
  return checkOut(phone, await checkIn(phone, customerId), displayPhotos);
}

export function discardVisit({ book }: Phone, key: string) {
  return book.act(({ send }) =>
    send({
      kind: 'visits',
      key,
      record: { id: key, deleted: true },
      supersedes: true,
      overlays: [{ collection: 'visits', key, remove: true }],
    }),
  );
}

export function submitReport({ book }: Phone) {
  return book.act(({ send, today, now }) =>
    send({
      kind: 'reports',
      key: periodKey(book.userId, today),
      record: { date: today, countedAt: now },
    }),
  );
}
