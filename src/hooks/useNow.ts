import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '../domain/clock';
import { dayOf, toInstant, type Day, type Instant } from '../domain/days';
import { useIdentity, usePlatform } from './contexts';

/** The start of the current minute. */
export function useNow(): Instant {
  const { clock } = usePlatform();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancel: () => void;
      const wait = (): void => {
        cancel = clock.after(MINUTE - (clock.now() % MINUTE), () => {
          onChange();
          wait();
        });
      };
      wait();
      // Timers stand still while the app is in the background.
      const returning = AppState.addEventListener('change', onChange);
      return () => {
        cancel();
        returning.remove();
      };
    },
    [clock],
  );
  return toInstant(
    useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE) * MINUTE),
  );
}

/** Today's date in the member's zone. */
export function useToday(): Day {
  return dayOf(useNow(), useIdentity().zone);
}
