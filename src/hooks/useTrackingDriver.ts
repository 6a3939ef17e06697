import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { readAttendance } from '../services/workday';
import { useBook, usePlatform } from './contexts';
import { useInFront } from './useInFront';
import { useLocal } from './useLocal';
import { useNow, useToday } from './useNow';

/** Tracks exactly while clocked in. Each return to the front starts it again, in case the system stopped it. */
export function useTrackingDriver(): void {
  const { t } = useTranslation();
  const { tracker } = usePlatform();
  const inFront = useInFront();
  const attendance = useLocal(readAttendance, useBook().userId, useToday(), useNow());
  const clockedIn = attendance === undefined ? undefined : attendance?.state === 'in';

  useEffect(() => {
    if (clockedIn === false) tracker.stop().catch(console.warn);
    else if (clockedIn && inFront)
      tracker.start({ title: t('tracking.title'), body: t('tracking.body') }).catch(console.warn);
  }, [clockedIn, inFront, tracker, t]);
}
