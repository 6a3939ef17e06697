import type { Store } from '@reduxjs/toolkit';
import { readAccessScope, readSavedAccessScope, saveAccessScope } from '../services/accessScope';
import type { Book } from '../services/book';
import { deleteDownloadedPhotos } from '../services/photos';
import type { StoreState } from './createAppStore';
import { serverReads } from './serverReads';

/** Returns the `userId` of each record in `response`, at any depth. */
function findOwnerIds(response: unknown): string[] {
  if (typeof response !== 'object' || response === null) return [];
  if ('userId' in response && typeof response.userId === 'string') return [response.userId];
  return Object.values(response).flatMap(findOwnerIds);
}

/**
 * Deletes all cached server responses and downloaded photos if a member has left the user's access
 * scope since the previous call. Mounted queries then refetch.
 */
export async function purgeRevokedData(book: Book, store: Store<StoreState>): Promise<void> {
  // A member who entered and left the scope between two pulls is known only from the responses.
  const cachedIds = Object.values(store.getState().serverReads.queries).flatMap((query) =>
    findOwnerIds(query?.data),
  );
  const previousIds = await book.db.read(readSavedAccessScope);
  const scope = await book.queryCache.read(readAccessScope, (): [string] => [book.userId]);
  const currentIds = new Set(scope.value);
  const isRevoked = [...previousIds, ...cachedIds].some((id) => !currentIds.has(id));
  if (isRevoked) {
    store.dispatch(serverReads.util.resetApiState());
    await deleteDownloadedPhotos(book);
  }
  // Saved last, so that an interrupted purge runs again.
  if (isRevoked || currentIds.size !== previousIds.length)
    await book.db.write((tx) => saveAccessScope(tx, [...currentIds]));
}
