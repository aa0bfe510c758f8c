import type { PackId } from '@sotto/shared';

import { hasErrorCode } from '@/api/relay-error';
import { presentToast } from '@/components';
import { i18n } from '@/i18n';
import type { Runtime } from '@/runtime';
import type { PaidPurchase } from '@/services';
import { cacheWallet } from './wallet';

/** The result of submitting a receipt. `deferred` means neither credited nor rejected. */
export type Settlement = 'credited' | 'deferred' | 'rejected';

/** `unreachable` means that the store's sheet was not opened. */
export type PurchaseOutcome = Settlement | 'pending' | 'cancelled' | 'failed' | 'unreachable';

export interface PurchaseAttempt {
  outcome: PurchaseOutcome;
  /** The balance when the store's sheet opened. */
  previousCredits?: number;
}

async function submitReceipt(runtime: Runtime, receiptToken: string): Promise<Settlement> {
  const billingPlatform = runtime.services.billing.platform;
  try {
    const wallet = await runtime.relay.submitPurchase({ billingPlatform, receiptToken });
    await cacheWallet(runtime, wallet);
    // The relay answers a repeated receipt like a new one, so the toast names the balance.
    presentToast(i18n.t('credits.purchase.credited', { count: wallet.credits }));
    return 'credited';
  } catch (error) {
    return hasErrorCode(error, 'receipt_invalid', 'invalid_request') ? 'rejected' : 'deferred';
  }
}

/**
 * A misconfigured relay rejects genuine receipts too, so a rejected purchase stays unfinished
 * unless the store has refunded it. It is credited once the relay is repaired, and Google Play
 * refunds it by itself after three days.
 */
async function settlePurchase(runtime: Runtime, purchase: PaidPurchase): Promise<Settlement> {
  const settlement = await submitReceipt(runtime, purchase.receiptToken);
  if (settlement === 'credited' || (settlement === 'rejected' && purchase.isRevoked)) {
    // After a failure here the store lists the purchase again, and the relay ignores the repeat.
    await Promise.allSettled([runtime.services.billing.finishPurchase(purchase.transactionId)]);
  }
  return settlement;
}

export async function settleUnfinishedPurchases(runtime: Runtime): Promise<Settlement[]> {
  const settlements: Settlement[] = [];
  // In sequence, so that the wallet that is cached last holds every purchase.
  for (const purchase of await runtime.services.billing.listUnfinishedPurchases()) {
    const settlement = await settlePurchase(runtime, purchase);
    if (!purchase.isRevoked) settlements.push(settlement);
  }
  return settlements;
}

async function payAndSettle(runtime: Runtime, packId: PackId): Promise<PurchaseOutcome> {
  const result = await runtime.services.billing.purchase(packId).catch(() => null);
  if (!result) return 'failed';
  return result.status === 'purchased' ? settlePurchase(runtime, result.purchase) : result.status;
}

export async function buyPack(runtime: Runtime, packId: PackId): Promise<PurchaseAttempt> {
  // The purchase starts only if the relay is reachable and has a wallet to credit.
  const wallet = await runtime.relay.getWallet().catch(() => null);
  if (!wallet) return { outcome: 'unreachable' };
  await cacheWallet(runtime, wallet);
  return { outcome: await payAndSettle(runtime, packId), previousCredits: wallet.credits };
}
