import { purchaseRequestSchema } from '@sotto/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { RelayContext } from '../context';
import { RelayError } from '../http/relay-error';
import { readWallet } from '../wallet/wallets';
import { creditPurchase } from './credit-purchase';

export const purchaseRoutes: FastifyPluginAsyncZod<RelayContext> = async (app, context) => {
  app.post('/purchases', { schema: { body: purchaseRequestSchema } }, async (request) => {
    const { billingPlatform, receiptToken } = request.body;
    const verifier = context.storeVerifiers[billingPlatform];
    if (!verifier) {
      throw new RelayError('store_unavailable', `${billingPlatform} is not configured`);
    }

    const purchase = await verifier.verifyReceipt(receiptToken);
    await creditPurchase(context.database, request.userId, billingPlatform, purchase);
    // The store keeps listing an unconsumed purchase, so the app submits it again.
    await purchase.consume?.().catch((error: unknown) => {
      request.log.error({ err: error }, 'Consuming a credited purchase failed');
    });
    return readWallet(context.database, request.userId);
  });
};
