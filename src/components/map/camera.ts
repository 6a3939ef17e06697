import { METRES_PER_DEGREE, radians, type Point } from '../../domain/geo';
import type { MapCamera, MapCircle, MapSize } from '../../services/mapView';
import type { MapContent } from './mapContent';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
export const ZOOM_STEP = 0.25;
/** Shows a few named streets around one point. Fitting never zooms in further. */
export const STREET_ZOOM = 17;
export const WORLD_CAMERA: MapCamera = { center: { lat: 0, lng: 0 }, zoom: MIN_ZOOM };

const TILE_SIZE = 256;
const FIT_PADDING = 28;
const MAX_MERCATOR_LATITUDE = 85.05;
/** Adapters round the camera that they report, so smaller differences are not movement. */
const CENTER_TOLERANCE_POINTS = 4;
const ZOOM_TOLERANCE = 0.1;

/** `west` is less than `east`, so either may be beyond ±180 near the antimeridian. */
interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const clampValue = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Returns the Web Mercator y of `lat`, on the same scale as degrees of longitude. */
function projectLatitude(lat: number): number {
  const clampedLat = clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return Math.asinh(Math.tan(radians(clampedLat))) / radians(1);
}

const unprojectLatitude = (y: number): number => Math.atan(Math.sinh(radians(y))) / radians(1);

const getDegreesPerPoint = (zoom: number): number => 360 / (TILE_SIZE * 2 ** zoom);

/** Returns the equivalent of `lng` that is within 180° of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

export function getVisibleBounds({ center, zoom }: MapCamera, size: MapSize): MapBounds {
  const halfWidth = (size.width / 2) * getDegreesPerPoint(zoom);
  const halfHeight = (size.height / 2) * getDegreesPerPoint(zoom);
  const centerY = projectLatitude(center.lat);
  return {
    west: center.lng - halfWidth,
    south: unprojectLatitude(centerY - halfHeight),
    east: center.lng + halfWidth,
    north: unprojectLatitude(centerY + halfHeight),
  };
}

/** Returns the zoom at which `spanDegrees` of longitude cover `lengthPoints`. */
export function getZoomForSpan(spanDegrees: number, lengthPoints: number): number {
  return Math.log2((lengthPoints * getDegreesPerPoint(0)) / spanDegrees);
}

function getCircleCorners({ center, radiusM }: MapCircle): Point[] {
  const latOffset = radiusM / METRES_PER_DEGREE;
  const lngOffset = latOffset / Math.cos(radians(center.lat));
  return [
    { lat: center.lat - latOffset, lng: center.lng - lngOffset },
    { lat: center.lat + latOffset, lng: center.lng + lngOffset },
  ];
}

function getEnclosingBounds(points: readonly Point[]): MapBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const point of points) {
    const lng = wrapLongitude(point.lng, points[0]?.lng);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
  }
  return bounds;
}

/**
 * Returns the closest camera that shows all of `content`. `position` counts only when there is
 * nothing else, so that a user who is far away does not shrink the content to a dot.
 */
export function fitCamera(content: MapContent, size: MapSize): MapCamera {
  const { markers = [], route = [], trail = [], circle, position } = content;
  const points = markers
    .map(({ point }) => point)
    .concat(route, trail, circle ? getCircleCorners(circle) : []);
  if (points.length === 0 && position) points.push(position);
  if (points.length === 0) return WORLD_CAMERA;

  const { west, south, east, north } = getEnclosingBounds(points);
  const [southY, northY] = [projectLatitude(south), projectLatitude(north)];
  const exactZoom = Math.min(
    getZoomForSpan(east - west, Math.max(1, size.width - 2 * FIT_PADDING)),
    getZoomForSpan(northY - southY, Math.max(1, size.height - 2 * FIT_PADDING)),
  );
  return {
    center: {
      lat: unprojectLatitude((southY + northY) / 2),
      lng: wrapLongitude((west + east) / 2),
    },
    zoom: clampValue(Math.floor(exactZoom / ZOOM_STEP) * ZOOM_STEP, MIN_ZOOM, STREET_ZOOM),
  };
}

export function zoomCamera({ center, zoom }: MapCamera, zoomDelta: number): MapCamera {
  return { center, zoom: clampValue(zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) };
}

export function isSameCamera(a: MapCamera, b: MapCamera): boolean {
  const offsetDegrees = Math.hypot(
    wrapLongitude(a.center.lng - b.center.lng),
    projectLatitude(a.center.lat) - projectLatitude(b.center.lat),
  );
  return (
    Math.abs(a.zoom - b.zoom) < ZOOM_TOLERANCE &&
    offsetDegrees / getDegreesPerPoint(a.zoom) < CENTER_TOLERANCE_POINTS
  );
}
