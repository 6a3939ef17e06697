import { describe, expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { HOUR, SECOND } from '../../src/domain/clock';
import { locator } from '../../src/infrastructure/phone/locator';
import { takeFix } from '../../src/services/fixes';
import { phone, START_POSITION } from './support/fakePhone';
import { APPROXIMATE_ACCURACY_M } from './support/native/location';

const FIX_TIMEOUT_MS = 30 * SECOND;

/** Returns the result of `takeFix`, or `pending` if it has none after `FIX_TIMEOUT_MS`. */
async function requestFix() {
  const fixPromise = takeFix(locator, phone.clock);
  await phone.clock.advance(FIX_TIMEOUT_MS);
  return Promise.race([fixPromise, 'pending']);
}

describe('location permission', () => {
  test('is undecided before the first request', async () => {
    expect(await locator.permission()).toBe('undecided');
  });

  test('is read without a prompt', async () => {
    await locator.permission();
    expect(phone.permissions.location.promptCount).toBe(0);
  });

  test('is denied on Android and blocked on iOS after one denial', async () => {
    phone.permissions.location.promptResponse = 'deny';
    expect(await requestFix()).toBe(Platform.select({ android: 'denied', ios: 'blocked' }));
  });

  test('is blocked after two denials', async () => {
    phone.permissions.location.promptResponse = 'deny';
    await requestFix();
    expect(await requestFix()).toBe('blocked');
  });

  test('is granted after the user reverses a denial in the system settings', async () => {
    phone.permissions.location.promptResponse = 'deny';
    await requestFix();
    phone.permissions.location.isGranted = true;
    expect(await locator.permission()).toBe('granted');
  });

  test('is requested again after a one-time grant expires', async () => {
    await requestFix();
    phone.permissions.location.expireOneTimeGrant();
    expect(await requestFix()).toMatchObject(START_POSITION);
  });

  test('is upgraded from approximate to precise by a second prompt on Android only', async () => {
    phone.permissions.preciseLocation.promptResponse = 'deny';
    await requestFix();
    phone.permissions.preciseLocation.promptResponse = 'allow';
    expect(await requestFix()).toMatchObject({ weak: Platform.OS === 'ios' });
  });
});

describe('a fix', () => {
  test('contains the coordinates and accuracy that the system reports', async () => {
    const expectedFix = { ...START_POSITION, accuracyM: 10, mocked: false, weak: false };
    expect(await requestFix()).toEqual(expectedFix);
  });

  test('is weak when only approximate location is granted', async () => {
    phone.permissions.preciseLocation.promptResponse = 'deny';
    expect(await requestFix()).toMatchObject({ accuracyM: APPROXIMATE_ACCURACY_M, weak: true });
  });

  test('is weak when the position is one hour old', async () => {
    phone.position = { ...START_POSITION, ageMs: HOUR };
    expect(await requestFix()).toMatchObject({ ...START_POSITION, weak: true });
  });

  test.each(['unavailable', 'hung'] as const)(
    'falls back to the last known position within 30 s when the provider is %s',
    async (providerState) => {
      await requestFix();
      phone.position = providerState;
      expect(await requestFix()).toMatchObject({ ...START_POSITION, weak: true });
    },
  );

  test('carries the mocked flag, which only Android reports', async () => {
    phone.position = { ...START_POSITION, isMocked: true };
    expect(await requestFix()).toMatchObject({ mocked: Platform.OS === 'android' });
  });

  test('fails with switched_off when location services are disabled', async () => {
    phone.isLocationEnabled = false;
    expect(await requestFix()).toBe('switched_off');
  });

  test('fails with no_position when the provider hangs and has no last known position', async () => {
    phone.position = 'hung';
    expect(await requestFix()).toBe('no_position');
  });

  test('fails with no_position when the accuracy is negative', async () => {
    phone.position = { lat: 0, lng: 0, accuracyM: -1 };
    expect(await requestFix()).toBe('no_position');
  });
});
