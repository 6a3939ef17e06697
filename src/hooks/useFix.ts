import { useState } from 'react';
import type { Fix } from '../domain/geo';
import { positionSeen } from '../redux/positionSlice';
import { useStoreDispatch } from '../redux/storeHooks';
import { takeFix, type NoFix } from '../services/fixes';
import { usePlatform } from './contexts';

export interface FixTaker {
  /** Answers null when there is no fix, and then `obstacle` says why. */
  take(): Promise<Fix | null>;
  obstacle: NoFix | null;
  dismiss(): void;
}

/** Takes the fix for a record. Pair it with a <LocationPrompt>. */
export function useFix(): FixTaker {
  const { locator, clock } = usePlatform();
  const dispatch = useStoreDispatch();
  const [obstacle, setObstacle] = useState<NoFix | null>(null);

  async function take(): Promise<Fix | null> {
    setObstacle(null);
    const fix = await takeFix(locator, clock);
    if (typeof fix === 'string') {
      setObstacle(fix);
      return null;
    }
    dispatch(positionSeen(fix));
    return fix;
  }

  return { take, obstacle, dismiss: () => setObstacle(null) };
}
