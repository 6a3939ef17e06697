import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { feedOf, operation, save, statusesOf } from '../support/calls';
import { aJpeg, widthOf } from '../support/jpeg';
import { startTeam, type Person } from '../support/people';
import { aClockIn, aCustomer, at, aVisit } from '../support/samples';
import { expectProblem, onBothBackends } from './harness';

const newCustomers = (count: number) =>
  Array.from({ length: count }, () => operation('customers', aCustomer()));

onBothBackends(() => {
  describe('a push', () => {
    test('gives each operation its own result, and holds back only those after a failure', async ({
      rep,
    }) => {
      const bad = operation('customers', aCustomer({ name: '' }));
      const good = operation('customers', aCustomer({ name: 'Good' }));
      const after = ({ id }: typeof bad, name: string) =>
        operation('customers', aCustomer({ name }), { after: [id] });
      const held = after(bad, 'Held');
      const unknown = { id: randomUUID(), kind: 'invoices', record: {} };
      expect(
        await statusesOf(
          rep,
          bad,
          good,
          held,
          after(held, 'Held too'),
          unknown,
          after(good, 'Later'),
        ),
      ).toEqual([400, 200, 424, 424, 400, 200]);
      expect((await feedOf(rep)).customers.map(({ name }) => name).sort()).toEqual([
        'Good',
        'Later',
      ]);
    });

    test('changes nothing by repeating a success', async ({ admin, rep }) => {
      const shop = aCustomer();
      const adding = operation('customers', shop);
      expect(await statusesOf(rep, adding, adding)).toEqual([200, 200]);
      await save(admin, 'customers', { id: shop.id, name: 'Renamed' }, { id: adding.id });
      expect(await statusesOf(rep, adding)).toEqual([200]);
      expect((await feedOf(rep)).customers).toMatchObject([{ name: 'Renamed' }]);
    });

    test('has a refusal judged afresh', async ({ rep }) => {
      const { id: customerId } = await save(rep, 'customers', aCustomer());
      const visit = operation('visits', aVisit({ customerId }));
      expect(await statusesOf(rep, visit)).toEqual([409]);
      expect(await statusesOf(rep, operation('attendance', aClockIn()), visit)).toEqual([200, 200]);
    });

    test('never lets a replay overwrite a later edit', async ({ admin, rep }) => {
      const { id } = await save(rep, 'customers', aCustomer(), { at: at('09:00') });
      await save(admin, 'customers', { id, phone: '222' }, { at: at('11:00') });
      await save(
        rep,
        'customers',
        { id, phone: '111', contact: 'Ibu Sari' },
        { at: at('10:00'), replay: true },
      );
      expect((await feedOf(rep)).customers).toMatchObject([{ phone: '222', contact: 'Ibu Sari' }]);
    });

    test('is refused whole beyond 500 records', async ({ rep }) => {
      await expect(rep.api.push({ operations: newCustomers(501) })).rejects.toThrow('500');
      expect((await feedOf(rep)).customers).toEqual([]);
    });
  });

  describe('a pull', () => {
    test('brings each record once over its pages, and again when it changes meanwhile', async ({
      admin,
      rep,
    }) => {
      await statusesOf(admin, ...newCustomers(25));
      const seen: string[] = [];
      let page = await rep.api.pull({ limit: 7 });
      for (let edited = false; ; page = await rep.api.pull({ since: page.cursor, limit: 7 })) {
        expect(Object.values(page.changes).flat().length).toBeLessThanOrEqual(7);
        seen.push(...page.changes.customers.map(({ id }) => id));
        if (!page.hasMore) break;
        if (seen[0] && !edited) await save(admin, 'customers', { id: seen[0], name: 'Renamed' });
        edited = seen.length > 0;
      }
      expect([new Set(seen).size, seen.length, seen.at(-1)]).toEqual([25, 26, seen[0]]);

      const idle = await rep.api.pull({ since: page.cursor, mark: page.mark });
      expect(Object.values(idle.changes).flat()).toEqual([]);
      expect(idle).toMatchObject({ cursor: page.cursor, mark: page.mark, hasMore: false });
    });

    test("leaves out the user's records from more than 90 days ago", async ({ rep }) => {
      for (const day of ['2026-10-20', '2026-10-25'])
        await save(rep, 'attendance', aClockIn({ inAt: at('08:00', day) }));
      expect((await feedOf(rep)).attendance).toMatchObject([{ date: '2026-10-25' }]);
    });
  });

  describe('a mark', () => {
    test('stays good while history grows', async ({ admin, rep }) => {
      const { mark } = await rep.api.push({ operations: newCustomers(1) });
      await statusesOf(admin, ...newCustomers(3));
      await rep.api.push({ operations: newCustomers(1), mark });
      expect((await rep.api.pull({ mark })).changes.customers).toHaveLength(5);
    });

    test('from another history stops a push before it writes, and a pull too', async ({
      backend,
      rep,
    }) => {
      const { mark, cursor } = await (await startTeam(backend)).admin.api.pull({});
      await expectProblem(rep.api.push({ operations: newCustomers(1), mark }), 'history_changed');
      await expectProblem(rep.api.pull({ mark }), 'history_changed');
      await expectProblem(rep.api.pull({ since: cursor }), 'history_changed');
      expect((await feedOf(rep)).customers).toEqual([]);
    });
  });

  describe('a photo', () => {
    const selfieOf = async (rep: Person) =>
      (await save(rep, 'attendance', aClockIn({ inPhoto: randomUUID() }))).inPhoto!;

    test('can be sent twice, and is seen by those who may see its record', async ({
      team,
      admin,
      rep,
    }) => {
      const id = await selfieOf(rep);
      await expectProblem(admin.api.downloadPhoto(id), 'not_found');
      await rep.api.uploadPhoto(id, await aJpeg(40));
      await rep.api.uploadPhoto(id, await aJpeg(40));

      const colleague = await team.join();
      await expectProblem(colleague.api.downloadPhoto(id), 'not_found');
      await expectProblem(colleague.api.uploadPhoto(id, await aJpeg(20)), 'not_found');
      for (const { api } of [rep, admin])
        expect(await widthOf(await api.downloadPhoto(id))).toBe(40);
    });

    test('must be a picture of at most 5 MB', async ({ rep }) => {
      const id = await selfieOf(rep);
      await expectProblem(rep.api.uploadPhoto(id, new Uint8Array(100)), 'not_an_image');
      await expectProblem(
        rep.api.uploadPhoto(id, new Uint8Array(LIMITS.photoBytes + 1)),
        'too_large',
        'too_large',
      );
    });
  });
});
