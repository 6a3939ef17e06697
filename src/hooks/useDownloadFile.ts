import { useStore } from 'react-redux';
import type { StoreState } from '../redux/createAppStore';
import { useBook, usePlatform } from './contexts';

/**
 * Returns a function that saves the response to GET `path` as `fileName`. It rejects with a
 * `BackendError` if the server refuses or the transfer breaks, so call it inside `useAction`.
 */
export function useDownloadFile(): (path: string, fileName: string) => Promise<void> {
  const book = useBook();
  const { files } = usePlatform();
  const store = useStore<StoreState>();

  return async (path, fileName) => {
    const content = await book.backend.downloadFile(path);
    const isStillSignedIn = store.getState().session.current?.user.id === book.userId;
    if (isStillSignedIn) await files.saveFile(fileName, content);
    else await content.stream.cancel();
  };
}
