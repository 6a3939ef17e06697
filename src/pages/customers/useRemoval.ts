import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import type { Customer } from '../../domain/customers';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { deleteCustomer, setArchived } from '../../services/customers/actions';

/** Archive, restore and delete. Deleting a `visited` customer is refused, and Archive offered. */
export function useRemoval(
  { id, name, archived }: Customer,
  visited: boolean,
  onDeleted: () => void,
): Record<'archive' | 'restore' | 'remove', () => void> {
  const { t } = useTranslation('customers');
  const book = useBook();
  const confirm = useConfirm();

  const shelve = useAction(async (away: boolean) => {
    await setArchived(book, id, away);
    showSuccessToast(t(away ? 'removal.archived' : 'removal.restored'));
  });

  const offerArchive = useAction(async () => {
    const agreed = await confirm({
      title: t('removal.refusedTitle'),
      body: t('removal.refusedBody', { name }),
      confirm: t(archived ? 'removal.keepArchived' : 'removal.archive'),
      icon: Archive,
    });
    if (agreed) await shelve.run(true);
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
    archive: () => void shelve.run(true),
    restore: () => void shelve.run(false),
    remove: visited ? offerArchive.run : remove.run,
  };
}
