import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { ListedProduct } from '../../../domain/productGroups';
import { isFaultyLine } from '../../../domain/visitChecks';
import type { DraftOrderLine } from '../../../domain/visitDraft';
import {
  lineFor,
  withOrderLine,
  withOrderRepeated,
  withoutOrderLine,
  withQuantityStepped,
} from '../../../domain/visitLines';
import { toastFailure } from '../../../feedback/toast';
import type { OpenVisit } from '../useOpenVisit';
import { useProductList, type ProductListView } from './useProductList';

/** The same object on every render, so that a change redraws only its own row. */
export interface LineEdits {
  step(product: ListedProduct, by: 1 | -1): void;
  type(product: ListedProduct, typed: { qty: string } | { unitPrice: string }): void;
  remove(product: ListedProduct): void;
}

interface OrderView {
  products: ProductListView<DraftOrderLine>;
  edits: LineEdits;
  repeatLast(): void;
  /** The names of what a repeat left out, because it is no longer sold. */
  leftOut: string[];
  dismissLeftOut(): void;
}

export function useOrder({ draft, catalogue, history, change }: OpenVisit): OrderView {
  const { t } = useTranslation('visit');
  const boughtIds = useMemo(() => history && [...history.lastOrdered.keys()], [history]);
  const products = useProductList(catalogue, boughtIds, draft.orderLines, isFaultyLine);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const full = t('order.full', { limit: LIMITS.linesPerVisit });

  const edits = useMemo<LineEdits>(
    () => ({
      step(product, by) {
        const { orderLines } = change((last) => withQuantityStepped(last, product, by));
        if (by > 0 && !lineFor(orderLines, product.id)) toastFailure(full);
      },
      type: (product, typed) => change((last) => withOrderLine(last, product, typed)),
      remove: ({ id }) => change((last) => withoutOrderLine(last, id)),
    }),
    [change, full],
  );

  function repeatLast(): void {
    if (!catalogue || !history) return;
    const { orderLines } = change((last) => withOrderRepeated(last, history.lastOrder, catalogue));
    products.arrange('', orderLines);
    const missing = history.lastOrder.filter(({ productId }) => !lineFor(orderLines, productId));
    const unsold = missing.filter(({ productId }) => !catalogue.get(productId)?.active);
    setLeftOut(unsold.map(({ productName }) => productName));
    if (missing.length > unsold.length) toastFailure(full);
  }

  return { products, edits, repeatLast, leftOut, dismissLeftOut: () => setLeftOut([]) };
}
