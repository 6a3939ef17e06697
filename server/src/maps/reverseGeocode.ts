import type { Point } from '../../../src/domain/geo';
import type { ReverseGeocodeResult } from '../../../src/domain/mapData';
import type { StreetIndex } from './streetIndex';
import { findNearestTown } from './towns';

const MAX_ALTERNATIVES = 2;

/** Without `streetIndex`, or with no street nearby, the address is the town alone. */
export async function reverseGeocode(
  point: Point,
  streetIndex?: StreetIndex,
): Promise<ReverseGeocodeResult> {
  const [town, streetNames = []] = await Promise.all([
    findNearestTown(point),
    streetIndex?.findStreetNames(point),
  ]);
  const [address = town, ...alternatives] = streetNames
    .slice(0, 1 + MAX_ALTERNATIVES)
    .map((streetName) => (town ? `${streetName}, ${town}` : streetName));
  return { address, alternatives };
}
