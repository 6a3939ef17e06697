import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.ROUNDBOOK_APP_ID ?? 'app.roundbook';
const ANDROID_MAPS_API_KEY = process.env.ROUNDBOOK_GOOGLE_MAPS_KEY;
const ACCENT = '#EA7600';
const PAGE = '#F2F2F7';

const WHY = {
  location:
    'Roundbook records where you clock in and check in, shows the customers near you, and measures your route while you are clocked in.',
  locationAlways:
    'Roundbook records your route for you and your managers between clock-in and clock-out, also when the app is closed. It records nothing outside those hours.',
  camera:
    'Roundbook uses the camera for shelf photos, and for a photo when you clock in or check in.',
  photos: 'Roundbook adds the shelf photos that you choose to your visit.',
};

const config: ExpoConfig = {
  name: 'Roundbook',
  slug: 'roundbook',
  scheme: 'roundbook',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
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
      // For the notice that tracking is on.
      'android.permission.POST_NOTIFICATIONS',
      // Positions reach the background task as persisted jobs, which crash the app without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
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
        locationWhenInUsePermission: WHY.location,
        locationAlwaysAndWhenInUsePermission: WHY.locationAlways,
        locationAlwaysPermission: WHY.locationAlways,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: WHY.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: WHY.photos, cameraPermission: WHY.camera, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
  ],
};

export default config;
