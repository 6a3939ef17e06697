import type { SyncCalls } from '../../api/backend';
import type { Clock } from '../../domain/clock';
import type { PhotoFolder } from '../platform';
import type { LocalDatabase } from '../store/database';

/** The two ends that a sync joins, and what it needs along the way. */
export interface SyncLink {
  readonly userId: string;
  readonly db: LocalDatabase;
  readonly photos: PhotoFolder;
  /** The ids of the photos taken since the app started. A screen may still attach them. */
  readonly newPhotoIds: ReadonlySet<string>;
  readonly backend: SyncCalls;
  readonly clock: Clock;
  newId(): string;
}
