import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { hashIdentifier } from '../database/hash';
import { wallets } from '../database/schema';
import { createUnauthorizedError } from './wallets';

declare module 'fastify' {
  interface FastifyRequest {
    /** The wallet of the bearer token, on routes behind `requireWallet`. */
    userId: string;
  }
}

/** Makes every route of `scope` check the bearer token, before it reads the request's body. */
export function requireWallet(scope: FastifyInstance, database: Database): void {
  const walletQuery = database
    .select({ userId: wallets.userId })
    .from(wallets)
    .where(eq(wallets.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_wallet_by_token');

  scope.decorateRequest('userId', '');
  scope.addHook('preParsing', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token === undefined) throw createUnauthorizedError();
    const [wallet] = await walletQuery.execute({ tokenHash: hashIdentifier(token) });
    if (!wallet) throw createUnauthorizedError();
    request.userId = wallet.userId;
  });
}
