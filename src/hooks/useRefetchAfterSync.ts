import { useEffect } from 'react';
import { useStoreState } from '../redux/storeHooks';
import { useLatestRef } from './useLatestRef';

/** Calls `refetch` when `isEnabled` becomes true, and after each completed sync while it is. */
export function useRefetchAfterSync(refetch: () => unknown, isEnabled: boolean): void {
  const syncedAt = useStoreState(({ sync }) => (isEnabled ? sync.status.syncedAt : null));
  const refetchRef = useLatestRef(refetch);
  useEffect(() => {
    if (isEnabled) refetchRef.current();
  }, [isEnabled, syncedAt, refetchRef]);
}
