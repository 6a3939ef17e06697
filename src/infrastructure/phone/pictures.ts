import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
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
    // Loading turns the picture upright, so its true size is known only once it is rendered.
    const context = ImageManipulator.manipulate(uri);
    let upright: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      upright = await context.renderAsync();
      const photo = await context.resize(photoSize(upright)).renderAsync();
      resized = photo;
      return await compactJpeg((quality) => encode(photo, quality));
    } finally {
      // A camera's bitmap is some 50 MB, too much to leave to the garbage collector.
      for (const held of [context, upright, resized]) held?.release();
    }
  },
};
