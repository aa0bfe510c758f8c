import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { reportRoutes } from './ai/report-routes';
import { aiRoutes } from './ai/routes';
import type { RelayContext } from './context';
import { connectDatabase, type Database, type DatabaseSettings } from './database/database';
import { sendErrorReply } from './http/error-handler';
import { createLoggingOptions, type LogSettings } from './http/logging';
import { createRateLimitHook } from './http/rate-limit';
import { RelayError } from './http/relay-error';
import { closeConnectionsOnShutdown } from './http/shutdown';
import { purchaseRoutes } from './purchases/routes';
import { requireWallet } from './wallet/authenticate';
import { scheduleMaintenance } from './wallet/maintenance';
import { installRoutes, walletRoutes } from './wallet/routes';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

/** The time allowed for receiving a request: a ten-minute recording at about 35 kbit/s. */
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

/** The time that a call has to send its reply after the provider's timeout. */
const SHUTDOWN_GRACE_MS = 2000;

interface RelayDependencies extends Omit<RelayContext, 'database'> {
  database: DatabaseSettings;
  trustedProxies: string[];
  log: LogSettings;
}

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
  }
}

/** Builds the relay on a database that `migrateDatabase` has prepared. */
export function buildApp(dependencies: RelayDependencies): FastifyInstance {
  const app = fastify({
    ...createLoggingOptions(dependencies.log),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendErrorReply,
  });
  const database = connectDatabase(dependencies.database, app.log);
  const { provider, storeVerifiers, limits } = dependencies;

  app.decorate('database', database);
  // `onClose` hooks run in reverse order, so the pool ends after everything that uses it.
  app.addHook('onClose', () => database.$client.end());
  closeConnectionsOnShutdown(app, limits.providerTimeoutMs + SHUTDOWN_GRACE_MS);
  scheduleMaintenance(app, database);

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendErrorReply);
  app.setNotFoundHandler(() => {
    throw new RelayError('not_found', 'No route matches the method and path');
  });

  app.get('/health', { logLevel: 'warn' }, async () => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
  app.register(rateLimit, { global: false });
  app.register(createApiRoutes({ database, provider, storeVerifiers, limits }), { prefix: '/v1' });
  return app;
}

function createApiRoutes(context: RelayContext): FastifyPluginAsync {
  return async (api) => {
    const limitRequests = createRateLimitHook(api, 'rate_limited', {
      max: context.limits.requestsPerMinute,
      timeWindow: '1 minute',
    });
    api.addHook('preParsing', limitRequests);

    api.register(installRoutes, context);
    api.register(async (walletScope) => {
      requireWallet(walletScope, context.database);
      walletScope.register(walletRoutes, context);
      walletScope.register(purchaseRoutes, context);
      walletScope.register(aiRoutes, context);
      walletScope.register(reportRoutes);
    });
  };
}
