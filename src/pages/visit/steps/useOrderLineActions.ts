import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { SearchableProduct } from '../../../domain/productGroups';
import type { OrderDraft } from '../../../domain/visitDraft';
import {
  adjustQuantity,
  findLine,
  removeOrderLine,
  updateOrderLine,
} from '../../../domain/visitLines';
import { showErrorToast } from '../../../feedback/toast';

/** Referentially stable, so that an edit re-renders only its own row. */
export interface OrderLineActions {
  adjustQuantity(product: SearchableProduct, delta: 1 | -1): void;
  updateLine(product: SearchableProduct, fields: { qty: string } | { unitPrice: string }): void;
  removeLine(product: SearchableProduct): void;
}

/** `updateDraft` must be referentially stable, and return the updated draft. */
export function useOrderLineActions<Draft extends OrderDraft>(
  updateDraft: (update: (previous: Draft) => Draft) => Draft,
): OrderLineActions {
  const { t } = useTranslation('visit');
  const lineLimitMessage = t('order.limitReached', { limit: LIMITS.linesPerVisit });
  return useMemo(
    () => ({
      adjustQuantity(product, delta) {
        const { orderLines } = updateDraft((previous) => adjustQuantity(previous, product, delta));
        if (delta > 0 && !findLine(orderLines, product.id)) showErrorToast(lineLimitMessage);
      },
      updateLine: (product, fields) =>
        updateDraft((previous) => updateOrderLine(previous, product, fields)),
      removeLine: ({ id }) => updateDraft((previous) => removeOrderLine(previous, id)),
    }),
    [updateDraft, lineLimitMessage],
  );
}
