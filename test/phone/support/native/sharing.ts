import type { SharingOptions } from 'expo-sharing';
import { phone } from '../fakePhone';

export async function shareAsync(uri: string, { mimeType }: SharingOptions = {}) {
  if (!phone.filesByUri.has(uri)) throw new Error(`File ${uri} does not exist`);
  phone.sharedFiles.push({ uri, mimeType });
}
