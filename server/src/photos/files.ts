import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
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

/** The file appears whole or not at all. */
export async function writePhotoFile(path: string, jpeg: Buffer): Promise<void> {
  const unfinished = `${path}.${randomUUID()}.part`;
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(unfinished, jpeg, { flush: true });
    await rename(unfinished, path);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw ['ENOSPC', 'EDQUOT'].includes(codeOf(error)) ? new Problem('storage_full') : error;
  }
}
