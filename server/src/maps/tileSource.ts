import type { TilesetInfo } from '../../../src/domain/mapData';
import type { TileCoordinates } from './tileGrid';

/** Vector tiles in the layers of the Protomaps basemap, version 4. */
export interface TileSource {
  info: TilesetInfo;
  /** Resolves to an uncompressed Mapbox Vector Tile, or null if the source has no such tile. */
  getTile(coordinates: TileCoordinates): Promise<Uint8Array | null>;
}
