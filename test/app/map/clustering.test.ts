import { describe, expect, test } from 'vitest';
import { fitCamera } from '../../../src/components/map/camera';
import {
  createClusterIndex,
  getClusterMarkerIds,
  getExpansionCamera,
  getVisibleMarkers,
} from '../../../src/components/map/clustering';
import { SHOP } from '../../support/samples';

const MARKER_COUNT = 4_000;
const RADIUS_M = 1_000;
const RADIUS_DEGREES = 0.0089;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns point `index` of `pointCount` points that are spread evenly over the circle. */
function getSpiralPoint(index, pointCount) {
  const distance = RADIUS_DEGREES * Math.sqrt(index / pointCount);
  return {
    lat: SHOP.lat + distance * Math.sin(index * GOLDEN_ANGLE),
    lng: SHOP.lng + distance * Math.cos(index * GOLDEN_ANGLE),
  };
}

/** Presses every cluster once per zoom level, starting from the fitted camera. */
function pressAllClusters(pointCount, size) {
  const markers = Array.from({ length: MARKER_COUNT }, (_, index) => ({
    id: String(index),
    point: getSpiralPoint(index % pointCount, pointCount),
  }));
  const index = createClusterIndex(markers);
  const cameraQueue = [fitCamera({ markers, circle: { center: SHOP, radiusM: RADIUS_M } }, size)];
  const pressedKeys = new Set();
  const reachedMarkerIds = new Set();
  let maxPinCount = 0;

  for (const camera of cameraQueue) {
    const visible = getVisibleMarkers(index, camera, size);
    maxPinCount = Math.max(maxPinCount, visible.markers.length + visible.clusters.length);
    for (const { id } of visible.markers) reachedMarkerIds.add(id);
    for (const cluster of visible.clusters) {
      const key = `${cluster.id}:${camera.zoom}`;
      if (pressedKeys.has(key)) continue;
      pressedKeys.add(key);
      const nextCamera = getExpansionCamera(index, cluster, camera.zoom);
      if (nextCamera) cameraQueue.push(nextCamera);
      else for (const id of getClusterMarkerIds(index, cluster)) reachedMarkerIds.add(id);
    }
  }
  return { maxPinCount, reachedCount: reachedMarkerIds.size };
}

describe.for([
  { pointCount: 4_000, width: 354, height: 600 },
  { pointCount: 4_000, width: 2_400, height: 1_300 },
  { pointCount: 300, width: 354, height: 600 },
  { pointCount: 1, width: 354, height: 600 },
])('4,000 markers on $pointCount points, at $width × $height', ({ pointCount, ...size }) => {
  const { maxPinCount, reachedCount } = pressAllClusters(pointCount, size);

  test('no view has more than 200 pins', () => {
    expect(maxPinCount).toBeLessThanOrEqual(200);
  });

  test('every marker is reached by pressing clusters', () => {
    expect(reachedCount).toBe(MARKER_COUNT);
  });
});

test('30 markers within 400 m are drawn as single pins in the 1 km view', () => {
  const size = { width: 354, height: 600 };
  const markers = Array.from({ length: 30 }, (_, index) => ({
    id: String(index),
    point: getSpiralPoint(index, 180),
  }));
  const camera = fitCamera({ markers, circle: { center: SHOP, radiusM: RADIUS_M } }, size);
  expect(getVisibleMarkers(createClusterIndex(markers), camera, size).markers).toHaveLength(30);
});
