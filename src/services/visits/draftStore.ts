import type { DraftUpdater, VisitDraft } from '../../domain/visitDraft';
import type { LocalDatabase } from '../store/database';
import { coalesceRuns } from '../sync/coalesceRuns';

interface DraftSnapshot {
  draft: VisitDraft;
  /** The error from the last save, or null if it succeeded. */
  saveError: unknown;
}

interface DraftStore {
  getSnapshot(): DraftSnapshot;
  /** Applies `updater` synchronously, schedules a save and returns the new draft. */
  updateDraft(updater: DraftUpdater): VisitDraft;
  /** Never rejects: a failure is stored in `saveError`. */
  saveDraft(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** Keeps `draft` in memory and persists every update. Updates during a save are batched. */
export function createDraftStore(db: LocalDatabase, draft: VisitDraft): DraftStore {
  let snapshot: DraftSnapshot = { draft, saveError: null };
  const listeners = new Set<() => void>();
  const setSnapshot = (fields: Partial<DraftSnapshot>): void => {
    snapshot = { ...snapshot, ...fields };
    listeners.forEach((listener) => listener());
  };

  const saveDraft = coalesceRuns(async () => {
    try {
      // UPDATE, not upsert: a late save must not recreate the draft of a submitted visit.
      await db.write((tx) =>
        tx.run("UPDATE drafts SET data = ? WHERE kind = 'visit' AND key = ?", [
          JSON.stringify(snapshot.draft),
          draft.id,
        ]),
      );
      if (snapshot.saveError) setSnapshot({ saveError: null });
    } catch (saveError) {
      setSnapshot({ saveError });
    }
  });

  return {
    getSnapshot: () => snapshot,
    updateDraft(updater) {
      setSnapshot({ draft: updater(snapshot.draft) });
      void saveDraft();
      return snapshot.draft;
    },
    saveDraft,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
