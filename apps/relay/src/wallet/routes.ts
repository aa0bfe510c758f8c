import { installRequestSchema, transferRequestSchema } from '@sotto/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { RelayContext } from '../context';
import { createRateLimitHook } from '../http/rate-limit';
import { deleteWallet, readWallet, registerInstall, transferCredits } from './wallets';

export const installRoutes: FastifyPluginAsyncZod<RelayContext> = async (app, context) => {
  const limitInstalls = createRateLimitHook(app, 'install_limit_reached', {
    max: context.limits.installsPerHour,
    timeWindow: '1 hour',
  });

  app.post(
    '/install',
    { schema: { body: installRequestSchema }, preParsing: limitInstalls },
    async (request) => ({ token: await registerInstall(context.database, request.body) }),
  );
};

export const walletRoutes: FastifyPluginAsyncZod<RelayContext> = async (app, context) => {
  const { database, limits } = context;
  const limitTransfers = createRateLimitHook(app, 'rate_limited', {
    max: limits.transfersPerHour,
    timeWindow: '1 hour',
  });

  app.get('/wallet', (request) => readWallet(database, request.userId));

  app.delete('/wallet', async (request, reply) => {
    await deleteWallet(database, request.userId);
    return reply.status(204).send();
  });

  app.post(
    '/wallet/transfer',
    { schema: { body: transferRequestSchema }, preParsing: limitTransfers },
    async (request) => {
      await transferCredits(database, request.userId, request.body.recoveryCode);
      return readWallet(database, request.userId);
    },
  );
};
