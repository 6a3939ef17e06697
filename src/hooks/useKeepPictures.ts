import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '../feedback/toast';
import { keepPhoto } from '../services/photos';
import { useBook, usePlatform } from './contexts';

/** Keeps pictures from the camera or the library as photos, and answers with their ids. One that cannot be read is skipped. */
export function useKeepPictures(): (uris: readonly string[]) => Promise<string[]> {
  const { t } = useTranslation();
  const { pictures } = usePlatform();
  const book = useBook();
  return useCallback(
    async (uris) => {
      const ids: string[] = [];
      // One at a time: a decoded picture takes tens of megabytes.
      for (const uri of uris) {
        const jpeg = await pictures.toPhoto(uri).catch(() => toastFailure(t('photos.unreadable')));
        if (jpeg) ids.push(await keepPhoto(book, jpeg));
      }
      return ids;
    },
    [pictures, book, t],
  );
}
