import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { RelayErrorCode } from '@sotto/shared';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { RelayError } from './relay-error';

type RateLimitHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/**
 * Returns a hook with its own counters, keyed by address unless `options` has a `keyGenerator`.
 * The plugin's own hooks apply only the first limit that a request meets.
 */
export function createRateLimitHook(
  app: FastifyInstance,
  code: RelayErrorCode,
  options: CreateRateLimitOptions,
): RateLimitHook {
  const countRequest = app.createRateLimit(options);
  return async (request, reply) => {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new RelayError(code, `At most ${limit.max} requests per ${options.timeWindow}`);
  };
}
