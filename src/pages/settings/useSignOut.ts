import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import { useTranslation } from 'react-i18next';
import type { OperationKind } from '../../domain/operations';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { signOut } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { readUnsentSubjects, type Subject } from '../../services/outbox/entries';

function countByKind(subjects: Iterable<Subject>): [OperationKind, number][] {
  const counts = new Map<OperationKind, number>();
  for (const subject of subjects) {
    const kind = subject.split(':', 1)[0] as OperationKind;
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }
  return [...counts];
}

/** Signs out after a confirmation that lists the unsent records by kind. */
export function useSignOut(): Task {
  const { t } = useTranslation('settings');
  const format = useFormats();
  const { db } = useBook();
  const confirm = useConfirm();
  const dispatch = useStoreDispatch();

  return useAction(async () => {
    const unsent = await db.read(readUnsentSubjects);
    const list = format.list(
      countByKind(unsent.keys()).map(([kind, count]) => t(`unsent.${kind}`, { count })),
    );
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      body: list ? t('signOut.unsent', { list }) : t('signOut.allSent'),
      confirm: t('signOut.action'),
      icon: Logout,
    });
    if (isConfirmed) await dispatch(signOut());
  });
}
