import { useTranslation } from 'react-i18next';
import { toInstant } from '../../domain/days';
import { showErrorToast } from '../../feedback/toast';
import { useBook, useFormats, useIdentity } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useLocal } from '../../hooks/useLocal';
import { useNow } from '../../hooks/useNow';
import { useStoreState } from '../../redux/storeHooks';
import { readLastSentAt, readQueue, type QueueItem } from '../../services/queue/items';
import type { SyncStatus } from '../../services/sync/syncer';

export type OverallState =
  'offline' | 'server' | 'device' | 'failed' | 'serverFull' | 'syncing' | 'synced';

/** A queue item with its position among the items that have the same state. */
export interface QueueRow {
  item: QueueItem;
  index: number;
  groupSize: number;
}

interface SyncScreenModel {
  /** Undefined until the queue has been read. */
  state: OverallState | undefined;
  lastSyncText: string;
  /** Failed items first, then waiting items. */
  rows: QueueRow[];
  syncNow: Task;
}

function getOverallState(
  { obstacle, syncedAt }: SyncStatus,
  items: readonly QueueItem[],
): OverallState {
  if (obstacle !== null && obstacle !== 'signed_out') return obstacle;
  if (items.some(({ state }) => state === 'failed')) return 'failed';
  if (items.some(({ error }) => error?.code === 'storage_full')) return 'serverFull';
  return items.length > 0 || syncedAt === null ? 'syncing' : 'synced';
}

function createRows(items: readonly QueueItem[], state: QueueItem['state']): QueueRow[] {
  const group = items.filter((item) => item.state === state);
  return group.map((item, index) => ({ item, index, groupSize: group.length }));
}

export function useSyncScreen(): SyncScreenModel {
  const { t } = useTranslation(['sync', 'common']);
  const book = useBook();
  const format = useFormats();
  const now = useNow();
  const status = useStoreState(({ sync }) => sync.status);
  const items = useLocal(readQueue, useIdentity().zone);
  const lastSentAt = useLocal(readLastSentAt);

  const syncNow = useAction(async () => {
    await book.sync.runAll();
    if (book.sync.status.obstacle === 'offline') showErrorToast(t('common:errors.unreachable'));
  });

  // `syncedAt` is kept in memory, so after an offline start only the outbox has a timestamp.
  function formatLastSync(): string {
    if (status.syncedAt !== null)
      return t('lastSynced', { when: format.ago(toInstant(status.syncedAt), now) });
    return lastSentAt ? t('lastSent', { when: format.ago(lastSentAt, now) }) : t('notSynced');
  }

  return {
    state: items && getOverallState(status, items),
    lastSyncText: formatLastSync(),
    rows: items ? [...createRows(items, 'failed'), ...createRows(items, 'waiting')] : [],
    syncNow,
  };
}
