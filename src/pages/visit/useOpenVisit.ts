import { createContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { Catalogue } from '../../domain/productGroups';
import type { ShopHistory } from '../../domain/shopHistory';
import {
  getNextStep,
  type DraftUpdater,
  type VisitDraft,
  type VisitStep,
} from '../../domain/visitDraft';
import { isStepValid } from '../../domain/visitValidation';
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
  /** Returns the updated draft. */
  updateDraft(updater: DraftUpdater): VisitDraft;
  setFields(fields: Partial<VisitDraft>): void;
  /** Null unless the last save failed. */
  saveErrorMessage: string | null;
  saveDraft(): void;
  /** Call after check-out or discard, so that a failed save no longer blocks navigation. */
  releaseLeaveGuard(): void;
  goToStep(step: VisitStep): void;
  /** Navigates to the next step if the current one is valid, and otherwise shows its errors. */
  goToNextStep(): void;
  /** Navigates to `step` and displays its validation errors. */
  showStepErrors(step: VisitStep): void;
  /** True from `showStepErrors` until `goToStep`. */
  shouldShowErrors: boolean;
  /** A step's key changes when it is left or fails validation, which resets its local state. */
  stepKeys: Partial<Record<VisitStep, number>>;
}

export const OpenVisitContext = createContext<OpenVisit | null>(null);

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
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const [stepKeys, setStepKeys] = useState<OpenVisit['stepKeys']>({});

  function setFields(fields: Partial<VisitDraft>): void {
    updateDraft((previous) => ({ ...previous, ...fields }));
  }

  function resetStep(step: VisitStep): void {
    setStepKeys((keys) => ({ ...keys, [step]: (keys[step] ?? 0) + 1 }));
  }

  function goToStep(step: VisitStep): void {
    const previousStep = getSnapshot().draft.step;
    if (step !== previousStep) resetStep(previousStep);
    setFields({ step });
    setShouldShowErrors(false);
  }

  function showStepErrors(step: VisitStep): void {
    haptic('warning');
    goToStep(step);
    // Remounting the step scrolls its errors into view.
    resetStep(step);
    setShouldShowErrors(true);
  }

  function goToNextStep(): void {
    const latestDraft = getSnapshot().draft;
    if (isStepValid(latestDraft, latestDraft.step)) goToStep(getNextStep(latestDraft));
    else showStepErrors(latestDraft.step);
  }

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
    saveErrorMessage: saveError ? getErrorMessage(saveError) : null,
    saveDraft,
    releaseLeaveGuard,
    goToStep,
    goToNextStep,
    showStepErrors,
    shouldShowErrors,
    stepKeys,
  };
}
