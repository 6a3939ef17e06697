// Converts map content to the styled pins and lines that every adapter draws.
import type { Point } from '../../domain/geo';
import type { MapLine, MapPin } from '../../services/mapView';
import { mapColors, mapStyle } from '../../theme/mapStyle';
import { colors } from '../../theme/tokens';
import type { MarkerCluster } from './clustering';
import type { MapContent, MapMarker } from './mapContent';

/** Drops the other fields of a record that is used as a point, which a WebView would be sent. */
const copyPoint = ({ lat, lng }: Point): Point => ({ lat, lng });

export const getClusterPinId = (cluster: MarkerCluster): string => `cluster:${cluster.id}`;

export function createMarkerPin(
  { id, point, label, color, accessibleName }: MapMarker,
  { isSelected, isPressable }: { isSelected: boolean; isPressable: boolean },
): MapPin {
  return {
    id,
    point: copyPoint(point),
    label,
    accessibleName,
    color,
    haloColor: isSelected ? colors.accent : colors.clear,
    diameter: isSelected ? 38 : 30,
    zIndex: isSelected ? 3 : 2,
    isPressable,
  };
}

export function createClusterPin(cluster: MarkerCluster, accessibleName: string): MapPin {
  return {
    id: getClusterPinId(cluster),
    point: cluster.point,
    label: cluster.label,
    accessibleName,
    color: colors.action,
    haloColor: colors.hairline,
    diameter: 36,
    zIndex: 1,
    isPressable: true,
  };
}

export function createPositionPin(position: Point, accessibleName: string): MapPin {
  return {
    id: 'position',
    point: copyPoint(position),
    label: '',
    accessibleName,
    color: mapColors.position,
    haloColor: mapColors.positionHalo,
    diameter: 18,
    zIndex: 0,
    isPressable: false,
  };
}

export function createLines({ route = [], trail = [] }: MapContent): MapLine[] {
  return [
    { id: 'trail', points: trail.map(copyPoint), ...mapStyle.trail },
    { id: 'route', points: route.map(copyPoint), ...mapStyle.route },
  ].filter(({ points }) => points.length > 1);
}
