/** The metadata of an image file. The fakes process no pixels. */
export interface FakeImage {
  width: number;
  height: number;
  /** Values 5 to 8 swap the displayed width and height. */
  exifOrientation?: number;
  /** The encoded size at JPEG quality 1. */
  bytesPerPixel?: number;
}

/** The output of a 12-megapixel camera in portrait orientation. */
export const CAMERA_IMAGE: FakeImage = { width: 4000, height: 3000, exifOrientation: 6 };

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Returns the JPEG signature followed by `image` as JSON, padded to `minByteCount`. */
export function encodeImage(image: FakeImage, minByteCount = 0) {
  const metadata = Buffer.from(JSON.stringify(image).padEnd(minByteCount));
  return new Uint8Array(Buffer.concat([JPEG_SIGNATURE, metadata]));
}

export function decodeImage(bytes: Uint8Array): FakeImage {
  return JSON.parse(Buffer.from(bytes.subarray(JPEG_SIGNATURE.length)).toString());
}
