import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from '../../services/platform';

/**
 * Photos live under documents, since the system empties the cache when space runs low. No path is
 * ever stored, because iOS moves the app's folder when it updates the app.
 */
export function openPhotoFolder(name: string): PhotoFolder {
  const folder = new Directory(Paths.document, 'photos', name);
  const fileOf = (id: string): File => new File(folder, `${id}.jpg`);
  const find = (id: string): File | null => {
    const file = fileOf(id);
    return file.exists ? file : null;
  };

  return {
    async write(id, jpeg) {
      folder.create({ intermediates: true, idempotent: true });
      // An interrupted write must not leave a truncated file under the final name.
      const temporaryFile = new File(folder, `${id}.part`);
      try {
        temporaryFile.write(jpeg);
        temporaryFile.moveSync(fileOf(id), { overwrite: true });
      } catch (error) {
        if (temporaryFile.exists) temporaryFile.delete();
        throw error;
      }
    },
    read: async (id) => find(id)?.bytes() ?? null,
    uri: async (id) => find(id)?.uri ?? null,
    remove: async (id) => find(id)?.delete(),
  };
}
