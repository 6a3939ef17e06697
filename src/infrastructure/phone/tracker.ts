import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { SECOND } from '../../domain/clock';
import type { SightingReceiver, Tracker } from '../../services/platform';
import { createQueue } from '../common/queue';
import { sightingOf } from '../common/sightings';
import { isValid } from './locator';
import { permissionOf } from './permissions';

/** The system remembers this name across restarts and updates, so it must never change. */
const TASK = 'roundbook.trail';

const UPDATES: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 10 * SECOND,
  // With a distance filter or automatic pauses, a phone at rest would never report.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  deferredUpdatesInterval: 30 * SECOND,
  showsBackgroundLocationIndicator: true,
};

/** iOS ignores `timeInterval`, and reports every second. */
const SHORTEST_GAP_MS = 3 * SECOND;

/** From Android 13 the notice that tracking is on stays hidden without this. Tracking works either way. */
async function askToShowNotice(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= 33)
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

/**
 * Must be called while the entry loads: the system also starts the app with no screen, only to
 * run the task. Updates that start with the app in front go on behind it with the foreground
 * permission alone. The background permission lets the system resume them after ending the app.
 */
export function createTracker(receive: SightingReceiver): Tracker {
  let heardAt = 0;
  function isNews({ timestamp }: Location.LocationObject): boolean {
    if (Math.abs(timestamp - heardAt) < SHORTEST_GAP_MS) return false;
    heardAt = timestamp;
    return true;
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    const positions = error ? [] : data.locations.filter(isValid).filter(isNews);
    // An error brings no position, but is still a chance to notice that the day is over.
    if (error || positions.length > 0) await receive(positions.map(sightingOf));
  });

  const inTurn = createQueue();
  const change = (work: () => Promise<void>): Promise<void> =>
    inTurn(work).catch((error) => console.warn('The system refused a change to tracking', error));

  return {
    background: {
      permission: async () => permissionOf(await Location.getBackgroundPermissionsAsync()),
      async requestPermission() {
        await askToShowNotice();
        return permissionOf(await Location.requestBackgroundPermissionsAsync());
      },
    },

    // The task stays registered when battery saving kills its service, so it is always started anew.
    start: ({ title, body }) =>
      change(async () => {
        if (!(await Location.getForegroundPermissionsAsync()).granted) return;
        await Location.startLocationUpdatesAsync(TASK, {
          ...UPDATES,
          foregroundService: { notificationTitle: title, notificationBody: body },
        });
      }),

    stop: () =>
      change(async () => {
        if (await Location.hasStartedLocationUpdatesAsync(TASK))
          await Location.stopLocationUpdatesAsync(TASK);
      }),
  };
}
