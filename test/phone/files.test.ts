import { describe, expect, test } from '@jest/globals';
import { BackendError } from '../../src/api/backendError';
import { files } from '../../src/infrastructure/phone/files';
import { phone } from './support/fakePhone';
import { listCacheFiles } from './support/native/fileSystem';

const PICK_OPTIONS = { mimeTypes: ['text/csv'], maxBytes: 100 };
const DOCUMENT = { name: 'shops.csv', mimeType: 'text/csv', bytes: Buffer.from('name\nKiosk') };

/** Returns content that yields each string of `chunks` and fails at the first error. */
function createContent(...chunks: (string | Error)[]) {
  const stream = new ReadableStream<Uint8Array>({
    pull(controller) {
      const chunk = chunks.shift();
      if (chunk === undefined) controller.close();
      else if (typeof chunk === 'string') controller.enqueue(Buffer.from(chunk));
      else controller.error(chunk);
    },
  });
  return { mimeType: 'text/csv', stream };
}

const readLastSharedText = () =>
  Buffer.from(phone.filesByUri.get(phone.sharedFiles.at(-1)!.uri)!).toString();

describe('pickFile', () => {
  test('returns a reference to the cached copy, without its bytes', async () => {
    phone.documentSelection = DOCUMENT;
    expect(await files.pickFile(PICK_OPTIONS)).toEqual({
      uri: listCacheFiles()[0],
      name: 'shops.csv',
      type: 'text/csv',
    });
  });

  test('sets a content type if the picker reports none', async () => {
    phone.documentSelection = { ...DOCUMENT, mimeType: undefined };
    expect(await files.pickFile(PICK_OPTIONS)).toMatchObject({ type: 'application/octet-stream' });
  });

  test('returns null if the user cancels', async () => {
    expect(await files.pickFile(PICK_OPTIONS)).toBeNull();
  });

  test('rejects a file larger than maxBytes', async () => {
    phone.documentSelection = { ...DOCUMENT, bytes: Buffer.alloc(101) };
    await expect(files.pickFile(PICK_OPTIONS)).rejects.toMatchObject({ code: 'too_large' });
  });
});

describe('saveFile', () => {
  test('shares the file with its name and MIME type', async () => {
    await files.saveFile('orders.csv', createContent('a'));
    expect(phone.sharedFiles).toEqual([
      { uri: expect.stringMatching(/\/orders\.csv$/), mimeType: 'text/csv' },
    ]);
  });

  test('writes all chunks in order', async () => {
    await files.saveFile('orders.csv', createContent('a,b\n', '1,2\n'));
    expect(readLastSharedText()).toBe('a,b\n1,2\n');
  });

  test('replaces an earlier file of the same name', async () => {
    await files.saveFile('orders.csv', createContent('first export'));
    await files.saveFile('orders.csv', createContent('second'));
    expect(readLastSharedText()).toBe('second');
  });

  test('rejects with the error of a broken transfer', async () => {
    const error = new BackendError('unreachable');
    await expect(files.saveFile('orders.csv', createContent('a', error))).rejects.toBe(error);
  });

  test('deletes the partial file of a broken transfer', async () => {
    const content = createContent('a', new BackendError('unreachable'));
    await files.saveFile('orders.csv', content).catch(() => undefined);
    expect(listCacheFiles()).toEqual([]);
  });
});

describe('clearCache', () => {
  test('deletes picked and saved files', async () => {
    phone.documentSelection = DOCUMENT;
    await files.pickFile(PICK_OPTIONS);
    await files.saveFile('orders.csv', createContent('a'));
    files.clearCache();
    expect(listCacheFiles()).toEqual([]);
  });

  test('accepts an empty cache', () => {
    expect(() => files.clearCache()).not.toThrow();
  });
});
