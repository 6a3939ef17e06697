import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/contexts';
import { useConfirm } from '../../hooks/useConfirm';
import type { ImportWizard } from './useImportWizard';

/** The actions of the header's and Android's back buttons, and of the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Back return to the previous step, and requires confirmation to leave an unfinished import. */
export function useImportLeaveGuard({ state: { step }, isFinished, goToStep }: ImportWizard): void {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { preventUnload } = usePlatform();
  const isGuarded = step !== 'file' && !isFinished;

  useEffect(() => (isGuarded ? preventUnload?.() : undefined), [isGuarded, preventUnload]);
  usePreventRemove(isGuarded, async ({ data: { action } }) => {
    if (step !== 'import' && BACK_ACTION_TYPES.includes(action.type)) {
      goToStep(step === 'preview' ? 'columns' : 'file');
      return;
    }
    const isConfirmed = await confirm({
      title: t('leave.title'),
      body: t(step === 'import' ? 'leave.started' : 'leave.notStarted'),
      confirm: t('leave.confirm'),
      decline: t('leave.decline'),
      icon: ArrowLeft2,
    });
    if (isConfirmed) navigation.dispatch(action);
  });
}
