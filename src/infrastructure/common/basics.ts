import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { httpConnector } from '../../api/httpBackend';
import { systemClock, type Clock } from '../../domain/clock';
import { i18n } from '../../i18n';
import type { AppPlatform, DeviceLocale } from '../../services/platform';

function locale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return { languageTag, timeZone, currency: currencyCode };
}

/** The parts that are the same on a phone and in a browser. */
export function createBasics(
  clock: Clock = systemClock,
): Pick<AppPlatform, 'clock' | 'connect' | 'newId' | 'locale'> {
  return { clock, connect: httpConnector(clock, () => i18n.language), newId: randomUUID, locale };
}
