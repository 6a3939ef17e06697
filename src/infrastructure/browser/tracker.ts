import { SECOND, type Clock } from '../../domain/clock';
import type { Locator, LocationReading, LocationReceiver, Tracker } from '../../services/platform';

const LOOK_EVERY_MS = 5 * SECOND;

/** A page gets no positions once it is closed, so this asks the locator while it is open. */
export function createTracker(locator: Locator, clock: Clock, receive: LocationReceiver): Tracker {
  let cancel: (() => void) | null = null;

  async function readLocation(): Promise<LocationReading[]> {
    // Without permission, asking for a position would prompt the user every few seconds.
    return (await locator.permission()) === 'granted' ? [await locator.current()] : [];
  }

  async function look(): Promise<void> {
    cancel = clock.after(LOOK_EVERY_MS, look);
    const readings = await readLocation().catch(() => []);
    if (cancel !== null) await receive(readings);
  }

  return {
    background: null,
    async start() {
      if (!cancel) void look();
    },
    async stop() {
      cancel?.();
      cancel = null;
    },
  };
}
