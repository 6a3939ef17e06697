import * as Location from 'expo-location';
import type { Locator } from '../../services/platform';
import { toLocationReading } from '../common/locationReadings';
import { permissionOf } from './permissions';

/** iOS marks coordinates that mean nothing with a negative accuracy. */
export function isValid({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

/** Permission for approximate location counts as granted: its fixes are kept, and flagged as weak. */
export const locator: Locator = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),

  async requestPermission() {
    const held = await Location.getForegroundPermissionsAsync();
    // Asked again, Android offers to change approximate to precise, until the user has refused twice.
    if (held.granted && held.android?.accuracy !== 'coarse') return 'granted';
    return permissionOf(await Location.requestForegroundPermissionsAsync());
  },

  isEnabled: () => Location.hasServicesEnabledAsync(),

  async current() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Otherwise Android asks for Google's location service on each try, and fails on "No thanks".
      mayShowUserSettingsDialog: false,
    });
    if (!isValid(position)) throw new Error('The system reported an invalid position');
    return toLocationReading(position);
  },

  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync();
    return position && isValid(position) ? toLocationReading(position) : null;
  },
};
