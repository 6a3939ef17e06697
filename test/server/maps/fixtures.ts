import { createGeoJsonTileSource, createLine } from '../../../dev/map/geoJsonTiles';
import { offsetPoint } from '../../../dev/sample/town';

export const BANDUNG = { lat: -6.922, lng: 107.607 };
export const BANDUNG_TILE = { z: 15, x: 26178, y: 17015 };
export const MID_PACIFIC = { lat: -40, lng: -130 };
export const TILESET_INFO = {
  maxZoom: 15,
  bounds: [107.6, -6.93, 107.62, -6.91],
  attribution: '© Example Maps',
};

/** A 100 m east-west street whose midpoint is `northM` north of `origin`. */
export function createStreet(name, origin, northM, properties = {}) {
  const points = [offsetPoint(origin, -50, northM), offsetPoint(origin, 50, northM)];
  return createLine(points, { name, kind: 'minor_road', ...properties });
}

export function createTileSource(roads, info = {}) {
  return createGeoJsonTileSource({ ...TILESET_INFO, ...info }, { roads });
}
