import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before a changed form is left, by any way back. Call the returned function once the form is saved. */
export function useLeaveGuard(changed: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: t('leave.title'),
        body: t('leave.body'),
        confirm: t('discard'),
        decline: t('leave.stay'),
        icon: Trash,
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
