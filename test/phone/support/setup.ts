// Replaces each package that has native code with a fake. The app's own adapters are not mocked.
import { afterEach, beforeEach, jest } from '@jest/globals';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { killApp, phone, resetPhone } from './fakePhone';
import { installFakeAppState } from './native/appState';
import { fakeFetch, fakeNetInfoModule } from './native/netInfo';

// Hermes implements neither API.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');

jest.mock('@expo/dom-webview', () => jest.requireActual('./native/domWebView'));
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./native/dateTimePicker'),
);
jest.mock('expo-camera', () => jest.requireActual('./native/camera'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => jest.requireActual('./native/documentPicker'));
jest.mock('expo-file-system', () => jest.requireActual('./native/fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./native/imageManipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./native/imagePicker'));
jest.mock('expo-localization', () => jest.requireActual('./native/localization'));
jest.mock('expo-location', () => jest.requireActual('./native/location'));
jest.mock('expo-secure-store', () => jest.requireActual('./native/secureStore'));
jest.mock('expo-sharing', () => jest.requireActual('./native/sharing'));
jest.mock('expo-splash-screen', () => jest.requireActual('./native/splashScreen'));
jest.mock('expo-sqlite', () => jest.requireActual('./native/sqlite'));
jest.mock('expo-task-manager', () => jest.requireActual('./native/taskManager'));
jest.mock('react-native-maps', () => jest.requireActual('./native/maps'));

// Outside release builds, Expo loads a DOM component's page from Metro.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost:8081/', bundleLoadedFromServer: false }),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

Object.defineProperty(Platform, 'Version', { value: Platform.OS === 'ios' ? '18.0' : 35 });
PermissionsAndroid.request = async () =>
  phone.permissions.notifications.requestAccess().granted ? 'granted' : 'denied';

Object.assign(NativeModules.RNCNetInfo, fakeNetInfoModule);
globalThis.fetch = fakeFetch;
installFakeAppState();

beforeEach(resetPhone);
afterEach(killApp);
