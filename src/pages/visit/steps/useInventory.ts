import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import type { ListedProduct } from '../../../domain/productGroups';
import { isFaultyCount } from '../../../domain/visitChecks';
import type { DraftCount } from '../../../domain/visitDraft';
import { lineFor, withShelfCount } from '../../../domain/visitLines';
import { toastFailure } from '../../../feedback/toast';
import type { OpenVisit } from '../useOpenVisit';
import { useProductList, type ProductListView } from './useProductList';

/** The same object while the rep types, so that a count redraws only its own row. */
export interface CountEdits {
  type(product: ListedProduct, qty: string): void;
  attach(productId: string, input: TextInput | null): void;
  /** Moves the cursor to the next product's field. */
  moveOn(productId: string): void;
}

export function useInventory({ draft, catalogue, history, change }: OpenVisit): {
  products: ProductListView<DraftCount>;
  edits: CountEdits;
} {
  const { t } = useTranslation('visit');
  const { orderLines } = draft;
  const carriedIds = useMemo(
    () =>
      history && [
        ...history.lastCounted.keys(),
        ...history.lastOrdered.keys(),
        ...orderLines.map(({ productId }) => productId),
      ],
    [history, orderLines],
  );
  const products = useProductList(catalogue, carriedIds, draft.stockLines, isFaultyCount);
  const { entries } = products;
  const inputs = useRef(new Map<string, TextInput | null>());

  const edits = useMemo<CountEdits>(
    () => ({
      type(product, qty) {
        const { stockLines } = change((last) => withShelfCount(last, product, qty));
        if (qty !== '' && !lineFor(stockLines, product.id))
          toastFailure(t('inventory.full', { limit: LIMITS.linesPerVisit }));
      },
      attach: (productId, input) => void inputs.current.set(productId, input),
      moveOn(productId) {
        const ids = entries?.filter((entry) => 'row' in entry).map(({ key }) => key) ?? [];
        const next = inputs.current.get(ids[ids.indexOf(productId) + 1] ?? '');
        if (next) next.focus();
        else Keyboard.dismiss();
      },
    }),
    [change, entries, t],
  );
  return { products, edits };
}
