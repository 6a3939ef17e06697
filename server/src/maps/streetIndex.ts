import { LRUCache } from 'lru-cache';
import type { Point } from '../../../src/domain/geo';
import { foldText } from '../../../src/domain/text';
import { decodeStreets, type Street } from './streets';
import { getTileWidthM, MAX_GRID_LATITUDE, projectToGrid, type GridPosition } from './tileGrid';
import type { TileSource } from './tileSource';

const MAX_STREET_DISTANCE_M = 150;
/** The basemap omits minor streets below this zoom level, so the nearest one would be wrong. */
const MIN_STREET_ZOOM = 14;
/** The zoom level at which the basemap has every street. */
const FULL_DETAIL_ZOOM = 15;
const MAX_CACHED_TILES = 64;

export interface StreetIndex {
  /** Resolves to the distinct names of the streets within MAX_STREET_DISTANCE_M, nearest first. */
  findStreetNames(point: Point): Promise<string[]>;
}

interface StreetMatch {
  name: string;
  /** In tile units. */
  distance: number;
}

function getSegmentDistance(
  { x, y }: GridPosition,
  start: GridPosition,
  end: GridPosition,
): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (x - start.x) * deltaX + (y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return Math.hypot(start.x + fraction * deltaX - x, start.y + fraction * deltaY - y);
}

function getPolylineDistance(position: GridPosition, polyline: GridPosition[]): number {
  return polyline.reduce(
    (minDistance, vertex, index) =>
      Math.min(minDistance, getSegmentDistance(position, vertex, polyline[index + 1] ?? vertex)),
    Infinity,
  );
}

/** Lists the tiles within `radius` of `center`. Columns past the antimeridian are not wrapped. */
function listTilesAround(center: GridPosition, radius: number, gridSize: number): GridPosition[] {
  const tiles: GridPosition[] = [];
  for (let x = Math.floor(center.x - radius); x <= center.x + radius; x++) {
    for (let y = Math.floor(center.y - radius); y <= center.y + radius; y++) tiles.push({ x, y });
  }
  return tiles.filter(({ y }) => y >= 0 && y < gridSize);
}

/** Names that differ only in case or accents count as one, spelled as in the nearest match. */
function rankStreetNames(matches: StreetMatch[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const { name } of matches.toSorted((a, b) => a.distance - b.distance)) {
    const key = foldText(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

export function createStreetIndex(tileSource: TileSource): StreetIndex {
  const zoom = Math.min(tileSource.info.maxZoom, FULL_DETAIL_ZOOM);
  const gridSize = 2 ** zoom;
  const streetCache = new LRUCache<string, Street[], GridPosition>({
    max: MAX_CACHED_TILES,
    // Without this, evicting a tile that is still loading would reject the lookups that await it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context }) {
      const tile = await tileSource.getTile({ z: zoom, ...context });
      return tile ? decodeStreets(tile) : [];
    },
  });

  async function measureStreets(center: GridPosition, tile: GridPosition): Promise<StreetMatch[]> {
    const context = { x: (tile.x + gridSize) % gridSize, y: tile.y };
    const streets = await streetCache.forceFetch(`${context.x}/${context.y}`, { context });
    const relativeCenter = { x: center.x - tile.x, y: center.y - tile.y };
    return streets.map(({ name, polyline }) => ({
      name,
      distance: getPolylineDistance(relativeCenter, polyline),
    }));
  }

  return {
    async findStreetNames(point) {
      if (zoom < MIN_STREET_ZOOM || Math.abs(point.lat) > MAX_GRID_LATITUDE) return [];
      const center = projectToGrid(point, zoom);
      const radius = MAX_STREET_DISTANCE_M / getTileWidthM(point.lat, zoom);
      const matches = await Promise.all(
        listTilesAround(center, radius, gridSize).map((tile) => measureStreets(center, tile)),
      );
      return rankStreetNames(matches.flat().filter(({ distance }) => distance <= radius));
    },
  };
}
