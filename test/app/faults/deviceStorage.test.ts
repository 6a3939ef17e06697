import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { getErrorMessage } from '../../../src/feedback/getErrorMessage';
import { loadPhoto } from '../../../src/services/photos';
import { processPositions } from '../../../src/services/tracking';
import { checkIn, checkOut } from '../../../src/services/visits/actions';
import { readOpenVisit } from '../../../src/services/visits/openVisit';
import { feedOf } from '../../support/calls';
import { fakeClock } from '../../support/fakeClock';
import { memoryBackend } from '../../support/memoryBackend';
import { openPhone, restartPhone } from '../../support/people';
import { aPing, at } from '../../support/samples';
import { clockIn, takePhoto, visit as submitVisit } from '../sync/fieldWork';
import { expectInStep, offline, reconnect, recordsOn, startMorning } from '../sync/harness';
import { FIX_AT_SHOP } from '../visits/fixtures';

const STORAGE_FULL_MESSAGE = 'This device has no room left. Free some space, then try again.';

let admin, rep, phone, shop, clock;

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  ({ admin, rep, phone, shop, clock } = await startMorning(memoryBackend(fakeClock(at('08:00')))));
  await clockIn(phone);
  await phone.book.sync.run();
  clock.set(at('09:00'));
});
afterEach(() => void vi.restoreAllMocks());

/** SQLite raises a `pageCount` below the current size to that size, so 1 forbids any growth. */
function setMaxPageCount(pageCount) {
  for (const database of phone.device.storage.databases.values())
    database.pragma(`max_page_count = ${pageCount}`);
}

/** Unlike `setMaxPageCount`, also fails the writes that fit in existing pages, as a full WAL does. */
function failDatabaseWrites() {
  phone.device.beforeSql = (sql) => {
    if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) throw new Error('database or disk is full');
  };
}

function failPhotoWrites({ book }) {
  const error = new Error('write failed: ENOSPC (No space left on device)');
  vi.spyOn(book.photos, 'write').mockRejectedValue(error);
}

describe('a check-out when the database cannot grow', () => {
  let draft, checkOutError;

  beforeEach(async () => {
    const openedDraft = await checkIn(phone.book, shop, FIX_AT_SHOP);
    await phone.book.sync.run();
    draft = { ...openedDraft, outcome: 'shop_closed', summary: 'x'.repeat(4_000) };
    setMaxPageCount(1);
    checkOutError = await checkOut(phone.book, draft).catch((error) => error);
  });

  test('fails with the full-storage message', () => {
    expect(getErrorMessage(checkOutError)).toBe(STORAGE_FULL_MESSAGE);
  });

  test('leaves the visit open after a restart', async () => {
    const { book } = await restartPhone(phone);
    expect(await book.db.read(readOpenVisit)).toMatchObject({ id: draft.id });
  });

  test('succeeds once space is freed', async () => {
    setMaxPageCount(10_000);
    await checkOut(phone.book, draft);
    await phone.book.sync.run();
    expect((await feedOf(rep)).visits).toMatchObject([{ summary: draft.summary }]);
  });
});

describe('when every database write fails, with a visit and a ping unsent', () => {
  beforeEach(async () => {
    await offline(phone, async () => submitVisit(phone, shop, [await takePhoto(phone)]));
    // Without its sync, the ping is stored but not yet in the outbox.
    vi.spyOn(phone.book.sync, 'run').mockResolvedValueOnce();
    await processPositions(phone.device, [aPing(at('08:30'))]);
    phone.device.line.mend();
    failDatabaseWrites();
  });

  test('a sync pushes the visit', async () => {
    await phone.book.sync.run();
    expect((await feedOf(rep)).visits).toMatchObject([{ orderTotal: '45.50' }]);
  });

  test('the background task pushes the visit', async () => {
    await processPositions(phone.device, [aPing(at('09:00'), 500)]);
    expect((await feedOf(rep)).visits).toMatchObject([{ orderTotal: '45.50' }]);
  });

  test('the sync status reports a device error', async () => {
    await phone.book.sync.run();
    expect(phone.book.sync.status.obstacle).toBe('device');
  });

  test('local records stay readable', async () => {
    await phone.book.sync.run();
    expect(await recordsOn(phone, 'visits')).toMatchObject([{ orderTotal: '45.50' }]);
  });

  test('a photo that cannot be registered leaves no file', async () => {
    const fileCount = phone.device.storage.photos.size;
    await expect(takePhoto(phone)).rejects.toThrow();
    expect(phone.device.storage.photos.size).toBe(fileCount);
  });

  test('the phone converges with the server once space is freed', async () => {
    await phone.book.sync.run();
    phone.device.beforeSql = undefined;
    await reconnect(phone);
    await expectInStep(phone, rep);
  });
});

describe('when photo files cannot be written', () => {
  test('a visit without the failed photo syncs', async () => {
    failPhotoWrites(phone);
    await expect(takePhoto(phone)).rejects.toThrow();
    await submitVisit(phone, shop);
    await phone.book.sync.run();
    await expectInStep(phone, rep);
  });

  test('a download fails as storageFull', async () => {
    const photoId = await takePhoto(phone);
    await submitVisit(phone, shop, [photoId]);
    await phone.book.sync.run();
    const adminPhone = await openPhone(admin);
    failPhotoWrites(adminPhone);
    expect(await loadPhoto(adminPhone.book, photoId)).toEqual({ failure: 'storageFull' });
  });
});

test.each([
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “1.part” because the volume “User” is out of space.',
  'Writing image data to the file has failed: /cache/1.jpg',
  'QuotaExceededError',
])('"%s" is displayed as the full-storage message', (message) => {
  expect(getErrorMessage(new Error(message))).toBe(STORAGE_FULL_MESSAGE);
});
