import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapSize } from '../../services/mapView';
import { fitCamera } from './camera';
import {
  createClusterIndex,
  getClusterMarkerIds,
  getExpansionCamera,
  getVisibleMarkers,
  type ClusterIndex,
  type VisibleMarkers,
} from './clustering';
import type { MapContent } from './mapContent';
import {
  createClusterPin,
  createLines,
  createMarkerPin,
  createPositionPin,
  getClusterPinId,
} from './shapes';
import { StreetMap } from './StreetMap';
import { useMapCamera } from './useMapCamera';

export interface ContentMapProps extends MapContent {
  /** Lets the user pan and zoom. Default false, which lets the page scroll over the map. */
  isInteractive?: boolean;
  /** The camera follows the content until the user moves it. A new `fitKey` fits it again. */
  fitKey?: string;
  selectedMarkerId?: string | null;
  onMarkerPress?(markerId: string): void;
  /**
   * Enables clustering, which is repeated for each new `markers` array. Pressing a cluster zooms in,
   * or calls this if no zoom level separates its markers.
   */
  onClusterPress?(markerIds: string[]): void;
}

function useClusterIndex(markers: MapContent['markers']): ClusterIndex | undefined {
  return useMemo(() => markers && createClusterIndex(markers), [markers]);
}

/** Fits the camera to the content, clusters the markers and converts them to pins. */
export function ContentMap({
  size,
  isInteractive = false,
  fitKey,
  selectedMarkerId,
  onMarkerPress,
  onClusterPress,
  ...content
}: ContentMapProps & { size: MapSize }): ReactNode {
  const { t } = useTranslation('map');
  const { markers, circle = null, position } = content;
  const cameraControl = useMapCamera(fitCamera(content, size), fitKey);
  const { camera, moveCamera } = cameraControl;

  const clusterIndex = useClusterIndex(onClusterPress ? markers : undefined);
  const visible: VisibleMarkers = clusterIndex
    ? getVisibleMarkers(clusterIndex, camera, size)
    : { markers: markers ?? [], clusters: [] };

  const isPressable = onMarkerPress !== undefined;
  const pins = [
    ...(position ? [createPositionPin(position, t('position'))] : []),
    ...visible.clusters.map((cluster) =>
      createClusterPin(cluster, t('cluster', { count: cluster.markerCount })),
    ),
    ...visible.markers.map((marker) =>
      createMarkerPin(marker, { isSelected: marker.id === selectedMarkerId, isPressable }),
    ),
  ];

  function handlePinPress(pinId: string): void {
    const cluster = visible.clusters.find((candidate) => getClusterPinId(candidate) === pinId);
    if (clusterIndex && cluster) {
      const expansionCamera = getExpansionCamera(clusterIndex, cluster, camera.zoom);
      if (expansionCamera) moveCamera(expansionCamera);
      else onClusterPress?.(getClusterMarkerIds(clusterIndex, cluster));
    } else if (visible.markers.some(({ id }) => id === pinId)) {
      onMarkerPress?.(pinId);
    }
  }

  return (
    <StreetMap
      size={size}
      cameraControl={cameraControl}
      pins={pins}
      lines={createLines(content)}
      circle={circle}
      isInteractive={isInteractive}
      onPinPress={handlePinPress}
    />
  );
}
