import { tmpdir } from 'node:os';
import { Compression, TileType } from 'pmtiles';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openMapFile } from '../../../server/src/maps/mapFile';
import { encodeArchive, writeMapFile } from '../../support/mapFile';
import { BANDUNG, BANDUNG_TILE, createStreet, createTileSource, TILESET_INFO } from './fixtures';

const tileSource = createTileSource([createStreet('Jl. Braga', BANDUNG, 10)]);

async function openContent(content) {
  const mapFile = await openMapFile(await writeMapFile(content, onTestFinished));
  onTestFinished(mapFile.close);
  return mapFile;
}

const openArchive = async (options?) => openContent(await encodeArchive(tileSource, options));

describe('a valid file', () => {
  test('reports its maximum zoom, bounds and attribution', async () => {
    expect((await openArchive()).info).toEqual(TILESET_INFO);
  });

  test('returns a stored tile decompressed', async () => {
    const mapFile = await openArchive();
    const expectedTile = Uint8Array.from(await tileSource.getTile(BANDUNG_TILE));
    expect(await mapFile.getTile(BANDUNG_TILE)).toEqual(expectedTile);
  });

  test.each([
    ['outside its bounds', { z: 15, x: 0, y: 0 }],
    ['above its maximum zoom', { z: 26, x: 2 ** 26 - 1, y: 0 }],
  ])('returns null for a tile %s', async (_title, coordinates) => {
    expect(await (await openArchive()).getTile(coordinates)).toBeNull();
  });

  test.each([
    ['<a href="https://example.com">&copy; Survey</a> &amp; partners', '© Survey & partners'],
    ['<img src="logo.png"><script>run()</script>Survey', 'Survey'],
    [undefined, '© OpenStreetMap'],
  ])('converts the attribution %j to %j', async (attribution, expectedText) => {
    const { info } = await openArchive({ metadata: { attribution } });
    expect(info.attribution).toBe(expectedText);
  });
});

describe('the error identifies', () => {
  test('a missing file', async () => {
    await expect(openMapFile('absent.pmtiles')).rejects.toThrow(
      'MAP_FILE absent.pmtiles is missing',
    );
  });

  test('a directory', async () => {
    await expect(openMapFile(tmpdir())).rejects.toThrow(/cannot be read .*directory/);
  });

  test.each([
    ['to zero bytes', 0],
    ['in the signature', 4],
    ['in the header', 100],
    ['in the root directory', 140],
    ['by one byte', -1],
  ])('a file truncated %s', async (_title, endIndex) => {
    const archive = await encodeArchive(tileSource);
    await expect(openContent(archive.subarray(0, endIndex))).rejects.toThrow('is truncated');
  });

  test('a file in another format', async () => {
    await expect(openContent('<h1>Not Found</h1>')).rejects.toThrow('is not a PMTiles');
  });

  test('a file with only zeros after the header', async () => {
    const archive = await encodeArchive(tileSource);
    await expect(openContent(archive.fill(0, 127))).rejects.toThrow('is corrupt');
  });

  test.each([
    ['PNG tiles', { tileType: TileType.Png }, 'contains raster tiles'],
    ['WebP tiles', { tileType: TileType.Webp }, 'contains raster tiles'],
    ['an unknown tile type', { tileType: TileType.Unknown }, 'MVT is required'],
    ['an unsupported compression', { tileCompression: Compression.Zstd }, 'uses Zstd compression'],
  ])('a file with %s', async (_title, options, expectedMessage) => {
    await expect(openArchive(options)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['another schema', { id: 'transportation' }, 'is not a Protomaps basemap'],
    ['an old basemap', { id: 'roads', fields: { 'pmap:kind': 'String' } }, 'older than version 4'],
  ])('the layers of %s', async (_title, layer, expectedMessage) => {
    const metadata = { vector_layers: [layer] };
    await expect(openArchive({ metadata })).rejects.toThrow(expectedMessage);
  });
});
