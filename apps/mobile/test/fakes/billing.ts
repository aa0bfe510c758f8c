import { CREDIT_PACKS, getPack, type PackId } from '@sotto/shared';

import type { Billing, PaidPurchase, PurchaseResult } from '@/services';

const PRICES = { small: '$2.99', medium: '$6.99', large: '$14.99' };

export class FakeBilling implements Billing {
  readonly platform = 'appStore';
  /** How the store's own sheet ends. */
  nextOutcome: PurchaseResult['status'] | 'failed' = 'purchased';
  isAvailable = true;
  /** Every purchase that has been paid for, finished or not. */
  payments: PaidPurchase[] = [];
  unfinishedPurchases: PaidPurchase[] = [];
  private readonly listeners = new Set<() => void>();

  async listPacks() {
    this.checkAvailability();
    return CREDIT_PACKS.map((pack) => ({ ...pack, displayPrice: PRICES[pack.id] }));
  }

  async purchase(packId: PackId): Promise<PurchaseResult> {
    this.checkAvailability();
    if (this.nextOutcome === 'failed') throw new Error('The payment was declined');
    if (this.nextOutcome !== 'purchased') return { status: this.nextOutcome };
    return { status: 'purchased', purchase: this.recordPayment(packId) };
  }

  async listUnfinishedPurchases() {
    this.checkAvailability();
    return this.unfinishedPurchases;
  }

  async finishPurchase(transactionId: string) {
    this.checkAvailability();
    this.unfinishedPurchases = this.unfinishedPurchases.filter(
      (purchase) => purchase.transactionId !== transactionId,
    );
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Takes a payment without telling the app. */
  recordPayment(packId: PackId): PaidPurchase {
    const transactionId = String(this.payments.length + 1);
    const receiptToken = `dev:${getPack(packId).productId}:${transactionId}`;
    const purchase = { transactionId, receiptToken };
    this.payments.push(purchase);
    this.unfinishedPurchases = [...this.unfinishedPurchases, purchase];
    return purchase;
  }

  /** Reports `purchase` through the store's event, also when it has been finished before. */
  deliverPurchase(purchase: PaidPurchase) {
    this.unfinishedPurchases = [...new Set([...this.unfinishedPurchases, purchase])];
    this.listeners.forEach((listener) => listener());
  }

  private checkAvailability() {
    if (!this.isAvailable) throw new Error('The store is unavailable');
  }
}
