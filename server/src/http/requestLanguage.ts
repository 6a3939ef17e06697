import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '../../../src/domain/languages';

/** Returns the best match for the request's `Accept-Language`, or `DEFAULT_LANGUAGE` if none matches. */
export function getRequestLanguage({ raw }: Pick<FastifyRequest, 'raw'>): Language {
  const language = new Negotiator(raw).language([...LANGUAGES]) as Language | undefined;
  return language ?? DEFAULT_LANGUAGE;
}
