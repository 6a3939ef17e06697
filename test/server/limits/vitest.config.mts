import { defineConfig } from 'vitest/config';
import baseConfig from '../../../vitest.config.mts';

// Adds the `.slow.ts` files, which `npm test` leaves out.
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/server/limits/*.{test,slow}.ts'],
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
