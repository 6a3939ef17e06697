import { expect, test } from 'vitest';
import { addDays } from '../../../src/domain/days';
import { checkIn } from '../../../src/services/visits/actions';
import { feedOf, save } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { openPhone, restartPhone } from '../../support/people';
import { aClockIn, aPing, at, TODAY, TOMORROW } from '../../support/samples';
import { FIX_AT_SHOP } from '../visits/fixtures';
import { clockIn, takePhoto, visit } from './fieldWork';
import { onTheServer, recordsOn } from './harness';

onTheServer();

const TWENTY_DAYS_AGO = at('08:00', addDays(TODAY, -20));

test.for([
  { clockState: 'is still slow', laterTime: TWENTY_DAYS_AGO },
  { clockState: 'has been corrected', laterTime: at('08:00') },
])(
  'a visit sent with a slow clock returns after a restore if the clock $clockState',
  async ({ laterTime }, { server, rep, shop }) => {
    const restoreBackup = await server.backUp();
    const phoneClock = fakeClock(TWENTY_DAYS_AGO);
    const phone = await openPhone(rep, phoneClock);
    await clockIn(phone);
    const id = await visit(phone, shop);
    await phone.book.sync.run();
    phoneClock.set(laterTime);
    // The first sync after a restart deletes expired data.
    const { book } = await restartPhone(phone);
    await book.sync.run();

    await restoreBackup();
    await book.sync.run();
    expect((await feedOf(rep)).visits).toMatchObject([{ id }]);
  },
);

test('a new photo survives a clock correction before it is attached', async ({ rep }) => {
  const phoneClock = fakeClock(TWENTY_DAYS_AGO);
  const phone = await restartPhone(await openPhone(rep, phoneClock));
  const photoId = await takePhoto(phone);

  phoneClock.set(at('08:00'));
  await phone.book.sync.run();
  expect(await phone.book.photos.read(photoId)).not.toBeNull();
});

test("today's distance is pulled while a future day is open too", async ({ phone, rep }) => {
  await save(rep, 'attendance', aClockIn({ inAt: at('08:00', TOMORROW) }));
  await clockIn(phone);
  await phone.book.sync.run();

  await save(rep, 'pings', { pings: [aPing(at('08:10'), 1_000)] });
  await phone.book.sync.run();
  expect((await recordsOn(phone, 'attendance'))[0]).toMatchObject({ date: TODAY, distanceKm: 1 });
});

test("a check-in is accepted before its date starts in the clock-in's zone", async ({
  admin,
  rep,
  shop,
}) => {
  await save(rep, 'attendance', aClockIn());
  await admin.api.changeMember(rep.id, { timeZone: 'Asia/Jayapura' });
  // 23:00 in Jakarta is 01:00 of the next day in Jayapura.
  const { book } = await openPhone(rep, fakeClock(at('23:00', addDays(TODAY, -1))));

  await checkIn(book, shop, FIX_AT_SHOP);
  await book.sync.run();
  expect((await feedOf(rep)).visits).toMatchObject([{ date: TODAY }]);
});
