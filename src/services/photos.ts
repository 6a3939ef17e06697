// A photo is `taken` until its record is in the outbox, then `waiting`, `failed` or `sent`.
// One that came from the server is `fetched`.
import { BackendError } from '../api/backendError';
import { toInstant } from '../domain/days';
import type { Book } from './book';
import { isStorageFullError } from './storageErrors';

export type PhotoFailure =
  'notUploaded' | 'missingOnDevice' | 'missingOnServer' | 'storageFull' | 'downloadFailed';

export interface PhotoResult {
  uri?: string;
  failure?: PhotoFailure;
}

async function storePhoto(
  book: Book,
  id: string,
  jpeg: Uint8Array,
  state: 'taken' | 'fetched',
): Promise<void> {
  // The row is written first, because retention never deletes a file that has no row.
  await book.db.write((tx) =>
    tx.run('INSERT OR IGNORE INTO photos (id, state, kept_at) VALUES (?, ?, ?)', [
      id,
      state,
      toInstant(book.clock.now()),
    ]),
  );
  await book.photos.write(id, jpeg);
}

/** Stores `jpeg` as a new photo on this device, and returns its id. */
export async function keepPhoto(book: Book, jpeg: Uint8Array): Promise<string> {
  const id = book.newId();
  book.newPhotoIds.add(id);
  await storePhoto(book, id, jpeg, 'taken');
  return id;
}

/** An address to show a photo from. One that is not on this device is fetched from the server first. */
export async function photoUri(book: Book, id: string): Promise<string | null> {
  const here = await book.photos.uri(id);
  if (here) return here;
  await storePhoto(book, id, await book.backend.downloadPhoto(id), 'fetched');
  return book.photos.uri(id);
}

async function classifyFailure(book: Book, id: string, error: unknown): Promise<PhotoFailure> {
  if (!(error instanceof BackendError))
    return isStorageFullError(error) ? 'storageFull' : 'downloadFailed';
  if (error.body?.code === 'photo_file_missing') return 'missingOnServer';
  const unsentRows = await book.db.read((sql) =>
    sql.all("SELECT 1 FROM photos WHERE id = ? AND state IN ('taken', 'waiting', 'failed')", [id]),
  );
  if (unsentRows.length > 0) return 'missingOnDevice';
  return error.body?.code === 'not_found' ? 'notUploaded' : 'downloadFailed';
}

/** Returns the URI of the photo `id`, or the reason that it cannot be displayed. */
export async function loadPhoto(book: Book, id: string): Promise<PhotoResult> {
  try {
    const uri = await photoUri(book, id);
    return uri ? { uri } : { failure: 'downloadFailed' };
  } catch (error) {
    return { failure: await classifyFailure(book, id, error) };
  }
}

/** Deletes each file before its row, so that an interruption leaves no file without a row. */
export async function deletePhotos(
  { db, photos }: Pick<Book, 'db' | 'photos'>,
  rows: readonly { id: string }[],
): Promise<void> {
  for (const { id } of rows) {
    await photos.remove(id);
    await db.write((tx) => tx.run('DELETE FROM photos WHERE id = ?', [id]));
  }
}

/** Deletes every photo in the state `fetched`. `photoUri` downloads them again on demand. */
export async function deleteDownloadedPhotos(book: Book): Promise<void> {
  const rows = await book.db.read((sql) =>
    sql.all<{ id: string }>("SELECT id FROM photos WHERE state = 'fetched'"),
  );
  await deletePhotos(book, rows);
}
