export interface Point {
  lat: number;
  lng: number;
}

/** A position as the app records it for a clock-in, a check-in or a pin. */
export interface Fix extends Point {
  accuracyM: number | null;
  /** The system marked it as coming from a mock-location app. */
  mocked: boolean;
  /** The best that could be had in the time allowed: inaccurate, or an old position. */
  weak: boolean;
}

/** A fix that is less accurate than this is weak. */
export const GOOD_ACCURACY_M = 100;

export const EARTH_RADIUS_M = 6_371_008.8;

export function isInaccurate(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > GOOD_ACCURACY_M;
}

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * radians(1);

/** The distance along the earth's surface, by the haversine formula. */
export function metresBetween(a: Point, b: Point): number {
  const h =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The pin of something that may not have one yet. */
export function pinOf({ lat, lng }: { lat?: number | null; lng?: number | null }): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
