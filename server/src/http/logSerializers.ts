// These also apply to the entries of Fastify and its plugins, and keep request data out of the log.
import type { FastifyRequest } from 'fastify';
import pg from 'pg';

/** The SQLSTATE class whose messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function getSafeMessage(error: Error): string {
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS))
    return `data exception ${error.code} in ${error.routine}`;
  return error.message;
}

/** Omits every other property of `error`: the `detail` of a database error quotes the whole row. */
function serializeError(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error), stack: '' };
  const message = getSafeMessage(error);
  const stack = error.stack?.replace(error.message, () => message) ?? '';
  return { type: error.name, message, stack };
}

/** `url` is the route's pattern, because the path of a map tile is a position. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
