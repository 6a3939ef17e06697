import { del, get, set } from 'idb-keyval';
import type { PhotoFolder } from '../../services/platform';
import { durableStore } from './storage';

export function openPhotoFolder(name: string): PhotoFolder {
  const store = durableStore(`photos.${name}`);
  const addresses = new Map<string, string>();
  const read = async (id: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    (await get(id, store)) ?? null;

  return {
    write: (id, jpeg) => set(id, jpeg, store),
    read,
    async uri(id) {
      const jpeg = await read(id);
      if (jpeg && !addresses.has(id))
        addresses.set(id, URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' })));
      return addresses.get(id) ?? null;
    },
    async remove(id) {
      await del(id, store);
      const address = addresses.get(id);
      if (address) URL.revokeObjectURL(address);
      addresses.delete(id);
    },
  };
}
