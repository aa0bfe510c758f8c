import { randomUUID } from 'node:crypto';

import { auth } from '@googleapis/androidpublisher';
import fastify from 'fastify';
import { onTestFinished } from 'vitest';

import { createGooglePlayVerifier } from '../src/purchases/google-play';

const PACKAGE_NAME = 'com.example.sotto';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

/** Starts a stand-in of the Google Play Developer API, and points the real verifier at it. */
export async function startGooglePlay() {
  const server = fastify({ forceCloseConnections: true });
  const purchases = new Map();
  const failures = { lookupStatus: undefined, consumeStatus: undefined };
  const sendError = (reply, code, token) =>
    reply.status(code).send({ error: { code, message: `Failed for token ${token}` } });

  server.get(`${PURCHASES_PATH}/productsv2/tokens/:token`, ({ params }, reply) => {
    const purchase = purchases.get(params.token);
    if (failures.lookupStatus) return sendError(reply, failures.lookupStatus, params.token);
    if (purchase?.packageName !== params.packageName) return sendError(reply, 400, params.token);
    const { productId, purchaseState, quantity, refundableQuantity, isConsumed } = purchase;
    const consumptionState = `CONSUMPTION_STATE_${isConsumed ? 'CONSUMED' : 'YET_TO_BE_CONSUMED'}`;
    return {
      kind: 'androidpublisher#productPurchaseV2',
      purchaseStateContext: { purchaseState },
      testPurchaseContext: purchase.isTest ? { fopType: 'TEST' } : undefined,
      productLineItem: [
        { productId, productOfferDetails: { quantity, refundableQuantity, consumptionState } },
      ],
    };
  });

  server.post(`${PURCHASES_PATH}/products/:productId/tokens/:action`, ({ params }, reply) => {
    const token = params.action.replace(/:consume$/, '');
    const purchase = purchases.get(token);
    if (failures.consumeStatus) return sendError(reply, failures.consumeStatus, token);
    if (purchase?.productId !== params.productId) return sendError(reply, 400, token);
    purchase.isConsumed = true;
    return reply.status(204).send();
  });

  const rootUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  // A preset access token keeps the client from looking for credentials.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'stand-in' });

  return {
    failures,
    verifier: createGooglePlayVerifier(PACKAGE_NAME, { auth: authClient, rootUrl }),
    addPurchase(fields = {}) {
      const purchase = {
        token: randomUUID(),
        packageName: PACKAGE_NAME,
        productId: 'credits_50',
        purchaseState: 'PURCHASED',
        quantity: 1,
        refundableQuantity: fields.quantity ?? 1,
        isConsumed: false,
        ...fields,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },
  };
}
