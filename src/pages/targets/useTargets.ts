import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Instant, Month } from '../../domain/days';
import type { Member } from '../../domain/teams';
import { foldText } from '../../domain/text';
import { useLocal } from '../../hooks/useLocal';
import { useRefetchAfterSync } from '../../hooks/useRefetchAfterSync';
import { useStoreState } from '../../redux/storeHooks';
import { useTargetSnapshotQuery } from '../../redux/targetQueries';
import { matchingWords } from '../../services/store/records';
import { buildTargetRows, readLocalTargets, type TargetRow } from '../../services/targets/reads';

interface TargetsView {
  /** The rows that match `search`. Undefined until the server has responded for the month. */
  rows: TargetRow[] | undefined;
  search: string;
  setSearch(search: string): void;
  updatedAt: Instant | undefined;
  /** Set if the last request failed. */
  errorMessage: string | undefined;
  /** Whether `rows` cannot be refreshed. */
  isStale: boolean;
  refetch(): void;
}

/** Loads the targets of `members` for `month`, and refetches them after each sync while focused. */
export function useTargets(members: readonly Member[], month: Month): TargetsView {
  const [search, setSearch] = useState('');
  const { currentData: snapshot, error, refetch } = useTargetSnapshotQuery(month);
  useRefetchAfterSync(refetch, useIsFocused());
  const isOffline = useStoreState(({ sync }) => sync.status.obstacle === 'offline');

  const localTargets = useLocal(readLocalTargets, snapshot?.requestedAt ?? null);
  const allRows = useMemo(
    () => snapshot && localTargets && buildTargetRows(members, snapshot, localTargets),
    [members, snapshot, localTargets],
  );
  const rows = useMemo(() => {
    const searchTerms = matchingWords(search).params;
    return allRows?.filter(({ name }) =>
      searchTerms.every((term) => foldText(name).includes(term)),
    );
  }, [allRows, search]);

  return {
    rows,
    search,
    setSearch,
    updatedAt: snapshot?.requestedAt,
    errorMessage: error?.message,
    isStale: rows !== undefined && (isOffline || error !== undefined),
    refetch,
  };
}
