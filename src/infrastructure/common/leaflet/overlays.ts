import * as L from 'leaflet';
import { wrapLongitude } from '../../../components/map/camera';
import type { Point } from '../../../domain/geo';
import type { MapCircle, MapLine, MapPin } from '../../../services/mapView';
import { mapStyle } from '../../../theme/mapStyle';
import { colors } from '../../../theme/tokens';

/** Leaflet adds a marker's y in pixels to its z-index, so levels must be further apart than that. */
const Z_INDEX_SCALE = 10_000;

/** Returns `point` on the copy of the world that `map` shows, which matters at the antimeridian. */
function toLatLng(map: L.Map, point: Point): L.LatLng {
  return L.latLng(point.lat, wrapLongitude(point.lng, map.getCenter().lng));
}

/** Builds elements instead of an HTML string, so that `label` is never parsed as markup. */
function createPinIcon({ label, color, haloColor, diameter }: MapPin): L.DivIcon {
  const { targetSize, borderWidth, borderColor, fontSize } = mapStyle.pin;
  const disc = L.DomUtil.create('div', 'map-pin-disc');
  disc.textContent = label;
  Object.assign(disc.style, {
    width: `${diameter}px`,
    height: `${diameter}px`,
    border: `${borderWidth}px solid ${borderColor}`,
    backgroundColor: color,
    color: colors.onAction,
    fontSize: `${fontSize}px`,
  });
  const halo = L.DomUtil.create('div', 'map-pin-halo');
  halo.style.backgroundColor = haloColor;
  halo.append(disc);
  return L.divIcon({ html: halo, className: 'map-pin', iconSize: [targetSize, targetSize] });
}

function addMarker(map: L.Map, pin: MapPin, onPress: (pinId: string) => void): L.Marker {
  return L.marker(toLatLng(map, pin.point), {
    icon: createPinIcon(pin),
    interactive: pin.isPressable,
    keyboard: pin.isPressable,
    autoPanOnFocus: false,
  })
    .on('click', () => onPress(pin.id))
    .on('keypress', ({ originalEvent: { key } }) => {
      if (key === 'Enter' || key === ' ') onPress(pin.id);
    })
    .addTo(map);
}

function updateMarker(map: L.Map, marker: L.Marker, pin: MapPin): void {
  marker
    .setLatLng(toLatLng(map, pin.point))
    .setIcon(createPinIcon(pin))
    .setZIndexOffset(pin.zIndex * Z_INDEX_SCALE);
  marker.getElement()?.setAttribute('role', pin.isPressable ? 'button' : 'img');
  marker.getElement()?.setAttribute('aria-label', pin.accessibleName);
}

export type PinRenderer = (pins: MapPin[]) => void;

/** Returns a function that draws pins on `map`. A pin keeps its element, and so the keyboard focus. */
export function createPinRenderer(map: L.Map, onPress: (pinId: string) => void): PinRenderer {
  const entriesById = new Map<string, { marker: L.Marker; pinJson: string }>();

  return (pins) => {
    const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
    for (const [id, { marker }] of entriesById) {
      // `interactive` cannot be changed on an existing marker.
      const isReusable = pinsById.get(id)?.isPressable === marker.options.interactive;
      if (isReusable) continue;
      marker.remove();
      entriesById.delete(id);
    }
    for (const pin of pins) {
      const entry = entriesById.get(pin.id);
      const pinJson = JSON.stringify(pin);
      if (entry?.pinJson === pinJson) continue;
      const marker = entry?.marker ?? addMarker(map, pin, onPress);
      updateMarker(map, marker, pin);
      entriesById.set(pin.id, { marker, pinJson });
    }
  };
}

export function createShapeLayer(map: L.Map, lines: MapLine[], circle: MapCircle | null): L.Layer {
  const group = L.layerGroup();
  if (circle) {
    const { strokeColor, strokeWidth, fillColor } = mapStyle.circle;
    L.circle(toLatLng(map, circle.center), {
      radius: circle.radiusM,
      color: strokeColor,
      weight: strokeWidth,
      fillColor,
      fillOpacity: 1,
      interactive: false,
    }).addTo(group);
  }
  for (const { points, color, width } of lines) {
    const latLngs = points.map((point) => toLatLng(map, point));
    L.polyline(latLngs, { color, weight: width, interactive: false }).addTo(group);
  }
  return group;
}
