import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pinOf } from '../../domain/geo';
import type { VisitDraft } from '../../domain/visitDraft';
import { toastFailure } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFix, type FixTaker } from '../../hooks/useFix';
import { useLocal } from '../../hooks/useLocal';
import { useNow } from '../../hooks/useNow';
import { checkIn } from '../../services/visits/actions';
import type { Hindrance } from '../../services/visits/openVisit';
import { readArrival } from '../../services/visits/reads';
import { useScreens } from '../navigation';

interface ArrivalView {
  customerName?: string;
  stage: 'reading' | 'gone' | 'needs_pin' | 'locating' | 'stalled' | Hindrance;
  fix: FixTaker;
  checkIn(): void;
}

/** Checks in as soon as nothing stands in the way, and hands the open visit to `onOpen`. */
export function useArrival(customerId: string, onOpen: (draft: VisitDraft) => void): ArrivalView {
  const { t } = useTranslation('visit');
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const fix = useFix();
  const arrival = useLocal(readArrival, book.userId, customerId, useNow());
  const { customer, hindrance, draft } = arrival ?? {};
  const hasPin = Boolean(customer && pinOf(customer));
  const [stalled, setStalled] = useState(false);

  const arrive = useAction(
    async () => {
      setStalled(false);
      const here = await fix.take();
      // A fix can take half a minute, and a rep who left meanwhile has changed their mind.
      if (!here || !screens.isFocused()) return setStalled(true);
      const doubtfulPin = !hasPin && here.weak;
      if (doubtfulPin && !(await confirm(t('arrival.weakPin', { returnObjects: true })))) return;
      const open = await checkIn(book, customerId, here);
      if (open.customerId === customerId) onOpen(open);
    },
    (message) => {
      setStalled(true);
      toastFailure(message);
    },
  );

  const due = useIsFocused() && hasPin && !hindrance && !draft;
  const begin = useEffectEvent(() => void arrive.run());
  useEffect(() => {
    if (due) begin();
  }, [due]);
  useEffect(() => {
    if (draft) onOpen(draft);
  }, [draft, onOpen]);

  function stage(): ArrivalView['stage'] {
    if (!arrival || draft) return 'reading';
    if (hindrance) return hindrance;
    if (!customer) return 'gone';
    if (!hasPin && !arrive.busy) return 'needs_pin';
    return stalled ? 'stalled' : 'locating';
  }

  return { customerName: customer?.name, stage: stage(), fix, checkIn: arrive.run };
}
