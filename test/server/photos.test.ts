import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { aClockIn } from '../support/samples';
import { buildVisit } from './support/builders';
import { createServerFixture } from './support/fixture';

const fixture = createServerFixture();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

const createImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });
const createJpeg = (width?: number, height?: number) =>
  createImage(width, height).jpeg().toBuffer();

/** Returns a team whose `rep` has a visit that references `photoId`, which is not uploaded yet. */
async function createTeamWithPhotoReference() {
  const team = await fixture.createTeam();
  const photoId = randomUUID();
  await team.rep.post('/visits', buildVisit(team.customer, { displayPhotos: [photoId] }));
  return { ...team, photoId, path: `/photos/${photoId}` };
}

describe('upload', () => {
  test('a 4000×3000 photo with EXIF orientation 6 is stored upright at 960×1280', async () => {
    const { rep, path } = await createTeamWithPhotoReference();
    await rep.put(
      path,
      await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    const { width, height, orientation } = await sharp(await rep.get(path)).metadata();
    expect({ width, height, orientation }).toEqual({
      width: 960,
      height: 1280,
      orientation: undefined,
    });
  });

  test('EXIF data is removed', async () => {
    const { rep, path } = await createTeamWithPhotoReference();
    await rep.put(
      path,
      await createImage()
        .withExif({ IFD0: { Artist: 'Sari' } })
        .jpeg()
        .toBuffer(),
    );
    expect((await sharp(await rep.get(path)).metadata()).exif).toBeUndefined();
  });

  test.each(['png', 'webp'])('a %s file is served as a JPEG', async (format) => {
    const { rep, path } = await createTeamWithPhotoReference();
    await rep.put(path, await createImage().toFormat(format).toBuffer());
    const { headers, body } = await rep.sendRequest('GET', path);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect((await sharp(body).metadata()).format).toBe('jpeg');
  });

  test('a second upload does not replace the photo', async () => {
    const { rep, path } = await createTeamWithPhotoReference();
    await rep.put(path, await createJpeg(40, 30));
    await rep.put(path, await createJpeg(80, 60));
    expect((await sharp(await rep.get(path)).metadata()).width).toBe(40);
  });

  test.each([
    ['text', () => Buffer.from('text')],
    ['an empty body', () => Buffer.alloc(0)],
    ['a missing body', () => undefined],
    ['an SVG', () => Buffer.from(SVG)],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a JPEG signature before HTML', () => Buffer.from('\xff\xd8\xff<html></html>', 'latin1')],
    ['a truncated JPEG', async () => (await createJpeg(800, 600)).subarray(0, 1_000)],
  ])('%s is rejected as not_an_image', async (_description, buildBody) => {
    const { rep, path } = await createTeamWithPhotoReference();
    expect(await rep.fetchStatus('PUT', path, await buildBody())).toBe('400 not_an_image');
  });

  test('a compressed SVG is rejected without being parsed', async () => {
    const { rep, path } = await createTeamWithPhotoReference();
    const metadataSpy = vi.spyOn(sharp.prototype, 'metadata');
    onTestFinished(() => metadataSpy.mockRestore());
    expect(await rep.fetchStatus('PUT', path, gzipSync(SVG))).toBe('400 not_an_image');
    expect(metadataSpy).not.toHaveBeenCalled();
  });

  test('bytes appended to a JPEG are not stored', async () => {
    const { rep, path } = await createTeamWithPhotoReference();
    await rep.put(path, Buffer.concat([await createJpeg(), Buffer.from('<script>')]));
    expect((await rep.get(path)).includes('<script>')).toBe(false);
  });

  test.each([
    ['40 megapixels', () => createJpeg(8000, 5001)],
    ['5 MB', () => Buffer.alloc(LIMITS.photoBytes + 1)],
  ])('a photo over %s gets a 413 that states the limit', async (limit, buildBody) => {
    const { rep, path } = await createTeamWithPhotoReference();
    expect(await rep.sendRequest('PUT', path, await buildBody())).toMatchObject({
      status: 413,
      body: { message: `That is over the limit of ${limit}.` },
    });
  });
});

describe('access', () => {
  test("referencing another member's photo grants no access to it", async () => {
    const { rep, peer, photoId, path } = await createTeamWithPhotoReference();
    await rep.put(path, await createJpeg());
    await peer.post('/attendance', aClockIn({ inPhoto: photoId }));
    expect(await peer.fetchStatus('GET', path)).toBe('404 not_found');
  });

  test('a photo that is not uploaded yet gets 404', async () => {
    const { rep, path } = await createTeamWithPhotoReference();
    expect(await rep.fetchStatus('GET', path)).toBe('404 not_found');
  });
});

describe('when the disk is full', () => {
  async function uploadToFullDisk() {
    const team = await createTeamWithPhotoReference();
    const writeSpy = vi.spyOn(fs, 'writeFile').mockImplementationOnce(async (filePath) => {
      await fs.writeFile(filePath, 'partial content');
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    syncBuiltinESMExports();
    onTestFinished(() => {
      writeSpy.mockRestore();
      syncBuiltinESMExports();
    });
    return { ...team, status: await team.rep.fetchStatus('PUT', team.path, await createJpeg()) };
  }

  test('the upload gets 507', async () => {
    expect((await uploadToFullDisk()).status).toBe('507 storage_full');
  });

  test('no partial file remains', async () => {
    const { admin } = await uploadToFullDisk();
    const teamDirectory = join(fixture.server.photoDir, admin.teamId);
    const entries = await fs.readdir(teamDirectory, { recursive: true, withFileTypes: true });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  });
});
