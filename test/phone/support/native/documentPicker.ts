import { randomUUID } from 'node:crypto';
import { phone } from '../fakePhone';
import { Directory, File, Paths } from './fileSystem';

export async function getDocumentAsync() {
  if (!phone.documentSelection) return { canceled: true, assets: null };
  const { name, mimeType, bytes } = phone.documentSelection;
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const copy = new File(directory, randomUUID());
  copy.write(bytes);
  return { canceled: false, assets: [{ uri: copy.uri, name, mimeType, size: bytes.length }] };
}
