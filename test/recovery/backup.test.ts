// Runs the shell commands of docs/server.md, so it needs pg_dump, pg_restore and tar on PATH.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrderBatch, downloadOrderBatch } from '../../src/services/orderBatches';
import { addCustomer, clockIn, takePhoto, visit } from '../app/sync/fieldWork';
import { expectInStep, offline, reconnect, startMorning } from '../app/sync/harness';
import { widthOf } from '../support/jpeg';
import { apiOf, openPhone, PASSWORD, signInAgain, signInOn } from '../support/people';
import { createDeployment } from './deployment';

const PHOTO_WIDTH = 30;

const deployment = createDeployment();
afterAll(deployment.close);

/** Runs the first shell block under `heading` in docs/server.md, with `storage` as its settings. */
async function runDocumentedCommands(heading, storage, workingDirectory) {
  const manual = await readFile('docs/server.md', 'utf8');
  const [, section] = manual.split(`\n## ${heading}\n`);
  const [, commands] = section.match(/```sh\n(.*?)```/s);
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd: workingDirectory,
    env: { ...process.env, ...storage },
  });
}

async function createWorkingTeam() {
  const context = await startMorning(deployment);
  await clockIn(context.phone);
  await context.phone.book.sync.run();
  return context;
}

/** Submits a visit to a new customer, with an order and a photo, and syncs. */
async function submitVisit(phone) {
  const photoId = await takePhoto(phone, PHOTO_WIDTH);
  const id = await visit(phone, await addCustomer(phone), [photoId]);
  await phone.book.sync.run();
  return { id, photoId };
}

describe('after an older backup is restored into a new database', () => {
  const visits = {};
  // `idleTeam` writes nothing to its feed after the backup, so its phone's mark is in the backup.
  let activeTeam, idleTeam, officeTeam;
  let latePhotoId, lostBatch, earlyBatchError, restoredStorage, stopServer;

  beforeAll(async () => {
    const backupDirectory = await deployment.createDirectory();
    const originalStorage = await deployment.createStorage();
    stopServer = await deployment.startServer(originalStorage);
    activeTeam = await createWorkingTeam();
    idleTeam = await createWorkingTeam();
    officeTeam = await createWorkingTeam();

    // This admin's device never syncs again.
    await openPhone(await signInAgain(idleTeam.admin));
    const lostPhone = await openPhone(activeTeam.rep);
    visits['from before the backup, whose phone is lost'] = await submitVisit(lostPhone);
    idleTeam.phone.device.line.fail('unreachable', { only: 'uploadPhoto' });
    latePhotoId = (await submitVisit(idleTeam.phone)).photoId;
    await submitVisit(officeTeam.phone);
    const officeDesktop = await openPhone(officeTeam.admin);
    const officeLaptop = await openPhone(await signInAgain(officeTeam.admin));

    await runDocumentedCommands('Backup', originalStorage, backupDirectory);

    const { team, rep, phone } = activeTeam;
    visits['sent after the backup'] = await submitVisit(phone);
    visits['unsent at the restore'] = await offline(phone, () => submitVisit(phone));
    const secondPhone = await openPhone(await signInAgain(rep));
    visits['from a phone that signed in after the backup'] = await submitVisit(secondPhone);
    const newMember = await team.join();
    const newMemberPhone = await openPhone(newMember);
    await clockIn(newMemberPhone);
    visits['from a member who signed up after the backup'] = await submitVisit(newMemberPhone);
    await reconnect(idleTeam.phone);
    lostBatch = await createOrderBatch(officeDesktop.book, randomUUID());
    await downloadOrderBatch(officeDesktop.book, lostBatch, 'csv', async () => {});
    await officeDesktop.book.sync.run();

    await stopServer();
    restoredStorage = await deployment.createStorage();
    await runDocumentedCommands('Restore', restoredStorage, backupDirectory);
    stopServer = await deployment.startServer(restoredStorage);

    await signInOn(secondPhone.device, await signInAgain(rep));
    await signInOn(newMemberPhone.device, await team.join({ accountEmail: newMember.email }));
    earlyBatchError = await createOrderBatch(officeLaptop.book, randomUUID()).catch(
      (error) => error,
    );
    for (const device of [secondPhone, newMemberPhone, phone, idleTeam.phone, officeDesktop])
      await reconnect(device);
  }, 180_000);

  describe.each([
    'from before the backup, whose phone is lost',
    'sent after the backup',
    'unsent at the restore',
    'from a phone that signed in after the backup',
    'from a member who signed up after the backup',
  ])('a visit %s', (origin) => {
    test('is on the server with its order', async () => {
      const { items } = await activeTeam.admin.api.visits({});
      expect(items.filter(({ id }) => id === visits[origin].id)).toMatchObject([
        { status: 'submitted', orderTotal: '45.50' },
      ]);
    });

    test('has its photo', async () => {
      const jpeg = await activeTeam.admin.api.downloadPhoto(visits[origin].photoId);
      expect(await widthOf(jpeg)).toBe(PHOTO_WIDTH);
    });
  });

  test('a phone holds the same records as a fresh pull', async () => {
    await expectInStep(activeTeam.phone, activeTeam.rep);
  });

  test('a photo returns although its upload was the only write after the backup', async () => {
    expect(await widthOf(await idleTeam.rep.api.downloadPhoto(latePhotoId))).toBe(PHOTO_WIDTH);
  });

  test("a batch is refused before an admin's other device has synced", () => {
    expect(earlyBatchError).toMatchObject({ body: { code: 'replay_pending' } });
  });

  test('a downloaded batch returns', async () => {
    const { items } = await officeTeam.admin.api.listOrderBatches({});
    expect(items).toMatchObject([{ id: lostBatch.id }]);
  });

  test('the order of a downloaded batch is not batched again', async () => {
    await expect(officeTeam.admin.api.createOrderBatch(randomUUID())).rejects.toMatchObject({
      body: { code: 'no_waiting_orders' },
    });
  });

  test("a password change allows a batch although an admin's device has not synced", async () => {
    const change = { currentPassword: PASSWORD, password: 'another long password' };
    const { token } = await idleTeam.admin.api.changePassword(change);
    const batch = await apiOf(deployment, token).createOrderBatch(randomUUID());
    expect(batch.newCount).toBe(1);
  });

  test('a later restart causes no second replay', async () => {
    const { book, device } = activeTeam.phone;
    await stopServer();
    await deployment.startServer(restoredStorage);
    device.line.calls.length = 0;
    await book.sync.run();
    expect(device.line.calls.map(({ name }) => name)).toEqual(['pull']);
  });
});
