import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { Catalogue } from '../../domain/productGroups';
import type { ShopHistory } from '../../domain/shopHistory';
import type { DraftUpdater, VisitDraft, VisitStep } from '../../domain/visitDraft';
import { getErrorMessage } from '../../feedback/getErrorMessage';
import { useBook, usePlatform } from '../../hooks/contexts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocal } from '../../hooks/useLocal';
import { createDraftStore } from '../../services/visits/draftStore';
import { readCatalogue, readShopHistory } from '../../services/visits/reads';

export interface OpenVisit {
  draft: VisitDraft;
  /** `catalogue` and `history` are preloaded during the first steps; undefined until loaded. */
  catalogue?: Catalogue;
  history?: ShopHistory;
  /** Referentially stable. Returns the updated draft. */
  updateDraft(updater: DraftUpdater): VisitDraft;
  setFields(fields: Partial<VisitDraft>): void;
  /** Null unless the last save failed. */
  saveErrorMessage: string | null;
  saveDraft(): void;
  /** Call after check-out or discard, so that a failed save no longer blocks navigation. */
  releaseLeaveGuard(): void;
  /** Referentially stable. */
  goToStep(step: VisitStep): void;
  /** Navigates to `step` and displays its validation errors. */
  showStepErrors(step: VisitStep): void;
  /** Reset to 0 by `goToStep`. */
  validationFailureCount: number;
}

export interface StepProps {
  visit: OpenVisit;
}

/** State and actions of the open visit. Every update is persisted. */
export function useOpenVisit(initialDraft: VisitDraft): OpenVisit {
  const { db } = useBook();
  const { haptic } = usePlatform();
  const [{ subscribe, getSnapshot, updateDraft, saveDraft }] = useState(() =>
    createDraftStore(db, initialDraft),
  );
  const { draft, saveError } = useSyncExternalStore(subscribe, getSnapshot);
  const [validationFailureCount, setValidationFailureCount] = useState(0);
  const setFields = (fields: Partial<VisitDraft>): void =>
    void updateDraft((previous) => ({ ...previous, ...fields }));
  const goToStep = useCallback(
    (step: VisitStep) => {
      updateDraft((previous) => ({ ...previous, step }));
      setValidationFailureCount(0);
    },
    [updateDraft],
  );

  const releaseLeaveGuard = useLeaveGuard(Boolean(saveError));

  useEffect(() => {
    updateDraft((previous) => ({ ...previous, isScreenOpen: true }));
    return () => void updateDraft((previous) => ({ ...previous, isScreenOpen: false }));
  }, [updateDraft]);

  return {
    draft,
    catalogue: useLocal(readCatalogue),
    history: useLocal(readShopHistory, initialDraft.customerId, initialDraft.id),
    updateDraft,
    setFields,
    saveErrorMessage: useMemo(() => (saveError ? getErrorMessage(saveError) : null), [saveError]),
    saveDraft,
    releaseLeaveGuard,
    goToStep,
    showStepErrors(step) {
      haptic('warning');
      setFields({ step });
      setValidationFailureCount((count) => count + 1);
    },
    validationFailureCount,
  };
}
