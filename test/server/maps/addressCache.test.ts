import { expect, test, vi } from 'vitest';
import { createAddressCache } from '../../../server/src/maps/addressCache';
import { BANDUNG } from './fixtures';

const POLL_OPTIONS = { timeout: 30_000 };

test('prefetchAddresses resolves while a lookup is still pending', async () => {
  const cache = createAddressCache({ findStreetNames: () => new Promise(() => {}) }, console);
  await cache.prefetchAddresses([BANDUNG]);
  expect(cache.getAddress(BANDUNG)).toBeNull();
});

test('a cached point is not looked up again', async () => {
  const findStreetNames = vi.fn().mockResolvedValue(['Jl. Braga']);
  const cache = createAddressCache({ findStreetNames }, console);
  await cache.prefetchAddresses([BANDUNG, BANDUNG]);
  await vi.waitUntil(() => cache.getAddress(BANDUNG), POLL_OPTIONS);
  await cache.prefetchAddresses([BANDUNG]);
  expect(findStreetNames).toHaveBeenCalledOnce();
});

test('a failed lookup is logged instead of thrown', async () => {
  const logger = { warn: vi.fn() };
  const findStreetNames = vi.fn().mockRejectedValue(new Error('Corrupt tile'));
  await createAddressCache({ findStreetNames }, logger).prefetchAddresses([BANDUNG]);
  await expect.poll(() => logger.warn, POLL_OPTIONS).toHaveBeenCalledOnce();
});
