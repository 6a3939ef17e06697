import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { SECOND } from '../domain/clock';
import { metresBetween } from '../domain/geo';
import { positionSeen, type Position } from '../redux/positionSlice';
import { useStoreDispatch, useStoreState } from '../redux/storeHooks';
import { usePlatform } from './contexts';
import { useInFront } from './useInFront';

const REFRESH_MS = 15 * SECOND;
/** A smaller move would only reshuffle a list under the user's thumb. */
const NOTICED_MOVE_M = 15;

const isAboutTheSame = (a: Position | null, b: Position | null): boolean =>
  a && b ? metresBetween(a, b) < NOTICED_MOVE_M : a === b;

/** Roughly where the user is, kept fresh while the screen shows. It never asks for permission. */
export function usePosition(): Position | null {
  const { locator, clock } = usePlatform();
  const dispatch = useStoreDispatch();
  const inFront = useInFront();

  useFocusEffect(
    useCallback(() => {
      if (!inFront) return;
      let cancel: () => void;
      const look = async (first: boolean): Promise<void> => {
        if ((await locator.permission()) !== 'granted' || !(await locator.isEnabled())) return;
        const lastKnown = first ? await locator.lastKnown() : null;
        if (lastKnown) dispatch(positionSeen(lastKnown));
        dispatch(positionSeen(await locator.current()));
      };
      const refresh = (first = false): void => {
        // Without a position the screen simply shows no distances.
        look(first).catch(() => undefined);
        cancel = clock.after(REFRESH_MS, refresh);
      };
      refresh(true);
      return () => cancel();
    }, [inFront, locator, clock, dispatch]),
  );

  return useStoreState((state) => state.position, isAboutTheSame);
}
