// The sample town in the layers of the Protomaps basemap, version 4.
import type { Feature } from 'geojson';
import { MAX_GRID_LATITUDE } from '../../server/src/maps/tileGrid';
import type { TileSource } from '../../server/src/maps/tileSource';
import { metresBetween, type Point } from '../../src/domain/geo';
import { getCyclicItem } from '../sample/random';
import { BUILDINGS, interpolatePoint, type Building } from '../sample/streets';
import { DEPOT, offsetPoint, STREETS, type Street } from '../sample/town';
import { createGeoJsonTileSource, createLine, createPolygon } from './geoJsonTiles';
import { LANDUSE_FEATURES, WATER_FEATURES } from './landscape';

/** Covers the nearby map's largest radius from anywhere in the town. */
const MAP_RADIUS_M = 12_500;
const MAJOR_ROAD_MIN_CORNERS = 6;
const FOOTPRINT_RADII_M = [9, 11, 10, 12, 9];
/** Odd, so that consecutive lanes are on opposite sides of a street. */
const BUILDINGS_PER_LANE = 5;
const LANE_LENGTHS_M = [70, 110, 55, 90];

const EARTH_CORNERS: Point[] = [
  { lat: -MAX_GRID_LATITUDE, lng: -180 },
  { lat: -MAX_GRID_LATITUDE, lng: 180 },
  { lat: MAX_GRID_LATITUDE, lng: 180 },
  { lat: MAX_GRID_LATITUDE, lng: -180 },
];

function createRoad({ name, polyline }: Street): Feature {
  return polyline.length >= MAJOR_ROAD_MIN_CORNERS
    ? createLine(polyline, { name, kind: 'major_road', kind_detail: 'primary' })
    : createLine(polyline, { name, kind: 'minor_road', kind_detail: 'residential' });
}

/** Creates an unnamed dead end across the street from a building, where the frontage is empty. */
function createLane({ pin, streetPoint }: Building, index: number): Feature {
  const fraction = -getCyclicItem(LANE_LENGTHS_M, index) / metresBetween(streetPoint, pin);
  const properties = { kind: 'minor_road', kind_detail: 'service', min_zoom: 13 };
  return createLine([streetPoint, interpolatePoint(streetPoint, pin, fraction)], properties);
}

/** Creates a square that is centred on the building's pin and faces its street. */
function createFootprint({ pin, streetPoint }: Building, index: number): Feature {
  const heading = Math.atan2(pin.lat - streetPoint.lat, pin.lng - streetPoint.lng);
  const radiusM = getCyclicItem(FOOTPRINT_RADII_M, index);
  const corners = [1, 3, 5, 7]
    .map((octant) => heading + (octant * Math.PI) / 4)
    .map((angle) => offsetPoint(pin, radiusM * Math.cos(angle), radiusM * Math.sin(angle)));
  return createPolygon(corners, { kind: 'building', min_zoom: 14 });
}

export function createSampleTileSource(): TileSource {
  const southWest = offsetPoint(DEPOT, -MAP_RADIUS_M, -MAP_RADIUS_M);
  const northEast = offsetPoint(DEPOT, MAP_RADIUS_M, MAP_RADIUS_M);
  const lanes = BUILDINGS.filter((_, index) => index % BUILDINGS_PER_LANE === 0).map(createLane);
  return createGeoJsonTileSource(
    {
      maxZoom: 15,
      bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      attribution: 'Fictional sample town',
    },
    {
      earth: [createPolygon(EARTH_CORNERS, { kind: 'earth' })],
      landuse: LANDUSE_FEATURES,
      water: WATER_FEATURES,
      buildings: BUILDINGS.map(createFootprint),
      roads: [...lanes, ...STREETS.map(createRoad)],
    },
  );
}
