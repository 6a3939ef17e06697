// Opens and validates the PMTiles archive at MAP_FILE.
import { open, type FileHandle } from 'node:fs/promises';
import { convert } from 'html-to-text';
import { bytesToHeader, Compression, PMTiles, ResolvedValueCache, TileType } from 'pmtiles';
import { z } from 'zod';
import type { TileSource } from './tileSource';

interface MapFile extends TileSource {
  close(): Promise<void>;
}

/** The magic number, followed by the format version. */
const FILE_SIGNATURE = 'PMTiles\x03';
const HEADER_BYTES = 127;
const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp, TileType.Avif];
const SUPPORTED_COMPRESSIONS = [Compression.None, Compression.Gzip];
/** The basemap is OpenStreetMap data, whose licence requires a credit even if the file has none. */
const DEFAULT_ATTRIBUTION = '© OpenStreetMap';

const metadataSchema = z.object({
  attribution: z.string().nullish(),
  vector_layers: z
    .array(z.object({ id: z.string(), fields: z.record(z.string(), z.unknown()).default({}) }))
    .default([]),
});

/** `message` is a predicate whose subject is the file, such as "is truncated". */
class InvalidMapFileError extends Error {}

async function readBytes(file: FileHandle, offset: number, length: number): Promise<ArrayBuffer> {
  const buffer = new ArrayBuffer(length);
  const { bytesRead } = await file.read(new Uint8Array(buffer), 0, length, offset);
  return buffer.slice(0, bytesRead);
}

function validateHeader(headerBytes: ArrayBuffer, fileSize: number): void {
  const signature = Buffer.from(headerBytes).toString('latin1', 0, FILE_SIGNATURE.length);
  if (!FILE_SIGNATURE.startsWith(signature))
    throw new InvalidMapFileError('is not a PMTiles version 3 archive');
  if (fileSize < HEADER_BYTES)
    throw new InvalidMapFileError(`is truncated: it has only ${fileSize} bytes`);

  const header = bytesToHeader(headerBytes);
  if (RASTER_TILE_TYPES.includes(header.tileType))
    throw new InvalidMapFileError('contains raster tiles, but vector tiles (MVT) are required');
  if (header.tileType !== TileType.Mvt)
    throw new InvalidMapFileError(`has tile type ${header.tileType}, but MVT is required`);
  for (const compression of [header.internalCompression, header.tileCompression]) {
    if (!SUPPORTED_COMPRESSIONS.includes(compression))
      throw new InvalidMapFileError(
        `uses ${Compression[compression] ?? compression} compression, but only gzip is supported`,
      );
  }

  // The format allows the sections in any order.
  const expectedSize = Math.max(
    header.rootDirectoryOffset + header.rootDirectoryLength,
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  );
  if (fileSize < expectedSize)
    throw new InvalidMapFileError(`is truncated: it has ${fileSize} of ${expectedSize} bytes`);
}

function validateLayers(layers: z.infer<typeof metadataSchema>['vector_layers']): void {
  const roads = layers.find(({ id }) => id === 'roads');
  if (!roads) throw new InvalidMapFileError('is not a Protomaps basemap: it has no "roads" layer');
  // Version 4 renamed this attribute to `kind`.
  if ('pmap:kind' in roads.fields)
    throw new InvalidMapFileError('is a Protomaps basemap older than version 4');
}

function convertToPlainText(html: string): string {
  return convert(html, {
    wordwrap: false,
    selectors: [
      { selector: 'a', options: { ignoreHref: true } },
      { selector: 'img', format: 'skip' },
    ],
  });
}

async function readArchive(file: FileHandle, path: string): Promise<MapFile> {
  validateHeader(await readBytes(file, 0, HEADER_BYTES), (await file.stat()).size);
  const archive = new PMTiles(
    {
      getKey: () => path,
      getBytes: async (offset, length) => ({ data: await readBytes(file, offset, length) }),
    },
    // The default cache stores promises, so it would repeat a failed read's error.
    new ResolvedValueCache(),
  );
  const { maxZoom, minLon, minLat, maxLon, maxLat } = await archive.getHeader();
  const metadata = metadataSchema.parse(await archive.getMetadata());
  validateLayers(metadata.vector_layers);

  return {
    info: {
      maxZoom,
      bounds: [minLon, minLat, maxLon, maxLat],
      attribution: convertToPlainText(metadata.attribution ?? '') || DEFAULT_ATTRIBUTION,
    },
    async getTile(coordinates) {
      const tile = await archive.getZxy(coordinates.z, coordinates.x, coordinates.y);
      return tile ? new Uint8Array(tile.data) : null;
    },
    close: () => file.close(),
  };
}

function describeError(error: NodeJS.ErrnoException): string {
  if (error.code === 'ENOENT') return 'is missing: no such file exists';
  if (error.syscall) return `cannot be read (${error.message})`;
  return error instanceof InvalidMapFileError ? error.message : `is corrupt (${String(error)})`;
}

/** Rejects with an error that names `path` and its defect if the file is not a usable basemap. */
export async function openMapFile(path: string): Promise<MapFile> {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    return await readArchive(file, path);
  } catch (error) {
    await file?.close();
    const defect = describeError(error as NodeJS.ErrnoException);
    throw new Error(`MAP_FILE ${path} ${defect}. See docs/server.md.`, { cause: error });
  }
}
