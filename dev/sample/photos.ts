import sharp from 'sharp';
import { drawShelves } from '../svgImages';
import type { UserSession } from './accounts';
import { createStableId, getCyclicItem } from './random';
import type { SampleUser } from './users';

const SHELF_VARIANTS = [0, 1, 2, 3];

/** A user's visits reuse these photo ids, which keeps the number of uploads small. */
export function listShelfPhotoIds({ email }: SampleUser): string[] {
  return SHELF_VARIANTS.map((variant) => createStableId('shelf', email, variant));
}

/** Call after the visits are pushed: the server accepts only photos that a record references. */
export async function uploadShelfPhotos(sessions: readonly UserSession[]): Promise<void> {
  const jpegs = await Promise.all(
    SHELF_VARIANTS.map((variant) =>
      sharp(Buffer.from(drawShelves(variant)))
        .jpeg()
        .toBuffer(),
    ),
  );
  for (const { user, client } of sessions) {
    const { visits } = await client.pullSnapshot();
    const referencedIds = new Set(visits.flatMap(({ displayPhotos }) => displayPhotos));
    await Promise.all(
      listShelfPhotoIds(user).map(async (photoId, index) => {
        if (referencedIds.has(photoId))
          await client.uploadPhoto(photoId, getCyclicItem(jpegs, index));
      }),
    );
  }
}
