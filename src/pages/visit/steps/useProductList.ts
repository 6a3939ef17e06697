import { useMemo, useState } from 'react';
import { groupProducts, type Catalogue, type ProductEntry } from '../../../domain/productGroups';
import type { DraftCount } from '../../../domain/visitDraft';
import { matchingWords } from '../../../services/store/records';

export interface ProductListView<Line> {
  /** Undefined until the catalogue and the shop's history are read. */
  entries?: ProductEntry[];
  search: string;
  /** Searches, and gathers `lines` at the top. */
  arrange(search: string, lines?: readonly Line[]): void;
}

/**
 * The products of a step. Lines gather at the top, faulty ones first, only as the step opens and
 * when the search changes: a row never moves while the rep is tapping or typing in it.
 */
export function useProductList<Line extends DraftCount>(
  catalogue: Catalogue | undefined,
  familiarIds: readonly string[] | undefined,
  current: readonly Line[],
  isFaulty: (line: Line) => boolean,
): ProductListView<Line> {
  const [{ search, held }, setArranged] = useState({ search: '', held: current });
  const entries = useMemo(() => {
    if (!catalogue || !familiarIds) return undefined;
    const faultyFirst = [...held.filter(isFaulty), ...held];
    return groupProducts(catalogue, faultyFirst, familiarIds, matchingWords(search).params);
  }, [catalogue, familiarIds, held, isFaulty, search]);

  return {
    entries,
    search,
    arrange: (text, lines = current) => setArranged({ search: text, held: lines }),
  };
}
