import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryBanner } from '../../components/RetryBanner';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import type { LiveQuery } from './useLiveQueries';

/** Returns the age of the query's data, such as "updated just now"; undefined without data. */
export function useUpdatedText({ updatedAt }: LiveQuery<unknown>): string | undefined {
  const { t } = useTranslation('team');
  const format = useFormats();
  const now = useNow();
  return updatedAt && t('updated', { when: format.ago(updatedAt, now) });
}

/** States the age of the displayed data after a failed refresh. Otherwise renders nothing. */
export function StaleDataBanner({ query }: { query: LiveQuery<unknown> }): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const now = useNow();
  const { updatedAt, errorMessage, refetch } = query;
  if (!errorMessage || !updatedAt) return null;
  return (
    <RetryBanner
      message={t('outdated', { time: format.time(updatedAt), when: format.ago(updatedAt, now) })}
      onRetry={refetch}
    />
  );
}
