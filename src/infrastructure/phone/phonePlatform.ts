import { getLocales } from 'expo-localization';
import { applyLanguageChoice, loadLanguageChoice } from '../../services/language';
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
import { secureStorage } from './secureStorage';

/** Call it once, at the entry's module scope: it defines the background task. `parts` replace adapters. */
export function createPhonePlatform(parts: Partial<AppPlatform> = {}): AppPlatform {
  const platform: AppPlatform = {
    ...createBasics(parts.clock),
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    openDatabase,
    openPhotoFolder,
    secureStorage,
    locator,
    tracker: createTracker(async (readings) => {
      // The headless task mounts no LanguageProvider, and its sync stores the server's error messages.
      applyLanguageChoice(await loadLanguageChoice(platform.secureStorage), getLocales());
      await processPositions(platform, readings);
    }),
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
