import { useTranslation } from 'react-i18next';
import { useStoreState } from '../redux/storeHooks';
import { countUnsent } from '../redux/syncSlice';

interface SyncSummary {
  /** Records that wait, and records that the server refused. */
  waiting: number;
  failed: number;
  /** A few lower-case words for a header's status line. */
  text: string;
}

/** A pull shorter than this is over before its count could be read. */
const LONG_PULL = 500;

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const waiting = useStoreState((state) => countUnsent(state, 'waiting'));
  const failed = useStoreState((state) => countUnsent(state, 'failed'));
  const text = useStoreState(({ sync: { status } }) => {
    if (status.obstacle === 'device') return t('syncState.device');
    if (failed > 0) return t('syncState.failures', { count: failed });
    if (status.obstacle === 'offline')
      return waiting > 0
        ? t('syncState.offlineWaiting', { count: waiting })
        : t('syncState.offline');
    if (status.running && status.pulled >= LONG_PULL)
      return t('syncState.pulling', { count: status.pulled });
    if (waiting > 0) return t('syncState.waiting', { count: waiting });
    if (status.obstacle === 'server') return t('syncState.server');
    return t(status.syncedAt === null ? 'syncState.syncing' : 'syncState.synced');
  });
  return { waiting, failed, text };
}
