import { basename, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

export const BROWSER_BUILD_PATH = '/app';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const ONLY_OUR_SERVER = {
  defaultSrc: ["'self'"],
  // SQLite is WebAssembly, and runs in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'"],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos are shown and read from memory.
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the app's browser build. A path that is no file is one of the app's screens. */
export const browserBuild: FastifyPluginAsync<{ webDir: string }> = async (app, { webDir }) => {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: ONLY_OUR_SERVER },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, {
    root: resolve(webDir),
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED_NAME.test(basename(path));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-store');
    },
  });
  app.setNotFoundHandler((_request, reply) => reply.status(200).sendFile('index.html'));
};
