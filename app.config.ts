import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = process.env.ROUNDBOOK_APP_ID ?? 'app.roundbook';
const ANDROID_MAPS_API_KEY = process.env.ROUNDBOOK_GOOGLE_MAPS_KEY;
const ACCENT = '#EA7600';
const PAGE = '#F2F2F7';

/** expo-task-manager adds the `fetch` background mode, which the app does not use. */
const withLocationBackgroundModeOnly: ConfigPlugin = (expoConfig) =>
  withInfoPlist(expoConfig, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Roundbook',
  slug: 'roundbook',
  scheme: 'roundbook',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: {
    en: './assets/locales/en.json',
    es: './assets/locales/es.json',
    'zh-Hans': './assets/locales/zh-Hans.json',
  },
  updates: { enabled: false },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Motion access is never requested, but expo-location links CoreMotion, and App Store Connect
      // rejects such a binary without `NSMotionUsageDescription` (ITMS-90683).
      ...englishTexts.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: [
      // For the foreground service's notification.
      'android.permission.POST_NOTIFICATIONS',
      // Positions reach the background task as persisted jobs, which crash the app without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PAGE },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 112, backgroundColor: PAGE },
    ],
    [
      'expo-location',
      {
        // Only iOS 10 and earlier read this text.
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // No supported language is right-to-left, so such a system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    'expo-system-ui',
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
  ],
};

export default withLocationBackgroundModeOnly(config);
