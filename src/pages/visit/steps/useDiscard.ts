import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import { isCorrection, type VisitDraft } from '../../../domain/visitDraft';
import { useBook } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { discardVisit } from '../../../services/visits/actions';
import { useScreens } from '../../navigation';

/** Returns button props that confirm, discard `draft`, call `onDiscarded` and navigate back. */
export function useDiscard(
  draft: VisitDraft,
  onDiscarded?: () => void,
): {
  label: string;
  onPress(): void;
} {
  const { t } = useTranslation('visit');
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const prompt = t(isCorrection(draft) ? 'discardChanges' : 'discard', { returnObjects: true });

  const discardTask = useAction(async () => {
    if (!(await confirm({ ...prompt, icon: Trash, destructive: true }))) return;
    await discardVisit(book, draft.id);
    onDiscarded?.();
    if (screens.isFocused()) screens.goBack();
  });
  return { label: prompt.confirm, onPress: discardTask.run };
}
