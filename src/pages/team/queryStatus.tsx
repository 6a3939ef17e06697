import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyNote } from '../../components/EmptyNote';
import { Spinner } from '../../components/Spinner';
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

/** The content of a page whose `query` has no data yet: a spinner, or the error with Retry. */
export function QueryFallback({ query }: { query: LiveQuery<unknown> }): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  if (!query.errorMessage) return <Spinner />;
  return (
    <EmptyNote
      icon={CloudCross}
      tone="warning"
      title={t('unavailable')}
      body={query.errorMessage}
      action={{ label: t('common:retry'), icon: Refresh, onPress: query.refetch }}
    />
  );
}

/** States the age of the displayed data after a failed refresh. Otherwise renders nothing. */
export function StaleDataBanner({ query }: { query: LiveQuery<unknown> }): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const format = useFormats();
  const now = useNow();
  const { updatedAt, errorMessage, refetch } = query;
  if (!errorMessage || !updatedAt) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudCross}
      message={t('outdated', { time: format.time(updatedAt), when: format.ago(updatedAt, now) })}
      action={{ label: t('common:retry'), onPress: refetch }}
    />
  );
}
