import { BackendError } from '../../api/backendError';
import { toInstant } from '../../domain/days';
import type { ErrorBody } from '../../domain/problems';
import { UNSENT } from '../outbox/entries';
import { IN_LIST } from '../store/database';
import type { BackoffList } from './backoff';
import type { SyncLink } from './link';

/** The error of a photo whose file is gone from this device. The app puts it into words. */
export const PHOTO_MISSING: ErrorBody = { code: 'photo_missing', message: '' };

/** Uploads, one at a time, each waiting photo whose record is on the server. */
export async function uploadPhotos(link: SyncLink, backoffList: BackoffList): Promise<void> {
  const attemptedIds = new Set<string>();
  for (;;) {
    // An upload can take minutes, in which the next photo's record may be discarded or queued again.
    const pendingRows = await link.db.read((sql) =>
      sql.all<{ id: string }>(
        `SELECT id FROM photos WHERE state = 'waiting'
         AND subject NOT IN (SELECT subject FROM outbox WHERE ${UNSENT}) ORDER BY rowid`,
      ),
    );
    const pendingIds = pendingRows.map((row) => row.id);
    const id = pendingIds.find(
      (photoId) => !attemptedIds.has(photoId) && !backoffList.has(photoId),
    );
    if (!id) return;
    attemptedIds.add(id);

    const { state, error } = await upload(link, id).catch((uploadError: unknown) => {
      // The error may be specific to this photo, so the next sync starts with another.
      backoffList.add(id);
      throw uploadError;
    });
    // A server without free space rejects every photo, so the others back off without an upload.
    const affectedIds = error?.code === 'storage_full' ? pendingIds : [id];
    if (state === 'waiting') affectedIds.forEach((photoId) => backoffList.add(photoId));
    await link.db.write((tx) =>
      tx.run(
        `UPDATE photos SET state = ?, error = ?, kept_at = ? WHERE state = 'waiting' AND id IN ${IN_LIST}`,
        [
          state,
          error ? JSON.stringify(error) : null,
          toInstant(link.clock.now()),
          JSON.stringify(affectedIds),
        ],
      ),
    );
  }
}

async function upload(
  link: SyncLink,
  id: string,
): Promise<{ state: 'sent' | 'waiting' | 'failed'; error?: ErrorBody }> {
  const jpeg = await link.photos.read(id);
  if (!jpeg) return { state: 'failed', error: PHOTO_MISSING };
  try {
    await link.backend.uploadPhoto(id, jpeg);
    return { state: 'sent' };
  } catch (error) {
    if (
      !(error instanceof BackendError) ||
      error.failure === 'unreachable' ||
      error.failure === 'signed_out'
    )
      throw error;
    return { state: error.isFinal ? 'failed' : 'waiting', error: error.body };
  }
}
