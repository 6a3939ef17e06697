import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../redux/storeHooks';
import type { Subject } from '../services/outbox/entries';
import { StateChip } from './chips';

/** "Pending sync" or "Sync failed" for one record, and `otherwise` once the server has all of it. */
export function SyncChip({
  subject,
  otherwise = null,
}: {
  subject: Subject;
  otherwise?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const state = useStoreState(({ sync }) => sync.unsent[subject]);
  if (!state) return otherwise;
  return state === 'failed' ? (
    <StateChip tone="error" label={t('syncState.failed')} />
  ) : (
    <StateChip tone="warning" label={t('syncState.pending')} />
  );
}
