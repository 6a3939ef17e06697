import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';
import { encodeImage } from '../fakeImage';
import { createPendingPromise, killApp, phone } from '../fakePhone';
import { writeCacheFile } from './fileSystem';

function createPickerResult(uris: string[]) {
  const isCanceled = uris.length === 0;
  return { canceled: isCanceled, assets: isCanceled ? null : uris.map((uri) => ({ uri })) };
}

export async function launchImageLibraryAsync(options: ImagePickerOptions) {
  const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  const uris = phone.pickerSelection
    .slice(0, limit)
    .map((image) => writeCacheFile(encodeImage(image)));
  if (!phone.shouldKillAppInPicker) return createPickerResult(uris);

  // Android's picker runs in another process, so its result outlives the app.
  if (Platform.OS === 'android') phone.pendingPickerUris = uris;
  killApp();
  return createPendingPromise();
}

export async function getPendingResultAsync() {
  const uris = phone.pendingPickerUris.splice(0);
  return uris.length > 0 ? createPickerResult(uris) : null;
}
