import Supercluster from 'supercluster';
import type { Point } from '../../domain/geo';
import type { MapCamera, MapSize } from '../../services/mapView';
import { getVisibleBounds, MAX_ZOOM } from './camera';
import type { MapMarker } from './mapContent';

/** With the user's position, a map has at most 200 pins. */
const MAX_VISIBLE_COUNT = 199;
/** Markers whose pins would overlap are merged. */
const CLUSTER_RADIUS_POINTS = 30;
/** Up to this many pins in view may partly overlap, so that their labels and colours show. */
const MAX_OVERLAPPING_COUNT = 50;
/** Each added zoom level halves the distance within which markers are merged. */
const OVERLAP_ZOOM_OFFSET = 2;

/** The index has integer zoom levels. Rounding up from further below would let pins overlap. */
const getIndexZoom = (cameraZoom: number): number => Math.floor(cameraZoom + 0.3);

export interface MarkerCluster {
  id: number;
  point: Point;
  markerCount: number;
  /** `markerCount` in at most four characters, such as 1.3k. */
  label: string;
}

export interface VisibleMarkers {
  markers: readonly MapMarker[];
  clusters: readonly MarkerCluster[];
}

export type ClusterIndex = Supercluster<{ marker: MapMarker }, object>;

export function createClusterIndex(markers: readonly MapMarker[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    // Builds the index faster than the default of 64.
    nodeSize: 16,
  });
  return index.load(
    markers.map((marker) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [marker.point.lng, marker.point.lat] },
      properties: { marker },
    })),
  );
}

/** Returns what is in view, clustered at a lower zoom if it would exceed `MAX_VISIBLE_COUNT`. */
export function getVisibleMarkers(
  index: ClusterIndex,
  camera: MapCamera,
  size: MapSize,
): VisibleMarkers {
  // The margin includes pins that are partly in view.
  const { west, south, east, north } = getVisibleBounds(camera, {
    width: size.width + CLUSTER_RADIUS_POINTS,
    height: size.height + CLUSTER_RADIUS_POINTS,
  });
  const getFeatures = (indexZoom: number): ReturnType<ClusterIndex['getClusters']> =>
    index.getClusters([west, south, east, north], Math.min(indexZoom, MAX_ZOOM));

  let zoom = getIndexZoom(camera.zoom);
  let features = getFeatures(zoom + OVERLAP_ZOOM_OFFSET);
  if (features.length > MAX_OVERLAPPING_COUNT) features = getFeatures(zoom);
  while (features.length > MAX_VISIBLE_COUNT && zoom > 0) {
    zoom -= 1;
    features = getFeatures(zoom);
  }

  const markers: MapMarker[] = [];
  const clusters: MarkerCluster[] = [];
  for (const { properties, geometry } of features) {
    if ('marker' in properties) {
      markers.push(properties.marker);
    } else {
      const [lng, lat] = geometry.coordinates as [number, number];
      clusters.push({
        id: properties.cluster_id,
        point: { lat, lng },
        markerCount: properties.point_count,
        label: String(properties.point_count_abbreviated),
      });
    }
  }
  return { markers, clusters };
}

/** Returns a camera that zooms in on `cluster`, or null if no zoom up to `MAX_ZOOM` splits it. */
export function getExpansionCamera(
  index: ClusterIndex,
  cluster: MarkerCluster,
  currentZoom: number,
): MapCamera | null {
  const nextZoom = getIndexZoom(currentZoom) + 1;
  const zoom = Math.max(index.getClusterExpansionZoom(cluster.id), nextZoom);
  return zoom <= MAX_ZOOM ? { center: cluster.point, zoom } : null;
}

export function getClusterMarkerIds(index: ClusterIndex, cluster: MarkerCluster): string[] {
  return index.getLeaves(cluster.id, Infinity).map(({ properties }) => properties.marker.id);
}
