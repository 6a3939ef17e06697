import { createPortal } from 'react-dom';
import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { i18n } from '../../i18n';
import type { AppPlatform } from '../../services/platform';
import { processPositions } from '../../services/tracking';
import { createBasics } from '../common/basics';
import LeafletMap from '../common/leaflet/LeafletMap';
import { openDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { handoff } from './handoff';
import { createLocator } from './locator';
import { network } from './network';
import { openPhotoFolder } from './photoFolder';
import { pictures } from './pictures';
import { createTracker } from './tracker';
import { secureStorage } from './secureStorage';

// Off by default in a browser, where inactive tabs would stay visible and focusable.
enableScreens();

// Without a deadline, react-native-web renders a list's next rows in an idle callback. Chromium can
// withhold that indefinitely after a scroll, which truncates the list. With one, it uses a timer.
const TASK_DEADLINE_MS = 16;
InteractionManager.setDeadline(TASK_DEADLINE_MS);

// Screen readers select their voice by this attribute, and browsers their Chinese font.
i18n.on('languageChanged', (locale) => document.documentElement.setAttribute('lang', locale));

function preventUnload(): () => void {
  const cancelEvent = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', cancelEvent);
  return () => window.removeEventListener('beforeunload', cancelEvent);
}

/** `parts` replace adapters. The tracker follows whichever locator is in use. */
export function createBrowserPlatform(parts: Partial<AppPlatform> = {}): AppPlatform {
  const basics = createBasics(parts.clock);
  const locator = parts.locator ?? createLocator(basics.clock);
  const platform: AppPlatform = {
    ...basics,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin,
    openDatabase,
    openPhotoFolder,
    secureStorage,
    locator,
    tracker: createTracker(locator, basics.clock, (readings) =>
      processPositions(platform, readings),
    ),
    DateTimePicker,
    pictures,
    MapView: LeafletMap,
    network,
    handoff,
    files,
    haptic: () => undefined,
    renderAboveSheets: (children) => createPortal(children, document.body),
    preventUnload,
    ...parts,
  };
  return platform;
}
