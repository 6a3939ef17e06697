import { PHOTO_LONG_SIDE } from '../../domain/limits';

interface Size {
  width: number;
  height: number;
}

const USUAL_BYTES = 300 * 1024;
const BEST_QUALITY = 0.8;
/** Below the last of these, price tags on a shelf can no longer be read. */
const LOWER_QUALITIES = [0.65, 0.5, 0.35];

/** The size at which a picture is kept. A small one is never enlarged. */
export function photoSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Encodes at the best quality that comes to about 300 KB. */
export async function compactJpeg(
  encode: (quality: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  let jpeg = await encode(BEST_QUALITY);
  for (const quality of LOWER_QUALITIES) {
    if (jpeg.length > USUAL_BYTES) jpeg = await encode(quality);
  }
  return jpeg;
}
