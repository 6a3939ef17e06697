import pLimit from 'p-limit';
import sharp from 'sharp';
import { LIMITS, PHOTO_LONG_SIDE } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';
import type { Translator } from '../wording';

/** The first bytes of each accepted format, in hexadecimal. */
const SIGNATURES = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};
const SIGNATURE_BYTES = 12;

/** Decoding takes memory, and threads that password checks and compression also need. */
const limitConcurrency = pLimit(2);

function hasImageSignature(bytes: Buffer): boolean {
  const header = bytes.toString('hex', 0, SIGNATURE_BYTES);
  return Object.values(SIGNATURES).some((signature) => signature.test(header));
}

function rejectImage(): never {
  throw new Problem('not_an_image');
}

/** Re-encodes `bytes` as an upright JPEG of the stored size, without metadata. */
export async function convertToJpeg(bytes: Buffer, t: Translator): Promise<Buffer> {
  // Checked before sharp sees the file: it inflates and parses a whole SVG to report its format.
  if (!hasImageSignature(bytes)) rejectImage();

  return limitConcurrency(async () => {
    // Cameras cause harmless decoder warnings. The pixel limit is checked below, with its own error.
    const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata().catch(rejectImage);
    if (!(format in SIGNATURES)) rejectImage();
    if (width * height > LIMITS.photoPixels)
      throw new Problem('too_large', {
        limit: t('terms:megapixels', { value: LIMITS.photoPixels / 1e6 }),
      });

    return image
      .autoOrient()
      .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(rejectImage);
  });
}
