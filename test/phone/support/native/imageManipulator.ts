import { decodeImage, encodeImage } from '../fakeImage';
import { File, writeCacheFile } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

/** Like the native modules, applies the EXIF orientation on load, before any transformation. */
class FakeManipulatorContext {
  private targetSize?: { width: number; height: number };

  constructor(private readonly sourceUri: string) {}

  resize(size: { width: number; height: number }) {
    this.targetSize = size;
    return this;
  }

  async renderAsync() {
    const source = decodeImage(await new File(this.sourceUri).bytes());
    const { width, height, exifOrientation = 1, bytesPerPixel = 0.25 } = source;
    const uprightSize = exifOrientation > 4 ? { width: height, height: width } : { width, height };
    const size = this.targetSize ?? uprightSize;
    return {
      ...size,
      async saveAsync({ compress = 1 }) {
        const byteCount = size.width * size.height * bytesPerPixel * compress;
        return { ...size, uri: writeCacheFile(encodeImage(size, byteCount)) };
      },
      release() {},
    };
  }

  release() {}
}

export const ImageManipulator = {
  manipulate: (sourceUri: string) => new FakeManipulatorContext(sourceUri),
};
