import { describe, expect, test } from 'vitest';
import { addDays } from '../../../src/domain/days';
import { writeDraft } from '../../../src/services/store/drafts';
import { feedOf, save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { widthOf } from '../../support/jpeg';
import { openPhone, restartPhone, type Phone } from '../../support/people';
import { aCustomer, at, TODAY } from '../../support/samples';
import { addCustomer, clockIn, editCustomer, submitReport, takePhoto, visit } from './fieldWork';
import { expectInStep, offline, onTheServer, reconnect, recordsOn, unsentOn } from './harness';

onTheServer();

async function syncedVisit(phone: Phone, shop: string) {
  const photo = await takePhoto(phone, 30);
  await clockIn(phone);
  await visit(phone, shop, [photo]);
  await phone.book.sync.run();
  return photo;
}

describe('after a restore from an older backup', () => {
  test('the phone gives back its records and photos, and forgets what nobody gives back', async ({
    server,
    phone,
    admin,
    rep,
  }) => {
    const restore = await server.backUp();
    await save(admin, 'customers', aCustomer({ name: 'Lost for good' }));
    const photo = await syncedVisit(phone, await addCustomer(phone, 'Toko Baru'));
    await restore();
    expect((await feedOf(rep)).visits).toEqual([]);
    // The new history outgrows the old, so that counting versions would not tell them apart.
    for (let count = 0; count < 20; count++) await save(admin, 'customers', aCustomer());

    await offline(phone, () => submitReport(phone));
    await reconnect(phone);
    expect(await feedOf(rep)).toMatchObject({
      visits: [{ customerName: 'Toko Baru', orderTotal: '45.50', flags: [] }],
      reports: [{ orderTotal: '45.50' }],
    });
    expect(await widthOf(await admin.api.downloadPhoto(photo))).toBe(30);
    await expectInStep(phone, rep);
  });

  test.for(['first', 'last'])(
    'a later edit holds when its phone comes back %s',
    async (order, { server, phone, clock, admin, rep, shop }) => {
      const later = await openPhone(admin);
      const restore = await server.backUp();
      clock.set(at('09:00'));
      await editCustomer(phone, shop, { phone: '111', contact: 'Ibu Sari', notes: 'Old' });
      await phone.book.sync.run();
      clock.set(at('10:00'));
      await editCustomer(later, shop, { phone: '222' });
      await later.book.sync.run();

      await restore();
      clock.set(at('11:00'));
      await save(admin, 'customers', { id: shop, notes: 'Since the restore' });
      for (const one of order === 'first' ? [later, phone] : [phone, later, phone])
        await one.book.sync.run();
      expect(await recordsOn(phone, 'customers')).toMatchObject([
        { phone: '222', contact: 'Ibu Sari', notes: 'Since the restore' },
      ]);
      await expectInStep(phone, rep);
    },
  );

  test("work on a colleague's new customer comes back, though the customer comes back last", async ({
    server,
    phone,
    clock,
    admin,
    rep,
  }) => {
    const author = await openPhone(admin);
    const restore = await server.backUp();
    const shop = await addCustomer(author, 'Toko Baru');
    for (const one of [author, phone]) await one.book.sync.run();
    clock.set(at('09:00'));
    await editCustomer(phone, shop, { phone: '0812' });
    await syncedVisit(phone, shop);

    await restore();
    await phone.book.sync.run();
    expect((await feedOf(rep)).visits).toMatchObject([{ customerName: 'Toko Baru' }]);
    for (const one of [author, phone]) await reconnect(one);
    expect(await recordsOn(phone, 'customers')).toContainEqual(
      expect.objectContaining({ id: shop, phone: '0812', archived: false, ownerId: admin.id }),
    );
    await expectInStep(phone, rep);
  });

  test('a visit stays on the phone for as long as the server cannot take it back', async ({
    server,
    phone,
    rep,
    shop,
  }) => {
    const restore = await server.backUp();
    await syncedVisit(phone, shop);
    await restore();
    await server.sql('ALTER TABLE visits ADD CONSTRAINT broken CHECK (false) NOT VALID');
    await phone.book.sync.run();
    await server.sql('ALTER TABLE visits DROP CONSTRAINT broken');
    const reopened = await restartPhone(phone);
    expect(await recordsOn(reopened, 'visits')).toHaveLength(1);
    expect(Object.values(await unsentOn(reopened))).toEqual(['waiting']);

    await reconnect(reopened);
    await expectInStep(reopened, rep);
  });
});

describe('the phone keeps', () => {
  const daysLater = (count: number) => at('12:00', addDays(TODAY, count));
  const keptOperations = ({ book }: Phone) =>
    book.db.read((sql) => sql.all('SELECT kind FROM outbox'));

  test("sent operations and photos for 14 days, and a draft's photo for good", async ({
    phone,
    clock,
    shop,
  }) => {
    const sent = await syncedVisit(phone, shop);
    const drafted = await takePhoto(phone);
    await phone.book.db.write((tx) =>
      writeDraft(tx, 'visit', 'open', { displayPhotos: [drafted] }),
    );

    clock.set(daysLater(13));
    await phone.book.sync.run();
    expect(await keptOperations(phone)).toContainEqual({ kind: 'visits' });
    expect(await phone.book.photos.read(sent)).not.toBeNull();

    clock.set(daysLater(15));
    await phone.book.sync.run();
    expect(await keptOperations(phone)).toEqual([]);
    expect(await phone.book.photos.read(sent)).toBeNull();
    expect(await phone.book.photos.read(drafted)).not.toBeNull();
  });

  test('unsent work however old it is', async ({ phone, clock, rep, shop }) => {
    const photo = await offline(phone, () => syncedVisit(phone, shop));
    clock.set(daysLater(60));
    await reconnect(phone);
    expect((await feedOf(rep)).visits).toMatchObject([{ orderTotal: '45.50' }]);
    expect(await widthOf(await rep.api.downloadPhoto(photo))).toBe(30);
  });

  test("its own records for 90 days, by the server's clock", async ({ clock, rep, shop }) => {
    let phone = await openPhone(rep, fakeClock(at('08:00')));
    await syncedVisit(phone, shop);
    phone.device.clock.set(daysLater(365));
    for (const [days, visits] of [
      [0, 1],
      [89, 1],
      [92, 0],
    ] as const) {
      clock.set(daysLater(days));
      phone = await restartPhone(phone);
      await phone.book.sync.run();
      expect(await recordsOn(phone, 'visits')).toHaveLength(visits);
    }
  });
});
