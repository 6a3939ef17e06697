import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOUR } from '../../src/domain/clock';
import { feedOf, refusalOf, save } from '../support/calls';
import type { Person } from '../support/people';
import {
  aClockIn,
  aCustomer,
  aLine,
  aPing,
  aProduct,
  at,
  aVisit,
  northOfShop,
  SHOP,
  TODAY,
  TOMORROW,
} from '../support/samples';
import { onBothBackends } from './harness';

/** Clocks in and adds a shop to visit. */
async function atWork(rep: Person) {
  await save(rep, 'attendance', aClockIn());
  return { customerId: (await save(rep, 'customers', aCustomer())).id };
}

onBothBackends(() => {
  describe('attendance', () => {
    test('from two phones is one day, with the earlier time', async ({ rep }) => {
      await save(rep, 'attendance', aClockIn({ inAt: at('08:10'), outAt: at('17:00') }));
      await save(rep, 'attendance', aClockIn({ inAt: at('06:30') }));
      expect((await feedOf(rep)).attendance).toMatchObject([
        { date: TODAY, state: 'out', inAt: at('06:30'), outAt: at('17:00'), flags: [] },
      ]);
    });

    test('that arrives after its day is closed at 23:59', async ({ backend, rep }) => {
      backend.clock.set(at('07:00', TOMORROW));
      await save(rep, 'attendance', aClockIn());
      expect((await feedOf(rep)).attendance).toMatchObject([
        { outAt: at('23:59'), autoClosed: true },
      ]);
    });

    test('is flagged when the clock had run backwards', async ({ rep }) => {
      await save(rep, 'attendance', aClockIn(), { ranBackMs: HOUR });
      expect((await feedOf(rep)).attendance).toMatchObject([
        { flags: [{ kind: 'clock_ran_back', minutes: 60 }] },
      ]);
    });

    test('gets its distance from the pings within its hours, even late ones', async ({ rep }) => {
      const clockIn = await save(rep, 'attendance', aClockIn());
      await save(rep, 'pings', { pings: [aPing(at('07:50'), 9_000), aPing(at('08:10'), 1_000)] });
      expect((await rep.api.pull({})).travel).toEqual([
        { date: TODAY, distanceKm: 1, trackingStopped: false },
      ]);

      await save(rep, 'attendance', { ...clockIn, outAt: at('08:30') });
      await save(rep, 'pings', { pings: [aPing(at('08:20'), 2_500), aPing(at('08:40'), 9_000)] });
      expect(await rep.api.pull({})).toMatchObject({
        travel: [],
        changes: { attendance: [{ distanceKm: 2.5 }] },
      });
    });
  });

  describe('a visit', () => {
    test("is totalled, and sets its customer's last visit for the whole team", async ({
      admin,
      rep,
    }) => {
      const tea = await save(admin, 'products', aProduct());
      const crackers = await save(admin, 'products', aProduct({ unitPrice: '4.00' }));
      const shop = await atWork(rep);
      const visit = await save(
        rep,
        'visits',
        aVisit({
          ...shop,
          checkOutAt: at('09:00'),
          orderLines: [aLine(3, tea), aLine(2, crackers)],
          expenseLines: [{ type: 'gift', amount: '2.00', note: 'Calendar' }],
          stockLines: [{ productId: tea.id, qty: 0 }],
        }),
      );
      expect((await feedOf(rep)).visits).toMatchObject([
        { ...visit, date: TODAY, orderTotal: '45.50', flags: [] },
      ]);

      await save(
        rep,
        'visits',
        aVisit({ ...shop, checkInAt: at('08:30'), checkOutAt: at('08:30') }),
      );
      expect(await feedOf(admin)).toMatchObject({
        visits: [],
        attendance: [],
        customers: [{ lastVisitAt: at('09:00') }],
      });
    });

    test('holds the largest order exactly', async ({ admin, rep }) => {
      const dearest = await save(admin, 'products', aProduct({ unitPrice: '999999999999.99' }));
      await save(
        rep,
        'visits',
        aVisit({ ...(await atWork(rep)), orderLines: Array(500).fill(aLine(99_999, dearest)) }),
      );
      await save(rep, 'reports', { date: TODAY });
      const totals = [{ orderTotal: '49999499999999500005.00' }];
      expect(await feedOf(rep)).toMatchObject({ visits: totals, reports: totals });
    });

    test('needs a clock-in on its day, and a reason when out of range', async ({ rep }) => {
      const far = aVisit({ ...(await atWork(rep)), checkInLat: northOfShop(500).lat });
      expect(
        await refusalOf(rep, 'visits', { ...far, checkInAt: at('09:00', '2027-01-20') }),
      ).toMatchObject({ code: 'not_clocked_in' });
      expect((await refusalOf(rep, 'visits', far))?.message).toMatch(/^outOfRangeReason: /);
      await save(rep, 'visits', { ...far, outOfRangeReason: 'Met at the depot' });
      expect((await feedOf(rep)).visits).toMatchObject([
        { outOfRange: true, checkInDistanceM: 500 },
      ]);
    });

    test("is flagged while it lies outside the day's hours", async ({ rep }) => {
      await save(rep, 'visits', aVisit({ ...(await atWork(rep)), checkInAt: at('07:30') }));
      expect((await feedOf(rep)).visits).toMatchObject([{ flags: [{ kind: 'outside_hours' }] }]);
      await save(rep, 'attendance', aClockIn({ inAt: at('07:00') }));
      expect((await feedOf(rep)).visits).toMatchObject([{ flags: [] }]);
    });

    test('is read-only once submitted', async ({ rep }) => {
      const visit = await save(rep, 'visits', aVisit({ ...(await atWork(rep)), summary: 'Good' }));
      await save(rep, 'visits', visit);
      for (const change of [
        { ...visit, summary: 'Great' },
        { id: visit.id, deleted: true as const },
      ])
        expect(await refusalOf(rep, 'visits', change)).toMatchObject({ code: 'visit_locked' });
      expect((await feedOf(rep)).visits).toMatchObject([{ summary: 'Good' }]);
    });

    test('turns back into a draft at a newer check-in, and can still be submitted', async ({
      rep,
    }) => {
      const open = { ...(await atWork(rep)), status: 'in_progress' } as const;
      const first = await save(rep, 'visits', aVisit(open));
      const second = await save(rep, 'visits', aVisit({ ...open, checkInAt: at('10:00') }));
      await save(rep, 'visits', { id: second.id, deleted: true });
      expect((await feedOf(rep)).visits).toMatchObject([{ id: first.id, status: 'draft' }]);
      await save(rep, 'visits', { ...first, status: 'submitted' });
      expect((await feedOf(rep)).visits).toMatchObject([{ status: 'submitted' }]);
    });

    test('brings a deleted customer back, archived', async ({ admin, rep }) => {
      const shop = await atWork(rep);
      await save(admin, 'customers', { id: shop.customerId, deleted: true });
      await save(rep, 'visits', aVisit(shop));
      expect((await feedOf(admin)).customers).toMatchObject([
        { name: 'Toko Sari', archived: true },
      ]);
    });

    test('can arrive before its customer and its products', async ({ rep }) => {
      await save(rep, 'attendance', aClockIn());
      const visit = aVisit({ orderLines: [aLine(3, aProduct())] });
      expect(await refusalOf(rep, 'visits', visit)).toMatchObject({ code: 'not_found' });
      await save(rep, 'visits', {
        ...visit,
        customerName: 'Toko Baru',
        customerLat: SHOP.lat,
        customerLng: SHOP.lng,
      });
      expect((await feedOf(rep)).visits).toMatchObject([
        { customerName: 'Toko Baru', orderTotal: '37.50' },
      ]);

      const shop = aCustomer({ id: visit.customerId, phone: '0812' });
      await save(rep, 'customers', shop, { at: at('08:30'), replay: true });
      expect((await feedOf(rep)).customers).toMatchObject([
        { ...shop, archived: false, createdBy: rep.id },
      ]);
    });
  });

  test("a report takes the server's counts, and locks when submitted", async ({ rep }) => {
    const shop = await atWork(rep);
    await save(
      rep,
      'visits',
      aVisit({ ...shop, checkOutAt: at('09:10'), orderLines: [aLine(3, aProduct())] }),
    );
    await save(rep, 'reports', {
      id: randomUUID(),
      date: TODAY,
      summary: 'Good',
      countedAt: at('17:00'),
    });
    await save(rep, 'visits', aVisit({ ...shop, checkInAt: at('17:30') }));
    expect(
      await refusalOf(rep, 'reports', { id: randomUUID(), date: TODAY, summary: 'Great' }),
    ).toMatchObject({ code: 'report_locked' });
    expect((await feedOf(rep)).reports).toMatchObject([
      { summary: 'Good', visits: 1, orders: 1, orderTotal: '37.50', hours: 9 },
    ]);
  });

  test("nobody writes a colleague's day", async ({ team, rep }) => {
    const visit = await save(
      rep,
      'visits',
      aVisit({ ...(await atWork(rep)), status: 'in_progress' }),
    );
    const colleague = await team.join();
    await save(colleague, 'attendance', aClockIn());
    const before = await feedOf(rep);
    expect([
      await refusalOf(colleague, 'attendance', aClockIn({ userId: rep.id, outAt: at('09:00') })),
      await refusalOf(colleague, 'reports', { userId: rep.id, date: TODAY }),
      await refusalOf(colleague, 'visits', { ...visit, status: 'submitted' }),
    ]).toMatchObject(Array(3).fill({ code: 'not_found' }));
    await refusalOf(colleague, 'visits', { id: visit.id, deleted: true });
    expect(await feedOf(rep)).toEqual(before);
  });
});
