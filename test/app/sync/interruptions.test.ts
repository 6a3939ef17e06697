// These run hundreds of syncs, so they use the stand-in.
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE, SECOND } from '../../../src/domain/clock';
import { feedOf, save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { restartPhone, type Phone } from '../../support/people';
import { at } from '../../support/samples';
import {
  addCustomer,
  checkIn,
  clockIn,
  discardVisit,
  editCustomer,
  submitReport,
  takePhoto,
  visit,
} from './fieldWork';
import { expectInStep, offline, reconnect, recordsOn, startMorning } from './harness';

const morning = () => startMorning(memoryBackend(fakeClock(at('08:00'))));

/** Syncs with a mishap at the nth SQL statement. Answers with the phone, or null if the sync ended sooner. */
function syncWithMishap(phone: Phone, mishap: string, statement: number) {
  return new Promise<Phone | null>((resolve) => {
    let count = 0;
    phone.device.beforeSql = () => {
      if (++count !== statement) return;
      if (mishap === 'the disk is full') throw new Error('database or disk is full');
      resolve(restartPhone(phone));
    };
    void phone.book.sync.run().then(() => resolve(count < statement ? null : phone));
  });
}

test.each(['the app is killed', 'the disk is full'])(
  'nothing is lost or doubled if %s at any step of a sync',
  async (mishap) => {
    const warnings = vi.spyOn(console, 'warn').mockReturnValue();
    onTestFinished(() => warnings.mockRestore());
    for (let statement = 1; ; statement++) {
      const { phone, admin, rep, shop } = await morning();
      const photo = await takePhoto(phone);
      await offline(phone, async () => {
        await clockIn(phone);
        await visit(phone, await addCustomer(phone, 'Toko Baru'), [photo]);
        await submitReport(phone);
      });
      await save(admin, 'customers', { id: shop, deleted: true });
      phone.device.line.mend();

      const survivor = await syncWithMishap(phone, mishap, statement);
      if (!survivor) return expect(statement).toBeGreaterThan(30);
      await reconnect(survivor);
      const once = [{ orderTotal: '45.50' }];
      expect(await feedOf(rep)).toMatchObject({ visits: once, reports: once });
      expect(await rep.api.downloadPhoto(photo)).toEqual(await survivor.book.photos.read(photo));
      await expectInStep(survivor, rep);
    }
  },
);

test('after any mix of work, bad signal and restarts, the server has it all and the phone equals a fresh pull', async () => {
  const work = ['visit', 'abandon', 'add', 'edit', 'edit elsewhere'] as const;
  const mishaps = [
    'unreachable',
    'timed_out',
    'answer_lost',
    'busy',
    'too_large',
    'mend',
    'wait',
    'restart',
  ] as const;
  const days = fc.array(fc.constantFrom(...work, ...work, ...mishaps), {
    minLength: 10,
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(days, async (steps) => {
    const { clock, admin, rep, ...start } = await morning();
    let { phone, shop } = start;
    const contacts = new Map([[shop, '']]);
    const submitted: string[] = [];
    await clockIn(phone);

    for (const [index, step] of steps.entries()) {
      if (step === 'visit') submitted.push(await visit(phone, shop, [await takePhoto(phone)]));
      else if (step === 'abandon')
        await discardVisit(phone, await checkIn(phone, shop, await takePhoto(phone)));
      else if (step === 'add') contacts.set((shop = await addCustomer(phone, `Toko ${index}`)), '');
      else if (step === 'edit') {
        contacts.set(shop, `Owner ${index}`);
        await editCustomer(phone, shop, { contact: contacts.get(shop) });
      } else if (step === 'edit elsewhere')
        await save(admin, 'customers', { id: start.shop, notes: `${index}` });
      else if (step === 'mend') phone.device.line.mend();
      else if (step === 'wait') await clock.advance(MINUTE);
      else if (step === 'restart') phone = await restartPhone(phone);
      else phone.device.line.fail(step, { times: 3 });

      const shown = await recordsOn(phone, 'visits');
      expect(shown).toMatchObject(submitted.sort().map((id) => ({ id, orderTotal: '45.50' })));
    }

    phone.device.line.mend();
    await phone.book.sync.run();
    await reconnect(phone);
    const { visits, customers } = await feedOf(rep);
    expect(visits.map(({ id }) => id).sort()).toEqual(submitted);
    expect(new Map(customers.map(({ id, contact }) => [id, contact]))).toEqual(contacts);
    for (const { displayPhotos } of visits) await rep.api.downloadPhoto(displayPhotos[0]!);
    await expectInStep(phone, rep);
  });
  await fc.assert(property, { seed: 20270121, numRuns: 40 });
});

test('an open app syncs every 20 s, backs off while that fails, and stops when told', async () => {
  const { phone, clock } = await morning();
  const { line } = phone.device;
  const pullsIn = async (ms: number) => {
    line.calls.length = 0;
    await clock.advance(ms);
    return line.sent('pull').length;
  };
  const stop = phone.book.sync.keepRunning();
  expect(await pullsIn(59 * SECOND)).toBe(3);

  line.fail('unreachable');
  expect(await pullsIn(3 * SECOND)).toBe(2);
  await clock.advance(MINUTE);
  expect(await pullsIn(MINUTE)).toBeOneOf([3, 4, 5, 6]);

  stop();
  expect(await pullsIn(10 * MINUTE)).toBe(0);
});
