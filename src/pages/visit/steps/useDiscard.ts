import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import { isCorrection } from '../../../domain/visitDraft';
import { useBook } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { discardVisit } from '../../../services/visits/actions';
import { useScreens } from '../../navigation';
import type { OpenVisit } from '../useOpenVisit';

/** Asks, then throws the draft away and leaves. */
export function useDiscard({ draft, release }: OpenVisit): { label: string; onPress(): void } {
  const { t } = useTranslation('visit');
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const question = t(isCorrection(draft) ? 'discardChanges' : 'discard', { returnObjects: true });

  const discard = useAction(async () => {
    if (!(await confirm({ ...question, icon: Trash, destructive: true }))) return;
    await discardVisit(book, draft.id);
    release();
    if (screens.isFocused()) screens.goBack();
  });
  return { label: question.confirm, onPress: discard.run };
}
