import ShopRemove from 'iconsax-react-nativejs/dist/esm/ShopRemove';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { GuidanceThread } from '../guidance/GuidanceThread';
import type { ScreenProps } from '../navigation';
import { useVisit } from './record/useVisit';
import { VisitRecord } from './record/VisitRecord';

/** Shows a visit read-only, from the local database or else from the server. */
export function VisitRecordScreen({ route }: ScreenProps<'VisitRecord'>): ReactNode {
  const { t } = useTranslation('visit');
  const { visitId } = route.params;
  const { visit, error, isNotFound, isFetching, refetch } = useVisit(visitId);
  if (visit) return <VisitRecord visit={visit} />;

  return (
    <Page title={t('title')}>
      {/* A visit that was discarded after a comment still has its thread. */}
      {isNotFound && <GuidanceThread key={visitId} refType="visit" refId={visitId} />}
      {isNotFound && (
        <EmptyNote icon={ShopRemove} {...t('record.not_found', { returnObjects: true })} />
      )}
      {!isNotFound && (
        <QueryFallback
          errorTitle={t('record.notHere')}
          errorMessage={isFetching ? undefined : error?.message}
          onRetry={refetch}
        />
      )}
    </Page>
  );
}
