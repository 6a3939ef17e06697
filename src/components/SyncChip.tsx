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
  const state = useStoreState(({ sync }) => sync.unsent[subject]);
  return state ? <UnsentChip hasFailed={state === 'failed'} /> : otherwise;
}

/** A separate component, so that the rows of synced records do not call `useTranslation`. */
function UnsentChip({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  return hasFailed ? (
    <StateChip tone="error" label={t('syncState.failed')} />
  ) : (
    <StateChip tone="warning" label={t('syncState.pending')} />
  );
}
