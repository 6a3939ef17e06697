// What the app needs from a device. Each entry builds its real adapters and hands them in.
import type { ComponentType, ReactNode, Ref } from 'react';
import type { Connect } from '../api/backend';
import type { FileContent, UploadFile } from '../api/fileCalls';
import type { Clock } from '../domain/clock';
import type { Point } from '../domain/geo';
import type { Ping } from '../domain/trail';
import type { MapViewProps } from './mapView';

export type SqlValue = string | number | null;

/** One SQLite connection. The caller runs one statement at a time, and its own BEGIN and COMMIT. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** Small values that outlive the app and that other apps cannot read, also while the phone is locked. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** `denied` can be asked again; `blocked` can only be changed in the system's settings. */
export type Permission = 'granted' | 'undecided' | 'denied' | 'blocked';

/** A position as the system reports it; `at` is when it was taken, which may be long ago. */
export type LocationReading = Ping;

export interface Locator {
  /** The permission as it stands, without asking. */
  permission(): Promise<Permission>;
  /** Asks for permission if the system still allows asking. */
  requestPermission(): Promise<Permission>;
  /** Whether location is switched on for the device. */
  isEnabled(): Promise<boolean>;
  /** One attempt at an accurate position. It may reject, hang, or answer with an old one. */
  current(): Promise<LocationReading>;
  lastKnown(): Promise<LocationReading | null>;
}

/** Follows the rep while clocked in. It delivers to the receiver that its entry gave it, with or without a screen. */
export interface Tracker {
  /** The permission to go on while the app is not in front; null where there is no such thing. */
  background: {
    permission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
  } | null;
  /** Starts, or starts again if the system stopped it, as far as the permissions allow. Safe to repeat. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export type LocationReceiver = (readings: LocationReading[]) => Promise<void>;

export interface ViewfinderHandle {
  /** Takes a picture and answers with its temporary address. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  facing: 'front' | 'back';
  ref: Ref<ViewfinderHandle>;
  /** From now on `capture` works. */
  onReady(): void;
  /** There is no camera, or it would not start. */
  onUnavailable(): void;
}

export interface PictureSource {
  requestPermission(): Promise<Permission>;
  /** The live picture, filling its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** The temporary addresses of up to `limit` pictures from the library; none if the user backs out. */
  pickFromLibrary(limit: number): Promise<string[]>;
  /** What the user picked just before the system killed the app. */
  recoverPicked(): Promise<string[]>;
  /** A picture as an upright JPEG of at most 1,280 px on the long side and about 300 KB. */
  toPhoto(uri: string): Promise<Uint8Array>;
}

/** One user's photos on this device, by id. */
export interface PhotoFolder {
  write(id: string, jpeg: Uint8Array): Promise<void>;
  /** Null when the photo is not on this device. */
  read(id: string): Promise<Uint8Array | null>;
  /** An address for an <Image>, good until the app closes; null when the photo is not on this device. */
  uri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}

export interface Network {
  /** Reports each change in whether the server may be reachable, and returns how to stop. */
  watch(serverUrl: string, onChange: (online: boolean) => void): () => void;
}

/** Hands something to another app. */
export interface Handoff {
  /** `copied` where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  call(phone: string): Promise<void>;
  /** Opens the device's maps app. A desktop browser copies the coordinates to the clipboard. */
  openDirections(destination: Point): Promise<'opened' | 'copied'>;
  /** Opens this app's page in the system's settings; null where an app cannot. */
  openSettings: (() => Promise<void>) | null;
  /** Leaves for another server's own page; null where the app can talk to any server itself. */
  openServer: ((serverUrl: string) => void) | null;
}

export interface PickFileOptions {
  mimeTypes: string[];
  maxBytes: number;
}

export interface FileAccess {
  /** Returns null if the user cancels. Rejects with `too_large` if the file exceeds `maxBytes`. */
  pickFile(options: PickFileOptions): Promise<UploadFile | null>;
  /** A browser downloads the file. A phone streams it to its cache and opens the share sheet. */
  saveFile(fileName: string, content: FileContent): Promise<void>;
  /** Deletes the app's copies of picked and saved files. */
  clearCache(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. It has no time zone. */
  value: string;
  /** Called with the confirmed value, after `onClose`. */
  onChange(value: string): void;
  onClose(): void;
}

export type Haptic = 'tap' | 'success' | 'warning';

export interface DeviceLocale {
  /** BCP 47, such as en-GB. */
  languageTag: string;
  timeZone: string | null;
  currency: string | null;
}

/** What syncing and tracking need, which is all that runs while no screen is mounted. */
export interface Device {
  clock: Clock;
  /** A random UUID. */
  newId(): string;
  connect: Connect;
  openDatabase(name: string): Promise<SqlConnection>;
  openPhotoFolder(name: string): PhotoFolder;
  secureStorage: SecureStorage;
  tracker: Tracker;
}

export interface AppPlatform extends Device {
  /** The server's address from the build's settings; empty if the user must give one. */
  defaultServerUrl: string;
  locator: Locator;
  /** A modal picker, open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  pictures: PictureSource;
  /** A map that fills its parent. */
  MapView: ComponentType<MapViewProps>;
  network: Network;
  handoff: Handoff;
  files: FileAccess;
  haptic(kind: Haptic): void;
  /** Browser only: requires confirmation to unload the page, until the returned function is called. */
  preventUnload?(): () => void;
  /** Renders `children` above open sheets, which a browser renders outside the app's root. */
  renderAboveSheets?(children: ReactNode): ReactNode;
  locale(): DeviceLocale;
}
