import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { isProductEntry, type SearchableProduct } from '../../../domain/productGroups';
import { isInvalidStockLine } from '../../../domain/visitValidation';
import type { DraftProductLine } from '../../../domain/visitDraft';
import { findLine, setStockCount } from '../../../domain/visitLines';
import { showErrorToast } from '../../../feedback/toast';
import type { OpenVisit } from '../useOpenVisit';
import { useProductGroups, type ProductListView } from './useProductGroups';

/** Referentially stable during typing, so that an edit re-renders only its own row. */
export interface StockLineActions {
  setCount(product: SearchableProduct, qty: string): void;
  registerInput(productId: string, input: TextInput | null): void;
  /** Focuses the input after that of `productId`, or dismisses the keyboard after the last one. */
  focusNextInput(productId: string): void;
}

export function useInventory({ draft, catalogue, history, updateDraft }: OpenVisit): {
  products: ProductListView<DraftProductLine>;
  actions: StockLineActions;
} {
  const { t } = useTranslation('visit');
  const { orderLines } = draft;
  const previousProductIds = useMemo(
    () =>
      history && [
        ...history.lastStockCounts.keys(),
        ...history.lastOrderQuantities.keys(),
        ...orderLines.map(({ productId }) => productId),
      ],
    [history, orderLines],
  );
  const products = useProductGroups(
    catalogue,
    previousProductIds,
    draft.stockLines,
    isInvalidStockLine,
  );
  const { entries } = products;
  const inputs = useRef(new Map<string, TextInput | null>());

  const actions = useMemo<StockLineActions>(
    () => ({
      setCount(product, qty) {
        const { stockLines } = updateDraft((previous) => setStockCount(previous, product, qty));
        if (qty !== '' && !findLine(stockLines, product.id))
          showErrorToast(t('inventory.limitReached', { limit: LIMITS.linesPerVisit }));
      },
      registerInput: (productId, input) => void inputs.current.set(productId, input),
      focusNextInput(productId) {
        const ids = entries?.filter(isProductEntry).map(({ id }) => id) ?? [];
        const nextInput = inputs.current.get(ids[ids.indexOf(productId) + 1] ?? '');
        if (nextInput) nextInput.focus();
        else Keyboard.dismiss();
      },
    }),
    [updateDraft, entries, t],
  );
  return { products, actions };
}
