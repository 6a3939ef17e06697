import { setImmediate, setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Point } from '../../../src/domain/geo';
import { reverseGeocode } from './reverseGeocode';
import type { StreetIndex } from './streetIndex';

const MAX_CACHED_ADDRESSES = 20_000;
const PREFETCH_TIMEOUT_MS = 15;

/** Reverse geocoding for responses that have many positions and must not wait for all of them. */
export interface AddressCache {
  /**
   * Looks up the uncached `points`. Resolves after at most PREFETCH_TIMEOUT_MS, and any remaining
   * lookups continue in the background.
   */
  prefetchAddresses(points: readonly Point[]): Promise<void>;
  /** Returns null if `point` has no address, or if its lookup is pending or failed. */
  getAddress(point: Point): string | null;
}

/** Four decimals identify a cell of about 11 m. */
const getCacheKey = ({ lat, lng }: Point): string => `${lat.toFixed(4)},${lng.toFixed(4)}`;

export function createAddressCache(
  streetIndex: StreetIndex | undefined,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): AddressCache {
  const runSerially = pLimit(1);

  async function lookUpAddress(point: Point): Promise<{ address: string | null }> {
    // A lookup is CPU-bound, so each one first yields to timers and other requests.
    await setImmediate();
    try {
      return await reverseGeocode(point, streetIndex);
    } catch (error) {
      logger.warn(error, 'Reverse geocoding failed');
      return { address: null };
    }
  }

  const cache = new LRUCache<string, { address: string | null }, Point>({
    max: MAX_CACHED_ADDRESSES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context }) => runSerially(lookUpAddress, context),
  });

  return {
    async prefetchAddresses(points) {
      const lookups = points.map((point) => cache.fetch(getCacheKey(point), { context: point }));
      await Promise.race([Promise.all(lookups), setTimeout(PREFETCH_TIMEOUT_MS)]);
    },
    getAddress: (point) => cache.get(getCacheKey(point))?.address ?? null,
  };
}
