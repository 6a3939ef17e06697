import { useMemo, useState } from 'react';
import { groupProducts, type Catalogue, type ProductEntry } from '../../../domain/productGroups';
import type { DraftProductLine } from '../../../domain/visitDraft';
import { useLatestRef } from '../../../hooks/useLatestRef';
import { matchingWords } from '../../../services/store/records';

export interface ProductListView<Line> {
  /** Undefined until the catalogue and the shop history are loaded. */
  entries?: ProductEntry[];
  search: string;
  /** Sets the search text and moves `lines` to the `selected` group. */
  setSearch(search: string, lines?: readonly Line[]): void;
}

/**
 * Groups a step's products, with invalid lines first. Groups are recomputed only on mount and when
 * the search changes, so that a row never moves while it is being edited.
 */
export function useProductGroups<Line extends DraftProductLine>(
  catalogue: Catalogue | undefined,
  previousProductIds: readonly string[] | undefined,
  currentLines: readonly Line[],
  isInvalid: (line: Line) => boolean,
): ProductListView<Line> {
  const [{ search, selectedLines }, setGrouping] = useState({
    search: '',
    selectedLines: currentLines,
  });
  const currentLinesRef = useLatestRef(currentLines);
  const entries = useMemo(() => {
    if (!catalogue || !previousProductIds) return undefined;
    const sortedLines = [...selectedLines.filter(isInvalid), ...selectedLines];
    return groupProducts(catalogue, sortedLines, previousProductIds, matchingWords(search).params);
  }, [catalogue, previousProductIds, selectedLines, isInvalid, search]);

  return {
    entries,
    search,
    setSearch: (text, lines) =>
      setGrouping({ search: text, selectedLines: lines ?? currentLinesRef.current }),
  };
}
