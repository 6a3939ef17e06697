import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { useLocal } from '../../hooks/useLocal';
import { useGetPinMoveQuery } from '../../redux/flagQueries';
import { isNotFoundError } from '../../redux/serverReads';
import { getRecord } from '../../services/store/records';
import type { ScreenProps } from '../navigation';
import { PinMoveDetails } from './PinMoveDetails';

/** Shows a pin move, from the local database or else from the server. */
export function PinMoveScreen({ route }: ScreenProps<'PinMove'>): ReactNode {
  const { t } = useTranslation('flags');
  const { pinMoveId } = route.params;
  const localPinMove = useLocal(getRecord<'pinMoves'>, 'pinMoves', pinMoveId);
  const query = useGetPinMoveQuery(pinMoveId, { skip: localPinMove !== null });
  const isNotFound = isNotFoundError(query.error);
  const pinMove = localPinMove ?? (isNotFound ? undefined : query.currentData);
  if (pinMove) return <PinMoveDetails pinMove={pinMove} />;

  return (
    <Page title={t('recordTypes.pinMove')}>
      <QueryFallback
        errorTitle={t('pinMove.unavailable')}
        errorMessage={isNotFound ? t('pinMove.notFound') : query.error?.message}
        onRetry={query.refetch}
      />
    </Page>
  );
}
