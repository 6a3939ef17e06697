import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LIMITS } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';

/** Counts the commas and opening brackets outside strings: one per value, two per empty container. */
function countJsonValues(json: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '{' || character === '['))
      valueCount++;
  }
  return valueCount;
}

type JsonParser = (
  request: FastifyRequest,
  json: string,
  done: (error: Error | null, body?: unknown) => void,
) => void;

/**
 * The parser rejects a body with more than `LIMITS.jsonValues` values before parsing it. `bodyLimit`
 * alone does not bound the heap: 5 MB of `{},` parse to about 100 MB.
 */
export function createJsonParser(app: FastifyInstance): JsonParser {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  return (request, json, done) => {
    const limit = LIMITS.jsonValues;
    if (json.length > limit && countJsonValues(json) > limit)
      done(new Problem('too_many_values', { limit }));
    else void parseJson(request, json, done);
  };
}
