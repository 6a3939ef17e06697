import type { AppPlatform } from '../../services/platform';
import { processPositions } from '../../services/tracking';
import { createBasics } from '../common/basics';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { handoff } from './handoff';
import { haptic } from './haptic';
import { locator } from './locator';
import { network } from './network';
import { openPhotoFolder } from './photoFolder';
import { pictures } from './pictures';
import { selectMapView } from './selectMapView';
import { createTracker } from './tracker';
import { vault } from './vault';

/** Call it once, at the entry's module scope: it defines the background task. `parts` replace adapters. */
export function createPhonePlatform(parts: Partial<AppPlatform> = {}): AppPlatform {
  const platform: AppPlatform = {
    ...createBasics(parts.clock),
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    openDatabase,
    openPhotoFolder,
    vault,
    locator,
    tracker: createTracker((sightings) => processPositions(platform, sightings)),
    DateTimePicker,
    pictures,
    MapView: selectMapView(),
    network,
    handoff,
    files,
    haptic,
    ...parts,
  };
  return platform;
}
