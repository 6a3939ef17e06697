import type { FastifyInstance, FastifyRequest } from 'fastify';
import { inTeam } from '../accounts/callers';
import { createJsonParser } from '../http/jsonParser';
import { createKeyedLimit } from '../keyedLimit';

/** Enough for the transaction that holds a team's lock and for the next one. */
export const PARSED_BODIES_PER_TEAM = 32;

/**
 * Keeps each JSON body of `app`'s routes as bytes until its team is nearly ready to write it. A team's
 * writes are serial, and V8 grows its heap to several times the size of the parsed bodies that wait.
 * A body is queued once it has fully arrived, so a slow upload delays nobody.
 */
export function queueJsonBodies(app: FastifyInstance): void {
  const parseJson = createJsonParser(app);
  const limitPerTeam = createKeyedLimit(PARSED_BODIES_PER_TEAM);
  const releaseFunctions = new WeakMap<FastifyRequest, () => void>();

  app.removeContentTypeParser('application/json');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      void limitPerTeam(inTeam(request.caller).teamId, () => {
        const responded = new Promise<void>((resolve) => releaseFunctions.set(request, resolve));
        parseJson(request, body.toString(), done);
        return responded;
      });
    },
  );
  // Unlike `onResponse`, this hook also runs when the client has disconnected.
  app.addHook('onSend', (request, _reply, _payload, done) => {
    releaseFunctions.get(request)?.();
    done();
  });
}
