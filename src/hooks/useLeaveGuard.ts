import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from './contexts';
import { useConfirm } from './useConfirm';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('leave.title'),
      body: t('leave.body'),
      confirm: t('discard'),
      decline: t('leave.stay'),
      icon: Trash,
      destructive: true,
    });
}

/** Requires confirmation to leave the screen while `isDirty`. Call the returned function after saving. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { preventUnload } = usePlatform();
  const isSaved = useRef(false);

  useEffect(() => (isDirty ? preventUnload?.() : undefined), [isDirty, preventUnload]);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
