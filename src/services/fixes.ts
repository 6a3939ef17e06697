import { MINUTE, SECOND, type Clock } from '../domain/clock';
import { isInaccurate, type Fix } from '../domain/geo';
import type { Locator, LocationReading } from './platform';

/** Why there is no fix: permission can be asked again or only in settings, location is off, or nothing came. */
export type NoFix = 'denied' | 'blocked' | 'switched_off' | 'no_position';

const TIME_ALLOWED_MS = 30 * SECOND;
/** The end of the time allowed is kept for asking after the last known position. */
const LAST_RESORT_MS = 2 * SECOND;
const ATTEMPTS = 4;
/** A receiver that is asked again at once repeats itself. */
const PAUSE_MS = SECOND;
const STALE_MS = 2 * MINUTE;

/** Answers null if `work` fails or is not done after `ms`. */
function within<T>(clock: Clock, ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const cancel = clock.after(ms, () => resolve(null));
    work.then(resolve, () => resolve(null)).finally(cancel);
  });
}

/**
 * Takes a fix in at most 30 seconds, not counting the permission prompt. One that is inaccurate or
 * old is tried three more times; after that the best or last known position comes back as weak.
 */
export async function takeFix(locator: Locator, clock: Clock): Promise<Fix | NoFix> {
  const permission = await locator.requestPermission();
  // iOS reports the permission as blocked while Location Services is off for the whole device.
  if (permission === 'blocked' && !(await locator.isEnabled())) return 'switched_off';
  if (permission !== 'granted') return permission === 'blocked' ? 'blocked' : 'denied';

  const isStale = ({ at }: LocationReading): boolean => clock.now() - Date.parse(at) > STALE_MS;
  const seen: LocationReading[] = [];
  let timeIsUp = false;
  const search = async (): Promise<Fix | 'switched_off' | null> => {
    if (!(await locator.isEnabled().catch(() => true))) return 'switched_off';
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      if (attempt > 0) await new Promise<void>((resume) => clock.after(PAUSE_MS, resume));
      if (timeIsUp) break;
      const reading = await locator.current().catch(() => null);
      if (!reading) continue;
      if (!isStale(reading) && !isInaccurate(reading.accuracyM)) return fixOf(reading, false);
      seen.push(reading);
    }
    return null;
  };

  // One timer bounds the search: the time of day can jump meanwhile, when the phone finds a network.
  const found = await within(clock, TIME_ALLOWED_MS - LAST_RESORT_MS, search());
  timeIsUp = true;
  if (found) return found;

  const lastKnown = await within(clock, LAST_RESORT_MS / 2, locator.lastKnown());
  if (lastKnown) seen.push(lastKnown);
  const [mostAccurate] = seen
    .filter((one) => !isStale(one))
    .sort((a, b) => (a.accuracyM ?? 0) - (b.accuracyM ?? 0));
  const [newest] = seen.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  const best = mostAccurate ?? newest;
  return best ? fixOf(best, true) : 'no_position';
}

function fixOf({ lat, lng, accuracyM, mocked }: LocationReading, weak: boolean): Fix {
  return { lat, lng, accuracyM, mocked, weak };
}
