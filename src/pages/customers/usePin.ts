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

type NewPin = { source: 'device'; point: Fix } | { source: 'map'; point: Point };

export interface PinDraft {
  /** The point of `newPin`, or else the customer's saved pin. */
  point: Point | null;
  /** The pin that was set in this form. */
  newPin: NewPin | null;
  /** Sets the pin to the device's position. */
  locate: Task;
  fix: FixTaker;
  /** Sets the pin to a point chosen on the map, and discards the result of a running `locate`. */
  placePin(point: Point): Promise<void>;
  /** Resolves with the pin to save, after a running `locate` has finished. */
  waitForPoint(): Promise<Point | null>;
}

/** Holds the form's pin. If `customer` is null, it locates the device on mount. */
export function usePin(customer: Customer | null): PinDraft {
  const { t } = useTranslation('customers');
  const format = useFormats();
  const confirm = useConfirm();
  const screens = useScreens();
  const fix = useFix();
  const savedPoint = customer && pinOf(customer);
  const [newPin, setNewPin] = useState<NewPin | null>(null);
  const latestResultRef = useRef<Promise<NewPin | null>>(null);
  const placementCountRef = useRef(0);

  async function confirmMove({ lat, lng }: Point): Promise<boolean> {
    const distanceM = customer && notablePinMoveM(customer, { ...customer, lat, lng });
    if (!distanceM) return true;
    // A slow fix can arrive after the form has lost focus.
    if (!screens.isFocused()) return false;
    return confirm({
      title: t('pin.farTitle', { distance: format.distance(distanceM) }),
      body: t('pin.farBody'),
      confirm: t('pin.farConfirm'),
      icon: Location,
    });
  }

  async function locateDevice(): Promise<NewPin | null> {
    const initialPlacementCount = placementCountRef.current;
    const position = await fix.take();
    if (placementCountRef.current !== initialPlacementCount) {
      fix.dismiss();
      return latestResultRef.current;
    }
    if (!position || !(await confirmMove(position))) return newPin;
    const devicePin: NewPin = { source: 'device', point: position };
    setNewPin(devicePin);
    return devicePin;
  }

  async function placePin(point: Point): Promise<void> {
    if (!(await confirmMove(point))) return;
    const mapPin: NewPin = { source: 'map', point };
    placementCountRef.current += 1;
    latestResultRef.current = Promise.resolve(mapPin);
    setNewPin(mapPin);
  }

  const locate = useAction(() => (latestResultRef.current = locateDevice()));
  const locateOnMount = useEffectEvent(() => void locate.run());
  useEffect(() => {
    if (!customer) locateOnMount();
  }, [customer]);

  return {
    point: newPin?.point ?? savedPoint,
    newPin,
    locate,
    fix,
    placePin,
    waitForPoint: async () => (await latestResultRef.current)?.point ?? savedPoint,
  };
}
