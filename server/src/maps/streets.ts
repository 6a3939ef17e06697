// Selects the features of a tile's `roads` layer that can be part of an address.
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { GridPosition } from './tileGrid';

export interface Street {
  name: string;
  /** In tile units, relative to the tile's north-west corner. */
  polyline: GridPosition[];
}

/** The layer's other kinds are railways, ferries, runways and cable cars. */
const STREET_KINDS = new Set(['highway', 'major_road', 'minor_road', 'path', 'other']);
const NON_STREET_DETAILS = new Set(['corridor', 'crossing', 'elevator', 'platform', 'raceway']);

function isSurfaceStreet({ properties }: VectorTileFeature): boolean {
  return (
    STREET_KINDS.has(String(properties.kind)) &&
    !NON_STREET_DETAILS.has(String(properties.kind_detail)) &&
    !properties.is_tunnel
  );
}

export function decodeStreets(tile: Uint8Array): Street[] {
  const { roads } = new VectorTile(new PbfReader(tile)).layers;
  if (!roads) return [];

  const streets: Street[] = [];
  for (let index = 0; index < roads.length; index++) {
    const feature = roads.feature(index);
    const name = String(feature.properties.name ?? '').trim();
    if (!name || !isSurfaceStreet(feature)) continue;
    for (const line of feature.loadGeometry()) {
      const polyline = line.map(({ x, y }) => ({ x: x / roads.extent, y: y / roads.extent }));
      streets.push({ name, polyline });
    }
  }
  return streets;
}
