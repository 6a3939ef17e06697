import type { LocationObject, LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';
import { createPendingPromise, phone, type FakePosition } from '../fakePhone';
import { runLocationTask } from './taskManager';

export const Accuracy = { High: 4 };

export const APPROXIMATE_ACCURACY_M = 2_000;

/** Converts `position` to expo-location's format and stores it as the last known location. */
function recordLocation(position: FakePosition): LocationObject {
  const { lat, lng, accuracyM = 10, ageMs = 0, isMocked = false } = position;
  phone.lastKnownLocation = {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: phone.permissions.preciseLocation.isGranted ? accuracyM : APPROXIMATE_ACCURACY_M,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
    // On iOS, `timestamp` has a fractional part and `mocked` is absent.
    timestamp: phone.clock.now() - ageMs + (Platform.OS === 'ios' ? 0.25 : 0),
    ...(Platform.OS === 'android' && { mocked: isMocked }),
  };
  return phone.lastKnownLocation;
}

/** Sets the phone's position and delivers it to the location task, if that is running. */
export async function emitPosition(position: FakePosition) {
  phone.position = position;
  await runLocationTask({ locations: [recordLocation(position)] });
}

function assertPermissionGranted() {
  if (!phone.permissions.location.isGranted) throw new Error('Not authorized to use location');
}

export async function getForegroundPermissionsAsync() {
  const { location, preciseLocation } = phone.permissions;
  const status = location.getStatus();
  if (Platform.OS === 'ios' && !phone.isLocationEnabled)
    return { ...status, status: 'denied', granted: false, canAskAgain: false };
  if (Platform.OS === 'ios')
    return { ...status, ios: { accuracy: preciseLocation.isGranted ? 'full' : 'reduced' } };
  const accuracy = preciseLocation.isGranted ? 'fine' : 'coarse';
  return { ...status, android: { accuracy: location.isGranted ? accuracy : 'none' } };
}

export async function requestForegroundPermissionsAsync() {
  const { location, preciseLocation } = phone.permissions;
  if (location.requestAccess().granted) preciseLocation.requestAccess();
  return getForegroundPermissionsAsync();
}

export const getBackgroundPermissionsAsync = async () =>
  phone.permissions.backgroundLocation.getStatus();
export const requestBackgroundPermissionsAsync = async () =>
  phone.permissions.backgroundLocation.requestAccess();

export const hasServicesEnabledAsync = async () => phone.isLocationEnabled;

export async function getCurrentPositionAsync() {
  assertPermissionGranted();
  if (!phone.isLocationEnabled || phone.position === 'unavailable')
    throw new Error('Current location is unavailable');
  return phone.position === 'hung' ? createPendingPromise() : recordLocation(phone.position);
}

export async function getLastKnownPositionAsync() {
  assertPermissionGranted();
  return phone.lastKnownLocation;
}

function canStartUpdates({ foregroundService }: LocationTaskOptions) {
  if (Platform.OS === 'ios') return phone.isLocationEnabled;
  if (foregroundService) return phone.isAppInForeground;
  return phone.permissions.backgroundLocation.isGranted;
}

export async function startLocationUpdatesAsync(taskName: string, options: LocationTaskOptions) {
  assertPermissionGranted();
  if (!canStartUpdates(options)) throw new Error(`Task ${taskName} is not allowed to start`);
  phone.locationTask = { name: taskName, options, isRunning: true };
}

export const hasStartedLocationUpdatesAsync = async (taskName: string) =>
  phone.locationTask?.name === taskName;

export async function stopLocationUpdatesAsync(taskName: string) {
  if (phone.locationTask?.name !== taskName) throw new Error(`Task ${taskName} not found`);
  phone.locationTask = null;
}
