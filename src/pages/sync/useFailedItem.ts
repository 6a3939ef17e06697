import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCorrection } from '../../domain/visitDraft';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useIdentity } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useLocal } from '../../hooks/useLocal';
import { setArchived } from '../../services/customers/actions';
import {
  discardItem,
  readDependents,
  retryItem,
  type Dependents,
} from '../../services/queue/actions';
import type { QueueItem } from '../../services/queue/items';
import type { ChangeSummary } from '../../services/queue/summaries';
import { PHOTO_MISSING } from '../../services/sync/photoUploads';
import { readOpenVisit } from '../../services/visits/openVisit';
import { useEditHandler } from './useEditHandler';

/** Null when the action does not apply to the item. */
type OptionalHandler = (() => void) | null;

interface FailedItemActions {
  edit: OptionalHandler;
  /** Replaces a rejected customer delete with an archive. */
  archive: OptionalHandler;
  retry: OptionalHandler;
  /** The item is a visit with an open correction draft. */
  isBeingEdited: boolean;
  discard: {
    /** Non-null while the confirmation sheet is open. */
    dependents: Dependents<ChangeSummary> | null;
    request(): void;
    confirm(): void;
    cancel(): void;
  };
}

export function useFailedItem(item: QueueItem): FailedItemActions {
  const { t } = useTranslation(['sync', 'customers']);
  const book = useBook();
  const { zone } = useIdentity();
  const openVisit = useLocal(readOpenVisit);
  const [dependents, setDependents] = useState<Dependents<ChangeSummary> | null>(null);
  const entry = 'entry' in item ? item.entry : null;

  const edit = useEditHandler(entry);
  const retry = useAction(() => retryItem(book, item));
  const archive = useAction(async (customerId: string) => {
    await setArchived(book, customerId, true);
    showSuccessToast(t('customers:removal.archived'));
  });
  const requestDiscard = useAction(async () => {
    setDependents(await book.db.read((sql) => readDependents(sql, item, zone)));
  });
  const confirmDiscard = useAction(async () => {
    setDependents(null);
    await discardItem(book, item);
    showSuccessToast(t('discard.done'));
  });

  const isCustomerDelete = entry?.kind === 'customers' && entry.record.deleted;
  const isBeingEdited =
    entry?.kind === 'visits' && openVisit?.id === entry.record.id && isCorrection(openVisit);
  // An accepted retry would lock the visit on the server, which would then reject its correction.
  const isRetryable = !isBeingEdited && item.error?.code !== PHOTO_MISSING.code;
  return {
    edit,
    archive: isCustomerDelete ? () => void archive.run(entry.record.id) : null,
    retry: isRetryable ? retry.run : null,
    isBeingEdited,
    discard: {
      dependents,
      request: requestDiscard.run,
      confirm: confirmDiscard.run,
      cancel: () => setDependents(null),
    },
  };
}
