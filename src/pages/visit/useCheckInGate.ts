import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pinOf } from '../../domain/geo';
import type { VisitDraft } from '../../domain/visitDraft';
import { showErrorToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFix, type FixTaker } from '../../hooks/useFix';
import { useLocal } from '../../hooks/useLocal';
import { useNow } from '../../hooks/useNow';
import { checkIn } from '../../services/visits/actions';
import type { VisitBlocker } from '../../services/visits/openVisit';
import { readCheckInContext } from '../../services/visits/reads';
import { useScreens } from '../navigation';

interface CheckInGateView {
  customerName?: string;
  stage: 'loading' | 'not_found' | 'needs_pin' | 'locating' | 'failed' | VisitBlocker;
  fix: FixTaker;
  checkIn(): void;
}

/** Checks in automatically when there is no blocker, and passes the draft to `onOpen`. */
export function useCheckInGate(
  customerId: string,
  onOpen: (draft: VisitDraft) => void,
): CheckInGateView {
  const { t } = useTranslation('visit');
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const fix = useFix();
  const context = useLocal(readCheckInContext, book.userId, customerId, useNow());
  const { customer, blocker, draft } = context ?? {};
  const hasPin = Boolean(customer && pinOf(customer));
  const [hasFailed, setHasFailed] = useState(false);

  const checkInTask = useAction(
    async () => {
      setHasFailed(false);
      const position = await fix.take();
      // A fix can take 30 s; leaving the screen in that time cancels the check-in.
      if (!position || !screens.isFocused()) return setHasFailed(true);
      const isPinInaccurate = !hasPin && position.weak;
      if (isPinInaccurate && !(await confirm(t('gate.weakPin', { returnObjects: true })))) return;
      const openVisit = await checkIn(book, customerId, position);
      if (openVisit.customerId === customerId) onOpen(openVisit);
    },
    (message) => {
      setHasFailed(true);
      showErrorToast(message);
    },
  );

  const shouldCheckIn = useIsFocused() && hasPin && !blocker && !draft;
  const startCheckIn = useEffectEvent(() => void checkInTask.run());
  useEffect(() => {
    if (shouldCheckIn) startCheckIn();
  }, [shouldCheckIn]);
  useEffect(() => {
    if (draft) onOpen(draft);
  }, [draft, onOpen]);

  function getStage(): CheckInGateView['stage'] {
    if (!context || draft) return 'loading';
    if (blocker) return blocker;
    if (!customer) return 'not_found';
    if (!hasPin && !checkInTask.busy) return 'needs_pin';
    return hasFailed ? 'failed' : 'locating';
  }

  return { customerName: customer?.name, stage: getStage(), fix, checkIn: checkInTask.run };
}
