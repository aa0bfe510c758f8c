import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';

import { RelayError } from '../http/relay-error';
import type { StoreVerifier } from './store-verifier';

const REQUEST_TIMEOUT_MS = 15_000;

/** Google's answers to a token that is malformed, unknown, expired or of another app. */
const INVALID_TOKEN_STATUSES: unknown[] = [400, 404, 410];

export function createGooglePlayVerifier(
  packageName: string,
  clientOptions: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>,
): StoreVerifier {
  // The app submits an unfinished purchase again, so the client does not retry.
  const { purchases } = androidpublisher({
    ...clientOptions,
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
  });

  return {
    async verifyReceipt(token) {
      const { data: purchase } = await purchases.productsv2
        .getproductpurchasev2({ packageName, token })
        .catch((cause: Error & { status?: number }) => {
          throw INVALID_TOKEN_STATUSES.includes(cause.status)
            ? new RelayError('receipt_invalid', 'receiptToken failed verification', { cause })
            : new RelayError('store_unavailable', 'Google Play cannot be reached', { cause });
        });

      const state = purchase.purchaseStateContext?.purchaseState;
      if (state === 'PENDING') {
        throw new RelayError('purchase_pending', 'The payment has not completed');
      }
      const { productId, productOfferDetails: offer } = purchase.productLineItem?.[0] ?? {};
      if (state !== 'PURCHASED' || !productId) {
        throw new RelayError(
          'receipt_invalid',
          `purchaseState must be PURCHASED, received ${state}`,
        );
      }
      // `refundableQuantity` is what remains of `quantity` after refunds.
      const quantity = offer?.refundableQuantity ?? offer?.quantity ?? 1;
      if (quantity === 0) throw new RelayError('receipt_invalid', 'The purchase has been refunded');

      return {
        transactionId: token,
        productId,
        quantity,
        isTest: purchase.testPurchaseContext !== undefined,
        async consume() {
          if (offer?.consumptionState === 'CONSUMPTION_STATE_CONSUMED') return;
          await purchases.products.consume({ packageName, productId, token });
        },
      };
    },
  };
}
