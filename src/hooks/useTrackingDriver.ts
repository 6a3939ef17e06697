import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreState } from '../redux/storeHooks';
import { offerBackgroundPermission } from '../services/attendance/backgroundPermission';
import { readAttendance } from '../services/workday';
import { useBook, usePlatform } from './contexts';
import { useConfirm } from './useConfirm';
import { useInFront } from './useInFront';
import { useLocal } from './useLocal';
import { useNow, useToday } from './useNow';

function useStartTracker(): () => Promise<void> {
  const { t } = useTranslation();
  const { tracker } = usePlatform();
  return useCallback(
    () => tracker.start({ title: t('tracking.title'), body: t('tracking.body') }),
    [tracker, t],
  );
}

/** Runs the tracker while clocked in, and restarts it on each foregrounding in case the OS stopped it. */
export function useTrackingDriver(): void {
  const { tracker } = usePlatform();
  const startTracker = useStartTracker();
  const isForeground = useInFront();
  const attendance = useLocal(readAttendance, useBook().userId, useToday(), useNow());
  const isClockedIn = attendance === undefined ? undefined : attendance?.state === 'in';
  // A one-time location permission expires with the process. A position shows that it is granted again.
  const hasPosition = useStoreState((state) => state.position !== null);

  useEffect(() => {
    if (isClockedIn === false) tracker.stop().catch(console.warn);
    else if (isClockedIn && isForeground) startTracker().catch(console.warn);
  }, [isClockedIn, isForeground, hasPosition, tracker, startTracker]);
}

/** Returns a function to call after clock-in: it shows the rationale once, then requests the permission. */
export function useOfferBackgroundTracking(): () => Promise<void> {
  const { t } = useTranslation('attendance');
  const { background } = usePlatform().tracker;
  const book = useBook();
  const confirm = useConfirm();
  const startTracker = useStartTracker();

  return async () => {
    const isGranted = await offerBackgroundPermission(book, background, () =>
      confirm({
        title: t('background.title'),
        body: t('background.body'),
        confirm: t('background.agree'),
        decline: t('background.decline'),
        icon: Location,
      }),
    );
    if (isGranted) await startTracker();
  };
}
