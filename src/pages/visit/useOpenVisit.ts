import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { Catalogue } from '../../domain/productGroups';
import type { ShopHistory } from '../../domain/shopHistory';
import type { DraftChange, VisitDraft, VisitStep } from '../../domain/visitDraft';
import { errorText } from '../../feedback/errorText';
import { useBook, usePlatform } from '../../hooks/contexts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocal } from '../../hooks/useLocal';
import { keepDraft } from '../../services/visits/draftKeeper';
import { readCatalogue, readShopHistory } from '../../services/visits/reads';

export interface OpenVisit {
  draft: VisitDraft;
  /** Both are read while the rep is on the first steps, so that the order opens at once. */
  catalogue?: Catalogue;
  history?: ShopHistory;
  /** The same function on every render. It answers with the new draft. */
  change(change: DraftChange): VisitDraft;
  set(fields: Partial<VisitDraft>): void;
  /** Why the draft could not be saved. */
  saveFailure: string | null;
  save(): void;
  /** Call once the visit is finished: unsaved changes then no longer hold the screen. */
  release(): void;
  goTo(step: VisitStep): void;
  /** Leads to a step that lacks something, and has it say what. */
  holdBack(step: VisitStep): void;
  /** On the current step. */
  timesHeldBack: number;
}

export interface StepProps {
  visit: OpenVisit;
}

/** The visit in hand, saved as it changes. */
export function useOpenVisit(opened: VisitDraft): OpenVisit {
  const { db } = useBook();
  const { haptic } = usePlatform();
  const [{ subscribe, current, change, save }] = useState(() => keepDraft(db, opened));
  const { draft, saveError } = useSyncExternalStore(subscribe, current);
  const [timesHeldBack, setTimesHeldBack] = useState(0);
  const set = (fields: Partial<VisitDraft>): void =>
    void change((last) => ({ ...last, ...fields }));

  const release = useLeaveGuard(Boolean(saveError));

  useEffect(() => {
    change((last) => ({ ...last, onScreen: true }));
    return () => void change((last) => ({ ...last, onScreen: false }));
  }, [change]);

  return {
    draft,
    catalogue: useLocal(readCatalogue),
    history: useLocal(readShopHistory, opened.customerId, opened.id),
    change,
    set,
    saveFailure: useMemo(() => (saveError ? errorText(saveError) : null), [saveError]),
    save,
    release,
    goTo(step) {
      set({ step });
      setTimesHeldBack(0);
    },
    holdBack(step) {
      haptic('warning');
      set({ step });
      setTimesHeldBack((times) => times + 1);
    },
    timesHeldBack,
  };
}
