import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HOUR, MINUTE } from '../../domain/clock';
import type { HandoverCounts } from '../../domain/handover';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { useGetAssignmentsQuery } from '../../redux/adminQueries';

/** A device that has not synced for this long is likely to hold unsent work. */
const STALE_SYNC_AGE_MS = HOUR;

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
  const lastSyncedAt = data?.lastSyncedAt;
  const lastSyncText = lastSyncedAt
    ? t('form.lastSynced', { when: format.ago(lastSyncedAt, now) })
    : t('form.neverSynced');
  return {
    counts: data,
    lastSyncText: data ? lastSyncText : '',
    isSyncStale: !lastSyncedAt || Date.parse(now) - Date.parse(lastSyncedAt) >= STALE_SYNC_AGE_MS,
    errorMessage: error?.message,
    refetch: () => void refetch(),
  };
}
