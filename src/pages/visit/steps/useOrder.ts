import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import { isInvalidOrderLine } from '../../../domain/visitValidation';
import type { DraftOrderLine } from '../../../domain/visitDraft';
import { findLine, repeatOrder } from '../../../domain/visitLines';
import { showErrorToast } from '../../../feedback/toast';
import type { OpenVisit } from '../useOpenVisit';
import { useOrderLineActions, type OrderLineActions } from './useOrderLineActions';
import { useProductGroups, type ProductListView } from './useProductGroups';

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
  const products = useProductGroups(
    catalogue,
    previousProductIds,
    draft.orderLines,
    isInvalidOrderLine,
  );
  const [omittedNames, setOmittedNames] = useState<string[]>([]);
  const lineLimitMessage = t('order.limitReached', { limit: LIMITS.linesPerVisit });

  const actions = useOrderLineActions(updateDraft);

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
    if (omittedLines.length > inactiveLines.length) showErrorToast(lineLimitMessage);
  }

  return {
    products,
    actions,
    repeatLastOrder,
    omittedNames,
    clearOmittedNames: () => setOmittedNames([]),
  };
}
