import sharp from 'sharp';

/** A small, real JPEG. Its width tells one from another, even after the server has rewritten it. */
export async function aJpeg(width = 16) {
  const picture = sharp({ create: { width, height: 12, channels: 3, background: 'orange' } });
  return new Uint8Array(await picture.jpeg().toBuffer());
}

export async function widthOf(jpeg: Uint8Array) {
  return (await sharp(jpeg).metadata()).width;
}
