import { beforeEach, describe, expect, test } from 'vitest';
import { SECOND } from '../../../src/domain/clock';
import type { VisitDraft } from '../../../src/domain/visitDraft';
import { updateOrderLine } from '../../../src/domain/visitLines';
import { takeFix } from '../../../src/services/fixes';
import {
  checkIn,
  checkOut,
  discardVisit,
  reopenRefusedVisit,
} from '../../../src/services/visits/actions';
import { createDraftStore } from '../../../src/services/visits/draftStore';
import { readOpenVisit } from '../../../src/services/visits/openVisit';
import { save } from '../../support/calls';
import { restartPhone, type Person, type Phone } from '../../support/people';
import { aCustomer, aPing, at, TODAY, TOMORROW } from '../../support/samples';
import { clockIn, clockOut, TEA } from '../sync/fieldWork';
import { offline, onTheServer, outboxOf, reconnect } from '../sync/harness';
import { FIX_AT_SHOP } from './fixtures';

onTheServer();

beforeEach(async ({ phone }) => {
  await clockIn(phone);
});

const toPhoneOrder = (draft: VisitDraft, unitPrice = TEA.unitPrice) =>
  updateOrderLine({ ...draft, outcome: 'phone_order' }, TEA, { qty: '3', unitPrice });

async function submitOrder({ book }: Phone, customerId: string, fix = FIX_AT_SHOP) {
  await checkOut(book, toPhoneOrder(await checkIn(book, customerId, fix)));
}

/** Syncs `phone`, then returns its user's visits as the server shows them to `viewer`. */
async function fetchSyncedVisits(phone: Phone, viewer: Person) {
  await reconnect(phone);
  return (await viewer.api.visits({ userId: phone.book.userId })).items;
}

describe('checkIn', () => {
  test('is rejected after clock-out', async ({ phone, shop }) => {
    await clockOut(phone);
    await expect(checkIn(phone.book, shop, FIX_AT_SHOP)).rejects.toMatchObject({
      code: 'not_clocked_in',
    });
  });

  test('returns the open visit instead of opening a second', async ({ phone, admin, shop }) => {
    const otherShop = await save(admin, 'customers', aCustomer({ name: 'Maju Jaya' }));
    await phone.book.sync.run();
    const draft = await checkIn(phone.book, shop, FIX_AT_SHOP);
    expect(await checkIn(phone.book, otherShop.id, FIX_AT_SHOP)).toEqual(draft);
  });

  test('with a mocked fix is saved and flagged', async ({ phone, admin, shop }) => {
    await submitOrder(phone, shop, { ...FIX_AT_SHOP, mocked: true });
    expect(await fetchSyncedVisits(phone, admin)).toMatchObject([
      { flags: [{ kind: 'mocked_fix' }] },
    ]);
  });

  const getHourOldPosition = async () => aPing(at('07:00'));

  test.for([
    ['hangs', () => new Promise(() => undefined)],
    ['returns an hour-old position', getHourOldPosition],
  ])(
    'is flagged as weak within 30 s when the location call %s',
    async ([, current], { phone, admin, shop, clock }) => {
      const locator = {
        requestPermission: async () => 'granted',
        isEnabled: async () => true,
        lastKnown: getHourOldPosition,
        current,
      };
      const pendingFix = takeFix(locator, clock);
      await clock.advance(30 * SECOND);
      await submitOrder(phone, shop, await pendingFix);
      expect(await fetchSyncedVisits(phone, admin)).toMatchObject([
        { flags: [{ kind: 'weak_fix' }] },
      ]);
    },
  );
});

describe('checkOut', () => {
  test('at 00:10 submits a 23:50 visit for its check-in day', async ({
    phone,
    rep,
    shop,
    clock,
  }) => {
    clock.set(at('23:50'));
    const draft = await checkIn(phone.book, shop, FIX_AT_SHOP);
    await phone.book.sync.run();
    clock.set(at('00:10', TOMORROW));
    await checkOut(phone.book, toPhoneOrder(draft));
    expect(await fetchSyncedVisits(phone, rep)).toMatchObject([
      { status: 'submitted', date: TODAY, checkOutAt: at('00:10', TOMORROW) },
    ]);
  });

  test('called three times concurrently enqueues one submission', async ({ phone, shop }) => {
    await offline(phone, async () => {
      const draft = toPhoneOrder(await checkIn(phone.book, shop, FIX_AT_SHOP));
      await Promise.all([1, 2, 3].map(() => checkOut(phone.book, draft)));
    });
    const submissions = (await outboxOf(phone)).filter(
      ({ record }) => record.status === 'submitted',
    );
    expect(submissions).toHaveLength(1);
  });

  test('of an offline order whose product was deactivated is accepted and flagged', async ({
    phone,
    admin,
    shop,
  }) => {
    await offline(phone, () => submitOrder(phone, shop));
    await save(admin, 'products', { ...TEA, active: false });
    expect(await fetchSyncedVisits(phone, admin)).toMatchObject([
      { orderTotal: '37.50', flags: [{ kind: 'inactive_product' }] },
    ]);
  });

  test('flags a changed price with both prices', async ({ phone, admin, shop }) => {
    const draft = await checkIn(phone.book, shop, FIX_AT_SHOP);
    await checkOut(phone.book, toPhoneOrder(draft, '11,00'));
    expect(await fetchSyncedVisits(phone, admin)).toMatchObject([
      { flags: [{ kind: 'price_changed', listPrice: '12.50', unitPrice: '11.00' }] },
    ]);
  });

  test('makes the visit immune to discardVisit', async ({ phone, rep, shop }) => {
    const draft = await checkIn(phone.book, shop, FIX_AT_SHOP);
    await checkOut(phone.book, toPhoneOrder(draft));
    await discardVisit(phone.book, draft.id);
    expect(await fetchSyncedVisits(phone, rep)).toMatchObject([{ status: 'submitted' }]);
  });
});

describe('the draft store', () => {
  const openDraftStore = async ({ book }: Phone, customerId: string) =>
    createDraftStore(book.db, await checkIn(book, customerId, FIX_AT_SHOP));

  test('restores partial input after a restart', async ({ phone, shop }) => {
    const store = await openDraftStore(phone, shop);
    const expectedDraft = store.updateDraft((draft) => toPhoneOrder(draft, '12,'));
    await expect.poll(() => phone.book.db.read(readOpenVisit)).toEqual(expectedDraft);
    const { book } = await restartPhone(phone);
    expect(await book.db.read(readOpenVisit)).toEqual(expectedDraft);
  });

  test('reports a failed save and keeps the update in memory', async ({ phone, shop }) => {
    const store = await openDraftStore(phone, shop);
    phone.device.beforeSql = (sql) => {
      if (sql.startsWith('UPDATE drafts')) throw new Error('database or disk is full');
    };
    const draft = store.updateDraft(toPhoneOrder);
    await store.saveDraft();
    expect(store.getSnapshot()).toEqual({ draft, saveError: expect.any(Error) });
  });

  test('does not recreate the draft when saved after check-out', async ({ phone, shop }) => {
    const store = await openDraftStore(phone, shop);
    await checkOut(phone.book, store.updateDraft(toPhoneOrder));
    await store.saveDraft();
    expect(await phone.book.db.read(readOpenVisit)).toBeNull();
  });
});

describe('a visit that the server rejected', () => {
  /** Submits a visit with an invalid `displayScore`, and reopens it after the rejection. */
  async function reopenRejectedVisit(phone: Phone, customerId: string) {
    await offline(phone, () => submitOrder(phone, customerId));
    await phone.book.db.write((tx) =>
      tx.run(`UPDATE outbox SET record = json_set(record, '$.displayScore', 9)
              WHERE record ->> 'status' = 'submitted'`),
    );
    await reconnect(phone);
    const failedEntry = (await outboxOf(phone)).find(({ state }) => state === 'failed');
    return reopenRefusedVisit(phone.book, failedEntry);
  }

  test('is resubmitted with its original check-out time', async ({ phone, rep, shop, clock }) => {
    const draft = await reopenRejectedVisit(phone, shop);
    clock.set(at('15:00'));
    await checkOut(phone.book, updateOrderLine(draft, TEA, { qty: '4' }));
    expect(await fetchSyncedVisits(phone, rep)).toMatchObject([
      { orderTotal: '50.00', checkOutAt: at('08:00') },
    ]);
  });

  test('leaves the outbox once its correction is accepted', async ({ phone, shop }) => {
    await checkOut(phone.book, await reopenRejectedVisit(phone, shop));
    await reconnect(phone);
    expect(await outboxOf(phone)).toEqual([]);
  });

  test('stays in the outbox when its correction is discarded', async ({ phone, shop }) => {
    const draft = await reopenRejectedVisit(phone, shop);
    await discardVisit(phone.book, draft.id);
    expect(await outboxOf(phone)).toMatchObject([{ state: 'failed', record: { id: draft.id } }]);
  });
});
