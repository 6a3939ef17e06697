import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../feedback/toast';
import { keepPhoto } from '../services/photos';
import { isStorageFullError } from '../services/storageErrors';
import { useBook, usePlatform } from './contexts';

/**
 * Returns a function that stores the images at `uris` as photos and returns their ids. An image
 * that cannot be read or stored is skipped, and reported to `onError`.
 */
export function useSavePhotos(
  onError: (message: string) => void = showErrorToast,
): (uris: readonly string[]) => Promise<string[]> {
  const { t } = useTranslation();
  const { pictures } = usePlatform();
  const book = useBook();
  return async (uris) => {
    const photoIds: string[] = [];
    // Sequential, because a decoded image takes tens of megabytes.
    for (const uri of uris) {
      try {
        photoIds.push(await keepPhoto(book, await pictures.toPhoto(uri)));
      } catch (error) {
        onError(t(isStorageFullError(error) ? 'errors.storageFull' : 'photos.unreadable'));
      }
    }
    return photoIds;
  };
}
