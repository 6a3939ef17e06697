import { expect, test } from 'vitest';
import { readIdentity } from '../../../src/services/identity';
import { forgetSession, loadSession } from '../../../src/services/session';
import { openBook } from '../../../src/services/openBook';
import { feedOf } from '../../support/calls';
import { openPhone, restartPhone, signInAgain, signInOn, startTeam } from '../../support/people';
import { addCustomer, clockIn, takePhoto, visit } from './fieldWork';
import { expectInStep, offline, onTheServer, outboxOf, reconnect, recordsOn } from './harness';

onTheServer();

test('twelve queued visits outlive a restart and a revoked token', async ({ phone, rep, shop }) => {
  await offline(phone, async () => {
    await clockIn(phone);
    for (let count = 0; count < 12; count++) await visit(phone, shop);
  });
  await rep.api.signOut();
  const reopened = await restartPhone(phone);
  expect(await recordsOn(reopened, 'visits')).toHaveLength(12);

  await reconnect(reopened);
  expect(reopened.book.sync.status.obstacle).toBe('signed_out');
  expect(await outboxOf(reopened)).toMatchObject(Array(13).fill({ state: 'waiting' }));

  const returned = await signInAgain(rep);
  await reconnect(await signInOn(reopened.device, returned));
  expect((await feedOf(returned)).visits).toMatchObject(Array(12).fill({ orderTotal: '45.50' }));
  await expectInStep(reopened, returned);
});

test("the next person on a phone neither sees nor sends the last one's queue", async ({
  phone,
  team,
  rep,
}) => {
  const photo = await takePhoto(phone);
  await offline(phone, async () => {
    await clockIn(phone);
    await visit(phone, await addCustomer(phone, 'Toko Baru'), [photo]);
  });
  await forgetSession(phone.device.secureStorage);
  expect(await loadSession(phone.device.secureStorage)).toBeNull();

  const colleague = await team.join();
  const lent = await signInOn(phone.device, colleague);
  await reconnect(lent);
  await expectInStep(lent, colleague);
  expect(await lent.book.photos.read(photo)).toBeNull();
  expect(await feedOf(rep)).toMatchObject({ visits: [], customers: [{ name: 'Toko Sari' }] });

  await reconnect(await signInOn(phone.device, await signInAgain(rep)));
  expect((await feedOf(rep)).visits).toMatchObject([{ customerName: 'Toko Baru' }]);
  await expectInStep(phone, rep);
});

test('screens and the background task share one book for each server and user', async ({
  phone,
  rep,
}) => {
  const device = phone.device.restart();
  const elsewhere = { ...rep.session, serverUrl: `${rep.session.serverUrl}/other` };
  const [screens, background, other] = await Promise.all(
    [rep.session, rep.session, elsewhere].map((session) => openBook(device, session)),
  );
  expect(background).toBe(screens);
  expect(await recordsOn({ device, book: other! }, 'customers')).toEqual([]);
});

test('someone who leaves an empty team for an invite keeps nothing of it', async ({
  server,
  admin,
  team,
}) => {
  const { admin: mistaken } = await startTeam(server);
  const phone = await openPhone(mistaken);
  const { code } = await admin.api.createInvite({ role: 'rep', managerId: null });
  await phone.book.remember(await mistaken.api.redeemInvite(code));
  expect((await phone.book.db.read((sql) => readIdentity(sql, mistaken.id))).team.id).toBe(team.id);
  await phone.book.sync.run();
  await expectInStep(phone, await signInAgain(mistaken));
});
