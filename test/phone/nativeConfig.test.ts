import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

const MAPS_KEY = 'test-maps-key';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

/** Returns the app's configuration, with the native files that `expo prebuild` would generate. */
function introspectConfig() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ROUNDBOOK_GOOGLE_MAPS_KEY: MAPS_KEY,
  };
  return JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }));
}

/** Returns the permissions in the installed packages' manifests, which Gradle merges into the app's. */
function readLibraryPermissions() {
  return Object.keys(readJson('package-lock.json').packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

const config = introspectConfig();
const nativeFiles = config._internal.modResults[Platform.OS];

if (Platform.OS === 'ios') {
  const { infoPlist, entitlements } = nativeFiles;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('Info.plist has custom usage descriptions for exactly the expected resources', () => {
    const customDescription = expect.stringMatching(/^Roundbook /);
    expect(Object.fromEntries(usageKeys.map((key) => [key, infoPlist[key]]))).toEqual({
      NSCameraUsageDescription: customDescription,
      NSLocalNetworkUsageDescription: customDescription,
      NSLocationAlwaysAndWhenInUseUsageDescription: customDescription,
      NSLocationWhenInUseUsageDescription: customDescription,
      NSMotionUsageDescription: customDescription,
      NSPhotoLibraryUsageDescription: customDescription,
    });
  });

  test.each(['es', 'zh-Hans'])('every usage description is translated into %s', (locale) => {
    const translations = readJson(config.locales[locale]).ios;
    expect(new Set(Object.keys(translations))).toEqual(new Set(usageKeys));
  });

  test('Info.plist enables only the location background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('Info.plist disallows arbitrary cleartext HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('files keep the default protection class, which is readable on a locked phone', () => {
    expect(entitlements['com.apple.developer.default-data-protection']).toBeUndefined();
  });
} else {
  const { manifest } = nativeFiles.manifest;
  const [application] = manifest.application;
  const getStringResource = (name: string) =>
    nativeFiles.strings.resources.string.find(({ $ }) => $.name === name)?._;

  test('the merged AndroidManifest.xml has only the permissions that the app uses', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
    expect([...permissions].map((name) => name?.replace('android.permission.', '')).sort()).toEqual(
      [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ],
    );
  });

  test('AndroidManifest.xml disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('AndroidManifest.xml contains ROUNDBOOK_GOOGLE_MAPS_KEY', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': MAPS_KEY },
    });
  });

  test('native dialogs and system bars stay light in dark mode', () => {
    expect(getStringResource('expo_system_ui_user_interface_style')).toBe('light');
  });

  test('a right-to-left system language does not mirror the layout', () => {
    expect(getStringResource('ExpoLocalization_supportsRTL')).toBe('false');
  });
}
