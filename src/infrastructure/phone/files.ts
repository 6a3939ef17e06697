import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '../../services/platform';
import { pickDocument } from '../common/pickDocument';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** expo-document-picker copies each picked file into this subdirectory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const files: FileAccess = {
  async pickFile(options) {
    const asset = await pickDocument(options);
    if (!asset) return null;
    // Android rejects a multipart file that has no content type.
    return { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
  },

  async saveFile(fileName, { mimeType, stream }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName.replace(/[/\\]/g, '-'));
    file.create({ overwrite: true });
    try {
      await stream.pipeTo(file.writableStream());
    } catch (error) {
      file.delete();
      throw error;
    }
    // On Android the receiving app may read the file after this resolves, so `clearCache` deletes it.
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  clearCache() {
    for (const directoryName of [DOWNLOAD_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
