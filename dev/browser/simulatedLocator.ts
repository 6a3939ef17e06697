import { toInstant } from '../../src/domain/days';
import type { Device, Locator, Permission } from '../../src/services/platform';
import { offsetPoint } from '../sample/town';
import { resolveLocation } from './locations';
import { loadPositionSettings } from './positionSettings';

const ACCURACY_M = { good: 8, weak: 180 };

async function getPermission(): Promise<Permission> {
  return loadPositionSettings().signal === 'denied' ? 'blocked' : 'granted';
}

/** `getDevice` is a callback because the locator is constructed before the device that holds it. */
export function createSimulatedLocator(getDevice: () => Device): Locator {
  return {
    permission: getPermission,
    requestPermission: getPermission,
    isEnabled: async () => true,
    async current() {
      const { shopId, offsetM, signal } = loadPositionSettings();
      if (signal === 'denied') throw new Error('The simulated location permission is denied');
      const device = getDevice();
      const { pin } = await resolveLocation(device, shopId);
      return {
        ...offsetPoint(pin, 0, offsetM),
        at: toInstant(device.clock.now()),
        accuracyM: ACCURACY_M[signal],
        mocked: false,
      };
    },
    lastKnown: async () => null,
  };
}
