import type { Point } from '../../domain/geo';

/** Returns "lat,lng" in fixed-point notation, which maps apps accept in links and in search. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns a URL that the operating system opens in an installed maps app. */
export function getDirectionsUrl(destination: Point, system: 'ios' | 'android'): string {
  const coordinates = formatCoordinates(destination);
  return system === 'ios' ? `maps://?daddr=${coordinates}` : `geo:${coordinates}?q=${coordinates}`;
}
