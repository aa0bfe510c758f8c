import type { PurchaseRequest } from '@sotto/shared';

export interface VerifiedPurchase {
  /** Unique within its store, and the same for every receipt of one purchase. */
  transactionId: string;
  productId: string;
  quantity: number;
  /** True when no money was paid: Apple's sandbox, or a Google Play license tester. */
  isTest: boolean;
  /** Present when the store must be told that the purchase has been credited. */
  consume?: () => Promise<void>;
}

export interface StoreVerifier {
  /** Throws a `RelayError`: `receipt_invalid`, `purchase_pending` or `store_unavailable`. */
  verifyReceipt(receiptToken: string): Promise<VerifiedPurchase>;
}

/** A store that is not configured has no verifier. */
export type StoreVerifiers = Partial<Record<PurchaseRequest['billingPlatform'], StoreVerifier>>;
