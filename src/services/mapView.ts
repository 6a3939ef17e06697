// The interface that each map adapter implements. Screens use src/components/map instead.
import type { Point } from '../domain/geo';

export interface MapCamera {
  center: Point;
  /** Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** A labelled disc, centred in a circular touch target that is filled with `haloColor`. */
export interface MapPin {
  id: string;
  point: Point;
  label: string;
  accessibleName: string;
  color: string;
  haloColor: string;
  diameter: number;
  zIndex: number;
  isPressable: boolean;
}

export interface MapLine {
  id: string;
  points: Point[];
  color: string;
  width: number;
}

export interface MapCircle {
  center: Point;
  radiusM: number;
}

/** Vector tiles with the Protomaps v4 layers. */
export interface TileSource {
  /** An absolute URL with {z}, {x} and {y} placeholders. */
  urlTemplate: string;
  maxZoom: number;
  /** Plain text. */
  attribution: string;
}

/** Props must be JSON values or top-level callbacks, because one adapter runs in a WebView. */
export interface MapViewProps {
  accessibleName: string;
  size: MapSize;
  /** Applied on mount, and again whenever `cameraRevision` changes. */
  camera: MapCamera;
  cameraRevision: number;
  pins: MapPin[];
  /** In drawing order, bottom first. */
  lines: MapLine[];
  circle: MapCircle | null;
  /** Null for a plain background. An adapter that has its own streets ignores it. */
  tileSource: TileSource | null;
  /** Whether the user can pan and zoom. Must not change while the map is mounted. */
  isInteractive: boolean;
  /** Called when any camera movement ends, whether the user or `cameraRevision` started it. */
  onCameraChange(camera: MapCamera): void;
  onPinPress?(pinId: string): void;
  onBackgroundPress?(point: Point): void;
}
