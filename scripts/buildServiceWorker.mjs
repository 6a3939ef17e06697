// Runs after the browser build. The worker answers only for that build's own files, never for the API.
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist/web',
  globPatterns: ['**/*'],
  // The default leaves out node_modules, which is in the path of the exported fonts and of SQLite.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: 'index.html',
  swDest: 'dist/web/service-worker.js',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

// A file that was left out would be missed only once there is no network.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
