const STORAGE_FULL_PATTERNS = [
  // SQLite. It reports an I/O error if it cannot grow the WAL index, or exceeds a browser's quota.
  /disk is full|SQLITE_FULL|disk I\/O error/i,
  // The file systems of Android and iOS.
  /ENOSPC|no space left|enough space|out of space/i,
  // expo-image-manipulator, which omits or localises the cause.
  /writing image data to the file has failed/i,
  // IndexedDB.
  /quota/i,
];

/** Matches the message of `error`, because the native modules give these errors no common code. */
export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERNS.some((pattern) => pattern.test(String(error)));
}
