import type { Socket } from 'node:net';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { DEFAULT_LANGUAGE, type Language } from '../../../src/domain/languages';
import {
  Problem,
  PROBLEM_STATUS,
  problemMessage,
  SERVER_HEADER,
  type ErrorBody,
  type ProblemCode,
} from '../../../src/domain/problems';
import { DatabaseUnavailable } from '../database/connect';
import { getTranslator } from '../wording';
import { getRequestLanguage } from './requestLanguage';

export const OWN_HEADERS = { [SERVER_HEADER]: '1', 'x-content-type-options': 'nosniff' };

/** The app shows these codes' messages to users, so the field's name goes in `field` instead. */
const CODES_WITH_FIELD: readonly ProblemCode[] = ['not_found', 'not_a_manager', 'taken'];

export function refusalOf(
  problem: Problem,
  language: Language,
): { status: number; error: ErrorBody } {
  const { code, values } = problem;
  const message = problemMessage(problem, getTranslator(language));
  const field = CODES_WITH_FIELD.includes(code) ? values.field?.toString() : undefined;
  return { status: PROBLEM_STATUS[code], error: { code, message, field } };
}

/** Logs `error` under the key `err`, whose serializer omits request data. */
export function logFault(log: FastifyBaseLogger, error: unknown, taskName: string): void {
  log.error({ err: error }, `Failed: ${taskName}`);
}

function sizeInWords(bytes: number): string {
  return bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;
}

function problemOf(error: Error & { statusCode?: number }, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { bodyLimit, url } = request.routeOptions;
  if (error.statusCode === 413) return new Problem('too_large', { limit: sizeInWords(bodyLimit) });
  if (error.statusCode && error.statusCode < 500) return new Problem('malformed');
  logFault(request.log, error, `${request.method} ${url}`);
  return new Problem(error instanceof DatabaseUnavailable ? 'unavailable' : 'server_error');
}

export function sendError(thrown: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, error } = refusalOf(problemOf(thrown, request), getRequestLanguage(request));
  // Fastify closes the connection after a 413, so a client that is still sending would get a network
  // error and retry. On an open connection, Node discards the rest of the body within `requestTimeout`.
  if (status === 413) reply.header('connection', 'keep-alive');
  void reply.status(status).headers(OWN_HEADERS).send(error);
}

/** Answers what is not HTTP at all, or has headers too large to read. */
export function refuseConnection(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const body = JSON.stringify(refusalOf(new Problem('malformed'), DEFAULT_LANGUAGE).error);
    socket.write(
      `HTTP/1.1 400 Bad Request\r\n${SERVER_HEADER}: 1\r\nconnection: close\r\n` +
        `content-type: application/json\r\ncontent-length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
