import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Words } from '../../components/Words';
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
      <Words role="heading" aria-level={2} type="stat" color="heading">
        {t(`progress.${step}.title`)}
      </Words>
      <ProgressBar
        label={t('progress.upload')}
        valueText={t('progress.percent', { value: Math.floor(sentFraction * 100) })}
        progress={sentFraction}
      />
      {sentFraction === 1 && <ProgressBar label={t('progress.rows')} {...rowProgress} />}
      <Words type="detail" color="secondary">
        {t(`progress.${step}.body`)}
      </Words>
    </Card>
  );
}
