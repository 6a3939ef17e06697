import { MINUTE } from '../../domain/clock';
import type { FileAccess } from '../../services/platform';
import { pickDocument } from '../common/pickDocument';

/** Safari reads an object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = MINUTE;

export const files: FileAccess = {
  async pickFile(options) {
    const file = (await pickDocument(options))?.file;
    if (!file) return null;
    // A browser refuses to upload a file that changed on disk after it was picked, so it is copied.
    return new File([await file.arrayBuffer()], file.name, { type: file.type });
  },

  async saveFile(fileName, { mimeType, stream }) {
    // `Response.blob()` would replace the stream's error with a TypeError.
    const chunks: BlobPart[] = [];
    await stream.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk.slice()) }));
    const objectUrl = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
  },

  // The browser adapter stores no files.
  clearCache: () => undefined,
};
