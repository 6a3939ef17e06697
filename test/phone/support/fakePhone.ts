// Operating system state shared by the fakes in native/. Tests arrange and inspect it through `phone`.
import type { Database } from 'better-sqlite3';
import type { LocationObject, LocationTaskOptions } from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import { fakeClock } from '../../support/fakeClock';
import { CAMERA_IMAGE, type FakeImage } from './fakeImage';
import { FakePermission } from './fakePermission';

export interface FakePosition {
  lat: number;
  lng: number;
  accuracyM?: number;
  ageMs?: number;
  isMocked?: boolean;
}

export type Connectivity = 'online' | 'offline' | 'captive_portal';

export const START_POSITION = { lat: -6.2, lng: 106.8 };

/** State that is lost when the system kills the app. */
const createProcess = () => ({
  tasksByName: new Map<string, TaskManagerTaskExecutor>(),
  isSplashScreenVisible: true,
});

const createPhone = () => ({
  /** 08:00 in Asia/Jakarta. */
  clock: fakeClock('2026-02-02T01:00:00.000Z'),
  process: createProcess(),
  isLocked: false,
  isAppInForeground: true,
  permissions: {
    location: new FakePermission(),
    backgroundLocation: new FakePermission(),
    preciseLocation: new FakePermission(),
    camera: new FakePermission(),
    notifications: new FakePermission(),
  },

  isLocationEnabled: true,
  /** A position request rejects with `unavailable` and never settles with `hung`. */
  position: START_POSITION as FakePosition | 'unavailable' | 'hung',
  lastKnownLocation: null as LocationObject | null,
  /** Battery saving clears `isRunning` and leaves the task registered. */
  locationTask: null as { name: string; options: LocationTaskOptions; isRunning: boolean } | null,

  /** Null if the camera fails to start. */
  cameraImage: CAMERA_IMAGE as FakeImage | null,
  /** Empty if the user cancels the picker. */
  pickerSelection: [] as FakeImage[],
  shouldKillAppInPicker: false,
  pendingPickerUris: [] as string[],

  /** Null if the user cancels the document picker. */
  documentSelection: null as { name: string; mimeType?: string; bytes: Uint8Array } | null,
  sharedFiles: [] as { uri: string; mimeType?: string }[],

  connectivity: 'online' as Connectivity,
  fetchedUrls: [] as string[],

  appDirectoryUri: 'file:///apps/1',
  directoryUris: new Set<string>(),
  filesByUri: new Map<string, Uint8Array>(),
  isDiskFull: false,
  databasesByName: new Map<string, Database>(),
  keychain: new Map<string, { value: string; accessibility: string }>(),
});

export const phone = createPhone();

export function resetPhone() {
  Object.assign(phone, createPhone());
}

/** Ends the app's process. Files, committed rows, the keychain and the registered task persist. */
export function killApp() {
  phone.process = createProcess();
  phone.isAppInForeground = false;
  for (const database of phone.databasesByName.values())
    if (database.inTransaction) database.exec('ROLLBACK');
}

export const createPendingPromise = () => new Promise<never>(() => undefined);
