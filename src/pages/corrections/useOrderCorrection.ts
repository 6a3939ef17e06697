import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLatestOrderLines, hasSameOrderLines } from '../../domain/orderCorrections';
import type { DraftOrderLine, OrderDraft, VisitPayload } from '../../domain/visitDraft';
import { isInvalidOrderLine, parseOrderLines } from '../../domain/visitValidation';
import type { Visit } from '../../domain/visits';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocal } from '../../hooks/useLocal';
import { readCatalogue } from '../../services/visits/reads';
import { useScreens } from '../navigation';
import { useOrderLineActions, type OrderLineActions } from '../visit/steps/useOrderLineActions';
import { useProductGroups, type ProductListView } from '../visit/steps/useProductGroups';

const NO_PRODUCT_IDS: readonly string[] = [];

interface OrderCorrectionView {
  draftLines: DraftOrderLine[];
  /** The valid lines of `draftLines`. */
  orderLines: VisitPayload['orderLines'];
  products: ProductListView<DraftOrderLine>;
  actions: OrderLineActions;
  /** Set after `requestReason` while the draft is invalid or unchanged. */
  errorMessage?: string;
  isReasonSheetOpen: boolean;
  requestReason(): void;
  closeReasonSheet(): void;
  leaveAfterSave(): void;
}

export function useOrderCorrection(visit: Visit): OrderCorrectionView {
  const { t } = useTranslation(['corrections', 'visit']);
  const screens = useScreens();
  const [initialLines] = useState(() => getLatestOrderLines(visit));
  const [draft, setDraft] = useState<OrderDraft>(() => ({
    orderLines: initialLines.map(({ id, lineTotal, ...line }) => ({
      ...line,
      qty: String(line.qty),
    })),
  }));
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [isReasonSheetOpen, setIsReasonSheetOpen] = useState(false);

  const latestDraft = useRef(draft);
  const updateDraft = useCallback((update: (previous: OrderDraft) => OrderDraft) => {
    latestDraft.current = update(latestDraft.current);
    setDraft(latestDraft.current);
    return latestDraft.current;
  }, []);

  const draftLines = draft.orderLines;
  const orderLines = parseOrderLines(draftLines);
  const allowLeaving = useLeaveGuard(
    draftLines.some(isInvalidOrderLine) || !hasSameOrderLines(orderLines, initialLines),
  );

  function findErrorMessage(): string | undefined {
    const invalidLine = draftLines.find(isInvalidOrderLine);
    if (invalidLine) return t('visit:order.invalid', { name: invalidLine.productName });
    return hasSameOrderLines(orderLines, visit.orderLines) ? t('order.unchanged') : undefined;
  }

  return {
    draftLines,
    orderLines,
    products: useProductGroups(
      useLocal(readCatalogue),
      NO_PRODUCT_IDS,
      draftLines,
      isInvalidOrderLine,
    ),
    actions: useOrderLineActions(updateDraft),
    errorMessage: isErrorVisible ? findErrorMessage() : undefined,
    isReasonSheetOpen,
    requestReason() {
      const isValid = findErrorMessage() === undefined;
      setIsErrorVisible(!isValid);
      setIsReasonSheetOpen(isValid);
    },
    closeReasonSheet: () => setIsReasonSheetOpen(false),
    leaveAfterSave() {
      setIsReasonSheetOpen(false);
      allowLeaving();
      screens.goBack();
    },
  };
}
