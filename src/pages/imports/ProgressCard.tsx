import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { ThemedText } from '../../components/ThemedText';
import type { ImportProgress } from './useImportRequest';

interface ProgressCardProps {
  step: 'file' | 'preview' | 'import';
  progress: ImportProgress;
}

/** Shows the bytes sent, and then the rows that the server has processed. */
export function ProgressCard({
  step,
  progress: { sentFraction, run },
}: ProgressCardProps): ReactNode {
  const { t } = useTranslation('imports');
  const rowProgress = run?.rowCount
    ? {
        valueText: t('progress.rowCount', { processed: run.processedCount, total: run.rowCount }),
        progress: run.processedCount / run.rowCount,
      }
    : { valueText: t('progress.reading') };
  return (
    <Card headline>
      <ThemedText role="heading" aria-level={2} type="stat" color="heading">
        {t(`progress.${step}.title`)}
      </ThemedText>
      <ProgressBar
        label={t('progress.upload')}
        valueText={t('progress.percent', { value: Math.floor(sentFraction * 100) })}
        progress={sentFraction}
      />
      {sentFraction === 1 && <ProgressBar label={t('progress.rows')} {...rowProgress} />}
      <ThemedText type="detail" color="secondary">
        {t(`progress.${step}.body`)}
      </ThemedText>
    </Card>
  );
}
