import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unusualQuantities } from '../../../domain/shopHistory';
import { firstIncompleteStep } from '../../../domain/visitChecks';
import { toastDone } from '../../../feedback/toast';
import { useBook, usePlatform } from '../../../hooks/contexts';
import { useAction, type Task } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { checkOut } from '../../../services/visits/actions';
import { useScreens } from '../../navigation';
import type { OpenVisit } from '../useOpenVisit';

/**
 * The last step's button, Check out, and the customer's Start visit all stand in one place. Each
 * waits this long for the taps that were meant for the one before.
 */
const STRAY_TAPS_MS = 500;

export function useCheckOut({
  draft,
  history,
  set,
  goTo,
  holdBack,
  release,
}: OpenVisit): Task & { ready: boolean } {
  const { t } = useTranslation('visit');
  const book = useBook();
  const { clock, haptic } = usePlatform();
  const screens = useScreens();
  const confirm = useConfirm();
  const [ready, setReady] = useState(false);
  useEffect(() => clock.after(STRAY_TAPS_MS, () => setReady(true)), [clock]);

  async function quantitiesStand(): Promise<boolean> {
    const unusual = history ? unusualQuantities(draft, history) : [];
    if (unusual.length === 0) return true;
    const stand = await confirm({
      title: t('unusual.title', { count: unusual.length }),
      body: unusual.map((line) => t('unusual.line', { ...line })).join('\n'),
      confirm: t('unusual.confirm'),
      decline: t('unusual.decline'),
    });
    const asked = Object.fromEntries(unusual.map(({ productId, qty }) => [productId, qty]));
    set({ queried: { ...draft.queried, ...asked } });
    return stand;
  }

  const task = useAction(async () => {
    const incomplete = firstIncompleteStep(draft);
    if (incomplete) return holdBack(incomplete);
    if (!(await quantitiesStand())) return goTo('order');

    const tapsOver = new Promise<void>((resume) => clock.after(STRAY_TAPS_MS, resume));
    await checkOut(book, draft);
    release();
    haptic('success');
    toastDone(t('summary.done'));
    await tapsOver;
    if (screens.isFocused()) screens.popTo('Customer', { customerId: draft.customerId });
  });
  return { ...task, ready };
}
