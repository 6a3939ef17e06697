import { basename, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { Problem } from '../../../src/domain/problems';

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

/** Serves the files in `webDir`. A GET or HEAD of any other path gets index.html, for client-side routing. */
export const serveBrowserBuild: FastifyPluginAsync<{ webDir: string }> = async (
  app,
  { webDir },
) => {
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
  app.setNotFoundHandler(({ method }, reply) => {
    if (method !== 'GET' && method !== 'HEAD') throw new Problem('no_such_route');
    return reply.status(200).sendFile('index.html');
  });
};
