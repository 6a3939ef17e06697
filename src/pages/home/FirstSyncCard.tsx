import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { ThemedText } from '../../components/ThemedText';
import { useStoreState } from '../../redux/storeHooks';

/** Progress of the first pull, shown instead of the targets and the plan until it completes. */
export function FirstSyncCard(): ReactNode {
  const { t } = useTranslation('home');
  const { pulled, running, obstacle } = useStoreState(({ sync }) => sync.status);
  const isPaused = obstacle !== null && !(running && pulled > 0);
  return (
    <Card headline>
      <ProgressBar
        label={t('firstSync.title')}
        valueText={pulled > 0 ? t('firstSync.received', { count: pulled }) : ''}
        progress={isPaused ? 0 : undefined}
      />
      <ThemedText type="detail" color="secondary">
        {t(isPaused ? 'firstSync.paused' : 'firstSync.body')}
      </ThemedText>
    </Card>
  );
}
