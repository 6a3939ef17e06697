import { useEffect } from 'react';
import { serverReads } from '../redux/serverReads';
import { expireSession } from '../redux/sessionThunks';
import { useStoreDispatch } from '../redux/storeHooks';
import { syncReported, unsentChanged } from '../redux/syncSlice';
import { readUnsentSubjects } from '../services/outbox/entries';
import type { Session } from '../services/session';
import { useBook, usePlatform } from './contexts';
import { useInFront } from './useInFront';
import { useLocal } from './useLocal';

/** Syncs on coming to the front, on reconnecting and while open, and tells the store how it goes. */
export function useSyncDriver({ serverUrl, token }: Session): void {
  const { sync } = useBook();
  const { network } = usePlatform();
  const dispatch = useStoreDispatch();
  const inFront = useInFront();

  useEffect(
    () =>
      sync.onStatus((status) => {
        dispatch(syncReported(status));
        if (status.obstacle === 'signed_out' && !status.running)
          void dispatch(expireSession(token));
      }),
    [sync, dispatch, token],
  );

  useEffect(() => (inFront ? sync.keepRunning() : undefined), [sync, inFront, token]);

  useEffect(
    () =>
      network.watch(serverUrl, (online) => {
        // Going offline runs a round too: its quick failure is what the status line shows.
        void sync.run();
        if (online) dispatch(serverReads.internalActions.onOnline());
      }),
    [network, serverUrl, sync, dispatch],
  );

  const unsent = useLocal(readUnsentSubjects);
  useEffect(() => {
    if (unsent) dispatch(unsentChanged(Object.fromEntries(unsent)));
  }, [unsent, dispatch]);
}
