// The Web Mercator tile grid: 2^z columns from the antimeridian eastwards, and 2^z rows southwards.
import { EARTH_RADIUS_M, radians, type Point } from '../../../src/domain/geo';

/** A position in tile units. The integer parts are the tile's column and row. */
export interface GridPosition {
  x: number;
  y: number;
}

export interface TileCoordinates extends GridPosition {
  z: number;
}

/** The grid does not cover latitudes beyond this one, north or south. */
export const MAX_GRID_LATITUDE = 85.051129;

export function projectToGrid({ lat, lng }: Point, zoom: number): GridPosition {
  return {
    x: (lng / 360 + 0.5) * 2 ** zoom,
    y: (0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI)) * 2 ** zoom,
  };
}

export function getTileWidthM(latitude: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(radians(latitude))) / 2 ** zoom;
}
