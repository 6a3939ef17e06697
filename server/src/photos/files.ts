import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { Problem } from '../../../src/domain/problems';

const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException).code ?? '';

/** The first two characters of the id keep any one folder small. */
export function photoPath(photoDir: string, teamId: string, id: string): string {
  return join(photoDir, teamId, id.slice(0, 2), `${id}.jpg`);
}

export async function readPhotoFile(path: string): Promise<Buffer | null> {
  try {
    return await readFile(path);
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return null;
    throw error;
  }
}

/** Makes a rename in `directory` survive a power loss. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Writes `jpeg` to `path` atomically. A full disk is logged, and rejects with `storage_full`. */
export async function writePhotoFile(
  path: string,
  jpeg: Buffer,
  log: FastifyBaseLogger,
): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.part`;
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(temporaryPath, jpeg, { flush: true });
    await rename(temporaryPath, path);
    await flushDirectory(dirname(path));
  } catch (error) {
    await rm(temporaryPath, { force: true });
    if (!['ENOSPC', 'EDQUOT'].includes(codeOf(error))) throw error;
    log.error(`PHOTO_DIR has no free space (${codeOf(error)}), so a photo upload was rejected`);
    throw new Problem('storage_full');
  }
}
