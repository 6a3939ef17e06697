import { describe, expect, test } from '@jest/globals';
import { phone } from './support/fakePhone';
import { launchApp } from './support/launchApp';
import { clearCacheDirectory, moveAppDirectory } from './support/native/fileSystem';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);

describe('the database', () => {
  test('retains committed rows after a restart', async () => {
    const database = await launchApp().openDatabase('sari');
    await database.exec('CREATE TABLE orders (total TEXT, lineCount INTEGER)');
    await database.run('INSERT INTO orders VALUES (?, ?)', ['45.50', 2]);

    const reopenedDatabase = await launchApp().openDatabase('sari');
    const rows = await reopenedDatabase.all('SELECT * FROM orders');
    expect(rows).toEqual([{ total: '45.50', lineCount: 2 }]);
  });

  test('is separate for each name', async () => {
    const { openDatabase } = launchApp();
    await (await openDatabase('sari')).exec('CREATE TABLE orders (total TEXT)');
    const otherDatabase = await openDatabase('budi');
    expect(await otherDatabase.all('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});

describe('a secure store value', () => {
  async function storeToken() {
    const { secureStorage } = launchApp();
    await secureStorage.set('session', 'token');
    return secureStorage;
  }

  test('is readable while the phone is locked', async () => {
    const secureStorage = await storeToken();
    phone.isLocked = true;
    expect(await secureStorage.get('session')).toBe('token');
  });

  test('is excluded from a restore to another device', async () => {
    await storeToken();
    expect(phone.keychain.get('session')?.accessibility).toMatch(/THIS_DEVICE_ONLY$/);
  });

  test('is null after removal', async () => {
    const secureStorage = await storeToken();
    await secureStorage.remove('session');
    expect(await secureStorage.get('session')).toBeNull();
  });
});

describe('a photo file', () => {
  const openPhotoStore = (name = 'sari') => launchApp().openPhotoFolder(name);
  const writePhoto = () => openPhotoStore().write('photo-1', JPEG_BYTES);

  test('is readable after the system clears the cache directory', async () => {
    await writePhoto();
    clearCacheDirectory();
    expect(await openPhotoStore().read('photo-1')).toEqual(JPEG_BYTES);
  });

  test('has a valid URI after an update moves the app directory', async () => {
    await writePhoto();
    moveAppDirectory();
    const uri = await openPhotoStore().uri('photo-1');
    expect(phone.filesByUri.get(uri!)).toEqual(JPEG_BYTES);
  });

  test("is not readable from another user's directory", async () => {
    await writePhoto();
    expect(await openPhotoStore('budi').read('photo-1')).toBeNull();
  });

  test('is overwritten by a second write with the same id', async () => {
    await openPhotoStore().write('photo-1', Uint8Array.of(0));
    await writePhoto();
    expect(await openPhotoStore().read('photo-1')).toEqual(JPEG_BYTES);
  });

  test('has no URI after removal', async () => {
    await writePhoto();
    await openPhotoStore().remove('photo-1');
    expect(await openPhotoStore().uri('photo-1')).toBeNull();
  });

  test('can be removed when it does not exist', async () => {
    await expect(openPhotoStore().remove('photo-1')).resolves.toBeUndefined();
  });

  test('leaves no partial file after a write that fails on a full disk', async () => {
    phone.isDiskFull = true;
    await expect(writePhoto()).rejects.toThrow('No space');
    expect([...phone.filesByUri.keys()]).toEqual([]);
  });
});
