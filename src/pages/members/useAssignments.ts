import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HOUR, MINUTE } from '../../domain/clock';
import type { Instant } from '../../domain/days';
import type { Assignments, HandoverCounts } from '../../domain/handover';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { useGetAssignmentsQuery } from '../../redux/adminQueries';

/** A device that has not synced for this long is likely to hold unsent work. */
const STALE_SYNC_AGE_MS = HOUR;

const isStale = (syncedAt: Instant, referenceTime: Instant): boolean =>
  Date.parse(referenceTime) - Date.parse(syncedAt) >= STALE_SYNC_AGE_MS;

export interface AssignmentsState {
  /** Undefined until the server has responded. */
  counts: HandoverCounts | undefined;
  lastSyncText: string;
  isSyncStale: boolean;
  errorMessage: string | undefined;
  refetch(): void;
}

/** Loads the assignments of `memberId` on each focus, and then every minute. */
export function useAssignments(memberId: string): AssignmentsState {
  const { t } = useTranslation('members');
  const format = useFormats();
  const now = useNow();
  const { data, error, refetch } = useGetAssignmentsQuery(
    { memberId },
    { skip: !useIsFocused(), pollingInterval: MINUTE },
  );

  function formatSyncTimes({ lastSyncedAt, oldestDeviceSyncAt }: Assignments): string {
    if (!lastSyncedAt) return t('form.neverSynced');
    const when = format.ago(lastSyncedAt, now);
    return oldestDeviceSyncAt && isStale(oldestDeviceSyncAt, lastSyncedAt)
      ? t('form.lastSyncedPerDevice', { when, oldestWhen: format.ago(oldestDeviceSyncAt, now) })
      : t('form.lastSynced', { when });
  }

  const oldestSyncAt = data?.oldestDeviceSyncAt ?? data?.lastSyncedAt;
  return {
    counts: data,
    lastSyncText: data ? formatSyncTimes(data) : '',
    isSyncStale: !oldestSyncAt || isStale(oldestSyncAt, now),
    errorMessage: error?.message,
    refetch: () => void refetch(),
  };
}
