import type { DraftChange, VisitDraft } from '../../domain/visitDraft';
import type { LocalDatabase } from '../store/database';
import { takingTurns } from '../sync/turns';

export interface KeptDraft {
  draft: VisitDraft;
  /** What the last save threw, if it failed. */
  saveError: unknown;
}

export interface DraftKeeper {
  current(): KeptDraft;
  /** Takes effect at once, and answers with the new draft. The save follows. */
  change(change: DraftChange): VisitDraft;
  /** Never rejects: a failure shows in `saveError`. */
  save(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

/** Holds the open visit in memory and saves each change. Changes made during a save share the next. */
export function keepDraft(db: LocalDatabase, draft: VisitDraft): DraftKeeper {
  let kept: KeptDraft = { draft, saveError: null };
  const listeners = new Set<() => void>();
  const update = (part: Partial<KeptDraft>): void => {
    kept = { ...kept, ...part };
    listeners.forEach((listener) => listener());
  };

  const save = takingTurns(async () => {
    try {
      // Only ever an update, so that a late save cannot bring a finished visit back.
      await db.write((tx) =>
        tx.run("UPDATE drafts SET data = ? WHERE kind = 'visit' AND key = ?", [
          JSON.stringify(kept.draft),
          draft.id,
        ]),
      );
      if (kept.saveError) update({ saveError: null });
    } catch (saveError) {
      update({ saveError });
    }
  });

  return {
    current: () => kept,
    change(change) {
      update({ draft: change(kept.draft) });
      void save();
      return kept.draft;
    },
    save,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
