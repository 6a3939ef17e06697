import type { Point } from '../../domain/geo';
import type { MapCircle } from '../../services/mapView';

export interface MapMarker {
  id: string;
  point: Point;
  /** Up to two characters on the pin: a grade letter, a stop number or initials. */
  label: string;
  /** The fill, under white text. */
  color: string;
  /** What a screen reader announces, such as the customer's name. */
  accessibleName: string;
}

/** What a map draws. The camera is fitted to it. */
export interface MapContent {
  markers?: readonly MapMarker[];
  /** An accent line through these points, in order. */
  route?: readonly Point[];
  /** A thinner line, under the route. */
  trail?: readonly Point[];
  circle?: MapCircle | null;
  /** The user's own position. */
  position?: Point | null;
}
