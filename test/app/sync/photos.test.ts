import { expect, test } from 'vitest';
import { BackendError } from '../../../src/api/backendError';
import { keepPhoto, photoUri } from '../../../src/services/photos';
import { feedOf } from '../../support/calls';
import { widthOf } from '../../support/jpeg';
import { openPhone, restartPhone } from '../../support/people';
import { at } from '../../support/samples';
import {
  checkIn,
  checkOut,
  clockIn,
  discardVisit,
  editCustomer,
  takePhoto,
  visit,
} from './fieldWork';
import { expectInStep, offline, onTheServer, reconnect, syncUntil, unsentOn } from './harness';

onTheServer();

test('photos follow their record, also after a restart, and a manager can fetch them', async ({
  phone,
  admin,
  rep,
  shop,
}) => {
  const [front, shelf] = [await takePhoto(phone, 20), await takePhoto(phone, 30)];
  await offline(phone, async () => {
    await clockIn(phone);
    await checkOut(phone, await checkIn(phone, shop, front), [shelf]);
  });
  const reopened = await restartPhone(phone);
  await reconnect(reopened);
  expect(phone.device.line.calls.map(({ name }) => name)).toEqual([
    'push',
    'pull',
    'uploadPhoto',
    'uploadPhoto',
  ]);
  await expectInStep(reopened, rep);

  const { book } = await openPhone(admin);
  expect(await photoUri(book, shelf)).toContain(shelf);
  expect(await widthOf((await book.photos.read(shelf))!)).toBe(30);
});

test('a slow upload holds no record up', async ({ phone, rep, shop }) => {
  const id = await offline(phone, async () => {
    await clockIn(phone);
    return visit(phone, shop, [await takePhoto(phone), await takePhoto(phone)]);
  });
  const upload = await syncUntil(phone, 'uploadPhoto');
  await editCustomer(phone, shop, { phone: '0812' });
  await expect
    .poll(() => unsentOn(phone), { timeout: 30_000 })
    .toEqual({ [`visits:${id}`]: 'waiting' });
  expect((await feedOf(rep)).customers).toMatchObject([{ phone: '0812' }]);
  expect(phone.device.line.sent('uploadPhoto')).toHaveLength(1);

  await upload.finish();
  await phone.book.sync.run();
  await expectInStep(phone, rep);
});

test('a photo that is damaged, gone or always cut off does not stop the next', async ({
  phone,
  rep,
  shop,
}) => {
  const damaged = await keepPhoto(phone.book, new Uint8Array(50));
  const [gone, cutOff, sound] = [
    await takePhoto(phone),
    await takePhoto(phone),
    await takePhoto(phone, 30),
  ];
  await phone.book.photos.remove(gone);
  const id = await offline(phone, () =>
    clockIn(phone).then(() => visit(phone, shop, [damaged, gone, cutOff, sound])),
  );
  phone.device.line.intercept(({ args }, pass) =>
    args[0] === cutOff ? Promise.reject(new BackendError('unreachable')) : pass(),
  );
  for (let round = 0; round < 2; round++) await phone.book.sync.run();
  expect(await widthOf(await rep.api.downloadPhoto(sound))).toBe(30);
  expect(await unsentOn(phone)).toEqual({ [`visits:${id}`]: 'failed' });
});

test("a discarded visit's unsent photo is dropped with it", async ({ phone, rep, shop }) => {
  phone.device.line.fail('timed_out', { only: 'uploadPhoto' });
  await clockIn(phone);
  const id = await checkIn(phone, shop, await takePhoto(phone));
  await phone.book.sync.run();
  await offline(phone, () => discardVisit(phone, id));
  await reconnect(phone);
  expect(phone.device.line.sent('uploadPhoto')).toEqual([]);
  await expectInStep(phone, rep);
});

test('the selfie of a clock-in that lost to an earlier one leaves no failure behind', async ({
  phone,
  clock,
  rep,
}) => {
  const spare = await openPhone(rep);
  await clockIn(phone);
  await phone.book.sync.run();
  clock.set(at('08:20'));
  await clockIn(spare, undefined, await takePhoto(spare));
  await spare.book.sync.run();
  await expectInStep(spare, rep);
});
