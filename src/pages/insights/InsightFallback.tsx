import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { QueryFallback } from '../../components/QueryFallback';
import type { RefreshedQuery } from './useRefreshedQuery';

/** The content of a page whose `query` has no data: loading, failed or without access. */
export function InsightFallback({ query }: { query: RefreshedQuery<unknown> }): ReactNode {
  const { t } = useTranslation('team');
  if (query.isNotFound)
    return <EmptyNote icon={Lock} {...t('day.notFound', { returnObjects: true })} />;
  return (
    <QueryFallback
      errorTitle={t('unavailable')}
      errorMessage={query.errorMessage}
      onRetry={query.refetch}
    />
  );
}
