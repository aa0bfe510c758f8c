import { RelayError, type StoreVerifier } from '@sotto/relay';

/** Accepts `dev:<productId>:<transactionId>`, which is what the stand-in billing returns. */
export const standInStoreVerifier: StoreVerifier = {
  async verifyReceipt(receiptToken) {
    const [, productId, transactionId] = /^dev:([^:]+):(.+)$/.exec(receiptToken) ?? [];
    if (!productId || !transactionId) {
      const message = 'receiptToken must have the form dev:<productId>:<transactionId>';
      throw new RelayError('receipt_invalid', message);
    }
    return { transactionId, productId, quantity: 1, isTest: false };
  },
};
