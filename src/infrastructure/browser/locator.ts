import { SECOND, type Clock } from '../../domain/clock';
import type { Locator, LocationReading } from '../../services/platform';
import { toLocationReading } from '../common/locationReadings';
import { browserPermission } from './permissions';

const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 25 * SECOND };
/** The time spent on the permission prompt does not count towards a timeout. */
const ANY: PositionOptions = { maximumAge: Infinity, timeout: SECOND };

/** Answers in a later task: Chromium leaves a request made during its callback waiting for a move. */
function position(options: PositionOptions): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      (found) => setTimeout(resolve, 0, found),
      reject,
      options,
    ),
  );
}

function mayLocate(): Promise<boolean> {
  return position(ANY).then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
  );
}

export function createLocator(clock: Clock): Locator {
  let last: LocationReading | null = null;
  return {
    ...browserPermission('geolocation', mayLocate),
    // A page cannot tell; with location off it just gets no position.
    isEnabled: async () => true,
    async current() {
      const { coords } = await position(FRESH);
      // It is current by request, though a computer that has not moved repeats its first timestamp.
      last = toLocationReading({ coords, timestamp: clock.now() });
      return last;
    },
    lastKnown: async () => last,
  };
}
