import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import type { Customer } from '../../domain/customers';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { deleteCustomer, setArchived } from '../../services/customers/actions';

/** Returns a function that archives or restores the customer, and confirms it with a toast. */
export function useSetArchived(customerId: string): (isArchived: boolean) => Promise<void> {
  const { t } = useTranslation('customers');
  const book = useBook();
  return useAction(async (isArchived: boolean) => {
    await setArchived(book, customerId, isArchived);
    showSuccessToast(t(isArchived ? 'removal.archived' : 'removal.restored'));
  }).run;
}

/** Archive and delete. Deleting a `visited` customer is refused, and Archive offered. */
export function useRemoval(
  { id, name, archived }: Customer,
  visited: boolean,
  onDeleted: () => void,
): Record<'archive' | 'remove', () => void> {
  const { t } = useTranslation('customers');
  const book = useBook();
  const confirm = useConfirm();
  const setIsArchived = useSetArchived(id);

  const offerArchive = useAction(async () => {
    const agreed = await confirm({
      title: t('removal.refusedTitle'),
      body: t('removal.refusedBody', { name }),
      confirm: t(archived ? 'removal.keepArchived' : 'removal.archive'),
      icon: Archive,
    });
    if (agreed) await setIsArchived(true);
  });

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t('removal.deleteTitle', { name }),
      body: t('removal.deleteBody'),
      confirm: t('removal.deleteConfirm'),
      icon: Trash,
      destructive: true,
    });
    if (!agreed) return;
    await deleteCustomer(book, id);
    showSuccessToast(t('removal.deleted'));
    onDeleted();
  });

  return {
    archive: () => void setIsArchived(true),
    remove: visited ? offerArchive.run : remove.run,
  };
}
