import { useEffect, useState } from 'react';
import { useStoreState } from '../redux/storeHooks';
import { photoUri } from '../services/photos';
import { useBook } from './contexts';

/** Where to show a photo from: undefined while it loads, and null while it cannot be had. That is tried again after each sync. */
export function usePhotoUri(id: string): string | null | undefined {
  const book = useBook();
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  const uri = found?.id === id ? found.uri : undefined;
  const here = Boolean(uri);
  const syncedAt = useStoreState(({ sync }) => (here ? null : sync.status.syncedAt));

  useEffect(() => {
    if (here) return;
    let wanted = true;
    void photoUri(book, id)
      .catch(() => null)
      .then((answer) => wanted && setFound({ id, uri: answer }));
    return () => {
      wanted = false;
    };
  }, [book, id, here, syncedAt]);

  return uri;
}
