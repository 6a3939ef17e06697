import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { feedOf, refusalOf, save } from '../support/calls';
import { startTeam } from '../support/people';
import { aClockIn, aCustomer, aProduct, aVisit, northOfShop, TODAY } from '../support/samples';
import { onBothBackends } from './harness';

onBothBackends(() => {
  describe('a customer', () => {
    test('is shared with the team, and with no other', async ({ backend, admin, rep }) => {
      const shop = await save(rep, 'customers', aCustomer({ notes: 'Back\0 door \ud83d' }));
      expect((await feedOf(admin)).customers).toMatchObject([
        { ...shop, notes: 'Back door \ufffd', ownerId: rep.id, createdBy: rep.id },
      ]);
      expect((await feedOf((await startTeam(backend)).admin)).customers).toEqual([]);
    });

    test.for([
      ['name', { name: ' ' }],
      ['phone', { phone: 'call me' }],
      ['lat', { lat: undefined }],
    ] as const)('is refused for its %s, by name', async ([field, fields], { rep }) => {
      expect(await refusalOf(rep, 'customers', aCustomer(fields))).toEqual({
        code: 'invalid',
        message: expect.stringMatching(`^${field}: `),
      });
      expect((await feedOf(rep)).customers).toEqual([]);
    });

    test('is kept though its category is gone', async ({ rep }) => {
      await save(rep, 'customers', aCustomer({ categoryId: randomUUID() }));
      expect((await feedOf(rep)).customers).toMatchObject([{ categoryId: null }]);
    });

    test('has a far move of its pin recorded', async ({ rep }) => {
      const { id } = await save(rep, 'customers', aCustomer());
      await save(rep, 'customers', { id, ...northOfShop(100) });
      await save(rep, 'customers', { id, ...northOfShop(600) });
      expect((await feedOf(rep)).pinMoves).toMatchObject([{ customerId: id, distanceM: 500 }]);
    });

    test('leaves a removal in the feed when deleted, which a late edit does not undo', async ({
      admin,
      rep,
    }) => {
      const { id } = await save(rep, 'customers', aCustomer());
      const { cursor } = await admin.api.pull({});
      const removal = await save(rep, 'customers', { id, deleted: true });
      await save(admin, 'customers', removal);
      await save(admin, 'customers', { id, phone: '0812' });
      expect((await admin.api.pull({ since: cursor })).changes.customers).toEqual([removal]);
    });

    test('can be archived but not deleted once it has visits', async ({ rep }) => {
      const { id } = await save(rep, 'customers', aCustomer());
      await save(rep, 'attendance', aClockIn());
      await save(rep, 'visits', aVisit({ customerId: id }));
      expect(await refusalOf(rep, 'customers', { id, deleted: true })).toMatchObject({
        code: 'customer_has_visits',
      });
      await save(rep, 'customers', { id, archived: true });
      expect((await feedOf(rep)).customers).toMatchObject([{ name: 'Toko Sari', archived: true }]);
    });
  });

  test('removing what the server never had is no error', async ({ rep }) => {
    for (const kind of ['customers', 'visits', 'plans'] as const)
      expect(await refusalOf(rep, kind, { id: randomUUID(), deleted: true })).toBeUndefined();
  });

  test('only an admin writes products, each with an SKU of its own', async ({ admin, rep }) => {
    const tea = await save(admin, 'products', aProduct({ sku: 'TEA-1' }));
    await save(admin, 'products', { id: tea.id, unitPrice: '13' });
    expect(await refusalOf(rep, 'products', tea)).toMatchObject({ code: 'admins_only' });
    expect(await refusalOf(admin, 'products', aProduct({ sku: 'TEA-1' }))).toMatchObject({
      code: 'taken',
    });
    expect((await feedOf(rep)).products).toMatchObject([{ ...tea, unitPrice: '13.00' }]);
  });

  describe('a stop', () => {
    test('is matched by person, day and customer, whatever its id', async ({ admin, rep }) => {
      const { id: customerId } = await save(rep, 'customers', aCustomer());
      const stop = { userId: rep.id, date: TODAY, customerId };
      const { id } = await save(admin, 'plans', { ...stop, id: randomUUID() });
      await save(rep, 'plans', { ...stop, id: randomUUID(), seq: 7 });
      expect((await feedOf(rep)).plans).toMatchObject([{ id, seq: 7, createdBy: admin.id }]);
      await save(rep, 'plans', { ...stop, id: randomUUID(), deleted: true });
      expect((await feedOf(rep)).plans).toEqual([]);
    });

    test("is marked by its visit, and a manager's edit does not undo that", async ({
      admin,
      rep,
    }) => {
      const { id: customerId } = await save(rep, 'customers', aCustomer());
      const stop = await save(admin, 'plans', {
        id: randomUUID(),
        userId: rep.id,
        date: TODAY,
        customerId,
      });
      await save(rep, 'attendance', aClockIn());
      await save(rep, 'visits', aVisit({ customerId }));
      await save(admin, 'plans', { ...stop, status: 'skipped', skipReason: 'Too far' });
      await save(admin, 'plans', { ...stop, deleted: true });
      expect(await feedOf(rep)).toMatchObject({
        plans: [{ status: 'visited' }],
        visits: [{ planItemId: stop.id }],
      });
    });
  });

  test("a target is one per person and month, and is not the rep's to set", async ({
    admin,
    rep,
  }) => {
    const target = { userId: rep.id, month: '2027-01' };
    await save(admin, 'targets', { ...target, id: randomUUID(), visits: 100 });
    await save(admin, 'targets', { ...target, id: randomUUID(), visits: 120 });
    expect(await refusalOf(rep, 'targets', { ...target, visits: 1 })).toMatchObject({
      code: 'managers_only',
    });
    expect((await feedOf(rep)).targets).toMatchObject([{ visits: 120 }]);
  });

  test('guidance reaches the person it is about, who marks it read', async ({ admin, rep }) => {
    const report = await save(rep, 'reports', { id: randomUUID(), date: TODAY });
    const { id } = await save(admin, 'guidance', {
      id: randomUUID(),
      refType: 'report',
      refId: report.id,
      text: 'Well done',
    });
    expect((await feedOf(rep)).guidance).toMatchObject([{ id, authorId: admin.id, read: false }]);
    await save(rep, 'guidance', { id, read: true });
    expect((await feedOf(rep)).guidance).toMatchObject([{ text: 'Well done', read: true }]);
  });

  test('a manager writes for people at any depth below, and anyone else does not exist', async ({
    team,
    rep,
  }) => {
    const director = await team.join({ role: 'manager' });
    const manager = await team.join({ role: 'manager', managerId: director.id });
    const below = await team.join({ managerId: manager.id });
    const { id: customerId } = await save(rep, 'customers', aCustomer());
    const answersFor = async (userId: string, refId: string) => [
      await refusalOf(director, 'plans', { userId, date: TODAY, customerId }),
      await refusalOf(director, 'targets', { userId, month: '2027-01' }),
      await refusalOf(director, 'guidance', {
        id: randomUUID(),
        refType: 'report',
        refId,
        text: 'Hm',
      }),
    ];
    const reportOf = async (person: typeof rep) =>
      (await save(person, 'reports', { id: randomUUID(), date: TODAY })).id;

    expect(await answersFor(below.id, await reportOf(below))).toEqual(Array(3).fill(undefined));
    const forNobody = await answersFor(randomUUID(), randomUUID());
    expect(forNobody).toMatchObject(Array(3).fill({ code: 'not_found' }));
    expect(await answersFor(rep.id, await reportOf(rep))).toEqual(forNobody);
  });
});
