import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { SearchableProduct } from '../../../domain/productGroups';
import { isInvalidOrderLine } from '../../../domain/visitValidation';
import type { DraftOrderLine } from '../../../domain/visitDraft';
import {
  findLine,
  updateOrderLine,
  repeatOrder,
  removeOrderLine,
  adjustQuantity,
} from '../../../domain/visitLines';
import { toastFailure } from '../../../feedback/toast';
import type { OpenVisit } from '../useOpenVisit';
import { useProductList, type ProductListView } from './useProductList';

/** Referentially stable, so that an edit re-renders only its own row. */
export interface OrderLineActions {
  adjustQuantity(product: SearchableProduct, delta: 1 | -1): void;
  updateLine(product: SearchableProduct, fields: { qty: string } | { unitPrice: string }): void;
  removeLine(product: SearchableProduct): void;
}

interface OrderView {
  products: ProductListView<DraftOrderLine>;
  actions: OrderLineActions;
  repeatLastOrder(): void;
  /** Names of the inactive products that `repeatLastOrder` omitted. */
  omittedNames: string[];
  clearOmittedNames(): void;
}

export function useOrder({ draft, catalogue, history, updateDraft }: OpenVisit): OrderView {
  const { t } = useTranslation('visit');
  const previousProductIds = useMemo(
    () => history && [...history.lastOrderQuantities.keys()],
    [history],
  );
  const products = useProductList(
    catalogue,
    previousProductIds,
    draft.orderLines,
    isInvalidOrderLine,
  );
  const [omittedNames, setOmittedNames] = useState<string[]>([]);
  const lineLimitMessage = t('order.limitReached', { limit: LIMITS.linesPerVisit });

  const actions = useMemo<OrderLineActions>(
    () => ({
      adjustQuantity(product, delta) {
        const { orderLines } = updateDraft((previous) => adjustQuantity(previous, product, delta));
        if (delta > 0 && !findLine(orderLines, product.id)) toastFailure(lineLimitMessage);
      },
      updateLine: (product, fields) =>
        updateDraft((previous) => updateOrderLine(previous, product, fields)),
      removeLine: ({ id }) => updateDraft((previous) => removeOrderLine(previous, id)),
    }),
    [updateDraft, lineLimitMessage],
  );

  function repeatLastOrder(): void {
    if (!catalogue || !history) return;
    const { orderLines } = updateDraft((previous) =>
      repeatOrder(previous, history.lastOrder, catalogue),
    );
    products.setSearch('', orderLines);
    const omittedLines = history.lastOrder.filter(
      ({ productId }) => !findLine(orderLines, productId),
    );
    const inactiveLines = omittedLines.filter(({ productId }) => !catalogue.get(productId)?.active);
    setOmittedNames(inactiveLines.map(({ productName }) => productName));
    if (omittedLines.length > inactiveLines.length) toastFailure(lineLimitMessage);
  }

  return {
    products,
    actions,
    repeatLastOrder,
    omittedNames,
    clearOmittedNames: () => setOmittedNames([]),
  };
}
