// The sample town's water and land use. Every area lies inside a block or outside the ring road.
import type { Feature } from 'geojson';
import { DEPOT, offsetPoint } from '../sample/town';
import { createLine, createPolygon } from './geoJsonTiles';

const AREA_VERTEX_COUNT = 36;
const RIVER_LENGTH_M = 24_000;
const RIVER_VERTEX_SPACING_M = 40;

/** Creates an irregular round area whose centre is `eastM` and `northM` from the depot. */
function createArea(kind: string, eastM: number, northM: number, meanRadiusM: number): Feature {
  const vertices = Array.from({ length: AREA_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / AREA_VERTEX_COUNT;
    // The centre's offsets serve as phases, so that each area has a different outline.
    const scale = 1 + 0.15 * Math.sin(2 * angle + eastM) + 0.08 * Math.sin(3 * angle + northM);
    const radiusM = meanRadiusM * scale;
    return offsetPoint(
      DEPOT,
      eastM + radiusM * Math.cos(angle),
      northM + radiusM * Math.sin(angle),
    );
  });
  return createPolygon(vertices, { kind });
}

/** Creates a meandering north-south river, east of the depot. */
function createRiver(): Feature {
  const points = Array.from({ length: RIVER_LENGTH_M / RIVER_VERTEX_SPACING_M }, (_, index) => {
    const northM = index * RIVER_VERTEX_SPACING_M - RIVER_LENGTH_M / 2;
    const meanderM = 80 * Math.sin(northM / 260) + 30 * Math.sin(northM / 110);
    return offsetPoint(DEPOT, 350 - northM / 10 + meanderM, northM);
  });
  return createLine(points, { kind: 'river' });
}

export const WATER_FEATURES: Feature[] = [
  createRiver(),
  createArea('lake', -370, 280, 90),
  createArea('lake', 1110, -780, 100),
  createArea('lake', -1770, -510, 120),
  createArea('lake', 2750, 1500, 480),
];

export const LANDUSE_FEATURES: Feature[] = [
  createArea('park', -360, 270, 200),
  createArea('park', 400, -230, 190),
  createArea('park', 1110, -780, 170),
  createArea('park', -1050, 780, 180),
  createArea('park', 210, 1430, 190),
  createArea('school', 990, 350, 130),
  createArea('hospital', -990, -400, 130),
  createArea('industrial', 1790, -160, 190),
  createArea('forest', -2500, 2000, 750),
  createArea('forest', 600, 2750, 720),
  createArea('grass', -1700, -2200, 560),
  createArea('grass', 2500, -1900, 560),
];
