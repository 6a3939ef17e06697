import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import fastify, {
  type FastifyInstance,
  type FastifyLoggerOptions,
  type FastifyPluginAsync,
  type FastifyServerOptions,
} from 'fastify';
import { DAY, MINUTE, SECOND } from '../../src/domain/clock';
import { Problem, SERVER_HEADER } from '../../src/domain/problems';
import { requireTokens } from './accounts/callers';
import { accountRoutes } from './accounts/routes';
import { activityRoutes } from './activity/routes';
import { attendanceRoutes } from './attendance/routes';
import { orderBatchRoutes } from './exports/batches/routes';
import { exportRoutes } from './exports/routes';
import { handoverRoutes } from './handover/routes';
import { flagRoutes } from './flags/routes';
import { guidanceRoutes } from './guidance/routes';
import { BROWSER_BUILD_PATH, serveBrowserBuild } from './http/browserBuild';
import { LOG_SERIALIZERS } from './http/logSerializers';
import { createJsonParser } from './http/jsonParser';
import { OWN_HEADERS, refuseConnection, sendError } from './http/refusals';
import { describeRoutes, serviceRoutes } from './http/service';
import { disableKeepAliveOnShutdown } from './http/shutdown';
import { checkRequestPart } from './http/validation';
import { insightRoutes } from './insights/routes';
import { importRoutes } from './imports/routes';
import { labelRoutes } from './labels/routes';
import { mapRoutes } from './maps/routes';
import type { ServerDependencies } from './dependencies';
import { photoRoutes } from './photos/routes';
import { planRoutes } from './plans/routes';
import { reportRoutes } from './reports/routes';
import { syncRoutes } from './sync/routes';
import { targetRoutes } from './targets/routes';
import { teamRoutes } from './teams/routes';
import { visitRoutes } from './visits/routes';

export interface AppOptions extends ServerDependencies, Pick<FastifyServerOptions, 'trustProxy'> {
  logger?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** The folder of the browser build. Without it only the API is served. */
  webDir?: string;
}

/** Routes that take records or photos raise this. */
const SMALL_BODY_BYTES = 64 * 1024;

/** Each chunk of output costs a round trip to the thread pool and a socket write. */
const COMPRESSION_CHUNK_BYTES = 64 * 1024;

const SUBJECTS = [
  serviceRoutes,
  accountRoutes,
  teamRoutes,
  labelRoutes,
  importRoutes,
  handoverRoutes,
  syncRoutes,
  photoRoutes,
  exportRoutes,
  orderBatchRoutes,
  flagRoutes,
  guidanceRoutes,
  mapRoutes,
  planRoutes,
  targetRoutes,
  insightRoutes,
  visitRoutes,
  activityRoutes,
  attendanceRoutes,
  reportRoutes,
];

const apiRoutes: FastifyPluginAsync<ServerDependencies> = async (app, dependencies) => {
  await describeRoutes(app);
  requireTokens(app, dependencies);
  for (const routes of SUBJECTS) await app.register(routes, dependencies);
};

/** The whole server, not yet listening. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { webDir, trustProxy, logger, ...dependencies } = options;
  const app = fastify({
    logger: logger && { ...logger, serializers: LOG_SERIALIZERS },
    trustProxy,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    // Fastify's own answers in these three cases would lack our header and our form of error.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
  });
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    createJsonParser(app),
  );
  app.setValidatorCompiler(checkRequestPart);
  // The schemas of answers describe them and check their types; running them would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new Problem('no_such_route'), request, reply),
  );
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(OWN_HEADERS).header('cache-control', 'no-store');
    done();
  });
  disableKeepAliveOnShutdown(app);

  // Any origin may call: a token is sent on purpose, and there are no cookies to borrow.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH'],
    allowedHeaders: ['Authorization', 'Content-Type', 'Device-Time', 'Idempotency-Key'],
    exposedHeaders: [SERVER_HEADER],
    maxAge: DAY / SECOND,
    strictPreflight: false,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: {
      chunkSize: COMPRESSION_CHUNK_BYTES,
      params: { [zlib.BROTLI_PARAM_QUALITY]: 2 },
    },
    zlibOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, level: 3 },
    threshold: 8 * 1024,
    globalDecompression: false,
  });

  await app.register(apiRoutes, dependencies);
  if (webDir) {
    await app.register(serveBrowserBuild, { webDir, prefix: BROWSER_BUILD_PATH });
    app.get('/', (_request, reply) => reply.redirect(`${BROWSER_BUILD_PATH}/`));
  }
  return app;
}
