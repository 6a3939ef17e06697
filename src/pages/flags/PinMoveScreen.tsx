import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useLocal } from '../../hooks/useLocal';
import { useGetPinMoveQuery } from '../../redux/flagQueries';
import { isNotFoundError } from '../../redux/serverReads';
import { getRecord } from '../../services/store/records';
import type { ScreenProps } from '../navigation';
import { PinMoveDetails } from './PinMoveDetails';

/** Shows a pin move, from the local database or else from the server. */
export function PinMoveScreen({ route }: ScreenProps<'PinMove'>): ReactNode {
  const { t } = useTranslation(['flags', 'common']);
  const { pinMoveId } = route.params;
  const localPinMove = useLocal(getRecord<'pinMoves'>, 'pinMoves', pinMoveId);
  const query = useGetPinMoveQuery(pinMoveId, { skip: localPinMove !== null });
  const isNotFound = isNotFoundError(query.error);
  const pinMove = localPinMove ?? (isNotFound ? undefined : query.currentData);
  if (pinMove) return <PinMoveDetails pinMove={pinMove} />;

  return (
    <Page title={t('recordTypes.pinMove')}>
      {query.isError ? (
        <EmptyNote
          icon={CloudCross}
          tone="warning"
          title={t('pinMove.unavailable')}
          body={isNotFound ? t('pinMove.notFound') : (query.error.message ?? '')}
          action={{ label: t('common:retry'), icon: Refresh, onPress: query.refetch }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
