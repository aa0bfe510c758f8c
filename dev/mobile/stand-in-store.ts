import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { CREDIT_PACKS, getPack, type PackId } from '@sotto/shared';
import { randomUUID } from 'expo-crypto';

import type { Billing, PaidPurchase, PurchaseResult } from '@/services';

export const STORE_SCENARIOS = [
  'purchased',
  'repeat',
  'cancelled',
  'pending',
  'failed',
  'unavailable',
] as const;

export type StoreScenario = (typeof STORE_SCENARIOS)[number];

const PRICES: Record<PackId, string> = { small: '$2.99', medium: '$6.99', large: '$14.99' };
const RESPONSE_DELAY_MS = 700;

function createPurchase(packId: PackId): PaidPurchase {
  const transactionId = randomUUID();
  return { transactionId, receiptToken: `dev:${getPack(packId).productId}:${transactionId}` };
}

/** Takes no money. Like a real store, it keeps unfinished purchases across launches. */
class StandInStore implements Billing {
  readonly platform = 'appStore';
  scenario: StoreScenario = 'purchased';

  private readonly receiptTokensById = createAsyncStorage('sotto-store');
  private readonly listeners = new Set<() => void>();
  private pendingPurchases: PaidPurchase[] = [];
  private lastPurchase: PaidPurchase | null = null;

  setScenario(scenario: StoreScenario): void {
    this.scenario = scenario;
  }

  listPacks: Billing['listPacks'] = async () => {
    await this.waitForResponse();
    return CREDIT_PACKS.map((pack) => ({ ...pack, displayPrice: PRICES[pack.id] }));
  };

  async purchase(packId: PackId): Promise<PurchaseResult> {
    await this.waitForResponse();
    if (this.scenario === 'failed') throw new Error('The store scenario is "failed"');
    if (this.scenario === 'cancelled') return { status: 'cancelled' };
    if (this.scenario === 'pending') {
      this.pendingPurchases.push(createPurchase(packId));
      return { status: 'pending' };
    }
    const repeatedPurchase = this.scenario === 'repeat' ? this.lastPurchase : null;
    const purchase = repeatedPurchase ?? createPurchase(packId);
    await this.recordPayment(purchase);
    return { status: 'purchased', purchase };
  }

  async listUnfinishedPurchases(): Promise<PaidPurchase[]> {
    await this.waitForResponse();
    const records = await this.receiptTokensById.getMany(await this.receiptTokensById.getAllKeys());
    return Object.entries(records).flatMap(([transactionId, receiptToken]) =>
      receiptToken ? [{ transactionId, receiptToken }] : [],
    );
  }

  finishPurchase(transactionId: string): Promise<void> {
    return this.receiptTokensById.removeItem(transactionId);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async approvePendingPurchases(): Promise<void> {
    if (this.pendingPurchases.length === 0) throw new Error('No purchase is pending');
    for (const purchase of this.pendingPurchases.splice(0)) await this.recordPayment(purchase);
    this.listeners.forEach((listener) => listener());
  }

  private async recordPayment(purchase: PaidPurchase): Promise<void> {
    this.lastPurchase = purchase;
    await this.receiptTokensById.setItem(purchase.transactionId, purchase.receiptToken);
  }

  private async waitForResponse(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (this.scenario === 'unavailable') throw new Error('The store scenario is "unavailable"');
  }
}

export const standInStore = new StandInStore();
