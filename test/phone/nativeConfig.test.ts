import { execFileSync } from 'node:child_process';
import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

/** Returns the native configuration that `expo prebuild` generates, with all config plugins applied. */
function introspectNativeConfig() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }));
  return config._internal.modResults[Platform.OS];
}

if (Platform.OS === 'ios') {
  const { infoPlist } = introspectNativeConfig();

  test('Info.plist has custom usage descriptions for exactly location, camera and photos', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const customDescription = expect.stringMatching(/^Roundbook /);
    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: customDescription,
      NSLocationAlwaysAndWhenInUseUsageDescription: customDescription,
      NSLocationAlwaysUsageDescription: customDescription,
      NSLocationWhenInUseUsageDescription: customDescription,
      NSPhotoLibraryUsageDescription: customDescription,
    });
  });

  test('Info.plist enables the location background mode', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  test('Info.plist disallows arbitrary cleartext HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
} else {
  const { manifest } = introspectNativeConfig().manifest;

  test('AndroidManifest.xml declares only the permissions that the app uses', () => {
    const elements: { $: Record<string, string> }[] = manifest['uses-permission'];
    const permissionNames = elements
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
    expect(permissionNames.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('AndroidManifest.xml disables backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
}
