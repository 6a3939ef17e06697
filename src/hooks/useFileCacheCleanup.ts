import { useEffect } from 'react';
import { usePlatform } from './contexts';

/** Deletes picked and downloaded files when a session starts and ends, so that none reaches the next user. */
export function useFileCacheCleanup(): void {
  const { files } = usePlatform();
  useEffect(() => {
    files.clearCache();
    return () => files.clearCache();
  }, [files]);
}
