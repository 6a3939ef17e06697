import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { SECOND } from '../../domain/clock';
import type { LocationReceiver, Tracker } from '../../services/platform';
import { createQueue } from '../common/queue';
import { toLocationReading } from '../common/locationReadings';
import { isValid } from './locator';
import { permissionOf } from './permissions';

/** The system remembers this name across restarts and updates, so it must never change. */
const TASK_NAME = 'roundbook.trail';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 10 * SECOND,
  // With a distance filter or automatic pauses, a phone at rest would never report.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  deferredUpdatesInterval: 30 * SECOND,
  showsBackgroundLocationIndicator: true,
};

/** iOS ignores `timeInterval`, and reports every second. */
const MIN_READING_INTERVAL_MS = 3 * SECOND;

/**
 * Must be called while the entry loads: the system also starts the app with no screen, only to
 * run the task. Updates that start in the foreground continue in the background with the foreground
 * permission alone. The background permission lets the system resume them after ending the app.
 */
export function createTracker(onSightings: LocationReceiver): Tracker {
  let lastAcceptedTimestamp = 0;
  function throttlePosition({ timestamp }: Location.LocationObject): boolean {
    if (Math.abs(timestamp - lastAcceptedTimestamp) < MIN_READING_INTERVAL_MS) return false;
    lastAcceptedTimestamp = timestamp;
    return true;
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    const positions = error ? [] : data.locations.filter(isValid).filter(throttlePosition);
    // An error has no position, but still lets the receiver stop tracking after the workday.
    if (error || positions.length > 0) await onSightings(positions.map(toLocationReading));
  });

  // Requested once per process: a request pauses the activity, and resuming calls `start` again.
  let shouldRequestNotifications = Platform.OS === 'android' && Platform.Version >= 33;
  /** Android 13 hides the service's notification without this permission. Tracking runs either way. */
  async function requestNotificationPermission(): Promise<void> {
    if (!shouldRequestNotifications) return;
    shouldRequestNotifications = false;
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }

  const enqueue = createQueue();
  const enqueueChange = (change: () => Promise<void>): Promise<void> =>
    enqueue(change).catch((error) => console.warn('Failed to start or stop tracking', error));

  return {
    background: {
      permission: async () => permissionOf(await Location.getBackgroundPermissionsAsync()),
      requestPermission: async () =>
        permissionOf(await Location.requestBackgroundPermissionsAsync()),
    },

    // The task stays registered when battery saving kills its service, so it is always restarted.
    start: ({ title, body }) =>
      enqueueChange(async () => {
        if (!(await Location.getForegroundPermissionsAsync()).granted) return;
        await Location.startLocationUpdatesAsync(TASK_NAME, {
          ...UPDATE_OPTIONS,
          foregroundService: { notificationTitle: title, notificationBody: body },
        });
        // Not awaited, because an unanswered prompt must not block `stop`.
        requestNotificationPermission().catch(console.warn);
      }),

    stop: () =>
      enqueueChange(async () => {
        if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
          await Location.stopLocationUpdatesAsync(TASK_NAME);
      }),
  };
}
