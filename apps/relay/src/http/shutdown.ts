import type { FastifyInstance } from 'fastify';

/** A keep-alive connection that is busy when `close` starts would delay it until its timeout. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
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
