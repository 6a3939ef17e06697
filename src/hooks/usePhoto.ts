import { useEffect, useState } from 'react';
import { useStoreState } from '../redux/storeHooks';
import { loadPhoto, type PhotoResult } from '../services/photos';
import { useBook } from './contexts';

/**
 * Loads the photo `id`. `uri` and `failure` are both undefined until the first result. A failed
 * load is repeated after each sync, and by `retry`.
 */
export function usePhoto(id: string): PhotoResult & { retry(): void } {
  const book = useBook();
  const [retryCount, setRetryCount] = useState(0);
  const [loaded, setLoaded] = useState<{ id: string; result: PhotoResult }>();
  const result = loaded?.id === id ? loaded.result : {};
  const hasUri = result.uri !== undefined;
  const syncedAt = useStoreState(({ sync }) => (hasUri ? null : sync.status.syncedAt));

  useEffect(() => {
    if (hasUri) return;
    let isActive = true;
    void loadPhoto(book, id).then((next) => isActive && setLoaded({ id, result: next }));
    return () => {
      isActive = false;
    };
  }, [book, id, hasUri, syncedAt, retryCount]);

  return {
    ...result,
    retry() {
      setLoaded(undefined);
      setRetryCount(retryCount + 1);
    },
  };
}
