import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { photoPath } from '../../../server/src/photos/files';
import { httpConnector } from '../../../src/api/httpBackend';
import { i18n } from '../../../src/i18n';
import { formatQueueError } from '../../../src/pages/sync/queueText';
import { loadPhoto } from '../../../src/services/photos';
import { fakeClock } from '../../support/fakeClock';
import { openPhone } from '../../support/people';
import { at } from '../../support/samples';
import { startTestServer } from '../../support/server';
import { syncAndReadQueue } from '../queue/fixtures';
import { clockIn, takePhoto, visit as submitVisit } from '../sync/fieldWork';
import { offline, startMorning } from '../sync/harness';

const clock = fakeClock(at('08:00'));
let server, logText, team, rep, phone, adminPhone, shop, photoIds;

beforeAll(async () => {
  const logger = { level: 'warn', stream: { write: (line) => (logText += line) } };
  server = await startTestServer({ clock, logger });
  ({ team, rep, shop } = await startMorning({ ...server, clock, connector: httpConnector }));
  adminPhone = await openPhone(team.admin);
});
afterAll(() => server.close());

// The rep's phone has an unsent visit with three photos, and is online.
beforeEach(async () => {
  logText = '';
  phone = await openPhone(rep);
  photoIds = [await takePhoto(phone), await takePhoto(phone), await takePhoto(phone)];
  await offline(phone, async () => {
    await clockIn(phone);
    await submitVisit(phone, shop, photoIds);
  });
  phone.device.line.mend();
});

describe('when PHOTO_DIR is full', () => {
  function restoreWrites() {
    vi.restoreAllMocks();
    syncBuiltinESMExports();
  }

  beforeEach(async () => {
    const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    vi.spyOn(fs, 'writeFile').mockRejectedValue(error);
    syncBuiltinESMExports();
    await phone.book.sync.run();
  });
  afterEach(restoreWrites);

  test("the photos wait in the queue with the server's message", async () => {
    const message = 'The server has no room for photos. They will be sent again later.';
    expect(await syncAndReadQueue(phone)).toMatchObject([
      { state: 'waiting', photoIds, error: { message } },
    ]);
  });

  test('only the first photo is transferred', () => {
    expect(phone.device.line.sent('uploadPhoto')).toEqual([photoIds[0]]);
  });

  test('the server logs the cause', () => {
    expect(logText).toContain('PHOTO_DIR has no free space');
  });

  test('a later visit syncs', async () => {
    const visitId = await submitVisit(phone, shop);
    await phone.book.sync.run();
    expect(await rep.api.visit(visitId)).toMatchObject({ orderTotal: '45.50' });
  });

  test('the photos are uploaded without user action once space is freed', async () => {
    restoreWrites();
    clock.set(at('08:05'));
    expect(await syncAndReadQueue(phone)).toEqual([]);
  });
});

describe('a photo whose file is missing on the phone', () => {
  beforeEach(() => phone.book.photos.remove(photoIds[0]));

  test('fails to load as missingOnDevice', async () => {
    expect(await loadPhoto(phone.book, photoIds[0])).toEqual({ failure: 'missingOnDevice' });
  });

  test('is the only item left in the queue, with its message', async () => {
    const items = await syncAndReadQueue(phone);
    expect(items.map(({ error }) => formatQueueError(error, i18n))).toEqual([
      'The picture is no longer on this device.',
    ]);
  });

  test('fails to load as notUploaded for a manager', async () => {
    await phone.book.sync.run();
    expect(await loadPhoto(adminPhone.book, photoIds[0])).toEqual({ failure: 'notUploaded' });
  });
});

describe('a photo whose file is missing from PHOTO_DIR', () => {
  let filePath, result;

  beforeEach(async () => {
    await phone.book.sync.run();
    filePath = photoPath(server.photoDir, team.id, photoIds[0]);
    await fs.rename(filePath, `${filePath}.backup`);
    result = await loadPhoto(adminPhone.book, photoIds[0]);
  });

  test('fails to load as missingOnServer', () => {
    expect(result).toEqual({ failure: 'missingOnServer' });
  });

  test('is logged with its path', () => {
    expect(logText).toContain(`${photoIds[0]}.jpg`);
  });

  test('loads once the file is restored', async () => {
    await fs.rename(`${filePath}.backup`, filePath);
    expect(await loadPhoto(adminPhone.book, photoIds[0])).toEqual({ uri: expect.any(String) });
  });
});
