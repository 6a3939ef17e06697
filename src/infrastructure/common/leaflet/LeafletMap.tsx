// A plain component in the browser. On a phone, the directive makes Expo run it in a WebView.
'use dom';

import 'leaflet/dist/leaflet.css';
import './LeafletMap.css';
import type { DOMProps } from 'expo/dom';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactNode } from 'react';
import { MAX_ZOOM, MIN_ZOOM, wrapLongitude, ZOOM_STEP } from '../../../components/map/camera';
import type { Point } from '../../../domain/geo';
import type { MapViewProps } from '../../../services/mapView';
import { mapColors } from '../../../theme/mapStyle';
import { createPinRenderer, createShapeLayer, type PinRenderer } from './overlays';
import { createStreetLayer } from './streetLayer';

const CSS_VARIABLES = {
  '--map-land': mapColors.land,
  '--map-label': mapColors.label,
  '--map-caption-background': mapColors.captionBackground,
} as CSSProperties;

const toPoint = ({ lat, lng }: L.LatLng): Point => ({ lat, lng: wrapLongitude(lng) });

function createMap(container: HTMLElement, { camera, isInteractive }: MapViewProps): L.Map {
  return L.map(container, {
    center: camera.center,
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: ZOOM_STEP,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Leaflet 1.9 throws if a map is removed during a zoom animation.
    zoomAnimation: false,
    boxZoom: false,
    dragging: isInteractive,
    touchZoom: isInteractive,
    doubleClickZoom: isInteractive,
    scrollWheelZoom: isInteractive,
    keyboard: isInteractive,
  }).addControl(L.control.scale({ imperial: false, maxWidth: 80 }));
}

export default function LeafletMap(props: MapViewProps & { dom?: DOMProps }): ReactNode {
  const { accessibleName, size, cameraRevision, pins, lines, circle, tileSource } = props;
  const { urlTemplate, maxZoom } = tileSource ?? {};
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const renderPinsRef = useRef<PinRenderer>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, getProps());
    map.on('click', ({ latlng }) => getProps().onBackgroundPress?.(toPoint(latlng)));
    map.on('moveend', () =>
      getProps().onCameraChange({ center: toPoint(map.getCenter()), zoom: map.getZoom() }),
    );
    mapRef.current = map;
    renderPinsRef.current = createPinRenderer(map, (pinId) => getProps().onPinPress?.(pinId));
    return () => void map.remove();
  }, []);

  useEffect(() => {
    const map = mapRef.current;
    const { center, zoom } = getProps().camera;
    map?.setView([center.lat, wrapLongitude(center.lng, map.getCenter().lng)], zoom, {
      animate: false,
    });
  }, [cameraRevision]);

  useEffect(() => {
    mapRef.current?.invalidateSize();
  }, [size.width, size.height]);

  useEffect(() => {
    if (!mapRef.current || urlTemplate === undefined || maxZoom === undefined) return;
    const layer = createStreetLayer({ urlTemplate, maxZoom }).addTo(mapRef.current);
    return () => void layer.remove();
  }, [urlTemplate, maxZoom]);

  useEffect(() => {
    if (!mapRef.current) return;
    const layer = createShapeLayer(mapRef.current, lines, circle).addTo(mapRef.current);
    return () => void layer.remove();
  }, [lines, circle]);

  useEffect(() => {
    renderPinsRef.current?.(pins);
  }, [pins]);

  return (
    <div className="map-root" style={CSS_VARIABLES}>
      <div ref={containerRef} role="group" aria-label={accessibleName} />
      {tileSource && <div className="map-attribution">{tileSource.attribution}</div>}
    </div>
  );
}
