import type { FastifyInstance } from 'fastify';

/**
 * Once `close` has started, ends each keep-alive connection with its reply, and drops those that
 * are still open after `timeoutMs`. A closing server no longer times out a stalled request.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance, timeoutMs: number): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), timeoutMs).unref();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

/** Lets calls in progress finish. A repeated signal does not interrupt them; SIGKILL does. */
export function closeOnSignals(app: FastifyInstance): void {
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'Shutting down');
      void app.close();
    });
  }
}
