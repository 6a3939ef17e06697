import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { MINUTE, SECOND } from '../../src/domain/clock';
import { saveSession } from '../../src/services/session';
import { openBook } from '../../src/services/openBook';
import { phone, START_POSITION, type FakePosition } from './support/fakePhone';
import { createClockedInRep } from './support/fixtures';
import { launchApp } from './support/launchApp';
import * as fakeLocation from './support/native/location';
import { setConnectivity } from './support/native/netInfo';
import { runLocationTask } from './support/native/taskManager';

const NOTIFICATION = { title: 'Clocked in', body: 'Your route is being recorded' };
/** 1.11 km from `START_POSITION`. */
const SOUTH_POSITION = { ...START_POSITION, lat: -6.21 };
const LOCATION_ERROR = { code: 0, message: 'Location unknown' };

async function createAuthorizedTracker() {
  const { locator, tracker } = launchApp();
  await locator.requestPermission();
  return tracker;
}

async function startTrackedWorkday() {
  const { api, backend, session } = await createClockedInRep();
  const platform = launchApp(backend);
  await saveSession(platform.secureStorage, session);
  await (await openBook(platform, session))?.sync.run();
  await platform.locator.requestPermission();
  await platform.tracker.start(NOTIFICATION);
  const getServerDistanceKm = async () => (await api.pull({})).travel[0]?.distanceKm;
  return { backend, getServerDistanceKm };
}

async function emitPositionAfter(delayMs: number, position: FakePosition) {
  await phone.clock.advance(delayMs);
  await fakeLocation.emitPosition(position);
}

afterEach(() => void jest.restoreAllMocks());

describe('the background task', () => {
  test('uploads pings from a locked phone after a headless restart', async () => {
    const { backend, getServerDistanceKm } = await startTrackedWorkday();
    phone.isLocked = true;
    launchApp(backend, { isHeadless: true });

    await emitPositionAfter(2 * MINUTE, SOUTH_POSITION);
    expect(await getServerDistanceKm()).toBe(1.11);
  });

  test('uploads pings that a killed process recorded offline', async () => {
    const { backend, getServerDistanceKm } = await startTrackedWorkday();
    setConnectivity('offline');
    await emitPositionAfter(2 * MINUTE, SOUTH_POSITION);

    launchApp(backend, { isHeadless: true });
    setConnectivity('online');
    await emitPositionAfter(2 * MINUTE, START_POSITION);
    expect(await getServerDistanceKm()).toBe(2.22);
  });

  test('discards a position 1 s after the previous one', async () => {
    const { getServerDistanceKm } = await startTrackedWorkday();
    await emitPositionAfter(2 * MINUTE, SOUTH_POSITION);
    await emitPositionAfter(SECOND, START_POSITION);
    expect(await getServerDistanceKm()).toBe(1.11);
  });

  test('discards a position with a negative accuracy', async () => {
    const { getServerDistanceKm } = await startTrackedWorkday();
    await emitPositionAfter(MINUTE, { lat: 0, lng: 0, accuracyM: -1 });
    await emitPositionAfter(2 * MINUTE, SOUTH_POSITION);
    expect(await getServerDistanceKm()).toBe(1.11);
  });

  test('keeps running after a location error during the workday', async () => {
    await startTrackedWorkday();
    await runLocationTask(null, LOCATION_ERROR);
    expect(phone.locationTask?.isRunning).toBe(true);
  });

  test('unregisters on a location error at 23:59 local time', async () => {
    await startTrackedWorkday();
    phone.clock.set('2026-02-02T23:59:00+07:00');
    await runLocationTask(null, LOCATION_ERROR);
    expect(phone.locationTask).toBeNull();
  });
});

describe('background permission', () => {
  test('is undecided after foreground permission is granted', async () => {
    const tracker = await createAuthorizedTracker();
    expect(await tracker.background?.permission()).toBe('undecided');
  });

  test('is not required to start tracking', async () => {
    phone.permissions.backgroundLocation.promptResponse = 'deny';
    const tracker = await createAuthorizedTracker();
    await tracker.background?.requestPermission();
    await tracker.start(NOTIFICATION);
    expect(phone.locationTask?.isRunning).toBe(true);
  });
});

describe('tracker.start', () => {
  test("enables the system's tracking indicator", async () => {
    const tracker = await createAuthorizedTracker();
    await tracker.start(NOTIFICATION);
    expect(phone.locationTask?.options).toMatchObject({
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: NOTIFICATION.title,
        notificationBody: NOTIFICATION.body,
      },
    });
  });

  test('requests the notification permission on Android only, once per process', async () => {
    phone.permissions.notifications.promptResponse = 'deny';
    const tracker = await createAuthorizedTracker();
    await tracker.start(NOTIFICATION);
    await tracker.start(NOTIFICATION);
    expect(phone.permissions.notifications.promptCount).toBe(Platform.OS === 'android' ? 1 : 0);
  });

  test('restarts a registered task that battery saving stopped', async () => {
    const tracker = await createAuthorizedTracker();
    await tracker.start(NOTIFICATION);
    phone.locationTask!.isRunning = false;

    await tracker.start(NOTIFICATION);
    expect(phone.locationTask?.isRunning).toBe(true);
  });

  test('registers no task without location permission', async () => {
    await launchApp().tracker.start(NOTIFICATION);
    expect(phone.locationTask).toBeNull();
  });

  test('logs a warning instead of throwing when the system rejects it', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const tracker = await createAuthorizedTracker();
    jest.spyOn(fakeLocation, 'startLocationUpdatesAsync').mockRejectedValue(new Error('Rejected'));

    await tracker.start(NOTIFICATION);
    expect(warnSpy).toHaveBeenCalledTimes(1);
  });
});

describe('tracker.stop', () => {
  test('unregisters a task whose start is still pending', async () => {
    const tracker = await createAuthorizedTracker();
    await Promise.all([tracker.start(NOTIFICATION), tracker.stop()]);
    expect(phone.locationTask).toBeNull();
  });

  test('logs no warning when no task is registered', async () => {
    const warnSpy = jest.spyOn(console, 'warn');
    await launchApp().tracker.stop();
    expect(warnSpy).not.toHaveBeenCalled();
  });
});
