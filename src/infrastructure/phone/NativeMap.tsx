import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { getVisibleBounds, getZoomForSpan } from '../../components/map/camera';
import type { Point } from '../../domain/geo';
import type { MapCamera, MapPin, MapSize, MapViewProps } from '../../services/mapView';
import { mapStyle } from '../../theme/mapStyle';
import { colors, radii } from '../../theme/tokens';
import { fonts } from '../../theme/typography';

const CAMERA_ANIMATION_MS = 250;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

// Regions work on both platforms, while the library's own camera has no zoom on Apple Maps.
function toRegion(camera: MapCamera, size: MapSize): Region {
  const { west, south, east, north } = getVisibleBounds(camera, size);
  return { ...toLatLng(camera.center), latitudeDelta: north - south, longitudeDelta: east - west };
}

function toCamera(region: Region, size: MapSize): MapCamera {
  // Android reports a negative `longitudeDelta` for a region that spans the antimeridian.
  const spanDegrees = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return { center: toPoint(region), zoom: getZoomForSpan(spanDegrees, size.width) };
}

/** The react-native-maps adapter: Apple Maps on iOS, and Google Maps on Android. */
export function NativeMap({
  accessibleName,
  size,
  camera,
  cameraRevision,
  pins,
  lines,
  circle,
  isInteractive,
  onCameraChange,
  onPinPress,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(camera, size));
  const [isReady, setIsReady] = useState(false);
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  const applyCamera = useEffectEvent(() =>
    mapRef.current?.animateToRegion(toRegion(camera, size), animationMs),
  );
  useEffect(() => {
    // Android ignores camera commands until the map is ready.
    if (isReady) applyCamera();
  }, [isReady, cameraRevision]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibleName}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle="light"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => {
        if (isReady) onCameraChange(toCamera(region, size));
      }}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action !== 'marker-press')
          onBackgroundPress?.(toPoint(nativeEvent.coordinate));
      }}
    >
      {circle && (
        <Circle center={toLatLng(circle.center)} radius={circle.radiusM} {...mapStyle.circle} />
      )}
      {lines.map(({ id, points, color, width }, index) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          // Android draws a marker's view into a bitmap, and a colour change does not redraw it.
          key={[pin.id, pin.label, pin.color, pin.haloColor].join()}
          coordinate={toLatLng(pin.point)}
          anchor={CENTER_ANCHOR}
          zIndex={pin.zIndex}
          accessibilityLabel={pin.accessibleName}
          onPress={() => {
            if (pin.isPressable) onPinPress?.(pin.id);
          }}
        >
          <PinView pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}

function PinView({ pin: { label, color, haloColor, diameter } }: { pin: MapPin }): ReactNode {
  return (
    // The marker takes its size from this view, so it must not be flattened when transparent.
    <View collapsable={false} style={[styles.round, styles.halo, { backgroundColor: haloColor }]}>
      <View
        style={[
          styles.round,
          styles.disc,
          { width: diameter, height: diameter, backgroundColor: color },
        ]}
      >
        <Text allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  halo: { width: mapStyle.pin.targetSize, height: mapStyle.pin.targetSize },
  disc: { borderWidth: mapStyle.pin.borderWidth, borderColor: mapStyle.pin.borderColor },
  label: { color: colors.onAction, fontFamily: fonts[700], fontSize: mapStyle.pin.fontSize },
});
