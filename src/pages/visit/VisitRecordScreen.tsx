import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import ShopRemove from 'iconsax-react-nativejs/dist/esm/ShopRemove';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useLocal } from '../../hooks/useLocal';
import { useVisitQuery } from '../../redux/serverReads';
import { readVisit } from '../../services/visits/reads';
import type { ScreenProps } from '../navigation';
import { VisitRecord } from './record/VisitRecord';

/** A visit from this phone, or else from the server. */
export function VisitRecordScreen({ route }: ScreenProps<'VisitRecord'>): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  const { visitId } = route.params;
  const local = useLocal(readVisit, visitId);
  const { currentData, error, isFetching, refetch } = useVisitQuery(visitId, {
    skip: local !== null,
  });
  // A visit that the server no longer shows to this user must not linger from an earlier read.
  const gone = error?.code === 'not_found' || error?.code === 'invalid';
  const visit = local ?? (gone ? undefined : currentData);
  if (visit) return <VisitRecord visit={visit} />;

  const failed = error && !gone && !isFetching;
  return (
    <Page title={t('title')}>
      {gone && <EmptyNote icon={ShopRemove} {...t('record.gone', { returnObjects: true })} />}
      {failed && (
        <EmptyNote
          icon={CloudCross}
          tone="warning"
          title={t('record.notHere')}
          body={error.message ?? ''}
          action={{ label: t('common:retry'), icon: Refresh, onPress: refetch }}
        />
      )}
      {!gone && !failed && <Spinner />}
    </Page>
  );
}
