import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { phone } from '../fakePhone';

class FileSystemEntry {
  uri: string;

  constructor(...segments: (string | FileSystemEntry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }
}

const isDirectory = (uri: string) =>
  uri === Paths.document.uri || uri === Paths.cache.uri || phone.directoryUris.has(uri);

function assertParentExists(uri: string) {
  if (!isDirectory(posix.dirname(uri))) throw new Error(`${uri} has no parent directory`);
}

function readFile(uri: string) {
  const bytes = phone.filesByUri.get(uri);
  if (!bytes) throw new Error(`File ${uri} does not exist`);
  return bytes;
}

export class Directory extends FileSystemEntry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!idempotent && isDirectory(this.uri)) throw new Error(`Directory ${this.uri} exists`);
    if (!intermediates) assertParentExists(this.uri);
    phone.directoryUris.add(this.uri);
  }

  get exists() {
    return isDirectory(this.uri);
  }

  delete() {
    if (!phone.directoryUris.delete(this.uri))
      throw new Error(`Directory ${this.uri} does not exist`);
    for (const uri of phone.filesByUri.keys())
      if (uri.startsWith(`${this.uri}/`)) phone.filesByUri.delete(uri);
  }
}

export class File extends FileSystemEntry {
  get exists() {
    return phone.filesByUri.has(this.uri);
  }

  write(bytes: Uint8Array) {
    assertParentExists(this.uri);
    phone.filesByUri.set(this.uri, phone.isDiskFull ? bytes.slice(0, 1) : bytes);
    if (phone.isDiskFull) throw new Error('No space left on device');
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`File ${this.uri} exists`);
    this.write(new Uint8Array());
  }

  writableStream() {
    return new WritableStream<Uint8Array>({
      write: (chunk) => this.write(Buffer.concat([readFile(this.uri), chunk])),
    });
  }

  async bytes() {
    return readFile(this.uri);
  }

  delete() {
    if (!phone.filesByUri.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`File ${destination.uri} exists`);
    phone.filesByUri.set(destination.uri, readFile(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.appDirectoryUri, 'documents');
  },
  get cache() {
    return new Directory(phone.appDirectoryUri, 'cache');
  },
};

/** Returns the URI of the new file. */
export function writeCacheFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file.uri;
}

export const listCacheFiles = () =>
  [...phone.filesByUri.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));

export function clearCacheDirectory() {
  for (const uri of listCacheFiles()) phone.filesByUri.delete(uri);
}

/** Changes the path of the app's container, as iOS does when it updates the app. */
export function moveAppDirectory() {
  const { appDirectoryUri: previousUri, filesByUri, directoryUris } = phone;
  phone.appDirectoryUri = `file:///apps/${randomUUID()}`;
  const rebaseUri = (uri: string) => uri.replace(previousUri, phone.appDirectoryUri);
  phone.directoryUris = new Set([...directoryUris].map(rebaseUri));
  phone.filesByUri = new Map([...filesByUri].map(([uri, bytes]) => [rebaseUri(uri), bytes]));
}
