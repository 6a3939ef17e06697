import { readAccessScope, readSavedAccessScope, saveAccessScope } from '../services/accessScope';
import type { Book } from '../services/book';
import { deleteDownloadedPhotos } from '../services/photos';
import type { StoreDispatch } from './createAppStore';
import { serverReads } from './serverReads';

/**
 * Deletes all cached server responses and downloaded photos if a member has left the user's access
 * scope since the previous call. Mounted queries then refetch.
 */
export async function purgeRevokedData(book: Book, dispatch: StoreDispatch): Promise<void> {
  const previousIds = await book.db.read(readSavedAccessScope);
  const currentIds = new Set(await book.db.read((sql) => readAccessScope(sql, book.userId)));
  if (previousIds.some((id) => !currentIds.has(id))) {
    dispatch(serverReads.util.resetApiState());
    await deleteDownloadedPhotos(book);
  }
  // Saved last, so that an interrupted purge runs again.
  await book.db.write((tx) => saveAccessScope(tx, [...currentIds]));
}
