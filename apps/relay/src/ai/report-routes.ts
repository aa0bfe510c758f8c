import { reportRequestSchema } from '@sotto/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const reportRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post('/reports', { schema: { body: reportRequestSchema } }, (request, reply) => {
    const { kind, reason } = request.body;
    request.log.warn({ kind, reason }, 'AI output reported');
    return reply.status(204).send();
  });
};
