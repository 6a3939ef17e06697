import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PictureSource } from '../../services/platform';
import { compactJpeg, photoSize } from '../common/photoSize';
import { permissionOf } from './permissions';
import { Viewfinder } from './Viewfinder';

function addressesIn({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

async function encode(image: ImageRef, compress: number): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  const file = new File(uri);
  const jpeg = await file.bytes();
  file.delete();
  return jpeg;
}

/** The camera and the picker each leave a full-size copy of several megabytes in the cache directory. */
function deleteCachedCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export const pictures: PictureSource = {
  Viewfinder,

  requestPermission: async () => permissionOf(await Camera.requestCameraPermissionsAsync()),

  // The system's own picker hands over only what was chosen, and so needs no permission.
  async pickFromLibrary(limit) {
    const picked = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return addressesIn(picked);
  },

  async recoverPicked() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? addressesIn(pending) : [];
  },

  async toPhoto(uri) {
    // The EXIF orientation is applied on load, so the upright size is known only after a render.
    const context = ImageManipulator.manipulate(uri);
    const renderedImages: ImageRef[] = [];
    try {
      const uprightImage = await context.renderAsync();
      renderedImages.push(uprightImage);
      const resizedImage = await context.resize(photoSize(uprightImage)).renderAsync();
      renderedImages.push(resizedImage);
      const jpeg = await compactJpeg((quality) => encode(resizedImage, quality));
      deleteCachedCopy(uri);
      return jpeg;
    } finally {
      // A 12-megapixel bitmap takes about 50 MB, so it is released before garbage collection.
      context.release();
      for (const image of renderedImages) image.release();
    }
  },
};
