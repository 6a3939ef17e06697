// Reads from the source maps of the finished builds which files the bundlers included.
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix } from 'node:path';

/** `sourceRoot` is the directory that the paths in a build's source maps are relative to. */
const BUILDS = [
  { outputDirectory: 'server/dist', sourceRoot: 'server/dist' },
  { outputDirectory: 'dist/web', sourceMapDirectory: 'dist/web-source-maps', sourceRoot: '.' },
  { outputDirectory: 'dist/phones', sourceRoot: '.' },
];

const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|test)\//,
  // Clients of hosted services.
  /node_modules\/(@?firebase|@react-native-firebase|@sentry|@supabase|expo-(notifications|updates))\//,
];

/** Every build includes this file, so its absence means that the paths were misread. */
const SHARED_SOURCE = 'src/domain/problems.ts';

function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path));
}

function findErrors({ outputDirectory, sourceMapDirectory = outputDirectory, sourceRoot }) {
  const sourceMapPaths = listFiles(sourceMapDirectory, '.map');
  // Workbox generates the service worker from none of the project's files.
  const bundlePaths = listFiles(outputDirectory, '.js').filter(
    (path) => !path.endsWith('service-worker.js'),
  );
  if (sourceMapPaths.length !== bundlePaths.length)
    return [`has ${bundlePaths.length} bundles but ${sourceMapPaths.length} source maps`];

  const sources = new Set(
    sourceMapPaths
      .flatMap((path) => JSON.parse(readFileSync(path, 'utf8')).sources)
      .map((source) => posix.join(sourceRoot, source)),
  );
  if (!sources.has(SHARED_SOURCE)) return [`has no source map that lists ${SHARED_SOURCE}`];

  return [...sources]
    .filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)))
    .map((source) => `includes ${source}`);
}

for (const build of BUILDS) {
  for (const error of findErrors(build)) {
    console.error(`${build.outputDirectory} ${error}`);
    process.exitCode = 1;
  }
}
