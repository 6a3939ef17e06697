import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  mergeFlagItems,
  type FlagCategory,
  type FlagItem,
  type FlagStatus,
} from '../../domain/flagReview';
import { useBook, useIdentity } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocal } from '../../hooks/useLocal';
import { readAccessScope } from '../../services/accessScope';
import { setFlagStatus } from '../../services/flagReviews';
import { useFlagList, type FlagListState } from './useFlagList';

export interface FlagReviewState extends FlagListState {
  /** Undefined for all categories. */
  category: FlagCategory | undefined;
  selectCategory(category: FlagCategory | undefined): void;
  toggleStatus: Task<[FlagItem]>;
  /** The number of loaded items that `markAllSeen` applies to. */
  unseenCount: number;
  markAllSeen: Task;
}

/** The list of flags with `status`, with its category filter and its actions. */
export function useFlagReview(status: FlagStatus): FlagReviewState {
  const { t } = useTranslation('flags');
  const book = useBook();
  const { user } = useIdentity();
  const confirm = useConfirm();
  const [category, setCategory] = useState<FlagCategory>();
  const list = useFlagList({ status, category });

  // A toggled row stays in place after the server drops it from the list, so that a second tap
  // undoes the toggle instead of hitting the next flag.
  const [toggledItems, setToggledItems] = useState<FlagItem[]>([]);
  const visibleIds = useLocal(readAccessScope, user.id);
  const retainedItems = toggledItems.filter(({ userId }) => visibleIds?.includes(userId));
  const items = list.items && mergeFlagItems(list.items, retainedItems);
  const unseenIds = (items ?? []).filter((item) => item.status === 'unseen').map(({ id }) => id);

  const toggleStatus = useAction(async (item: FlagItem) => {
    const nextStatus = item.status === 'seen' ? 'unseen' : 'seen';
    await setFlagStatus(book, [item.id], nextStatus);
    setToggledItems((previous) => [
      ...previous,
      { ...item, status: nextStatus, reviewerName: user.name },
    ]);
  });

  const markAllSeen = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('markAll.title', { count: unseenIds.length }),
      body: t('markAll.body'),
      confirm: t('markAll.confirm'),
      icon: TickCircle,
    });
    if (!isConfirmed) return;
    await setFlagStatus(book, unseenIds, 'seen');
    setToggledItems([]);
  });

  function selectCategory(nextCategory: FlagCategory | undefined): void {
    setCategory(nextCategory);
    setToggledItems([]);
  }

  return {
    ...list,
    items,
    category,
    selectCategory,
    toggleStatus,
    unseenCount: unseenIds.length,
    markAllSeen,
  };
}
