// A fictional town, about 4.5 km by 3.5 km. Streets intersect only at shared corners.
import { EARTH_RADIUS_M, radians, type Point } from '../../src/domain/geo';

export interface Street {
  name: string;
  /** In order of house number. Intersecting streets share the same Point object. */
  polyline: Point[];
}

const METRES_PER_DEGREE = radians(1) * EARTH_RADIUS_M;

export function offsetPoint({ lat, lng }: Point, eastM: number, northM: number): Point {
  return {
    lat: Number((lat + northM / METRES_PER_DEGREE).toFixed(6)),
    lng: Number((lng + eastM / METRES_PER_DEGREE / Math.cos(radians(lat))).toFixed(6)),
  };
}

/** The start and end of every round, and the origin of CORNER_OFFSETS. */
export const DEPOT: Point = { lat: -6.92, lng: 107.61 };

/** Metres east and north of the depot. Letters run from north to south, digits from west to east. */
// prettier-ignore
const CORNER_OFFSETS = {
  a2: [-1380, 1490], a3: [-760, 1660], a4: [-170, 1740], a5: [520, 1690], a6: [1190, 1560],
  b1: [-2080, 880], b2: [-1450, 1010], b3: [-690, 1090], b4: [-110, 1170], b5: [610, 1120], b6: [1280, 1060], b7: [1930, 1180],
  c1: [-2190, 310], c2: [-1360, 420], c3: [-720, 560], c4: [-70, 590], c5: [560, 650], c6: [1370, 560], c7: [2110, 690],
  d1: [-2260, -290], d2: [-1420, -170], d3: [-640, -60], d4: [0, 0], d5: [690, 110], d6: [1340, 90], d7: [2240, 220],
  e1: [-2050, -850], e2: [-1290, -720], e3: [-590, -640], e4: [90, -520], e5: [740, -480], e6: [1460, -540], e7: [2120, -410],
  f2: [-1330, -1240], f3: [-480, -1130], f4: [130, -1100], f5: [860, -980], f6: [1410, -1090], f7: [1950, -1010],
  g3: [-540, -1690], g4: [240, -1760], g5: [820, -1590], g6: [1330, -1610],
} as const;

type CornerId = keyof typeof CORNER_OFFSETS;

const CORNER_POINTS = Object.fromEntries(
  Object.entries(CORNER_OFFSETS).map(([corner, [east, north]]) => [
    corner,
    offsetPoint(DEPOT, east, north),
  ]),
) as Record<CornerId, Point>;

function createStreet(name: string, ...corners: CornerId[]): Street {
  return { name, polyline: corners.map((corner) => CORNER_POINTS[corner]) };
}

export const STREETS: readonly Street[] = [
  createStreet('Jl. Merdeka', 'd1', 'd2', 'd3', 'd4', 'd5', 'd6', 'd7'),
  createStreet('Jl. Sudirman', 'a4', 'b4', 'c4', 'd4', 'e4', 'f4', 'g4'),
  createStreet('Jl. Lingkar Barat', 'a2', 'b1', 'c1', 'd1', 'e1', 'f2', 'g3'),
  createStreet('Jl. Lingkar Timur', 'a6', 'b7', 'c7', 'd7', 'e7', 'f7', 'g6'),
  createStreet('Jl. Pasar Baru', 'd4', 'e3', 'f2'),
  createStreet('Jl. Stasiun', 'd4', 'c5', 'b6'),
  createStreet('Jl. Bukit Indah', 'a2', 'a3', 'a4', 'a5', 'a6'),
  createStreet('Jl. Cempaka', 'b4', 'b3', 'b2', 'b1'),
  createStreet('Jl. Riau', 'b4', 'b5', 'b6', 'b7'),
  createStreet('Jl. Kenanga', 'c4', 'c3', 'c2', 'c1'),
  createStreet('Jl. Anggrek', 'c5', 'c6', 'c7'),
  createStreet('Jl. Kartini', 'e3', 'e2', 'e1'),
  createStreet('Jl. Pahlawan', 'e4', 'e5', 'e6', 'e7'),
  createStreet('Jl. Flamboyan', 'f3', 'f4', 'f5', 'f6', 'f7'),
  createStreet('Jl. Sawah Lega', 'g3', 'g4', 'g5', 'g6'),
  createStreet('Jl. Cemara', 'a2', 'b2', 'c2', 'd2', 'e2'),
  createStreet('Jl. Veteran', 'b3', 'c3', 'd3', 'e3', 'f3', 'g3'),
  createStreet('Jl. Dahlia', 'a5', 'b5', 'c5'),
  createStreet('Jl. Pemuda', 'd5', 'e5', 'f5', 'g5'),
  createStreet('Jl. Rajawali', 'a6', 'b6', 'c6', 'd6', 'e6', 'f6'),
  createStreet('Gg. Melati', 'c3', 'd2'),
  createStreet('Gg. Mawar', 'a3', 'b2'),
  createStreet('Gg. Bambu', 'c4', 'c5'),
  createStreet('Gg. Nangka', 'd6', 'e5'),
  createStreet('Gg. Kelapa', 'f5', 'g6'),
];
