import { useIsFocused } from '@react-navigation/native';
import type { Visit } from '../../../domain/visits';
import { useLocal } from '../../../hooks/useLocal';
import { useRefetchAfterSync } from '../../../hooks/useRefetchAfterSync';
import { isNotFoundError, useVisitQuery, type ReadFailure } from '../../../redux/serverReads';
import { applyLocalOrderCorrections } from '../../../services/corrections/localCorrections';
import { readVisit } from '../../../services/visits/reads';
import { useLocalCorrections } from '../../corrections/useLocalCorrections';

interface VisitState {
  visit: Visit | undefined;
  error: Partial<ReadFailure> | undefined;
  isNotFound: boolean;
  isFetching: boolean;
  refetch(): void;
}

/** Reads a visit from the local database or else from the server, with the user's unsent corrections. */
export function useVisit(visitId: string): VisitState {
  const localVisit = useLocal(readVisit, visitId);
  const corrections = useLocalCorrections();
  const { currentData, error, isFetching, refetch } = useVisitQuery(visitId, {
    skip: localVisit !== null,
  });
  useRefetchAfterSync(refetch, useIsFocused() && localVisit === null);
  const isNotFound = isNotFoundError(error);
  const storedVisit = localVisit ?? (isNotFound ? undefined : currentData);
  const visit = storedVisit && corrections && applyLocalOrderCorrections(storedVisit, corrections);
  return { visit, error, isNotFound, isFetching, refetch };
}
