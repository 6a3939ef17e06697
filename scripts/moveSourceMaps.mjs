// Runs after the browser build. The server publishes all of dist/web, so its source maps move out.
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

const BUILD_DIRECTORY = 'dist/web';
const SOURCE_MAP_DIRECTORY = 'dist/web-source-maps';

rmSync(SOURCE_MAP_DIRECTORY, { recursive: true, force: true });
mkdirSync(SOURCE_MAP_DIRECTORY);
for (const path of readdirSync(BUILD_DIRECTORY, { recursive: true })) {
  if (path.endsWith('.map'))
    renameSync(join(BUILD_DIRECTORY, path), join(SOURCE_MAP_DIRECTORY, basename(path)));
}
