// One or more rows per operation kind. Each runs on the kind's single-record route, and the first
// also in POST /sync, which uses the same handler.
import { randomUUID } from 'node:crypto';
import {
  aClockIn,
  aCustomer,
  aPing,
  aProduct,
  at,
  SHOP,
  TODAY,
  TOMORROW,
} from '../../support/samples';
import { buildVisit } from '../support/builders';
import {
  ABOVE_OWNER,
  ABOVE_OWNER_SCOPED,
  ADMIN_SCOPED,
  ALLOWED,
  assignToNonSuperiors,
  assignToSuperiors,
  MANAGERS_ONLY,
  NO_EFFECT,
  NOT_FOUND,
  OWNER,
  OWNER_AND_ABOVE,
  OWNER_AND_ABOVE_SCOPED,
  OWNER_SCOPED,
  TEAM,
  TEAM_SCOPED,
} from './policies';
import { MONTH } from './scenario';

/** Another team has no such customer, so the same fields are an incomplete new one there. */
const INCOMPLETE_CUSTOMER = { otherTeamAdmin: '400 invalid' };

export const buildBatchReceipt = (batchId: string, visitId: string) => ({
  batch: {
    id: batchId,
    number: 1,
    createdAt: at('11:00'),
    authorName: 'Dewi',
    isDownloaded: true,
    newCount: 1,
    correctedCount: 0,
    cancelledCount: 0,
    rowCount: 1,
    orderTotal: '37.50',
  },
  entries: [{ seq: 1, visitId, date: TODAY, change: 'new', correctionId: null, correctedAt: null }],
});

const buildComment = (refType: string, refId: string) => ({
  id: randomUUID(),
  refType,
  refId,
  text: 'Good',
});

/** Rows by kind: `[title, policy, buildRecord(ids, caller)]`. */
export const OPERATION_ROWS = {
  customers: [
    ['edit', { ...TEAM, ...INCOMPLETE_CUSTOMER }, (ids) => ({ id: ids.customer, notes: 'Closed' })],
    [
      'overwrite',
      TEAM_SCOPED,
      (ids) => aCustomer({ id: ids.customer, categoryId: ids.category, gradeId: ids.grade }),
    ],
    ['delete', TEAM_SCOPED, (ids) => ({ id: ids.unvisitedCustomer, deleted: true })],
    ['create with ownerId', OWNER_AND_ABOVE, (ids) => aCustomer({ ownerId: ids.owner })],
    [
      'take ownership',
      { ...OWNER_AND_ABOVE, ...assignToNonSuperiors(MANAGERS_ONLY), ...INCOMPLETE_CUSTOMER },
      (ids, caller) => ({ id: ids.customer, ownerId: caller.id }),
    ],
  ],
  products: [
    ['overwrite', ADMIN_SCOPED, (ids) => aProduct({ id: ids.product, unitPrice: '1.00' })],
  ],
  attendance: [['userId', OWNER, (ids) => aClockIn({ userId: ids.owner, inAt: at('06:00') })]],
  pings: [['userId', OWNER_SCOPED, (ids) => ({ userId: ids.owner, pings: [aPing(at('07:30'))] })]],
  visits: [
    ['userId', OWNER, (ids) => buildVisit({ id: ids.customer }, { userId: ids.owner })],
    ['customerId', TEAM, (ids) => buildVisit({ id: ids.customer })],
    [
      'productId',
      TEAM,
      (ids) =>
        buildVisit(aCustomer(), {
          customerName: 'Toko Baru',
          customerLat: SHOP.lat,
          customerLng: SHOP.lng,
          stockLines: [{ productId: ids.product, qty: 1 }],
        }),
    ],
    [
      'discard',
      { ...OWNER_SCOPED, ...assignToSuperiors(NOT_FOUND) },
      (ids) => ({ id: ids.openVisit, deleted: true }),
    ],
  ],
  reports: [['userId', OWNER, (ids) => ({ userId: ids.owner, date: TOMORROW })]],
  plans: [
    [
      'userId',
      OWNER_AND_ABOVE,
      (ids) => ({ userId: ids.owner, date: TOMORROW, customerId: ids.unvisitedCustomer }),
    ],
    ['customerId', TEAM, (ids) => ({ date: TOMORROW, customerId: ids.unvisitedCustomer })],
    ['delete by id', OWNER_AND_ABOVE_SCOPED, (ids) => ({ id: ids.stop, deleted: true })],
    [
      'delete by userId, date and customerId',
      OWNER_AND_ABOVE,
      (ids) => ({
        id: randomUUID(),
        userId: ids.owner,
        date: TOMORROW,
        customerId: ids.customer,
        deleted: true,
      }),
    ],
  ],
  orderCorrections: [
    [
      'visitId',
      ABOVE_OWNER,
      (ids) => ({ id: randomUUID(), visitId: ids.visit, reason: 'Duplicate', orderLines: [] }),
    ],
  ],
  attendanceCorrections: [
    [
      'userId',
      ABOVE_OWNER,
      (ids) => ({
        id: randomUUID(),
        userId: ids.owner,
        date: TODAY,
        inAt: at('06:30'),
        reason: 'Early',
      }),
    ],
  ],
  orderBatchReceipts: [
    ['batch.id', ADMIN_SCOPED, (ids) => buildBatchReceipt(ids.batch, ids.visit)],
  ],
  targets: [['userId', ABOVE_OWNER, (ids) => ({ userId: ids.owner, month: MONTH, visits: 100 })]],
  flags: [['id', ABOVE_OWNER_SCOPED, (ids) => ({ id: ids.flag, status: 'seen' })]],
  guidance: [
    ['add to a thread', OWNER_AND_ABOVE, (ids) => buildComment('visit', ids.visit)],
    ['start a thread', ABOVE_OWNER, (ids) => buildComment('report', ids.report)],
    [
      'edit',
      { ...OWNER, ...assignToSuperiors(NO_EFFECT), owner: NO_EFFECT, manager: ALLOWED },
      (ids) => ({ id: ids.managerComment, text: 'Edited' }),
    ],
    [
      "overwrite the former manager's comment and mark it as read",
      { ...OWNER, ...assignToSuperiors(NO_EFFECT) },
      (ids) => ({ ...buildComment('visit', ids.visit), id: ids.formerManagerComment, read: true }),
    ],
  ],
};
