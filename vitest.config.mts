import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default, one less than the CPU count, would run files serially on two cores.
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        test: {
          name: 'app',
          include: ['test/**/*.test.ts'],
          exclude: ['test/phone/**', 'test/server/**'],
        },
      },
      {
        extends: true,
        // Each file has its own server and database, so files can share the imported modules.
        test: { name: 'server', include: ['test/server/**/*.test.ts'], isolate: false },
      },
    ],
  },
});
