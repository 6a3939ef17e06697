import { metresBetween, pinOf, type Point } from '../../domain/geo';
import type { Formats } from '../../i18n/formats';

/** "650 m", or null without a position or a pin. */
export function distanceTo(
  shop: Parameters<typeof pinOf>[0],
  position: Point | null,
  format: Formats,
): string | null {
  const pin = pinOf(shop);
  return pin && position && format.distance(metresBetween(position, pin));
}
