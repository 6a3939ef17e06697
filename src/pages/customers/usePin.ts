import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notablePinMoveM, type Customer } from '../../domain/customers';
import { pinOf, type Fix, type Point } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFix, type FixTaker } from '../../hooks/useFix';
import { useScreens } from '../navigation';

export interface PinDraft {
  /** The pin that the customer had as the form opened. */
  kept: Point | null;
  /** The pin that was taken in this form. */
  taken: Fix | null;
  /** Puts the pin where the user stands. */
  take: Task;
  fix: FixTaker;
  /** The pin to save, once a fix that is under way has come. */
  settled(): Promise<Point | null>;
}

/** The pin of the form. A new customer takes it as the form opens. */
export function usePin(opened: Customer | null): PinDraft {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const confirm = useConfirm();
  const screens = useScreens();
  const fix = useFix();
  const kept = opened && pinOf(opened);
  const [taken, setTaken] = useState<Fix | null>(null);
  const coming = useRef<Promise<Fix | null>>(null);

  async function mayMoveTo({ lat, lng }: Point): Promise<boolean> {
    const metres = opened && notablePinMoveM(opened, { ...opened, lat, lng });
    if (!metres) return true;
    // A slow fix may come after the form was left.
    if (!screens.isFocused()) return false;
    return confirm({
      title: t('pin.farTitle', { distance: format.distance(metres) }),
      body: t('pin.farBody'),
      confirm: t('pin.farConfirm'),
      icon: Location,
    });
  }

  async function pinHere(): Promise<Fix | null> {
    const here = await fix.take();
    if (!here || !(await mayMoveTo(here))) return taken;
    setTaken(here);
    return here;
  }

  const take = useAction(() => (coming.current = pinHere()));
  const takeFirst = useEffectEvent(() => void take.run());
  useEffect(() => {
    if (!opened) takeFirst();
  }, [opened]);

  return { kept, taken, take, fix, settled: async () => (await coming.current) ?? kept };
}
