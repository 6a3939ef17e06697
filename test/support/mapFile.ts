// Builds PMTiles version 3 archives whose entries all fit in the root directory.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import Pbf from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { projectToGrid } from '../../server/src/maps/tileGrid';
import type { TileSource } from '../../server/src/maps/tileSource';

const HEADER_BYTES = 127;

/** Returns the gzipped tiles within the bounds of `tileSource`, sorted by tile id. */
async function collectTiles(tileSource: TileSource) {
  const [west, south, east, north] = tileSource.info.bounds;
  const tiles = [];
  for (let z = 0; z <= tileSource.info.maxZoom; z++) {
    const min = projectToGrid({ lat: north, lng: west }, z);
    const max = projectToGrid({ lat: south, lng: east }, z);
    for (let x = Math.floor(min.x); x < max.x; x++) {
      for (let y = Math.floor(min.y); y < max.y; y++) {
        const tile = await tileSource.getTile({ z, x, y });
        if (tile) tiles.push({ id: zxyToTileId(z, x, y), data: gzipSync(tile) });
      }
    }
  }
  return tiles.sort((a, b) => a.id - b.id);
}

function encodeDirectory(tiles) {
  const idDeltas = tiles.map(({ id }, index) => id - (tiles[index - 1]?.id ?? 0));
  const runLengths = tiles.map(() => 1);
  const byteLengths = tiles.map(({ data }) => data.length);
  // An offset is stored plus one, and 0 means "directly after the previous tile".
  const offsets = tiles.map((_, index) => (index === 0 ? 1 : 0));
  const writer = new Pbf();
  for (const value of [tiles.length, ...idDeltas, ...runLengths, ...byteLengths, ...offsets])
    writer.writeVarint(value);
  return writer.finish();
}

export async function encodeArchive(
  tileSource: TileSource,
  { tileType = TileType.Mvt, tileCompression = Compression.Gzip, metadata = {} } = {},
) {
  const { maxZoom, bounds, attribution } = tileSource.info;
  const tiles = await collectTiles(tileSource);
  const layers = [{ id: 'roads', fields: { kind: 'String', name: 'String' } }];
  const sections = Object.values({
    rootDirectory: gzipSync(encodeDirectory(tiles)),
    metadata: gzipSync(JSON.stringify({ attribution, vector_layers: layers, ...metadata })),
    leafDirectories: Buffer.alloc(0),
    tileData: Buffer.concat(tiles.map(({ data }) => data)),
  });

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  for (const [index, { length }] of sections.entries()) {
    header.writeBigUInt64LE(BigInt(offset), 8 + 16 * index);
    header.writeBigUInt64LE(BigInt(length), 16 + 16 * index);
    offset += length;
  }
  header.set([Compression.Gzip, tileCompression, tileType, 0, maxZoom], 97);
  bounds.forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  return Buffer.concat([header, ...sections]);
}

/** Writes `content` to a temporary file and returns its path. Passes its removal to `addCleanup`. */
export async function writeMapFile(content: Buffer | string, addCleanup) {
  const directory = await mkdtemp(join(tmpdir(), 'roundbook-map-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const path = join(directory, 'map.pmtiles');
  await writeFile(path, content);
  return path;
}
