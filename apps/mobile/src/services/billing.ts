import type { CreditPack, PackId, PurchaseRequest } from '@sotto/shared';

export interface PricedPack extends CreditPack {
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

/** A purchase that has been paid for. The store keeps it until it is finished. */
export interface PaidPurchase {
  transactionId: string;
  receiptToken: string;
  /** True when the store has since refunded it. */
  isRevoked?: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: PaidPurchase } | { status: 'pending' | 'cancelled' };

/** The phone's app store. A method rejects when the store is unavailable or reports a failure. */
export interface Billing {
  platform: PurchaseRequest['billingPlatform'];
  /** Returns at least one pack, the smallest first. */
  listPacks(): Promise<PricedPack[]>;
  purchase(packId: PackId): Promise<PurchaseResult>;
  /** Leaves out the purchases that still await approval or payment. */
  listUnfinishedPurchases(): Promise<PaidPurchase[]>;
  /** Makes the store forget the purchase, so it cannot be submitted again afterwards. */
  finishPurchase(transactionId: string): Promise<void>;
  /** Reports a payment made outside `purchase`. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
