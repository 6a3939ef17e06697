import pLimit from 'p-limit';
import sharp from 'sharp';
import { LIMITS, PHOTO_LONG_SIDE } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** Decoding takes memory, and threads that password checks and compression also need. */
const decoding = pLimit(2);

function unreadable(): never {
  throw new Problem('not_an_image');
}

/** The picture as an upright JPEG of the stored size, without its metadata. */
export function toStoredJpeg(bytes: Buffer): Promise<Buffer> {
  return decoding(async () => {
    if (bytes.length === 0) unreadable();
    // Cameras write harmless oddities, so only errors count. The size is judged below, by name.
    const picture = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await picture.metadata().catch(unreadable);
    if (!PHOTO_FORMATS.includes(format)) unreadable();
    if (width * height > LIMITS.photoPixels)
      throw new Problem('too_large', { limit: `${LIMITS.photoPixels / 1e6} megapixels` });

    return picture
      .autoOrient()
      .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(unreadable);
  });
}
