import type { FastifyInstance } from 'fastify';

/**
 * Adds `Connection: close` to responses sent after `app.close()`. Otherwise the connection of an
 * in-flight request stays open and delays the shutdown until the keep-alive timeout.
 */
export function disableKeepAliveOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
