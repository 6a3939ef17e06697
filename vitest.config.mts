import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/phone/**'],
    globalSetup: fileURLToPath(new URL('test/support/buildServer.ts', import.meta.url)),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default, one less than the CPU count, would run files serially on two cores.
    maxWorkers: '100%',
    // Each file has its own server and database, so files can share the imported modules.
    isolate: false,
  },
});
