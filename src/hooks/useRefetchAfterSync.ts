import { useEffect, useEffectEvent } from 'react';
import { useStoreState } from '../redux/storeHooks';

/** Calls `refetch` when `isEnabled` becomes true, and after each completed sync while it is. */
export function useRefetchAfterSync(refetch: () => unknown, isEnabled: boolean): void {
  const syncedAt = useStoreState(({ sync }) => (isEnabled ? sync.status.syncedAt : null));
  const refetchQuery = useEffectEvent(refetch);
  useEffect(() => {
    if (isEnabled) refetchQuery();
  }, [isEnabled, syncedAt]);
}
