import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toInstant } from '../../domain/days';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { isNotFoundError, type ReadFailure } from '../../redux/serverReads';
import { useStoreState } from '../../redux/storeHooks';
import type { LiveQuery } from '../team/useLiveQueries';

export interface RefreshedQuery<Data> extends LiveQuery<Data> {
  /** The requested member is outside the user's access scope. `data` is then undefined. */
  isNotFound: boolean;
}

/** Converts an RTK Query `result`, and refetches it after each sync while the screen is focused. */
export function useRefreshedQuery<Data>(result: {
  currentData?: Data;
  fulfilledTimeStamp?: number;
  error?: Partial<ReadFailure>;
  refetch(): unknown;
}): RefreshedQuery<Data> {
  const { t } = useTranslation();
  const { currentData, fulfilledTimeStamp, error, refetch } = result;
  const isOffline = useStoreState(({ sync }) => sync.status.obstacle === 'offline');
  useRefetchAfterSync(refetch, useIsFocused());
  const isNotFound = isNotFoundError(error);
  return {
    data: isNotFound ? undefined : currentData,
    updatedAt: fulfilledTimeStamp && !isNotFound ? toInstant(fulfilledTimeStamp) : undefined,
    errorMessage: isOffline ? t('errors.unreachable') : error?.message,
    isNotFound,
    refetch: () => void refetch(),
  };
}
